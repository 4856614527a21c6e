import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useServices } from '../../../context/ServicesContext';
import useServerNow from '../../../state/hooks/useServerNow';
import { useStyles } from '../../../theme';
import { useTimeFormat } from '../../../utils/timeFormat';
import { getMinuteOfDay } from '../../../utils/timeZones';
import AppText from '../../layout/AppText';
import Card from '../../layout/Card';
import FieldError from '../../layout/FieldError';
import HoursBar from '../../profile/components/HoursBar';
import FieldFrame from '../../profileForm/components/FieldFrame';

// The picker needs a Date. Unlike today, this day has no daylight-saving gap in any time zone.
const createTimeOfDay = (minuteOfDay) => new Date(2024, 0, 17, 0, minuteOfDay);

/** @param {{value: import('../../../api/generated/schema').ActiveHours}} props */
const ActiveHoursEditor = ({ value, timeZone, error, onChange }) => {
  const { t } = useTranslation();
  const { DateTimeField } = useServices();
  const { formatClock, formatMinuteRange } = useTimeFormat();
  const now = useServerNow();
  const styles = useStyles(createStyles);

  const getFieldProps = (name) => ({
    mode: 'time',
    value: createTimeOfDay(value[name]),
    onChange: (date) => onChange({ ...value, [name]: date.getHours() * 60 + date.getMinutes() }),
  });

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
        <DateTimeField label={t('settings.hoursStart')} {...getFieldProps('startMinute')} />
        <DateTimeField label={t('settings.hoursEnd')} {...getFieldProps('endMinute')} />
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
  });
