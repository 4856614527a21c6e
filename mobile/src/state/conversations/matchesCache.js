/** Keeps the cached pages of GET /matches current without refetching them for each event. */

import { createSelector } from '@reduxjs/toolkit';

import { flattenPages, invalidateTags, patchCachedQuery } from '../../api/baseApi';
import { conversationsApi } from '../../api/conversationsApi';
import { queueCelebration } from '../celebrationsSlice';
import { excludeProfile } from '../excludedProfilesSlice';
import { selectAccountId } from '../sessionSlice';
import { endConversation } from './conversationsSlice';

const selectMatchesResult = conversationsApi.endpoints.listMatches.select();

const getLastActivityTime = (match) => Date.parse((match.lastMessage ?? match).createdAt);

/** The loaded matches, most recently active first. */
export const selectMatches = createSelector([(state) => selectMatchesResult(state).data], (data) =>
  flattenPages(data).sort(
    (first, second) => getLastActivityTime(second) - getLastActivityTime(first),
  ),
);

export const selectMatch = (state, matchId) =>
  selectMatches(state).find(({ id }) => id === matchId);

const patchPages = (recipe) => patchCachedQuery('listMatches', 'Matches', recipe);

/**
 * Calls `recipe(match, pages)` on the cache. The totals on the first page also cover matches that
 * are not loaded, so for one of those the list is refetched instead.
 */
const patchMatch = (matchId, recipe) => (dispatch, getState) => {
  if (!selectMatch(getState(), matchId)) return dispatch(invalidateTags(['Matches']));
  const findMatch = (data) => flattenPages(data).find(({ id }) => id === matchId);
  return dispatch(patchPages((data) => recipe(findMatch(data), data.pages)));
};

const setUnreadCount = (match, [firstPage], unreadCount) => {
  firstPage.totalUnreadCount += unreadCount - match.unreadCount;
  match.unreadCount = unreadCount;
};

/** @param {import('../../api/generated/schema').MatchSummary} match */
export const receiveMatch = (match) => (dispatch, getState) => {
  dispatch(queueCelebration(match));
  if (selectMatch(getState(), match.id)) return;
  dispatch(excludeProfile(match.profile.userId));
  dispatch(
    patchPages(({ pages: [firstPage] }) => {
      firstPage.items.unshift(match);
      firstPage.totalUnreadCount += match.unreadCount;
    }),
  );
  dispatch(invalidateTags(['Likes']));
};

export const removeMatch = (matchId) => (dispatch) => {
  dispatch(endConversation(matchId));
  dispatch(
    patchMatch(matchId, (match, pages) => {
      setUnreadCount(match, pages, 0);
      for (const page of pages) {
        page.items = page.items.filter(({ id }) => id !== matchId);
        page.upcomingCalls = page.upcomingCalls.filter((call) => call.conversationId !== matchId);
      }
    }),
  );
  dispatch(invalidateTags(['EndedMatches']));
};

/** @param {import('../../api/generated/schema').ChatMessage} message */
export const updateLastMessage = (message) => (dispatch, getState) => {
  const { conversationId, senderId, sequence } = message;
  const lastSequence = selectMatch(getState(), conversationId)?.lastMessage?.sequence ?? 0;
  if (sequence <= lastSequence) return;

  const isIncoming = senderId !== selectAccountId(getState());
  dispatch(
    patchMatch(conversationId, (match, pages) => {
      match.lastMessage = message;
      if (isIncoming) setUnreadCount(match, pages, match.unreadCount + 1);
    }),
  );
  const changesUpcomingCalls = ['call_accepted', 'call_cancelled'].includes(message.kind);
  const skipsMessages = sequence > lastSequence + 1;
  if (changesUpcomingCalls || skipsMessages) dispatch(invalidateTags(['Matches']));
};

/** Clears the unread count of a conversation if `sequence` covers its last message. */
export const clearUnreadCount = ({ conversationId, sequence }) =>
  patchMatch(conversationId, (match, pages) => {
    if (sequence >= match.lastMessage?.sequence) setUnreadCount(match, pages, 0);
  });
