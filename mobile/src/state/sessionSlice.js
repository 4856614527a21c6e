import { createSlice } from '@reduxjs/toolkit';

import { sessionRejected } from '../api/requestEvents';

export const sessionSlice = createSlice({
  name: 'session',
  // `accountId` is persisted, and names the owner of all other persisted state.
  initialState: { status: 'restoring', accountId: null, banNotice: null },
  reducers: {
    signedIn: (state, { payload: accountId }) => ({
      status: 'signedIn',
      accountId,
      banNotice: null,
    }),
    signedOut: (state) => ({ ...state, status: 'signedOut', accountId: null }),
    dismissBanNotice: (state) => ({ ...state, banNotice: null }),
  },
  extraReducers: (builder) => {
    builder.addCase(sessionRejected, (state, { payload: { code, banReason, supportEmail } }) => {
      if (code === 'account_banned') state.banNotice = { banReason, supportEmail };
    });
  },
  selectors: {
    selectSessionStatus: (state) => state.status,
    selectIsSignedIn: (state) => state.status === 'signedIn',
    selectAccountId: (state) => state.accountId,
    selectBanNotice: (state) => state.banNotice,
  },
});

export const { dismissBanNotice, signedIn, signedOut } = sessionSlice.actions;
export const { selectAccountId, selectBanNotice, selectIsSignedIn, selectSessionStatus } =
  sessionSlice.selectors;
