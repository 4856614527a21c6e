import { useEffect } from 'react';

import { useServices } from '../../../context/ServicesContext';
import navigationRef from '../../../navigation/navigationRef';

const openNotification = ({ kind, conversationId }) => {
  if (conversationId) {
    navigationRef.navigate('Chat', { conversationId });
  } else {
    const screen = kind === 'like' ? 'Likes' : 'Matches';
    navigationRef.navigate('Tabs', { screen }, { pop: true });
  }
};

/** The open app already shows a new match, and a message of the open chat. */
const shouldPresentNotification = ({ kind, conversationId }) => {
  if (kind === 'match') return false;
  const openConversationId = navigationRef.getCurrentRoute()?.params?.conversationId;
  return kind !== 'message' || conversationId !== openConversationId;
};

/** Call it in a parent of the navigator, so that the navigator has mounted on a cold start. */
const useNotificationRouting = () => {
  const { push } = useServices();
  useEffect(() => push.onReceive(shouldPresentNotification), [push]);
  useEffect(() => push.onOpen(openNotification), [push]);
};

export default useNotificationRouting;
