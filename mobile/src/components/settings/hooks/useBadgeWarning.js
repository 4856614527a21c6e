import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../../context/DialogContext';
import useAccount from '../../../state/hooks/useAccount';

/** Returns `confirmPhotoChange`, which asks when a change would void a badge or a pending scan. */
const useBadgeWarning = () => {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { verificationStatus } = useAccount().profile;

  return async () => {
    if (verificationStatus !== 'verified' && verificationStatus !== 'pending') return true;
    return confirm({
      icon: 'shield-half',
      title: t('settings.badgeWarningTitle'),
      message: t('settings.badgeWarningMessage'),
      confirmLabel: t('common.continue'),
    });
  };
};

export default useBadgeWarning;
