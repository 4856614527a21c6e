import { selectAccount } from '../../api/accountApi';
import { conversationsApi } from '../../api/conversationsApi';
import { selectLatestTranslation } from '../translationsSlice';
import {
  addMessages,
  finishRequest,
  MESSAGE_PAGE_SIZE,
  selectConversation,
  selectMessages,
  startRequest,
} from './conversationsSlice';
import { removeMatch, selectMatch, updateLastMessage } from './matchesCache';
import { getCatchUpSequence, hasOlderMessages, hasSequenceGap } from './messageSequence';

const storeMessages = (conversationId, receivedMessages) => (dispatch, getState) => {
  const messages = receivedMessages.map((message) => ({
    ...message,
    text: selectLatestTranslation(getState(), message.text),
  }));
  dispatch(addMessages({ conversationId, messages }));
};

/** Stores one page and resolves to its `nextCursor`. Rejects with the API error. */
const loadPage = (conversationId, range) => async (dispatch) => {
  const request = { conversationId, limit: MESSAGE_PAGE_SIZE, ...range };
  const { items, nextCursor } = await dispatch(
    conversationsApi.endpoints.listMessages.initiate(request, { track: false }),
  ).unwrap();
  dispatch(storeMessages(conversationId, items));
  return nextCursor;
};

const loadPagesAfter = (conversationId, sequence) => async (dispatch) => {
  let afterSequence = sequence;
  while (afterSequence !== null) {
    afterSequence = await dispatch(loadPage(conversationId, { afterSequence }));
  }
};

/** Dispatches `loadThunk`, and records its progress in the conversation under `requestName`. */
const trackRequest = (conversationId, requestName, loadThunk) => async (dispatch) => {
  dispatch(startRequest({ conversationId, requestName }));
  try {
    await dispatch(loadThunk);
    dispatch(finishRequest({ conversationId, requestName }));
  } catch (error) {
    dispatch(finishRequest({ conversationId, requestName, error }));
    if (error.code === 'not_found') dispatch(removeMatch(conversationId));
  }
};

export const loadOlderMessages = (conversationId) => async (dispatch, getState) => {
  const { history, messages } = selectConversation(getState(), conversationId);
  if (history?.isLoading || !hasOlderMessages(messages)) return;
  const loadThunk = loadPage(conversationId, { beforeSequence: messages[0].sequence });
  await dispatch(trackRequest(conversationId, 'history', loadThunk));
};

/** Loads every missed message and unfinished translation, or the newest page at first. */
export const catchUpConversation = (conversationId) => async (dispatch, getState) => {
  const messages = selectMessages(getState(), conversationId);
  const account = selectAccount(getState());
  if (!account) return;

  const loadThunk =
    messages.length === 0
      ? loadPage(conversationId)
      : loadPagesAfter(conversationId, getCatchUpSequence(messages, account));
  await dispatch(trackRequest(conversationId, 'catchUp', loadThunk));

  const { catchUp, history } = selectConversation(getState(), conversationId);
  if (catchUp?.error) {
    // Offline, a chat that was never opened still shows the message that the Matches list has.
    const lastMessage = selectMatch(getState(), conversationId)?.lastMessage;
    if (lastMessage) dispatch(storeMessages(conversationId, [lastMessage]));
  } else if (history?.error) {
    await dispatch(loadOlderMessages(conversationId));
  }
};

/**
 * Stores a message from an event, an ack or the response to a call request.
 * @param {import('../../api/generated/schema').ChatMessage} message
 */
export const receiveLiveMessage = (message) => (dispatch, getState) => {
  const { conversationId } = message;
  const { catchUp, messages } = selectConversation(getState(), conversationId);
  const isFillingGap = catchUp?.isLoading && hasSequenceGap(messages);

  dispatch(updateLastMessage(message));
  dispatch(storeMessages(conversationId, [message]));
  if (!isFillingGap && hasSequenceGap(selectMessages(getState(), conversationId))) {
    dispatch(catchUpConversation(conversationId));
  }
};
