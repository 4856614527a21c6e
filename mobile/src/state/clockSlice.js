import { createSlice, isFulfilled } from '@reduxjs/toolkit';

const isAccountResponse = (action) => isFulfilled(action) && Boolean(action.payload?.serverTime);

/** `offsetMs` is the server's clock minus the device's, as of the last Account response. */
export const clockSlice = createSlice({
  name: 'clock',
  initialState: { offsetMs: 0, lastServerTime: 0 },
  reducers: {},
  extraReducers: (builder) => {
    builder.addMatcher(isAccountResponse, (state, { meta, payload }) => {
      state.lastServerTime = Date.parse(payload.serverTime);
      state.offsetMs = state.lastServerTime - meta.fulfilledTimeStamp;
    });
  },
  selectors: {
    selectClockOffset: (state) => state.offsetMs,
    selectLastServerTime: (state) => state.lastServerTime,
  },
});

export const { selectClockOffset, selectLastServerTime } = clockSlice.selectors;
