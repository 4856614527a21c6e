import { createNativeStackNavigator } from '@react-navigation/native-stack';

import useRefusedLikeListener from '../components/feed/hooks/useRefusedLikeListener';
import useMatchListener from '../components/match/hooks/useMatchListener';
import useNotificationRouting from '../components/notifications/hooks/useNotificationRouting';
import usePushRegistration from '../components/notifications/hooks/usePushRegistration';
import PreferencesScreen from '../components/preferences/PreferencesScreen';
import useAccountNotices from '../components/safety/hooks/useAccountNotices';
import useTimeZoneOffer from '../components/settings/hooks/useTimeZoneOffer';
import { ReportProvider } from '../context/ReportContext';
import useAccountLanguage from '../i18n/useAccountLanguage';
import accountScreens from './accountScreens';
import conversationScreens from './conversationScreens';
import discoveryScreens from './discoveryScreens';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

const SCREENS = [
  { name: 'Tabs', component: TabNavigator },
  { name: 'Preferences', component: PreferencesScreen },
  ...discoveryScreens,
  ...conversationScreens,
  ...accountScreens,
];

/** The screens and app-wide listeners of a member who has a profile. */
const SignedInNavigator = () => {
  useAccountLanguage();
  useMatchListener();
  useRefusedLikeListener();
  useAccountNotices();
  useNotificationRouting();
  usePushRegistration();
  useTimeZoneOffer();

  return (
    <ReportProvider>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {SCREENS.map((screen) => (
          <Stack.Screen key={screen.name} {...screen} />
        ))}
      </Stack.Navigator>
    </ReportProvider>
  );
};

export default SignedInNavigator;
