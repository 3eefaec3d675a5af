import type * as Phone from './files';

const folder = async (folderName: string): Promise<FileSystemDirectoryHandle> =>
  (await navigator.storage.getDirectory()).getDirectoryHandle(folderName, { create: true });

const open = async (name: string, folderName = 'media'): Promise<File> =>
  (await (await folder(folderName)).getFileHandle(name)).getFile();

async function write(name: string, content: Uint8Array | Blob, folderName = 'media'): Promise<void> {
  const stream = await (await (await folder(folderName)).getFileHandle(name, { create: true })).createWritable();
  await stream.write(content as FileSystemWriteChunkType);
  await stream.close();
}

const storeIn = (folderName: string): typeof Phone.mediaFiles => ({
  write: (name, bytes) => write(name, bytes, folderName),
  read: async (name) => new Uint8Array(await (await open(name, folderName)).arrayBuffer()),
  async remove(name) {
    await (await folder(folderName)).removeEntry(name).catch((error: DOMException) => {
      if (error.name !== 'NotFoundError') throw error;
    });
  },
  async list() {
    const files = [];
    for await (const name of (await folder(folderName)).keys()) {
      files.push({ name, size: (await open(name, folderName)).size });
    }
    return files;
  },
});

export const mediaFiles = storeIn('media');
export const safetyFiles = storeIn('safety');

/** A browser keeps no copies of what is picked or downloaded. */
export const emptyCache: typeof Phone.emptyCache = () => undefined;

export const mediaUri: typeof Phone.mediaUri = async (name) => URL.createObjectURL(await open(name));

export const keepMedia: typeof Phone.keepMedia = async (temporaryUri, name) =>
  write(name, await (await fetch(temporaryUri)).blob());
