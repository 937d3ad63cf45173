// Appends to the outbox. The write path calls these in the transaction that changes the row.
import type { Mutation } from '../../api/generated/schema';
import type { Transaction } from '../../db/database';
import { ENTITY_DEFINITIONS, type Entity } from '../../db/entities';
import type { RowGroup } from '../../db/hierarchy';
import { BODY_FIELDS, CREATE_PAYLOAD_FIELDS } from './syncedFields';

const INSERT_SQL = 'INSERT INTO outbox (mutationId, entity, id, op, baseBodyHash, payloadJson)';

export interface NewMutation {
  entity: Entity;
  id: string;
  op: Mutation['op'];
  payload: Record<string, unknown> & { baseBodyHash?: string };
}

export async function enqueueMutations(
  transaction: Transaction,
  mutations: NewMutation[],
): Promise<void> {
  if (mutations.length === 0) return;
  await transaction.query(
    `${INSERT_SQL} VALUES ${mutations.map(() => '(?, ?, ?, ?, ?, ?)').join(', ')}`,
    mutations.flatMap(({ entity, id, op, payload }) => [
      transaction.generateId(),
      entity,
      id,
      op,
      payload.baseBodyHash ?? null,
      JSON.stringify(payload),
    ]),
  );
  transaction.markChanged('outbox');
}

interface StoredFieldsOptions {
  op: 'create' | 'update';
  fields: string[];
  baseBodyHash?: string;
}

/**
 * Enqueues one mutation for each of `ids`, in their order, with the stored values of `fields`.
 * The body of a `create` is null: the push reads it from the row, and a trigger copies it here if
 * the row changes first.
 */
export async function enqueueStoredFields(
  transaction: Transaction,
  { entity, ids }: RowGroup,
  { op, fields, baseBodyHash }: StoredFieldsOptions,
): Promise<void> {
  if (ids.length === 0) return;
  const payloadMembers = fields.map((field) =>
    op === 'create' && BODY_FIELDS.includes(field)
      ? `'${field}', NULL`
      : `'${field}', stored.${field}`,
  );
  if (baseBodyHash !== undefined) payloadMembers.push(`'baseBodyHash', ?4`);
  const entries = ids.map((id) => ({ id, mutationId: transaction.generateId() }));
  await transaction.query(
    `${INSERT_SQL}
     SELECT entry.value ->> 'mutationId', ?2, stored.id, ?3, ?4, json_object(${payloadMembers.join(', ')})
     FROM json_each(?1) AS entry
     CROSS JOIN ${ENTITY_DEFINITIONS[entity].table} AS stored ON stored.id = entry.value ->> 'id'
     ORDER BY entry.rowid`,
    [JSON.stringify(entries), entity, op, baseBodyHash ?? null],
  );
  transaction.markChanged('outbox');
}

export function enqueueCreates(transaction: Transaction, rows: RowGroup): Promise<void> {
  return enqueueStoredFields(transaction, rows, {
    op: 'create',
    fields: CREATE_PAYLOAD_FIELDS[rows.entity],
  });
}

export function enqueueUpdates(
  transaction: Transaction,
  rows: RowGroup,
  fields: string[],
): Promise<void> {
  return enqueueStoredFields(transaction, rows, { op: 'update', fields: [...fields, 'updatedAt'] });
}

interface BodyUpdate {
  bodyJson: string;
  plainText: string;
  updatedAt: string;
  /** The body that the edit started from. */
  baseBodyJson: string;
}

/** Replaces the unsent update that produced `baseBodyJson`, if there is one, and keeps its base. */
export async function enqueueBodyUpdate(
  transaction: Transaction,
  pageId: string,
  { baseBodyJson, ...fields }: BodyUpdate,
): Promise<void> {
  const [replacedEntry] = await transaction.query<{ baseBodyHash: string }>(
    `DELETE FROM outbox
     WHERE sequence = (SELECT max(sequence) FROM outbox WHERE id = ? AND baseBodyHash IS NOT NULL)
       AND NOT isSent AND payloadJson ->> 'bodyJson' = ?
     RETURNING baseBodyHash`,
    [pageId, baseBodyJson],
  );
  // An empty base, from enqueueEveryRow, would make this edit conflict with its own predecessor.
  const keepsBase = replacedEntry !== undefined && replacedEntry.baseBodyHash !== '';
  const baseBodyHash = keepsBase
    ? replacedEntry.baseBodyHash
    : await transaction.computeSha256(baseBodyJson);
  const payload = { ...fields, baseBodyHash };
  await enqueueMutations(transaction, [{ entity: 'page', id: pageId, op: 'update', payload }]);
}
