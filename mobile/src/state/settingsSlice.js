import { createSlice } from '@reduxjs/toolkit';

/** Settings of the device. Unlike all other persisted state, they outlive a sign-out. */
export const settingsSlice = createSlice({
  name: 'settings',
  initialState: { language: null },
  reducers: {
    setAppLanguage: (state, { payload: language }) => ({ ...state, language }),
  },
  selectors: {
    selectAppLanguage: (state) => state.language,
  },
});

export const { setAppLanguage } = settingsSlice.actions;
export const { selectAppLanguage } = settingsSlice.selectors;
