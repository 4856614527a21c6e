import { createSelector, createSlice } from '@reduxjs/toolkit';

import { selectQueuedSwipes } from './outbox/outboxSelectors';

/**
 * Members that the server no longer lists, because they were swiped, reported or blocked. Lists
 * are filtered on read, which also covers a response that was in flight at the time.
 */
export const excludedProfilesSlice = createSlice({
  name: 'excludedProfiles',
  initialState: { userIds: [] },
  reducers: {
    excludeProfile: (state, { payload: userId }) => {
      state.userIds.push(userId);
    },
    restoreProfile: (state, { payload: userId }) => {
      state.userIds = state.userIds.filter((id) => id !== userId);
    },
  },
});

export const { excludeProfile, restoreProfile } = excludedProfilesSlice.actions;

/** A queued swipe excludes its profile too, so the card returns if the server refuses it. */
export const selectExcludedUserIds = createSelector(
  [(state) => state.excludedProfiles.userIds, selectQueuedSwipes],
  (userIds, swipes) => new Set([...userIds, ...swipes.map(({ body }) => body.toUserId)]),
);

export const selectIsProfileExcluded = (state, userId) => selectExcludedUserIds(state).has(userId);
