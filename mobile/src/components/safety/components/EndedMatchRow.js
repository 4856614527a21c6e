import { useTranslation } from 'react-i18next';

import { useReportMember } from '../../../context/ReportContext';
import useAccount from '../../../state/hooks/useAccount';
import { useTimeFormat } from '../../../utils/timeFormat';
import Button from '../../layout/Button';
import ListRow from '../../layout/ListRow';
import RowGroup from '../../layout/RowGroup';

/** @param {{match: import('../../../api/generated/schema').EndedMatch}} props */
const EndedMatchRow = ({ match }) => {
  const { t } = useTranslation();
  const { formatClock, formatShortDate } = useTimeFormat();
  const { timeZone } = useAccount();
  const reportMember = useReportMember();
  const title = t('safety.endedOn', { date: formatShortDate(match.endedAt, timeZone) });

  return (
    <RowGroup>
      <ListRow
        icon="heart-dislike-outline"
        title={title}
        subtitle={t('safety.matchedOn', {
          date: formatShortDate(match.createdAt, timeZone),
          time: formatClock(match.createdAt, timeZone),
        })}
        trailing={
          <Button
            label={t('safety.report')}
            accessibilityHint={title}
            variant="tinted"
            isCompact
            onPress={() => reportMember({ userId: match.partnerId, context: 'chat' })}
          />
        }
      />
    </RowGroup>
  );
};

export default EndedMatchRow;
