import Conversation from './components/Conversation';

// A notification can replace the parameter of an open chat, and the key resets its local state.
const ChatScreen = ({ route }) => {
  const { conversationId } = route.params;
  return <Conversation key={conversationId} conversationId={conversationId} />;
};

export default ChatScreen;
