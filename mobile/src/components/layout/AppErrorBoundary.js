import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useStyles } from '../../theme';
import EmptyState from './EmptyState';

const CrashScreen = ({ resetErrorBoundary }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <SafeAreaView style={styles.screen}>
      <EmptyState
        icon="cloudy-night"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        actionLabel={t('common.retry')}
        onAction={resetErrorBoundary}
      />
    </SafeAreaView>
  );
};

const AppErrorBoundary = ({ onError, children }) => (
  <ErrorBoundary FallbackComponent={CrashScreen} onError={onError}>
    {children}
  </ErrorBoundary>
);

export default AppErrorBoundary;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.screenBackground },
  });
