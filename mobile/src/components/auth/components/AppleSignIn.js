import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useCreateAppleNonceMutation, useSignInWithAppleMutation } from '../../../api/authApi';
import { useServices } from '../../../context/ServicesContext';
import { useToast } from '../../../context/ToastContext';
import { getErrorMessage } from '../../../i18n/errorMessages';
import { startSession } from '../../../state/sessionThunks';
import Button from '../../layout/Button';

/** Renders nothing on a device without Sign in with Apple. */
const AppleSignIn = () => {
  const { t } = useTranslation();
  const { appleAuth } = useServices();
  const dispatch = useDispatch();
  const showToast = useToast();
  const [createAppleNonce] = useCreateAppleNonceMutation();
  const [signInWithApple] = useSignInWithAppleMutation();
  const [isAvailable, setIsAvailable] = useState(false);
  const [isBusy, setIsBusy] = useState(false);

  useEffect(() => {
    appleAuth.isAvailable().then(setIsAvailable);
  }, [appleAuth]);

  const handlePress = async () => {
    setIsBusy(true);
    try {
      const { nonce } = await createAppleNonce().unwrap();
      const identityToken = await appleAuth.requestIdentityToken(nonce);
      if (!identityToken) return;
      const { token } = await signInWithApple({ identityToken }).unwrap();
      await dispatch(startSession(token));
    } catch (error) {
      // A ban has a screen of its own.
      if (error.code !== 'account_banned') showToast(getErrorMessage(error), { tone: 'error' });
    } finally {
      setIsBusy(false);
    }
  };

  if (!isAvailable) return null;
  if (isBusy) {
    return <Button label={t('auth.signInWithApple')} variant="text" labelColor="onFill" isBusy />;
  }
  return <appleAuth.SignInButton onPress={handlePress} />;
};

export default AppleSignIn;
