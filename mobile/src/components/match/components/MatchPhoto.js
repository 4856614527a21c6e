import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { useStyles } from '../../../theme';
import ProfilePhoto from '../../profile/components/ProfilePhoto';

const ENTRY_SPRING = { damping: 15, stiffness: 90, mass: 1 };
const ENTRY_DISTANCE = 280;
const ENTRY_TILT_DEGREES = 24;
const FINAL_TILT_DEGREES = 7;

/** A framed photo that springs in from the left (`side` is -1) or from the right (1). */
const MatchPhoto = ({ profile, side, width }) => {
  const styles = useStyles(createStyles);
  const displacement = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: side * ENTRY_DISTANCE * displacement.get() },
      { rotate: `${side * (FINAL_TILT_DEGREES + ENTRY_TILT_DEGREES * displacement.get())}deg` },
    ],
  }));

  useEffect(() => {
    displacement.set(withSpring(0, ENTRY_SPRING));
  }, [displacement]);

  return (
    <Animated.View style={[styles.frame, { width }, animatedStyle]}>
      <ProfilePhoto profile={profile} style={styles.photo} />
    </Animated.View>
  );
};

export default MatchPhoto;

const createStyles = ({ colors, radii, shadows }) =>
  StyleSheet.create({
    frame: {
      aspectRatio: 0.75,
      marginHorizontal: -5,
      padding: 4,
      borderRadius: radii.card,
      backgroundColor: colors.onFill,
      ...shadows.floating,
    },
    photo: { flex: 1, borderRadius: radii.card - 4 },
  });
