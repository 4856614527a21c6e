import { createSlice, current } from '@reduxjs/toolkit';

import { getTranslationKey, isTranslationFinal, translationsReceived } from '../translationsSlice';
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
    conversationFocused: (state, { payload: conversationId }) => {
      state.openConversationId = conversationId;
    },
    conversationBlurred: (state, { payload: conversationId }) => {
      if (state.openConversationId === conversationId) state.openConversationId = null;
    },
    // A match that a suspension has hidden can return, so each visit asks the server again.
    conversationMounted: (state, { payload: conversationId }) => {
      updateConversation(state, conversationId, { isEnded: false });
    },
    conversationUnmounted: (state, { payload: conversationId }) => {
      const messages = getMessages(state, conversationId);
      if (messages.length <= MESSAGE_PAGE_SIZE) return;
      updateConversation(state, conversationId, { messages: messages.slice(-MESSAGE_PAGE_SIZE) });
    },
    conversationEnded: (state, { payload: conversationId }) => {
      state.byId[conversationId] = { ...EMPTY_CONVERSATION, isEnded: true };
    },
    conversationRead: (state, { payload: { conversationId, sequence } }) => {
      updateConversation(state, conversationId, { readSequence: sequence });
    },
    messagesReceived: (state, { payload: { conversationId, messages } }) => {
      updateConversation(state, conversationId, {
        messages: mergeMessages(getMessages(state, conversationId), messages),
      });
    },
    requestStarted: (state, { payload: { conversationId, requestName } }) => {
      updateConversation(state, conversationId, { [requestName]: { isLoading: true } });
    },
    requestSettled: (state, { payload: { conversationId, requestName, error } }) => {
      if (!state.byId[conversationId]) return;
      updateConversation(state, conversationId, { [requestName]: { isLoading: false, error } });
    },
  },
  extraReducers: (builder) => {
    builder.addCase(translationsReceived, (state, { payload: results }) => {
      const doneResults = results.filter(isTranslationFinal);
      const resultsByKey = new Map(doneResults.map((text) => [getTranslationKey(text), text]));
      for (const [conversationId, { messages }] of Object.entries(current(state).byId)) {
        messages.forEach(({ text }, index) => {
          const result =
            text && !isTranslationFinal(text) && resultsByKey.get(getTranslationKey(text));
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
  conversationBlurred,
  conversationMounted,
  conversationUnmounted,
  conversationEnded,
  conversationFocused,
  conversationRead,
  messagesReceived,
  requestSettled,
  requestStarted,
} = conversationsSlice.actions;
export const { selectConversation, selectMessages, selectOpenConversationId } =
  conversationsSlice.selectors;
