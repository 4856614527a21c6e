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
import { getButton } from '../support/settings';

const HOUR_MS = 60 * 60 * 1000;
const MATCHES_ROUTE = `${API_URL}/matches`;
const MESSAGES_ROUTE = `${API_URL}/conversations/*/messages*`;

let mateo;
let yuki;
let conversationId;

const captureState = async (page, name, expectedText) => {
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
};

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
    '東京から札幌まで。8時間で駅弁3つ🍱',
    '週末に電話しませんか？',
  ]);
  const { callProposalId } = await proposeCall(mateo);
  await yuki.callApi(`PATCH /calls/${callProposalId}`, { state: 'accepted' });
  await sendMessages(yuki, conversationId, ['楽しみです！おやすみ']);
  const page = await openApp(mateo);

  await openMatches(page);
  await captureState(page, 'matches', 'New matches');
  await openChat(page, 'Yuki');
  await typeAndSend(page, 'Sleep well 🌙');
  await captureState(page, 'chat', /^Sent /);
  await longPress(getMessageList(page).getByText('Sleep well'));
  await captureState(page, 'chat-message-menu', 'Copy');
  await getButton(page, 'Check translation').click();
  await captureState(page, 'chat-translation-check', '[en] [ja] Sleep well');
  await getButton(page, 'Close').click();
  await getButton(page, 'Language you write in').click();
  await captureState(page, 'chat-writing-language', 'Deutsch');
  await getButton(page, 'Close').click();
  await getButton(page, 'More options').click();
  await captureState(page, 'chat-menu', 'View profile');
  await getButton(page, 'Unmatch').click();
  await captureState(page, 'chat-unmatch', 'Unmatch Yuki?');
});

test('call dates and chat states', async ({ openApp }) => {
  const page = await openApp(mateo);
  await openMatches(page);
  await captureState(page, 'matches-without-messages', 'No messages yet');
  await openChat(page, 'Yuki');
  await captureState(page, 'chat-empty', 'You matched with Yuki');
  await getButton(page, 'Plan a call date').click();
  await captureState(page, 'call-suggestions', 'Both awake');
  await page.getByRole('tab', { name: 'Another time' }).click();
  await captureState(page, 'call-custom-time', 'Your time');
  await getButton(page, 'Close').click();

  await proposeCall(yuki);
  await sendMessages(yuki, conversationId, ['ここに送って DE89 3704 0044 0532 0130 00']);
  await captureState(page, 'chat-scam-warning', 'Never send money');
  await page.context().setOffline(true);
  await typeAndSend(page, 'My train is in a tunnel');
  await getMessageInput(page).fill('This is a long letter. '.repeat(88));
  await captureState(page, 'chat-offline-long-text', 'too long');
  await yuki.callApi(`DELETE /matches/${conversationId}`);
  await page.context().setOffline(false);
  await captureState(page, 'chat-closed', 'This chat has ended');
  await getButton(page, 'Back to Matches').click();
  await captureState(page, 'matches-empty', 'No matches yet');
});

test('conversation loading and errors', async ({ openApp }) => {
  await sendMessages(yuki, conversationId, ['おはよう']);
  const page = await openApp(mateo);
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
  await page.addInitScript(() => localStorage.removeItem('persist:api'));
  await page.reload();

  await openMatches(page);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'matches-loading');
  await refusePendingRoutes();
  await captureState(page, 'matches-error', 'Retry');
  await page.unroute(MATCHES_ROUTE);
  await getButton(page, 'Retry').click();
  await openChat(page, 'Yuki');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'chat-loading');
  await refusePendingRoutes();
  await typeAndSend(page, 'Good morning!');
  await expect(page.getByRole('button', { name: 'Delete' })).toBeVisible();
  await captureScreen(page, 'chat-failed-message');
});

test('translation states', async ({ openApp, setFakes }) => {
  const page = await openApp(mateo);
  await openChat(page, 'Yuki');
  await sendMessages({ ...yuki, language: 'ar' }, conversationId, [
    'أتعلم العربية منذ سنة، فما رأيك في مستواي حتى الآن؟',
  ]);
  await getMessageList(page).getByText('Show original').click();
  await typeAndSend(page, 'You write it beautifully');
  await expect(page.getByText(/^Sent /)).toBeVisible();
  await getMessageList(page).getByText('You write it beautifully').click();

  // The suffix keeps each text out of the translation cache.
  const suffix = conversationId.slice(-4);
  await setFakes({ translator: 'failing' });
  await sendMessages(yuki, conversationId, [`予約番号は ${suffix} です`]);
  await captureState(page, 'chat-translation-failed', 'Not translated');
  await setFakes({ translator: 'slow' });
  await getMessageList(page).getByText('Not translated').click();
  await captureState(page, 'chat-translation-pending', 'Translating…');
});
