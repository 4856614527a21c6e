import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import useIsRightToLeft from '../../../i18n/useIsRightToLeft';
import { useStyles } from '../../../theme';
import CommentButton from '../../feed/components/CommentButton';
import { SWIPE_ACTIONS } from '../../feed/utils/swipeActions';
import AppText from '../../layout/AppText';
import Card from '../../layout/Card';
import Icon from '../../layout/Icon';
import IconButton from '../../layout/IconButton';
import ProfileTile from '../../profile/components/ProfileTile';

/** @param {{pick: import('../../../api/generated/schema').Pick}} props */
const PickCard = ({ pick, onSwipe, onComment }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  // As in the feed, Pass is on the left in every language.
  const flexDirection = useIsRightToLeft() ? 'row-reverse' : 'row';
  const { kind, count } = pick.reason;
  const reasonKey = kind === 'same_distance_approach' ? pick.distanceApproach : kind;

  const getActionLabel = (action) =>
    t('feed.actionForMember', { action: t(`feed.${action}`), name: pick.name });

  return (
    <Card style={styles.card}>
      <ProfileTile profile={pick} style={styles.tile} />
      <CommentButton
        userId={pick.userId}
        label={getActionLabel('likeWithComment')}
        isSmall
        onPress={onComment}
        style={styles.commentButton}
      />
      <View style={styles.reason}>
        <Icon name="sparkles" size={14} color="accentIcon" />
        <AppText variant="captionStrong" style={styles.reasonText}>
          {t(`picks.reasons.${reasonKey}`, { count })}
        </AppText>
      </View>
      <View style={[styles.actions, { flexDirection }]}>
        {Object.entries(SWIPE_ACTIONS).map(([action, { icon, color }]) => (
          <IconButton
            key={action}
            variant="plain"
            icon={icon}
            color={color}
            size={24}
            label={getActionLabel(action)}
            onPress={() => onSwipe(action)}
            style={styles.action}
          />
        ))}
      </View>
    </Card>
  );
};

export default PickCard;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    card: { flexGrow: 1, padding: 0, borderRadius: 20, overflow: 'hidden' },
    tile: { width: '100%', aspectRatio: 0.9 },
    commentButton: { position: 'absolute', top: 2, end: 2 },
    reason: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 5, padding: 10 },
    reasonText: { flex: 1 },
    actions: { borderTopWidth: 1, borderTopColor: colors.divider },
    action: { flexGrow: 1 },
  });
