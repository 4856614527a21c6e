import { isAnyOf } from '@reduxjs/toolkit';

import { invalidateTags } from '../api/baseApi';
import { conversationsApi } from '../api/conversationsApi';
import { safetyApi } from '../api/safetyApi';
import { removeMatch, selectMatches } from './conversations/matchesCache';
import { excludeProfile, restoreProfile } from './excludedProfilesSlice';

const { createBlock, createReport, deleteBlock } = safetyApi.endpoints;
const { deleteMatch } = conversationsApi.endpoints;

/** Applies a report, block or unmatch to the cached lists without waiting for a refetch. */
export const addVisibilityListeners = (startListening) => {
  startListening({
    matcher: isAnyOf(createReport.matchFulfilled, createBlock.matchFulfilled),
    effect: ({ meta }, { dispatch, getState }) => {
      const { blockedId, reportedId } = meta.arg.originalArgs;
      const userId = blockedId ?? reportedId;
      const match = selectMatches(getState()).find(({ profile }) => profile.userId === userId);
      dispatch(excludeProfile(userId));
      dispatch(match ? removeMatch(match.id) : invalidateTags(['EndedMatches', 'Matches']));
      dispatch(invalidateTags(['Likes']));
    },
  });

  startListening({
    matcher: deleteBlock.matchFulfilled,
    effect: ({ meta }, { dispatch }) => dispatch(restoreProfile(meta.arg.originalArgs.userId)),
  });

  startListening({
    matcher: deleteMatch.matchFulfilled,
    effect: ({ meta }, { dispatch }) => dispatch(removeMatch(meta.arg.originalArgs.matchId)),
  });
};
