import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../../theme';
import Button from '../../layout/Button';
import Card from '../../layout/Card';
import useIsCompactLayout from '../../layout/hooks/useIsCompactLayout';
import IntentChips from '../../profile/components/IntentChips';
import LocalTime from '../../profile/components/LocalTime';
import ProfileTile from '../../profile/components/ProfileTile';
import InterestChips from '../../profile/components/InterestChips';
import LikeChip from './LikeChip';
import LikeComment from './LikeComment';

/** @param {{like: import('../../../api/generated/schema').IncomingLike}} props */
const LikeCard = ({ like, onSwipe }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isCompact = useIsCompactLayout();
  const { profile, priority } = like;

  const renderAction = (action, label, buttonProps) => (
    <Button
      isCompact
      label={label}
      aria-label={t('feed.actionForMember', { action: label, name: profile.name })}
      onPress={() => onSwipe(profile, action)}
      {...buttonProps}
    />
  );

  return (
    <Card style={[styles.card, priority && styles.priority]}>
      <View style={styles.row}>
        <ProfileTile profile={profile} style={[styles.startColumn, styles.tile]} />
        <View style={[styles.endColumn, styles.summary]}>
          {priority && <LikeChip isPriority />}
          <LocalTime profile={profile} isCountryVisible={!isCompact} />
          <IntentChips profile={profile} hasIcons={false} />
          <InterestChips interests={profile.interests} isSingleLine />
        </View>
      </View>
      {like.comment && <LikeComment like={like} />}
      <View style={styles.row}>
        {renderAction('pass', t('feed.pass'), {
          variant: 'neutral',
          icon: 'close',
          style: styles.startColumn,
        })}
        {renderAction('like', t('likes.likeBack'), { icon: 'heart', style: styles.endColumn })}
      </View>
    </Card>
  );
};

export default LikeCard;

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    card: { gap: 10, margin: 6, padding: 10, borderWidth: 2, borderColor: colors.transparent },
    priority: { borderColor: colors.premiumText },
    row: { flexDirection: 'row', gap: spacing.md },
    startColumn: { width: '46%' },
    endColumn: { flex: 1 },
    tile: { minHeight: 180, borderRadius: radii.button, overflow: 'hidden' },
    summary: { justifyContent: 'center', gap: 6 },
  });
