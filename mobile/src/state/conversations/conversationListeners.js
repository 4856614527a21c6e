import { isAnyOf } from '@reduxjs/toolkit';

import { conversationsApi } from '../../api/conversationsApi';
import { setAppActive, selectIsAppActive } from '../connectionSlice';
import { queueReadReceipt } from '../outbox/outboxActions';
import { selectAccountId } from '../sessionSlice';
import {
  focusConversation,
  setReadSequence,
  addMessages,
  selectConversation,
  selectOpenConversationId,
} from './conversationsSlice';
import { catchUpConversation, receiveLiveMessage } from './conversationThunks';
import { clearUnreadCount } from './matchesCache';
import { getContiguousMessages } from './messageSequence';

const { proposeCall, updateCall } = conversationsApi.endpoints;

/** A message is read once its chat is open, the app is active and no earlier message is missing. */
const markOpenConversationRead = (action, { dispatch, getState }) => {
  const state = getState();
  const conversationId = selectOpenConversationId(state);
  if (!conversationId || !selectIsAppActive(state)) return;

  const { messages, readSequence } = selectConversation(state, conversationId);
  const lastIncomingMessage = getContiguousMessages(messages).findLast(
    ({ senderId }) => senderId !== selectAccountId(state),
  );
  if (!lastIncomingMessage || lastIncomingMessage.sequence <= readSequence) return;

  const receipt = { conversationId, sequence: lastIncomingMessage.sequence };
  dispatch(setReadSequence(receipt));
  dispatch(clearUnreadCount(receipt));
  dispatch(queueReadReceipt(receipt));
};

export const addConversationListeners = (startListening) => {
  startListening({
    actionCreator: focusConversation,
    effect: ({ payload }, { dispatch }) => dispatch(catchUpConversation(payload)),
  });

  startListening({
    matcher: isAnyOf(setAppActive, focusConversation, addMessages),
    effect: markOpenConversationRead,
  });

  startListening({
    matcher: isAnyOf(proposeCall.matchFulfilled, updateCall.matchFulfilled),
    effect: ({ payload: message }, { dispatch }) => dispatch(receiveLiveMessage(message)),
  });
};
