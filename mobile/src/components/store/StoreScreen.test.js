import { screen } from '@testing-library/react-native';

import { buildAccount } from '../../../testing/factories';
import { fakeServer } from '../../../testing/fakeServer';
import { pressButton } from '../../../testing/interactions';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import catalog from '../../api/generated/catalog.json';
import StoreScreen from './StoreScreen';

const TRANSACTION = { productId: 'plus_monthly', storeTransactionId: 'transaction-1' };
const PLUS_ACCOUNT = buildAccount({ tier: 'plus', tierExpiresAt: '2030-02-07T12:00:00Z' });

const rejectRequest = () => Promise.reject(new Error('The store is unreachable'));

const renderStore = ({ billing, ...options } = {}) =>
  renderWithProviders(<StoreScreen />, {
    services: {
      billing: {
        getProducts: async () =>
          catalog.enums.ProductId.map((productId) => ({ productId, displayPrice: '¥980' })),
        purchase: async () => TRANSACTION,
        restore: async () => [TRANSACTION],
        ...billing,
      },
    },
    ...options,
  });

beforeEach(() => fakeServer.respond('POST /purchases', PLUS_ACCOUNT));

test("every product of the API is offered at the store's price", async () => {
  await renderStore();

  expect(await screen.findAllByText(/¥980/)).toHaveLength(catalog.enums.ProductId.length);
});

test.each([
  ['succeeds', async () => TRANSACTION, 'Welcome to Plus'],
  ['is cancelled', async () => null, /^Purchase cancelled/],
  ['fails', rejectRequest, /^The purchase didn’t go through/],
])('a purchase that %s has its own state', async (_, purchase, expected) => {
  await renderStore({ billing: { purchase } });

  await pressButton('Get Plus');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('an unrecorded purchase cannot be bought again', async () => {
  fakeServer.refuse('POST /purchases', 503, { code: 'billing_unavailable' });
  await renderStore();

  await pressButton('Get Plus');

  await screen.findByText('Your purchase is safe');
  expect(screen.getByRole('button', { name: 'Get Plus' })).toBeDisabled();
});

test.each([
  ['finds a purchase', async () => [TRANSACTION], 'Your purchases are restored.'],
  ['finds nothing', async () => [], 'We found no purchases to restore.'],
  ['fails', rejectRequest, /^We couldn’t reach the store/],
])('a restore that %s says so', async (_, restore, expected) => {
  await renderStore({ billing: { restore } });

  await pressButton('Restore purchases');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test("restoring another account's purchase names the cause", async () => {
  fakeServer.refuse('POST /purchases', 409, { code: 'transaction_claimed' });
  await renderStore();

  await pressButton('Restore purchases');

  expect(await screen.findByText('That purchase belongs to another account.')).toBeOnTheScreen();
});

test.each([
  ['has no products', async () => []],
  ['fails', rejectRequest],
])('the Store is unavailable when billing %s', async (_, getProducts) => {
  await renderStore({ billing: { getProducts } });

  expect(await screen.findByText('The Store isn’t available right now')).toBeOnTheScreen();
});

test('a Plus member sees the end date and is offered only Unlimited', async () => {
  await renderStore({ account: PLUS_ACCOUNT });

  expect(await screen.findByRole('button', { name: /^Get / })).toHaveTextContent('Get Unlimited');
  expect(screen.getByText('Active until February 7, 2030')).toBeOnTheScreen();
});

test('a member without likes is told when they return', async () => {
  const account = buildAccount({ allowance: { ...buildAccount().allowance, likesRemaining: 0 } });

  await renderStore({ account, params: { reason: 'likes' } });

  expect(await screen.findByText('Your likes return in 24 h.')).toBeOnTheScreen();
});
