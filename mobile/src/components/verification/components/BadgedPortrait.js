import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../../theme';
import VerifiedBadge from '../../layout/VerifiedBadge';
import OwnAvatar from '../../settings/components/OwnAvatar';

/** An illustration: the member's main photo with the badge, inside two tinted circles. */
const BadgedPortrait = ({ size }) => {
  const styles = useStyles(createStyles);

  return (
    <View aria-hidden style={[styles.container, { width: size, height: size }]}>
      <View style={[styles.circle, styles.outerCircle]} />
      <View style={[styles.circle, styles.innerCircle]} />
      <View>
        <OwnAvatar size={size * 0.66} />
        <VerifiedBadge size={size * 0.22} style={styles.badge} />
      </View>
    </View>
  );
};

export default BadgedPortrait;

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({
    container: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
    circle: { position: 'absolute', borderRadius: radii.full, backgroundColor: colors.accentTint },
    outerCircle: { width: '100%', height: '100%', opacity: 0.45 },
    innerCircle: { width: '83%', height: '83%' },
    badge: {
      position: 'absolute',
      end: -4,
      bottom: -4,
      aspectRatio: 1,
      borderRadius: radii.full,
      backgroundColor: colors.surface,
    },
  });
