import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { buildMatch } from '../../../testing/chatFactories';
import { advanceTime, setNetworkConnected } from '../../../testing/device';
import { buildPublicProfile } from '../../../testing/factories';
import { fakeServer } from '../../../testing/fakeServer';
import { fakeSocket } from '../../../testing/fakeSocket';
import { createTestStore } from '../../../testing/renderWithProviders';
import { dismissCelebration, selectMatchToCelebrate } from '../celebrationsSlice';
import useFeed from '../hooks/useFeed';
import useLikes from '../hooks/useLikes';
import usePicks from '../hooks/usePicks';
import { queueLike, queuePass, selectAllowance, selectRefusedLike } from '.';

const yuki = buildPublicProfile();
const hana = buildPublicProfile({ userId: 'user-hana', name: 'Hana' });

let store;
let lists;

const dispatchAndWait = async (action) => {
  await act(async () => store.dispatch(action));
  await advanceTime();
};

beforeEach(async () => {
  jest.useFakeTimers();
  fakeServer.respond('GET /feed', { items: [yuki, hana], nextCursor: null });
  fakeServer.respond('GET /picks', { items: [yuki], nextCursor: null });
  fakeServer.respond('GET /likes', {
    items: [{ id: 'like-1', profile: yuki }],
    nextCursor: null,
    totalCount: 1,
  });
  fakeServer.respond('POST /likes', { match: null });
  fakeServer.respond('POST /passes', null);
  ({ store } = await createTestStore());
  const useLists = () => ({ feed: useFeed(), picks: usePicks(), likes: useLikes() });
  const Wrapper = ({ children }) => <Provider store={store}>{children}</Provider>;
  lists = renderHook(useLists, { wrapper: Wrapper }).result;
  await advanceTime();
});

test('a queued like removes the profile from every list before the server responds', async () => {
  await setNetworkConnected(false);

  await dispatchAndWait(queueLike({ profile: yuki }));

  expect(lists.current).toMatchObject({
    feed: { items: [hana] },
    picks: { items: [] },
    likes: { items: [], totalCount: 0 },
  });
});

test('a refetched feed leaves out a profile with a queued pass', async () => {
  fakeServer.respond('POST /passes', () => new Promise(() => {}));
  await dispatchAndWait(queuePass({ profile: yuki }));

  await act(() => lists.current.feed.refetch());

  expect(lists.current.feed.items).toEqual([hana]);
});

test('swipes made offline are sent in order on reconnect', async () => {
  await setNetworkConnected(false);
  await dispatchAndWait(queuePass({ profile: hana }));
  await dispatchAndWait(queueLike({ profile: yuki, comment: ' Hi! ' }));

  await setNetworkConnected(true);
  await advanceTime();

  expect(fakeServer.getRequests().filter(({ body }) => body)).toMatchObject([
    { route: 'POST /passes', body: { toUserId: hana.userId } },
    { route: 'POST /likes', body: { toUserId: yuki.userId, comment: 'Hi!' } },
  ]);
});

test('a double tap queues one like', async () => {
  await setNetworkConnected(false);

  await dispatchAndWait(queueLike({ profile: yuki }));
  await dispatchAndWait(queueLike({ profile: yuki }));

  expect(selectAllowance(store.getState()).likesRemaining).toBe(9);
});

test('a delivered like is subtracted from the allowance once', async () => {
  await dispatchAndWait(queueLike({ profile: yuki }));

  expect(selectAllowance(store.getState()).likesRemaining).toBe(9);
});

test('a refused like returns its card, with its comment and the cause', async () => {
  fakeServer.refuse('POST /likes', 403, { code: 'limit' });

  await dispatchAndWait(queueLike({ profile: yuki, comment: 'Hi!' }));

  expect(lists.current.feed.items).toEqual([yuki, hana]);
  expect(selectRefusedLike(store.getState())).toMatchObject({
    comment: 'Hi!',
    error: { code: 'limit' },
  });
});

test('a like for a member who is no longer visible does not return the card', async () => {
  fakeServer.refuse('POST /likes', 404, { code: 'not_found' });

  await dispatchAndWait(queueLike({ profile: yuki }));

  expect(lists.current.feed.items).toEqual([hana]);
});

test('a match that arrives as a response and as an event is celebrated once', async () => {
  const match = buildMatch();
  fakeServer.respond('POST /likes', { match });
  await dispatchAndWait(queueLike({ profile: yuki }));
  expect(selectMatchToCelebrate(store.getState())).toEqual(match);

  await dispatchAndWait(dismissCelebration(match.id));
  await act(async () => fakeSocket.emit('match:new', match));

  expect(selectMatchToCelebrate(store.getState())).toBeUndefined();
});
