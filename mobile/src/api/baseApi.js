import { createApi } from '@reduxjs/toolkit/query/react';

import {
  apiClient,
  convertAxiosError,
  getAuthorizationHeaders,
  getSessionToken,
  NETWORK_ERROR,
} from './client';
import { rejectSession, reportNoResponse } from './requestEvents';

const sendRequest = async (config, { dispatch, extra, signal, type }) => {
  // Events keep a query's result current, so the socket must be open before the query is sent.
  if (type === 'query') await extra.socket.waitForFirstAttempt();

  const token = getSessionToken();
  const result = await apiClient
    .request({ ...config, headers: { ...config.headers, ...getAuthorizationHeaders() }, signal })
    .then(({ data }) => ({ data }))
    .catch((error) => ({ error: convertAxiosError(error) }));
  if (signal.aborted) return result;

  const { error } = result;
  const isCurrentTokenInvalid = error?.status === 401 && token && token === getSessionToken();
  if (isCurrentTokenInvalid || error?.code === 'account_banned') dispatch(rejectSession(error));
  if (error === NETWORK_ERROR || error?.code === 'service_unavailable') {
    dispatch(reportNoResponse());
  }
  return result;
};

export const baseApi = createApi({
  baseQuery: sendRequest,
  // The default would hold every refetch until a slow upload ends.
  invalidationBehavior: 'immediately',
  tagTypes: [
    'Account',
    'Blocks',
    'EndedMatches',
    'Feed',
    'Likes',
    'Match',
    'Matches',
    'PendingPhotos',
    'PendingVerifications',
    'Picks',
    'Profile',
    'Report',
    'Reports',
    'Suspensions',
    'TranslationCheck',
  ],
  endpoints: () => ({}),
});

export const { invalidateTags } = baseApi.util;

/** Returns the definition of an infinite query over a `{items, nextCursor}` route. */
export const definePagedQuery = (url, tag, options) => ({
  infiniteQueryOptions: {
    initialPageParam: '',
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    ...options,
  },
  query: ({ pageParam }) => ({ url, params: pageParam ? { cursor: pageParam } : {} }),
  providesTags: [tag],
});

/**
 * Applies `recipe` to the cached result of a query without arguments. A response in flight would
 * overwrite the change, so in that case the query is also refetched.
 */
export const patchCachedQuery = (endpointName, tag, recipe) => (dispatch, getState) => {
  dispatch(baseApi.util.updateQueryData(endpointName, undefined, recipe));
  const { isLoading } = baseApi.endpoints[endpointName].select()(getState());
  if (isLoading) dispatch(invalidateTags([tag]));
};

/** Returns an `onQueryStarted` that calls `handleSuccess({argument, data, dispatch})`. */
export const createSuccessHandler =
  (handleSuccess) =>
  (argument, { dispatch, queryFulfilled }) =>
    queryFulfilled.then(
      ({ data }) => handleSuccess({ argument, data, dispatch }),
      // The caller of the mutation receives the error and shows it.
      () => {},
    );

/** Returns the items of all pages. An item whose rank changes between requests can be on two. */
export const flattenPages = (data) => {
  const items = data?.pages.flatMap((page) => page.items) ?? [];
  return [...new Map(items.map((item) => [item.id ?? item.userId ?? item, item])).values()];
};
