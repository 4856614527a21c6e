/** Launches and stops the app's real store. */

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { selectAccount } from '../src/api/accountApi';
import { setServerReachable } from '../src/state/connectionSlice';
import { selectSessionStatus } from '../src/state/sessionSlice';
import { clearSession } from '../src/state/sessionThunks';
import { createAppStore } from '../src/state/store';
import { ACCOUNT_ID } from './chatFactories';
import createTestServices from './createTestServices';
import { advanceTime, readStoredEntries } from './device';
import { buildAccount } from './factories';
import { buildToken, fakeServer, HEALTH_ROUTE } from './fakeServer';
import { fakeSocket } from './fakeSocket';

const runningStores = [];

const startStore = (services) => {
  const { store } = createAppStore(services);
  runningStores.push(store);
  return store;
};

/** Ends the outbox loops and the health checks of `store`. */
const stopStore = async (store) => {
  await store.dispatch(clearSession());
  store.dispatch(setServerReachable(true));
};

afterEach(() => Promise.all(runningStores.splice(0).map(stopStore)));

/** Resolves to a store that is signed in as `account`, or signed out if that is null. */
export const createTestStore = async ({ account = buildAccount(), services: overrides } = {}) => {
  const services = createTestServices({ token: account && buildToken(account.id), ...overrides });
  if (account) fakeServer.respond('GET /me', account);

  const store = startStore(services);
  await waitFor(
    () =>
      account
        ? expect(selectAccount(store.getState())).toBeDefined()
        : expect(selectSessionStatus(store.getState())).toBe('signedOut'),
    { interval: 1 },
  );
  return { store, services };
};

export const renderHookWithStore = async (useHook) => {
  const { store } = await createTestStore();
  const Wrapper = ({ children }) => <Provider store={store}>{children}</Provider>;
  return { ...renderHook(useHook, { wrapper: Wrapper }), store };
};

/** Stops `store` and leaves its persisted state for the next one. */
export const quitApp = async (store) => {
  await advanceTime();
  const storedEntries = await readStoredEntries();
  await act(() => stopStore(store));
  await advanceTime();
  await AsyncStorage.multiSet(storedEntries);
};

/** Resolves to a store that has restored the persisted state without reaching the server. */
export const launchOffline = async () => {
  fakeServer.reset();
  fakeServer.refuse(HEALTH_ROUTE, 503);
  fakeSocket.isReachable = false;
  const store = startStore(createTestServices({ token: buildToken(ACCOUNT_ID) }));
  await advanceTime();
  return store;
};
