import { useTranslation } from 'react-i18next';

import IconCaption from '../../layout/IconCaption';

const ICONS = { pending: 'ellipsis-horizontal', failed: 'refresh', done: 'language' };

/** The line under a text that gives its translation `status`. `doneLabel` is for a finished one. */
const TranslationTag = ({ status, doneLabel, color }) => {
  const { t } = useTranslation();
  if (status === 'skipped') return null;

  const labels = {
    pending: t('translation.translating'),
    failed: t('translation.failed'),
    done: doneLabel,
  };
  return <IconCaption icon={ICONS[status]} label={labels[status]} color={color} isStrong />;
};

export default TranslationTag;
