import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useStyles, useTheme } from '../../../theme';
import Icon from '../../layout/Icon';
import PulseRing from '../../layout/PulseRing';
import ProfilePhoto from '../../profile/components/ProfilePhoto';

const RADIUS = 48;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING_PROPS = { cx: 50, cy: 50, r: RADIUS, fill: 'none', strokeWidth: 3.5 };

/** The member's photo in a ring that empties with `remainingFraction`, from 1 to 0. */
const BoostDial = ({ profile, remainingFraction, diameter }) => {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const isActive = remainingFraction > 0;

  return (
    <View aria-hidden style={[styles.dial, { width: diameter, height: diameter }]}>
      {isActive && <PulseRing maxScale={1.45} />}
      <Svg width={diameter} height={diameter} viewBox="0 0 100 100" style={styles.ring}>
        <Circle {...RING_PROPS} stroke={colors.onFillTint} />
        {isActive && (
          <Circle
            {...RING_PROPS}
            stroke={colors.moon}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE * remainingFraction, CIRCUMFERENCE]}
          />
        )}
      </Svg>
      <ProfilePhoto profile={profile} style={styles.photo} />
      <View style={styles.badge}>
        <Icon name="flash" size={26} color="premiumOnWhite" />
      </View>
    </View>
  );
};

export default BoostDial;

const createStyles = ({ colors, radii, shadows }) =>
  StyleSheet.create({
    dial: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center', marginBottom: 20 },
    ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
    photo: { width: '84%', height: '84%', borderRadius: radii.full },
    badge: {
      position: 'absolute',
      bottom: -20,
      width: 52,
      height: 52,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
      backgroundColor: colors.moon,
      ...shadows.floating,
    },
  });
