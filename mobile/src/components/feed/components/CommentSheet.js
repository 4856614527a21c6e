import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import catalog from '../../../api/generated/catalog.json';
import { getLanguageName } from '../../../i18n/displayNames';
import useAccount from '../../../state/hooks/useAccount';
import { removeLikeComment, selectLikeComment } from '../../../state/likeCommentsSlice';
import { useStyles } from '../../../theme';
import { countCodePoints } from '../../../utils/text';
import AppText from '../../layout/AppText';
import Avatar from '../../layout/Avatar';
import Button from '../../layout/Button';
import useConfirmDiscard from '../../layout/hooks/useConfirmDiscard';
import useIsCompactLayout from '../../layout/hooks/useIsCompactLayout';
import IconButton from '../../layout/IconButton';
import Sheet from '../../layout/Sheet';
import TextField from '../../layout/TextField';
import ProfileName from '../../profile/components/ProfileName';

const MAX_COMMENT_LENGTH = catalog.limits.LikeRequest.comment.maxLength;

/** Open while `profile` is set. It closes, then calls `onSubmit(profile, action, comment)`. */
const CommentSheet = ({ profile, onSubmit, onClose }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const dispatch = useDispatch();
  const confirmDiscard = useConfirmDiscard();
  // On a short screen, the keyboard leaves room only for the field and its buttons.
  const isCompact = useIsCompactLayout();
  const { language } = useAccount();
  const savedComment = useSelector((state) => selectLikeComment(state, profile?.userId));
  const [comment, setComment] = useState('');
  // `recipient` outlives `profile`, so that the sheet keeps its content while it slides away.
  const [recipient, setRecipient] = useState(null);
  const [previousProfile, setPreviousProfile] = useState(null);

  if (profile !== previousProfile) {
    setPreviousProfile(profile);
    if (profile) {
      setRecipient(profile);
      setComment(savedComment);
    }
  }
  if (!recipient) return null;

  const isTooLong = countCodePoints(comment) > MAX_COMMENT_LENGTH;

  const handleSubmit = (action) => {
    onClose();
    onSubmit(profile, action, comment.trim());
  };

  const handleClose = async () => {
    if (comment.trim() && !(await confirmDiscard())) return;
    dispatch(removeLikeComment(profile.userId));
    onClose();
  };

  return (
    <Sheet
      isVisible={Boolean(profile)}
      title={t('feed.likeWithComment')}
      onClose={handleClose}
      footer={
        <View style={styles.row}>
          <Button
            icon="heart"
            label={t('feed.sendLike')}
            disabled={isTooLong}
            onPress={() => handleSubmit('like')}
            style={styles.fill}
          />
          <IconButton
            icon="star"
            variant="plain"
            color="premiumText"
            label={t('feed.sendPriorityLike')}
            disabled={isTooLong}
            onPress={() => handleSubmit('priorityLike')}
            style={styles.priorityButton}
          />
        </View>
      }
    >
      {!isCompact && (
        <View style={styles.row}>
          <Avatar url={recipient.photos[0]?.thumbnailUrl} size={48} />
          <View style={styles.fill}>
            <ProfileName profile={recipient} variant="button" />
            {recipient.language !== language && (
              <AppText variant="small" color="textMuted">
                {t('feed.readsIn', {
                  name: recipient.name,
                  language: getLanguageName(recipient.language),
                })}
              </AppText>
            )}
          </View>
        </View>
      )}
      <TextField
        label={t('feed.commentLabel')}
        isLabelHidden
        placeholder={t('feed.commentPlaceholder')}
        value={comment}
        maxCodePoints={MAX_COMMENT_LENGTH}
        multiline
        autoFocus
        onChangeText={setComment}
      />
    </Sheet>
  );
};

export default CommentSheet;

const createStyles = ({ colors, radii, sizes, spacing }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    fill: { flex: 1 },
    priorityButton: {
      width: sizes.button,
      height: sizes.button,
      borderRadius: radii.button,
      backgroundColor: colors.premiumTint,
    },
  });
