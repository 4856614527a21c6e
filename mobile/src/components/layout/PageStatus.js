import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '../../theme';
import Button from './Button';

/** The end of a paged list: a spinner while the next page loads, or Retry after it failed. */
const PageStatus = ({ isLoading, error, onRetry }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (isLoading) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.accentIcon}
        style={styles.spinner}
      />
    );
  }
  if (!error) return null;
  return (
    <Button
      label={t('matches.loadMore')}
      icon="refresh"
      variant="text"
      isCompact
      onPress={onRetry}
    />
  );
};

export default PageStatus;

const styles = StyleSheet.create({
  spinner: { padding: 12 },
});
