import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLiftSuspensionMutation } from '../../../api/moderationApi';
import { useConfirm } from '../../../context/DialogContext';
import useAccount from '../../../state/hooks/useAccount';
import { useTimeFormat } from '../../../utils/timeFormat';
import Button from '../../layout/Button';
import Card from '../../layout/Card';
import useRequestFeedback from '../../layout/hooks/useRequestFeedback';
import { formatMemberName } from '../utils/memberNames';
import MemberSummary from './MemberSummary';
import ReasonChip from './ReasonChip';

/** @param {{item: import('../../../api/generated/schema').Suspension}} props */
const SuspensionCard = ({ item: { member, reason, createdAt } }) => {
  const { t } = useTranslation();
  const { formatDate } = useTimeFormat();
  const { timeZone } = useAccount();
  const confirm = useConfirm();
  const awaitRequest = useRequestFeedback();
  const [liftSuspension, { isLoading, isSuccess }] = useLiftSuspensionMutation();

  const handleLift = async () => {
    const isConfirmed = await confirm({
      icon: 'lock-open',
      title: t('moderation.liftTitle'),
      message: t('moderation.liftMessage', { name: formatMemberName(member, t) }),
      confirmLabel: t('moderation.lift'),
    });
    if (!isConfirmed) return;
    await awaitRequest(liftSuspension({ userId: member.userId }), t('moderation.decisionSaved'));
  };

  return (
    <Card style={styles.card}>
      <MemberSummary member={member} details={[formatDate(createdAt, timeZone)]}>
        <ReasonChip reason={reason} />
      </MemberSummary>
      <Button
        label={t('moderation.lift')}
        variant="neutral"
        isCompact
        isBusy={isLoading || isSuccess}
        onPress={handleLift}
      />
    </Card>
  );
};

export default SuspensionCard;

const styles = StyleSheet.create({
  card: { gap: 14 },
});
