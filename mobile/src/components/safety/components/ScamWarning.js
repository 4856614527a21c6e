import { useTranslation } from 'react-i18next';

import Banner from '../../layout/Banner';

/** Shown to the recipient of a message or like comment that contains payment details. */
const ScamWarning = ({ onReport, style }) => {
  const { t } = useTranslation();

  return (
    <Banner
      tone="warning"
      icon="shield-half"
      message={t('safety.scamWarning')}
      actionLabel={t('safety.report')}
      onAction={() => onReport()}
      style={style}
    />
  );
};

export default ScamWarning;
