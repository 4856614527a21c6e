import { isAnyOf } from '@reduxjs/toolkit';

import { flattenPages } from '../api/baseApi';
import { discoveryApi } from '../api/discoveryApi';
import { selectIsProfileExcluded } from './excludedProfilesSlice';
import { markSignedOut } from './sessionSlice';

const { createLike, createPass, getFeed, getPicks, getProfile } = discoveryApi.endpoints;

const isFeedRefetched = (action) => getFeed.matchFulfilled(action) && !action.meta.arg.direction;

/** Returns undefined during the first request of a launch, which replaces the persisted feed. */
const selectTopProfile = (state) => {
  const { data, error, fulfilledTimeStamp } = getFeed.select()(state);
  if (!fulfilledTimeStamp && !error) return undefined;
  return flattenPages(data).find(({ userId }) => !selectIsProfileExcluded(state, userId));
};

const patchFirstPage = (getProfiles) =>
  discoveryApi.util.updateQueryData('getFeed', undefined, ({ pages: [firstPage] }) => {
    firstPage.items = getProfiles(firstPage.items);
  });

/** Updates a card that the feed no longer lists, or removes it if it cannot be swiped. */
const refreshCard = (userId) => async (dispatch) => {
  const request = dispatch(getProfile.initiate({ userId }, { forceRefetch: true }));
  const { data: profile, error } = await request;
  request.unsubscribe();

  if (error?.code === 'not_found' || profile?.swiped) {
    dispatch(patchFirstPage((cards) => cards.filter((card) => card.userId !== userId)));
  } else if (profile) {
    dispatch(
      patchFirstPage((cards) => cards.map((card) => (card.userId === userId ? profile : card))),
    );
  }
};

/** Keeps the top card through a refetch, so that a swipe cannot reach another member. */
const keepTopCard = ({ payload }, { dispatch, getOriginalState }) => {
  const topProfile = selectTopProfile(getOriginalState());
  if (!topProfile) return;

  const [{ items, nextCursor }] = payload.pages;
  const listedProfile = items.find(({ userId }) => userId === topProfile.userId);
  // A feed without a next page lists every candidate.
  if (!listedProfile && !nextCursor) return;

  const otherProfiles = items.filter((profile) => profile !== listedProfile);
  dispatch(patchFirstPage(() => [listedProfile ?? topProfile, ...otherProfiles]));
  if (!listedProfile) dispatch(refreshCard(topProfile.userId));
};

/** Caches the picks for offline use, from the first swipe of a session until sign-out. */
const prefetchPicks = async (action, { condition, dispatch, subscribe, unsubscribe }) => {
  unsubscribe();
  dispatch(getPicks.initiate());
  await condition(markSignedOut.match);
  subscribe();
};

export const addFeedListeners = (startListening) => {
  startListening({ predicate: isFeedRefetched, effect: keepTopCard });
  startListening({
    matcher: isAnyOf(createLike.matchFulfilled, createPass.matchFulfilled),
    effect: prefetchPicks,
  });
};
