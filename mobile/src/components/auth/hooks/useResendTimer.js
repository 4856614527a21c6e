import { useEffect, useState } from 'react';

const RESEND_DELAY_MS = 30 * 1000;

/** Counts down from the clock, because timers pause while the member reads the text message. */
const useResendTimer = () => {
  const [now, setNow] = useState(Date.now);
  const [sentAt, setSentAt] = useState(now);
  const remainingMs = Math.max(0, sentAt + RESEND_DELAY_MS - now);
  const isRunning = remainingMs > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const intervalId = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(intervalId);
  }, [isRunning]);

  const restartTimer = () => {
    const restartedAt = Date.now();
    setNow(restartedAt);
    setSentAt(restartedAt);
  };

  return { remainingMs, restartTimer };
};

export default useResendTimer;
