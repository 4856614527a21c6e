import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { AccessibilityInfo } from 'react-native';

import { buildMatch, buildMatchesPage, CONVERSATION_ID } from '../../../testing/chatFactories';
import { advanceTime, blockSocket, setNetworkConnected } from '../../../testing/device';
import { buildAccount, buildTranslatedText } from '../../../testing/factories';
import { fakeServer } from '../../../testing/fakeServer';
import { fakeSocket } from '../../../testing/fakeSocket';
import { emitAndWait, pressAndWait } from '../../../testing/fakeTimerActions';
import { renderChat } from '../../../testing/renderChat';
import { MESSAGES_ROUTE, serveConversation } from '../../../testing/serveConversation';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

let server;

const typeText = (text) => fireEvent.changeText(screen.getByLabelText('Message'), text);
const sendText = (text) => {
  typeText(text);
  return pressAndWait('Send');
};

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-08T10:00:00Z') });
  server = serveConversation(1);
});

test('an incoming bubble toggles to its original', async () => {
  await renderChat();

  fireEvent.press(screen.getByText('Show original'));

  expect(screen.getByText('Original 1')).toBeOnTheScreen();
});

test('a message is tagged while its translation is pending', async () => {
  server.storeMessage({ text: { status: 'pending', translatedText: null } });

  await renderChat();

  expect(screen.getByText('Translating…')).toBeOnTheScreen();
});

test('a bubble that was tapped while translating still shows its translation', async () => {
  const message = server.storeMessage({ text: { status: 'pending', translatedText: null } });
  await renderChat();
  fireEvent.press(screen.getByText('Original 2'));

  const text = { ...message.text, status: 'done', translatedText: 'Good night' };
  await emitAndWait('message:translated', { text });

  expect(screen.getByText('Good night')).toBeOnTheScreen();
});

test('an own bubble toggles to what the other member reads', async () => {
  await renderChat();
  await sendText('Hello');

  fireEvent.press(screen.getByText('Hello'));

  expect(screen.getByText('[ja] Hello')).toBeOnTheScreen();
});

test('a message shows as sending while offline, and as sent after reconnecting', async () => {
  await renderChat();
  await setNetworkConnected(false);
  await sendText('Hello');
  expect(screen.getByText('Sending…')).toBeOnTheScreen();

  await setNetworkConnected(true);

  expect(await screen.findByText(/^Sent 11:00/)).toBeOnTheScreen();
});

test('a banner explains the delay while only the socket cannot connect', async () => {
  await renderChat();

  await blockSocket();

  expect(screen.getByText(/^Chat can’t connect/)).toBeOnTheScreen();
});

test('Retry sends a failed message', async () => {
  await renderChat();
  fakeSocket.acknowledge = () => undefined;
  await sendText('Hello');
  await advanceTime(60_000);
  expect(screen.getByText('Not sent')).toBeOnTheScreen();

  fakeSocket.acknowledge = server.acknowledgeMessage;
  await pressAndWait('Retry');

  expect(screen.getByText(/^Sent /)).toBeOnTheScreen();
});

test('a confirmed Delete removes a failed message', async () => {
  await renderChat();
  fakeSocket.acknowledge = () => undefined;
  await sendText('Hello');
  await advanceTime(60_000);
  await pressAndWait('Delete');

  fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1));
  await advanceTime();

  expect(screen.queryByText('Hello', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

test.each([
  ['only whitespace', ' \n\u200b'],
  ['2001 code points', '🌷'.repeat(2001)],
])('a draft of %s is kept but cannot be sent', async (_, text) => {
  await renderChat();

  typeText(text);

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByLabelText('Message')).toHaveProp('value', text);
});

test('a message of 2000 emoji is sent', async () => {
  await renderChat();

  await sendText('🌷'.repeat(2000));

  expect(fakeSocket.sentMessages).toHaveLength(1);
});

test('a message is sent in the chosen writing language', async () => {
  await renderChat();
  await pressAndWait('Language you write in');
  fireEvent.press(screen.getByText('Deutsch'));
  await advanceTime(300);

  await sendText('Hallo');

  expect(fakeSocket.sentMessages).toMatchObject([{ text: 'Hallo', language: 'de' }]);
});

test('a long press copies the shown text', async () => {
  await renderChat();

  fireEvent(screen.getByText('Translation 1'), 'longPress');
  await pressAndWait('Copy');

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('Translation 1');
});

test('the translation check shows the back-translation', async () => {
  await renderChat();
  await sendText('Break a leg');
  const { id, text } = server.messages.at(-1);
  fakeServer.respond(`GET /messages/${id}/translation-check`, {
    translation: text,
    backTranslation: buildTranslatedText({ translatedText: 'Fracture your leg' }),
  });

  fireEvent(screen.getByText('Break a leg'), 'longPress');
  await pressAndWait('Check translation');

  expect(await screen.findByText('Fracture your leg')).toBeOnTheScreen();
});

test('a new message is announced once, after its translation', async () => {
  AccessibilityInfo.announceForAccessibility.mockClear();
  await renderChat();

  await act(async () =>
    server.deliverMessage({ text: { status: 'pending', translatedText: null } }),
  );
  const text = { ...server.messages[1].text, status: 'done', translatedText: 'Good night' };
  await emitAndWait('message:translated', { text });

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Yuki: Good night']]);
});

test('the scam warning opens the report sheet', async () => {
  server.storeMessage({ scamWarning: true });
  await renderChat();

  await pressAndWait('Report');

  expect(screen.getByText('Report Yuki')).toBeOnTheScreen();
});

test('the asleep hint appears when the active hours of the other member end', async () => {
  jest.setSystemTime(new Date('2027-01-08T22:59:00+09:00'));
  await renderChat();
  expect(screen.queryByText(/probably asleep/)).not.toBeOnTheScreen();

  await advanceTime(61_000);

  expect(screen.getByText(/^Yuki is probably asleep/)).toBeOnTheScreen();
});

test('the menu reports the other member with the chat as context', async () => {
  fakeServer.respond('POST /reports', null);
  await renderChat();
  await pressAndWait('More options');
  await pressAndWait('Report');
  fireEvent.press(screen.getByRole('radio', { name: 'Harassment' }));

  await pressAndWait('Send report');

  expect(fakeServer.getRequestBodies('POST /reports')).toMatchObject([
    { reportedId: 'user-yuki', context: 'chat' },
  ]);
});

test('Unmatch asks before it ends the match', async () => {
  await renderChat();
  await pressAndWait('More options');

  await pressAndWait('Unmatch');

  expect(screen.getByText('Unmatch Yuki?')).toBeOnTheScreen();
  expect(fakeServer.getRequests(`DELETE /matches/${CONVERSATION_ID}`)).toEqual([]);
});

test('a confirmed Unmatch returns to Matches', async () => {
  fakeServer.respond(`DELETE /matches/${CONVERSATION_ID}`, null);
  const { getCurrentRoute } = await renderChat();
  await pressAndWait('More options');
  await pressAndWait('Unmatch');

  await pressAndWait('Unmatch');

  expect(getCurrentRoute()).toMatchObject({ name: 'Tabs', params: { screen: 'Matches' } });
});

test('the chat closes when the match ends', async () => {
  await renderChat();

  await emitAndWait('match:ended', { id: CONVERSATION_ID });

  expect(screen.getByText('This chat has ended')).toBeOnTheScreen();
  expect(screen.queryByText('Translation 1')).not.toBeOnTheScreen();
});

test('a suspended member sees the cause in place of the composer', async () => {
  await renderChat({ account: buildAccount({ status: 'suspended' }) });

  expect(screen.getByText(/your account is suspended/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
});

test('a chat whose history cannot load shows the last message of the Matches list', async () => {
  fakeServer.refuse(MESSAGES_ROUTE, 500, { code: 'internal_error' });

  await renderChat();

  expect(screen.getByText('Translation 1')).toBeOnTheScreen();
});

test('a chat that is not on a loaded Matches page opens', async () => {
  fakeServer.respond('GET /matches', buildMatchesPage([]));
  fakeServer.respond(`GET /matches/${CONVERSATION_ID}`, buildMatch());

  await renderChat();

  expect(screen.getByText('Yuki')).toBeOnTheScreen();
});
