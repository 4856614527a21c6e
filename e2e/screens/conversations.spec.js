import { createMatch, sendMessages } from '../support/api';
import {
  getMessageInput,
  getMessageList,
  longPress,
  openChat,
  openMatches,
  typeAndSend,
} from '../support/chat';
import { API_PORT, API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

const HOUR_MS = 60 * 60 * 1000;
const MATCHES_ROUTE = `${API_URL}/matches`;
const MESSAGES_ROUTE = `${API_URL}/conversations/*/messages*`;

let mateo;
let yuki;
let conversationId;

const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

const proposeCall = (proposer) => {
  const startsAt = new Date((Math.floor(Date.now() / HOUR_MS) + 21) * HOUR_MS);
  return proposer.callApi(`POST /conversations/${conversationId}/calls`, { startsAt });
};

test.beforeEach(async ({ createMember }) => {
  mateo = await createMember('mateo', { language: 'en' });
  yuki = await createMember('yuki', { verified: true });
  conversationId = await createMatch(mateo, yuki);
});

test('matches and chat', async ({ createMember, openApp }) => {
  for (const key of ['hana', 'amani', 'chloe', 'linh']) {
    await createMatch(mateo, await createMember(key));
  }
  const ananya = await createMember('ananya', {
    name: 'Ananya Lakshmi Venkataraghavan Subramani',
    language: 'en',
  });
  await sendMessages(ananya, await createMatch(mateo, ananya), [
    'The monsoon is my favourite season, even when the trains stop',
  ]);
  const camila = await createMember('camila');
  await sendMessages(mateo, await createMatch(mateo, camila), ['Send me that recipe!']);
  await sendMessages(mateo, conversationId, ['What is the longest train ride you have taken?']);
  await sendMessages(yuki, conversationId, [
    '東京から札幌まで。8時間でお弁当3つ🍱',
    '週末に電話しませんか？',
  ]);
  const { callProposalId } = await proposeCall(mateo);
  await yuki.callApi(`PATCH /calls/${callProposalId}`, { state: 'accepted' });
  await sendMessages(yuki, conversationId, ['楽しみです！おやすみ']);
  const page = await openApp(mateo);

  await openMatches(page);
  await captureScreen(page, 'matches');
  await openChat(page, 'Yuki');
  await typeAndSend(page, 'Sleep well 🌙');
  await expect(page.getByText(/^Sent /)).toBeVisible();
  await captureScreen(page, 'chat');
  await longPress(getMessageList(page).getByText('Sleep well'));
  await captureScreen(page, 'chat-message-menu');
  await clickButton(page, 'Check translation');
  await captureScreen(page, 'chat-translation-check');
  await clickButton(page, 'Close');
  await clickButton(page, 'Language you write in');
  await captureScreen(page, 'chat-writing-language');
  await clickButton(page, 'Close');
  await clickButton(page, 'More options');
  await captureScreen(page, 'chat-menu');
  await clickButton(page, 'Unmatch');
  await captureScreen(page, 'chat-unmatch');
});

test('call dates and chat states', async ({ openApp }) => {
  const page = await openApp(mateo);
  await openMatches(page);
  await captureScreen(page, 'matches-without-messages');
  await openChat(page, 'Yuki');
  await captureScreen(page, 'chat-empty');
  await clickButton(page, 'Plan a call date');
  await captureScreen(page, 'call-suggestions');
  await page.getByRole('tab', { name: 'Another time' }).click();
  await captureScreen(page, 'call-custom-time');
  await clickButton(page, 'Close');

  await proposeCall(yuki);
  await sendMessages(yuki, conversationId, ['ここに送って DE89 3704 0044 0532 0130 00']);
  await captureScreen(page, 'chat-scam-warning');
  await page.context().setOffline(true);
  await typeAndSend(page, 'My train is in a tunnel');
  await getMessageInput(page).fill('This is a long letter. '.repeat(88));
  await captureScreen(page, 'chat-offline-long-text');
  await yuki.callApi(`DELETE /matches/${conversationId}`);
  await page.context().setOffline(false);
  await expect(page.getByText('This chat has ended')).toBeVisible();
  await captureScreen(page, 'chat-closed');
  await clickButton(page, 'Back to Matches');
  await captureScreen(page, 'matches-empty');
});

test('conversation loading and errors', async ({ openApp }) => {
  await sendMessages(yuki, conversationId, ['おはよう']);
  const page = await openApp(null);
  const pendingRoutes = [];
  const refusePendingRoutes = () =>
    Promise.all(
      pendingRoutes
        .splice(0)
        .map((route) => route.fulfill({ status: 500, json: { code: 'internal_error' } })),
    );
  await page.route(MATCHES_ROUTE, (route) => pendingRoutes.push(route));
  await page.route(MESSAGES_ROUTE, (route) => pendingRoutes.push(route));
  // The server refuses a message without its language.
  await page.routeWebSocket(new RegExp(`:${API_PORT}/`), (socket) => {
    const server = socket.connectToServer();
    socket.onMessage((frame) => server.send(frame.replace('"language"', '"omitted"')));
  });
  await page.evaluate((token) => localStorage.setItem('sameMoon.token', token), mateo.token);
  await page.reload();

  await openMatches(page);
  await captureScreen(page, 'matches-loading');
  await refusePendingRoutes();
  await captureScreen(page, 'matches-error');
  await page.unroute(MATCHES_ROUTE);
  await clickButton(page, 'Retry');
  await openChat(page, 'Yuki');
  await captureScreen(page, 'chat-loading');
  await refusePendingRoutes();
  await typeAndSend(page, 'Good morning!');
  await expect(page.getByRole('button', { name: 'Delete' })).toBeVisible();
  await captureScreen(page, 'chat-failed-message');
});
