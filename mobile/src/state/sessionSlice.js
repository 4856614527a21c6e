import { createSlice } from '@reduxjs/toolkit';

import { rejectSession } from '../api/requestEvents';

export const sessionSlice = createSlice({
  name: 'session',
  // `accountId` is persisted, and names the owner of all other persisted state.
  initialState: { status: 'restoring', accountId: null, banNotice: null },
  reducers: {
    markSignedIn: (state, { payload: accountId }) => ({
      status: 'signedIn',
      accountId,
      banNotice: null,
    }),
    markSignedOut: (state) => ({ ...state, status: 'signedOut', accountId: null }),
    // Unlike `markSignedOut`, this keeps the persisted state for its owner's next sign-in.
    markTokenUnreadable: (state) => ({ ...state, status: 'signedOut' }),
    dismissBanNotice: (state) => ({ ...state, banNotice: null }),
  },
  extraReducers: (builder) => {
    builder.addCase(rejectSession, (state, { payload: { code, banReason, supportEmail } }) => {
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

export const { dismissBanNotice, markSignedIn, markSignedOut, markTokenUnreadable } =
  sessionSlice.actions;
export const { selectAccountId, selectBanNotice, selectIsSignedIn, selectSessionStatus } =
  sessionSlice.selectors;
