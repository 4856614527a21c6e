import NetInfo from '@react-native-community/netinfo';

import { advanceTime, emitNetworkState, setNetworkConnected } from '../../testing/device';
import { fakeServer, HEALTH_ROUTE } from '../../testing/fakeServer';
import { fakeSocket } from '../../testing/fakeSocket';
import { createTestStore } from '../../testing/testStore';
import { reportNoResponse } from '../api/requestEvents';
import { selectIsOffline, selectIsSocketUnavailable } from './connectionSlice';

let store;

const isOffline = () => selectIsOffline(store.getState());

const stopServer = async () => {
  fakeServer.refuse(HEALTH_ROUTE, 503);
  fakeSocket.disconnect();
  await advanceTime();
};

beforeEach(async () => {
  jest.useFakeTimers();
  ({ store } = await createTestStore());
});

test('netinfo sends no reachability request', () => {
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});

test('an unreachable server counts as offline', async () => {
  await stopServer();

  expect(isOffline()).toBe(true);
});

test('the app is online again once the server responds', async () => {
  await stopServer();

  fakeServer.respond(HEALTH_ROUTE, null);
  await advanceTime(3000);

  expect(isOffline()).toBe(false);
});

test('health checks stop once the app is online again', async () => {
  await setNetworkConnected(false);
  await setNetworkConnected(true);

  await advanceTime(600_000);

  expect(fakeServer.getRequests(HEALTH_ROUTE)).toHaveLength(1);
});

test('failures during a health check do not restart it', async () => {
  fakeServer.delay(HEALTH_ROUTE, 8000);

  store.dispatch(reportNoResponse());
  await advanceTime(7000);
  store.dispatch(reportNoResponse());
  await advanceTime();

  expect(fakeServer.getRequests(HEALTH_ROUTE)).toHaveLength(1);
});

test('a network that Android has not validated is online while the server responds', async () => {
  fakeSocket.disconnect();

  await emitNetworkState({ isConnected: true, isInternetReachable: false });

  expect(isOffline()).toBe(false);
});

test('a network that Android has validated is offline while the server is unreachable', async () => {
  await stopServer();

  await emitNetworkState({ isConnected: true, isInternetReachable: true });

  expect(isOffline()).toBe(true);
});

test('a socket that reconnects within seconds is not reported as unavailable', async () => {
  fakeSocket.disconnect();
  await advanceTime(5000);

  fakeSocket.reconnect();
  await advanceTime(60_000);

  expect(selectIsSocketUnavailable(store.getState())).toBe(false);
});
