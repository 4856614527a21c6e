import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useCheckTranslationQuery } from '../../../api/conversationsApi';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { requestTranslationRetry, selectLatestTranslation } from '../../../state/translationsSlice';
import AppText from '../../layout/AppText';
import Banner from '../../layout/Banner';
import { buildMessageSubject } from '../utils/buildMessageSubject';
import TranslationCheckStep from './TranslationCheckStep';

const getFinalText = (text) =>
  text?.status === 'skipped' ? text.originalText : text?.translatedText;

/** An own message, what its recipient reads, and that text translated back. */
const TranslationCheck = ({ message, profile }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { data, error, isFetching, refetch } = useCheckTranslationQuery({ messageId: message.id });
  const translation = useSelector((state) =>
    selectLatestTranslation(state, data?.translation ?? message.text),
  );
  const backTranslation = useSelector((state) =>
    selectLatestTranslation(state, data?.backTranslation),
  );

  // The server starts the back-translation on the first request after the translation is done.
  const needsBackTranslation = data?.backTranslation === null && translation.status === 'done';
  useEffect(() => {
    if (needsBackTranslation) refetch();
  }, [needsBackTranslation, refetch]);

  const failedText = [translation, backTranslation].find((text) => text?.status === 'failed');
  const hasFailed = Boolean(error || failedText) && !isFetching;
  const handleRetry = () =>
    error ? refetch() : dispatch(requestTranslationRetry(failedText, buildMessageSubject(message)));

  return (
    <>
      <TranslationCheckStep
        label={t('chat.checkOriginal')}
        language={translation.sourceLanguage}
        text={translation.originalText}
      />
      <TranslationCheckStep
        label={t('chat.checkTranslated', { name: profile.name })}
        language={translation.targetLanguage}
        text={getFinalText(translation)}
        isLoading={!hasFailed}
      />
      <TranslationCheckStep
        label={t('chat.checkBackTranslated')}
        language={translation.sourceLanguage}
        text={getFinalText(backTranslation)}
        isLoading={!hasFailed && translation.status !== 'skipped'}
        isHighlighted
      />
      {hasFailed ? (
        <Banner
          tone="warning"
          message={getErrorMessage(error)}
          actionLabel={t('common.retry')}
          onAction={handleRetry}
        />
      ) : (
        <AppText variant="small" color="textMuted">
          {t('chat.checkHint')}
        </AppText>
      )}
    </>
  );
};

export default TranslationCheck;
