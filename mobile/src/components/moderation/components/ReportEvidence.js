import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import useAccount from '../../../state/hooks/useAccount';
import useServerNow from '../../../state/hooks/useServerNow';
import { useTimeFormat } from '../../../utils/timeFormat';
import { getDayOffset } from '../../../utils/timeZones';
import AppText from '../../layout/AppText';
import Card from '../../layout/Card';
import ListRow from '../../layout/ListRow';
import RowGroup from '../../layout/RowGroup';
import SectionLabel from '../../layout/SectionLabel';
import TranslatedText from '../../translation/TranslatedText';
import useWaitingLabel from '../hooks/useWaitingLabel';
import { formatMemberName } from '../utils/memberNames';
import EvidenceMessage from './EvidenceMessage';
import EvidencePhotos from './EvidencePhotos';
import MemberSummary from './MemberSummary';
import ReasonChip from './ReasonChip';

/** @param {{report: import('../../../api/generated/schema').ReportDetail}} props */
const ReportEvidence = ({ report }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useTimeFormat();
  const { timeZone } = useAccount();
  const now = useServerNow();
  const waitingLabel = useWaitingLabel(report.createdAt);
  const { distanceText, otherReports, member, messages, note } = report;
  const subject = { subjectType: 'report', subjectId: report.id };
  const membershipDays = -getDayOffset(member.joinedAt, now, timeZone);

  return (
    <>
      <Card style={styles.memberCard}>
        <MemberSummary
          member={member}
          thumbnailUrl={report.thumbnailUrl}
          details={[
            membershipDays > 0
              ? t('moderation.joinedDaysAgo', { count: membershipDays })
              : t('moderation.joinedToday'),
            t('moderation.reportCount', { count: otherReports.length + 1 }),
          ]}
        >
          <ReasonChip reason={report.reason} />
        </MemberSummary>
        <EvidencePhotos photos={report.photos} />
      </Card>

      <Card style={styles.textCard}>
        <SectionLabel
          trailing={
            <AppText variant="caption" color="textMuted">
              {report.state === 'open' ? waitingLabel : formatDate(report.createdAt, timeZone)}
            </AppText>
          }
        >
          {t('moderation.reporterNote')}
        </SectionLabel>
        {note ? (
          <TranslatedText value={note} subject={subject} />
        ) : (
          <AppText color="textMuted">{t('moderation.noNote')}</AppText>
        )}
      </Card>

      {messages.length > 0 && <SectionLabel>{t('moderation.messages')}</SectionLabel>}
      {messages.map((message) => (
        <EvidenceMessage
          key={message.id}
          message={message}
          reportedName={formatMemberName(member, t)}
          subject={subject}
        />
      ))}

      {distanceText && (
        <Card style={styles.textCard}>
          <SectionLabel>{t('moderation.profileText')}</SectionLabel>
          <TranslatedText value={distanceText} subject={subject} />
        </Card>
      )}

      {otherReports.length > 0 && (
        <>
          <SectionLabel>{t('moderation.otherReports')}</SectionLabel>
          <RowGroup>
            {otherReports.map(({ id, reason, action, createdAt }) => (
              <ListRow
                key={id}
                icon="flag-outline"
                title={t(`catalog.reportReasons.${reason}`)}
                subtitle={formatDate(createdAt, timeZone)}
                value={action ? t(`moderation.actions.${action}`) : t('moderation.stillOpen')}
                onPress={() => navigation.push('ReportDetail', { reportId: id })}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
};

export default ReportEvidence;

const styles = StyleSheet.create({
  memberCard: { gap: 14 },
  textCard: { gap: 6 },
});
