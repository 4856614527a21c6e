import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { selectAccount } from '../../api/accountApi';
import { selectFailedEntries, selectQueuedEntries } from './outboxSlice';

// A change to an unrelated entry then returns the previous list, and renders nothing.
const KEEP_EQUAL_RESULT = { memoizeOptions: { resultEqualityCheck: shallowEqual } };

export const selectQueuedSwipes = createSelector(
  [selectQueuedEntries],
  (entries) => entries.filter(({ queueKey }) => queueKey === 'swipes'),
  KEEP_EQUAL_RESULT,
);

/** The failed, then the queued message entries of a conversation. */
export const selectUnsentMessages = createSelector(
  [selectFailedEntries, selectQueuedEntries, (state, conversationId) => conversationId],
  (failedEntries, queuedEntries, conversationId) =>
    [...failedEntries, ...queuedEntries].filter(
      ({ kind, body }) => kind === 'message' && body.conversationId === conversationId,
    ),
  KEEP_EQUAL_RESULT,
);

export const selectRefusedLike = createSelector(
  [(state) => selectFailedEntries(state).find(({ kind }) => kind === 'like')],
  (entry) => {
    if (!entry) return undefined;
    const { id, profile, body, error } = entry;
    return { id, profile, comment: body.comment, priority: body.priority, error };
  },
);

/**
 * Returns `allowance` after one like.
 * @param {import('../../api/generated/schema').AllowanceSummary} allowance
 */
export const subtractLike = (allowance, { priority }) => {
  const fieldName = priority ? 'priorityLikeBalance' : 'likesRemaining';
  const isUnlimited = allowance[fieldName] === null;
  return isUnlimited
    ? allowance
    : { ...allowance, [fieldName]: Math.max(0, allowance[fieldName] - 1) };
};

/** The account's allowance, net of the queued likes. */
export const selectAllowance = createSelector(
  [(state) => selectAccount(state)?.allowance, selectQueuedSwipes],
  (allowance, swipes) =>
    allowance &&
    swipes
      .filter(({ kind }) => kind === 'like')
      .reduce((remaining, { body }) => subtractLike(remaining, body), allowance),
);
