import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { useGetAccountQuery } from '../../api/accountApi';
import { endSession } from '../../state/sessionThunks';
import { useStyles, useTheme } from '../../theme';
import Button from '../layout/Button';
import ErrorState from '../layout/ErrorState';
import Logo from '../layout/Logo';
import Screen from '../layout/Screen';

/** Continues the splash screen while a signed-in member's account is not yet cached. */
const AccountLoadingScreen = () => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const dispatch = useDispatch();
  const { error, isFetching, refetch } = useGetAccountQuery();

  if (error) {
    return (
      <Screen offlineMessage={t('common.offlineConnect')}>
        <ErrorState error={error} isBusy={isFetching} onRetry={refetch}>
          <Button
            label={t('common.signOut')}
            variant="text"
            onPress={() => dispatch(endSession())}
          />
        </ErrorState>
      </Screen>
    );
  }
  return (
    <View style={styles.splash}>
      <StatusBar style="light" />
      <Logo size={120} isOnGradient />
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.onFill}
        style={styles.indicator}
      />
    </View>
  );
};

export default AccountLoadingScreen;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    splash: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.nightSky,
    },
    indicator: { position: 'absolute', bottom: '28%' },
  });
