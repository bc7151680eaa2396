import type { PushMessage } from '@reelbout/core';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Tray } from './trayTypes';

const CHANNEL_ID = 'activity';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

async function makeChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Activity',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Local notifications only: Expo Go has no remote push, and on Android asking it for a token throws. */
export const tray: Tray = {
  async permission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'unasked' : 'denied';
  },
  async ask() {
    // Android shows no prompt to an app that has no channel.
    await makeChannel();
    await Notifications.requestPermissionsAsync();
  },
  async show(message) {
    await makeChannel();
    await Notifications.scheduleNotificationAsync({
      content: { title: message.title, body: message.body, data: { message } },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
    });
  },
  onTap(listener) {
    const report = (response: Notifications.NotificationResponse | null): void => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data?.message as PushMessage);
    };
    report(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
  clear: () => Notifications.dismissAllNotificationsAsync(),
};
