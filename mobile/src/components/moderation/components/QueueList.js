import { useTranslation } from 'react-i18next';

import { moderationApi } from '../../../api/moderationApi';
import EmptyState from '../../layout/EmptyState';
import PagedList from '../../layout/PagedList';

/** The list of one moderation endpoint. Give it a new `key` when `endpointName` changes. */
const QueueList = ({ endpointName, Item }) => {
  const { t } = useTranslation();
  const query = moderationApi.endpoints[endpointName].useInfiniteQuery();

  return (
    <PagedList
      query={query}
      keyExtractor={(item) => item.id ?? item.member.userId}
      renderItem={({ item }) => <Item item={item} />}
      emptyState={
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title={t('moderation.emptyTitle')}
          message={t('moderation.emptyMessage')}
          actionLabel={t('moderation.refresh')}
          isBusy={query.isFetching}
          onAction={query.refetch}
        />
      }
    />
  );
};

export default QueueList;
