import ChatScreen from '../components/conversations/ChatScreen';

const conversationScreens = [{ name: 'Chat', component: ChatScreen }];

export default conversationScreens;
