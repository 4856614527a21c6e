import { isAnyOf } from '@reduxjs/toolkit';

import { conversationsApi } from '../../api/conversationsApi';
import { selectIsAppActive, setAppActive } from '../connectionSlice';
import { queueReadReceipt } from '../outbox/outboxActions';
import { selectAccountId } from '../sessionSlice';
import {
  addMessages,
  focusConversation,
  selectConversation,
  selectOpenConversationId,
  setReadSequence,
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
  const contiguousMessages = getContiguousMessages(messages);
  const hasUnreadMessage = contiguousMessages.some(
    ({ senderId, sequence }) => sequence > readSequence && senderId !== selectAccountId(state),
  );
  if (!hasUnreadMessage) return;

  const receipt = { conversationId, sequence: contiguousMessages.at(-1).sequence };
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
