import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../context/DialogContext';

/** Returns a function that resolves to true when the member agrees to lose unsaved edits. */
const useConfirmDiscard = () => {
  const { t } = useTranslation();
  const confirm = useConfirm();

  return () =>
    confirm({
      icon: 'create',
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
};

export default useConfirmDiscard;
