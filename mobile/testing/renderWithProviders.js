import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync, waitFor } from '@testing-library/react-native';

import { selectAccount } from '../src/api/accountApi';
import AppProviders from '../src/context/AppProviders';
import { ReportProvider } from '../src/context/ReportContext';
import navigationRef from '../src/navigation/navigationRef';
import { selectSessionStatus } from '../src/state/sessionSlice';
import { clearSession } from '../src/state/sessionThunks';
import { createAppStore } from '../src/state/store';
import createTestServices from './createTestServices';
import { buildAccount } from './factories';
import { buildToken, fakeServer } from './fakeServer';

const Stack = createNativeStackNavigator();

const EmptyScreen = () => null;

const openStores = [];

// Signing out ends the store's timers and listeners.
afterEach(() => Promise.all(openStores.splice(0).map((store) => store.dispatch(clearSession()))));

/** Resolves to the app's real store, signed in as `account`, or signed out if that is null. */
export const createTestStore = async ({ account = buildAccount(), services: overrides } = {}) => {
  const services = createTestServices({ token: account && buildToken(account.id), ...overrides });
  if (account) fakeServer.respond('GET /me', account);

  const { store } = createAppStore(services);
  openStores.push(store);
  await waitFor(
    () =>
      account
        ? expect(selectAccount(store.getState())).toBeDefined()
        : expect(selectSessionStatus(store.getState())).toBe('signedOut'),
    { interval: 1 },
  );
  return { store, services };
};

/**
 * Renders `element` as the route 'Subject' with `params`, above an empty route 'Tabs'.
 * `routeNames` adds empty routes to navigate to. Other options are those of `createTestStore`.
 */
export const renderWithProviders = async (
  element,
  { params, routeNames = [], ...options } = {},
) => {
  const { store, services } = await createTestStore(options);
  const initialState = { routes: [{ name: 'Tabs' }, { name: 'Subject', params }] };

  const Wrapper = ({ children }) => (
    <AppProviders services={services} store={store}>
      <NavigationContainer ref={navigationRef} initialState={initialState}>
        <ReportProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {[...new Set(['Tabs', ...routeNames])].map((name) => (
              <Stack.Screen key={name} name={name} component={EmptyScreen} />
            ))}
            <Stack.Screen name="Subject">{() => children}</Stack.Screen>
          </Stack.Navigator>
        </ReportProvider>
      </NavigationContainer>
    </AppProviders>
  );

  const view = await renderAsync(element, { wrapper: Wrapper });
  return { ...view, store, services, getCurrentRoute: () => navigationRef.getCurrentRoute() };
};
