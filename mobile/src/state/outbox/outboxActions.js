import uuid from 'react-native-uuid';

import { selectClockOffset } from '../clockSlice';
import { selectQueuedSwipes } from './outboxSelectors';
import { queueEntry } from './outboxSlice';

const queueSwipe = (kind, profile, fields) => (dispatch, getState) => {
  const toUserId = profile.userId;
  const isQueued = selectQueuedSwipes(getState()).some(({ body }) => body.toUserId === toUserId);
  if (isQueued) return;
  const body = { toUserId, ...fields };
  dispatch(queueEntry({ id: uuid.v4(), kind, queueKey: 'swipes', body, profile }));
};

export const queueLike = ({ profile, comment, priority = false }) =>
  queueSwipe('like', profile, { comment: comment?.trim() || null, priority });

export const queuePass = ({ profile }) => queueSwipe('pass', profile);

export const queueMessage =
  ({ conversationId, text, language }) =>
  (dispatch, getState) => {
    const id = uuid.v4();
    dispatch(
      queueEntry({
        id,
        kind: 'message',
        queueKey: `messages:${conversationId}`,
        body: { id, conversationId, text, language },
        createdAt: new Date(Date.now() + selectClockOffset(getState())).toISOString(),
      }),
    );
  };

/** @param {{conversationId: string, sequence: number}} receipt */
export const queueReadReceipt = (receipt) =>
  queueEntry({ id: uuid.v4(), kind: 'readReceipt', queueKey: 'readReceipts', body: receipt });
