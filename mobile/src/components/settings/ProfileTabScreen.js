import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { getNativeLanguageName } from '../../i18n/displayNames';
import { selectPushPermission } from '../../state/deviceSlice';
import useAccount from '../../state/hooks/useAccount';
import { getTimeZoneCity } from '../../utils/timeZones';
import ListRow from '../layout/ListRow';
import RowGroup from '../layout/RowGroup';
import Screen from '../layout/Screen';
import AccountStatusBanner from '../safety/components/AccountStatusBanner';
import VerificationRow from '../verification/components/VerificationRow';
import BalanceTiles from './components/BalanceTiles';
import ProfileSummary from './components/ProfileSummary';
import SettingsSection from './components/SettingsSection';
import { NOTIFICATION_KINDS } from './utils/notificationKinds';

const ProfileTabScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { language, notifications, preferences, profile, role, timeZone } = useAccount();
  const isPushGranted = useSelector(selectPushPermission) === 'granted';
  const isAnyKindEnabled = NOTIFICATION_KINDS.some(({ name }) => notifications[name]);

  return (
    <Screen isScrollable>
      <ProfileSummary />
      <AccountStatusBanner />
      {role === 'moderator' && (
        <RowGroup>
          <ListRow
            icon="file-tray-full"
            iconColor="premiumText"
            title={t('moderation.title')}
            onPress={() => navigation.navigate('Moderation')}
          />
        </RowGroup>
      )}
      <VerificationRow status={profile.verificationStatus} />
      <BalanceTiles />
      <SettingsSection title={t('settings.title')}>
        <ListRow
          icon="options-outline"
          title={t('preferences.title')}
          value={t('settings.countryCount', { count: preferences.countries.length })}
          onPress={() => navigation.navigate('Preferences')}
        />
        <ListRow
          icon="language-outline"
          title={t('settings.language')}
          value={getNativeLanguageName(language)}
          onPress={() => navigation.navigate('LanguageSettings')}
        />
        <ListRow
          icon="time-outline"
          title={t('settings.time')}
          value={getTimeZoneCity(timeZone)}
          onPress={() => navigation.navigate('TimeSettings')}
        />
        <ListRow
          icon="notifications-outline"
          title={t('settings.notifications')}
          value={t(isPushGranted && isAnyKindEnabled ? 'settings.on' : 'settings.off')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <ListRow
          icon="ban-outline"
          title={t('safety.blockedPeople')}
          onPress={() => navigation.navigate('BlockedMembers')}
        />
        <ListRow
          icon="person-circle-outline"
          title={t('settings.account')}
          onPress={() => navigation.navigate('AccountSettings')}
        />
      </SettingsSection>
    </Screen>
  );
};

export default ProfileTabScreen;
