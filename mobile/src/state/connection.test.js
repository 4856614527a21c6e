import NetInfo from '@react-native-community/netinfo';

import { advanceTime } from '../../testing/device';
import { fakeSocket } from '../../testing/fakeSocket';
import { createTestStore } from '../../testing/renderWithProviders';
import { selectIsOffline } from './connectionSlice';

let store;

const getConfiguration = () => NetInfo.configure.mock.lastCall[0];

const reportUnreachable = () =>
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected: true, isInternetReachable: false });

beforeEach(async () => {
  jest.useFakeTimers();
  ({ store } = await createTestStore());
});

test('health checks go to the API, and start after the first failure', async () => {
  const { reachabilityShouldRun, reachabilityUrl } = getConfiguration();
  expect(reachabilityShouldRun()).toBe(false);

  fakeSocket.disconnect();
  await advanceTime();

  expect(reachabilityShouldRun()).toBe(true);
  expect(reachabilityUrl).toBe('https://api.example.test/health');
});

test('a skipped health check does not count as offline', () => {
  reportUnreachable();

  expect(selectIsOffline(store.getState())).toBe(false);
});

test('an unreachable server counts as offline until a health check succeeds', async () => {
  fakeSocket.disconnect();
  reportUnreachable();
  expect(selectIsOffline(store.getState())).toBe(true);

  await getConfiguration().reachabilityTest({ ok: true });

  expect(selectIsOffline(store.getState())).toBe(false);
});
