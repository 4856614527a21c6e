import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import useAccount from '../../../state/hooks/useAccount';
import { useStyles } from '../../../theme';
import { useTimeFormat } from '../../../utils/timeFormat';
import AppText from '../../layout/AppText';
import Chip from '../../layout/Chip';
import TranslatedText from '../../translation/TranslatedText';

/** @param {{message: import('../../../api/generated/schema').EvidenceMessage}} props */
const EvidenceMessage = ({ message, reportedName, subject }) => {
  const { t } = useTranslation();
  const { formatClock, formatShortDate } = useTimeFormat();
  const { timeZone } = useAccount();
  const styles = useStyles(createStyles);
  const { createdAt, fromReported, scamWarning, text } = message;
  const caption = [
    fromReported ? reportedName : t('moderation.reporter'),
    formatShortDate(createdAt, timeZone),
    formatClock(createdAt, timeZone),
  ].join(' · ');

  return (
    <View style={[styles.bubble, fromReported ? styles.fromReported : styles.fromReporter]}>
      <AppText variant="captionStrong" color="textMuted">
        {caption}
      </AppText>
      {scamWarning && (
        <Chip
          label={t('moderation.paymentFlag')}
          icon="warning"
          variant="warning"
          style={styles.flag}
        />
      )}
      <TranslatedText value={text} subject={subject} />
    </View>
  );
};

export default EvidenceMessage;

const createStyles = ({ colors, radii, shadows, spacing }) =>
  StyleSheet.create({
    bubble: {
      maxWidth: '88%',
      gap: spacing.xs,
      paddingHorizontal: 14,
      paddingVertical: 10,
      borderRadius: radii.bubble,
    },
    fromReported: {
      alignSelf: 'flex-start',
      borderBottomStartRadius: radii.bubbleTail,
      backgroundColor: colors.surface,
      ...shadows.iconButton,
    },
    fromReporter: {
      alignSelf: 'flex-end',
      borderBottomEndRadius: radii.bubbleTail,
      backgroundColor: colors.accentTint,
    },
    flag: { alignSelf: 'flex-start' },
  });
