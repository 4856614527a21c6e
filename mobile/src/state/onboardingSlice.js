import { createSlice } from '@reduxjs/toolkit';

/** The unfinished onboarding form, which resumes after a restart. */
export const onboardingSlice = createSlice({
  name: 'onboarding',
  initialState: { draft: null },
  reducers: {
    saveOnboardingDraft: (state, { payload: draft }) => ({ draft }),
    clearOnboardingDraft: () => ({ draft: null }),
  },
  selectors: {
    selectOnboardingDraft: (state) => state.draft,
  },
});

export const { clearOnboardingDraft, saveOnboardingDraft } = onboardingSlice.actions;
export const { selectOnboardingDraft } = onboardingSlice.selectors;
