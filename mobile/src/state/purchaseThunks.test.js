import { waitFor } from '@testing-library/react-native';

import { buildAccount } from '../../testing/factories';
import { buildToken, fakeServer } from '../../testing/fakeServer';
import { fakeSocket } from '../../testing/fakeSocket';
import { createTestStore } from '../../testing/testStore';
import { selectIsSocketConnected } from './connectionSlice';
import { selectUnrecordedPurchases } from './purchasesSlice';
import { purchaseProduct, restorePurchases } from './purchaseThunks';
import { clearSession, startSession } from './sessionThunks';

const PURCHASE_ROUTE = 'POST /purchases';
const TRANSACTION = { productId: 'boosts_5', storeTransactionId: 'transaction-1' };

const purchaseWithRefusal = async (status, code) => {
  const billing = { purchase: async () => TRANSACTION, restore: async () => [TRANSACTION] };
  const { store } = await createTestStore({ services: { billing } });
  fakeServer.refuse(PURCHASE_ROUTE, status, { code });
  await store.dispatch(purchaseProduct(TRANSACTION.productId));
  fakeServer.respond(PURCHASE_ROUTE, buildAccount());
  return store;
};

const signInAgain = async (store, account) => {
  await store.dispatch(clearSession());
  fakeServer.respond('GET /me', account);
  await store.dispatch(startSession(buildToken(account.id)));
  await waitFor(() => expect(selectIsSocketConnected(store.getState())).toBe(true));
};

const getSentTransactions = () => fakeServer.getRequestBodies(PURCHASE_ROUTE);

test('an unrecorded purchase is sent again on reconnect, and then forgotten', async () => {
  const store = await purchaseWithRefusal(503, 'billing_unavailable');

  fakeSocket.disconnect();
  await fakeSocket.reconnect();

  await waitFor(() => expect(selectUnrecordedPurchases(store.getState())).toEqual([]));
  expect(getSentTransactions()).toEqual([TRANSACTION, TRANSACTION]);
});

test('an unrecorded purchase survives sign-out', async () => {
  const store = await purchaseWithRefusal(503, 'billing_unavailable');

  await signInAgain(store, buildAccount());

  await waitFor(() => expect(getSentTransactions()).toHaveLength(2));
});

test('another account on the same phone neither sends nor restores it', async () => {
  const store = await purchaseWithRefusal(503, 'billing_unavailable');

  await signInAgain(store, buildAccount({ id: 'account-2' }));
  await store.dispatch(restorePurchases());

  expect(getSentTransactions()).toHaveLength(1);
});

test('an invalid transaction is not kept for a retry', async () => {
  const store = await purchaseWithRefusal(422, 'invalid_transaction');

  expect(selectUnrecordedPurchases(store.getState())).toEqual([]);
});
