import { ACCOUNT_ID, buildMatch, CONVERSATION_ID } from '../../testing/chatFactories';
import createTestServices from '../../testing/createTestServices';
import { advanceTime, readStoredEntries, setNetworkConnected } from '../../testing/device';
import { buildAccount, buildPublicProfile } from '../../testing/factories';
import { buildToken, fakeServer } from '../../testing/fakeServer';
import { fakeSocket } from '../../testing/fakeSocket';
import { serveConversation } from '../../testing/serveConversation';
import { createTestStore, quitApp } from '../../testing/testStore';
import { invalidateTags } from '../api/baseApi';
import { getAuthorizationHeaders } from '../api/client';
import { selectMatchToCelebrate } from './celebrationsSlice';
import { selectClockOffset } from './clockSlice';
import { queueLike, queueMessage } from './outbox';
import { selectBanNotice, selectSessionStatus } from './sessionSlice';
import { endSession, startSession } from './sessionThunks';
import { selectAppLanguage, setAppLanguage } from './settingsSlice';

const DAY_MS = 24 * 60 * 60 * 1000;
const PRIVATE_MESSAGE = { conversationId: CONVERSATION_ID, text: 'Private text', language: 'en' };
const FIRST_ACCOUNT_PATTERN = new RegExp(`${ACCOUNT_ID}|${CONVERSATION_ID}|Private text`);

const readStoredText = async () => JSON.stringify(await readStoredEntries());

const queueMessageAndQuit = async () => {
  const { store } = await createTestStore();
  await setNetworkConnected(false);
  store.dispatch(queueMessage(PRIVATE_MESSAGE));
  await quitApp(store);
};

const launchWithUnreadableToken = async () => {
  const tokenStorage = {
    ...createTestServices().tokenStorage,
    getToken: () => Promise.reject(new Error('The keychain is locked')),
  };
  const { store } = await createTestStore({ account: null, services: { tokenStorage } });
  return store;
};

beforeEach(() => jest.useFakeTimers());

test('after a 401, the next account neither sees nor sends data of the previous one', async () => {
  const { store } = await createTestStore();
  serveConversation().deliverMessage();
  fakeSocket.disconnect();
  store.dispatch(queueMessage(PRIVATE_MESSAGE));
  fakeServer.refuse('GET /me', 401, { code: 'unauthorized' });
  store.dispatch(invalidateTags(['Account']));
  await advanceTime();
  expect(selectSessionStatus(store.getState())).toBe('signedOut');

  fakeServer.respond('GET /me', buildAccount({ id: 'account-2' }));
  await store.dispatch(startSession(buildToken('account-2')));
  await advanceTime();

  expect(JSON.stringify(store.getState())).not.toMatch(FIRST_ACCOUNT_PATTERN);
  expect(fakeSocket.sentMessages).toEqual([]);
});

test('a launch with the token of another account erases the persisted state', async () => {
  await queueMessageAndQuit();

  await createTestStore({ account: buildAccount({ id: 'account-2' }) });
  await advanceTime();

  expect(await readStoredText()).not.toMatch(FIRST_ACCOUNT_PATTERN);
  expect(fakeSocket.sentMessages).toEqual([]);
});

test('the outbox survives a launch at which the token cannot be read', async () => {
  await queueMessageAndQuit();
  const store = await launchWithUnreadableToken();

  await store.dispatch(startSession(buildToken(ACCOUNT_ID)));
  await advanceTime();

  expect(fakeSocket.sentMessages).toMatchObject([PRIVATE_MESSAGE]);
});

test('another account that signs in after an unreadable token gets none of the data', async () => {
  await queueMessageAndQuit();
  const store = await launchWithUnreadableToken();

  fakeServer.respond('GET /me', buildAccount({ id: 'account-2' }));
  await store.dispatch(startSession(buildToken('account-2')));
  await advanceTime();

  expect(JSON.stringify(store.getState())).not.toMatch(FIRST_ACCOUNT_PATTERN);
  expect(fakeSocket.sentMessages).toEqual([]);
});

test('a response that arrives after a change of account is discarded', async () => {
  const { store } = await createTestStore();
  fakeServer.respond('POST /likes', { match: buildMatch() });
  fakeServer.delay('POST /likes', 1000);
  store.dispatch(queueLike({ profile: buildPublicProfile() }));
  await advanceTime();

  await store.dispatch(endSession());
  await store.dispatch(startSession(buildToken('account-2')));
  await advanceTime(2000);

  expect(selectMatchToCelebrate(store.getState())).toBeUndefined();
});

test('sign-out erases the token and the stored data when the server is unreachable', async () => {
  const { store, services } = await createTestStore();
  store.dispatch(queueMessage(PRIVATE_MESSAGE));
  await advanceTime();
  expect(await readStoredText()).toMatch(FIRST_ACCOUNT_PATTERN);

  await store.dispatch(endSession());

  expect(await services.tokenStorage.getToken()).toBeNull();
  expect(await readStoredText()).not.toMatch(FIRST_ACCOUNT_PATTERN);
});

test('sign-out keeps the app language', async () => {
  const { store } = await createTestStore();
  store.dispatch(setAppLanguage('es'));

  await store.dispatch(endSession());

  expect(selectAppLanguage(store.getState())).toBe('es');
});

test('the token is not written to AsyncStorage', async () => {
  const { services } = await createTestStore();
  await advanceTime();

  expect(await readStoredText()).not.toContain(await services.tokenStorage.getToken());
});

test('a socket closed by a ban signs the member out with the reason', async () => {
  const { store } = await createTestStore();
  const banNotice = { banReason: 'scam', supportEmail: 'support@example.test' };
  fakeServer.refuse('GET /me', 401, { code: 'account_banned', ...banNotice });

  fakeSocket.disconnect('io server disconnect');
  await advanceTime();

  expect(selectSessionStatus(store.getState())).toBe('signedOut');
  expect(selectBanNotice(store.getState())).toEqual(banNotice);
});

test('a token of several days is replaced at launch', async () => {
  const newToken = buildToken(ACCOUNT_ID);
  fakeServer.respond('POST /auth/refresh', { token: newToken });

  const token = buildToken(ACCOUNT_ID, Date.now() - 4 * DAY_MS);
  const { services } = await createTestStore({ services: { token } });
  await advanceTime();

  expect(await services.tokenStorage.getToken()).toBe(newToken);
  expect(getAuthorizationHeaders()).toEqual({ Authorization: `Bearer ${newToken}` });
});

test('a recent token is kept', async () => {
  await createTestStore();
  await advanceTime();

  expect(fakeServer.getRequests('POST /auth/refresh')).toEqual([]);
});

test('the clock offset corrects a device clock that is 10 minutes slow', async () => {
  const account = buildAccount({ serverTime: new Date(Date.now() + 600_000).toISOString() });

  const { store } = await createTestStore({ account });

  expect(selectClockOffset(store.getState()) / 1000).toBeCloseTo(600, 0);
});
