import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../../i18n/errorMessages';
import Banner from '../../layout/Banner';
import useAnnouncement from '../../layout/hooks/useAnnouncement';

const TONES = {
  cancelled: 'info',
  failed: 'warning',
  refused: 'warning',
  restored: 'success',
  nothingToRestore: 'info',
  restoreFailed: 'warning',
};

export const hasOutcomeBanner = (outcome) => outcome?.status in TONES;

/** The result of a restore, or of a purchase that granted nothing. */
const OutcomeBanner = ({ outcome: { status, error } }) => {
  const { t } = useTranslation();
  const message = error ? getErrorMessage(error) : t(`store.outcomes.${status}`);
  useAnnouncement(message);

  return <Banner tone={TONES[status]} message={message} />;
};

export default OutcomeBanner;
