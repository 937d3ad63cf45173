import type { ApiClient } from '../../api/apiClient';
import { getApiErrorCode } from '../../api/ApiError';
import type { PullResponse } from '../../api/generated/schema';
import type { Database, Queryable, Transaction } from '../../db/database';
import { applyChanges } from './applyChanges';
import { createBatchSize } from './batchSize';
import { pushOutbox } from './pushOutbox';
import { rebuildOutbox } from './rebuildOutbox';
import { findSyncState, type SyncState } from './syncState';

export type SyncClient = Pick<ApiClient, 'pushMutations' | 'pullChanges'>;

/**
 * Returns the function that runs one cycle for `userId`: push the outbox, then pull to the end.
 * Calls must not overlap. A cycle can fail or be killed at any point, and the next one resumes.
 */
export function createSyncCycle(
  database: Database,
  api: SyncClient,
  userId: string,
): () => Promise<void> {
  const pushSize = createBatchSize();
  const pullSize = createBatchSize();

  /** A response that arrives after a sign-out must not be stored. */
  async function getOwnSyncState(source: Queryable): Promise<SyncState> {
    const state = await findSyncState(source);
    if (state?.userId !== userId) throw new Error(`the database no longer belongs to ${userId}`);
    return state;
  }

  async function storeResponse(transaction: Transaction, response: PullResponse): Promise<void> {
    await getOwnSyncState(transaction);
    await applyChanges(transaction, response.changes);
    await transaction.query(
      'UPDATE syncState SET cursor = ?, lastPulledAt = coalesce(?, lastPulledAt)',
      [response.cursor, response.hasMore ? null : transaction.startedAt],
    );
    transaction.markChanged('syncState');
  }

  async function pullAllChanges(): Promise<void> {
    const fetchResponse = (since: string): Promise<PullResponse> =>
      api.pullChanges({ since, limit: pullSize.get() });
    const commitResponse = (response: PullResponse): Promise<void> =>
      database.runTransaction((transaction) => storeResponse(transaction, response));
    try {
      let response = await fetchResponse((await getOwnSyncState(database)).cursor);
      while (response.hasMore) {
        // The next response downloads while this one is stored.
        [, response] = await Promise.all([
          commitResponse(response),
          fetchResponse(response.cursor),
        ]);
      }
      await commitResponse(response);
    } catch (error) {
      if (getApiErrorCode(error) === 'timeout') pullSize.halve(pullSize.get());
      throw error;
    }
  }

  async function pushAndPull(): Promise<void> {
    await pushOutbox(database, api, pushSize);
    await pullAllChanges();
    pushSize.double();
    pullSize.double();
  }

  return async () => {
    try {
      await pushAndPull();
    } catch (error) {
      if (getApiErrorCode(error) !== 'cursor_invalid') throw error;
      await database.runTransaction(async (transaction) =>
        rebuildOutbox(transaction, await getOwnSyncState(transaction)),
      );
      await pushAndPull();
    }
  };
}
