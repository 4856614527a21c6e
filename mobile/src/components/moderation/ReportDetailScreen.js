import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDecideReportMutation, useGetReportQuery } from '../../api/moderationApi';
import { useStyles } from '../../theme';
import Banner from '../layout/Banner';
import ErrorState from '../layout/ErrorState';
import useRequestFeedback from '../layout/hooks/useRequestFeedback';
import OnlineScreen from '../layout/OnlineScreen';
import Skeleton from '../layout/Skeleton';
import SkeletonGroup from '../layout/SkeletonGroup';
import ReportActions from './components/ReportActions';
import ReportEvidence from './components/ReportEvidence';

const ReportDetailScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { reportId } = useRoute().params;
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const awaitRequest = useRequestFeedback();
  const { data: report, error, isFetching, refetch } = useGetReportQuery({ reportId });
  const [decideReport, decision] = useDecideReportMutation();

  const handleDecide = async (body) => {
    const request = decideReport({ reportId, ...body });
    const isSaved = await awaitRequest(request, t('moderation.decisionSaved'));
    if (!navigation.isFocused()) return;
    // After a refusal, the refetched report shows the decision of any other moderator.
    if (isSaved) navigation.goBack();
    else refetch();
  };

  if (!report) {
    return (
      <OnlineScreen title={t('moderation.reportTitle')}>
        {error ? (
          <ErrorState error={error} isBusy={isFetching} onRetry={refetch} />
        ) : (
          <SkeletonGroup rowCount={2} rowHeight={92}>
            <Skeleton height={210} radius={24} />
          </SkeletonGroup>
        )}
      </OnlineScreen>
    );
  }

  return (
    <OnlineScreen title={t('moderation.reportTitle')} isPadded={false}>
      <ScrollView contentContainerStyle={styles.evidence}>
        <ReportEvidence report={report} />
      </ScrollView>
      <View style={[styles.panel, { marginBottom: -insets.bottom, paddingBottom: insets.bottom }]}>
        <View style={styles.panelContent}>
          {report.state === 'open' ? (
            <ReportActions
              report={report}
              pendingAction={decision.isLoading ? decision.originalArgs.action : null}
              onDecide={handleDecide}
            />
          ) : (
            <Banner
              icon="checkmark-done-circle"
              title={t('moderation.alreadyDecided')}
              message={t('moderation.decision', {
                action: t(`moderation.actions.${report.action}`),
              })}
            />
          )}
        </View>
      </View>
    </OnlineScreen>
  );
};

export default ReportDetailScreen;

const createStyles = ({ colors, radii, shadows, spacing }) =>
  StyleSheet.create({
    evidence: {
      gap: spacing.md,
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.xs,
      paddingBottom: spacing.xl,
    },
    panel: {
      borderTopStartRadius: radii.card,
      borderTopEndRadius: radii.card,
      backgroundColor: colors.surface,
      ...shadows.bar,
    },
    panelContent: {
      gap: spacing.sm,
      paddingHorizontal: spacing.gutter,
      paddingVertical: spacing.lg,
    },
  });
