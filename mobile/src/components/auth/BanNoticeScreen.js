import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { dismissBanNotice } from '../../state/sessionSlice';
import Button from '../layout/Button';
import EmptyState from '../layout/EmptyState';
import useOpenLink from '../layout/hooks/useOpenLink';
import Screen from '../layout/Screen';

const BanNoticeScreen = () => {
  const { t } = useTranslation();
  const { banReason, supportEmail } = useRoute().params;
  const dispatch = useDispatch();
  const openLink = useOpenLink();

  return (
    <Screen offlineMessage={t('common.offlineConnect')}>
      <EmptyState
        icon="hand-left"
        title={t('auth.bannedTitle')}
        message={t('auth.bannedMessage', {
          reason: t(`catalog.reportReasons.${banReason ?? 'other'}`),
          email: supportEmail,
        })}
        actionLabel={t('common.contactSupport')}
        onAction={() => openLink(`mailto:${supportEmail}`)}
      >
        <Button
          label={t('common.close')}
          variant="text"
          onPress={() => dispatch(dismissBanNotice())}
        />
      </EmptyState>
    </Screen>
  );
};

export default BanNoticeScreen;
