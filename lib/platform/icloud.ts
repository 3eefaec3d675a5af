import { File, Paths } from 'expo-file-system';
import { CloudStorage, CloudStorageProvider, CloudStorageScope } from 'react-native-cloud-storage';

import type { BackupTarget } from '@/lib/domain/backup/cloud';
import { Refusal } from '@/lib/domain/refusal';

import { newId } from './ids';

const FOLDER = '/backups';
const DOWNLOAD_CHECKS = 40;
const DOWNLOAD_CHECK_MS = 1500;

const open = (): CloudStorage => new CloudStorage(CloudStorageProvider.ICloud, { scope: CloudStorageScope.AppData });

export async function requireICloud(): Promise<void> {
  if (!(await open().isCloudAvailable())) throw new Refusal('backup.cloud.errors.noICloud');
}

/** The library moves binary data only as files, which it names by path. */
async function throughFile<T>(job: (file: File, path: string) => Promise<T>): Promise<T> {
  const file = new File(Paths.cache, `${newId()}.zip`);
  try {
    return await job(file, decodeURIComponent(file.uri.replace('file://', '')));
  } finally {
    if (file.exists) file.delete();
  }
}

/** A folder in the app's iCloud container, which iOS carries to and from the cloud by itself. */
export function iCloudTarget(): BackupTarget {
  const cloud = open();
  const at = (name: string): string => `${FOLDER}/${name}`;

  async function awaitDownload(name: string): Promise<void> {
    for (let check = 0; !(await cloud.exists(at(name))); check++) {
      if (check === DOWNLOAD_CHECKS) throw new Refusal('backup.cloud.errors.notArrived');
      // It refuses a file that iOS has not heard of yet.
      await cloud.triggerSync(at(name)).catch(() => undefined);
      await new Promise((resume) => setTimeout(resume, DOWNLOAD_CHECK_MS));
    }
  }

  return {
    put: (name, bytes) =>
      throughFile(async (file, path) => {
        file.write(bytes);
        await cloud.uploadFile(at(name), path, { mimeType: 'application/zip' });
      }),
    get: (name) =>
      throughFile(async (file, path) => {
        await awaitDownload(name);
        await cloud.downloadFile(at(name), path);
        return file.bytes();
      }),
    async list() {
      await requireICloud();
      if (!(await cloud.exists(FOLDER))) return [];
      // A file that is not downloaded stands there as ".name.icloud".
      return (await cloud.readdir(FOLDER)).map((name) => name.replace(/^\.(.+)\.icloud$/, '$1'));
    },
    async remove(name) {
      for (const path of [at(name), at(`.${name}.icloud`)]) if (await cloud.exists(path)) await cloud.unlink(path);
    },
  };
}
