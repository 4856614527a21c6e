import ChatScreen from '../components/conversations/ChatScreen';
import MatchScreen from '../components/match/MatchScreen';
import ModerationScreen from '../components/moderation/ModerationScreen';
import ReportDetailScreen from '../components/moderation/ReportDetailScreen';
import PreferencesScreen from '../components/preferences/PreferencesScreen';
import ProfileDetailScreen from '../components/profile/ProfileDetailScreen';
import BlockedMembersScreen from '../components/safety/BlockedMembersScreen';
import EndedMatchesScreen from '../components/safety/EndedMatchesScreen';
import SafetyTipsScreen from '../components/safety/SafetyTipsScreen';
import AccountSettingsScreen from '../components/settings/AccountSettingsScreen';
import DeleteAccountScreen from '../components/settings/DeleteAccountScreen';
import EditProfileScreen from '../components/settings/EditProfileScreen';
import LanguageSettingsScreen from '../components/settings/LanguageSettingsScreen';
import NotificationSettingsScreen from '../components/settings/NotificationSettingsScreen';
import TimeSettingsScreen from '../components/settings/TimeSettingsScreen';
import BoostScreen from '../components/store/BoostScreen';
import StoreScreen from '../components/store/StoreScreen';
import VerificationScreen from '../components/verification/VerificationScreen';
import TabNavigator from './TabNavigator';

/** The props of each stack screen. The first one is the initial route. */
const SIGNED_IN_SCREENS = [
  { name: 'Tabs', component: TabNavigator },
  { name: 'AccountSettings', component: AccountSettingsScreen },
  { name: 'BlockedMembers', component: BlockedMembersScreen },
  { name: 'Boost', component: BoostScreen },
  { name: 'Chat', component: ChatScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
  { name: 'EditProfile', component: EditProfileScreen },
  { name: 'EndedMatches', component: EndedMatchesScreen },
  { name: 'LanguageSettings', component: LanguageSettingsScreen },
  { name: 'Match', component: MatchScreen, options: { animation: 'fade' } },
  { name: 'Moderation', component: ModerationScreen },
  { name: 'NotificationSettings', component: NotificationSettingsScreen },
  {
    name: 'Preferences',
    component: PreferencesScreen,
    // From iOS 26 a swipe anywhere goes back, which would cancel a drag of the age slider.
    options: { fullScreenGestureEnabled: false },
  },
  { name: 'ProfileDetail', component: ProfileDetailScreen },
  { name: 'ReportDetail', component: ReportDetailScreen },
  { name: 'SafetyTips', component: SafetyTipsScreen },
  { name: 'Store', component: StoreScreen },
  { name: 'TimeSettings', component: TimeSettingsScreen },
  { name: 'Verification', component: VerificationScreen },
];

export default SIGNED_IN_SCREENS;
