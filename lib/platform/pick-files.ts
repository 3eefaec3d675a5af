import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { PickedFile } from '@/lib/domain/ports';

/** Nothing is read until asked, so that a file past a limit can be refused by its size. Empty when cancelled. */
export async function pickFiles({ multiple = false } = {}): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple, base64: false });
  return (assets ?? []).map(({ name, size, uri, file: browserFile }) => ({
    name,
    size: size ?? new File(uri).size,
    read: async () => (browserFile ? new Uint8Array(await browserFile.arrayBuffer()) : new File(uri).bytes()),
  }));
}
