import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { Refusal } from '@/lib/domain/refusal';
import { searchWords } from '@/lib/domain/text';

import type { Reader } from './database';
import type { Family } from './families';

export async function findRecord<T extends Family>(
  q: Reader,
  family: T,
  id: string,
): Promise<T['$inferSelect'] | null> {
  const [row] = await q
    .select()
    .from(family as Family)
    .where(eq(family.id, id));
  return row ?? null;
}

export async function requireRecord<T extends Family>(q: Reader, family: T, id: string): Promise<T['$inferSelect']> {
  const row = await findRecord(q, family, id);
  if (!row) throw new Refusal('common.errors.recordGone');
  return row;
}

/** Every word of the search occurs in a column of folded text. */
export const matchesWords = (searchKey: SQLiteColumn, search: string): SQL | undefined =>
  and(...searchWords(search).map((word) => sql`instr(${searchKey}, ${word}) > 0`));
