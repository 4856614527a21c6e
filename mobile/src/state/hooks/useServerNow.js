import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { selectClockOffset, selectLastServerTime } from '../clockSlice';

/** Returns the server's time in epoch milliseconds, updated at each multiple of `intervalMs`. */
const useServerNow = (intervalMs = 60_000) => {
  const offsetMs = useSelector(selectClockOffset);
  const lastServerTime = useSelector(selectLastServerTime);
  const [deviceNow, setDeviceNow] = useState(Date.now);

  useEffect(() => {
    const delayMs = intervalMs - ((Date.now() + offsetMs) % intervalMs);
    const timeoutId = setTimeout(() => setDeviceNow(Date.now()), delayMs);
    return () => clearTimeout(timeoutId);
  }, [deviceNow, intervalMs, offsetMs]);

  // Between two updates, a countdown must not start before the response that started it.
  return Math.max(deviceNow + offsetMs, lastServerTime);
};

export default useServerNow;
