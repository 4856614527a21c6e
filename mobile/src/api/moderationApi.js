import { baseApi, definePagedQuery } from './baseApi';

// No event updates the queues, so they are cached only while a screen shows them.
const defineQueue = (url, tag) => ({ ...definePagedQuery(url, tag), keepUnusedDataFor: 0 });

export const moderationApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listReports: build.infiniteQuery(defineQueue('/moderation/reports', 'Reports')),
    getReport: build.query({
      query: ({ reportId }) => ({ url: `/moderation/reports/${reportId}` }),
      providesTags: ['Report'],
      keepUnusedDataFor: 0,
    }),
    decideReport: build.mutation({
      query: ({ reportId, ...data }) => ({
        method: 'POST',
        url: `/moderation/reports/${reportId}/decision`,
        data,
      }),
      invalidatesTags: ['Reports', 'PendingPhotos', 'PendingVerifications', 'Suspensions'],
    }),
    listPendingPhotos: build.infiniteQuery(defineQueue('/moderation/photos', 'PendingPhotos')),
    decidePhoto: build.mutation({
      query: ({ photoId, ...data }) => ({
        method: 'POST',
        url: `/moderation/photos/${photoId}/decision`,
        data,
      }),
      invalidatesTags: ['PendingPhotos'],
    }),
    listPendingVerifications: build.infiniteQuery(
      defineQueue('/moderation/verifications', 'PendingVerifications'),
    ),
    decideVerification: build.mutation({
      query: ({ attemptId, ...data }) => ({
        method: 'POST',
        url: `/moderation/verifications/${attemptId}/decision`,
        data,
      }),
      invalidatesTags: ['PendingVerifications'],
    }),
    listSuspensions: build.infiniteQuery(defineQueue('/moderation/suspensions', 'Suspensions')),
    liftSuspension: build.mutation({
      query: ({ userId }) => ({ method: 'DELETE', url: `/moderation/suspensions/${userId}` }),
      invalidatesTags: ['Suspensions'],
    }),
  }),
});

export const {
  useDecidePhotoMutation,
  useDecideReportMutation,
  useDecideVerificationMutation,
  useGetReportQuery,
  useLiftSuspensionMutation,
} = moderationApi;
