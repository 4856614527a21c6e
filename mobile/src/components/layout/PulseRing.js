import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useStyles } from '../../theme';

const PULSE_TIMING = { duration: 2000, easing: Easing.out(Easing.cubic) };

/** A ring that repeatedly grows from its round parent to `maxScale` and fades. */
const PulseRing = ({ maxScale }) => {
  const styles = useStyles(createStyles);
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 0.6 * (1 - progress.get()),
    transform: [{ scale: 1 + (maxScale - 1) * progress.get() }],
  }));

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, PULSE_TIMING), -1));
  }, [progress]);

  return <Animated.View style={[StyleSheet.absoluteFill, styles.ring, animatedStyle]} />;
};

export default PulseRing;

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({
    ring: {
      borderWidth: 2,
      borderRadius: radii.full,
      borderColor: colors.onFill,
      pointerEvents: 'none',
    },
  });
