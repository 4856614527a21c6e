import { baseApi, createSuccessHandler, patchCachedQuery } from './baseApi';

const TRANSFER_TIMEOUT_MS = 120_000;

const buildUploadRequest = (url, fieldName, files, onProgress) => {
  const data = new FormData();
  files.forEach((file) => data.append(fieldName, file));
  return {
    method: 'POST',
    url,
    data,
    // Without this header axios labels a native FormData as URL-encoded, which Android rejects.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: TRANSFER_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  };
};

export const patchAccount = (recipe) => patchCachedQuery('getAccount', 'Account', recipe);

/** The `onQueryStarted` of each mutation that responds with the Account. */
export const cacheReturnedAccount = createSuccessHandler(({ data, dispatch }) =>
  dispatch(patchAccount(() => data)),
);

export const accountApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getAccount: build.query({
      query: () => ({ url: '/me' }),
      providesTags: ['Account'],
    }),
    updateAccount: build.mutation({
      query: (data) => ({ method: 'PATCH', url: '/me', data }),
      onQueryStarted: cacheReturnedAccount,
    }),
    deleteAccount: build.mutation({
      query: () => ({ method: 'DELETE', url: '/me' }),
    }),
    // A mutation, so that the document is never cached.
    exportAccount: build.mutation({
      query: () => ({ url: '/me/export', timeout: TRANSFER_TIMEOUT_MS }),
    }),
    acknowledgeNotice: build.mutation({
      query: ({ noticeId }) => ({ method: 'DELETE', url: `/me/notices/${noticeId}` }),
      onQueryStarted: createSuccessHandler(({ argument, dispatch }) =>
        dispatch(
          patchAccount((account) => {
            account.notices = account.notices.filter(({ id }) => id !== argument.noticeId);
          }),
        ),
      ),
    }),
    saveProfile: build.mutation({
      query: (data) => ({ method: 'PUT', url: '/profile', data }),
      onQueryStarted: cacheReturnedAccount,
      invalidatesTags: (account) => (account ? ['Feed'] : []),
    }),
    // Adding or deleting a photo also clears the badge, so the account is refetched.
    uploadPhoto: build.mutation({
      query: ({ file, onProgress }) => buildUploadRequest('/photos', 'file', [file], onProgress),
      onQueryStarted: createSuccessHandler(({ data, dispatch }) =>
        dispatch(
          patchAccount(({ photos }) => {
            if (!photos.some(({ id }) => id === data.id)) photos.push(data);
          }),
        ),
      ),
      invalidatesTags: ['Account'],
    }),
    deletePhoto: build.mutation({
      query: ({ photoId }) => ({ method: 'DELETE', url: `/photos/${photoId}` }),
      onQueryStarted: createSuccessHandler(({ argument, dispatch }) =>
        dispatch(
          patchAccount((account) => {
            account.photos = account.photos.filter(({ id }) => id !== argument.photoId);
          }),
        ),
      ),
      invalidatesTags: ['Account'],
    }),
    reorderPhotos: build.mutation({
      query: (data) => ({ method: 'PUT', url: '/photos/order', data }),
      onQueryStarted: createSuccessHandler(({ argument: { photoIds }, dispatch }) =>
        dispatch(
          patchAccount(({ photos }) => {
            photos.sort(
              (first, second) => photoIds.indexOf(first.id) - photoIds.indexOf(second.id),
            );
          }),
        ),
      ),
    }),
    submitVerification: build.mutation({
      query: ({ frames }) => buildUploadRequest('/verification', 'frames', frames),
      onQueryStarted: cacheReturnedAccount,
      // The result can arrive before this response, whose pending status would overwrite it.
      invalidatesTags: ['Account'],
    }),
  }),
});

const selectAccountResult = accountApi.endpoints.getAccount.select();

/** @returns {import('./generated/schema').Account | undefined} */
export const selectAccount = (state) => selectAccountResult(state).data;

export const {
  useAcknowledgeNoticeMutation,
  useDeleteAccountMutation,
  useDeletePhotoMutation,
  useExportAccountMutation,
  useGetAccountQuery,
  useReorderPhotosMutation,
  useSaveProfileMutation,
  useSubmitVerificationMutation,
  useUpdateAccountMutation,
  useUploadPhotoMutation,
} = accountApi;
