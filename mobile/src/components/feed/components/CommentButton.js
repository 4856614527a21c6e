import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectLikeComment } from '../../../state/likeCommentsSlice';
import { useStyles } from '../../../theme';
import AppPressable from '../../layout/AppPressable';
import Icon from '../../layout/Icon';

/** The speech bubble that opens the comment sheet. It is filled while a comment is saved. */
const CommentButton = ({ userId, label, isSmall = false, onPress, style }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const hasSavedComment = useSelector((state) => selectLikeComment(state, userId) !== '');

  return (
    <AppPressable
      aria-label={label ?? t('feed.likeWithComment')}
      onPress={onPress}
      style={[styles.touchTarget, isSmall && styles.small, style]}
    >
      <View style={[styles.circle, hasSavedComment && styles.filled]}>
        <Icon
          name="chatbubble-ellipses"
          size={isSmall ? 17 : 22}
          color={hasSavedComment ? 'onFill' : 'accentIcon'}
        />
      </View>
    </AppPressable>
  );
};

export default CommentButton;

const createStyles = ({ colors, radii, shadows, sizes }) =>
  StyleSheet.create({
    touchTarget: { width: sizes.touchTarget, height: sizes.touchTarget },
    small: { padding: 6 },
    circle: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
      backgroundColor: colors.surface,
      ...shadows.iconButton,
    },
    filled: { borderWidth: 2, borderColor: colors.onFill, backgroundColor: colors.accent },
  });
