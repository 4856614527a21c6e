import {
  ACCOUNT_ID,
  buildMatch,
  CONVERSATION_ID,
  PARTNER_ID,
} from '../../../testing/chatFactories';
import { advanceTime, setAppState, setNetworkConnected } from '../../../testing/device';
import { fakeServer } from '../../../testing/fakeServer';
import { fakeSocket } from '../../../testing/fakeSocket';
import { READ_RECEIPT_ROUTE, serveConversation } from '../../../testing/serveConversation';
import { createTestStore } from '../../../testing/testStore';
import { conversationsApi } from '../../api/conversationsApi';
import { safetyApi } from '../../api/safetyApi';
import { queueMessage } from '../outbox';
import { blurConversation, focusConversation } from './conversationsSlice';
import { selectMatches } from './matchesCache';

const { deleteMatch, listMatches } = conversationsApi.endpoints;
const { createBlock, createReport } = safetyApi.endpoints;

let store;
let server;

const getBadgeCount = () => listMatches.select()(store.getState()).data.pages[0].totalUnreadCount;

beforeEach(async () => {
  jest.useFakeTimers();
  server = serveConversation();
  ({ store } = await createTestStore());
  await store.dispatch(listMatches.initiate());
});

test('an incoming message raises the counts without a request', async () => {
  server.deliverMessage();
  await advanceTime();

  expect(selectMatches(store.getState())).toMatchObject([{ unreadCount: 1 }]);
  expect(getBadgeCount()).toBe(1);
  expect(fakeServer.getRequests('GET /matches')).toHaveLength(1);
});

test('the like comment that opens a new match is unread', () => {
  fakeSocket.emit('match:new', buildMatch({ id: 'match-2', unreadCount: 1 }));

  expect(getBadgeCount()).toBe(1);
});

test('a repeated event counts once', () => {
  server.deliverMessage();
  fakeSocket.emit('message:new', server.messages[0]);

  expect(getBadgeCount()).toBe(1);
});

test('an own message from another device is not unread', () => {
  server.deliverMessage({ senderId: ACCOUNT_ID });

  expect(getBadgeCount()).toBe(0);
});

test('a message in the open chat stays unread until the app is active', async () => {
  store.dispatch(focusConversation(CONVERSATION_ID));
  await setAppState('background');
  server.deliverMessage();
  await advanceTime();
  expect(getBadgeCount()).toBe(1);
  expect(fakeServer.getRequests(READ_RECEIPT_ROUTE)).toEqual([]);

  await setAppState('active');
  await advanceTime();

  expect(getBadgeCount()).toBe(0);
  expect(fakeServer.getRequests(READ_RECEIPT_ROUTE)).toMatchObject([{ body: { sequence: 1 } }]);
});

test('a message that was read offline stays read after reconnecting', async () => {
  server.deliverMessage();
  await setNetworkConnected(false);
  store.dispatch(focusConversation(CONVERSATION_ID));
  store.dispatch(blurConversation(CONVERSATION_ID));

  await setNetworkConnected(true);
  await advanceTime();

  expect(getBadgeCount()).toBe(0);
});

test('opening a chat clears the count when its last message is an own one', async () => {
  server.deliverMessage();
  server.deliverMessage({ senderId: ACCOUNT_ID });

  store.dispatch(focusConversation(CONVERSATION_ID));

  expect(getBadgeCount()).toBe(0);
});

test('a message that was read and answered offline stays read after a slow receipt', async () => {
  server.deliverMessage();
  await setNetworkConnected(false);
  store.dispatch(focusConversation(CONVERSATION_ID));
  store.dispatch(queueMessage({ conversationId: CONVERSATION_ID, text: 'Hello', language: 'en' }));
  store.dispatch(blurConversation(CONVERSATION_ID));
  fakeServer.delay(READ_RECEIPT_ROUTE, 1000);

  await setNetworkConnected(true);
  await advanceTime(2000);

  expect(getBadgeCount()).toBe(0);
});

test.each([
  ['blocked', 'POST /blocks', () => createBlock.initiate({ blockedId: PARTNER_ID })],
  ['reported', 'POST /reports', () => createReport.initiate({ reportedId: PARTNER_ID })],
  [
    'unmatched',
    `DELETE /matches/${CONVERSATION_ID}`,
    () => deleteMatch.initiate({ matchId: CONVERSATION_ID }),
  ],
])('the match and its unread count clear when the sender is %s', async (_, route, createAction) => {
  server.deliverMessage();
  fakeServer.respond(route, null);

  await store.dispatch(createAction());

  expect(selectMatches(store.getState())).toEqual([]);
  expect(getBadgeCount()).toBe(0);
});

test('the match and its unread count clear when the sender ends it or deletes the account', () => {
  server.deliverMessage();

  fakeSocket.emit('match:ended', { id: CONVERSATION_ID });

  expect(selectMatches(store.getState())).toEqual([]);
  expect(getBadgeCount()).toBe(0);
});
