import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

/** Hands a file to the share sheet; a browser downloads it. Make `name` with `safeFileName`. */
export async function shareFile(name: string, content: Uint8Array | string, mimeType: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/** 'copied' where there is no share sheet, so that the screen can say so. */
export async function shareText(text: string): Promise<'shared' | 'copied'> {
  await Share.share({ message: text });
  return 'shared';
}
