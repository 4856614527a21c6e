import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectIsOffline } from '../../../state/connectionSlice';
import useAnnouncement from './useAnnouncement';

/** Call it once, above the screens: every mounted screen has its own `OfflineBanner`. */
const useOfflineAnnouncement = () => {
  const { t } = useTranslation();
  const isOffline = useSelector(selectIsOffline);
  useAnnouncement(isOffline && t('common.offline'));
};

export default useOfflineAnnouncement;
