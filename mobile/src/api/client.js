import { create } from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;
const HEALTH_CHECK_TIMEOUT_MS = 8000;

export const NETWORK_ERROR = { code: 'network' };

export const apiClient = create({ timeout: REQUEST_TIMEOUT_MS });

// The token stays out of the Redux state, so that only TokenStorage writes it to disk.
let sessionToken = null;

export const getSessionToken = () => sessionToken;

export const setSessionToken = (token) => {
  sessionToken = token;
};

export const getAuthorizationHeaders = () =>
  sessionToken ? { Authorization: `Bearer ${sessionToken}` } : {};

/** Resolves to whether the API and its databases respond. */
export const checkServerHealth = () =>
  apiClient
    .get('/health', { timeout: HEALTH_CHECK_TIMEOUT_MS })
    .then(() => true)
    .catch(() => false);

/** Returns the ErrorResponse of a failed request with its `status`, or NETWORK_ERROR. */
export const convertAxiosError = ({ response }) => {
  if (!response) return NETWORK_ERROR;
  const { data, status } = response;
  if (data?.code) return { ...data, status };
  // A proxy in front of the API responds without an ErrorResponse body.
  return { code: status === 413 ? 'payload_too_large' : 'service_unavailable', status };
};
