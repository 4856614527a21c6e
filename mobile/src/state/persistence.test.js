import AsyncStorage from '@react-native-async-storage/async-storage';

import { ACCOUNT_ID, buildMessage, CONVERSATION_ID } from '../../testing/chatFactories';
import createTestServices from '../../testing/createTestServices';
import { advanceTime, quitApp, setNetworkConnected } from '../../testing/device';
import { buildPublicProfile } from '../../testing/factories';
import { buildToken, fakeServer } from '../../testing/fakeServer';
import { fakeSocket } from '../../testing/fakeSocket';
import { createTestStore } from '../../testing/renderWithProviders';
import { serveConversation } from '../../testing/serveConversation';
import { selectAccount } from '../api/accountApi';
import { flattenPages } from '../api/baseApi';
import { conversationsApi } from '../api/conversationsApi';
import { discoveryApi } from '../api/discoveryApi';
import { selectMessages } from './conversations/conversationsSlice';
import { setDraft, selectDraft } from './conversations/draftsSlice';
import { selectIsProfileExcluded } from './excludedProfilesSlice';
import { queueMessage, queuePass, selectUnsentMessages } from './outbox';
import { selectSessionStatus } from './sessionSlice';
import { createAppStore } from './store';

const { getFeed, getPicks } = discoveryApi.endpoints;
const { listMatches } = conversationsApi.endpoints;

let store;

const getCachedItems = (endpoint) => flattenPages(endpoint.select()(store.getState()).data);

const restartOffline = async (changeStorage) => {
  await quitApp(store);
  await changeStorage?.();
  fakeServer.reset();
  fakeSocket.isReachable = false;
  ({ store } = createAppStore(createTestServices({ token: buildToken(ACCOUNT_ID) })));
  await advanceTime();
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

test('a query that failed at an offline start is refetched when the socket connects', async () => {
  await restartOffline();
  await store.dispatch(getFeed.initiate());

  serveFeed();
  fakeSocket.isReachable = true;
  fakeSocket.reconnect();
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

test('a cache of another version is discarded without losing the outbox', async () => {
  await setNetworkConnected(false);
  store.dispatch(queueMessage({ conversationId: CONVERSATION_ID, text: 'Hello', language: 'en' }));

  const otherVersion = { _persist: JSON.stringify({ version: 0 }) };
  await restartOffline(() => AsyncStorage.mergeItem('persist:api', JSON.stringify(otherVersion)));

  expect(selectAccount(store.getState())).toBeUndefined();
  expect(selectUnsentMessages(store.getState(), CONVERSATION_ID)).toHaveLength(1);
});
