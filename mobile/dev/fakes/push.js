import AsyncStorage from '@react-native-async-storage/async-storage';
import uuid from 'react-native-uuid';

import { getFakeOutcome, setFakeOutcome } from './outcomes';

const TOKEN_KEY = 'sameMoon.pushToken';
// Holds the JSON data of a notification, which the next launch treats as opened.
const LAUNCH_NOTIFICATION_KEY = 'sameMoon.launchNotification';

const scheduledIds = new Set();

const getPermission = () => getFakeOutcome('push');

const register = async () => {
  if ((await getPermission()) === 'denied') return null;
  await setFakeOutcome('push', 'granted');
  const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? `fake-push:${uuid.v4()}`;
  await AsyncStorage.setItem(TOKEN_KEY, token);
  console.info(`Push: registered ${token}`);
  return token;
};

const openLaunchNotification = async (listener) => {
  const serializedData = await AsyncStorage.getItem(LAUNCH_NOTIFICATION_KEY);
  if (!serializedData) return;
  await AsyncStorage.removeItem(LAUNCH_NOTIFICATION_KEY);
  listener(JSON.parse(serializedData));
};

/** Logs instead of notifying. The dev server logs the notifications that it would send. */
const push = {
  getPermission,
  register,
  onReceive: () => () => {},
  onOpen: (listener) => {
    openLaunchNotification(listener);
    return () => {};
  },
  listScheduledIds: async () => [...scheduledIds],
  scheduleNotification: async ({ id, date, body }) => {
    scheduledIds.add(id);
    console.info(`Push: scheduled ${id} for ${date.toISOString()}: ${body}`);
  },
  cancelNotification: async (id) => {
    scheduledIds.delete(id);
    console.info(`Push: cancelled ${id}`);
  },
};

export default push;
