import { patchAccount } from './accountApi';
import { baseApi, createSuccessHandler, definePagedQuery, invalidateTags } from './baseApi';

const EMPTY_FEED = { pages: [{ items: [], nextCursor: null }], pageParams: [''] };

/** Empties and reloads the feed, so that no card of the previous preferences can be swiped. */
const rebuildFeed = () => async (dispatch) => {
  const { getRunningQueryThunk, prefetch, updateQueryData } = baseApi.util;
  dispatch(updateQueryData('getFeed', undefined, () => EMPTY_FEED));
  const outdatedRequest = dispatch(getRunningQueryThunk('getFeed'));
  if (outdatedRequest) {
    outdatedRequest.abort();
    await outdatedRequest;
  }
  dispatch(prefetch('getFeed', undefined, { force: true }));
};

export const discoveryApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    savePreferences: build.mutation({
      query: (data) => ({ method: 'PUT', url: '/preferences', data }),
      onQueryStarted: createSuccessHandler(({ data, dispatch }) => {
        dispatch(patchAccount((account) => ({ ...account, preferences: data })));
        dispatch(invalidateTags(['Picks']));
        dispatch(rebuildFeed());
      }),
    }),
    // The first page of a refetched feed starts at the first profile that is not yet swiped.
    getFeed: build.infiniteQuery(definePagedQuery('/feed', 'Feed', { refetchCachedPages: false })),
    getPicks: build.infiniteQuery(definePagedQuery('/picks', 'Picks')),
    listLikes: build.infiniteQuery(definePagedQuery('/likes', 'Likes')),
    getProfile: build.query({
      query: ({ userId }) => ({ url: `/profiles/${userId}` }),
      providesTags: ['Profile'],
      keepUnusedDataFor: 0,
    }),
    createLike: build.mutation({
      query: (data) => ({ method: 'POST', url: '/likes', data }),
    }),
    createPass: build.mutation({
      query: (data) => ({ method: 'POST', url: '/passes', data }),
    }),
  }),
});

export const {
  useGetFeedInfiniteQuery,
  useGetPicksInfiniteQuery,
  useGetProfileQuery,
  useListLikesInfiniteQuery,
  useSavePreferencesMutation,
} = discoveryApi;
