import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import useFeed from '../../state/hooks/useFeed';
import Button from '../layout/Button';
import EmptyState from '../layout/EmptyState';
import ErrorState from '../layout/ErrorState';
import Screen from '../layout/Screen';
import AccountStatusBanner from '../safety/components/AccountStatusBanner';
import FeedHeader from './components/FeedHeader';
import FeedSkeleton from './components/FeedSkeleton';
import SwipeDeck from './components/SwipeDeck';

const FeedScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { items, isLoading, error, refetch } = useFeed();

  const renderFallback = () => {
    if (isLoading) return <FeedSkeleton />;
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    return (
      <EmptyState
        icon="earth"
        title={t('feed.emptyTitle')}
        actionLabel={t('feed.openPreferences')}
        onAction={() => navigation.navigate('Preferences')}
      >
        <Button variant="text" label={t('feed.checkAgain')} onPress={() => refetch()} />
      </EmptyState>
    );
  };

  return (
    <Screen header={<FeedHeader />} isPadded={false} contentStyle={styles.content}>
      <AccountStatusBanner style={styles.banner} />
      <SwipeDeck profiles={items} fallback={renderFallback()} />
    </Screen>
  );
};

export default FeedScreen;

const styles = StyleSheet.create({
  // A dragged card passes over the header.
  content: { zIndex: 2 },
  banner: { marginHorizontal: 16, marginBottom: 8 },
});
