import AsyncStorage from '@react-native-async-storage/async-storage';

import tokenStorage from './tokenStorage';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
  };
});

test('a stored token is returned', async () => {
  await tokenStorage.setToken('token-1');

  expect(await tokenStorage.getToken()).toBe('token-1');
});

test('a token that the keychain kept from before a reinstall is not returned', async () => {
  await tokenStorage.setToken('token-1');

  await AsyncStorage.clear();

  expect(await tokenStorage.getToken()).toBeNull();
});
