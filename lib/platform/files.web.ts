import type * as Phone from './files';

const folder = async (): Promise<FileSystemDirectoryHandle> =>
  (await navigator.storage.getDirectory()).getDirectoryHandle('media', { create: true });

const open = async (name: string): Promise<File> => (await (await folder()).getFileHandle(name)).getFile();

async function write(name: string, content: Uint8Array | Blob): Promise<void> {
  const stream = await (await (await folder()).getFileHandle(name, { create: true })).createWritable();
  await stream.write(content as FileSystemWriteChunkType);
  await stream.close();
}

export const mediaFiles: typeof Phone.mediaFiles = {
  write,
  read: async (name) => new Uint8Array(await (await open(name)).arrayBuffer()),
  async remove(name) {
    await (await folder()).removeEntry(name).catch((error: DOMException) => {
      if (error.name !== 'NotFoundError') throw error;
    });
  },
  async list() {
    const files = [];
    for await (const name of (await folder()).keys()) files.push({ name, size: (await open(name)).size });
    return files;
  },
};

export const mediaUri: typeof Phone.mediaUri = async (name) => URL.createObjectURL(await open(name));

export const keepMedia: typeof Phone.keepMedia = async (temporaryUri, name) =>
  write(name, await (await fetch(temporaryUri)).blob());
