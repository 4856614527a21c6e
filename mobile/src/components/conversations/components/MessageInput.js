import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import catalog from '../../../api/generated/catalog.json';
import { formatNumber } from '../../../i18n';
import { getLanguageName } from '../../../i18n/displayNames';
import useIsRightToLeft from '../../../i18n/useIsRightToLeft';
import { selectDraft, setDraft } from '../../../state/conversations/draftsSlice';
import { queueMessage } from '../../../state/outbox';
import { useStyles, useTheme } from '../../../theme';
import { countCodePoints } from '../../../utils/text';
import AppPressable from '../../layout/AppPressable';
import AppText from '../../layout/AppText';
import FieldError from '../../layout/FieldError';
import Icon from '../../layout/Icon';

const MAX_CODE_POINTS = catalog.limits.MessageSendRequest.text.maxLength;
const COUNTER_THRESHOLD = MAX_CODE_POINTS - 200;
// A longer paste is cut to this many UTF-16 units, and still shows that it is too long to send.
const MAX_DRAFT_LENGTH = 5 * MAX_CODE_POINTS;
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Cc}\p{Cf}]/u;

/** The draft of a conversation. It is the only part of the chat that renders on a keystroke. */
const MessageInput = ({ conversationId, language, onLanguagePress, onSend }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const isRightToLeft = useIsRightToLeft();
  const draft = useSelector((state) => selectDraft(state, conversationId));

  const text = draft.trim();
  const codePointCount = countCodePoints(text);
  const isTooLong = codePointCount > MAX_CODE_POINTS;
  const placeholder = t('chat.placeholder', { language: getLanguageName(language) });

  const handleChangeText = (changedText) =>
    dispatch(setDraft({ conversationId, text: changedText }));

  const handleSend = () => {
    dispatch(queueMessage({ conversationId, text, language }));
    handleChangeText('');
    onSend();
  };

  return (
    <View style={styles.container}>
      {codePointCount > COUNTER_THRESHOLD && (
        <View style={styles.limit}>
          <FieldError
            message={isTooLong && t('common.textTooLong', { max: MAX_CODE_POINTS })}
            style={styles.fill}
          />
          <AppText variant="caption" color={isTooLong ? 'danger' : 'textMuted'}>
            {`${formatNumber(codePointCount)}/${formatNumber(MAX_CODE_POINTS)}`}
          </AppText>
        </View>
      )}
      <View style={styles.field}>
        <View style={styles.fill}>
          {/* This hidden copy sets the height, so that a cleared input shrinks at once. */}
          <AppText aria-hidden style={[styles.text, styles.sizer]}>
            {`${draft || placeholder}\u200b`}
          </AppText>
          <TextInput
            aria-label={t('chat.inputLabel')}
            value={draft}
            onChangeText={handleChangeText}
            placeholder={placeholder}
            placeholderTextColor={colors.textMuted}
            selectionColor={colors.accentIcon}
            maxFontSizeMultiplier={2}
            maxLength={MAX_DRAFT_LENGTH}
            multiline
            style={[
              StyleSheet.absoluteFill,
              styles.text,
              styles.input,
              // Typed text aligns by its own direction, but the placeholder does not.
              isRightToLeft && !draft && styles.rightAligned,
            ]}
          />
        </View>
        <AppPressable
          aria-label={t('chat.writingLanguage')}
          onPress={onLanguagePress}
          style={styles.button}
        >
          <AppText
            variant="label"
            color="textMuted"
            maxFontSizeMultiplier={1.3}
            style={styles.language}
          >
            {language.toUpperCase()}
          </AppText>
        </AppPressable>
        <AppPressable
          aria-label={t('chat.send')}
          disabled={isTooLong || !VISIBLE_CHARACTER_PATTERN.test(text)}
          onPress={handleSend}
          style={styles.button}
        >
          <View style={styles.sendCircle}>
            <Icon name="arrow-up" size={22} color="onFill" />
          </View>
        </AppPressable>
      </View>
    </View>
  );
};

export default MessageInput;

const createStyles = ({ colors, radii, sizes, spacing, typography }) =>
  StyleSheet.create({
    container: { flex: 1, gap: spacing.xs },
    fill: { flex: 1 },
    limit: {
      flexDirection: 'row',
      justifyContent: 'flex-end',
      gap: spacing.sm,
      paddingEnd: spacing.sm,
    },
    field: {
      flexDirection: 'row',
      alignItems: 'flex-end',
      paddingStart: spacing.lg,
      borderRadius: sizes.touchTarget / 2,
      backgroundColor: colors.inputBackground,
    },
    text: { ...typography.body, paddingHorizontal: 0, paddingTop: 11, paddingBottom: 11 },
    sizer: { maxHeight: 121, overflow: 'hidden', opacity: 0 },
    input: { color: colors.text, textAlignVertical: 'top', outlineStyle: 'solid', outlineWidth: 0 },
    rightAligned: { textAlign: 'right' },
    button: {
      minWidth: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
    },
    language: {
      paddingHorizontal: 5,
      paddingVertical: 1,
      borderWidth: 1,
      borderRadius: 7,
      borderColor: colors.controlBorder,
    },
    sendCircle: {
      width: 36,
      height: 36,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
      backgroundColor: colors.accent,
    },
  });
