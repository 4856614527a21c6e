import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getLanguageName } from '../../i18n/displayNames';
import { useStyles } from '../../theme';
import AppPressable from '../layout/AppPressable';
import AppText from '../layout/AppText';
import TranslationTag from './components/TranslationTag';
import useTranslatedText from './hooks/useTranslatedText';

/**
 * A member's text in the reader's language, with a tag that toggles to the original or retries.
 *
 * @param {object} props
 * @param {import('../../api/generated/schema').TranslatedText} props.value
 * @param {import('../../api/generated/schema').TranslationRetryRequest} props.subject
 */
const TranslatedText = ({ value, subject, isToggleVisible = true, numberOfLines, textStyle }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { text, language, status, isOriginalShown, toggleOriginal, retryTranslation } =
    useTranslatedText(value, subject);

  const getDoneLabel = () => {
    if (isOriginalShown) return t('translation.showTranslation');
    const source = t('translation.translatedFrom', {
      language: getLanguageName(value.sourceLanguage),
    });
    return isToggleVisible ? `${source} · ${t('translation.showOriginal')}` : source;
  };

  const isTagPressable = status === 'failed' || (status === 'done' && isToggleVisible);
  const handleTagPress = status === 'failed' ? retryTranslation : toggleOriginal;
  const tag = <TranslationTag status={status} doneLabel={getDoneLabel()} />;

  return (
    <View style={styles.container}>
      <AppText
        isUserContent
        accessibilityLanguage={language}
        numberOfLines={numberOfLines}
        style={textStyle}
      >
        {text}
      </AppText>
      {isTagPressable ? (
        <AppPressable onPress={handleTagPress} style={styles.tagButton}>
          {tag}
        </AppPressable>
      ) : (
        tag
      )}
    </View>
  );
};

export default TranslatedText;

const createStyles = ({ sizes, typography }) => {
  // The touch target extends past the tag without moving the content around it.
  const overhang = (sizes.touchTarget - typography.caption.lineHeight) / 2;
  return StyleSheet.create({
    container: { gap: 3 },
    tagButton: { alignSelf: 'flex-start', marginVertical: -overhang, paddingVertical: overhang },
  });
};
