import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsAppActive } from '../../../state/connectionSlice';
import { selectOpenConversationId } from '../../../state/conversations/conversationsSlice';
import { selectDeviceState } from '../../../state/deviceSlice';
import { selectQueuedSwipes } from '../../../state/outbox/outboxSelectors';
import { refreshPushRegistration, registerPush } from '../utils/pushRegistration';

const selectShouldRequestPush = (state) =>
  !selectDeviceState(state).wasPushRequested &&
  (Boolean(selectOpenConversationId(state)) ||
    selectQueuedSwipes(state).some(({ kind }) => kind === 'like'));

/** Asks for permission at the first like or chat, when the reason for notifications is evident. */
const usePushRegistration = () => {
  const dispatch = useDispatch();
  const isAppActive = useSelector(selectIsAppActive);
  const shouldRequestPush = useSelector(selectShouldRequestPush);

  useEffect(() => {
    if (isAppActive) dispatch(refreshPushRegistration());
  }, [dispatch, isAppActive]);

  useEffect(() => {
    if (shouldRequestPush) dispatch(registerPush());
  }, [dispatch, shouldRequestPush]);
};

export default usePushRegistration;
