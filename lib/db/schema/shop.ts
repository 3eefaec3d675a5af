import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { UnitSystem } from '@/lib/domain/numbers/size';
import type { BoardRow, CutInputs, CutList, CutResult, DecibelReading, Offcut } from '@/lib/domain/records/shop';

import { JSON_TEXT, stamped } from './columns';
import { linkedToProject } from './projects';
import { statuses } from './system';

const namedList = {
  ...linkedToProject,
  name: text().notNull(),
  units: text().$type<UnitSystem>().notNull(),
  currency: text().notNull(),
};

export const boardLists = sqliteTable(
  'boardLists',
  {
    ...namedList,
    statusId: text()
      .notNull()
      .references(() => statuses.id),
    wastePct: text().notNull(),
    createdAt: integer().notNull(),
    rows: text(JSON_TEXT).$type<BoardRow[]>().notNull(),
  },
  (table) => [index('boardLists_project').on(table.projectId), index('boardLists_order').on(table.createdAt)],
);

export const cutLists = sqliteTable(
  'cutLists',
  {
    ...namedList,
    type: text().$type<CutList['type']>().notNull(),
    date: text().notNull(),
    notes: text().notNull(),
    cutAt: integer(),
    ticks: text(JSON_TEXT).$type<string[]>().notNull(),
    inputs: text(JSON_TEXT).$type<CutInputs>().notNull(),
    result: text(JSON_TEXT).$type<CutResult>(),
  },
  (table) => [index('cutLists_project').on(table.projectId), index('cutLists_order').on(table.type, table.date)],
);

export const offcuts = sqliteTable('offcuts', {
  ...stamped,
  type: text().$type<Offcut['type']>().notNull(),
  material: text(JSON_TEXT).$type<Offcut['material']>().notNull(),
  length: text().notNull(),
  width: text(),
  qty: integer().notNull(),
});

export const decibelReadings = sqliteTable('decibelReadings', {
  ...stamped,
  takenAt: integer().notNull(),
  dbValue: text().notNull(),
  weighting: text().$type<DecibelReading['weighting']>().notNull(),
  label: text().notNull(),
});

export const favouriteSpecies = sqliteTable('favouriteSpecies', stamped);

export const speciesPhotos = sqliteTable('speciesPhotos', { ...stamped, fileName: text().notNull() });
