import { useTranslation } from 'react-i18next';

import IconCaption from '../../layout/IconCaption';

const ICONS = { pending: 'ellipsis-horizontal', failed: 'refresh', done: 'language' };

/** Returns undefined for a text that needs no translation. */
export const getTranslationTagLabel = (t, status, doneLabel) =>
  ({ pending: t('translation.translating'), failed: t('translation.failed'), done: doneLabel })[
    status
  ];

/** The line under a text that gives its translation `status`. `doneLabel` is for a finished one. */
const TranslationTag = ({ status, doneLabel, color }) => {
  const { t } = useTranslation();
  const label = getTranslationTagLabel(t, status, doneLabel);
  return label ? <IconCaption icon={ICONS[status]} label={label} color={color} isStrong /> : null;
};

export default TranslationTag;
