import { exportZip } from '@/lib/actions/backup/export';

import { buildShop, type ShopIds, type ShopSize } from '.';
import { version } from '../../package.json';
import { memoryFiles } from '../node-ports';

export type PackedShop = { zip: Buffer; ids: ShopIds };

export async function packShop(size: ShopSize): Promise<PackedShop> {
  const { db, ids } = await buildShop(size);
  const files = memoryFiles();
  await exportZip({ db, files, appVersion: version, theme: 'system' }, { stem: size, save: files.write });
  return { zip: Buffer.from(await files.read(`${size}.zip`)), ids };
}
