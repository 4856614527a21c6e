import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsAppActive } from '../../../state/connectionSlice';
import { selectOpenConversationId } from '../../../state/conversations/conversationsSlice';
import { selectQueuedSwipes } from '../../../state/outbox/outboxSelectors';
import { refreshPushRegistration, registerPushOnce } from '../utils/pushRegistration';

const selectIsAwaitingReply = (state) =>
  Boolean(selectOpenConversationId(state)) ||
  selectQueuedSwipes(state).some(({ kind }) => kind === 'like');

/** Asks for permission at the first like or chat, when the reason for notifications is evident. */
const usePushRegistration = () => {
  const dispatch = useDispatch();
  const isAppActive = useSelector(selectIsAppActive);
  const isAwaitingReply = useSelector(selectIsAwaitingReply);

  useEffect(() => {
    if (isAppActive) dispatch(refreshPushRegistration());
  }, [dispatch, isAppActive]);

  useEffect(() => {
    if (isAwaitingReply) dispatch(registerPushOnce());
  }, [dispatch, isAwaitingReply]);
};

export default usePushRegistration;
