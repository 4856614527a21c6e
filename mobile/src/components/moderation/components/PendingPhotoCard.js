import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDecidePhotoMutation } from '../../../api/moderationApi';
import { useStyles } from '../../../theme';
import ActionSheet from '../../layout/ActionSheet';
import useRequestFeedback from '../../layout/hooks/useRequestFeedback';
import Photo from '../../layout/Photo';
import { formatMemberName } from '../utils/memberNames';
import ReviewCard from './ReviewCard';

const REJECT_REASON_ICONS = {
  inappropriate: 'eye-off-outline',
  no_face: 'scan-outline',
  not_you: 'people-outline',
  too_small: 'contract-outline',
  too_narrow: 'crop-outline',
  blank: 'square-outline',
};

/** @param {{item: import('../../../api/generated/schema').PendingPhoto}} props */
const PendingPhotoCard = ({ item: photo }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const awaitRequest = useRequestFeedback();
  const [decidePhoto, decision] = useDecidePhotoMutation();
  const [isReasonSheetVisible, setIsReasonSheetVisible] = useState(false);

  const saveDecision = (body) =>
    awaitRequest(decidePhoto({ photoId: photo.id, ...body }), t('moderation.decisionSaved'));

  return (
    <ReviewCard
      item={photo}
      thumbnailUrl={photo.thumbnailUrl}
      decision={decision}
      onApprove={() => saveDecision({ approved: true })}
      onReject={() => setIsReasonSheetVisible(true)}
    >
      <Photo
        url={photo.url}
        label={formatMemberName(photo.member, t)}
        requiresAuthorization
        contentFit="contain"
        contentPosition="center"
        style={styles.photo}
      />
      <ActionSheet
        isVisible={isReasonSheetVisible}
        title={t('moderation.rejectPhotoTitle')}
        actions={Object.entries(REJECT_REASON_ICONS).map(([rejectReason, icon]) => ({
          label: t(`moderation.rejectReasons.${rejectReason}`),
          icon,
          onPress: () => saveDecision({ approved: false, rejectReason }),
        }))}
        onClose={() => setIsReasonSheetVisible(false)}
      />
    </ReviewCard>
  );
};

export default PendingPhotoCard;

const createStyles = ({ radii }) =>
  StyleSheet.create({
    photo: { width: '100%', aspectRatio: 1, borderRadius: radii.row },
  });
