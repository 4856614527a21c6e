import { createSlice, current } from '@reduxjs/toolkit';

import { getTranslationKey, isTranslationFinal, storeTranslations } from '../translationsSlice';
import { mergeMessages } from './messageSequence';

export const MESSAGE_PAGE_SIZE = 50;

/**
 * Besides these fields, a conversation can have `isEnded`, and the state of its two requests,
 * `catchUp` and `history`, each as `{isLoading, error}`.
 */
const EMPTY_CONVERSATION = { messages: [], readSequence: 0 };

const getConversation = (state, conversationId) => state.byId[conversationId] ?? EMPTY_CONVERSATION;

// Reading through `current` avoids an Immer proxy for each message of a long conversation.
const getMessages = (state, conversationId) =>
  getConversation(current(state), conversationId).messages;

const updateConversation = (state, conversationId, changes) => {
  state.byId[conversationId] = { ...getConversation(state, conversationId), ...changes };
};

export const conversationsSlice = createSlice({
  name: 'conversations',
  initialState: { byId: {}, openConversationId: null },
  reducers: {
    focusConversation: (state, { payload: conversationId }) => {
      state.openConversationId = conversationId;
    },
    blurConversation: (state, { payload: conversationId }) => {
      if (state.openConversationId === conversationId) state.openConversationId = null;
    },
    // A match that a suspension has hidden can return, so each visit asks the server again.
    mountConversation: (state, { payload: conversationId }) => {
      updateConversation(state, conversationId, { isEnded: false });
    },
    unmountConversation: (state, { payload: conversationId }) => {
      const messages = getMessages(state, conversationId);
      if (messages.length <= MESSAGE_PAGE_SIZE) return;
      updateConversation(state, conversationId, { messages: messages.slice(-MESSAGE_PAGE_SIZE) });
    },
    endConversation: (state, { payload: conversationId }) => {
      state.byId[conversationId] = { ...EMPTY_CONVERSATION, isEnded: true };
    },
    setReadSequence: (state, { payload: { conversationId, sequence } }) => {
      updateConversation(state, conversationId, { readSequence: sequence });
    },
    addMessages: (state, { payload: { conversationId, messages } }) => {
      if (getConversation(state, conversationId).isEnded) return;
      updateConversation(state, conversationId, {
        messages: mergeMessages(getMessages(state, conversationId), messages),
      });
    },
    startRequest: (state, { payload: { conversationId, requestName } }) => {
      updateConversation(state, conversationId, { [requestName]: { isLoading: true } });
    },
    finishRequest: (state, { payload: { conversationId, requestName, error } }) => {
      if (!state.byId[conversationId]) return;
      updateConversation(state, conversationId, { [requestName]: { isLoading: false, error } });
    },
  },
  extraReducers: (builder) => {
    builder.addCase(storeTranslations, (state, { payload: results }) => {
      const finalResults = results.filter(isTranslationFinal);
      const resultsByKey = new Map(finalResults.map((text) => [getTranslationKey(text), text]));
      for (const [conversationId, { messages }] of Object.entries(current(state).byId)) {
        messages.forEach(({ text }, index) => {
          if (!text || isTranslationFinal(text)) return;
          const result = resultsByKey.get(getTranslationKey(text));
          if (result) state.byId[conversationId].messages[index].text = result;
        });
      }
    });
  },
  selectors: {
    selectConversation: getConversation,
    selectMessages: (state, conversationId) => getConversation(state, conversationId).messages,
    selectOpenConversationId: (state) => state.openConversationId,
  },
});

export const {
  addMessages,
  blurConversation,
  endConversation,
  finishRequest,
  focusConversation,
  mountConversation,
  setReadSequence,
  startRequest,
  unmountConversation,
} = conversationsSlice.actions;
export const { selectConversation, selectMessages, selectOpenConversationId } =
  conversationsSlice.selectors;
