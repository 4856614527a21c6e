import ModerationScreen from '../components/moderation/ModerationScreen';
import ReportDetailScreen from '../components/moderation/ReportDetailScreen';
import BlockedMembersScreen from '../components/safety/BlockedMembersScreen';
import EndedMatchesScreen from '../components/safety/EndedMatchesScreen';
import SafetyTipsScreen from '../components/safety/SafetyTipsScreen';
import AccountSettingsScreen from '../components/settings/AccountSettingsScreen';
import DeleteAccountScreen from '../components/settings/DeleteAccountScreen';
import EditProfileScreen from '../components/settings/EditProfileScreen';
import LanguageSettingsScreen from '../components/settings/LanguageSettingsScreen';
import NotificationSettingsScreen from '../components/settings/NotificationSettingsScreen';
import TimeSettingsScreen from '../components/settings/TimeSettingsScreen';
import VerificationScreen from '../components/verification/VerificationScreen';

const accountScreens = [
  { name: 'AccountSettings', component: AccountSettingsScreen },
  { name: 'BlockedMembers', component: BlockedMembersScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
  { name: 'EditProfile', component: EditProfileScreen },
  { name: 'EndedMatches', component: EndedMatchesScreen },
  { name: 'LanguageSettings', component: LanguageSettingsScreen },
  { name: 'Moderation', component: ModerationScreen },
  { name: 'NotificationSettings', component: NotificationSettingsScreen },
  { name: 'ReportDetail', component: ReportDetailScreen },
  { name: 'SafetyTips', component: SafetyTipsScreen },
  { name: 'TimeSettings', component: TimeSettingsScreen },
  { name: 'Verification', component: VerificationScreen },
];

export default accountScreens;
