import type { SqliteConnection } from '../device/sqlite';

export async function runInTransaction<Result>(
  connection: SqliteConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back and ROLLBACK fails.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
