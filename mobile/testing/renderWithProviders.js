import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync } from '@testing-library/react-native';

import AppProviders from '../src/context/AppProviders';
import { ReportProvider } from '../src/context/ReportContext';
import navigationRef from '../src/navigation/navigationRef';
import { createTestStore } from './testStore';

const Stack = createNativeStackNavigator();

const EmptyScreen = () => null;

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
