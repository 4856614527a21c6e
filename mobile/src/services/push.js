import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import i18n from '../i18n';

/** @typedef {{kind: 'like' | 'match' | 'message' | 'call', conversationId?: string}} PushData */

const CHANNEL_ID = 'default';

/** Resolves to 'granted', 'denied', or 'undetermined' while the system can still ask. */
const getPermission = async () => {
  // Android reports the status 'denied' even before the first request.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
};

/** Asks for permission and resolves to the push token, which is null without a push provider. */
const register = async () => {
  if (Platform.OS === 'android') {
    // Android shows its permission prompt only after a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: i18n.t('common.appName'),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  if ((await getPermission()) === 'undetermined') await Notifications.requestPermissionsAsync();
  return null;
};

/**
 * Presents a notification that arrives in the foreground when `shouldPresent` returns true.
 * @param {(data: PushData) => boolean} shouldPresent
 * @returns {() => void} The function that unsubscribes.
 */
const onReceive = (shouldPresent) => {
  Notifications.setNotificationHandler({
    handleNotification: async ({ request }) => {
      const isPresented = shouldPresent(request.content.data ?? {});
      return {
        shouldShowBanner: isPresented,
        shouldShowList: isPresented,
        shouldPlaySound: isPresented,
        shouldSetBadge: false,
      };
    },
  });
  return () => Notifications.setNotificationHandler(null);
};

/**
 * Calls `listener` for each opened notification, including the one that launched the app.
 * @param {(data: PushData) => void} listener
 * @returns {() => void} The function that unsubscribes.
 */
const onOpen = (listener) => {
  const handleResponse = ({ notification }) => {
    Notifications.clearLastNotificationResponse();
    listener(notification.request.content.data ?? {});
  };

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
};

const listScheduledIds = async () =>
  (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);

/** Schedules a local notification for `date`, replacing any other with the same `id`. */
const scheduleNotification = ({ id, date, ...content }) =>
  Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { ...content, sound: true },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
  });

const push = {
  getPermission,
  register,
  onReceive,
  onOpen,
  listScheduledIds,
  scheduleNotification,
  cancelNotification: Notifications.cancelScheduledNotificationAsync,
};

export default push;
