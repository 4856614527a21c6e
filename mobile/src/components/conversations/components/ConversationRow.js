import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import useAccount from '../../../state/hooks/useAccount';
import { useStyles } from '../../../theme';
import { useTimeFormat } from '../../../utils/timeFormat';
import AppPressable from '../../layout/AppPressable';
import AppText from '../../layout/AppText';
import Avatar from '../../layout/Avatar';
import CountBadge from '../../layout/CountBadge';
import IconCaption from '../../layout/IconCaption';
import LocalTime from '../../profile/components/LocalTime';
import ConversationPreview from './ConversationPreview';

/**
 * @param {object} props
 * @param {import('../../../api/generated/schema').MatchSummary} props.match
 * @param {import('../../../api/generated/schema').UpcomingCall} [props.nextCall]
 */
const ConversationRow = ({ match, nextCall, now, onPress }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { timeZone } = useAccount();
  const { formatClock, formatDay, formatRelativeTime } = useTimeFormat();
  const { profile, lastMessage, unreadCount } = match;

  return (
    <AppPressable onPress={() => onPress(match)} style={styles.row}>
      <Avatar url={profile.photos[0]?.thumbnailUrl} />
      <View style={styles.details}>
        <View style={styles.titleLine}>
          <View style={styles.partner}>
            <AppText variant="button" numberOfLines={1} style={styles.name}>
              {profile.name}
            </AppText>
            <LocalTime profile={profile} />
          </View>
          <AppText variant="caption" color="textMuted">
            {formatRelativeTime(lastMessage.createdAt, now, timeZone)}
          </AppText>
        </View>
        <View style={styles.previewLine}>
          <ConversationPreview match={match} style={styles.preview} />
          {unreadCount > 0 && (
            <View role="img" aria-label={t('matches.unread', { total: unreadCount })}>
              <CountBadge count={unreadCount} />
            </View>
          )}
        </View>
        {nextCall && (
          <IconCaption
            icon="calendar"
            color="premiumText"
            isStrong
            label={t('calls.upcoming', {
              day: formatDay(nextCall.startsAt, now, timeZone),
              time: formatClock(nextCall.startsAt, timeZone),
            })}
            style={styles.call}
          />
        )}
      </View>
    </AppPressable>
  );
};

export default memo(ConversationRow);

const createStyles = ({ colors, radii, shadows, spacing }) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: 14,
      borderRadius: radii.row,
      backgroundColor: colors.surface,
      ...shadows.card,
    },
    details: { flex: 1, gap: 2 },
    titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
    previewLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    partner: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: 6,
    },
    name: { maxWidth: '100%' },
    preview: { flexShrink: 1, marginEnd: 'auto' },
    call: {
      maxWidth: '100%',
      alignSelf: 'flex-start',
      marginTop: spacing.xs,
      paddingHorizontal: 10,
      paddingVertical: 3,
      borderRadius: radii.input,
      backgroundColor: colors.premiumTint,
    },
  });
