import { fireEvent, screen } from '@testing-library/react-native';

import ChatScreen from '../src/components/conversations/ChatScreen';
import useMatches from '../src/state/hooks/useMatches';
import { CONVERSATION_ID } from './chatFactories';
import { advanceTime } from './device';
import { renderWithProviders } from './renderWithProviders';

const ROUTE = { params: { conversationId: CONVERSATION_ID } };

// As in the app, the Matches list is loaded before a chat opens.
const ChatAfterMatches = () => (useMatches().isLoading ? null : <ChatScreen route={ROUTE} />);

/** Renders the chat that `serveConversation` serves. Requires Jest's fake timers. */
export const renderChat = async (options) => {
  const view = await renderWithProviders(<ChatAfterMatches />, options);
  await advanceTime();
  await advanceTime();
  return view;
};

/** Presses a button, and waits for its requests and for a sheet's transition. */
export const pressAndWait = async (name) => {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(300);
};
