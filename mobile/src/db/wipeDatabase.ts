import { CHANGE_TAGS, type Queryable, type Transaction } from './database';
import { ENTITY_DEFINITIONS } from './entities';

/** Empties every table except `keptTables`. */
export async function deleteAllRows(
  transaction: Transaction,
  keptTables: string[] = [],
): Promise<void> {
  const allTables = await transaction.query<{ name: string }>(
    `SELECT name FROM pragma_table_list
     WHERE schema = 'main' AND type = 'table' AND name NOT LIKE 'sqlite%'`,
  );
  // The entities' triggers copy bodies into the outbox and keep the search tables consistent.
  // So the outbox is emptied before the entities, and the search tables after them.
  const tables = new Set([
    'outbox',
    ...Object.values(ENTITY_DEFINITIONS).map(({ table }) => table),
    ...allTables.map(({ name }) => name),
  ]);
  for (const table of tables) {
    if (!keptTables.includes(table)) await transaction.query(`DELETE FROM ${table}`);
  }
  await transaction.query(`INSERT INTO searchIndex (searchIndex) VALUES ('delete-all')`);
  for (const tag of CHANGE_TAGS) transaction.markChanged(tag);
}

/** Removes deleted text from the free pages of the file and from the write-ahead log. */
export async function compactDatabase(database: Queryable): Promise<void> {
  await database.query('VACUUM');
  await database.query('PRAGMA wal_checkpoint(TRUNCATE)');
}
