import { createSlice } from '@reduxjs/toolkit';

import { markSignedIn } from './sessionSlice';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {
    isAppActive: true,
    isOffline: false,
    isSocketConnected: false,
    // HTTP works but the socket does not connect, as on a network that blocks WebSockets.
    isSocketUnavailable: false,
    // Whether the app can have missed a socket event since the session started.
    wasInterrupted: false,
  },
  reducers: {
    setAppActive: (state, { payload: isAppActive }) => {
      state.isAppActive = isAppActive;
      if (!isAppActive) state.wasInterrupted = true;
    },
    setServerReachable: (state, { payload: isReachable }) => {
      state.isOffline = !isReachable;
      if (!isReachable) state.isSocketUnavailable = false;
    },
    markSocketConnected: (state) => {
      state.isSocketConnected = true;
      state.isSocketUnavailable = false;
    },
    markSocketDisconnected: (state) => {
      state.isSocketConnected = false;
      state.wasInterrupted = true;
    },
    markSocketInterrupted: (state) => {
      state.wasInterrupted = true;
    },
    markSocketUnavailable: (state) => {
      state.isSocketUnavailable = true;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(markSignedIn, (state) => {
      state.isSocketUnavailable = false;
      state.wasInterrupted = false;
    });
  },
  selectors: {
    selectIsAppActive: (state) => state.isAppActive,
    selectIsOffline: (state) => state.isOffline,
    selectIsSocketConnected: (state) => state.isSocketConnected,
    selectIsSocketUnavailable: (state) => state.isSocketUnavailable,
    selectWasInterrupted: (state) => state.wasInterrupted,
    // Refetches wait for the socket where there is one, so that no event is missed after them.
    selectCanSynchronize: (state) =>
      state.isAppActive && (state.isSocketConnected || state.isSocketUnavailable),
  },
});

export const {
  markSocketConnected,
  markSocketDisconnected,
  markSocketInterrupted,
  markSocketUnavailable,
  setAppActive,
  setServerReachable,
} = connectionSlice.actions;
export const {
  selectCanSynchronize,
  selectIsAppActive,
  selectIsOffline,
  selectIsSocketConnected,
  selectIsSocketUnavailable,
  selectWasInterrupted,
} = connectionSlice.selectors;
