import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import useAccount from '../../../state/hooks/useAccount';
import ProfileCard from '../../feed/components/ProfileCard';
import buildOwnPublicProfile from '../../profile/utils/buildOwnPublicProfile';
import { calculateAge, isCalendarDate } from '../utils/birthDate';

/** The member's feed card, with the unsaved values of the form behind `control`. */
const DraftProfileCard = ({ control }) => {
  const { i18n } = useTranslation();
  const account = useAccount();
  const values = useWatch({ control });
  // During onboarding, `account.profile` is null.
  const profile = { sourceLanguage: i18n.language, ...account.profile, ...values };
  if (isCalendarDate(values.birthDate)) profile.age = calculateAge(values.birthDate);

  return <ProfileCard profile={buildOwnPublicProfile({ ...account, profile })} />;
};

export default DraftProfileCard;
