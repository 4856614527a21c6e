/** Addresses of the stack under test. With E2E_USE_DEV_STACK=1, it is a running `npm run dev`. */
export const USES_DEV_STACK = process.env.E2E_USE_DEV_STACK === '1';

export const API_PORT = USES_DEV_STACK ? 8000 : 8100;
export const APP_PORT = USES_DEV_STACK ? 8081 : 8181;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_URL = `http://127.0.0.1:${APP_PORT}`;
