import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '@/lib/domain/ports';

function folder(folderName = 'media'): Directory {
  const directory = new Directory(Paths.document, folderName);
  directory.create({ idempotent: true });
  return directory;
}

const storeIn = (folderName: string): FileStore => ({
  write: async (name, bytes) => new File(folder(folderName), name).write(bytes),
  read: (name) => new File(folder(folderName), name).bytes(),
  async remove(name) {
    const file = new File(folder(folderName), name);
    if (file.exists) file.delete();
  },
  list: async () =>
    folder(folderName)
      .list()
      .map(({ name, size }) => ({ name, size: size ?? 0 })),
});

export const mediaFiles = storeIn('media');
export const safetyFiles = storeIn('safety');

/** Removes the copies that sharing, picking and the camera leave behind. The app's own fonts and images stay. */
export function emptyCache(): void {
  for (const entry of Paths.cache.list()) {
    try {
      if (!entry.name.startsWith('ExponentAsset')) entry.delete();
    } catch {
      // The system keeps files of its own here.
    }
  }
}

/** An address that an image or a player can load. It holds for this run only. */
export const mediaUri = async (name: string): Promise<string> => new File(folder(), name).uri;

/** Moves a temporary file, such as a new photo or recording, into app storage. */
export const keepMedia = (temporaryUri: string, name: string): Promise<void> =>
  new File(temporaryUri).move(new File(folder(), name));
