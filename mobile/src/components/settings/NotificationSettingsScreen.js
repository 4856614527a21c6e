import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useServices } from '../../context/ServicesContext';
import { selectPushPermission } from '../../state/deviceSlice';
import useAccount from '../../state/hooks/useAccount';
import { useTimeFormat } from '../../utils/timeFormat';
import Banner from '../layout/Banner';
import ListRow from '../layout/ListRow';
import OnlineScreen from '../layout/OnlineScreen';
import RowGroup from '../layout/RowGroup';
import SwitchRow from '../layout/SwitchRow';
import { registerPush } from '../notifications/utils/pushRegistration';
import SettingsSection from './components/SettingsSection';
import useAccountSetting from './hooks/useAccountSetting';
import { NOTIFICATION_KINDS } from './utils/notificationKinds';

const NotificationSettingsScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { openSettings } = useServices();
  const { formatMinuteRange } = useTimeFormat();
  const { activeHours } = useAccount();
  const permission = useSelector(selectPushPermission);
  const [notifications, saveNotifications] = useAccountSetting('notifications');

  const getSwitchProps = (name) => ({
    value: notifications[name],
    onValueChange: (isEnabled) => saveNotifications({ ...notifications, [name]: isEnabled }),
  });

  return (
    <OnlineScreen title={t('settings.notifications')} isScrollable>
      {permission === 'undetermined' && (
        <Banner
          icon="notifications"
          title={t('settings.notificationsOffTitle')}
          message={t('settings.notificationsAskMessage')}
          actionLabel={t('settings.turnOn')}
          onAction={() => dispatch(registerPush())}
        />
      )}
      {permission === 'denied' && (
        <Banner
          tone="warning"
          icon="notifications-off"
          title={t('settings.notificationsOffTitle')}
          message={t('settings.notificationsDeniedMessage')}
          actionLabel={t('common.openSettings')}
          onAction={() => openSettings()}
        />
      )}
      <SettingsSection title={t('settings.notifyAbout')}>
        {NOTIFICATION_KINDS.map(({ name, icon }) => (
          <SwitchRow
            key={name}
            icon={icon}
            title={t(`settings.notificationKinds.${name}`)}
            {...getSwitchProps(name)}
          />
        ))}
      </SettingsSection>
      <RowGroup>
        <SwitchRow
          icon="moon-outline"
          iconColor="premiumText"
          title={t('settings.quietHours')}
          subtitle={t('settings.quietHoursHint')}
          {...getSwitchProps('quietHours')}
        />
        <ListRow
          icon="sunny-outline"
          iconColor="premiumText"
          title={t('settings.activeHours')}
          subtitle={formatMinuteRange(activeHours)}
          onPress={() => navigation.navigate('TimeSettings')}
        />
      </RowGroup>
    </OnlineScreen>
  );
};

export default NotificationSettingsScreen;
