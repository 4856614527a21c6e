import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../../theme';
import { useTimeFormat } from '../../../utils/timeFormat';
import { splitRangeAtMidnight } from '../../../utils/timeOverlap';
import { MINUTES_PER_DAY } from '../../../utils/timeZones';
import AppText from '../../layout/AppText';

const formatDayPercentage = (minutes) => `${(minutes / MINUTES_PER_DAY) * 100}%`;

/** One member's day. The ranges and `currentMinute` are on the viewer's clock. */
const HoursBar = ({ name, clock, activeRange, overlapRanges, currentMinute }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { formatMinuteRange } = useTimeFormat();

  const renderSegments = (ranges, style) =>
    ranges.flatMap(splitRangeAtMidnight).map(({ startMinute, endMinute }) => (
      <View
        key={startMinute}
        style={[
          styles.segment,
          style,
          {
            start: formatDayPercentage(startMinute),
            width: formatDayPercentage(endMinute - startMinute),
          },
        ]}
      />
    ));

  return (
    <View style={styles.bar}>
      <View style={styles.labels}>
        <AppText variant="smallStrong" numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
        <AppText variant="small" color="textMuted">
          {t('profile.clockNow', { time: clock })}
        </AppText>
      </View>
      <View accessible role="img" aria-label={formatMinuteRange(activeRange)}>
        <View style={styles.track}>
          {renderSegments([activeRange], styles.active)}
          {renderSegments(overlapRanges, styles.overlap)}
        </View>
        <View style={[styles.currentTime, { start: formatDayPercentage(currentMinute) }]} />
      </View>
    </View>
  );
};

export default HoursBar;

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    bar: { gap: spacing.xs },
    labels: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
    name: { flexShrink: 1 },
    track: {
      height: 12,
      borderRadius: radii.full,
      overflow: 'hidden',
      backgroundColor: colors.inputBackground,
    },
    segment: { position: 'absolute', top: 0, bottom: 0 },
    active: { backgroundColor: colors.premiumSoft },
    overlap: { backgroundColor: colors.premiumText },
    currentTime: {
      position: 'absolute',
      top: -3,
      bottom: -3,
      width: 6,
      marginStart: -3,
      borderWidth: 1,
      borderRadius: radii.full,
      borderColor: colors.surface,
      backgroundColor: colors.accentIcon,
    },
  });
