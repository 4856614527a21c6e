/** How each kind of outbox entry is sent, and what its outcome changes in the cached data. */

import { patchAccount, selectAccount } from '../../api/accountApi';
import { invalidateTags } from '../../api/baseApi';
import { NETWORK_ERROR } from '../../api/client';
import { conversationsApi } from '../../api/conversationsApi';
import { discoveryApi } from '../../api/discoveryApi';
import { reportNoResponse } from '../../api/requestEvents';
import { setReadSequence } from '../conversations/conversationsSlice';
import { receiveLiveMessage } from '../conversations/conversationThunks';
import {
  clearUnreadCount,
  receiveMatch,
  removeMatch,
  selectMatch,
} from '../conversations/matchesCache';
import { excludeProfile } from '../excludedProfilesSlice';
import { subtractLike } from './outboxSelectors';
import { failEntry, removeEntry } from './outboxSlice';

const { createLike, createPass, listLikes } = discoveryApi.endpoints;
const { recordReadReceipt } = conversationsApi.endpoints;

// These refusals show that the cached account is out of date.
const ACCOUNT_ERROR_CODES = ['account_banned', 'account_suspended', 'limit', 'unauthorized'];

const sendMessage =
  (body) =>
  async (dispatch, getState, { socket }) => {
    const { data: message, error } = await socket.sendMessage(body);
    if (message) dispatch(receiveLiveMessage(message));
    if (error === NETWORK_ERROR) dispatch(reportNoResponse());
    return error;
  };

const sendLike = (body, entryId) => async (dispatch, getState) => {
  const { data, error } = await dispatch(createLike.initiate(body, { track: false }));
  if (error) return error;

  dispatch(excludeProfile(body.toUserId));
  dispatch(removeEntry(entryId));
  dispatch(
    patchAccount((account) => {
      account.allowance = subtractLike(account.allowance, body);
    }),
  );
  // The subtraction is wrong if a refetch already included this like, or a new day has begun, so
  // the server confirms a paid balance and a zero.
  const likesRemaining = selectAccount(getState())?.allowance.likesRemaining;
  if (body.priority || likesRemaining === 0) dispatch(invalidateTags(['Account']));
  if (data.match) dispatch(receiveMatch(data.match));
  return undefined;
};

const sendPass = (body, entryId) => async (dispatch, getState) => {
  const { error } = await dispatch(createPass.initiate(body, { track: false }));
  if (error) return error;

  dispatch(excludeProfile(body.toUserId));
  dispatch(removeEntry(entryId));
  // A blurred like has no sender, so only the server knows whether this pass removed one.
  const likeCount = listLikes.select()(getState()).data?.pages[0].totalCount;
  if (likeCount > 0) dispatch(invalidateTags(['Likes']));
  return undefined;
};

const sendReadReceipt = (body, entryId) => async (dispatch, getState) => {
  const { error } = await dispatch(recordReadReceipt.initiate(body, { track: false }));
  if (error) return error;

  dispatch(removeEntry(entryId));
  // A list that was refetched while the receipt was queued has the previous unread count.
  dispatch(clearUnreadCount(body));
  // If later messages exist, only the server knows how many of them are unread.
  if (selectMatch(getState(), body.conversationId)?.unreadCount > 0) {
    dispatch(invalidateTags(['Matches']));
  }
  return undefined;
};

const SENDERS = {
  like: sendLike,
  message: sendMessage,
  pass: sendPass,
  readReceipt: sendReadReceipt,
};

/** Sends `entry` once. Resolves to the error, or removes the delivered entry. */
export const sendEntry = ({ id, kind, body }) => SENDERS[kind](body, id);

/** Takes an entry that was refused, or that has no retry left, out of the queue. */
export const rejectEntry = (entry, error) => (dispatch) => {
  const { id, kind, body } = entry;
  const needsMemberAction = kind === 'like' || kind === 'message';
  dispatch(needsMemberAction ? failEntry({ entry, error }) : removeEntry(id));

  // The next visit to the chat then queues a new receipt.
  if (kind === 'readReceipt') dispatch(setReadSequence({ ...body, sequence: 0 }));
  if (ACCOUNT_ERROR_CODES.includes(error.code)) dispatch(invalidateTags(['Account']));
  if (error.code === 'not_found') {
    dispatch(body.toUserId ? excludeProfile(body.toUserId) : removeMatch(body.conversationId));
  }
};
