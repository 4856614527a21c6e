import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUpdateAccountMutation } from '../../../api/accountApi';
import { useServices } from '../../../context/ServicesContext';
import useAccount from '../../../state/hooks/useAccount';
import Banner from '../../layout/Banner';
import useOpenLink from '../../layout/hooks/useOpenLink';
import useRequestFeedback from '../../layout/hooks/useRequestFeedback';
import getHiddenReason from '../utils/getHiddenReason';

/** Tells the member why they are absent from feeds. It renders nothing when they are shown. */
const AccountStatusBanner = ({ style }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { links } = useServices();
  const account = useAccount();
  const openLink = useOpenLink();
  const awaitRequest = useRequestFeedback();
  const [updateAccount] = useUpdateAccountMutation();

  switch (getHiddenReason(account)) {
    case 'suspended':
      return (
        <Banner
          tone="warning"
          title={t('notices.suspendedTitle')}
          message={t('notices.suspendedMessage', {
            reason: t(`catalog.reportReasons.${account.statusReason ?? 'other'}`),
          })}
          actionLabel={t('common.contactSupport')}
          onAction={() => openLink(`mailto:${links.supportEmail}`)}
          style={style}
        />
      );
    case 'paused':
      return (
        <Banner
          icon="pause-circle"
          title={t('notices.pausedTitle')}
          message={t('notices.pausedMessage')}
          actionLabel={t('notices.resume')}
          onAction={() => awaitRequest(updateAccount({ paused: false }))}
          style={style}
        />
      );
    case 'photosPending':
      return (
        <Banner
          icon="hourglass"
          title={t('notices.hiddenTitle')}
          message={t('notices.photosPendingMessage')}
          style={style}
        />
      );
    case 'photosNeeded':
      return (
        <Banner
          icon="images"
          title={t('notices.hiddenTitle')}
          message={t('notices.photosNeededMessage')}
          actionLabel={t('notices.addPhotos')}
          onAction={() => navigation.navigate('EditProfile')}
          style={style}
        />
      );
    default:
      return null;
  }
};

export default AccountStatusBanner;
