import { io } from 'socket.io-client';

import { getSessionToken, NETWORK_ERROR } from './client';

const CONNECT_TIMEOUT_MS = 10_000;
const ACK_TIMEOUT_MS = 6000;
const FIRST_ATTEMPT_TIMEOUT_MS = 2000;
const REFUSED_RECONNECT_DELAY_MS = 3000;

/** Returns the app's one socket. It stays closed until `connect` is called. */
export const createSocketClient = (apiUrl) => {
  const socket = io(apiUrl, {
    auth: (sendAuth) => sendAuth({ token: getSessionToken() }),
    autoConnect: false,
    timeout: CONNECT_TIMEOUT_MS,
    transports: ['websocket'],
  });
  let firstAttempt = Promise.resolve();
  let reconnectTimeoutId = null;

  // Socket.IO reconnects by itself, except after the server has closed or refused the connection.
  const reconnectIfRefused = () => {
    clearTimeout(reconnectTimeoutId);
    if (socket.active) return;
    reconnectTimeoutId = setTimeout(() => socket.connect(), REFUSED_RECONNECT_DELAY_MS);
  };
  socket.on('connect_error', reconnectIfRefused);
  socket.on('disconnect', reconnectIfRefused);

  return {
    on: (eventName, listener) => socket.on(eventName, listener),

    connect: () => socket.connect(),

    /** Connects for a new session, and resolves to whether the first attempt succeeded in time. */
    startFirstAttempt: () => {
      firstAttempt = new Promise((resolve) => {
        const timeoutId = setTimeout(() => resolve(false), FIRST_ATTEMPT_TIMEOUT_MS);
        const finishAttempt = () => {
          clearTimeout(timeoutId);
          resolve(socket.connected);
        };
        socket.once('connect', finishAttempt);
        socket.once('connect_error', finishAttempt);
      });
      socket.connect();
      return firstAttempt;
    },

    waitForFirstAttempt: () => firstAttempt,

    disconnect: () => {
      socket.disconnect();
      // The outbox does the resending, and the next connection can belong to another account.
      socket.sendBuffer = [];
      clearTimeout(reconnectTimeoutId);
    },

    /**
     * Resolves to `{data}` with the stored ChatMessage, or to `{error}`, like an API request.
     * @param {import('./generated/schema').MessageSendRequest} request
     */
    sendMessage: (request) =>
      socket
        .timeout(ACK_TIMEOUT_MS)
        .emitWithAck('message:send', request)
        .then(({ message, error }) => (error ? { error } : { data: message }))
        .catch(() => ({ error: NETWORK_ERROR })),
  };
};
