import { StyleSheet, View } from 'react-native';

import { getLanguageName } from '../../../i18n/displayNames';
import { useStyles } from '../../../theme';
import AppText from '../../layout/AppText';
import UpperCaseLabel from '../../layout/UpperCaseLabel';
import TranslationTag from '../../translation/components/TranslationTag';

/** One text of the translation check. It renders nothing without `text`, unless `isLoading`. */
const TranslationCheckStep = ({ label, language, text, isLoading, isHighlighted }) => {
  const styles = useStyles(createStyles);
  const labelColor = isHighlighted ? 'premiumText' : 'textMuted';
  if (!text && !isLoading) return null;

  return (
    <View accessible aria-live="polite" style={[styles.step, isHighlighted && styles.highlighted]}>
      <UpperCaseLabel color={labelColor}>
        {`${label} · ${getLanguageName(language)}`}
      </UpperCaseLabel>
      {text ? (
        <AppText isUserContent>{text}</AppText>
      ) : (
        <TranslationTag status="pending" color={labelColor} />
      )}
    </View>
  );
};

export default TranslationCheckStep;

const createStyles = ({ colors, radii, spacing }) =>
  StyleSheet.create({
    step: {
      gap: spacing.xs,
      padding: 14,
      borderRadius: radii.row,
      backgroundColor: colors.inputBackground,
    },
    highlighted: { backgroundColor: colors.premiumTint },
  });
