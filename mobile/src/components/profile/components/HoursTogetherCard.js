import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import useAccount from '../../../state/hooks/useAccount';
import useServerNow from '../../../state/hooks/useServerNow';
import { useTimeFormat } from '../../../utils/timeFormat';
import {
  convertActiveHours,
  getOverlapMinutes,
  getOverlapRanges,
} from '../../../utils/timeOverlap';
import { getMinuteOfDay } from '../../../utils/timeZones';
import AppText from '../../layout/AppText';
import Card from '../../layout/Card';
import Chip from '../../layout/Chip';
import SectionLabel from '../../layout/SectionLabel';
import useLocalTime from '../hooks/useLocalTime';
import HoursBar from './HoursBar';

const AXIS_HOURS = [0, 6, 12, 18, 24];

/** @param {{profile: import('../../../api/generated/schema').PublicProfile}} props */
const HoursTogetherCard = ({ profile }) => {
  const { t } = useTranslation();
  const account = useAccount();
  const now = useServerNow();
  const { clock, difference } = useLocalTime(profile.timeZone);
  const { formatClock, formatDuration, formatHour, formatMinuteRange } = useTimeFormat();

  const overlapRanges = getOverlapRanges(account, profile, now);
  const currentMinute = getMinuteOfDay(now, account.timeZone);

  const getSummary = () => {
    const [range, secondRange] = overlapRanges.map(formatMinuteRange);
    if (!range) return t('profile.noOverlap');
    const duration = formatDuration(getOverlapMinutes(account, profile, now));
    return secondRange
      ? t('profile.overlapTwoRanges', { duration, range, secondRange })
      : t('profile.overlap', { duration, range });
  };

  return (
    <Card style={styles.card}>
      <View>
        <SectionLabel trailing={<Chip variant="premiumTinted" label={difference} />}>
          {t('profile.hoursTogether')}
        </SectionLabel>
        <AppText variant="bodyStrong">{getSummary()}</AppText>
      </View>
      <HoursBar
        name={t('profile.you')}
        clock={formatClock(now, account.timeZone)}
        activeRange={account.activeHours}
        overlapRanges={overlapRanges}
        currentMinute={currentMinute}
      />
      <HoursBar
        name={profile.name}
        clock={clock}
        activeRange={convertActiveHours(profile, account.timeZone, now)}
        overlapRanges={overlapRanges}
        currentMinute={currentMinute}
      />
      <View aria-hidden style={styles.axis}>
        {AXIS_HOURS.map((hour) => (
          <AppText key={hour} variant="caption" color="textMuted" maxFontSizeMultiplier={1.2}>
            {formatHour(hour)}
          </AppText>
        ))}
      </View>
    </Card>
  );
};

export default HoursTogetherCard;

const styles = StyleSheet.create({
  card: { gap: 8, paddingTop: 14 },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
