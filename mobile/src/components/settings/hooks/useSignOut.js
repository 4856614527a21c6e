import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useConfirm } from '../../../context/DialogContext';
import { selectFailedEntries, selectQueuedEntries } from '../../../state/outbox/outboxSlice';
import { endSession } from '../../../state/sessionThunks';

const selectHasUnsentEntries = (state) =>
  [...selectQueuedEntries(state), ...selectFailedEntries(state)].some(
    ({ kind }) => kind === 'like' || kind === 'message',
  );

/** `confirmSignOut` asks first, and warns when signing out would erase unsent likes or messages. */
const useSignOut = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const hasUnsentEntries = useSelector(selectHasUnsentEntries);
  const [isSigningOut, setIsSigningOut] = useState(false);

  const confirmSignOut = async () => {
    const isConfirmed = await confirm({
      icon: 'log-out',
      title: t('settings.signOutTitle'),
      message: t(hasUnsentEntries ? 'settings.signOutUnsentMessage' : 'settings.signOutMessage'),
      confirmLabel: t('common.signOut'),
      isDestructive: hasUnsentEntries,
    });
    if (!isConfirmed) return;
    setIsSigningOut(true);
    await dispatch(endSession());
  };

  return { confirmSignOut, isSigningOut };
};

export default useSignOut;
