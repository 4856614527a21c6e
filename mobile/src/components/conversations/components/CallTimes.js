import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import useAccount from '../../../state/hooks/useAccount';
import { useStyles } from '../../../theme';
import { useTimeFormat } from '../../../utils/timeFormat';
import { getDayOffset } from '../../../utils/timeZones';
import AppText from '../../layout/AppText';

const DAYS_PER_WEEK = 7;

/** One instant as the weekday and clock of each member. `hasTiles` gives each a background. */
const CallTimes = ({ startsAt, profile, now, hasTiles = false, style }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const account = useAccount();
  const { formatClock, formatShortDate, formatWeekday } = useTimeFormat();

  // Outside the coming week, a weekday alone is ambiguous.
  const dayOffset = getDayOffset(startsAt, now, account.timeZone);
  const formatCallDay =
    dayOffset >= 0 && dayOffset < DAYS_PER_WEEK ? formatWeekday : formatShortDate;

  const renderClock = (name, timeZone) => (
    <View accessible={hasTiles} style={[styles.clock, hasTiles && styles.tile]}>
      <AppText variant="caption" color="textMuted">
        {t('calls.personAndDay', { name, day: formatCallDay(startsAt, timeZone) })}
      </AppText>
      <AppText variant={hasTiles ? 'title' : 'header'} maxFontSizeMultiplier={1.3}>
        {formatClock(startsAt, timeZone)}
      </AppText>
    </View>
  );

  return (
    <View style={[styles.row, style]}>
      {renderClock(t('chat.you'), account.timeZone)}
      {renderClock(profile.name, profile.timeZone)}
    </View>
  );
};

export default CallTimes;

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.sm },
    clock: { flex: 1, justifyContent: 'space-between' },
    tile: {
      paddingStart: spacing.md,
      paddingEnd: spacing.xs,
      paddingVertical: spacing.sm,
      borderRadius: radii.input,
      backgroundColor: colors.inputBackground,
    },
  });
