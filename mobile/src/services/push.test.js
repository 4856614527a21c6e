import * as Notifications from 'expo-notifications';

import push from './push';

jest.mock('expo-notifications', () => {
  let lastResponse = { notification: { request: { content: { data: { kind: 'like' } } } } };
  return {
    AndroidImportance: {},
    addNotificationResponseReceivedListener: () => ({ remove: () => {} }),
    clearLastNotificationResponse: () => {
      lastResponse = null;
    },
    getLastNotificationResponse: () => lastResponse,
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
  };
});

test.each([
  [{ status: 'denied', granted: false, canAskAgain: true }, 1],
  [{ status: 'denied', granted: false, canAskAgain: false }, 0],
  [{ status: 'granted', granted: true, canAskAgain: true }, 0],
])('register with the permission %j prompts %i times', async (permission, expectedCount) => {
  Notifications.requestPermissionsAsync.mockClear();
  Notifications.getPermissionsAsync.mockResolvedValue(permission);

  await push.register();

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
});

test('the notification that launched the app reaches only the first listener', () => {
  const [firstListener, secondListener] = [jest.fn(), jest.fn()];

  push.onOpen(firstListener);
  push.onOpen(secondListener);

  expect(firstListener).toHaveBeenCalledWith({ kind: 'like' });
  expect(secondListener).not.toHaveBeenCalled();
});
