import { createSelector, createSlice } from '@reduxjs/toolkit';

import { selectAccountId } from './sessionSlice';

/**
 * Purchases that the store has charged for and the server has not recorded. They outlive sign-out,
 * so that an expired session loses no payment, and each is sent only by the account that made it.
 */
export const purchasesSlice = createSlice({
  name: 'purchases',
  initialState: { byTransactionId: {} },
  reducers: {
    addPurchase: (state, { payload: purchase }) => {
      state.byTransactionId[purchase.storeTransactionId] = purchase;
    },
    removePurchase: (state, { payload: storeTransactionId }) => {
      delete state.byTransactionId[storeTransactionId];
    },
  },
  selectors: {
    selectPurchaserId: (state, storeTransactionId) =>
      state.byTransactionId[storeTransactionId]?.accountId,
  },
});

export const { addPurchase, removePurchase } = purchasesSlice.actions;
export const { selectPurchaserId } = purchasesSlice.selectors;

export const selectUnrecordedPurchases = createSelector(
  [(state) => state.purchases.byTransactionId, selectAccountId],
  (purchases, accountId) =>
    Object.values(purchases).filter((purchase) => purchase.accountId === accountId),
);
