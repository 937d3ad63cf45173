import type { ApiClient } from '../../api/apiClient';
import { ApiError, getApiErrorCode } from '../../api/ApiError';
import type { Mutation, MutationResult, Rejection } from '../../api/generated/schema';
import type { Database, Queryable, Transaction } from '../../db/database';
import { listSubtreeIds } from '../../db/hierarchy';
import type { BatchSize } from './batchSize';
import { convertToPayload } from './syncedFields';

/** Far below the server's limit, so that a failed request on a slow link wastes little. */
const MAX_BATCH_BYTES = 2 * 1024 * 1024;

export type RejectionCode = Rejection['code'] | 'too_large';

interface OutboxEntry extends Omit<Mutation, 'payload'> {
  sequence: number;
  payloadJson: string;
}

/** Sends the entries that exist now, in order, until each is acknowledged or rejected. */
export async function pushOutbox(
  database: Database,
  api: Pick<ApiClient, 'pushMutations'>,
  batchSize: BatchSize,
): Promise<void> {
  // Without this bound, continuous typing would postpone the pull indefinitely.
  const [lastEntry] = await database.query<{ sequence: number }>(
    'SELECT sequence FROM outbox ORDER BY sequence DESC LIMIT 1',
  );
  if (!lastEntry) return;

  for (;;) {
    const entries = await database.runTransaction((transaction) =>
      markNextBatchSent(transaction, lastEntry.sequence, batchSize.get()),
    );
    if (entries.length === 0) return;
    try {
      const rejectionCodes = await sendBatch(api, entries);
      await database.runTransaction((transaction) =>
        recordResults(transaction, entries, rejectionCodes),
      );
    } catch (error) {
      const code = getApiErrorCode(error);
      if (code === 'timeout' || code === 'payload_too_large') batchSize.halve(entries.length);
      if (code !== 'payload_too_large') throw error;
    }
  }
}

/** A rejected entry blocks the later entries of its row and of that row's descendants. */
async function listBlockedIds(source: Queryable): Promise<string[]> {
  return listSubtreeIds(
    source,
    await source.query('SELECT entity, id FROM outbox WHERE rejectionCode IS NOT NULL'),
  );
}

/** The mark commits before the request starts, so that an entry is never replaced while in flight. */
async function markNextBatchSent(
  transaction: Transaction,
  lastSequence: number,
  maxCount: number,
): Promise<OutboxEntry[]> {
  const entries = await transaction.query<OutboxEntry>(
    `WITH candidates AS (
       SELECT sequence, octet_length(payloadJson) AS byteCount FROM outbox
       WHERE sequence <= ? AND id NOT IN (SELECT value FROM json_each(?))
       ORDER BY sequence LIMIT ?),
     offsets AS (
       SELECT sequence, sum(byteCount) OVER (ORDER BY sequence) - byteCount AS byteOffset
       FROM candidates)
     UPDATE outbox SET isSent = 1
     WHERE sequence IN (SELECT sequence FROM offsets WHERE byteOffset < ${MAX_BATCH_BYTES})
     RETURNING sequence, mutationId, entity, id, op, payloadJson`,
    [lastSequence, JSON.stringify(await listBlockedIds(transaction)), maxCount],
  );
  // RETURNING has no defined order.
  return entries.sort((first, second) => first.sequence - second.sequence);
}

/** Returns each entry's rejection code, or null if the server acknowledged it. */
async function sendBatch(
  api: Pick<ApiClient, 'pushMutations'>,
  entries: OutboxEntry[],
): Promise<(RejectionCode | null)[]> {
  const mutations = entries.map(
    ({ mutationId, entity, id, op, payloadJson }) =>
      ({ mutationId, entity, id, op, payload: convertToPayload(payloadJson) }) as Mutation,
  );
  let results: MutationResult[];
  try {
    ({ results } = await api.pushMutations({ mutations }));
  } catch (error) {
    // A single entry cannot be split further.
    if (getApiErrorCode(error) === 'payload_too_large' && entries.length === 1)
      return ['too_large'];
    throw error;
  }
  return entries.map(({ mutationId }, index) => {
    const result = results[index];
    if (result?.mutationId !== mutationId) {
      throw new ApiError('network', `push response has no result for mutation ${mutationId}`);
    }
    return result.status === 'rejected' ? (result.error?.code ?? 'invalid') : null;
  });
}

async function recordResults(
  transaction: Transaction,
  entries: OutboxEntry[],
  rejectionCodes: (RejectionCode | null)[],
): Promise<void> {
  const acknowledgedSequences: number[] = [];
  let blockedIds = new Set<string>();
  for (const [index, { sequence, id }] of entries.entries()) {
    const code = rejectionCodes[index];
    if (!code) {
      acknowledgedSequences.push(sequence);
    } else if (!blockedIds.has(id)) {
      // An entry that fails because of an earlier rejection only waits for it.
      await transaction.query('UPDATE outbox SET rejectionCode = ? WHERE sequence = ?', [
        code,
        sequence,
      ]);
      blockedIds = new Set(await listBlockedIds(transaction));
    }
  }
  await transaction.query('DELETE FROM outbox WHERE sequence IN (SELECT value FROM json_each(?))', [
    JSON.stringify(acknowledgedSequences),
  ]);
  transaction.markChanged('syncState');
}
