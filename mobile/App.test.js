import { renderAsync, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import App from './App';
import createTestServices from './testing/createTestServices';

jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

const renderApp = (services) => renderAsync(<App services={createTestServices(services)} />);

beforeEach(() => SplashScreen.hide.mockClear());

test('the splash screen stays while the session is being restored', async () => {
  await renderApp({ tokenStorage: { getToken: () => new Promise(() => {}) } });

  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

test('the splash screen hides once the first screen has rendered', async () => {
  await renderApp();

  await screen.findByRole('button', { name: 'Continue with phone' });

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});
