import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useReportMember } from '../../../context/ReportContext';
import useAccount from '../../../state/hooks/useAccount';
import { useTimeFormat } from '../../../utils/timeFormat';
import Button from '../../layout/Button';
import Chip from '../../layout/Chip';
import ListRow from '../../layout/ListRow';
import RowGroup from '../../layout/RowGroup';

/** @param {{match: import('../../../api/generated/schema').EndedMatch}} props */
const EndedMatchRow = ({ match }) => {
  const { t } = useTranslation();
  const { formatClock, formatShortDate } = useTimeFormat();
  const { timeZone } = useAccount();
  const reportMember = useReportMember();
  const [isReported, setIsReported] = useState(false);
  const title = t('safety.endedOn', { date: formatShortDate(match.endedAt, timeZone) });

  const handleReport = async () => {
    setIsReported(await reportMember({ userId: match.partnerId, context: 'chat' }));
  };

  return (
    <RowGroup>
      <ListRow
        title={title}
        subtitle={t('safety.matchedOn', {
          date: formatShortDate(match.createdAt, timeZone),
          time: formatClock(match.createdAt, timeZone),
        })}
        trailing={
          isReported ? (
            <Chip label={t('safety.reported')} icon="checkmark" variant="success" />
          ) : (
            <Button
              label={t('safety.report')}
              accessibilityHint={title}
              variant="tinted"
              isCompact
              onPress={handleReport}
            />
          )
        }
      />
    </RowGroup>
  );
};

export default EndedMatchRow;
