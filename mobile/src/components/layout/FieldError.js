import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import useAnnouncement from './hooks/useAnnouncement';
import Icon from './Icon';

/** A validation message. It renders nothing without `message`. */
const FieldError = ({ message, style }) => {
  useAnnouncement(message);
  if (!message) return null;

  return (
    <View accessible role="alert" style={[styles.row, style]}>
      <Icon name="alert-circle" size={18} color="danger" />
      <AppText variant="small" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
};

export default FieldError;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  message: { flexShrink: 1 },
});
