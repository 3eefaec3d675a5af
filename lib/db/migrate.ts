import type { SqlDriver } from '@/lib/domain/ports';
import { Refusal } from '@/lib/domain/refusal';

import version1 from './migrations/1.json';
import { inTransaction } from './transaction';

/** Statements per version, written by `npm run db:migration`. A released version is never edited. */
const MIGRATIONS: string[][] = [version1];

export const SCHEMA_VERSION = MIGRATIONS.length;

export async function migrate(driver: SqlDriver): Promise<void> {
  const [[found]] = (await driver.query('PRAGMA user_version', [])) as number[][];
  if (found > SCHEMA_VERSION) throw new Refusal('common.startup.newerData');
  if (found === SCHEMA_VERSION) return;
  const statements = MIGRATIONS.slice(found).flat().join('\n');
  await inTransaction(driver, () => driver.exec(`${statements}\nPRAGMA user_version = ${SCHEMA_VERSION}`));
}
