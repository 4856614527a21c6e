import { billingApi } from '../api/billingApi';
import {
  addPurchase,
  removePurchase,
  selectPurchaserId,
  selectUnrecordedPurchases,
} from './purchasesSlice';
import { selectAccountId } from './sessionSlice';

// A retry cannot change these refusals. After any other error the purchase stays on the phone.
const FINAL_ERROR_CODES = ['invalid_transaction', 'transaction_claimed', 'validation_failed'];

/** Resolves to `{status: 'recorded' | 'refused' | 'unrecorded', productId, error}`. */
const recordTransaction =
  ({ productId, storeTransactionId }) =>
  async (dispatch) => {
    const { error } = await dispatch(
      billingApi.endpoints.recordPurchase.initiate(
        { productId, storeTransactionId },
        { track: false },
      ),
    );
    if (error && !FINAL_ERROR_CODES.includes(error.code))
      return { status: 'unrecorded', productId, error };
    dispatch(removePurchase(storeTransactionId));
    return { status: error ? 'refused' : 'recorded', productId, error };
  };

/** Resolves to the result of `recordTransaction`, or to the status 'cancelled' or 'failed'. */
export const purchaseProduct =
  (productId) =>
  async (dispatch, getState, { services, flushState }) => {
    const accountId = selectAccountId(getState());
    let transaction;
    try {
      transaction = await services.billing.purchase(productId);
    } catch {
      return { status: 'failed' };
    }
    if (!transaction) return { status: 'cancelled' };

    dispatch(addPurchase({ ...transaction, accountId }));
    await flushState();
    return dispatch(recordTransaction(transaction));
  };

/** Resolves to `{status: 'restored' | 'nothingToRestore' | 'restoreFailed' | 'refused', error}`. */
export const restorePurchases =
  () =>
  async (dispatch, getState, { services }) => {
    let transactions;
    try {
      transactions = await services.billing.restore();
    } catch {
      return { status: 'restoreFailed' };
    }
    const accountId = selectAccountId(getState());
    const ownTransactions = transactions.filter(
      ({ storeTransactionId }) =>
        (selectPurchaserId(getState(), storeTransactionId) ?? accountId) === accountId,
    );
    if (ownTransactions.length === 0) return { status: 'nothingToRestore' };

    const results = await Promise.all(
      ownTransactions.map((transaction) => dispatch(recordTransaction(transaction))),
    );
    const findResult = (status) => results.find((result) => result.status === status);
    // A store account can also hold transactions of another member, which the server refuses.
    const { error } = findResult('unrecorded') ?? findResult('recorded') ?? results[0];
    return { status: error ? 'refused' : 'restored', error };
  };

/** Resolves to the result of `recordTransaction` for the latest unrecorded purchase, if any. */
export const retryUnrecordedPurchases = () => async (dispatch, getState) => {
  const results = await Promise.all(
    selectUnrecordedPurchases(getState()).map((purchase) => dispatch(recordTransaction(purchase))),
  );
  return results.at(-1);
};
