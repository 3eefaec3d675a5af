import { getStringAsync, setStringAsync } from 'expo-clipboard';

export async function copyText(text: string): Promise<void> {
  if (!(await setStringAsync(text))) throw new Error('The clipboard refused the text');
}

/** Empty when the clipboard holds no text or may not be read. */
export const readCopiedText = (): Promise<string> => getStringAsync().catch(() => '');
