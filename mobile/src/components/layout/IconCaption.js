import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';

/** A small icon and a caption on one line. The colors are keys of `theme.colors`. */
const IconCaption = ({ icon, label, color = 'textMuted', iconColor = color, isStrong, style }) => (
  <View style={[styles.row, style]}>
    <Icon name={icon} size={13} color={iconColor} />
    <AppText variant={isStrong ? 'captionStrong' : 'caption'} color={color} style={styles.label}>
      {label}
    </AppText>
  </View>
);

export default IconCaption;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  label: { flexShrink: 1 },
});
