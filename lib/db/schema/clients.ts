import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { BOOLEAN, stamped } from './columns';

export const clients = sqliteTable(
  'clients',
  {
    ...stamped,
    name: text().notNull(),
    address: text().notNull(),
    email: text().notNull(),
    phone: text().notNull(),
    notes: text().notNull(),
    archived: integer(BOOLEAN).notNull(),
    searchKey: text().notNull(),
  },
  (table) => [index('clients_order').on(table.archived, table.searchKey)],
);
