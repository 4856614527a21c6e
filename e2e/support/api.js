/** Calls the API directly, to arrange a test and to check what the server stored. */
import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';

import { API_URL } from './environment';

const ACK_TIMEOUT_MS = 10_000;
const HOUR_MS = 60 * 60 * 1000;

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

/** Returns `account` with a `callApi` that sends its token. */
export const buildMember = (account) => ({
  ...account,
  callApi: (route, body) => callApi(route, body, account.token),
});

/** Signs `phone` in, and returns a member for `openApp`. */
export const createSession = async (phone) => {
  await callApi('POST /auth/phone/code', { phone });
  const code = await getSignInCode(phone);
  const { token } = await callApi('POST /auth/phone/verify', { phone, code });
  return buildMember({ token, timeZone: 'Europe/Madrid' });
};

export const updatePreferences = async (member, changes) => {
  const { preferences } = await member.callApi('GET /me');
  await member.callApi('PUT /preferences', { ...preferences, ...changes });
};

export const sendLike = (sender, recipient, fields) =>
  sender.callApi('POST /likes', { toUserId: recipient.id, ...fields });

export const getLikeCount = async (member) => (await member.callApi('GET /likes')).totalCount;

/** Makes two members like each other, and returns the conversation id. */
export const createMatch = async (first, second) => {
  await sendLike(first, second);
  const { match } = await sendLike(second, first);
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

/** Proposes a call on the hour, about 20 hours from now. */
export const proposeCall = async (proposer, conversationId) => {
  const startsAt = new Date((Math.floor(Date.now() / HOUR_MS) + 21) * HOUR_MS);
  const route = `POST /conversations/${conversationId}/calls`;
  const { callProposalId } = await proposer.callApi(route, { startsAt });
  return { id: callProposalId, startsAt };
};

export const setCallState = (member, call, state) =>
  member.callApi(`PATCH /calls/${call.id}`, { state });

export const createReport = (reporter, reported, fields) =>
  reporter.callApi('POST /reports', {
    reportedId: reported.id,
    context: 'profile',
    reason: 'scam',
    ...fields,
  });

/** Decides the open report about `reported`. */
export const decideReport = async (moderator, reported, decision) => {
  const { items } = await moderator.callApi('GET /moderation/reports?limit=50');
  const report = items.find(({ member }) => member.userId === reported.id);
  await moderator.callApi(`POST /moderation/reports/${report.id}/decision`, decision);
};
