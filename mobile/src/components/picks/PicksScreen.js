import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import usePicks from '../../state/hooks/usePicks';
import useServerNow from '../../state/hooks/useServerNow';
import { useTimeFormat } from '../../utils/timeFormat';
import Chip from '../layout/Chip';
import EmptyState from '../layout/EmptyState';
import ErrorState from '../layout/ErrorState';
import useIsCompactLayout from '../layout/hooks/useIsCompactLayout';
import Screen from '../layout/Screen';
import ScreenHeader from '../layout/ScreenHeader';
import TileGridSkeleton from '../profile/components/TileGridSkeleton';
import PickGrid from './components/PickGrid';

const PicksScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();
  const now = useServerNow();
  const { formatTimeUntil } = useTimeFormat();
  const { items, totalCount, refreshesAt, isLoading, error, refetch } = usePicks();
  const hasExpired = Date.parse(refreshesAt) <= now;

  useEffect(() => {
    if (hasExpired) refetch();
  }, [hasExpired, refetch]);

  const renderContent = () => {
    if (items.length > 0) return <PickGrid picks={items} onRefresh={refetch} />;
    if (isLoading) return <TileGridSkeleton tileHeight={268} />;
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    if (totalCount > 0) {
      return (
        <EmptyState
          icon="moon"
          tone="premium"
          title={t('picks.finishedTitle')}
          message={t('picks.finishedMessage')}
          actionLabel={t('picks.openFeed')}
          onAction={() => navigation.navigate('Feed')}
        />
      );
    }
    return (
      <EmptyState
        icon="sparkles"
        title={t('picks.emptyTitle')}
        message={t('picks.emptyMessage')}
        actionLabel={t('feed.openPreferences')}
        onAction={() => navigation.navigate('Preferences')}
      />
    );
  };

  const renderCountdown = () => {
    const duration = formatTimeUntil(refreshesAt, now);
    const label = t('picks.refreshesIn', { duration });
    return (
      <Chip
        accessible
        aria-label={label}
        variant="premiumTinted"
        icon="time-outline"
        label={isCompact ? duration : label}
      />
    );
  };

  return (
    <Screen
      isPadded={false}
      header={
        <ScreenHeader
          isLarge
          title={t('picks.title')}
          subtitle={items.length > 0 && t('picks.subtitle', { count: totalCount })}
          trailing={totalCount > 0 && !hasExpired && renderCountdown()}
        />
      }
    >
      {renderContent()}
    </Screen>
  );
};

export default PicksScreen;
