import { cacheReturnedAccount } from './accountApi';
import { baseApi } from './baseApi';

export const billingApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    recordPurchase: build.mutation({
      query: (data) => ({ method: 'POST', url: '/purchases', data }),
      onQueryStarted: cacheReturnedAccount,
    }),
    activateBoost: build.mutation({
      query: (data) => ({ method: 'POST', url: '/boosts/activate', data }),
      onQueryStarted: cacheReturnedAccount,
    }),
  }),
});

export const { useActivateBoostMutation } = billingApi;
