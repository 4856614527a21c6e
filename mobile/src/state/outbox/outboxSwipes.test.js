import { act } from '@testing-library/react-native';

import { buildMatch } from '../../../testing/chatFactories';
import { advanceTime, setNetworkConnected } from '../../../testing/device';
import { buildAccount, buildPublicProfile } from '../../../testing/factories';
import { fakeServer } from '../../../testing/fakeServer';
import { dispatchAndWait, emitAndWait } from '../../../testing/fakeTimerActions';
import { renderHookWithStore } from '../../../testing/testStore';
import { dismissCelebration, selectMatchToCelebrate } from '../celebrationsSlice';
import useFeed from '../hooks/useFeed';
import useLikes from '../hooks/useLikes';
import usePicks from '../hooks/usePicks';
import { queueLike, queuePass, selectAllowance, selectRefusedLike } from '.';

const YUKI = buildPublicProfile();
const HANA = buildPublicProfile({ userId: 'user-hana', name: 'Hana' });

let store;
let lists;

beforeEach(async () => {
  jest.useFakeTimers();
  fakeServer.respond('GET /feed', { items: [YUKI, HANA], nextCursor: null });
  fakeServer.respond('GET /picks', { items: [YUKI], nextCursor: null });
  fakeServer.respond('GET /likes', {
    items: [{ id: 'like-1', profile: YUKI }],
    nextCursor: null,
    totalCount: 1,
  });
  fakeServer.respond('POST /likes', { match: null });
  fakeServer.respond('POST /passes', null);
  const useLists = () => ({ feed: useFeed(), picks: usePicks(), likes: useLikes() });
  ({ result: lists, store } = await renderHookWithStore(useLists));
  await advanceTime();
});

test('a queued like removes the profile from every list before the server responds', async () => {
  await setNetworkConnected(false);

  await dispatchAndWait(store, queueLike({ profile: YUKI }));

  expect(lists.current).toMatchObject({
    feed: { items: [HANA] },
    picks: { items: [] },
    likes: { items: [], totalCount: 0 },
  });
});

test('a refetched feed leaves out a profile with a queued pass', async () => {
  fakeServer.respond('POST /passes', () => new Promise(() => {}));
  await dispatchAndWait(store, queuePass({ profile: YUKI }));

  await act(() => lists.current.feed.refetch());

  expect(lists.current.feed.items).toEqual([HANA]);
});

test('swipes made offline are sent in order on reconnect', async () => {
  await setNetworkConnected(false);
  await dispatchAndWait(store, queuePass({ profile: HANA }));
  await dispatchAndWait(store, queueLike({ profile: YUKI, comment: ' Hi! ' }));

  await setNetworkConnected(true);
  await advanceTime();

  expect(fakeServer.getRequests().filter(({ body }) => body)).toMatchObject([
    { route: 'POST /passes', body: { toUserId: HANA.userId } },
    { route: 'POST /likes', body: { toUserId: YUKI.userId, comment: 'Hi!' } },
  ]);
});

test('a double tap queues one like', async () => {
  await setNetworkConnected(false);

  await dispatchAndWait(store, queueLike({ profile: YUKI }));
  await dispatchAndWait(store, queueLike({ profile: YUKI }));

  expect(selectAllowance(store.getState()).likesRemaining).toBe(9);
});

test('a delivered like is subtracted from the allowance once', async () => {
  await dispatchAndWait(store, queueLike({ profile: YUKI }));

  expect(selectAllowance(store.getState()).likesRemaining).toBe(9);
});

test('a Priority Like that a refetched account already includes is not subtracted again', async () => {
  const allowance = { ...buildAccount().allowance, priorityLikeBalance: 4 };
  fakeServer.respond('GET /me', buildAccount({ allowance }));
  fakeServer.delay('POST /likes', 1000);
  await dispatchAndWait(store, queueLike({ profile: YUKI, priority: true }));

  await emitAndWait('account:updated');
  await advanceTime(2000);

  expect(selectAllowance(store.getState()).priorityLikeBalance).toBe(4);
});

test('a refused like returns its card, with its comment and the cause', async () => {
  fakeServer.refuse('POST /likes', 403, { code: 'limit' });

  await dispatchAndWait(store, queueLike({ profile: YUKI, comment: 'Hi!' }));

  expect(lists.current.feed.items).toEqual([YUKI, HANA]);
  expect(selectRefusedLike(store.getState())).toMatchObject({
    comment: 'Hi!',
    error: { code: 'limit' },
  });
});

test('a like for a member who is no longer visible does not return the card', async () => {
  fakeServer.refuse('POST /likes', 404, { code: 'not_found' });

  await dispatchAndWait(store, queueLike({ profile: YUKI }));

  expect(lists.current.feed.items).toEqual([HANA]);
});

test('a match that arrives as a response and as an event is celebrated once', async () => {
  const match = buildMatch();
  fakeServer.respond('POST /likes', { match });
  await dispatchAndWait(store, queueLike({ profile: YUKI }));
  expect(selectMatchToCelebrate(store.getState())).toEqual(match);

  await dispatchAndWait(store, dismissCelebration(match.id));
  await emitAndWait('match:new', match);

  expect(selectMatchToCelebrate(store.getState())).toBeUndefined();
});
