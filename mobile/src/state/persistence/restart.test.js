import AsyncStorage from '@react-native-async-storage/async-storage';
import { Buffer } from 'buffer';

import { ACCOUNT_ID, buildMessage, CONVERSATION_ID } from '../../../testing/chatFactories';
import { advanceTime, readStoredEntries, setNetworkConnected } from '../../../testing/device';
import { buildPublicProfile } from '../../../testing/factories';
import { fakeServer } from '../../../testing/fakeServer';
import { fakeSocket } from '../../../testing/fakeSocket';
import { serveConversation } from '../../../testing/serveConversation';
import { createTestStore, launchOffline, quitApp } from '../../../testing/testStore';
import { selectAccount } from '../../api/accountApi';
import { flattenPages } from '../../api/baseApi';
import { conversationsApi } from '../../api/conversationsApi';
import { discoveryApi } from '../../api/discoveryApi';
import { selectMessages } from '../conversations/conversationsSlice';
import { selectDraft, setDraft } from '../conversations/draftsSlice';
import { selectIsProfileExcluded } from '../excludedProfilesSlice';
import { queueMessage, queuePass, selectUnsentMessages } from '../outbox';
import { selectSessionStatus } from '../sessionSlice';

const { getFeed, getPicks } = discoveryApi.endpoints;
const { listMatches } = conversationsApi.endpoints;

const ANDROID_MAX_VALUE_BYTES = 2 * 1024 * 1024;
const LONGEST_TEXT = '月'.repeat(2000);

let store;

const getLargestStoredByteCount = async () =>
  Math.max(...(await readStoredEntries()).map(([, value]) => Buffer.byteLength(value)));

const getCachedItems = (endpoint) => flattenPages(endpoint.select()(store.getState()).data);

const restartOffline = async (changeStorage) => {
  await quitApp(store);
  await changeStorage?.();
  store = await launchOffline();
};

/** Serves an endless feed, in which page N holds the profile "user-N". */
const serveFeed = () =>
  fakeServer.respond('GET /feed', ({ params: { cursor = '1' } }) => ({
    items: [buildPublicProfile({ userId: `user-${cursor}` })],
    nextCursor: `${Number(cursor) + 1}`,
  }));

const loadFeedPages = async (pageCount) => {
  serveFeed();
  for (let index = 0; index < pageCount; index += 1) {
    await store.dispatch(getFeed.initiate(undefined, { direction: 'forward' }));
  }
};

beforeEach(async () => {
  jest.useFakeTimers();
  ({ store } = await createTestStore());
});

test('an offline cold start keeps the member signed in', async () => {
  await restartOffline();

  expect(selectSessionStatus(store.getState())).toBe('signedIn');
  expect(selectAccount(store.getState()).id).toBe(ACCOUNT_ID);
});

test.each([
  ['GET /feed', getFeed],
  ['GET /picks', getPicks],
  ['GET /matches', listMatches],
])('the result of %s survives offline restarts with failed refetches', async (route, endpoint) => {
  fakeServer.respond(route, { items: [{ id: 'item-1' }], nextCursor: null });
  await store.dispatch(endpoint.initiate());

  await restartOffline();
  await store.dispatch(endpoint.initiate());
  await restartOffline();

  expect(getCachedItems(endpoint)).toEqual([{ id: 'item-1' }]);
});

test('only the last 2 feed pages are stored', async () => {
  await loadFeedPages(5);

  await restartOffline();

  expect(getCachedItems(getFeed)).toMatchObject([{ userId: 'user-4' }, { userId: 'user-5' }]);
});

test('a restored feed is refetched from its first page', async () => {
  await loadFeedPages(5);
  await restartOffline();

  serveFeed();
  await store.dispatch(getFeed.initiate());

  expect(getCachedItems(getFeed)).toMatchObject([{ userId: 'user-1' }]);
});

test('a query that failed at an offline start is refetched on reconnect', async () => {
  await restartOffline();
  await store.dispatch(getFeed.initiate());

  serveFeed();
  fakeSocket.isReachable = true;
  await setNetworkConnected(true);
  await advanceTime();

  expect(getCachedItems(getFeed)).toHaveLength(1);
});

test('a swiped profile stays excluded from the restored lists', async () => {
  const profile = buildPublicProfile();
  fakeServer.respond('POST /passes', null);
  store.dispatch(queuePass({ profile }));

  await restartOffline();

  expect(selectIsProfileExcluded(store.getState(), profile.userId)).toBe(true);
});

test('only the newest 30 messages of a conversation are stored', async () => {
  const server = serveConversation();
  for (let index = 0; index < 100; index += 1) server.deliverMessage();

  await restartOffline();

  expect(selectMessages(store.getState(), CONVERSATION_ID)).toEqual(server.messages.slice(-30));
});

test('only the 20 most recent conversations are stored', async () => {
  for (let index = 1; index <= 21; index += 1) {
    fakeSocket.emit('message:new', buildMessage({ conversationId: `match-${index}` }));
    await advanceTime();
  }

  await restartOffline();

  expect(selectMessages(store.getState(), 'match-1')).toHaveLength(0);
  expect(selectMessages(store.getState(), 'match-2')).toHaveLength(1);
});

test('a draft survives a restart', async () => {
  store.dispatch(setDraft({ conversationId: CONVERSATION_ID, text: 'I was thinking' }));

  await restartOffline();

  expect(selectDraft(store.getState(), CONVERSATION_ID)).toBe('I was thinking');
});

test('chats of the longest messages fit in the size that Android can read', async () => {
  for (let index = 0; index < 20 * 30; index += 1) {
    const text = { originalText: LONGEST_TEXT, translatedText: LONGEST_TEXT, sourceHash: index };
    const conversationId = `match-${Math.floor(index / 30)}`;
    const message = buildMessage({ conversationId, sequence: (index % 30) + 1, text });
    fakeSocket.emit('message:new', message);
    fakeSocket.emit('message:translated', message);
  }
  await advanceTime();

  expect(await getLargestStoredByteCount()).toBeLessThan(ANDROID_MAX_VALUE_BYTES);
});

test('the drafts that were edited longest ago are dropped first', async () => {
  for (let index = 0; index < 500; index += 1) {
    store.dispatch(setDraft({ conversationId: `match-${index}`, text: LONGEST_TEXT }));
  }
  store.dispatch(setDraft({ conversationId: 'match-0', text: 'Edited last' }));

  await restartOffline();

  expect(selectDraft(store.getState(), 'match-0')).toBe('Edited last');
  expect(selectDraft(store.getState(), 'match-499')).toBe(LONGEST_TEXT);
  expect(selectDraft(store.getState(), 'match-1')).toBe('');
});

test('an unreadable cache is discarded without losing the outbox', async () => {
  await setNetworkConnected(false);
  store.dispatch(queueMessage({ conversationId: CONVERSATION_ID, text: 'Hello', language: 'en' }));

  await restartOffline(() => AsyncStorage.setItem('persist:api', '{"queries":'));

  expect(selectAccount(store.getState())).toBeUndefined();
  expect(selectUnsentMessages(store.getState(), CONVERSATION_ID)).toHaveLength(1);
});
