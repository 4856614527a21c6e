import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import * as SystemUI from 'expo-system-ui';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectAccount } from '../api/accountApi';
import AccountLoadingScreen from '../components/auth/AccountLoadingScreen';
import useCallReminders from '../components/notifications/hooks/useCallReminders';
import OnboardingScreen from '../components/onboarding/OnboardingScreen';
import useIsRightToLeft from '../i18n/useIsRightToLeft';
import { selectSessionStatus } from '../state/sessionSlice';
import { useStyles, useTheme } from '../theme';
import navigationRef from './navigationRef';
import SignedInNavigator from './SignedInNavigator';
import SignedOutNavigator from './SignedOutNavigator';

const NEW_MEMBER_STATE = { routes: [{ name: 'Tabs' }, { name: 'Preferences' }] };

/** Returns 'restoring', 'signedOut', 'loadingAccount', 'onboarding' or 'signedIn'. */
const selectPhase = (state) => {
  const sessionStatus = selectSessionStatus(state);
  if (sessionStatus !== 'signedIn') return sessionStatus;
  const account = selectAccount(state);
  if (!account) return 'loadingAccount';
  return account.profile ? 'signedIn' : 'onboarding';
};

const buildNavigationTheme = ({ colors, isDark }) => ({
  ...DefaultTheme,
  dark: isDark,
  colors: { ...DefaultTheme.colors, background: colors.screenBackground },
});

/** Calls `onReady` once it is known which screen comes first. */
const RootNavigator = ({ onReady }) => {
  const theme = useTheme();
  const styles = useStyles(createStyles);
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  const direction = useIsRightToLeft() ? 'rtl' : 'ltr';
  const phase = useSelector(selectPhase);
  const isReady = phase !== 'restoring';
  useCallReminders();

  const [isNewMember, setIsNewMember] = useState(false);
  if (phase === 'onboarding' && !isNewMember) setIsNewMember(true);
  if (phase === 'signedOut' && isNewMember) setIsNewMember(false);

  useEffect(() => {
    if (isReady) onReady();
  }, [isReady, onReady]);

  useEffect(() => {
    SystemUI.setBackgroundColorAsync(theme.colors.screenBackground);
  }, [theme]);

  return (
    <View style={styles.root}>
      <NavigationContainer
        key={phase}
        ref={navigationRef}
        initialState={isNewMember ? NEW_MEMBER_STATE : undefined}
        theme={navigationTheme}
        direction={direction}
        documentTitle={{ enabled: false }}
      >
        {phase === 'signedOut' && <SignedOutNavigator />}
        {phase === 'loadingAccount' && <AccountLoadingScreen />}
        {phase === 'onboarding' && <OnboardingScreen />}
        {phase === 'signedIn' && <SignedInNavigator />}
      </NavigationContainer>
    </View>
  );
};

export default RootNavigator;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    root: { flex: 1, backgroundColor: colors.screenBackground },
  });
