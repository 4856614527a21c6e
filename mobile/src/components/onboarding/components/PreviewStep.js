import { StyleSheet, View } from 'react-native';

import DraftProfileCard from '../../profileForm/components/DraftProfileCard';

const PreviewStep = ({ control }) => (
  <View style={styles.card}>
    <DraftProfileCard control={control} />
  </View>
);

export default PreviewStep;

const styles = StyleSheet.create({
  card: { flex: 1, minHeight: 340 },
});
