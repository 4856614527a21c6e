import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import useAccount from '../../../state/hooks/useAccount';
import ProfileCard from '../../feed/components/ProfileCard';
import Sheet from '../../layout/Sheet';
import buildOwnPublicProfile from '../../profile/utils/buildOwnPublicProfile';
import { calculateAge, isCalendarDate } from '../../profileForm/utils/birthDate';

const DraftProfileCard = ({ control }) => {
  const account = useAccount();
  const draft = useWatch({ control });
  const age = isCalendarDate(draft.birthDate) ? calculateAge(draft.birthDate) : account.profile.age;
  const profile = { ...account.profile, ...draft, age };
  return <ProfileCard profile={buildOwnPublicProfile({ ...account, profile })} />;
};

/** The member's feed card, with the unsaved edits of the form behind `control`. */
const ProfilePreviewSheet = ({ control, isVisible, onClose }) => {
  const { t } = useTranslation();

  return (
    <Sheet
      isVisible={isVisible}
      title={t('settings.preview')}
      subtitle={t('settings.previewHint')}
      hasList
      onClose={onClose}
    >
      <DraftProfileCard control={control} />
    </Sheet>
  );
};

export default ProfilePreviewSheet;
