/** Calls the API directly, to arrange a test and to check what the server stored. */
import { randomUUID } from 'node:crypto';

import { io } from 'socket.io-client';

import { API_URL } from './environment';

const ACK_TIMEOUT_MS = 10_000;

/** @param {string} route A method and a path, such as `POST /likes`. */
export const callApi = async (route, body, token) => {
  const [method, path] = route.split(' ');
  const response = await fetch(`${API_URL}${path}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: body && JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${route} returned ${response.status}: ${await response.text()}`);
  }
  return response.status === 204 ? null : response.json();
};

export const getSignInCode = async (phone) =>
  (await callApi(`GET /dev/codes?phone=${encodeURIComponent(phone)}`)).code;

/** Makes two members like each other, and returns the conversation id. */
export const createMatch = async (first, second) => {
  await first.callApi('POST /likes', { toUserId: second.id });
  const { match } = await second.callApi('POST /likes', { toUserId: first.id });
  return match.conversationId;
};

export const sendMessages = async (sender, conversationId, texts) => {
  const socket = io(API_URL, { transports: ['websocket'], auth: { token: sender.token } });
  try {
    for (const text of texts) {
      const payload = { id: randomUUID(), conversationId, text, language: sender.language };
      const { error } = await socket.timeout(ACK_TIMEOUT_MS).emitWithAck('message:send', payload);
      if (error) throw new Error(`message:send was refused: ${error.message}`);
    }
  } finally {
    socket.close();
  }
};
