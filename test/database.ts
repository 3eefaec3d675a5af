import { randomUUID } from 'node:crypto';

import Sqlite from 'better-sqlite3';

import { openDatabase } from '@/lib/db/database';
import { seedDefaults } from '@/lib/db/settings';
import { defaultSettings } from '@/lib/domain/shop-defaults';

export const US_REGION = {
  locale: 'en-US',
  country: 'US',
  currency: 'USD',
  languages: ['en'],
  separators: { decimal: '.', group: ',' },
  firstWeekday: 0,
};

/** Real SQLite behind the app's driver port. */
export function sqliteDriver(file = ':memory:') {
  const sqlite = new Sqlite(file);
  return {
    sqlite,
    exec: async (sql) => void sqlite.exec(sql),
    async query(sql, values) {
      const statement = sqlite.prepare(sql);
      if (statement.reader) return statement.raw().all(values);
      statement.run(values);
      return [];
    },
  };
}

/** A database as a fresh install has it. */
export async function freshDatabase({ driver = sqliteDriver(), now = Date.now, region = US_REGION } = {}) {
  const db = await openDatabase(driver, { now, newId: randomUUID });
  await db.write((tx) => seedDefaults(tx, defaultSettings(region)));
  return db;
}

export function memoryFiles() {
  const files = new Map();
  return {
    write: async (name, bytes) => void files.set(name, bytes),
    read: async (name) => files.get(name) ?? Promise.reject(new Error(`No file ${name}`)),
    remove: async (name) => void files.delete(name),
    list: async () => [...files].map(([name, bytes]) => ({ name, size: bytes.length })),
  };
}
