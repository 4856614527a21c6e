/**
 * An in-memory Push service. `promptAnswer` is the permission after a prompt, and `launchData` the
 * data of the notification that launched the app.
 */
const createTestPush = ({ permission = 'granted', promptAnswer = 'granted', launchData } = {}) => {
  const push = {
    permission,
    promptCount: 0,
    scheduled: new Map(),
    getPermission: async () => push.permission,
    register: async () => {
      if (push.permission === 'undetermined') {
        push.promptCount += 1;
        push.permission = promptAnswer;
      }
      return null;
    },
    onReceive: (shouldPresent) => {
      push.receiveNotification = shouldPresent;
      return () => {};
    },
    onOpen: (listener) => {
      push.openNotification = listener;
      if (launchData) listener(launchData);
      return () => {};
    },
    listScheduledIds: async () => [...push.scheduled.keys()],
    scheduleNotification: async (notification) => push.scheduled.set(notification.id, notification),
    cancelNotification: async (id) => push.scheduled.delete(id),
  };
  return push;
};

export default createTestPush;
