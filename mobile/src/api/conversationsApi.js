import { baseApi, definePagedQuery } from './baseApi';

export const conversationsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listMatches: build.infiniteQuery(definePagedQuery('/matches', 'Matches')),
    listEndedMatches: build.infiniteQuery(definePagedQuery('/matches/ended', 'EndedMatches')),
    getMatch: build.query({
      query: ({ matchId }) => ({ url: `/matches/${matchId}` }),
      providesTags: ['Match'],
      keepUnusedDataFor: 0,
    }),
    deleteMatch: build.mutation({
      query: ({ matchId }) => ({ method: 'DELETE', url: `/matches/${matchId}` }),
    }),
    // A mutation, because state/conversations merges the pages and is their only cache.
    listMessages: build.mutation({
      query: ({ conversationId, ...params }) => ({
        url: `/conversations/${conversationId}/messages`,
        params,
      }),
    }),
    recordReadReceipt: build.mutation({
      query: ({ conversationId, ...data }) => ({
        method: 'POST',
        url: `/conversations/${conversationId}/read`,
        data,
      }),
    }),
    proposeCall: build.mutation({
      query: ({ conversationId, ...data }) => ({
        method: 'POST',
        url: `/conversations/${conversationId}/calls`,
        data,
      }),
    }),
    updateCall: build.mutation({
      query: ({ callId, ...data }) => ({ method: 'PATCH', url: `/calls/${callId}`, data }),
    }),
    retryTranslation: build.mutation({
      query: (data) => ({ method: 'POST', url: '/translations/retry', data }),
    }),
    checkTranslation: build.query({
      query: ({ messageId }) => ({ url: `/messages/${messageId}/translation-check` }),
      providesTags: ['TranslationCheck'],
      keepUnusedDataFor: 0,
    }),
  }),
});

export const {
  useCheckTranslationQuery,
  useDeleteMatchMutation,
  useGetMatchQuery,
  useListEndedMatchesInfiniteQuery,
  useListMatchesInfiniteQuery,
  useProposeCallMutation,
  useUpdateCallMutation,
} = conversationsApi;
