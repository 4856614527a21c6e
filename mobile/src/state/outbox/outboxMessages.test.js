import { buildMessage, CONVERSATION_ID } from '../../../testing/chatFactories';
import { advanceTime, setNetworkConnected } from '../../../testing/device';
import { fakeSocket } from '../../../testing/fakeSocket';
import { serveConversation } from '../../../testing/serveConversation';
import { createTestStore, quitApp } from '../../../testing/testStore';
import { selectConversation, selectMessages } from '../conversations/conversationsSlice';
import { deleteFailedMessage, queueMessage, retryFailedMessage, selectUnsentMessages } from '.';

const MINUTE_MS = 60_000;

let store;
let server;

const sendText = async (text, conversationId = CONVERSATION_ID) => {
  store.dispatch(queueMessage({ conversationId, text, language: 'en' }));
  await advanceTime();
};
const getTexts = (messages) => messages.map(({ text }) => text.originalText);
const getCachedTexts = () => getTexts(selectMessages(store.getState(), CONVERSATION_ID));
const getUnsentEntries = () => selectUnsentMessages(store.getState(), CONVERSATION_ID);

const dropMessages = (droppedText) => {
  fakeSocket.acknowledge = (request) =>
    request.text === droppedText ? undefined : server.acknowledgeMessage(request);
};

beforeEach(async () => {
  jest.useFakeTimers();
  server = serveConversation();
  ({ store } = await createTestStore());
});

test('an acknowledged message moves from the outbox to the conversation', async () => {
  await sendText('Hello');

  expect(getUnsentEntries()).toEqual([]);
  expect(getCachedTexts()).toEqual(['Hello']);
});

test('a message whose ack is lost is resent with the same id and shown once', async () => {
  fakeSocket.acknowledge = jest.fn(server.acknowledgeMessage).mockImplementationOnce((request) => {
    server.acknowledgeMessage(request);
  });

  await sendText('Hello');
  await advanceTime(MINUTE_MS);

  const [firstRequest, secondRequest] = fakeSocket.sentMessages;
  expect(secondRequest.id).toBe(firstRequest.id);
  expect(getCachedTexts()).toEqual(['Hello']);
});

test('the event for an own message confirms it without an ack', async () => {
  dropMessages('Hello');
  await sendText('Hello');

  fakeSocket.emit('message:new', server.acknowledgeMessage(fakeSocket.sentMessages[0]).message);
  await advanceTime(MINUTE_MS);

  expect(getUnsentEntries()).toEqual([]);
  expect(fakeSocket.sentMessages).toHaveLength(1);
});

test('a message fails after 3 unacknowledged retries', async () => {
  dropMessages('Hello');

  await sendText('Hello');
  await advanceTime(MINUTE_MS);

  expect(fakeSocket.sentMessages).toHaveLength(4);
  expect(getUnsentEntries()).toMatchObject([{ error: { code: 'network' } }]);
});

test('time offline consumes no retry', async () => {
  await setNetworkConnected(false);
  await sendText('Hello');
  await advanceTime(60 * MINUTE_MS);
  expect(fakeSocket.sentMessages).toEqual([]);

  await setNetworkConnected(true);
  await advanceTime();

  expect(getTexts(server.messages)).toEqual(['Hello']);
});

test('attempts made just before an outage is detected consume no retry', async () => {
  dropMessages('Hello');
  await sendText('Hello');
  await advanceTime(25_000);
  expect(fakeSocket.sentMessages).toHaveLength(3);

  await setNetworkConnected(false);
  await setNetworkConnected(true);
  await advanceTime(MINUTE_MS);

  expect(fakeSocket.sentMessages).toHaveLength(3 + 4);
});

test('a socket that closes during each send consumes no retry', async () => {
  dropMessages('Hello');
  await sendText('Hello');

  for (let index = 0; index < 5; index += 1) {
    fakeSocket.disconnect();
    await advanceTime(MINUTE_MS);
    fakeSocket.reconnect();
    await advanceTime();
  }

  expect(getUnsentEntries()[0].error).toBeUndefined();
});

test('a message queued offline precedes a later one when the device clock is 10 minutes slow', async () => {
  await setNetworkConnected(false);
  await sendText('A');
  jest.setSystemTime(Date.now() - 10 * MINUTE_MS);

  await setNetworkConnected(true);
  await sendText('B');

  expect(getTexts(server.messages)).toEqual(['A', 'B']);
  expect(getCachedTexts()).toEqual(['A', 'B']);
});

test('a retrying message holds back later messages of its conversation', async () => {
  dropMessages('A');

  await sendText('A');
  await sendText('B');
  await advanceTime(10_000);

  expect(fakeSocket.sentMessages.map(({ text }) => text)).toEqual(['A', 'A']);
});

test('a retrying message delays no other conversation', async () => {
  dropMessages('A');

  await sendText('A', 'match-2');
  await sendText('B');

  expect(getTexts(server.messages)).toEqual(['B']);
});

test('each queue sends its first entry once on reconnect', async () => {
  fakeSocket.acknowledge = ({ id, conversationId }) => ({
    message: buildMessage({ id, conversationId }),
  });
  await setNetworkConnected(false);
  await sendText('A', 'match-2');
  await sendText('B', 'match-3');

  await setNetworkConnected(true);
  await advanceTime();

  expect(fakeSocket.sentMessages.map(({ text }) => text).sort()).toEqual(['A', 'B']);
});

test('Retry appends a failed message after the ones sent since', async () => {
  dropMessages('A');
  await sendText('A');
  await sendText('B');
  await advanceTime(MINUTE_MS);
  fakeSocket.acknowledge = server.acknowledgeMessage;

  store.dispatch(retryFailedMessage(getUnsentEntries()[0].id));
  await advanceTime();

  expect(getCachedTexts()).toEqual(['B', 'A']);
});

test('Delete discards a failed message', async () => {
  dropMessages('A');
  await sendText('A');
  await advanceTime(MINUTE_MS);

  store.dispatch(deleteFailedMessage(getUnsentEntries()[0].id));

  expect(getUnsentEntries()).toEqual([]);
});

test('a refused message fails without a retry', async () => {
  fakeSocket.acknowledge = () => ({ error: { code: 'account_suspended' } });

  await sendText('Hello');

  expect(getUnsentEntries()).toMatchObject([{ error: { code: 'account_suspended' } }]);
});

test('a rate-limited message waits for retryAfterSeconds', async () => {
  fakeSocket.acknowledge = jest
    .fn(server.acknowledgeMessage)
    .mockReturnValueOnce({ error: { code: 'rate_limited', retryAfterSeconds: 30 } });
  await sendText('Hello');

  await advanceTime(29_000);
  expect(server.messages).toHaveLength(0);
  await advanceTime(2000);
  expect(server.messages).toHaveLength(1);
});

test('a message to an ended match closes the conversation', async () => {
  fakeSocket.acknowledge = () => ({ error: { code: 'not_found' } });

  await sendText('Hello');

  expect(selectConversation(store.getState(), CONVERSATION_ID).isEnded).toBe(true);
});

test('queued messages are sent in order after a restart', async () => {
  await setNetworkConnected(false);
  await sendText('A');
  await sendText('B');

  await quitApp(store);
  await createTestStore();
  await advanceTime();

  expect(getTexts(server.messages)).toEqual(['A', 'B']);
});
