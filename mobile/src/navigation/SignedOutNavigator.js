import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';

import BanNoticeScreen from '../components/auth/BanNoticeScreen';
import CodeScreen from '../components/auth/CodeScreen';
import PhoneScreen from '../components/auth/PhoneScreen';
import WelcomeScreen from '../components/auth/WelcomeScreen';
import { selectBanNotice } from '../state/sessionSlice';

const Stack = createNativeStackNavigator();

const SignedOutNavigator = () => {
  const banNotice = useSelector(selectBanNotice);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {banNotice ? (
        <Stack.Screen name="BanNotice" component={BanNoticeScreen} initialParams={banNotice} />
      ) : (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="Phone" component={PhoneScreen} />
          <Stack.Screen name="Code" component={CodeScreen} />
        </>
      )}
    </Stack.Navigator>
  );
};

export default SignedOutNavigator;
