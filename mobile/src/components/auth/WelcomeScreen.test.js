import { screen, waitFor } from '@testing-library/react-native';

import createTestServices from '../../../testing/createTestServices';
import { buildToken, fakeServer } from '../../../testing/fakeServer';
import { enterText, pressButton, pressControl } from '../../../testing/interactions';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { selectAppLanguage } from '../../state/settingsSlice';
import WelcomeScreen from './WelcomeScreen';

const renderWelcome = (appleAuthOverrides) => {
  fakeServer.respond('POST /auth/apple/nonce', { nonce: 'nonce-1' });
  const appleAuth = { ...createTestServices().appleAuth, ...appleAuthOverrides };
  return renderWithProviders(<WelcomeScreen />, { account: null, services: { appleAuth } });
};

test('Sign in with Apple exchanges a token with the server’s nonce for a session', async () => {
  const token = buildToken('account-1');
  fakeServer.respond('POST /auth/apple', { token });
  const { services } = await renderWelcome();

  await pressButton('Sign in with Apple');

  await waitFor(async () => expect(await services.tokenStorage.getToken()).toBe(token));
  const [{ body }] = fakeServer.getRequests('POST /auth/apple');
  expect(body).toEqual({ identityToken: 'apple-token:nonce-1' });
});

test('cancelling Sign in with Apple shows no error', async () => {
  await renderWelcome({ requestIdentityToken: async () => null });

  await pressButton('Sign in with Apple');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a refused Apple token shows an error', async () => {
  fakeServer.refuse('POST /auth/apple', 422, { code: 'invalid_apple_token' });
  await renderWelcome();

  await pressButton('Sign in with Apple');

  expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t sign you in with Apple/);
});

test('a device without Sign in with Apple does not offer it', async () => {
  await renderWelcome({ isAvailable: async () => false });

  expect(screen.queryByRole('button', { name: 'Sign in with Apple' })).toBeNull();
});

test('the language can be changed before signing in', async () => {
  const { store } = await renderWelcome();

  await pressButton('Language, English');
  await enterText('Search languages', 'japanese');
  await pressControl('radio', /日本語/);

  expect(selectAppLanguage(store.getState())).toBe('ja');
});
