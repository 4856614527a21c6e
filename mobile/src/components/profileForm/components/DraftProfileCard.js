import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import useAccount from '../../../state/hooks/useAccount';
import MemberCard from '../../feed/components/MemberCard';
import buildOwnPublicProfile from '../../profile/utils/buildOwnPublicProfile';
import { countFullYears, isCalendarDate } from '../utils/birthDate';

/** The member's feed card, with the unsaved values of the form behind `control`. */
const DraftProfileCard = ({ control }) => {
  const { i18n } = useTranslation();
  const account = useAccount();
  const values = useWatch({ control });
  // During onboarding, `account.profile` is null.
  const profile = { sourceLanguage: i18n.language, ...account.profile, ...values };
  if (isCalendarDate(values.birthDate)) profile.age = countFullYears(values.birthDate);

  return <MemberCard profile={buildOwnPublicProfile({ ...account, profile })} />;
};

export default DraftProfileCard;
