import { selectIsOffline, selectIsSocketConnected } from '../connectionSlice';
import { selectIsSignedIn } from '../sessionSlice';
import { rejectEntry, sendEntry } from './outboxDelivery';
import { countFailedAttempt, selectQueuedEntries } from './outboxSlice';

// Their sum exceeds the health check's timeout, so an outage is detected before an entry fails.
const RETRY_DELAYS_MS = [2000, 4000, 8000];
const TRANSIENT_ERROR_CODES = ['internal_error', 'network', 'rate_limited', 'service_unavailable'];

/** Returns the first entry of a queue, if there is a connection on which to send it. */
const selectSendableEntry = (state, queueKey) => {
  if (!selectIsSignedIn(state) || selectIsOffline(state)) return undefined;
  const entry = selectQueuedEntries(state).find((queued) => queued.queueKey === queueKey);
  return entry?.kind !== 'message' || selectIsSocketConnected(state) ? entry : undefined;
};

const sendFirstEntry = async (queueKey, { delay, dispatch, extra, getState }) => {
  // The entry is on disk before it is sent, so that a crash repeats it and cannot lose it.
  await extra.flushState();
  const entry = selectSendableEntry(getState(), queueKey);
  if (!entry) return;

  const error = await dispatch(sendEntry(entry));
  // A lost connection, a sign-out or a delivery by another path consumes no retry.
  if (!error || selectSendableEntry(getState(), queueKey) !== entry) return;

  const retryDelayMs = RETRY_DELAYS_MS[entry.failureCount];
  if (retryDelayMs && TRANSIENT_ERROR_CODES.includes(error.code)) {
    dispatch(countFailedAttempt(entry.id));
    await delay(Math.max(retryDelayMs, (error.retryAfterSeconds ?? 0) * 1000));
  } else {
    dispatch(rejectEntry(entry, error));
  }
};

/** Runs one loop for each queue, so that a retrying entry delays only its own queue. */
export const addOutboxListeners = (startListening) => {
  const runningQueueKeys = new Set();

  const runQueue = async (queueKey, listenerApi) => {
    if (runningQueueKeys.has(queueKey)) return;
    runningQueueKeys.add(queueKey);
    try {
      while (selectSendableEntry(listenerApi.getState(), queueKey)) {
        await sendFirstEntry(queueKey, listenerApi);
      }
    } finally {
      runningQueueKeys.delete(queueKey);
    }
  };

  startListening({
    predicate: (action, state) => selectQueuedEntries(state).length > 0,
    effect: (action, listenerApi) => {
      const entries = selectQueuedEntries(listenerApi.getState());
      return Promise.all(entries.map(({ queueKey }) => runQueue(queueKey, listenerApi)));
    },
  });
};
