/** Events of the phone, delivered to the most recently created store. */

import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { clearSession } from '../src/state/sessionThunks';

beforeEach(() => AppState.addEventListener.mockClear());

/** Runs the timers and promises of the next `durationMs`. Requires Jest's fake timers. */
export const advanceTime = (durationMs = 50) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

export const setNetworkConnected = (isConnected) => {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  return act(async () => listener({ isConnected, isInternetReachable: isConnected }));
};

export const setAppState = (appState) =>
  act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState)),
  );

/** Stops `store` and leaves its persisted state for the next one. */
export const quitApp = async (store) => {
  await advanceTime();
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await store.dispatch(clearSession());
  await advanceTime();
  await AsyncStorage.multiSet(storedEntries);
};
