import AsyncStorage from '@react-native-async-storage/async-storage';

/** The outcomes of each of the app's fakes. The first one is the default. */
export const APP_FAKES = {
  photoPicker: { label: 'Photo picker', outcomes: ['library', 'samples', 'reject.jpg'] },
  camera: { label: 'Selfie camera', outcomes: ['device', 'samples', 'denied'] },
  push: { label: 'Notification permission', outcomes: ['granted', 'undetermined', 'denied'] },
  appleAuth: { label: 'Sign in with Apple', outcomes: ['success', 'cancellation', 'failure'] },
  billing: {
    label: 'Billing',
    outcomes: ['success', 'cancellation', 'failure', 'slow', 'unavailable'],
  },
};

const getStorageKey = (fakeName) => `sameMoon.fake.${fakeName}`;

export const getFakeOutcome = async (fakeName) =>
  (await AsyncStorage.getItem(getStorageKey(fakeName))) ?? APP_FAKES[fakeName].outcomes[0];

export const setFakeOutcome = (fakeName, outcome) =>
  AsyncStorage.setItem(getStorageKey(fakeName), outcome);
