import { StyleSheet, View } from 'react-native';

import UpperCaseLabel from './UpperCaseLabel';

/** An upper-case heading. `trailing` is rendered at the end of its row. */
const SectionLabel = ({ children, trailing }) => (
  <View style={styles.row}>
    <UpperCaseLabel role="heading" aria-label={children} style={styles.label}>
      {children}
    </UpperCaseLabel>
    {trailing}
  </View>
);

export default SectionLabel;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 8 },
  label: { flexShrink: 1 },
});
