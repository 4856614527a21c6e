import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildAccount } from '../../../testing/factories';
import { fakeServer } from '../../../testing/fakeServer';
import { answerDialog, pressButton, pressControl } from '../../../testing/interactions';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import useAccount from '../../state/hooks/useAccount';
import { queueLike } from '../../state/outbox';
import AccountSettingsScreen from './AccountSettingsScreen';
import DeleteAccountScreen from './DeleteAccountScreen';

// Like the root navigator, this unmounts the screen on sign-out.
const SignedInOnly = ({ children }) => useAccount() && children;

const renderScreen = (element) => renderWithProviders(<SignedInOnly>{element}</SignedInOnly>);

test('the Pause switch pauses the profile', async () => {
  fakeServer.respond('PATCH /me', ({ body }) => buildAccount(body));
  await renderScreen(<AccountSettingsScreen />);

  await pressControl('switch', /^Pause my profile/);

  expect(fakeServer.getRequests('PATCH /me')[0].body).toEqual({ paused: true });
});

test.each([
  ['Terms', 'termsUrl'],
  ['Privacy Policy', 'privacyUrl'],
  [/^Contact support/, 'supportEmail'],
])('the link %s opens the configured %s', async (name, settingName) => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  const { services } = await renderScreen(<AccountSettingsScreen />);

  await pressControl('link', name);

  expect(openURL).toHaveBeenLastCalledWith(expect.stringContaining(services.links[settingName]));
});

test('Download my data shares the export as a JSON file', async () => {
  const exportedData = { profile: { name: 'Mateo' }, messages: ['¡Hola! 🌷'] };
  fakeServer.respond('GET /me/export', exportedData);
  const { services } = await renderScreen(<AccountSettingsScreen />);

  await pressButton('Download my data');

  await waitFor(() => expect(services.shareFile).toHaveBeenCalled());
  expect(JSON.parse(services.shareFile.mock.lastCall[0].text)).toEqual(exportedData);
});

test('Sign out revokes and erases the token', async () => {
  fakeServer.respond('POST /auth/sign-out');
  const { services } = await renderScreen(<AccountSettingsScreen />);

  await pressButton('Sign out');
  await answerDialog('Sign out');

  await waitFor(async () => expect(await services.tokenStorage.getToken()).toBeNull());
  expect(fakeServer.getRequests('POST /auth/sign-out')).toHaveLength(1);
});

test('Sign out warns about an unsent like', async () => {
  fakeServer.respond('POST /likes', () => new Promise(() => {}));
  const { store } = await renderScreen(<AccountSettingsScreen />);
  await act(async () => store.dispatch(queueLike({ profile: { userId: 'user-yuki' } })));

  await pressButton('Sign out');

  expect(screen.getByText(/haven’t been sent/)).toBeOnTheScreen();
});

test('a confirmed deletion erases the token', async () => {
  fakeServer.respond('DELETE /me');
  const { services } = await renderScreen(<DeleteAccountScreen />);

  await pressButton('Delete account');
  await answerDialog('Delete');

  await waitFor(async () => expect(await services.tokenStorage.getToken()).toBeNull());
});

test('a cancelled deletion sends nothing', async () => {
  await renderScreen(<DeleteAccountScreen />);

  await pressButton('Delete account');
  await answerDialog('Cancel');

  expect(fakeServer.getRequests('DELETE /me')).toEqual([]);
});

test('a failed deletion is explained and keeps the session', async () => {
  const { services } = await renderScreen(<DeleteAccountScreen />);

  await pressButton('Delete account');
  await answerDialog('Delete');

  expect(await screen.findByText(/We can’t reach Same Moon/)).toBeOnTheScreen();
  expect(await services.tokenStorage.getToken()).not.toBeNull();
});
