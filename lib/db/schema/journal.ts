import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Attachment, Measurement, Stroke } from '@/lib/domain/records/journal';

import { BOOLEAN, CASCADE, JSON_TEXT, stamped } from './columns';
import { linkedToProject } from './projects';

export const journalEntries = sqliteTable(
  'journalEntries',
  {
    ...linkedToProject,
    date: text().notNull(),
    createdAt: integer().notNull(),
    text: text().notNull(),
    milestone: integer(BOOLEAN).notNull(),
    measurements: text(JSON_TEXT).$type<Measurement[]>().notNull(),
  },
  (table) => [
    index('journalEntries_order').on(table.date, table.createdAt),
    index('journalEntries_project').on(table.projectId, table.date, table.createdAt),
  ],
);

export const attachments = sqliteTable(
  'attachments',
  {
    ...stamped,
    entryId: text()
      .notNull()
      .references(() => journalEntries.id, CASCADE),
    kind: text().$type<Attachment['kind']>().notNull(),
    fileName: text().notNull(),
    width: integer(),
    height: integer(),
    annotation: text(JSON_TEXT).$type<Stroke[]>().notNull(),
    durationSec: integer(),
    position: integer().notNull(),
  },
  (table) => [index('attachments_entry').on(table.entryId)],
);
