import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useListBlocksInfiniteQuery } from '../../api/safetyApi';
import EmptyState from '../layout/EmptyState';
import OnlineScreen from '../layout/OnlineScreen';
import PagedList from '../layout/PagedList';
import BlockedMemberRow from './components/BlockedMemberRow';

const BlockedMembersScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListBlocksInfiniteQuery(undefined, { refetchOnMountOrArgChange: true });

  return (
    <OnlineScreen title={t('safety.blockedPeople')} isPadded={false}>
      <PagedList
        query={query}
        keyExtractor={(member) => member.userId}
        renderItem={({ item }) => <BlockedMemberRow member={item} />}
        emptyState={
          <EmptyState
            icon="ban"
            title={t('safety.blockedEmptyTitle')}
            message={t('safety.blockedEmptyMessage')}
            actionLabel={t('safety.tips')}
            onAction={() => navigation.navigate('SafetyTips')}
          />
        }
      />
    </OnlineScreen>
  );
};

export default BlockedMembersScreen;
