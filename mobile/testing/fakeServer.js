import { apiClient } from '../src/api/client';

export const HEALTH_ROUTE = 'GET /health';

let handlersByRoute = new Map();
let requests = [];

// A route without a handler fails like an unreachable server.
apiClient.defaults.adapter = async (config) => {
  const { data, headers, method, params, url } = config;
  const route = `${method.toUpperCase()} ${url}`;
  const request = {
    route,
    headers,
    params,
    body: typeof data === 'string' ? JSON.parse(data) : data,
  };
  requests.push(request);
  if (!handlersByRoute.has(route)) throw new Error(`The fake server has no handler for ${route}`);
  return { config, status: 200, data: (await handlersByRoute.get(route)(request)) ?? '' };
};

/** Answers the requests of the app's axios client. A route is a string such as "GET /me". */
export const fakeServer = {
  /** `response` is a body, or a sync or async function of `{body, params, headers}`. */
  respond: (route, response) => {
    handlersByRoute.set(route, typeof response === 'function' ? response : () => response);
  },
  refuse: (route, status, error) => {
    handlersByRoute.set(route, () => Promise.reject({ response: { status, data: error } }));
  },
  /** Makes the current handler of `route` run `delayMs` after each request. */
  delay: (route, delayMs) => {
    const handleRequest = handlersByRoute.get(route);
    handlersByRoute.set(route, async (request) => {
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      return handleRequest(request);
    });
  },
  getRequests: (route) => requests.filter((request) => !route || request.route === route),
  getRequestBodies: (route) => fakeServer.getRequests(route).map(({ body }) => body),
  reset: () => {
    handlersByRoute = new Map();
    requests = [];
    fakeServer.respond(HEALTH_ROUTE, null);
  },
};

/** Returns an unsigned JWT with the claims that the app reads. */
export const buildToken = (accountId, issuedAt = Date.now()) => {
  const claims = { sub: accountId, iat: Math.floor(issuedAt / 1000) };
  return `header.${btoa(JSON.stringify(claims))}.signature`;
};
