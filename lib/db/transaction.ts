import type { SqlDriver } from '@/lib/domain/ports';

export async function inTransaction<T>(driver: SqlDriver, job: () => PromiseLike<T>): Promise<T> {
  await driver.exec('BEGIN IMMEDIATE');
  try {
    const result = await job();
    await driver.exec('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back by itself, and saying so again would hide the cause.
    await driver.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
