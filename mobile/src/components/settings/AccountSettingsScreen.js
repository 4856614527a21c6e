import { useNavigation } from '@react-navigation/native';
import { formatIncompletePhoneNumber } from 'libphonenumber-js';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import useAccount from '../../state/hooks/useAccount';
import { useTheme } from '../../theme';
import { isolateLeftToRight } from '../../utils/text';
import useOpenLink from '../layout/hooks/useOpenLink';
import LegalLinks from '../layout/LegalLinks';
import ListRow from '../layout/ListRow';
import OnlineScreen from '../layout/OnlineScreen';
import RowGroup from '../layout/RowGroup';
import SwitchRow from '../layout/SwitchRow';
import SettingsSection from './components/SettingsSection';
import useAccountSetting from './hooks/useAccountSetting';
import useDataDownload from './hooks/useDataDownload';
import useSignOut from './hooks/useSignOut';

const ActionRow = ({ isBusy, ...rowProps }) => {
  const { colors } = useTheme();
  const spinner = isBusy && <ActivityIndicator aria-hidden color={colors.accentIcon} />;
  return <ListRow isBusy={isBusy} trailing={spinner} {...rowProps} />;
};

const AccountSettingsScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { links } = useServices();
  const { phone, tier } = useAccount();
  const openLink = useOpenLink();
  const [isPaused, savePaused] = useAccountSetting('paused');
  const { downloadData, isDownloading } = useDataDownload();
  const { confirmSignOut, isSigningOut } = useSignOut();

  return (
    <OnlineScreen title={t('settings.account')} isScrollable>
      <RowGroup>
        <ListRow
          accessible
          icon={phone ? 'call-outline' : 'logo-apple'}
          title={t(phone ? 'settings.phoneNumber' : 'settings.appleSignIn')}
          subtitle={phone && isolateLeftToRight(formatIncompletePhoneNumber(phone))}
        />
        <ListRow
          icon="moon-outline"
          title={t('store.currentPlan', { plan: t(`catalog.tiers.${tier}`) })}
          onPress={() => navigation.navigate('Store')}
        />
        <SwitchRow
          icon="pause-circle-outline"
          title={t('settings.pause')}
          subtitle={t('settings.pauseHint')}
          value={isPaused}
          onValueChange={savePaused}
        />
      </RowGroup>

      <SettingsSection title={t('settings.help')}>
        <ListRow
          icon="shield-checkmark-outline"
          title={t('safety.tips')}
          onPress={() => navigation.navigate('SafetyTips')}
        />
        <ListRow
          icon="heart-dislike-outline"
          title={t('safety.endedMatches')}
          onPress={() => navigation.navigate('EndedMatches')}
        />
        <ListRow
          role="link"
          icon="mail-outline"
          title={t('common.contactSupport')}
          subtitle={links.supportEmail}
          onPress={() => openLink(`mailto:${links.supportEmail}`)}
        />
      </SettingsSection>

      <SettingsSection title={t('settings.yourData')}>
        <ActionRow
          icon="download-outline"
          title={t('settings.download')}
          isBusy={isDownloading}
          onPress={downloadData}
        />
        <ListRow
          icon="trash-outline"
          title={t('settings.deleteAccount')}
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </SettingsSection>

      <RowGroup>
        <ActionRow
          icon="log-out-outline"
          title={t('common.signOut')}
          isBusy={isSigningOut}
          onPress={confirmSignOut}
        />
      </RowGroup>
      <LegalLinks />
    </OnlineScreen>
  );
};

export default AccountSettingsScreen;
