import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Status } from '@/lib/domain/records/shop';

import { BOOLEAN, JSON_TEXT, stamped } from './columns';

/** The id is the setting's name. */
export const settings = sqliteTable('settings', { ...stamped, value: text(JSON_TEXT).$type<unknown>() });

export const statuses = sqliteTable('statuses', {
  ...stamped,
  kind: text().$type<Status['kind']>().notNull(),
  label: text(),
  position: integer().notNull(),
  closed: integer(BOOLEAN).notNull(),
});

/** What is left of a deleted record, so that a sync does not bring it back. */
export const deleteMarkers = sqliteTable(
  'deleteMarkers',
  { family: text().notNull(), id: text().notNull(), stamp: text().notNull() },
  (table) => [primaryKey({ columns: [table.family, table.id] }), index('deleteMarkers_stamp').on(table.stamp)],
);

/** Never synced or exported: this device's id and clock, and unfinished forms. */
export const deviceValues = sqliteTable('deviceValues', {
  key: text().primaryKey(),
  value: text(JSON_TEXT).$type<unknown>(),
});
