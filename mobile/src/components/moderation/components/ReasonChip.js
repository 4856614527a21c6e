import { useTranslation } from 'react-i18next';

import Chip from '../../layout/Chip';

/** An underage report stands out, because it is the most urgent. */
const ReasonChip = ({ reason }) => {
  const { t } = useTranslation();
  const isUrgent = reason === 'underage';

  return (
    <Chip
      label={t(`catalog.reportReasons.${reason}`)}
      icon={isUrgent ? 'alert-circle' : undefined}
      variant={isUrgent ? 'primary' : 'tinted'}
    />
  );
};

export default ReasonChip;
