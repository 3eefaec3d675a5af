import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const FEELS = {
  key: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  choose: () => Haptics.selectionAsync(),
  saved: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  refused: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export type Feel = keyof typeof FEELS;

/** A phone without a motor simply stays still. */
export function vibrate(feel: Feel): void {
  if (Platform.OS !== 'web') FEELS[feel]().catch(() => undefined);
}
