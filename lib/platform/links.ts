import { openURL } from 'expo-linking';

/** Hands a tel: or mailto: link to the app that takes it. It rejects when the device has none. */
export async function openLink(link: string): Promise<void> {
  await openURL(link);
}
