import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import useServerNow from '../../../state/hooks/useServerNow';
import { useStyles } from '../../../theme';
import { useTimeFormat } from '../../../utils/timeFormat';
import { getMinuteOfDay } from '../../../utils/timeZones';
import AppText from '../../layout/AppText';
import Card from '../../layout/Card';
import FieldError from '../../layout/FieldError';
import HoursBar from '../../profile/components/HoursBar';
import FieldFrame from '../../profileForm/components/FieldFrame';
import MinuteOfDayPicker from './MinuteOfDayPicker';

/** @param {{value: import('../../../api/generated/schema').ActiveHours}} props */
const ActiveHoursEditor = ({ value, timeZone, error, onChange }) => {
  const { t } = useTranslation();
  const { formatClock, formatMinuteRange } = useTimeFormat();
  const now = useServerNow();
  const styles = useStyles(createStyles);

  return (
    <FieldFrame label={t('settings.activeHours')}>
      <Card style={styles.card}>
        <HoursBar
          name={formatMinuteRange(value)}
          clock={formatClock(now, timeZone)}
          activeRange={value}
          overlapRanges={error ? [] : [value]}
          currentMinute={getMinuteOfDay(now, timeZone)}
        />
        <View style={styles.pickers}>
          <MinuteOfDayPicker
            label={t('settings.hoursStart')}
            value={value.startMinute}
            onChange={(startMinute) => onChange({ ...value, startMinute })}
          />
          <MinuteOfDayPicker
            label={t('settings.hoursEnd')}
            value={value.endMinute}
            onChange={(endMinute) => onChange({ ...value, endMinute })}
          />
        </View>
        <FieldError message={error} />
        <AppText variant="small" color="textMuted">
          {t('settings.activeHoursHint')}
        </AppText>
      </Card>
    </FieldFrame>
  );
};

export default ActiveHoursEditor;

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    card: { gap: spacing.md },
    pickers: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  });
