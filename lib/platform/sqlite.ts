import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver } from '@/lib/domain/ports';

/** Uses only the async API: the sync one needs special headers in a browser. */
export async function openSqlite(): Promise<SqlDriver> {
  const connection = await openDatabaseAsync('shop.db');
  return {
    exec: (sql) => connection.execAsync(sql),
    async query(sql, values) {
      const statement = await connection.prepareAsync(sql);
      try {
        return await (await statement.executeForRawResultAsync<Record<string, unknown>>(values)).getAllAsync();
      } finally {
        // Finalizing a failed statement repeats its error.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
  };
}
