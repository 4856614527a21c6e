import useAccount from '../../../state/hooks/useAccount';
import useServerNow from '../../../state/hooks/useServerNow';
import { useTimeFormat } from '../../../utils/timeFormat';
import { MINUTE_MS } from '../../../utils/timeZones';

export const BOOST_DURATION_MS = 60 * MINUTE_MS;

/** The running Boost by the server's clock. `queuedCount` more Boosts start after it. */
const useBoostCountdown = () => {
  const { boostUntil } = useAccount();
  const now = useServerNow(boostUntil ? 1000 : MINUTE_MS);
  const { formatCountdown } = useTimeFormat();

  const totalMs = boostUntil ? Math.max(0, Date.parse(boostUntil) - now) : 0;
  const queuedCount = Math.max(0, Math.ceil(totalMs / BOOST_DURATION_MS) - 1);
  const remainingMs = totalMs - queuedCount * BOOST_DURATION_MS;

  return {
    isActive: totalMs > 0,
    remainingMs,
    countdownText: formatCountdown(remainingMs),
    queuedCount,
  };
};

export default useBoostCountdown;
