import { Platform, Text } from 'react-native';

import i18n from '../../i18n';
import { isRightToLeftLanguage } from '../../i18n/languages';
import { useTheme } from '../../theme';
import { markParagraphDirection } from '../../utils/text';

const MAX_FONT_SCALE = 2;
const MAX_FONT_SCALE_BY_VARIANT = { hero: 1.3, display: 1.5, displayCompact: 1.5 };

/**
 * `variant` is a key of `theme.typography` and `color` a key of `theme.colors`.
 * With `isUserContent`, the writing direction follows the text instead of the interface.
 */
const AppText = ({
  variant = 'body',
  color = 'text',
  isCentered = false,
  isUserContent = false,
  style,
  children,
  ...textProps
}) => {
  const { colors, typography } = useTheme();
  // After a change of language, the text has its new direction before a restart mirrors the layout.
  const interfaceDirection = isRightToLeftLanguage(i18n.language) ? 'rtl' : 'ltr';
  // Android ignores `writingDirection`, so a leading name in another script reorders the sentence.
  const needsDirectionMark =
    Platform.OS === 'android' && !isUserContent && typeof children === 'string';

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], writingDirection: isUserContent ? 'auto' : interfaceDirection },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    >
      {needsDirectionMark ? markParagraphDirection(children, interfaceDirection) : children}
    </Text>
  );
};

export default AppText;
