import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '@/lib/domain/ports';

function folder(): Directory {
  const media = new Directory(Paths.document, 'media');
  media.create({ idempotent: true });
  return media;
}

export const mediaFiles: FileStore = {
  write: async (name, bytes) => new File(folder(), name).write(bytes),
  read: (name) => new File(folder(), name).bytes(),
  async remove(name) {
    const file = new File(folder(), name);
    if (file.exists) file.delete();
  },
  list: async () =>
    folder()
      .list()
      .map(({ name, size }) => ({ name, size: size ?? 0 })),
};

/** An address that an image or a player can load. It holds for this run only. */
export const mediaUri = async (name: string): Promise<string> => new File(folder(), name).uri;

/** Moves a temporary file, such as a new photo or recording, into app storage. */
export const keepMedia = (temporaryUri: string, name: string): Promise<void> =>
  new File(temporaryUri).move(new File(folder(), name));
