import { getTableConfig, type SQLiteColumn, type SQLiteTable } from 'drizzle-orm/sqlite-core';

import * as schema from './schema';

/** A table whose rows have an id and a change stamp. */
export type Family = SQLiteTable & { id: SQLiteColumn; stamp: SQLiteColumn };

export const FAMILIES: Family[] = Object.values<SQLiteTable>(schema).filter(
  (table): table is Family => 'stamp' in table && table !== schema.deleteMarkers,
);

export type Link = { from: Family; column: SQLiteColumn; to: SQLiteTable; onDelete: string | undefined };

/** Every reference between records, read from the schema. */
export const LINKS: Link[] = FAMILIES.flatMap((from) =>
  getTableConfig(from).foreignKeys.map((key) => {
    const { columns, foreignTable } = key.reference();
    return { from, column: columns[0], to: foreignTable, onDelete: key.onDelete };
  }),
);
