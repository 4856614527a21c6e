import { useRoute } from '@react-navigation/native';
import { formatIncompletePhoneNumber } from 'libphonenumber-js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { useRequestPhoneCodeMutation, useVerifyPhoneCodeMutation } from '../../api/authApi';
import { useToast } from '../../context/ToastContext';
import { getErrorMessage } from '../../i18n/errorMessages';
import { startSession } from '../../state/sessionThunks';
import { isolateLeftToRight } from '../../utils/text';
import { useTimeFormat } from '../../utils/timeFormat';
import AppText from '../layout/AppText';
import Button from '../layout/Button';
import FieldError from '../layout/FieldError';
import FormHeading from '../layout/FormHeading';
import OnlineScreen from '../layout/OnlineScreen';
import CodeInput, { CODE_LENGTH } from './components/CodeInput';
import useResendTimer from './hooks/useResendTimer';

const CodeScreen = () => {
  const { t, i18n } = useTranslation();
  const { phone } = useRoute().params;
  const dispatch = useDispatch();
  const showToast = useToast();
  const { formatCountdown } = useTimeFormat();
  const { remainingMs, restartTimer } = useResendTimer();
  const [verifyPhoneCode, { isLoading: isVerifying }] = useVerifyPhoneCodeMutation();
  const [requestPhoneCode, { isLoading: isResending }] = useRequestPhoneCodeMutation();
  const [code, setCode] = useState('');
  const [error, setError] = useState(null);

  const submitCode = async (completeCode) => {
    try {
      const { token } = await verifyPhoneCode({ phone, code: completeCode }).unwrap();
      await dispatch(startSession(token));
    } catch (submitError) {
      setError(submitError);
      if (submitError.code === 'invalid_code') setCode('');
    }
  };

  const handleChange = (changedCode) => {
    if (isVerifying || changedCode === code) return;
    setCode(changedCode);
    setError(null);
    if (changedCode.length === CODE_LENGTH) submitCode(changedCode);
  };

  const handleResend = async () => {
    const result = await requestPhoneCode({ phone, language: i18n.language });
    setError(result.error);
    if (result.error) return;
    setCode('');
    restartTimer();
    showToast(t('auth.codeResent'), { tone: 'success' });
  };

  return (
    <OnlineScreen
      isScrollable
      footer={
        <Button
          label={t('common.continue')}
          disabled={code.length < CODE_LENGTH}
          isBusy={isVerifying}
          onPress={() => submitCode(code)}
        />
      }
    >
      <FormHeading
        icon="chatbubble-ellipses"
        title={t('auth.codeTitle')}
        subtitle={t('auth.codeSubtitle', {
          phone: isolateLeftToRight(formatIncompletePhoneNumber(phone).replaceAll(' ', '\u00a0')),
        })}
      />
      <CodeInput value={code} isInvalid={Boolean(error)} onChange={handleChange} />
      <FieldError message={error && getErrorMessage(error)} />
      {remainingMs > 0 ? (
        <AppText color="textMuted" isCentered style={styles.timer}>
          {t('auth.resendIn', { time: formatCountdown(remainingMs) })}
        </AppText>
      ) : (
        <Button
          label={t('auth.resendCode')}
          variant="text"
          isBusy={isResending}
          onPress={handleResend}
        />
      )}
    </OnlineScreen>
  );
};

export default CodeScreen;

const styles = StyleSheet.create({
  timer: { paddingVertical: 15 },
});
