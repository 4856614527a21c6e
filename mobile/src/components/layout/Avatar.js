import { StyleSheet, View } from 'react-native';

import { useStyles, useTheme } from '../../theme';
import Icon from './Icon';
import Photo from './Photo';

/** A round `Photo`, or a silhouette without `url`. `ringColor` is a key of `theme.colors`. */
const Avatar = ({ url, size = 52, ringColor, style, ...photoProps }) => {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const ringStyle = ringColor && [styles.ring, { borderColor: colors[ringColor] }];

  return (
    <View style={[{ width: size, height: size }, ringStyle, style]}>
      <View style={styles.circle}>
        {url ? (
          <Photo url={url} style={StyleSheet.absoluteFill} {...photoProps} />
        ) : (
          <Icon name="person" size={size / 2} color="accentIcon" />
        )}
      </View>
    </View>
  );
};

export default Avatar;

const createStyles = ({ colors, radii }) =>
  StyleSheet.create({
    ring: { padding: 2, borderWidth: 2, borderRadius: radii.full },
    circle: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
      overflow: 'hidden',
      backgroundColor: colors.accentTint,
    },
  });
