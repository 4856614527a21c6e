import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useListEndedMatchesInfiniteQuery } from '../../api/conversationsApi';
import AppText from '../layout/AppText';
import EmptyState from '../layout/EmptyState';
import OnlineScreen from '../layout/OnlineScreen';
import PagedList from '../layout/PagedList';
import EndedMatchRow from './components/EndedMatchRow';

const EndedMatchesScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useListEndedMatchesInfiniteQuery(undefined, { refetchOnMountOrArgChange: true });

  return (
    <OnlineScreen title={t('safety.endedMatches')} isPadded={false}>
      <PagedList
        query={query}
        renderItem={({ item }) => <EndedMatchRow match={item} />}
        ListHeaderComponent={<AppText color="textMuted">{t('safety.endedMatchesIntro')}</AppText>}
        emptyState={
          <EmptyState
            icon="heart-half"
            title={t('safety.endedEmptyTitle')}
            message={t('safety.endedMatchesIntro')}
            actionLabel={t('safety.tips')}
            onAction={() => navigation.navigate('SafetyTips')}
          />
        }
      />
    </OnlineScreen>
  );
};

export default EndedMatchesScreen;
