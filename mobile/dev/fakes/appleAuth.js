import AsyncStorage from '@react-native-async-storage/async-storage';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';

import Button from '../../src/components/layout/Button';
import { getFakeOutcome } from './outcomes';

const SUBJECT_KEY = 'sameMoon.appleSubject';

/** Each phone or browser profile has one Apple account. */
const getSubject = async () => {
  const subject = (await AsyncStorage.getItem(SUBJECT_KEY)) ?? uuid.v4();
  await AsyncStorage.setItem(SUBJECT_KEY, subject);
  return subject;
};

const requestIdentityToken = async (nonce) => {
  const outcome = await getFakeOutcome('appleAuth');
  if (outcome === 'failure') throw new Error('The appleAuth fake is set to fail');
  return outcome === 'cancellation' ? null : `fake-apple:${await getSubject()}:${nonce}`;
};

const SignInButton = ({ onPress }) => {
  const { t } = useTranslation();

  return (
    <Button
      label={t('auth.signInWithApple')}
      icon="logo-apple"
      onPress={onPress}
      style={{ backgroundColor: 'black' }}
    />
  );
};

const appleAuth = { isAvailable: async () => true, requestIdentityToken, SignInButton };

export default appleAuth;
