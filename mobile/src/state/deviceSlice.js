import { createSlice } from '@reduxjs/toolkit';

/** What the app last observed of this phone for the signed-in account. */
export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    lastTimeZone: null,
    pushPermission: null,
    savedPushToken: null,
    wasPushRequested: false,
  },
  reducers: {
    updateDeviceState: (state, { payload }) => {
      Object.assign(state, payload);
    },
  },
  selectors: {
    selectDeviceState: (state) => state,
    selectPushPermission: (state) => state.pushPermission,
  },
});

export const { updateDeviceState } = deviceSlice.actions;
export const { selectDeviceState, selectPushPermission } = deviceSlice.selectors;
