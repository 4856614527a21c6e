import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../theme';
import EmptyState from '../layout/EmptyState';
import ErrorState from '../layout/ErrorState';
import Screen from '../layout/Screen';
import ScreenHeader from '../layout/ScreenHeader';
import Skeleton from '../layout/Skeleton';
import SkeletonGroup from '../layout/SkeletonGroup';
import ProfileDetailContent from './components/ProfileDetailContent';
import useProfileDetail from './hooks/useProfileDetail';

const ProfileDetailScreen = () => {
  const navigation = useNavigation();
  const { userId } = useRoute().params;
  const { t } = useTranslation();
  const { radii } = useTheme();
  const { profile, incomingLike, canSwipe, isUnavailable, error, refetch } =
    useProfileDetail(userId);

  if (profile) {
    return (
      <ProfileDetailContent profile={profile} incomingLike={incomingLike} canSwipe={canSwipe} />
    );
  }

  const renderState = () => {
    if (isUnavailable) {
      return (
        <EmptyState
          icon="person"
          title={t('profile.unavailable')}
          actionLabel={t('match.keepBrowsing')}
          onAction={() => navigation.goBack()}
        />
      );
    }
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    return (
      <SkeletonGroup rowCount={2} rowHeight={150} style={styles.skeleton}>
        <Skeleton height={280} radius={radii.card} />
        <Skeleton width="50%" height={32} />
      </SkeletonGroup>
    );
  };

  return <Screen header={<ScreenHeader title={t('navigation.profile')} />}>{renderState()}</Screen>;
};

export default ProfileDetailScreen;

const styles = StyleSheet.create({
  skeleton: { flex: 1 },
});
