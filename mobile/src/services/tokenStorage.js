import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'sessionToken';
// The iOS keychain outlives an uninstall and AsyncStorage does not, so a reinstall is signed out.
const HAS_TOKEN_KEY = 'hasSessionToken';
// By default, iOS refuses access while the phone is locked, and restores the token to other phones.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const tokenStorage = {
  getToken: async () =>
    (await AsyncStorage.getItem(HAS_TOKEN_KEY))
      ? SecureStore.getItemAsync(TOKEN_KEY, OPTIONS)
      : null,
  setToken: async (token) => {
    await SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS);
    await AsyncStorage.setItem(HAS_TOKEN_KEY, 'true');
  },
  clearToken: async () => {
    await AsyncStorage.removeItem(HAS_TOKEN_KEY);
    await SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS);
  },
};

export default tokenStorage;
