import { StyleSheet, View } from 'react-native';

import AppText from './AppText';

/** An upper-case heading. `trailing` is rendered at the end of its row. */
const SectionLabel = ({ children, trailing, style }) => (
  <View style={[styles.row, style]}>
    <AppText role="heading" variant="label" color="textMuted" style={styles.label}>
      {children}
    </AppText>
    {trailing}
  </View>
);

export default SectionLabel;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
  label: { flexShrink: 1 },
});
