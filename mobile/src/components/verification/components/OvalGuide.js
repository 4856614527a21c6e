import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../../theme';
import useLayoutSize from '../../layout/hooks/useLayoutSize';
import { HEAD_TURN_DURATION_MS } from '../hooks/useSelfieScan';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const OVAL_ASPECT_RATIO = 0.76;
const MAX_RADIUS_FRACTION = 0.41;

const measureOval = ({ width, height }) => {
  const radiusY = MAX_RADIUS_FRACTION * Math.min(height, width / OVAL_ASPECT_RATIO);
  const radiusX = radiusY * OVAL_ASPECT_RATIO;
  const arc = `a${radiusX} ${radiusY} 0 1 1 0`;
  return {
    path: `M${width / 2} ${height / 2 - radiusY} ${arc} ${2 * radiusY} ${arc} ${-2 * radiusY}Z`,
    // The root-mean-square approximation of an ellipse's perimeter is within 1% here.
    perimeter: Math.PI * Math.SQRT2 * Math.hypot(radiusX, radiusY),
  };
};

/** Dims the camera outside an oval, whose outline fills while `isScanning`. */
const OvalGuide = ({ isScanning }) => {
  const { colors } = useTheme();
  const [size, handleLayout] = useLayoutSize();
  const { path, perimeter } = measureOval(size);
  const progress = useSharedValue(0);
  const progressProps = useAnimatedProps(() => ({
    strokeDashoffset: perimeter * (1 - progress.get()),
  }));

  useEffect(() => {
    // With reduced motion, the outline would be full before the head-turn frame is taken.
    const timing = {
      duration: HEAD_TURN_DURATION_MS,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    };
    progress.set(isScanning ? withTiming(1, timing) : 0);
  }, [isScanning, progress]);

  return (
    <View aria-hidden onLayout={handleLayout} style={StyleSheet.absoluteFill}>
      <Svg width={size.width} height={size.height} fill="none">
        <Path
          d={`M0 0H${size.width}V${size.height}H0Z ${path}`}
          fill={colors.nightSky}
          fillOpacity={0.78}
          fillRule="evenodd"
        />
        <Path d={path} stroke={colors.onFill} strokeWidth={3} />
        {isScanning && (
          <AnimatedPath
            d={path}
            stroke={colors.accentIcon}
            strokeWidth={7}
            strokeLinecap="round"
            strokeDasharray={perimeter}
            animatedProps={progressProps}
          />
        )}
      </Svg>
    </View>
  );
};

export default OvalGuide;
