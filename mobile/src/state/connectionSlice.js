import { createSlice } from '@reduxjs/toolkit';

import { signedIn } from './sessionSlice';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {
    isAppActive: true,
    isOffline: false,
    isSocketConnected: false,
    // Once true, each new socket connection can follow events that the app did not receive.
    wasInterrupted: false,
  },
  reducers: {
    appActivityChanged: (state, { payload: isAppActive }) => {
      state.isAppActive = isAppActive;
    },
    reachabilityChanged: (state, { payload: isReachable }) => {
      state.isOffline = !isReachable;
    },
    socketConnected: (state) => {
      state.isSocketConnected = true;
    },
    socketDisconnected: (state) => {
      state.isSocketConnected = false;
      state.wasInterrupted = true;
    },
    socketAttemptFailed: (state) => {
      state.wasInterrupted = true;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedIn, (state) => {
      state.wasInterrupted = false;
    });
  },
  selectors: {
    selectIsAppActive: (state) => state.isAppActive,
    selectIsOffline: (state) => state.isOffline,
    selectIsSocketConnected: (state) => state.isSocketConnected,
    selectIsReconnected: (state) => state.isSocketConnected && state.wasInterrupted,
  },
});

export const {
  appActivityChanged,
  reachabilityChanged,
  socketAttemptFailed,
  socketConnected,
  socketDisconnected,
} = connectionSlice.actions;
export const { selectIsAppActive, selectIsOffline, selectIsReconnected, selectIsSocketConnected } =
  connectionSlice.selectors;
