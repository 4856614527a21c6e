import { advanceTime, setAppState, setNetworkConnected } from '../../testing/device';
import { buildAccount, buildPublicProfile } from '../../testing/factories';
import { fakeServer } from '../../testing/fakeServer';
import { dispatchAndWait } from '../../testing/fakeTimerActions';
import { quitApp, renderHookWithStore } from '../../testing/testStore';
import { discoveryApi } from '../api/discoveryApi';
import { queuePass } from './outbox';
import useFeed from './hooks/useFeed';

const REFETCHED_USER_IDS = ['c', 'd', 'e', 'f', 'g'];

let store;
let feed;

const serveFeed = (userIds, nextCursor = null) =>
  fakeServer.respond('GET /feed', {
    items: userIds.map((userId) => buildPublicProfile({ userId })),
    nextCursor,
  });

const getUserIds = () => feed.current.items.map(({ userId }) => userId);

const passTopCard = () => dispatchAndWait(store, queuePass({ profile: feed.current.items[0] }));

const savePreferences = () => {
  const { preferences } = buildAccount();
  fakeServer.respond('PUT /preferences', preferences);
  return dispatchAndWait(store, discoveryApi.endpoints.savePreferences.initiate(preferences));
};

const returnToForeground = async () => {
  await setAppState('background');
  await setAppState('active');
  await advanceTime();
  await advanceTime();
};

const reconnectNetwork = async () => {
  await setNetworkConnected(false);
  await setNetworkConnected(true);
  await advanceTime();
};

const launchApp = async () => {
  ({ result: feed, store } = await renderHookWithStore(useFeed));
  await advanceTime();
};

beforeEach(async () => {
  jest.useFakeTimers();
  serveFeed(['a', 'b']);
  fakeServer.respond('GET /picks', { items: [], nextCursor: null });
  fakeServer.respond('POST /passes', null);
  await launchApp();
});

test.each([
  ['a return to the foreground', returnToForeground],
  ['a reconnect', reconnectNetwork],
])('%s reorders only the cards under the top one', async (_, triggerRefetch) => {
  serveFeed(['c', 'b', 'a']);

  await triggerRefetch();

  expect(getUserIds()).toEqual(['a', 'c', 'b']);
});

test('the top card stays when it now ranks below the first page', async () => {
  serveFeed(REFETCHED_USER_IDS, 'page-2');
  fakeServer.respond('GET /profiles/a', buildPublicProfile({ userId: 'a', swiped: false }));

  await returnToForeground();

  expect(getUserIds()).toEqual(['a', ...REFETCHED_USER_IDS]);
});

test('the top card leaves when its member has been hidden', async () => {
  serveFeed(REFETCHED_USER_IDS, 'page-2');
  fakeServer.refuse('GET /profiles/a', 404, { code: 'not_found' });

  await returnToForeground();

  expect(getUserIds()).toEqual(REFETCHED_USER_IDS);
});

test('the top card leaves when it was swiped on another device', async () => {
  serveFeed(REFETCHED_USER_IDS, 'page-2');
  fakeServer.respond('GET /profiles/a', buildPublicProfile({ userId: 'a', swiped: true }));

  await returnToForeground();

  expect(getUserIds()).toEqual(REFETCHED_USER_IDS);
});

test('a swipe on the kept card reveals the refetched order', async () => {
  serveFeed(['c', 'b', 'a']);
  await returnToForeground();

  await passTopCard();

  expect(getUserIds()).toEqual(['c', 'b']);
});

test('the first request of a launch replaces the persisted top card', async () => {
  await quitApp(store);
  serveFeed(['c', 'b', 'a']);

  await launchApp();

  expect(getUserIds()).toEqual(['c', 'b', 'a']);
});

test('a reconnect after an offline launch keeps the persisted top card', async () => {
  await quitApp(store);
  fakeServer.refuse('GET /feed', 503);
  await launchApp();
  serveFeed(['c', 'b', 'a']);

  await reconnectNetwork();

  expect(getUserIds()).toEqual(['a', 'c', 'b']);
});

test('saved preferences replace the top card too', async () => {
  serveFeed(REFETCHED_USER_IDS, 'page-2');

  await savePreferences();

  expect(getUserIds()).toEqual(REFETCHED_USER_IDS);
});

test('saved preferences do not wait for a feed request that is in flight', async () => {
  fakeServer.delay('GET /feed', 5000);
  await returnToForeground();
  serveFeed(REFETCHED_USER_IDS, 'page-2');

  await savePreferences();

  expect(getUserIds()).toEqual(REFETCHED_USER_IDS);
});

test('an idle feed does not request the picks', async () => {
  await advanceTime(600_000);

  expect(fakeServer.getRequests('GET /picks')).toEqual([]);
});

test('swiping prefetches the picks once', async () => {
  await passTopCard();
  await passTopCard();

  expect(fakeServer.getRequests('GET /picks')).toHaveLength(1);
});
