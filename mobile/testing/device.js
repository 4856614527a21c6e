/** Events of the phone, delivered to the most recently created store. */

import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { fakeServer, HEALTH_ROUTE } from './fakeServer';
import { fakeSocket } from './fakeSocket';

beforeEach(() => AppState.addEventListener.mockClear());

/** Runs the timers and promises of the next `durationMs`. Requires Jest's fake timers. */
export const advanceTime = (durationMs = 50) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

export const emitNetworkState = (networkState) => {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  return act(async () => listener(networkState));
};

export const setNetworkConnected = (isConnected) => {
  if (isConnected) fakeServer.respond(HEALTH_ROUTE, null);
  else fakeServer.refuse(HEALTH_ROUTE, 503);
  return emitNetworkState({ isConnected });
};

/** Joins a network that allows HTTP and blocks WebSockets, and waits until the app detects it. */
export const blockSocket = async () => {
  fakeSocket.isReachable = false;
  await act(async () => fakeSocket.disconnect());
  await advanceTime(11_000);
};

export const setAppState = (appState) =>
  act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState)),
  );

export const readStoredEntries = async () => AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
