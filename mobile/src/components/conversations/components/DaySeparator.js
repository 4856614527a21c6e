import { StyleSheet } from 'react-native';

import useServerNow from '../../../state/hooks/useServerNow';
import { useTimeFormat } from '../../../utils/timeFormat';
import AppText from '../../layout/AppText';

const DaySeparator = ({ instant, timeZone }) => {
  const { formatDay } = useTimeFormat();
  const now = useServerNow();

  return (
    <AppText role="heading" variant="captionStrong" color="textMuted" isCentered style={styles.day}>
      {formatDay(instant, now, timeZone)}
    </AppText>
  );
};

export default DaySeparator;

const styles = StyleSheet.create({
  day: { paddingTop: 12, paddingBottom: 8 },
});
