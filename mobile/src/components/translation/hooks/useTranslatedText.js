import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useToast } from '../../../context/ToastContext';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { requestTranslationRetry, selectLatestTranslation } from '../../../state/translationsSlice';

/**
 * Returns the text to show for `value`, which is the original until a translation is done.
 *
 * @param {import('../../../api/generated/schema').TranslatedText} value
 * @param {import('../../../api/generated/schema').TranslationRetryRequest} subject The record that
 *   holds the text.
 */
const useTranslatedText = (value, subject, { isOriginalFirst = false } = {}) => {
  const dispatch = useDispatch();
  const showToast = useToast();
  const translation = useSelector((state) => selectLatestTranslation(state, value));
  const [isOriginalShown, setIsOriginalShown] = useState(isOriginalFirst);

  const retryTranslation = async () => {
    const error = await dispatch(requestTranslationRetry(translation, subject));
    if (error) showToast(getErrorMessage(error), { tone: 'error' });
  };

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
