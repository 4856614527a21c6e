import { CONVERSATION_ID } from '../../../testing/chatFactories';
import {
  advanceTime,
  blockSocket,
  setAppState,
  setNetworkConnected,
} from '../../../testing/device';
import { buildAccount } from '../../../testing/factories';
import { fakeServer } from '../../../testing/fakeServer';
import { fakeSocket } from '../../../testing/fakeSocket';
import { MESSAGES_ROUTE, serveConversation } from '../../../testing/serveConversation';
import { createTestStore } from '../../../testing/testStore';
import { accountApi } from '../../api/accountApi';
import { focusConversation, selectMessages } from './conversationsSlice';
import { catchUpConversation, loadOlderMessages } from './conversationThunks';

const PENDING_TEXT = { status: 'pending', translatedText: null };

let store;
let server;

const getMessages = () => selectMessages(store.getState(), CONVERSATION_ID);
const getSequences = () => getMessages().map(({ sequence }) => sequence);
const buildRange = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

const openChat = async (messageCount) => {
  server = serveConversation(messageCount);
  ({ store } = await createTestStore());
  store.dispatch(focusConversation(CONVERSATION_ID));
  await advanceTime();
};

/** Completes the translation of the server's first message, and returns that text. */
const translateFirstMessage = (changes) => {
  const text = { ...server.messages[0].text, status: 'done', ...changes };
  server.messages[0] = { ...server.messages[0], text };
  return text;
};

beforeEach(() => jest.useFakeTimers());

test('opening a chat loads its newest page', async () => {
  await openChat(120);

  expect(getSequences()).toEqual(buildRange(71, 120));
});

test('history paging stops at the first message', async () => {
  await openChat(60);

  await store.dispatch(loadOlderMessages(CONVERSATION_ID));
  await store.dispatch(loadOlderMessages(CONVERSATION_ID));

  expect(getSequences()).toEqual(buildRange(1, 60));
  expect(fakeServer.getRequests(MESSAGES_ROUTE)).toHaveLength(2);
});

test('a live message after more than one missed page gives every message once, in order', async () => {
  await openChat(3);
  buildRange(4, 123).forEach(() => server.storeMessage());

  server.deliverMessage();
  await advanceTime();

  expect(getSequences()).toEqual(buildRange(1, 124));
});

test('several live messages after a gap start one catch-up', async () => {
  await openChat(1);
  server.storeMessage();

  buildRange(3, 7).forEach(() => server.deliverMessage());
  await advanceTime();

  const afterSequences = fakeServer
    .getRequests(MESSAGES_ROUTE)
    .map(({ params }) => params.afterSequence);
  expect(afterSequences).toEqual([undefined, 1]);
});

test('history that failed to load offline is loaded on reconnect', async () => {
  await openChat(60);
  await setNetworkConnected(false);
  fakeServer.refuse(MESSAGES_ROUTE, 503);
  await store.dispatch(loadOlderMessages(CONVERSATION_ID));

  serveConversation(60);
  await setNetworkConnected(true);
  await advanceTime();

  expect(getSequences()).toEqual(buildRange(1, 60));
});

test('a page that arrives after the match has ended is not stored', async () => {
  await openChat(1);
  server.storeMessage();
  fakeServer.delay(MESSAGES_ROUTE, 1000);
  store.dispatch(catchUpConversation(CONVERSATION_ID));

  fakeSocket.emit('match:ended', { id: CONVERSATION_ID });
  await advanceTime(2000);

  expect(getMessages()).toEqual([]);
});

test('the open chat catches up in the foreground when the socket cannot connect', async () => {
  await openChat(1);
  await blockSocket();
  await setAppState('background');
  server.storeMessage();

  await setAppState('active');
  await advanceTime();

  expect(getSequences()).toEqual([1, 2]);
});

test('the open chat catches up on reconnect', async () => {
  await openChat(1);
  await setNetworkConnected(false);
  server.storeMessage();

  await setNetworkConnected(true);
  await advanceTime();

  expect(getSequences()).toEqual([1, 2]);
});

test('the open chat catches up on return to the foreground', async () => {
  await openChat(1);
  await setAppState('background');
  server.storeMessage();

  await setAppState('active');
  await advanceTime();

  expect(getSequences()).toEqual([1, 2]);
});

test('catch-up refreshes a translation whose event was missed', async () => {
  await openChat(0);
  server.deliverMessage({ text: PENDING_TEXT });
  server.deliverMessage();
  await setNetworkConnected(false);
  translateFirstMessage({ translatedText: 'Hello' });

  await setNetworkConnected(true);
  await advanceTime();

  expect(getMessages()[0].text.translatedText).toBe('Hello');
});

test('a translation that arrives before its message is applied', async () => {
  await openChat(0);
  const message = server.storeMessage({ text: PENDING_TEXT });

  fakeSocket.emit('translation:ready', {
    translations: [translateFirstMessage({ translatedText: 'Hello' })],
  });
  fakeSocket.emit('message:new', message);

  expect(getMessages()[0].text.translatedText).toBe('Hello');
});

test('earlier messages are reloaded in a new app language', async () => {
  await openChat(2);
  translateFirstMessage({ targetLanguage: 'es', translatedText: 'Hola' });
  fakeServer.respond('PATCH /me', buildAccount({ language: 'es' }));

  store.dispatch(accountApi.endpoints.updateAccount.initiate({ language: 'es' }));
  await advanceTime();

  expect(getMessages()[0].text.translatedText).toBe('Hola');
});
