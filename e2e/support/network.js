/** Delays, refuses and blocks the app's requests. A `pathPattern` is a glob such as `/feed*`. */
import { API_PORT, API_URL } from './environment';

export const SOCKET_URL_PATTERN = new RegExp(`:${API_PORT}/`);

const SERVER_ERROR = { status: 500, json: { code: 'internal_error' } };

/** Closes each new chat socket of `page`, and returns a function that lets them connect again. */
export const blockSocket = async (page) => {
  let isBlocked = true;
  await page.routeWebSocket(SOCKET_URL_PATTERN, (socket) =>
    isBlocked ? socket.close() : socket.connectToServer(),
  );
  return () => {
    isBlocked = false;
  };
};

/**
 * Makes the API unreachable for `page` and returns a function that restores it. Unlike
 * `setOffline`, it lets the page reload, which stands for a restart of the app.
 */
export const blockApi = async (page) => {
  await page.route(`${API_URL}/**`, (route) => route.abort());
  const restoreSocket = await blockSocket(page);
  return async () => {
    await page.unroute(`${API_URL}/**`);
    restoreSocket();
  };
};

export const abortNextRequest = (page, pathPattern) =>
  page.route(`${API_URL}${pathPattern}`, (route) => route.abort(), { times: 1 });

/** `response` holds the options of `route.fulfill`, or is a promise of them. */
export const stubResponse = (page, pathPattern, response) =>
  page.route(`${API_URL}${pathPattern}`, async (route) => route.fulfill(await response));

/** Leaves requests pending, and returns a function that fails them and all later ones. */
export const holdRequests = async (page, pathPattern) => {
  let failRequests;
  const response = new Promise((resolve) => {
    failRequests = () => resolve(SERVER_ERROR);
  });
  await stubResponse(page, pathPattern, response);
  return failRequests;
};
