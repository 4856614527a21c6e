import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { getNativeLanguageName, getTimeZoneCity } from '../../i18n/displayNames';
import { selectPushPermission } from '../../state/deviceSlice';
import useAccount from '../../state/hooks/useAccount';
import useIsCompactLayout from '../layout/hooks/useIsCompactLayout';
import ListRow from '../layout/ListRow';
import RowGroup from '../layout/RowGroup';
import Screen from '../layout/Screen';
import AccountStatusBanner from '../safety/components/AccountStatusBanner';
import VerificationRow from '../verification/components/VerificationRow';
import BalanceTiles from './components/BalanceTiles';
import ProfileSummary from './components/ProfileSummary';
import SettingsSection from './components/SettingsSection';
import { NOTIFICATION_KINDS } from './utils/notificationKinds';

const SettingRow = ({ value, screenName, ...rowProps }) => {
  const navigation = useNavigation();
  // Beside the title, the value would leave too little width on a small screen or with large text.
  const valueProps = useIsCompactLayout() ? { subtitle: value } : { value };
  return <ListRow onPress={() => navigation.navigate(screenName)} {...valueProps} {...rowProps} />;
};

const ProfileTabScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { language, notifications, preferences, profile, role, timeZone } = useAccount();
  const isPushGranted = useSelector(selectPushPermission) === 'granted';
  const isAnyKindEnabled = NOTIFICATION_KINDS.some(({ name }) => notifications[name]);

  return (
    <Screen isScrollable header={<View style={styles.topMargin} />}>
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
        <SettingRow
          icon="options-outline"
          title={t('preferences.title')}
          value={t('settings.countryCount', { count: preferences.countries.length })}
          screenName="Preferences"
        />
        <SettingRow
          icon="language-outline"
          title={t('settings.language')}
          value={getNativeLanguageName(language)}
          screenName="LanguageSettings"
        />
        <SettingRow
          icon="time-outline"
          title={t('settings.time')}
          value={getTimeZoneCity(timeZone)}
          screenName="TimeSettings"
        />
        <SettingRow
          icon="notifications-outline"
          title={t('settings.notifications')}
          value={t(isPushGranted && isAnyKindEnabled ? 'settings.on' : 'settings.off')}
          screenName="NotificationSettings"
        />
        <SettingRow
          icon="ban-outline"
          title={t('safety.blockedPeople')}
          screenName="BlockedMembers"
        />
        <SettingRow
          icon="person-circle-outline"
          title={t('settings.account')}
          screenName="AccountSettings"
        />
      </SettingsSection>
    </Screen>
  );
};

export default ProfileTabScreen;

const styles = StyleSheet.create({
  topMargin: { height: 8 },
});
