import AsyncStorage from '@react-native-async-storage/async-storage';
import uuid from 'react-native-uuid';

import { getFakeOutcome } from './outcomes';

const HISTORY_STORAGE_KEY = 'sameMoon.fake.billingHistory';
const PAYMENT_DURATION_MS = 500;
const SLOW_RESPONSE_MS = 8000;
const DISPLAY_PRICES = {
  plus_monthly: '€12.99',
  unlimited_monthly: '€24.99',
  boosts_1: '€3.99',
  boosts_5: '€14.99',
  priority_likes_5: '€7.99',
  priority_likes_15: '€19.99',
};

const readHistory = async () => JSON.parse(await AsyncStorage.getItem(HISTORY_STORAGE_KEY)) ?? [];

const waitForDuration = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));

const waitForOutcome = async () => {
  await waitForDuration(PAYMENT_DURATION_MS);
  const outcome = await getFakeOutcome('billing');
  if (outcome === 'failure') throw new Error('The billing fake is set to outcome=failure');
  return outcome;
};

/** An app store that charges nothing. Like a store account, its history belongs to the device. */
const billing = {
  getProducts: async () => {
    const outcome = await getFakeOutcome('billing');
    if (outcome === 'unavailable') return [];
    if (outcome === 'slow') await waitForDuration(SLOW_RESPONSE_MS);
    return Object.entries(DISPLAY_PRICES).map(([productId, displayPrice]) => ({
      productId,
      displayPrice,
    }));
  },
  purchase: async (productId) => {
    if ((await waitForOutcome()) === 'cancellation') return null;
    const transaction = { productId, storeTransactionId: uuid.v4() };
    const history = [...(await readHistory()), transaction];
    await AsyncStorage.setItem(HISTORY_STORAGE_KEY, JSON.stringify(history));
    return transaction;
  },
  restore: async () => {
    await waitForOutcome();
    return readHistory();
  },
};

export default billing;
