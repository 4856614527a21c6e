import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useAcknowledgeNoticeMutation } from '../../../api/accountApi';
import { useConfirm } from '../../../context/DialogContext';
import useAccount from '../../../state/hooks/useAccount';

const describeNotice = ({ kind, reportReason, rejectReason }, t) => {
  if (kind === 'warning') {
    const reason = t(`catalog.reportReasons.${reportReason}`);
    return {
      icon: 'warning',
      title: t('notices.warningTitle'),
      message: t('notices.warningMessage', { reason }),
    };
  }
  return {
    icon: 'image',
    title: t('notices.photoRemovedTitle'),
    message: t(`catalog.photoRejectReasons.${rejectReason}`),
  };
};

/** Shows each moderator notice in a dialog. An unacknowledged one returns on the next launch. */
const useAccountNotices = () => {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { notices } = useAccount();
  const [acknowledgeNotice] = useAcknowledgeNoticeMutation();
  const shownIdsRef = useRef(new Set());

  const showNoticeOnce = useEffectEvent(async (notice) => {
    if (shownIdsRef.current.has(notice.id)) return;
    shownIdsRef.current.add(notice.id);
    const isAcknowledged = await confirm({
      ...describeNotice(notice, t),
      confirmLabel: t('notices.acknowledge'),
      isNotice: true,
    });
    if (isAcknowledged) acknowledgeNotice({ noticeId: notice.id });
  });

  useEffect(() => {
    for (const notice of notices) showNoticeOnce(notice);
  }, [notices]);
};

export default useAccountNotices;
