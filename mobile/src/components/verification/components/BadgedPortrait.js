import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../../theme';
import Icon from '../../layout/Icon';
import OwnAvatar from '../../settings/components/OwnAvatar';
import { STATUS_ICONS } from '../utils/statusIcons';

/** An illustration: the member's main photo with the icon of `status`, inside two tinted circles. */
const BadgedPortrait = ({ size, status }) => {
  const styles = useStyles(createStyles);

  return (
    <View aria-hidden style={[styles.container, { width: size, height: size }]}>
      <View style={[styles.circle, styles.outerCircle]} />
      <View style={[styles.circle, styles.innerCircle]} />
      <View>
        <OwnAvatar size={size * 0.66} />
        <View style={[styles.badge, { width: size * 0.24 }]}>
          <Icon size={size * 0.22} {...STATUS_ICONS[status]} />
        </View>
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
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
      backgroundColor: colors.surface,
    },
  });
