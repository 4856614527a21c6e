import * as AppleAuthentication from 'expo-apple-authentication';

import { useTheme } from '../theme';

const SignInButton = ({ onPress }) => {
  const { radii, sizes } = useTheme();

  return (
    <AppleAuthentication.AppleAuthenticationButton
      buttonType={AppleAuthentication.AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={AppleAuthentication.AppleAuthenticationButtonStyle.BLACK}
      cornerRadius={radii.button}
      onPress={onPress}
      style={{ height: sizes.button }}
    />
  );
};

/** Resolves to an identity token that carries `nonce`, or to null when the member cancels. */
const requestIdentityToken = async (nonce) => {
  try {
    const credential = await AppleAuthentication.signInAsync({ nonce });
    return credential.identityToken;
  } catch (error) {
    if (error.code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
};

const appleAuth = {
  isAvailable: AppleAuthentication.isAvailableAsync,
  requestIdentityToken,
  SignInButton,
};

export default appleAuth;
