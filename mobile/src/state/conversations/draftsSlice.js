import { createSlice } from '@reduxjs/toolkit';

import { endConversation } from './conversationsSlice';

/** The unsent text and the chosen writing language of each conversation. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: { texts: {}, languages: {} },
  reducers: {
    setDraft: (state, { payload: { conversationId, text } }) => {
      // Reinserting the key keeps the drafts in the order of their last edit.
      delete state.texts[conversationId];
      if (text) state.texts[conversationId] = text;
    },
    setWritingLanguage: (state, { payload: { conversationId, language } }) => {
      state.languages[conversationId] = language;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(endConversation, (state, { payload: conversationId }) => {
      delete state.texts[conversationId];
      delete state.languages[conversationId];
    });
  },
  selectors: {
    selectDraft: (state, conversationId) => state.texts[conversationId] ?? '',
    selectWritingLanguage: (state, conversationId) => state.languages[conversationId],
  },
});

export const { setDraft, setWritingLanguage } = draftsSlice.actions;
export const { selectDraft, selectWritingLanguage } = draftsSlice.selectors;
