import ChatScreen from '../src/components/conversations/ChatScreen';
import useMatchList from '../src/state/hooks/useMatchList';
import { CONVERSATION_ID } from './chatFactories';
import { advanceTime } from './device';
import { renderWithProviders } from './renderWithProviders';

const ROUTE = { params: { conversationId: CONVERSATION_ID } };

// As in the app, the Matches list is loaded before a chat opens.
const ChatAfterMatches = () => (useMatchList().isLoading ? null : <ChatScreen route={ROUTE} />);

/** Renders the chat that `serveConversation` serves. Requires Jest's fake timers. */
export const renderChat = async (options) => {
  const view = await renderWithProviders(<ChatAfterMatches />, options);
  await advanceTime();
  await advanceTime();
  return view;
};
