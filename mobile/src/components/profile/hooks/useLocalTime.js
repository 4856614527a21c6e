import useAccount from '../../../state/hooks/useAccount';
import useServerNow from '../../../state/hooks/useServerNow';
import { useTimeFormat } from '../../../utils/timeFormat';
import { getTimeDifferenceMinutes, isDaytime } from '../../../utils/timeZones';

/** The clock in `timeZone` and its difference from the viewer's, as text that updates each minute. */
const useLocalTime = (timeZone) => {
  const account = useAccount();
  const now = useServerNow();
  const { formatClock, formatTimeDifference } = useTimeFormat();

  return {
    clock: formatClock(now, timeZone),
    difference: formatTimeDifference(getTimeDifferenceMinutes(account.timeZone, timeZone, now)),
    iconName: isDaytime(now, timeZone) ? 'sunny' : 'moon',
  };
};

export default useLocalTime;
