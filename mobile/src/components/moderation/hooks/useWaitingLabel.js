import { useTranslation } from 'react-i18next';

import useServerNow from '../../../state/hooks/useServerNow';
import { useTimeFormat } from '../../../utils/timeFormat';
import { MINUTE_MS } from '../../../utils/timeZones';

/** Returns "Waiting 40 min", or whole hours from one hour on. */
const useWaitingLabel = (createdAt) => {
  const { t } = useTranslation();
  const { formatDuration } = useTimeFormat();
  const now = useServerNow();
  const minutes = Math.max(1, Math.floor((now - Date.parse(createdAt)) / MINUTE_MS));
  const roundedMinutes = minutes < 60 ? minutes : minutes - (minutes % 60);
  return t('moderation.waiting', { duration: formatDuration(roundedMinutes) });
};

export default useWaitingLabel;
