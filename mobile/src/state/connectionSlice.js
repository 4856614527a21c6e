import { createSlice } from '@reduxjs/toolkit';

import { markSignedIn } from './sessionSlice';

const MAX_SOCKET_FAILURE_COUNT = 3;

/** Whether the socket keeps failing although HTTP works, as on networks that block WebSockets. */
const isSocketUnavailable = (state) => state.socketFailureCount >= MAX_SOCKET_FAILURE_COUNT;

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {
    isAppActive: true,
    isOffline: false,
    isSocketConnected: false,
    // Consecutive connection attempts that failed while the server was reachable.
    socketFailureCount: 0,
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
      if (!isReachable) state.socketFailureCount = 0;
    },
    markSocketConnected: (state) => {
      state.isSocketConnected = true;
      state.socketFailureCount = 0;
    },
    markSocketDisconnected: (state) => {
      state.isSocketConnected = false;
      state.wasInterrupted = true;
    },
    markSocketInterrupted: (state) => {
      state.wasInterrupted = true;
    },
    countSocketFailure: (state) => {
      if (!state.isOffline) state.socketFailureCount += 1;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(markSignedIn, (state) => {
      state.socketFailureCount = 0;
      state.wasInterrupted = false;
    });
  },
  selectors: {
    selectIsAppActive: (state) => state.isAppActive,
    selectIsOffline: (state) => state.isOffline,
    selectIsSocketConnected: (state) => state.isSocketConnected,
    selectIsSocketUnavailable: isSocketUnavailable,
    selectWasInterrupted: (state) => state.wasInterrupted,
    // Refetches wait for the socket where there is one, so that no event is missed after them.
    selectCanSynchronize: (state) =>
      state.isAppActive && (state.isSocketConnected || isSocketUnavailable(state)),
  },
});

export const {
  countSocketFailure,
  markSocketConnected,
  markSocketDisconnected,
  markSocketInterrupted,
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
