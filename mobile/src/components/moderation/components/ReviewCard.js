import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../../theme';
import Button from '../../layout/Button';
import Card from '../../layout/Card';
import useWaitingLabel from '../hooks/useWaitingLabel';
import MemberSummary from './MemberSummary';

/** A pending `item` with its evidence. `decision` is the state of the mutation that decides it. */
const ReviewCard = ({ item, thumbnailUrl, decision, onApprove, onReject, children }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const waitingLabel = useWaitingLabel(item.createdAt);
  // A decided card stays on screen until its list has been refetched.
  const isLocked = decision.isLoading || decision.isSuccess;
  const isApproving = isLocked && decision.originalArgs.approved;
  const isRejecting = isLocked && !isApproving;

  return (
    <Card style={styles.card}>
      <MemberSummary member={item.member} thumbnailUrl={thumbnailUrl} details={[waitingLabel]} />
      {children}
      <View style={styles.actions}>
        <Button
          label={t('moderation.reject')}
          variant="neutral"
          isBusy={isRejecting}
          disabled={isApproving}
          onPress={onReject}
          style={styles.action}
        />
        <Button
          label={t('moderation.approve')}
          isBusy={isApproving}
          disabled={isRejecting}
          onPress={onApprove}
          style={styles.action}
        />
      </View>
    </Card>
  );
};

export default ReviewCard;

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    card: { gap: spacing.md },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
    action: { flexGrow: 1, minWidth: '45%' },
  });
