import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import useLikes from '../../state/hooks/useLikes';
import useSwipeActions from '../feed/hooks/useSwipeActions';
import AppRefreshControl from '../layout/AppRefreshControl';
import EmptyState from '../layout/EmptyState';
import ErrorState from '../layout/ErrorState';
import PageStatus from '../layout/PageStatus';
import Screen from '../layout/Screen';
import ScreenHeader from '../layout/ScreenHeader';
import TileGridSkeleton from '../profile/components/TileGridSkeleton';
import BlurredLikeCard from './components/BlurredLikeCard';
import LikeCard from './components/LikeCard';
import UpgradePrompt from './components/UpgradePrompt';

const LikesScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { submitSwipe } = useSwipeActions();
  const {
    items,
    totalCount,
    isLoading,
    error,
    refetch,
    hasNextPage,
    fetchNextPage,
    isFetchingNextPage,
    handleEndReached,
  } = useLikes();

  const hasLikes = items.length > 0;
  // The items decide this, because the tier changes before the list has been refetched.
  const isBlurred = hasLikes && !items[0].profile;
  const isPageExhausted = !hasLikes && hasNextPage && !error;

  useEffect(() => {
    if (isPageExhausted) fetchNextPage();
  }, [fetchNextPage, isPageExhausted]);

  const handleUpgrade = () => navigation.navigate('Store', { reason: 'seeLikes' });

  const renderLike = ({ item }) =>
    item.profile ? (
      <LikeCard like={item} onSwipe={submitSwipe} />
    ) : (
      <BlurredLikeCard like={item} onPress={handleUpgrade} />
    );

  const renderContent = () => {
    if (hasLikes) {
      const columnCount = isBlurred ? 2 : 1;
      return (
        <FlatList
          key={columnCount}
          numColumns={columnCount}
          data={items}
          keyExtractor={({ id }, index) => id ?? String(index)}
          renderItem={renderLike}
          onEndReached={handleEndReached}
          ListFooterComponent={
            <PageStatus
              isLoading={isFetchingNextPage}
              error={hasNextPage && error}
              onRetry={fetchNextPage}
            />
          }
          refreshControl={<AppRefreshControl onRefresh={refetch} />}
          contentContainerStyle={styles.list}
        />
      );
    }
    if (isLoading || isPageExhausted) return <TileGridSkeleton tileHeight={196} />;
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    return (
      <EmptyState
        icon="heart"
        title={t('likes.emptyTitle')}
        message={t('likes.emptyMessage')}
        actionLabel={t('boost.activate')}
        onAction={() => navigation.navigate('Boost')}
      />
    );
  };

  return (
    <Screen
      isPadded={false}
      header={
        <ScreenHeader
          isLarge
          title={hasLikes ? t('likes.title', { count: totalCount }) : t('navigation.likes')}
          subtitle={hasLikes && !isBlurred && t('likes.subtitle')}
        />
      }
      footer={isBlurred && <UpgradePrompt onUpgrade={handleUpgrade} />}
    >
      {renderContent()}
    </Screen>
  );
};

export default LikesScreen;

const styles = StyleSheet.create({
  list: { paddingHorizontal: 14, paddingBottom: 14 },
});
