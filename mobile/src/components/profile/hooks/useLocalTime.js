import useAccount from '../../../state/hooks/useAccount';
import useServerNow from '../../../state/hooks/useServerNow';
import { useTimeFormat } from '../../../utils/timeFormat';
import { getTimeDifferenceMinutes, isDaytime } from '../../../utils/timeZones';

/** The clock in `timeZone` and its difference from the viewer's, as text that updates each minute. */
const useLocalTime = (timeZone) => {
  const account = useAccount();
  const now = useServerNow();
  const { formatClock, formatTimeDifference } = useTimeFormat();
  // During onboarding the account has no zone of its own yet, and the only profile is the preview.
  const viewerTimeZone = account.profile ? account.timeZone : timeZone;

  return {
    clock: formatClock(now, timeZone),
    difference: formatTimeDifference(getTimeDifferenceMinutes(viewerTimeZone, timeZone, now)),
    iconName: isDaytime(now, timeZone) ? 'sunny' : 'moon',
  };
};

export default useLocalTime;
