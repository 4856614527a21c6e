import { advanceTime } from '../../testing/device';
import { buildPublicProfile } from '../../testing/factories';
import { fakeServer } from '../../testing/fakeServer';
import { dispatchAndWait } from '../../testing/fakeTimerActions';
import { renderHookWithStore } from '../../testing/testStore';
import { safetyApi } from '../api/safetyApi';
import useFeed from './hooks/useFeed';
import useLikes from './hooks/useLikes';
import usePicks from './hooks/usePicks';

const YUKI = buildPublicProfile();
const { createBlock, createReport, deleteBlock } = safetyApi.endpoints;

let store;
let lists;

beforeEach(async () => {
  jest.useFakeTimers();
  const like = { id: 'like-1', profile: YUKI };
  fakeServer.respond('GET /feed', { items: [YUKI], nextCursor: null });
  fakeServer.respond('GET /picks', { items: [YUKI], nextCursor: null });
  fakeServer.respond('GET /likes', { items: [like], nextCursor: null, totalCount: 1 });
  fakeServer.respond('POST /blocks', null);
  fakeServer.respond('POST /reports', null);
  const useLists = () => [useFeed().items, usePicks().items, useLikes().items];
  ({ result: lists, store } = await renderHookWithStore(useLists));
  await advanceTime();
});

test.each([
  ['blocked', createBlock.initiate({ blockedId: YUKI.userId })],
  ['reported', createReport.initiate({ reportedId: YUKI.userId })],
])('a %s member leaves the cached feed, picks and likes', async (_, action) => {
  await dispatchAndWait(store, action);

  expect(lists.current).toEqual([[], [], []]);
});

test('an unblocked member returns to the feed, picks and likes', async () => {
  fakeServer.respond(`DELETE /blocks/${YUKI.userId}`, null);
  await dispatchAndWait(store, createBlock.initiate({ blockedId: YUKI.userId }));

  await dispatchAndWait(store, deleteBlock.initiate({ userId: YUKI.userId }));

  expect(lists.current).toMatchObject([[YUKI], [YUKI], [{ profile: YUKI }]]);
});
