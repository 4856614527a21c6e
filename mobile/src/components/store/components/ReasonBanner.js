import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import useServerNow from '../../../state/hooks/useServerNow';
import { selectAllowance } from '../../../state/outbox';
import { useTimeFormat } from '../../../utils/timeFormat';
import Banner from '../../layout/Banner';
import { CONSUMABLES } from '../utils/products';

/** Says which empty balance opened the Store, for as long as it is empty. */
const ReasonBanner = ({ reason }) => {
  const { t } = useTranslation();
  const now = useServerNow();
  const allowance = useSelector(selectAllowance);
  const { formatTimeUntil } = useTimeFormat();
  const { likesRemaining, likesResetAt } = allowance;

  if (reason === 'likes' && likesRemaining === 0 && Date.parse(likesResetAt) > now) {
    return (
      <Banner
        icon="time"
        title={t('store.reasons.likesTitle')}
        message={t('store.reasons.likesMessage', { duration: formatTimeUntil(likesResetAt, now) })}
      />
    );
  }

  const consumable = CONSUMABLES.find(({ kind }) => kind === reason);
  if (!consumable || allowance[consumable.balanceField] > 0) return null;
  return <Banner icon={consumable.icon} title={t(`store.reasons.${reason}Title`)} />;
};

export default ReasonBanner;
