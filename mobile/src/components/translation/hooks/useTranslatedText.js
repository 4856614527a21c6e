import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { requestTranslationRetry, selectLatestTranslation } from '../../../state/translationsSlice';
import useRequestFeedback from '../../layout/hooks/useRequestFeedback';

/**
 * Returns the text to show for `value`, which is the original until a translation is done.
 *
 * @param {import('../../../api/generated/schema').TranslatedText} value
 * @param {import('../../../api/generated/schema').TranslationRetryRequest} subject The record that
 *   holds the text.
 */
const useTranslatedText = (value, subject, { isOriginalFirst = false } = {}) => {
  const dispatch = useDispatch();
  const awaitRequest = useRequestFeedback();
  const translation = useSelector((state) => selectLatestTranslation(state, value));
  const [isOriginalShown, setIsOriginalShown] = useState(isOriginalFirst);

  const retryTranslation = () =>
    awaitRequest(dispatch(requestTranslationRetry(translation, subject)));

  const isTranslated = translation.status === 'done' && !isOriginalShown;
  return {
    text: isTranslated ? translation.translatedText : translation.originalText,
    language: isTranslated ? translation.targetLanguage : translation.sourceLanguage,
    status: translation.status,
    isOriginalShown,
    toggleOriginal: () => setIsOriginalShown(!isOriginalShown),
    retryTranslation,
  };
};

export default useTranslatedText;
