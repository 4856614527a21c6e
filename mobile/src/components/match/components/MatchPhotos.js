import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';

import useIsRightToLeft from '../../../i18n/useIsRightToLeft';
import { useStyles } from '../../../theme';
import Icon from '../../layout/Icon';
import PulseRing from '../../layout/PulseRing';
import MatchPhoto from './MatchPhoto';

const HEART_DELAY_MS = 380;
const HEART_SPRING = { damping: 9, stiffness: 170, mass: 1 };
const HEART_DIAMETER = 64;

/** Both members' photos fly in from the sides, and a heart appears where they meet. */
const MatchPhotos = ({ ownProfile, otherProfile, photoWidth }) => {
  const styles = useStyles(createStyles);
  const startSide = useIsRightToLeft() ? 1 : -1;
  const heartScale = useSharedValue(0);
  const heartStyle = useAnimatedStyle(() => ({ transform: [{ scale: heartScale.get() }] }));

  useEffect(() => {
    heartScale.set(withDelay(HEART_DELAY_MS, withSpring(1, HEART_SPRING)));
  }, [heartScale]);

  return (
    <View style={styles.container}>
      <View style={styles.photos}>
        <MatchPhoto profile={ownProfile} side={startSide} width={photoWidth} />
        <MatchPhoto profile={otherProfile} side={-startSide} width={photoWidth} />
      </View>
      <Animated.View style={[styles.heart, heartStyle]}>
        <PulseRing maxScale={2.4} />
        <Icon name="heart" size={34} color="accentIcon" />
      </Animated.View>
    </View>
  );
};

export default MatchPhotos;

const createStyles = ({ colors, radii, shadows }) =>
  StyleSheet.create({
    container: { alignItems: 'center' },
    photos: { flexDirection: 'row' },
    heart: {
      width: HEART_DIAMETER,
      height: HEART_DIAMETER,
      alignItems: 'center',
      justifyContent: 'center',
      marginTop: -HEART_DIAMETER * 0.6,
      borderRadius: radii.full,
      backgroundColor: colors.onFill,
      ...shadows.floating,
    },
  });
