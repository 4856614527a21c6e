import { useTranslation } from 'react-i18next';

import { useDeleteBlockMutation } from '../../../api/safetyApi';
import { useConfirm } from '../../../context/DialogContext';
import useAccount from '../../../state/hooks/useAccount';
import { useTimeFormat } from '../../../utils/timeFormat';
import Avatar from '../../layout/Avatar';
import Button from '../../layout/Button';
import useIsCompactLayout from '../../layout/hooks/useIsCompactLayout';
import useRequestFeedback from '../../layout/hooks/useRequestFeedback';
import ListRow from '../../layout/ListRow';
import RowGroup from '../../layout/RowGroup';

/** @param {{member: import('../../../api/generated/schema').BlockedMember}} props */
const BlockedMemberRow = ({ member }) => {
  const { t } = useTranslation();
  const { formatDate } = useTimeFormat();
  const { timeZone } = useAccount();
  const isCompact = useIsCompactLayout();
  const confirm = useConfirm();
  const awaitRequest = useRequestFeedback();
  const [deleteBlock, { isLoading }] = useDeleteBlockMutation();

  const handleUnblock = async () => {
    const isConfirmed = await confirm({
      icon: 'lock-open',
      title: t('safety.unblockTitle', { name: member.name }),
      message: t('safety.unblockMessage'),
      confirmLabel: t('safety.unblock'),
    });
    if (isConfirmed) await awaitRequest(deleteBlock({ userId: member.userId }));
  };

  return (
    <RowGroup>
      <ListRow
        leading={!isCompact && <Avatar size={44} />}
        title={member.name}
        subtitle={formatDate(member.createdAt, timeZone)}
        trailing={
          <Button
            label={t('safety.unblock')}
            accessibilityHint={member.name}
            variant="tinted"
            isCompact
            isBusy={isLoading}
            onPress={handleUnblock}
          />
        }
      />
    </RowGroup>
  );
};

export default BlockedMemberRow;
