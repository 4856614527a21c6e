import { screen, waitFor } from '@testing-library/react-native';

import { buildToken, fakeServer } from '../../../testing/fakeServer';
import { enterText, pressButton } from '../../../testing/interactions';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { selectSessionStatus } from '../../state/sessionSlice';
import CodeScreen from './CodeScreen';

const PHONE = '+34612345678';
const VERIFY_ROUTE = 'POST /auth/phone/verify';

const renderCodeScreen = () =>
  renderWithProviders(<CodeScreen />, { account: null, params: { phone: PHONE } });

test('the sixth digit signs the member in', async () => {
  fakeServer.respond(VERIFY_ROUTE, { token: buildToken('account-1') });
  const { store } = await renderCodeScreen();

  await enterText('Six-digit code', '123456');

  await waitFor(() => expect(selectSessionStatus(store.getState())).toBe('signedIn'));
});

test('a code typed in Arabic-Indic digits is sent in ASCII digits', async () => {
  await renderCodeScreen();

  await enterText('Six-digit code', '١٢٣٤٥٦');

  expect(fakeServer.getRequests(VERIFY_ROUTE)[0].body).toEqual({ phone: PHONE, code: '123456' });
});

test('a pasted code replaces the digits that were typed before it', async () => {
  await renderCodeScreen();

  await enterText('Six-digit code', '12');
  await enterText('Six-digit code', '12123 456');

  expect(fakeServer.getRequestBodies(VERIFY_ROUTE)).toEqual([{ phone: PHONE, code: '123456' }]);
});

test('a wrong code is explained and cleared for the next try', async () => {
  fakeServer.refuse(VERIFY_ROUTE, 422, { code: 'invalid_code' });
  await renderCodeScreen();

  await enterText('Six-digit code', '000000');

  expect(await screen.findByRole('alert')).toHaveTextContent(/isn’t right/);
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

test('a code that did not reach the server is kept', async () => {
  await renderCodeScreen();

  await enterText('Six-digit code', '123456');

  expect(await screen.findByRole('alert')).toHaveTextContent(/can’t reach/);
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('123456');
});

test('a new code cannot be requested at once', async () => {
  await renderCodeScreen();

  expect(screen.getByText(/New code in/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
});

test('a new code can be requested after 30 seconds', async () => {
  fakeServer.respond('POST /auth/phone/code', null);
  await renderCodeScreen();
  const laterTime = Date.now() + 30_000;
  const clockSpy = jest.spyOn(Date, 'now').mockReturnValue(laterTime);

  await pressButton('Send a new code');

  clockSpy.mockRestore();
  expect(await screen.findByText('A new code is on its way.')).toBeOnTheScreen();
});
