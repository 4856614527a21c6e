import { MINUTE_MS } from '../../../utils/timeZones';

const REMINDER_LEAD_MS = 15 * MINUTE_MS;

/**
 * Returns a local notification for each accepted call whose reminder time is after `now`.
 * @param {import('../../../api/generated/schema').UpcomingCall[]} calls
 */
export const buildCallReminders = (calls, now, t) =>
  calls
    .filter(({ state }) => state === 'accepted')
    .map(({ id, conversationId, partnerName, startsAt }) => ({
      id,
      date: new Date(Date.parse(startsAt) - REMINDER_LEAD_MS),
      title: t('notices.callReminderTitle'),
      body: t('notices.callReminderMessage', { name: partnerName }),
      data: { kind: 'call', conversationId },
    }))
    .filter(({ date }) => date > now);

/** Makes `reminders` the only notifications that `push` has scheduled. */
export const reconcileReminders = async (push, reminders) => {
  const reminderIds = new Set(reminders.map(({ id }) => id));
  const staleIds = (await push.listScheduledIds()).filter((id) => !reminderIds.has(id));
  await Promise.all([
    ...staleIds.map((id) => push.cancelNotification(id)),
    ...reminders.map((reminder) => push.scheduleNotification(reminder)),
  ]);
};
