import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import useAccount from '../../../state/hooks/useAccount';
import { hasEnoughApprovedPhotos } from '../../../utils/photos';
import Button from '../../layout/Button';
import EmptyState from '../../layout/EmptyState';
import useAnnouncement from '../../layout/hooks/useAnnouncement';
import BadgedPortrait from './BadgedPortrait';
import VerificationIntro from './VerificationIntro';

const StatusPortrait = ({ size }) => (
  <BadgedPortrait size={size} status={useAccount().profile.verificationStatus} />
);

/** The member's verification status, with the action that follows from it. */
const VerificationOverview = ({ onStart }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const status = account.profile.verificationStatus;
  const title = t(`verification.${status}.title`);
  useAnnouncement(status === 'none' ? null : title);

  const handleEditProfile = () => navigation.navigate('EditProfile');

  if (status === 'verified' || status === 'pending') {
    return (
      <EmptyState
        Illustration={StatusPortrait}
        title={title}
        message={t(`verification.${status}.message`)}
        actionLabel={t('common.done')}
        onAction={navigation.goBack}
      />
    );
  }
  if (!hasEnoughApprovedPhotos(account)) {
    return (
      <EmptyState
        icon="images"
        title={t('verification.photosNeededTitle')}
        message={t('verification.photosNeededMessage')}
        actionLabel={t('settings.editProfile')}
        onAction={handleEditProfile}
      />
    );
  }
  if (status === 'failed') {
    return (
      <EmptyState
        Illustration={StatusPortrait}
        title={title}
        message={t('verification.failed.message')}
        actionLabel={t('verification.tryAgain')}
        onAction={onStart}
      >
        <Button label={t('settings.editProfile')} variant="text" onPress={handleEditProfile} />
      </EmptyState>
    );
  }
  return <VerificationIntro onAgree={onStart} />;
};

export default VerificationOverview;
