import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

/** `topic` is what Android's settings call this kind of notification. A later one with the same `id` replaces it. */
export type LocalNotification = { id: string; topic: string; title: string; body: string };

const CHANNEL = 'low-stock';

// Android shows its permission prompt only once the app has a channel.
async function openChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** Asks while the system still allows it. The status is no guide: Android says "denied" before it has ever asked. */
export async function askToNotify(topic: string): Promise<void> {
  await openChannel(topic);
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (!granted && canAskAgain) await Notifications.requestPermissionsAsync();
}

/** Does nothing without permission. */
export async function notify({ id, topic, title, body }: LocalNotification): Promise<void> {
  if (!(await Notifications.getPermissionsAsync()).granted) return;
  await openChannel(topic);
  // Stock changes while the app is open, when a notification is hidden unless a handler says otherwise.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: Platform.OS === 'android',
      shouldSetBadge: false,
    }),
  });
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body },
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL } : null,
  });
}
