import { screen, waitFor } from '@testing-library/react-native';

import { fakeServer } from '../../../testing/fakeServer';
import { enterText, pressButton, pressControl } from '../../../testing/interactions';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import PhoneScreen from './PhoneScreen';

const renderPhoneScreen = () =>
  renderWithProviders(<PhoneScreen />, { account: null, routeNames: ['Code'] });

test('a national number gets the calling code of the chosen country', async () => {
  fakeServer.respond('POST /auth/phone/code', null);
  const { getCurrentRoute } = await renderPhoneScreen();

  await pressButton(/^Country/);
  await enterText('Search countries', 'Deutschland');
  await pressControl('radio', /Germany/);
  await enterText('Phone number', '0151 23456789');
  await pressButton('Send code');

  await waitFor(() => expect(getCurrentRoute().params).toEqual({ phone: '+4915123456789' }));
});

test('a country is found by its calling code', async () => {
  await renderPhoneScreen();

  await pressButton(/^Country/);
  await enterText('Search countries', '+49');

  expect(screen.getByRole('radio')).toHaveTextContent(/Germany/);
});

test('an incomplete number is refused without a request', async () => {
  await renderPhoneScreen();

  await enterText('Phone number', '123');
  await pressButton('Send code');

  expect(screen.getByRole('alert')).toHaveTextContent(/doesn’t look right/);
  expect(fakeServer.getRequests('POST /auth/phone/code')).toEqual([]);
});

test('a refusal is shown beside the number, which is kept', async () => {
  fakeServer.refuse('POST /auth/phone/code', 429, { code: 'rate_limited' });
  await renderPhoneScreen();

  await enterText('Phone number', '+34 612 345 678');
  await pressButton('Send code');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Too many tries/);
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('+34 612 345 678');
});
