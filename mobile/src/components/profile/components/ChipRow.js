import { StyleSheet, View } from 'react-native';

const ChipRow = ({ children }) => <View style={styles.row}>{children}</View>;

export default ChipRow;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: 6 },
});
