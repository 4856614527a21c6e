import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectIsSocketUnavailable } from '../../../state/connectionSlice';
import Banner from '../../layout/Banner';
import OfflineBanner from '../../layout/OfflineBanner';

/** Says why messages are not sent: the app is offline, or only its socket cannot connect. */
const ConnectionBanner = ({ style }) => {
  const { t } = useTranslation();
  const isSocketUnavailable = useSelector(selectIsSocketUnavailable);

  return isSocketUnavailable ? (
    <Banner tone="error" message={t('chat.cannotConnect')} style={style} />
  ) : (
    <OfflineBanner style={style} />
  );
};

export default ConnectionBanner;
