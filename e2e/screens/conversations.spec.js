import { createMatch, proposeCall, sendMessages, setCallState } from '../support/api';
import { expect, test } from '../support/fixtures';
import { longPress, submitMessage } from '../support/input';
import { getButton, getMessageInput, getMessageList } from '../support/locators';
import { answerDialog, openChat, openTab } from '../support/navigation';
import { blockSocket, holdRequests, SOCKET_URL_PATTERN } from '../support/network';
import { captureScreen, captureState } from '../support/screenshots';

let mateo;
let yuki;
let conversationId;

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
  await setCallState(yuki, await proposeCall(mateo, conversationId), 'accepted');
  await sendMessages(yuki, conversationId, ['楽しみです！おやすみ']);
  const page = await openApp(mateo);

  await openTab(page, 'matches');
  await captureState(page, 'matches', 'New matches');
  await openChat(page, 'Yuki');
  await submitMessage(page, 'Sleep well 🌙');
  await captureState(page, 'chat', /^Sent /);
  await longPress(getMessageList(page).getByText('Sleep well'));
  await captureState(page, 'chat-message-menu', 'Copy');
  await getButton(page, 'Check translation').click();
  await captureState(page, 'chat-translation-check', '[en] [ja] Sleep well');
  await getButton(page, 'Close').click();
  await getButton(page, 'Cancel call').click();
  await captureState(page, 'call-cancel-dialog', 'Cancel this call date?');
  await answerDialog(page, 'Cancel call');
  await captureState(page, 'call-cancelled', 'Cancelled');
  await getButton(page, 'Language you write in').click();
  await captureState(page, 'chat-writing-language', 'Deutsch');
  await getButton(page, 'Close').click();
  await getButton(page, 'More options').click();
  await captureState(page, 'chat-menu', 'View profile');
  await getButton(page, 'Unmatch').click();
  await captureState(page, 'chat-unmatch', 'Unmatch Yuki?');
  await answerDialog(page, 'Cancel');
  await getButton(page, 'More options').click();
  await getButton(page, 'View profile').click();
  await captureState(page, 'profile-detail-match', 'Your hours together');
});

test('call dates and chat states', async ({ openApp }) => {
  const page = await openApp(mateo);
  await openTab(page, 'matches');
  await captureState(page, 'matches-without-messages', 'No messages yet');
  await openChat(page, 'Yuki');
  await captureState(page, 'chat-empty', 'You matched with Yuki');
  await getButton(page, 'Plan a call date').click();
  await captureState(page, 'call-suggestions', 'Both awake');
  await page.getByRole('tab', { name: 'Another time' }).click();
  await captureState(page, 'call-custom-time', 'Your time');
  await getButton(page, 'Close').click();

  await proposeCall(yuki, conversationId);
  await sendMessages(yuki, conversationId, ['ここに送って DE89 3704 0044 0532 0130 00']);
  await captureState(page, 'chat-scam-warning', 'Never send money');
  await page.context().setOffline(true);
  await submitMessage(page, 'My train is in a tunnel');
  await getMessageInput(page).fill('This is a long letter. '.repeat(88));
  await captureState(page, 'chat-offline-long-text', 'too long');
  await yuki.callApi(`DELETE /matches/${conversationId}`);
  await page.context().setOffline(false);
  await captureState(page, 'chat-closed', 'This chat has ended');
  await getButton(page, 'Back to Matches').click();
  await captureState(page, 'matches-empty', 'No matches yet');
});

test('matches loading and error', async ({ createDevice }) => {
  const page = await createDevice(mateo);
  const failRequests = await holdRequests(page, '/matches');
  await page.goto('/');

  await openTab(page, 'matches');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'matches-loading');
  failRequests();
  await captureState(page, 'matches-error', 'Retry');
});

test('chat loading and errors', async ({ createDevice }) => {
  await sendMessages(yuki, conversationId, ['おはよう']);
  const page = await createDevice(mateo);
  const failRequests = await holdRequests(page, '/conversations/*/messages*');
  // The server refuses a message without its language.
  await page.routeWebSocket(SOCKET_URL_PATTERN, (socket) => {
    const server = socket.connectToServer();
    socket.onMessage((frame) => server.send(frame.replace('"language"', '"omitted"')));
  });
  await page.goto('/');

  await openChat(page, 'Yuki');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'chat-loading');
  failRequests();
  await captureState(page, 'chat-error', 'Load more');
  await submitMessage(page, 'Good morning!');
  await captureState(page, 'chat-failed-message', 'Delete');
  await getButton(page, 'Delete').click();
  await captureState(page, 'chat-delete-dialog', 'Delete this message?');
});

test('chat without a socket', async ({ createDevice }) => {
  const page = await createDevice(mateo);
  await blockSocket(page);
  await page.goto('/');
  await openChat(page, 'Yuki');
  await submitMessage(page, 'Good morning!');
  await captureState(page, 'chat-cannot-connect', 'Chat can’t connect');
});

test('translation states @exclusive', async ({ openApp, setFakes }) => {
  const page = await openApp(mateo);
  await openChat(page, 'Yuki');
  await sendMessages({ ...yuki, language: 'ar' }, conversationId, [
    'أتعلم العربية منذ سنة، فما رأيك في مستواي حتى الآن؟',
  ]);
  await getMessageList(page).getByText('Show original').click();
  await submitMessage(page, 'You write it beautifully');
  await expect(page.getByText(/^Sent /)).toBeVisible();
  await getMessageList(page).getByText('You write it beautifully').click();

  // The suffix keeps each text out of the translation cache.
  const suffix = conversationId.slice(-4);
  await setFakes({ translator: 'failing' });
  await sendMessages(yuki, conversationId, [`予約番号は ${suffix} です`]);
  await captureState(page, 'chat-translation-failed', 'Not translated');
  await setFakes({ translator: 'slow', translatorDelaySeconds: 8 });
  await getMessageList(page).getByText('Not translated').click();
  await captureState(page, 'chat-translation-pending', 'Translating…');
});
