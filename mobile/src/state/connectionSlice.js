import { createSlice } from '@reduxjs/toolkit';

import { markSignedIn } from './sessionSlice';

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
    setAppActive: (state, { payload: isAppActive }) => {
      state.isAppActive = isAppActive;
    },
    setServerReachable: (state, { payload: isReachable }) => {
      state.isOffline = !isReachable;
    },
    markSocketConnected: (state) => {
      state.isSocketConnected = true;
    },
    markSocketDisconnected: (state) => {
      state.isSocketConnected = false;
      state.wasInterrupted = true;
    },
    markSocketInterrupted: (state) => {
      state.wasInterrupted = true;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(markSignedIn, (state) => {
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
  setAppActive,
  setServerReachable,
  markSocketInterrupted,
  markSocketConnected,
  markSocketDisconnected,
} = connectionSlice.actions;
export const { selectIsAppActive, selectIsOffline, selectIsReconnected, selectIsSocketConnected } =
  connectionSlice.selectors;
