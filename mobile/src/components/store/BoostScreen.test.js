import { screen, waitFor } from '@testing-library/react-native';

import { buildAccount } from '../../../testing/factories';
import { fakeServer } from '../../../testing/fakeServer';
import { pressButton } from '../../../testing/interactions';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { MINUTE_MS } from '../../utils/timeZones';
import BoostScreen from './BoostScreen';

const ACTIVATION_ROUTE = 'POST /boosts/activate';

const buildBoostAccount = ({
  boostBalance = 1,
  boostMinutes,
  clockOffsetMinutes = 0,
  ...overrides
} = {}) => {
  const serverTime = Date.now() + clockOffsetMinutes * MINUTE_MS;
  return buildAccount({
    allowance: { ...buildAccount().allowance, boostBalance },
    serverTime: new Date(serverTime).toISOString(),
    boostUntil: boostMinutes ? new Date(serverTime + boostMinutes * MINUTE_MS).toISOString() : null,
    ...overrides,
  });
};

const renderBoost = (accountOptions) =>
  renderWithProviders(<BoostScreen />, {
    account: buildBoostAccount(accountOptions),
    routeNames: ['Store'],
  });

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-15T12:00:00Z')));
afterEach(() => Date.now.mockRestore());

test('the countdown starts at 60:00 on a device whose clock is 10 minutes slow', async () => {
  fakeServer.respond(
    ACTIVATION_ROUTE,
    buildBoostAccount({ boostMinutes: 60, clockOffsetMinutes: 10 }),
  );
  await renderBoost({ clockOffsetMinutes: 10 });

  await pressButton('Boost my profile');

  expect(await screen.findByRole('timer')).toHaveTextContent('60:00');
});

test('a queued Boost is counted apart from the running one', async () => {
  await renderBoost({ boostMinutes: 102 });

  expect(screen.getByRole('timer')).toHaveTextContent('42:00');
  expect(screen.getByText('1 more Boost starts next')).toBeOnTheScreen();
});

test('an ended Boost shows no countdown', async () => {
  await renderBoost({ boostMinutes: -1 });

  expect(screen.queryByRole('timer')).toBeNull();
});

test('a retry after a failure repeats the activation id', async () => {
  fakeServer.refuse(ACTIVATION_ROUTE, 500, { code: 'internal_error' });
  await renderBoost();
  await pressButton('Boost my profile');
  await screen.findByRole('alert');

  await pressButton('Boost my profile');

  await waitFor(() => expect(fakeServer.getRequests(ACTIVATION_ROUTE)).toHaveLength(2));
  const [firstRequest, secondRequest] = fakeServer.getRequests(ACTIVATION_ROUTE);
  expect(secondRequest.body).toEqual(firstRequest.body);
});

test('a paused profile cannot spend a Boost', async () => {
  await renderBoost({ paused: true });

  expect(screen.getByRole('button', { name: 'Boost my profile' })).toBeDisabled();
});

test('an empty balance leads to the Store', async () => {
  const { getCurrentRoute } = await renderBoost({ boostBalance: 0 });

  await pressButton('Get Boosts');

  expect(getCurrentRoute()).toMatchObject({ name: 'Store', params: { reason: 'boosts' } });
});
