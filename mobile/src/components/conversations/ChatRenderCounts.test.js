import { act, fireEvent, screen } from '@testing-library/react-native';

import { CONVERSATION_ID } from '../../../testing/chatFactories';
import { advanceTime } from '../../../testing/device';
import { pressAndWait } from '../../../testing/fakeTimerActions';
import { renderChat } from '../../../testing/renderChat';
import { serveConversation } from '../../../testing/serveConversation';
import { addMessages } from '../../state/conversations/conversationsSlice';
import Bubble from './components/Bubble';

jest.mock('./components/Bubble', () => jest.fn(jest.requireActual('./components/Bubble').default));

const getRenderedTexts = () => [...new Set(Bubble.mock.calls.map(([{ text }]) => text))].sort();

const openChat = async (messageCount) => {
  const server = serveConversation(messageCount);
  const { store } = await renderChat();
  Bubble.mockClear();
  return { server, store };
};

beforeEach(() => jest.useFakeTimers());

test('typing renders no bubble', async () => {
  await openChat(10);

  fireEvent.changeText(screen.getByLabelText('Message'), 'Hello');
  await advanceTime();

  expect(getRenderedTexts()).toEqual([]);
});

test('an incoming message renders only its own bubble and the previous one', async () => {
  const { server } = await openChat(10);

  await act(async () => server.deliverMessage());
  await advanceTime();

  expect(getRenderedTexts()).toEqual(['Translation 10', 'Translation 11']);
});

test('a sent message renders only its own bubble and the previous one', async () => {
  await openChat(10);

  fireEvent.changeText(screen.getByLabelText('Message'), 'Hello');
  await pressAndWait('Send');

  expect(getRenderedTexts()).toEqual(['Hello', 'Translation 10']);
});

test('a chat of 5,000 messages mounts only the newest bubbles', async () => {
  const { server, store } = await openChat(5000);

  const { messages } = server;
  await act(async () => store.dispatch(addMessages({ conversationId: CONVERSATION_ID, messages })));

  expect(screen.getByText('Translation 5000')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Translation \d+$/).length).toBeLessThan(50);
});
