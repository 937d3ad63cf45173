// The write path. Every user edit of an entity goes through one of these three functions,
// which write the row, its search text and its outbox entry in the caller's transaction.
import { updateSearchEntries } from '../features/search/searchEntries';
import { enqueueBodyUpdate, enqueueCreates, enqueueUpdates } from '../features/sync/outbox';
import { enqueuePurge } from '../features/sync/purge';
import { BODY_FIELDS, listUpdateFields, type Fields } from '../features/sync/syncedFields';
import { hasAccount } from '../features/sync/syncState';
import type { Transaction } from './database';
import {
  ENTITY_DEFINITIONS,
  type Entity,
  type EntityRows,
  type RowReference,
  type Timestamp,
} from './entities';
import { eraseRows } from './eraseRows';
import { listSubtrees } from './hierarchy';

export type NewRow<Name extends Entity> = Omit<EntityRows[Name], 'updatedAt' | 'deletedAt'>;
type RowChanges<Name extends Entity> = Partial<Omit<EntityRows[Name], 'id' | 'updatedAt'>>;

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
  if (await hasAccount(transaction))
    await enqueueCreates(transaction, { entity, ids: [newRow.id] });
}

/**
 * Writes the fields of `changes` that differ from the stored row, if any. A change of device-only
 * fields, such as `uploadState`, keeps `updatedAt` and is not enqueued.
 * `baseBodyJson` is the body that an edit of a page started from. It defaults to the stored body.
 */
export async function updateRow<Name extends Entity>(
  transaction: Transaction,
  entity: Name,
  id: string,
  changes: RowChanges<Name>,
  baseBodyJson?: string,
): Promise<void> {
  const { table } = ENTITY_DEFINITIONS[entity];
  const [storedRow] = await transaction.query<Fields & { updatedAt: Timestamp }>(
    `SELECT ${['updatedAt', ...Object.keys(changes)].join(', ')} FROM ${table} WHERE id = ?`,
    [id],
  );
  if (!storedRow) throw new Error(`cannot update ${entity} ${id}: the row does not exist`);

  const fields: Fields = Object.fromEntries(
    Object.entries(changes as Fields).filter(([column, value]) => value !== storedRow[column]),
  );
  if (Object.keys(fields).length === 0) return;
  const syncedFields = listUpdateFields(entity, Object.keys(fields));
  const updatedAt = computeUpdatedAt(transaction.startedAt, storedRow.updatedAt);
  if (syncedFields.length > 0) fields.updatedAt = updatedAt;

  const assignments = Object.keys(fields).map((column) => `${column} = ?`);
  await transaction.query(`UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?`, [
    ...Object.values(fields),
    id,
  ]);
  await updateSearchEntries(transaction, entity, [id]);
  transaction.markChanged(entity);

  if (!(await hasAccount(transaction))) return;
  const otherFields = syncedFields.filter((field) => !BODY_FIELDS.includes(field));
  if (otherFields.length > 0) await enqueueUpdates(transaction, { entity, ids: [id] }, otherFields);
  if (syncedFields.includes('bodyJson')) {
    const { bodyJson, plainText } = changes as Fields;
    await enqueueBodyUpdate(transaction, id, {
      bodyJson: String(bodyJson),
      plainText: String(plainText),
      updatedAt,
      baseBodyJson: baseBodyJson ?? String(storedRow.bodyJson),
    });
  }
}

/** An edit outranks every value that this device has seen, even if its clock is behind. */
function computeUpdatedAt(now: Timestamp, storedUpdatedAt: Timestamp): Timestamp {
  return new Date(Math.max(Date.parse(now), Date.parse(storedUpdatedAt) + 1)).toISOString();
}

/** Erases rows and their descendants: at once with no account, and otherwise through the server. */
export async function purgeRows(transaction: Transaction, roots: RowReference[]): Promise<void> {
  if (await hasAccount(transaction)) {
    for (const root of roots) await enqueuePurge(transaction, root);
    return;
  }
  for (const group of await listSubtrees(transaction, roots)) await eraseRows(transaction, group);
}
