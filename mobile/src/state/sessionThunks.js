import { jwtDecode } from 'jwt-decode';

import { accountApi } from '../api/accountApi';
import { authApi } from '../api/authApi';
import { baseApi } from '../api/baseApi';
import { getSessionToken, setSessionToken } from '../api/client';
import { markSocketInterrupted } from './connectionSlice';
import { markSignedIn, markSignedOut, markTokenUnreadable, selectAccountId } from './sessionSlice';

const TOKEN_REFRESH_AGE_MS = 3 * 24 * 60 * 60 * 1000;

const eraseAccountState =
  () =>
  (dispatch, getState, { flushState, socket }) => {
    setSessionToken(null);
    socket.disconnect();
    dispatch(markSignedOut());
    // This also aborts the requests in flight, so that no late response reaches the next account.
    dispatch(baseApi.util.resetApiState());
    return flushState();
  };

const activateToken =
  (token) =>
  async (dispatch, getState, { socket }) => {
    const { sub: accountId } = jwtDecode(token);
    const persistedAccountId = selectAccountId(getState());
    if (persistedAccountId && persistedAccountId !== accountId) await dispatch(eraseAccountState());

    setSessionToken(token);
    socket.startFirstAttempt().then((isConnected) => {
      if (!isConnected) dispatch(markSocketInterrupted());
    });
    dispatch(markSignedIn(accountId));
    // This subscription keeps the account cached and current until sign-out.
    dispatch(accountApi.endpoints.getAccount.initiate());
  };

export const startSession =
  (token) =>
  async (dispatch, getState, { services }) => {
    await services.tokenStorage.setToken(token);
    await dispatch(activateToken(token));
  };

/** Erases the token and the account's data from the phone, without a request. */
export const clearSession =
  () =>
  (dispatch, getState, { services }) =>
    Promise.all([services.tokenStorage.clearToken(), dispatch(eraseAccountState())]);

/** Revokes the token if the server is reachable, and signs out in either case. */
export const endSession = () => async (dispatch) => {
  await dispatch(authApi.endpoints.signOut.initiate());
  await dispatch(clearSession());
};

/** Resumes the stored session without waiting for the server, so that a launch works offline. */
export const restoreSession =
  () =>
  async (dispatch, getState, { services }) => {
    let token;
    try {
      token = await services.tokenStorage.getToken();
    } catch {
      // The iOS keychain is locked, or Android has lost the key. The member signs in again.
      dispatch(baseApi.util.resetApiState());
      dispatch(markTokenUnreadable());
      return;
    }
    await dispatch(token ? activateToken(token) : eraseAccountState());
  };

/** Replaces a token that is older than TOKEN_REFRESH_AGE_MS at `serverTime`. */
export const refreshAgedToken =
  (serverTime) =>
  async (dispatch, getState, { services }) => {
    const tokenAgeMs = Date.parse(serverTime) - jwtDecode(getSessionToken()).iat * 1000;
    if (tokenAgeMs < TOKEN_REFRESH_AGE_MS) return;

    const { data } = await dispatch(
      authApi.endpoints.refreshToken.initiate(undefined, { track: false }),
    );
    if (!data) return;
    setSessionToken(data.token);
    await services.tokenStorage.setToken(data.token);
  };
