import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { getErrorMessage } from '../../i18n/errorMessages';
import usePagedList from '../../state/hooks/usePagedList';
import { useStyles } from '../../theme';
import AppRefreshControl from './AppRefreshControl';
import Banner from './Banner';
import ErrorState from './ErrorState';
import RowSkeleton from './RowSkeleton';
import SkeletonGroup from './SkeletonGroup';

/** The items of an infinite `query`, with its loading, error and empty states. */
const PagedList = ({ query, emptyState, ...listProps }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { items, isLoading, isFetching, error, refetch, handleEndReached, hasNextPage } =
    usePagedList(query);

  if (isLoading) {
    return (
      <SkeletonGroup style={styles.content}>
        {Array.from({ length: 4 }, (_, index) => (
          <RowSkeleton key={index} />
        ))}
      </SkeletonGroup>
    );
  }
  if (items.length === 0 && error) {
    return <ErrorState error={error} onRetry={refetch} isBusy={isFetching} />;
  }
  if (items.length === 0 && !hasNextPage) return emptyState;

  const footer = error ? (
    <Banner
      tone="error"
      message={getErrorMessage(error)}
      actionLabel={t('common.retry')}
      onAction={() => refetch()}
    />
  ) : (
    hasNextPage && (
      <SkeletonGroup>
        <RowSkeleton />
      </SkeletonGroup>
    )
  );

  return (
    <FlatList
      data={items}
      onEndReached={handleEndReached}
      refreshControl={<AppRefreshControl onRefresh={refetch} />}
      ListFooterComponent={footer}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
};

export default PagedList;

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    content: {
      gap: spacing.md,
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.xs,
      paddingBottom: spacing.xl,
    },
  });
