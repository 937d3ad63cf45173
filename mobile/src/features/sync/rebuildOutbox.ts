// Starts sync over, for a server that does not hold what this device has pushed.
import type { Transaction } from '../../db/database';
import type { RowReference } from '../../db/entities';
import { purgeRows } from '../../db/writeRow';
import { toLocalDate } from '../calendar/localDate';
import type { PageBody } from '../editor/body';
import { appendPage } from '../pages/pagesRepository';
import { ensureRecoveredTab } from '../tabs/ensureRecoveredTab';
import { enqueueEveryRow } from './enqueueEveryRow';
import { enqueueMutations, type NewMutation } from './outbox';
import type { SyncState } from './syncState';

type Owner = Pick<SyncState, 'userId' | 'email'>;

/** Gives the database to `owner`, and enqueues every row for upload. */
export async function assignAccount(
  transaction: Transaction,
  owner: Owner,
  options?: { includesBodyUpdates: boolean },
): Promise<void> {
  await detachFromServer(transaction);
  const hiddenRows = await transaction.query<RowReference>(
    'DELETE FROM hiddenRows RETURNING entity, id',
  );
  await purgeRows(transaction, hiddenRows);
  // The new account may hold rows with ids that the previous one erased.
  await transaction.query('DELETE FROM erasedRows');
  await insertSyncState(transaction, owner);
  await enqueueEveryRow(transaction, options);
}

/** Handles `cursor_invalid`: the server's database was restored, and may lack any row or edit. */
export async function rebuildOutbox(transaction: Transaction, owner: Owner): Promise<void> {
  // A create has no effect on a row that the server holds, so these must still be sent.
  const pendingEntries = await transaction.query<
    Omit<NewMutation, 'payload'> & { payloadJson: string }
  >(
    `SELECT entity, id, op, payloadJson FROM outbox
     WHERE op != 'create' AND baseBodyHash IS NULL AND (entity, id) NOT IN erasedRows
     ORDER BY sequence`,
  );
  await detachFromServer(transaction);
  await insertSyncState(transaction, owner);
  await enqueueEveryRow(transaction, { includesBodyUpdates: true });
  for (const { payloadJson, ...entry } of pendingEntries) {
    const payload = JSON.parse(payloadJson) as NewMutation['payload'];
    await enqueueMutations(transaction, [{ ...entry, payload }]);
  }
}

/** Leaves the database as if it had never synced. */
async function detachFromServer(transaction: Transaction): Promise<void> {
  await transaction.query('DELETE FROM syncState');
  await recoverBodiesOfErasedPages(transaction);
  await transaction.query('DELETE FROM outbox');
  await transaction.query(`UPDATE attachments SET remoteKey = NULL, uploadState = 'pending'`);
  transaction.markChanged('attachment');
}

async function insertSyncState(transaction: Transaction, { userId, email }: Owner): Promise<void> {
  await transaction.query('INSERT INTO syncState (userId, email) VALUES (?, ?)', [userId, email]);
  transaction.markChanged('syncState');
}

/** The unsent text of an erased page exists in the outbox only. Saves it as a new page. */
async function recoverBodiesOfErasedPages(transaction: Transaction): Promise<void> {
  const bodies = await transaction.query<PageBody>(
    `SELECT payloadJson ->> 'bodyJson' AS bodyJson, payloadJson ->> 'plainText' AS plainText
     FROM outbox WHERE sequence IN (
       SELECT max(sequence) FROM outbox
       WHERE baseBodyHash IS NOT NULL AND id NOT IN (SELECT id FROM pages) GROUP BY id)`,
  );
  const date = toLocalDate(new Date(transaction.startedAt));
  for (const body of bodies) {
    const tabId = await ensureRecoveredTab(transaction);
    await appendPage(transaction, { tabId, date, content: { title: '', ...body } });
  }
}
