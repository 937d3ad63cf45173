import type { SqliteConnection } from '../device/sqlite';
import { runInTransaction } from './runInTransaction';

/** The database was written by a newer release of the app. */
export class NewerSchemaError extends Error {}

/** Applies each pending migration in its own transaction, together with its `user_version`. */
export async function migrateSchema(
  connection: SqliteConnection,
  migrations: readonly string[],
): Promise<void> {
  const [row] = await connection.query<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new NewerSchemaError(
      `schema version must be at most ${migrations.length}, got ${storedVersion}`,
    );
  }
  for (const [index, sql] of migrations.entries()) {
    if (index < storedVersion) continue;
    await runInTransaction(connection, async () => {
      await connection.execute(sql);
      await connection.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
