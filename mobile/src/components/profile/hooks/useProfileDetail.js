import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { flattenPages, invalidateTags } from '../../../api/baseApi';
import { discoveryApi, useGetProfileQuery } from '../../../api/discoveryApi';
import { selectMatches } from '../../../state/conversations/matchesCache';
import { selectIsProfileExcluded } from '../../../state/excludedProfilesSlice';

const selectFeedQuery = discoveryApi.endpoints.getFeed.select();
const selectPicksQuery = discoveryApi.endpoints.getPicks.select();
const selectLikesQuery = discoveryApi.endpoints.listLikes.select();

/**
 * Loads a profile. Until the response arrives, and while offline, the copy in a cached list is
 * used. `incomingLike` is that member's unanswered like, if the viewer may see it.
 */
const useProfileDetail = (userId) => {
  const dispatch = useDispatch();
  const { currentData: detail, error, isFetching, refetch } = useGetProfileQuery({ userId });
  const feedProfiles = flattenPages(useSelector(selectFeedQuery).data);
  const picks = flattenPages(useSelector(selectPicksQuery).data);
  const likes = flattenPages(useSelector(selectLikesQuery).data);
  const matches = useSelector(selectMatches);
  const isExcluded = useSelector((state) => selectIsProfileExcluded(state, userId));

  const like = likes.find(({ profile }) => profile?.userId === userId);
  const match = matches.find(({ profile }) => profile.userId === userId);
  const cachedProfile =
    (match ?? like)?.profile ??
    [...feedProfiles, ...picks].find((profile) => profile.userId === userId);

  const isUnavailable = error?.code === 'not_found';
  const profile = isUnavailable ? undefined : (detail ?? cachedProfile);
  const canSwipe = !isExcluded && !match && !detail?.swiped;

  useEffect(() => {
    if (isUnavailable) dispatch(invalidateTags(['Feed', 'Likes', 'Picks']));
  }, [dispatch, isUnavailable]);

  return {
    profile,
    incomingLike: canSwipe ? like : undefined,
    canSwipe,
    isUnavailable,
    error: isFetching ? undefined : error,
    refetch,
  };
};

export default useProfileDetail;
