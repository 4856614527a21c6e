import { createNativeStackNavigator } from '@react-navigation/native-stack';

import useRefusedLikeListener from '../components/feed/hooks/useRefusedLikeListener';
import useOfflineAnnouncement from '../components/layout/hooks/useOfflineAnnouncement';
import useMatchListener from '../components/match/hooks/useMatchListener';
import useNotificationRouting from '../components/notifications/hooks/useNotificationRouting';
import usePushRegistration from '../components/notifications/hooks/usePushRegistration';
import useAccountNotices from '../components/safety/hooks/useAccountNotices';
import useTimeZoneOffer from '../components/settings/hooks/useTimeZoneOffer';
import { ReportProvider } from '../context/ReportContext';
import useAccountLanguage from '../i18n/useAccountLanguage';
import SIGNED_IN_SCREENS from './signedInScreens';

const Stack = createNativeStackNavigator();

/** The screens and app-wide listeners of a member who has a profile. */
const SignedInNavigator = () => {
  useAccountLanguage();
  useMatchListener();
  useRefusedLikeListener();
  useAccountNotices();
  useNotificationRouting();
  useOfflineAnnouncement();
  usePushRegistration();
  useTimeZoneOffer();

  return (
    <ReportProvider>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {SIGNED_IN_SCREENS.map((screen) => (
          <Stack.Screen key={screen.name} {...screen} />
        ))}
      </Stack.Navigator>
    </ReportProvider>
  );
};

export default SignedInNavigator;
