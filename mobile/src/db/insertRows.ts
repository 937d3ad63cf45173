import type { SqlValue } from '../device/sqlite';
import type { Transaction } from './database';
import { ENTITY_DEFINITIONS, type Entity, type EntityRows } from './entities';

/** Keeps a statement below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 500;

/** Writes no search entries and no outbox entries. All `rows` must have the same key order. */
export async function insertRows(
  transaction: Transaction,
  entity: Entity,
  rows: EntityRows[Entity][],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  for (let offset = 0; offset < rows.length; offset += ROWS_PER_STATEMENT) {
    const batch = rows.slice(offset, offset + ROWS_PER_STATEMENT);
    await transaction.query(
      `INSERT INTO ${ENTITY_DEFINITIONS[entity].table} (${columns.join(', ')})
       VALUES ${batch.map(() => placeholders).join(', ')}`,
      batch.flatMap((row) => Object.values(row) as SqlValue[]),
    );
  }
  transaction.markChanged(entity);
}
