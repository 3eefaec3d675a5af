import { eq, like } from 'drizzle-orm';

import type { Reader } from './database';
import { deviceValues } from './schema';
import type { Writer } from './writer';

export async function readDeviceValue<T>(q: Reader, key: string): Promise<T | null> {
  const [row] = await q.select().from(deviceValues).where(eq(deviceValues.key, key));
  return (row?.value as T | undefined) ?? null;
}

/** null removes the value. */
export async function writeDeviceValue({ raw }: Pick<Writer, 'raw'>, key: string, value: unknown): Promise<void> {
  if (value === null) await raw.delete(deviceValues).where(eq(deviceValues.key, key));
  else
    await raw
      .insert(deviceValues)
      .values({ key, value })
      .onConflictDoUpdate({ target: deviceValues.key, set: { value } });
}

const DRAFT = 'draft:';

export async function readDrafts(q: Reader): Promise<Record<string, unknown>> {
  const rows = await q
    .select()
    .from(deviceValues)
    .where(like(deviceValues.key, `${DRAFT}%`));
  return Object.fromEntries(rows.map(({ key, value }) => [key.slice(DRAFT.length), value]));
}

export const writeDraft = (tx: Writer, key: string, value: unknown): Promise<void> =>
  writeDeviceValue(tx, DRAFT + key, value ?? null);

export async function removeDrafts({ raw }: Writer): Promise<void> {
  await raw.delete(deviceValues).where(like(deviceValues.key, `${DRAFT}%`));
}
