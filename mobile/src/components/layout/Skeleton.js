import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '../../theme';

/** A pulsing placeholder block. Put the blocks of one screen in a `SkeletonGroup`. */
const Skeleton = ({ width, height, radius = 16, style }) => {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.65, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.skeleton },
        style,
        animatedStyle,
      ]}
    />
  );
};

export default Skeleton;
