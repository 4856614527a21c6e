import { StyleSheet, View } from 'react-native';

import AppText from './AppText';

/** The question at the top of a one-question screen. */
const FormHeading = ({ title, subtitle }) => (
  <View style={styles.heading}>
    <AppText role="heading" variant="display">
      {title}
    </AppText>
    <AppText color="textMuted">{subtitle}</AppText>
  </View>
);

export default FormHeading;

const styles = StyleSheet.create({
  heading: { gap: 8, paddingTop: 14, paddingBottom: 10 },
});
