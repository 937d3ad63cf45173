import type { Queryable } from '../../db/database';
import type { Timestamp } from '../../db/entities';

export interface SyncState {
  /** The account that the local database belongs to. */
  userId: string;
  email: string;
  /** Opaque. Empty means from the start. */
  cursor: string;
  /** For display only. Null until the first download completes. */
  lastPulledAt: Timestamp | null;
}

/** Returns null if the database has no account. */
export async function findSyncState(source: Queryable): Promise<SyncState | null> {
  const [state] = await source.query<SyncState>(
    'SELECT userId, email, cursor, lastPulledAt FROM syncState',
  );
  return state ?? null;
}

/** Stays true after the token expires, so that edits continue to be enqueued. */
export async function hasAccount(source: Queryable): Promise<boolean> {
  return (await findSyncState(source)) !== null;
}
