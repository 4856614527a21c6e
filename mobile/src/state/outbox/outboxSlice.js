import { createSlice } from '@reduxjs/toolkit';

import { setServerReachable } from '../connectionSlice';
import { addMessages, endConversation } from '../conversations/conversationsSlice';

const removeEntries = (state, shouldRemove) => {
  for (const listName of ['queuedEntries', 'failedEntries']) {
    // An unchanged list keeps its identity, so that its subscribers do not render.
    if (state[listName].some(shouldRemove)) {
      state[listName] = state[listName].filter((entry) => !shouldRemove(entry));
    }
  }
};

/**
 * Writes that the server has not confirmed yet.
 *
 * An entry is `{id, kind, queueKey, body, failureCount}`. Entries with the same `queueKey` are sent
 * one at a time, in order. A swipe also has its `profile`, and a message its `createdAt`. A failed
 * entry has its `error`, and waits for the member.
 */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: { queuedEntries: [], failedEntries: [] },
  reducers: {
    queueEntry: (state, { payload: entry }) => {
      state.queuedEntries.push({ ...entry, failureCount: 0 });
    },
    removeEntry: (state, { payload: entryId }) => removeEntries(state, ({ id }) => id === entryId),
    countFailedAttempt: (state, { payload: entryId }) => {
      state.queuedEntries.find(({ id }) => id === entryId).failureCount += 1;
    },
    failEntry: (state, { payload: { entry, error } }) => {
      removeEntries(state, ({ id }) => id === entry.id);
      state.failedEntries.push({ ...entry, error });
    },
    retryFailedEntry: (state, { payload: entryId }) => {
      const entry = state.failedEntries.find(({ id }) => id === entryId);
      if (!entry) return;
      removeEntries(state, ({ id }) => id === entryId);
      state.queuedEntries.push({ ...entry, error: undefined, failureCount: 0 });
    },
  },
  extraReducers: (builder) => {
    // The attempts that failed before the app detected the outage were also made offline.
    builder.addCase(setServerReachable, (state, { payload: isReachable }) => {
      if (isReachable) return;
      for (const entry of state.queuedEntries) entry.failureCount = 0;
    });
    // A message is delivered once the server returns it by any path, even if its ack was lost.
    builder.addCase(addMessages, (state, { payload: { messages } }) => {
      removeEntries(state, (entry) => messages.some(({ id }) => id === entry.id));
    });
    builder.addCase(endConversation, (state, { payload: conversationId }) => {
      removeEntries(state, ({ body }) => body.conversationId === conversationId);
    });
  },
  selectors: {
    selectQueuedEntries: (state) => state.queuedEntries,
    selectFailedEntries: (state) => state.failedEntries,
  },
});

export const { countFailedAttempt, failEntry, queueEntry, removeEntry, retryFailedEntry } =
  outboxSlice.actions;
export const { selectFailedEntries, selectQueuedEntries } = outboxSlice.selectors;
