import { baseApi, definePagedQuery } from './baseApi';

// state/visibilityListeners.js removes a reported or blocked member from the cached lists.
export const safetyApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    createReport: build.mutation({
      query: (data) => ({ method: 'POST', url: '/reports', data }),
    }),
    createBlock: build.mutation({
      query: (data) => ({ method: 'POST', url: '/blocks', data }),
      invalidatesTags: ['Blocks'],
    }),
    listBlocks: build.infiniteQuery(definePagedQuery('/blocks', 'Blocks')),
    deleteBlock: build.mutation({
      query: ({ userId }) => ({ method: 'DELETE', url: `/blocks/${userId}` }),
      invalidatesTags: ['Blocks', 'Feed', 'Likes', 'Picks'],
    }),
  }),
});

export const {
  useCreateBlockMutation,
  useCreateReportMutation,
  useDeleteBlockMutation,
  useListBlocksInfiniteQuery,
} = safetyApi;
