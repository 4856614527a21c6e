import { StyleSheet, View } from 'react-native';

import RowGroup from '../../layout/RowGroup';
import SectionLabel from '../../layout/SectionLabel';

const SettingsSection = ({ title, children }) => (
  <View style={styles.section}>
    <SectionLabel>{title}</SectionLabel>
    <RowGroup>{children}</RowGroup>
  </View>
);

export default SettingsSection;

const styles = StyleSheet.create({
  section: { gap: 10, marginTop: 6 },
});
