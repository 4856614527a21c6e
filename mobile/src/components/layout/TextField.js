import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { formatNumber } from '../../i18n';
import useIsRightToLeft from '../../i18n/useIsRightToLeft';
import { useStyles, useTheme } from '../../theme';
import { countCodePoints } from '../../utils/text';
import AppText from './AppText';
import FieldError from './FieldError';
import UpperCaseLabel from './UpperCaseLabel';

/**
 * A labelled input. `maxCodePoints` adds a counter and an error, and never truncates the text.
 * `isOnScreenBackground` is for a field that is not inside a card or sheet.
 */
const TextField = ({
  label,
  isLabelHidden = false,
  value,
  error,
  hint,
  maxCodePoints,
  leading,
  trailing,
  multiline = false,
  maxFontSizeMultiplier = 2,
  isOnScreenBackground = false,
  style,
  inputStyle,
  ...inputProps
}) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  // Unlike Text, TextInput does not mirror its alignment in right-to-left layouts.
  const textAlign = useIsRightToLeft() ? 'right' : 'left';

  const codePointCount = countCodePoints(value);
  const isTooLong = codePointCount > maxCodePoints;
  const errorMessage = isTooLong ? t('common.textTooLong', { max: maxCodePoints }) : error;

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <UpperCaseLabel aria-hidden maxFontSizeMultiplier={maxFontSizeMultiplier}>
          {label}
        </UpperCaseLabel>
      )}
      <View
        style={[
          styles.frame,
          isOnScreenBackground && styles.frameOnScreen,
          isFocused && styles.frameFocused,
          errorMessage && styles.frameInvalid,
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          value={value}
          multiline={multiline}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accentIcon}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { textAlign }, multiline && styles.multiline, inputStyle]}
          {...inputProps}
        />
        {trailing}
      </View>
      {Boolean(errorMessage || hint || maxCodePoints) && (
        <View style={styles.footer}>
          <View style={styles.message}>
            <FieldError message={errorMessage} />
            {Boolean(hint) && !errorMessage && (
              <AppText variant="small" color="textMuted">
                {hint}
              </AppText>
            )}
          </View>
          {Boolean(maxCodePoints) && (
            <AppText variant="caption" color={isTooLong ? 'danger' : 'textMuted'}>
              {`${formatNumber(codePointCount)}/${formatNumber(maxCodePoints)}`}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
};

export default TextField;

const createStyles = ({ colors, radii, shadows, sizes, spacing, typography }) =>
  StyleSheet.create({
    field: { gap: spacing.sm },
    frame: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: 14,
      borderRadius: radii.input,
      borderWidth: 1.5,
      borderColor: colors.transparent,
      backgroundColor: colors.inputBackground,
    },
    frameOnScreen: { backgroundColor: colors.surface, ...shadows.iconButton },
    frameFocused: { borderColor: colors.premiumText },
    frameInvalid: { borderColor: colors.danger },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: sizes.touchTarget,
      paddingHorizontal: 0,
      paddingVertical: spacing.md,
      fontSize: typography.body.fontSize,
      color: colors.text,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multiline: { minHeight: 104, maxHeight: 180, textAlignVertical: 'top' },
    footer: { flexDirection: 'row', gap: spacing.md },
    message: { flex: 1 },
  });
