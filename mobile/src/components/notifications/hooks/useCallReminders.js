import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { conversationsApi } from '../../../api/conversationsApi';
import { useServices } from '../../../context/ServicesContext';
import { selectPushPermission } from '../../../state/deviceSlice';
import { selectSessionStatus } from '../../../state/sessionSlice';
import { buildCallReminders, reconcileReminders } from '../utils/callReminders';

const NO_CALLS = [];

const selectMatchesResult = conversationsApi.endpoints.listMatches.select();

/** Returns undefined while the calls or the permission are unknown. */
const selectCallsToRemind = (state) => {
  if (selectSessionStatus(state) === 'signedOut') return NO_CALLS;
  const permission = selectPushPermission(state);
  if (permission === null) return undefined;
  if (permission !== 'granted') return NO_CALLS;
  return selectMatchesResult(state).data?.pages[0].upcomingCalls;
};

/**
 * Keeps one local reminder for each upcoming call. Call it in a component that outlives sign-out:
 * cancelling on unmount would also remove the reminders when Android destroys the activity.
 */
const useCallReminders = () => {
  const { t } = useTranslation();
  const { push } = useServices();
  const calls = useSelector(selectCallsToRemind);
  const lastReconciliationRef = useRef(null);

  useEffect(() => {
    if (!calls) return;
    // Runs are serialized, so that an earlier one cannot restore a cancelled reminder.
    lastReconciliationRef.current = Promise.allSettled([lastReconciliationRef.current]).then(() =>
      reconcileReminders(push, buildCallReminders(calls, Date.now(), t)),
    );
  }, [calls, push, t]);
};

export default useCallReminders;
