import { API_PORT, API_URL } from './environment';

/**
 * Makes the API unreachable for `page` and returns a function that restores it. Unlike
 * `setOffline`, it lets the page reload, which stands for a restart of the app.
 */
export const blockApi = async (page) => {
  let isBlocked = true;
  await page.route(`${API_URL}/**`, (route) => (isBlocked ? route.abort() : route.continue()));
  await page.routeWebSocket(new RegExp(`:${API_PORT}/`), (socket) =>
    isBlocked ? socket.close() : socket.connectToServer(),
  );
  return () => {
    isBlocked = false;
  };
};
