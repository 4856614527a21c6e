import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore, createSlice } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import { ACCOUNT_ID, CONVERSATION_ID } from '../../../testing/chatFactories';
import { advanceTime, readStoredEntries, setNetworkConnected } from '../../../testing/device';
import { fakeServer } from '../../../testing/fakeServer';
import { fakeSocket } from '../../../testing/fakeSocket';
import { READ_RECEIPT_ROUTE } from '../../../testing/serveConversation';
import { launchOffline } from '../../../testing/testStore';
import { selectAccount } from '../../api/accountApi';
import { baseApi, flattenPages } from '../../api/baseApi';
import { selectMessages } from '../conversations/conversationsSlice';
import { selectDraft, selectWritingLanguage } from '../conversations/draftsSlice';
import { selectPushPermission } from '../deviceSlice';
import { selectExcludedUserIds } from '../excludedProfilesSlice';
import { selectLikeComment } from '../likeCommentsSlice';
import { selectOnboardingDraft } from '../onboardingSlice';
import { selectUnsentMessages } from '../outbox';
import { selectAppLanguage } from '../settingsSlice';
import { selectLatestTranslation } from '../translationsSlice';
import format1 from './fixtures/format1.json';
import { persistDeviceSlice } from './persistSlice';

// The same member's AsyncStorage in each released format, oldest first. A fixture is never edited.
const FIXTURES = { format1 };

const mapValues = (entries, convertValue) =>
  Object.fromEntries(entries.map(([key, value]) => [key, convertValue(value)]));

// redux-persist stores a slice as a JSON object whose fields are JSON strings.
const encodeSlice = (state) => JSON.stringify(mapValues(Object.entries(state), JSON.stringify));
const decodeSlice = (text) => mapValues(Object.entries(JSON.parse(text)), JSON.parse);

const writeFixture = (fixture) =>
  AsyncStorage.multiSet(Object.entries(fixture).map(([key, state]) => [key, encodeSlice(state)]));

beforeEach(() => jest.useFakeTimers());

describe.each(Object.entries(FIXTURES))('a launch on %s', (_, fixture) => {
  let state;

  const getCachedItems = (endpointName) =>
    flattenPages(baseApi.endpoints[endpointName].select()(state).data);

  beforeEach(async () => {
    await writeFixture(fixture);
    state = (await launchOffline()).getState();
  });

  test('restores the account and the settings', () => {
    expect(selectAccount(state).id).toBe(ACCOUNT_ID);
    expect(selectAppLanguage(state)).toBe('en');
    expect(selectPushPermission(state)).toBe('granted');
  });

  test('restores the cached lists', () => {
    expect(getCachedItems('getFeed')).toMatchObject([{ name: 'Hana' }]);
    expect(getCachedItems('getPicks')).toMatchObject([{ name: 'Aiko' }]);
    expect(getCachedItems('listLikes')).toHaveLength(1);
    expect(getCachedItems('listMatches')).toMatchObject([{ id: CONVERSATION_ID }]);
  });

  test('restores the swiped members', () => {
    expect(selectExcludedUserIds(state)).toEqual(new Set(['user-mei', 'user-rin', 'user-sora']));
  });

  test('restores the messages', () => {
    expect(selectMessages(state, CONVERSATION_ID)).toMatchObject([
      { sequence: 1, text: { translatedText: 'Translation 1' } },
      { sequence: 2, text: { translatedText: 'Translation 2' } },
    ]);
  });

  test('restores the translations that arrived as events', () => {
    const [{ distanceText }] = getCachedItems('getFeed');

    expect(selectLatestTranslation(state, distanceText).translatedText).toBe('I write letters.');
  });

  test('restores the drafts', () => {
    expect(selectDraft(state, CONVERSATION_ID)).toBe('I was thinking');
    expect(selectWritingLanguage(state, CONVERSATION_ID)).toBe('de');
    expect(selectLikeComment(state, 'user-hana')).toBe('Saved comment');
    expect(selectOnboardingDraft(state)).toMatchObject({ stepIndex: 2, values: { name: 'Mateo' } });
  });

  test('restores the unsent messages', () => {
    expect(selectUnsentMessages(state, CONVERSATION_ID)).toMatchObject([
      { body: { text: 'Failed message' }, error: { code: 'network' } },
      { body: { text: 'Queued message' } },
    ]);
  });

  test('sends every queued write on reconnect', async () => {
    // This discards the attempts that failed before the launch detected the outage.
    fakeServer.reset();
    fakeServer.respond('POST /likes', { match: null });
    fakeSocket.isReachable = true;

    await setNetworkConnected(true);
    await advanceTime();

    expect(fakeSocket.sentMessages).toMatchObject([{ text: 'Queued message' }]);
    expect(fakeServer.getRequestBodies('POST /likes')).toMatchObject([
      { comment: 'Queued comment' },
    ]);
    expect(fakeServer.getRequestBodies('POST /passes')).toEqual([{ toUserId: 'user-sora' }]);
    expect(fakeServer.getRequestBodies(READ_RECEIPT_ROUTE)).toEqual([{ sequence: 2 }]);
    expect(fakeServer.getRequestBodies('POST /purchases')).toMatchObject([
      { productId: 'boosts_5' },
    ]);
  });
});

test('the newest fixture has the slices, fields and versions that the app stores', async () => {
  const newestFixture = Object.values(FIXTURES).at(-1);
  await writeFixture(newestFixture);

  await launchOffline();

  expect(mapValues(await readStoredEntries(), decodeSlice)).toEqual(newestFixture);
});

test('the migrations after the stored version run in order', async () => {
  const slice = createSlice({ name: 'example', initialState: { steps: [] }, reducers: {} });
  const appendStep = (step) => (state) => ({ ...state, steps: [...state.steps, step] });
  const migrations = { 2: appendStep(2), 3: appendStep(3), 4: appendStep(4) };
  await writeFixture({ 'persist:example': { steps: ['stored'], _persist: { version: 2 } } });

  const reducer = persistDeviceSlice(slice, { migrations });
  const store = configureStore({ reducer, middleware: () => [] });
  persistStore(store);
  await advanceTime();

  expect(store.getState().steps).toEqual(['stored', 3, 4]);
});
