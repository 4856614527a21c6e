import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import useIsRightToLeft from '../../../i18n/useIsRightToLeft';
import { useStyles } from '../../../theme';
import { extractDigits } from '../../../utils/text';
import AppText from '../../layout/AppText';

export const CODE_LENGTH = 6;

/** One invisible input lies over the digit boxes, so that paste and SMS autofill work. */
const CodeInput = ({ value, onChange, isInvalid }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  // Digits read from left to right in every language.
  const flexDirection = useIsRightToLeft() ? 'row-reverse' : 'row';

  const handleChangeText = (text) => {
    const digits = extractDigits(text);
    // A pasted or autofilled code is appended to any digits that were typed before it.
    const isWholeCodeAppended = digits.length === value.length + CODE_LENGTH;
    onChange(isWholeCodeAppended ? digits.slice(-CODE_LENGTH) : digits.slice(0, CODE_LENGTH));
  };

  return (
    <View>
      <View aria-hidden style={[styles.boxes, { flexDirection }]}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isInvalid && styles.invalidBox,
              index === value.length && styles.activeBox,
            ]}
          >
            <AppText variant="display">{value[index]}</AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('auth.code')}
        value={value}
        onChangeText={handleChangeText}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
};

export default CodeInput;

const createStyles = ({ colors, radii, shadows, spacing }) =>
  StyleSheet.create({
    boxes: { gap: spacing.sm },
    box: {
      flex: 1,
      minHeight: 60,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.input,
      borderWidth: 1.5,
      borderColor: colors.accentBorder,
      backgroundColor: colors.surface,
      ...shadows.iconButton,
    },
    activeBox: { borderWidth: 2, borderColor: colors.premiumText },
    invalidBox: { borderColor: colors.danger },
    // iOS sends no touches to a view whose opacity is 0.01 or less.
    input: { color: colors.transparent, opacity: 0.02 },
  });
