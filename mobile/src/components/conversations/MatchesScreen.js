import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import useMatchList from '../../state/hooks/useMatchList';
import useServerNow from '../../state/hooks/useServerNow';
import { useStyles } from '../../theme';
import AppRefreshControl from '../layout/AppRefreshControl';
import EmptyState from '../layout/EmptyState';
import ErrorState from '../layout/ErrorState';
import PageStatus from '../layout/PageStatus';
import Screen from '../layout/Screen';
import ScreenHeader from '../layout/ScreenHeader';
import SectionLabel from '../layout/SectionLabel';
import ConversationRow from './components/ConversationRow';
import MatchesSkeleton from './components/MatchesSkeleton';
import NewMatchesRow from './components/NewMatchesRow';
import { findNextCall } from './utils/callTimes';

const MatchesScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const now = useServerNow();
  const matches = useMatchList();
  const { items, error, isLoading, refetch, fetchNextPage, upcomingCalls } = matches;
  const newMatches = items.filter((match) => !match.lastMessage);
  const conversations = items.filter((match) => match.lastMessage);

  const handleOpenChat = useCallback(
    ({ conversationId }) => navigation.navigate('Chat', { conversationId }),
    [navigation],
  );

  const renderContent = () => {
    if (isLoading) return <MatchesSkeleton />;
    if (items.length === 0 && error) return <ErrorState error={error} onRetry={refetch} />;
    if (items.length === 0) {
      return (
        <EmptyState
          icon="chatbubbles"
          title={t('matches.emptyTitle')}
          message={t('matches.emptyMessage')}
          actionLabel={t('matches.emptyAction')}
          onAction={() => navigation.navigate('Feed')}
        />
      );
    }
    return (
      <FlatList
        data={conversations}
        renderItem={({ item: match }) => (
          <ConversationRow
            match={match}
            nextCall={findNextCall(upcomingCalls, match.conversationId, now)}
            now={now}
            onPress={handleOpenChat}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <NewMatchesRow
              matches={newMatches}
              onPress={handleOpenChat}
              onEndReached={matches.handleEndReached}
            />
            {conversations.length > 0 && <SectionLabel>{t('matches.messages')}</SectionLabel>}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="chatbubble-ellipses"
            title={t('matches.noMessagesTitle')}
            message={t('chat.emptyTranslated')}
            actionLabel={t('matches.writeTo', { name: items[0].profile.name })}
            onAction={() => handleOpenChat(items[0])}
          />
        }
        ListFooterComponent={
          <PageStatus
            isLoading={matches.isFetchingNextPage}
            error={matches.hasNextPage && error}
            onRetry={fetchNextPage}
          />
        }
        refreshControl={<AppRefreshControl onRefresh={refetch} />}
        onEndReached={matches.handleEndReached}
        onEndReachedThreshold={0.5}
        contentContainerStyle={styles.list}
      />
    );
  };

  return (
    <Screen header={<ScreenHeader title={t('navigation.matches')} isLarge />} isPadded={false}>
      {renderContent()}
    </Screen>
  );
};

export default MatchesScreen;

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    list: { flexGrow: 1, gap: 10, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
    header: { gap: spacing.lg },
  });
