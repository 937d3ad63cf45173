import type { Change } from '../../api/generated/schema';
import type { Transaction } from '../../db/database';
import { ENTITIES, ENTITY_DEFINITIONS, type Entity } from '../../db/entities';
import { eraseRows } from '../../db/eraseRows';
import type { SqlValue } from '../../device/sqlite';
import { updateSearchEntries } from '../search/searchEntries';
import {
  convertToSqlValue,
  CREATE_PAYLOAD_FIELDS,
  PULLED_FIELDS,
  type Fields,
} from './syncedFields';

type PulledRow = Record<string, SqlValue | boolean> & { id: string };

/** Parameter 1 is the entity, and parameter 2 the JSON array of ids. */
const ROW_FILTER_SQL = 'entity = ?1 AND id IN (SELECT value FROM json_each(?2))';

/** Stores one page of a pull. A child may precede its parent; the views show it once both exist. */
export async function applyChanges(transaction: Transaction, allChanges: Change[]): Promise<void> {
  for (const entity of ENTITIES) {
    const changes = allChanges.filter((change) => change.entity === entity);
    if (changes.length === 0) continue;
    const tombstoneIds = changes.filter(({ row }) => row === null).map(({ id }) => id);
    await eraseRows(transaction, { entity, ids: tombstoneIds });
    await storeRows(
      transaction,
      entity,
      changes.flatMap(({ row }) => row ?? []),
    );
    await transaction.query(
      `DELETE FROM hiddenRows WHERE ${ROW_FILTER_SQL}
       AND NOT EXISTS (SELECT 1 FROM outbox WHERE outbox.id = hiddenRows.id AND op = 'purge')`,
      [entity, JSON.stringify(changes.map(({ id }) => id))],
    );
    transaction.markChanged(entity);
  }
}

async function storeRows(
  transaction: Transaction,
  entity: Entity,
  pulledRows: PulledRow[],
): Promise<void> {
  const parameters = [entity, JSON.stringify(pulledRows.map(({ id }) => id))];
  const erasedRows = await transaction.query<{ id: string }>(
    `SELECT id FROM erasedRows WHERE ${ROW_FILTER_SQL}`,
    parameters,
  );
  const erasedIds = new Set(erasedRows.map(({ id }) => id));
  const rows = pulledRows.filter(({ id }) => !erasedIds.has(id));
  const changedIds = new Set(await listChangedIds(transaction, entity, rows));

  // A pending purge keeps its row in Trash, and so out of every list.
  const pendingRows = await transaction.query<{ id: string; fields: string }>(
    `SELECT entry.id, group_concat(iif(op = 'purge', 'deletedAt', field.key)) AS fields
     FROM (SELECT * FROM outbox WHERE ${ROW_FILTER_SQL}) AS entry, json_each(payloadJson) AS field
     GROUP BY entry.id`,
    parameters,
  );
  const pendingFieldsById = new Map(pendingRows.map(({ id, fields }) => [id, fields.split(',')]));

  const acknowledgedRows = rows.filter(({ id }) => !pendingFieldsById.has(id));
  const changedRows = acknowledgedRows.filter(({ id }) => changedIds.has(id));
  const unchangedRows = acknowledgedRows.filter(({ id }) => !changedIds.has(id));
  await upsertRows(transaction, entity, changedRows, []);
  await updateMetadata(transaction, entity, unchangedRows);
  for (const row of rows) {
    const pendingFields = pendingFieldsById.get(row.id);
    if (pendingFields) await upsertRows(transaction, entity, [row], pendingFields);
  }
  await updateSearchEntries(transaction, entity, [...changedIds]);
  if (entity === 'attachment') await markUploadsDone(transaction, rows);
}

/** A pull also returns each row that this device pushed. Its content needs no second write. */
async function listChangedIds(
  transaction: Transaction,
  entity: Entity,
  rows: PulledRow[],
): Promise<string[]> {
  const fields = CREATE_PAYLOAD_FIELDS[entity];
  const storedRows = await transaction.query<Fields>(
    `SELECT id, ${fields.join(', ')} FROM ${ENTITY_DEFINITIONS[entity].table}
     WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(rows.map(({ id }) => id))],
  );
  const storedRowsById = new Map(storedRows.map((row) => [row.id, row]));
  const isChanged = (row: PulledRow): boolean =>
    fields.some(
      (field) => storedRowsById.get(row.id)?.[field] !== convertToSqlValue(row[field] ?? null),
    );
  return rows.filter(isChanged).map(({ id }) => id);
}

/** Existing rows keep their `keptFields`, and the higher `updatedAt`. */
async function upsertRows(
  transaction: Transaction,
  entity: Entity,
  rows: PulledRow[],
  keptFields: string[],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = ['id', ...PULLED_FIELDS[entity]];
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  const assignments = PULLED_FIELDS[entity]
    .filter((field) => field !== 'updatedAt' && !keptFields.includes(field))
    .map((field) => `${field} = excluded.${field}`)
    .concat('updatedAt = max(updatedAt, excluded.updatedAt)');
  await transaction.query(
    `INSERT INTO ${ENTITY_DEFINITIONS[entity].table} (${columns.join(', ')})
     VALUES ${rows.map(() => placeholders).join(', ')}
     ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
    rows.flatMap((row) => columns.map((column) => convertToSqlValue(row[column] ?? null))),
  );
}

/** Writes only the pulled fields that a `create` lacks, such as `deletedAt` and `version`. */
async function updateMetadata(
  transaction: Transaction,
  entity: Entity,
  rows: PulledRow[],
): Promise<void> {
  const fields = PULLED_FIELDS[entity].filter(
    (field) => !CREATE_PAYLOAD_FIELDS[entity].includes(field),
  );
  if (rows.length === 0 || fields.length === 0) return;
  const assignments = fields.map((field) => `${field} = pulled.value ->> '${field}'`);
  await transaction.query(
    `UPDATE ${ENTITY_DEFINITIONS[entity].table} AS stored SET ${assignments.join(', ')}
     FROM json_each(?) AS pulled WHERE stored.id = pulled.value ->> 'id'`,
    [JSON.stringify(rows, ['id', ...fields])],
  );
}

async function markUploadsDone(transaction: Transaction, attachments: PulledRow[]): Promise<void> {
  const ids = attachments.filter(({ remoteKey }) => remoteKey !== null).map(({ id }) => id);
  await transaction.query(
    `UPDATE attachments SET uploadState = 'done' WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
}
