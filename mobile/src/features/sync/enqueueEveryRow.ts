import type { Queryable, Transaction } from '../../db/database';
import { ENTITIES, ENTITY_DEFINITIONS, type Entity } from '../../db/entities';
import type { RowGroup } from '../../db/hierarchy';
import { writeSettings } from '../settings/settingsRepository';
import { enqueueCreates, enqueueStoredFields, enqueueUpdates } from './outbox';
import { hasAccount } from './syncState';

interface EnqueueOptions {
  /** Limits the rows. The default is all of them. */
  ids?: string[];
  /** Adds a body update with no base for each page, for a server that may hold an older body. */
  includesBodyUpdates?: boolean;
}

/** Enqueues a `create` for every row, parents first, and then an update for each trashed row. */
export async function enqueueEveryRow(
  transaction: Transaction,
  { ids, includesBodyUpdates = false }: EnqueueOptions = {},
): Promise<void> {
  for (const entity of ENTITIES) {
    await enqueueCreates(transaction, await listRows(transaction, entity, ids));
  }
  if (includesBodyUpdates) {
    await enqueueStoredFields(transaction, await listRows(transaction, 'page', ids), {
      op: 'update',
      fields: ['bodyJson', 'plainText', 'updatedAt'],
      baseBodyHash: '',
    });
  }
  // These come last, because a create or a body update takes a row's ancestors out of Trash.
  for (const entity of ENTITIES.filter((name) => name !== 'sketchDoc')) {
    const trashedRows = await listRows(transaction, entity, ids, 'deletedAt IS NOT NULL');
    await enqueueUpdates(transaction, trashedRows, ['deletedAt']);
  }
}

/**
 * Syncs the rows `ids` that a restore inserted outside the write path. With no account, it records
 * the restore, so that a later sign-in to a non-empty account asks before it duplicates them.
 */
export async function enqueueRestoredRows(transaction: Transaction, ids: string[]): Promise<void> {
  if (await hasAccount(transaction)) await enqueueEveryRow(transaction, { ids });
  else await writeSettings(transaction, { hasUnsyncedRestore: true });
}

async function listRows(
  source: Queryable,
  entity: Entity,
  ids: string[] | undefined,
  condition = 'TRUE',
): Promise<RowGroup> {
  // A sketch precedes the photos that it owns.
  const order = entity === 'attachment' ? 'ownerAttachmentId IS NOT NULL, rowid' : 'rowid';
  const rows = await source.query<{ id: string }>(
    `SELECT id FROM ${ENTITY_DEFINITIONS[entity].table}
     WHERE ${condition} AND (?1 IS NULL OR id IN (SELECT value FROM json_each(?1)))
     ORDER BY ${order}`,
    [ids ? JSON.stringify(ids) : null],
  );
  return { entity, ids: rows.map(({ id }) => id) };
}
