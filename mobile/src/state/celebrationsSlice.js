import { createSlice } from '@reduxjs/toolkit';

import { endConversation } from './conversations/conversationsSlice';

/** New matches for which the Match screen has not been shown yet. */
export const celebrationsSlice = createSlice({
  name: 'celebrations',
  initialState: { matches: [], knownMatchIds: [] },
  reducers: {
    // The member who likes back receives the match twice: as the response and as an event.
    queueCelebration: (state, { payload: match }) => {
      if (state.knownMatchIds.includes(match.id)) return;
      state.knownMatchIds.push(match.id);
      state.matches.push(match);
    },
    dismissCelebration: (state, { payload: matchId }) => {
      state.matches = state.matches.filter(({ id }) => id !== matchId);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(endConversation, celebrationsSlice.caseReducers.dismissCelebration);
  },
  selectors: {
    selectMatchToCelebrate: (state) => state.matches[0],
  },
});

export const { dismissCelebration, queueCelebration } = celebrationsSlice.actions;
export const { selectMatchToCelebrate } = celebrationsSlice.selectors;
