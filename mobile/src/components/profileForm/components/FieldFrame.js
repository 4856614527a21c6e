import { StyleSheet, View } from 'react-native';

import FieldError from '../../layout/FieldError';
import SectionLabel from '../../layout/SectionLabel';

/** The label above, and the error below, a control that is not a text field. */
const FieldFrame = ({ label, trailing, error, children }) => (
  <View style={styles.field}>
    <SectionLabel trailing={trailing}>{label}</SectionLabel>
    {children}
    <FieldError message={error} />
  </View>
);

export default FieldFrame;

const styles = StyleSheet.create({
  field: { gap: 8 },
});
