import { useTranslation } from 'react-i18next';

import { useDecideVerificationMutation } from '../../../api/moderationApi';
import { useConfirm } from '../../../context/DialogContext';
import useRequestFeedback from '../../layout/hooks/useRequestFeedback';
import SectionLabel from '../../layout/SectionLabel';
import EvidencePhotos from './EvidencePhotos';
import ReviewCard from './ReviewCard';

/** @param {{item: import('../../../api/generated/schema').PendingVerification}} props */
const PendingVerificationCard = ({ item: attempt }) => {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const awaitRequest = useRequestFeedback();
  const [decideVerification, decision] = useDecideVerificationMutation();

  const saveDecision = (approved) =>
    awaitRequest(
      decideVerification({ attemptId: attempt.id, approved }),
      t('moderation.decisionSaved'),
    );

  const handleReject = async () => {
    const isConfirmed = await confirm({
      icon: 'close-circle',
      title: t('moderation.rejectVerificationTitle'),
      message: t('moderation.rejectVerificationMessage'),
      confirmLabel: t('moderation.reject'),
      isDestructive: true,
    });
    if (isConfirmed) await saveDecision(false);
  };

  return (
    <ReviewCard
      item={attempt}
      thumbnailUrl={attempt.photos[0]?.thumbnailUrl}
      decision={decision}
      onApprove={() => saveDecision(true)}
      onReject={handleReject}
    >
      <SectionLabel>{t('moderation.selfie')}</SectionLabel>
      <EvidencePhotos photos={attempt.frameUrls.map((url) => ({ url, thumbnailUrl: url }))} />
      <SectionLabel>{t('moderation.profilePhotos')}</SectionLabel>
      <EvidencePhotos photos={attempt.photos} />
    </ReviewCard>
  );
};

export default PendingVerificationCard;
