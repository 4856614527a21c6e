import { baseApi } from './baseApi';

// Signing out continues on the phone when the server does not respond within this time.
const SIGN_OUT_TIMEOUT_MS = 3000;

export const authApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    requestPhoneCode: build.mutation({
      query: (data) => ({ method: 'POST', url: '/auth/phone/code', data }),
    }),
    verifyPhoneCode: build.mutation({
      query: (data) => ({ method: 'POST', url: '/auth/phone/verify', data }),
    }),
    createAppleNonce: build.mutation({
      query: () => ({ method: 'POST', url: '/auth/apple/nonce' }),
    }),
    signInWithApple: build.mutation({
      query: (data) => ({ method: 'POST', url: '/auth/apple', data }),
    }),
    refreshToken: build.mutation({
      query: () => ({ method: 'POST', url: '/auth/refresh' }),
    }),
    signOut: build.mutation({
      query: () => ({ method: 'POST', url: '/auth/sign-out', timeout: SIGN_OUT_TIMEOUT_MS }),
    }),
  }),
});

export const {
  useCreateAppleNonceMutation,
  useRequestPhoneCodeMutation,
  useSignInWithAppleMutation,
  useVerifyPhoneCodeMutation,
} = authApi;
