import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateBlockMutation } from '../../../api/safetyApi';
import { useConfirm } from '../../../context/DialogContext';
import { useReportMember } from '../../../context/ReportContext';
import useRequestFeedback from '../../layout/hooks/useRequestFeedback';

/** Both actions ask the member first, show their outcome, and resolve to true when saved. */
const useSafetyActions = () => {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const awaitRequest = useRequestFeedback();
  const reportMember = useReportMember();
  const [createBlock] = useCreateBlockMutation();

  const blockMember = useCallback(
    async ({ userId, name }) => {
      const isConfirmed = await confirm({
        icon: 'ban',
        title: t('safety.blockTitle', { name }),
        message: t('safety.blockMessage'),
        confirmLabel: t('safety.block'),
        isDestructive: true,
      });
      if (!isConfirmed) return false;
      return awaitRequest(createBlock({ blockedId: userId }), t('safety.blocked', { name }));
    },
    [awaitRequest, confirm, createBlock, t],
  );

  return { reportMember, blockMember };
};

export default useSafetyActions;
