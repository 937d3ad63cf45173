// The write path. Every user edit of an entity goes through one of these three functions.
import type { SqlValue } from '../device/sqlite';
import { updateSearchEntries } from '../features/search/searchEntries';
import type { Transaction } from './database';
import {
  ENTITY_DEFINITIONS,
  type Entity,
  type EntityRows,
  type RowReference,
  type Timestamp,
} from './entities';
import { listSubtree } from './hierarchy';

type Fields = Record<string, SqlValue>;

export type NewRow<Name extends Entity> = Omit<EntityRows[Name], 'updatedAt' | 'deletedAt'>;
export type RowChanges<Name extends Entity> = Partial<Omit<EntityRows[Name], 'id' | 'updatedAt'>>;

export async function insertRow<Name extends Entity>(
  transaction: Transaction,
  entity: Name,
  newRow: NewRow<Name>,
): Promise<void> {
  const row: Fields = { ...newRow, updatedAt: transaction.startedAt };
  const columns = Object.keys(row);
  await transaction.query(
    `INSERT INTO ${ENTITY_DEFINITIONS[entity].table} (${columns.join(', ')})
     VALUES (${columns.map(() => '?').join(', ')})`,
    Object.values(row),
  );
  await updateSearchEntries(transaction, entity, [newRow.id]);
  transaction.markChanged(entity);
}

/**
 * Writes the fields of `changes` that differ from the stored row, if any.
 * `updatedAt` becomes `max(now, updatedAt + 1 ms)`, so that the edit outranks every value that
 * this device has seen, even if its clock is behind.
 */
export async function updateRow<Name extends Entity>(
  transaction: Transaction,
  entity: Name,
  id: string,
  changes: RowChanges<Name>,
): Promise<void> {
  const { table } = ENTITY_DEFINITIONS[entity];
  const [storedRow] = await transaction.query<Fields & { updatedAt: Timestamp }>(
    `SELECT ${['updatedAt', ...Object.keys(changes)].join(', ')} FROM ${table} WHERE id = ?`,
    [id],
  );
  if (!storedRow) throw new Error(`cannot update ${entity} ${id}: the row does not exist`);

  const changedEntries = Object.entries(changes as Fields).filter(
    ([column, value]) => value !== storedRow[column],
  );
  if (changedEntries.length === 0) return;

  const updatedAtMs = Math.max(
    Date.parse(transaction.startedAt),
    Date.parse(storedRow.updatedAt) + 1,
  );
  const fields: Fields = {
    ...Object.fromEntries(changedEntries),
    updatedAt: new Date(updatedAtMs).toISOString(),
  };
  const assignments = Object.keys(fields).map((column) => `${column} = ?`);
  await transaction.query(`UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?`, [
    ...Object.values(fields),
    id,
  ]);
  await updateSearchEntries(transaction, entity, [id]);
  transaction.markChanged(entity);
}

/** Erases a row and its descendants, and records their ids so that they are never recreated. */
export async function purgeRow(transaction: Transaction, root: RowReference): Promise<void> {
  const groups = await listSubtree(transaction, { entity: root.entity, ids: [root.id] });
  for (const { entity, ids } of groups) {
    const idsJson = JSON.stringify(ids);
    await transaction.query(
      `DELETE FROM ${ENTITY_DEFINITIONS[entity].table} WHERE id IN (SELECT value FROM json_each(?))`,
      [idsJson],
    );
    await transaction.query(
      'INSERT OR IGNORE INTO erasedRows (entity, id) SELECT ?, value FROM json_each(?)',
      [entity, idsJson],
    );
    transaction.markChanged(entity);
  }
}
