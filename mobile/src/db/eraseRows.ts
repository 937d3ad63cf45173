import type { Transaction } from './database';
import { ENTITY_DEFINITIONS } from './entities';
import type { RowGroup } from './hierarchy';

/** Deletes the rows, but not their descendants, and records the ids so that they are never recreated. */
export async function eraseRows(
  transaction: Transaction,
  { entity, ids }: RowGroup,
): Promise<void> {
  if (ids.length === 0) return;
  const idsJson = JSON.stringify(ids);
  // The rows' trigger would delete these in id order, and FTS5 writes a segment at each lower key.
  await transaction.query(
    `DELETE FROM searchEntries WHERE key IN (
       SELECT key FROM searchEntries WHERE entity = ? AND id IN (SELECT value FROM json_each(?)))`,
    [entity, idsJson],
  );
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
