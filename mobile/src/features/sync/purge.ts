// With an account, the server decides whether a purge happens. Until then the row is only hidden.
import type { ExpectedRow } from '../../api/generated/schema';
import type { Queryable, Transaction } from '../../db/database';
import type { Entity, RowReference } from '../../db/entities';
import { eraseRows } from '../../db/eraseRows';
import { listSubtree, listSubtreeIds } from '../../db/hierarchy';
import { enqueueMutations } from './outbox';

const IDS_SQL = '(SELECT value FROM json_each(?1))';

export async function enqueuePurge(transaction: Transaction, root: RowReference): Promise<void> {
  const { entity, id } = root;
  const subtreeIds = await listSubtreeIds(transaction, [root]);
  const erasedIds = await eraseRejectedCreates(transaction, subtreeIds);
  if (erasedIds.has(id)) return;

  const bodyHashes = new Map([
    ...(await hashStoredBodies(transaction, subtreeIds)),
    ...(await discardRejectedUpdates(transaction, subtreeIds)),
  ]);
  const expectedRows = subtreeIds.map((rowId): ExpectedRow => {
    const bodyHash = bodyHashes.get(rowId);
    return bodyHash === undefined ? { id: rowId } : { id: rowId, bodyHash };
  });
  await enqueueMutations(transaction, [{ entity, id, op: 'purge', payload: { expectedRows } }]);
  await transaction.query('INSERT OR IGNORE INTO hiddenRows (entity, id) VALUES (?, ?)', [
    entity,
    id,
  ]);
  transaction.markChanged(entity);
}

/** Returns the ids of the rows that await a purge, with those of their descendants. */
export async function listHiddenIds(source: Queryable): Promise<string[]> {
  return listSubtreeIds(source, await source.query('SELECT entity, id FROM hiddenRows'));
}

/** The server never stored these rows, so it will send no tombstones. Returns the erased ids. */
async function eraseRejectedCreates(transaction: Transaction, ids: string[]): Promise<Set<string>> {
  const rejectedRows = await transaction.query<{ entity: Entity; id: string }>(
    `SELECT entity, id FROM outbox
     WHERE rejectionCode IS NOT NULL AND op = 'create' AND entity != 'sketchDoc' AND id IN ${IDS_SQL}`,
    [JSON.stringify(ids)],
  );
  const erasedIds = new Set<string>();
  for (const { entity, id } of rejectedRows) {
    for (const group of await listSubtree(transaction, { entity, ids: [id] })) {
      await eraseRows(transaction, group);
      await transaction.query(`DELETE FROM outbox WHERE id IN ${IDS_SQL}`, [
        JSON.stringify(group.ids),
      ]);
      for (const erasedId of group.ids) erasedIds.add(erasedId);
      transaction.markChanged('syncState');
    }
  }
  return erasedIds;
}

async function hashStoredBodies(
  transaction: Transaction,
  ids: string[],
): Promise<[string, string][]> {
  const pages = await transaction.query<{ id: string; bodyJson: string }>(
    `SELECT id, bodyJson FROM pages WHERE id IN ${IDS_SQL}`,
    [JSON.stringify(ids)],
  );
  return Promise.all(
    pages.map(async ({ id, bodyJson }): Promise<[string, string]> => [
      id,
      await transaction.computeSha256(bodyJson),
    ]),
  );
}

/**
 * Deletes the rejected entries of `ids` and the body updates that wait behind them.
 * Returns, for each affected page, the hash of the body that the server still holds.
 */
async function discardRejectedUpdates(
  transaction: Transaction,
  ids: string[],
): Promise<[string, string][]> {
  const condition = `id IN (SELECT id FROM outbox WHERE rejectionCode IS NOT NULL AND id IN ${IDS_SQL})`;
  const parameters = [JSON.stringify(ids)];
  // With min(), SQLite takes `baseBodyHash` from the first entry of each page.
  const firstUpdates = await transaction.query<{ id: string; baseBodyHash: string }>(
    `SELECT id, baseBodyHash, min(sequence) FROM outbox
     WHERE ${condition} AND baseBodyHash IS NOT NULL GROUP BY id`,
    parameters,
  );
  await transaction.query(
    `DELETE FROM outbox
     WHERE ${condition} AND (rejectionCode IS NOT NULL OR baseBodyHash IS NOT NULL)`,
    parameters,
  );
  return firstUpdates.map(({ id, baseBodyHash }) => [id, baseBodyHash]);
}
