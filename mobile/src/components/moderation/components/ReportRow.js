import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useStyles } from '../../../theme';
import AppPressable from '../../layout/AppPressable';
import Card from '../../layout/Card';
import useWaitingLabel from '../hooks/useWaitingLabel';
import MemberSummary from './MemberSummary';
import ReasonChip from './ReasonChip';

/** @param {{item: import('../../../api/generated/schema').ReportSummary}} props */
const ReportRow = ({ item: report }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const waitingLabel = useWaitingLabel(report.createdAt);

  return (
    <AppPressable onPress={() => navigation.navigate('ReportDetail', { reportId: report.id })}>
      <Card style={styles.card}>
        <MemberSummary
          member={report.member}
          thumbnailUrl={report.thumbnailUrl}
          details={[t(`moderation.contexts.${report.context}`), waitingLabel]}
        >
          <ReasonChip reason={report.reason} />
        </MemberSummary>
      </Card>
    </AppPressable>
  );
};

export default ReportRow;

const createStyles = ({ radii }) =>
  StyleSheet.create({
    card: { padding: 14, borderRadius: radii.row },
  });
