import type { ApiClient } from '../../api/apiClient';
import { ApiError, getApiErrorCode } from '../../api/ApiError';
import type { MutationResult } from '../../api/generated/schema';
import type { Database } from '../../db/database';
import type { BatchSize } from './batchSize';
import {
  markNextBatchSent,
  recordResults,
  type OutboxEntry,
  type RejectionCode,
} from './outboxBatch';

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
  const lastSequence = lastEntry.sequence;

  const prepareBatch = (entriesInFlight: OutboxEntry[]): Promise<OutboxEntry[]> =>
    database.runTransaction((transaction) =>
      markNextBatchSent(transaction, {
        lastSequence,
        excludedSequences: entriesInFlight.map(({ sequence }) => sequence),
        maxCount: batchSize.get(),
      }),
    );

  /** Returns the next batch, which is prepared while the server applies `entries`. */
  async function pushBatch(entries: OutboxEntry[]): Promise<OutboxEntry[]> {
    const isLastBatch = entries.at(-1)?.sequence === lastSequence;
    const [rejectionCodes, nextEntries] = await Promise.all([
      sendBatch(api, entries),
      isLastBatch ? [] : prepareBatch(entries),
    ]);
    await database.runTransaction((transaction) =>
      recordResults(transaction, entries, rejectionCodes),
    );
    // A rejection may block some of `nextEntries`.
    return rejectionCodes.some((code) => code !== null) ? prepareBatch([]) : nextEntries;
  }

  let entries = await prepareBatch([]);
  while (entries.length > 0) {
    try {
      entries = await pushBatch(entries);
    } catch (error) {
      const code = getApiErrorCode(error);
      if (code === 'timeout' || code === 'payload_too_large') batchSize.halve(entries.length);
      if (code !== 'payload_too_large') throw error;
      entries = await prepareBatch([]);
    }
  }
}

/** Returns each entry's rejection code, or null if the server acknowledged it. */
async function sendBatch(
  api: Pick<ApiClient, 'pushMutations'>,
  entries: OutboxEntry[],
): Promise<(RejectionCode | null)[]> {
  const mutations = entries.map(({ mutation }) => mutation);
  let results: MutationResult[];
  try {
    ({ results } = await api.pushMutations({ mutations }));
  } catch (error) {
    // A single entry cannot be split further.
    if (getApiErrorCode(error) === 'payload_too_large' && entries.length === 1)
      return ['too_large'];
    throw error;
  }
  return mutations.map(({ mutationId }, index) => {
    const result = results[index];
    if (result?.mutationId !== mutationId) {
      throw new ApiError('network', `push response has no result for mutation ${mutationId}`);
    }
    return result.status === 'rejected' ? (result.error?.code ?? 'invalid') : null;
  });
}
