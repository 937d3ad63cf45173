import type { Database } from '../../db/database';
import { createObservable, type Observable } from '../../lib/observable';
import type { Account } from '../auth/account';
import type { AccountState } from '../auth/accountState';
import {
  startSyncSession,
  type CycleOutcome,
  type SyncServices,
  type SyncSession,
} from './syncSession';

export interface Sync {
  /** Null until the first cycle of a sign-in or a launch has ended. */
  lastOutcome: Observable<CycleOutcome | null>;
  /** Runs a cycle at once, if signed in. It never rejects; see `lastOutcome`. */
  syncNow: () => Promise<void>;
  stop: () => void;
}

/** Syncs whenever `account` is signed in. */
export function startSync(database: Database, services: SyncServices, account: Account): Sync {
  const lastOutcome = createObservable<CycleOutcome | null>(null);
  let session: SyncSession | null = null;

  function restartSession(state: AccountState): void {
    session?.stop();
    session = null;
    lastOutcome.set(null);
    if (state.status !== 'signedIn') return;
    session = startSyncSession(database, services, state, (outcome) => {
      if (outcome === 'unauthorized') account.expireToken(state.token);
      else lastOutcome.set(outcome);
    });
  }

  restartSession(account.state.get());
  const unsubscribe = account.state.subscribe(restartSession);
  return {
    lastOutcome,
    syncNow: async () => session?.requestCycle(),
    stop() {
      unsubscribe();
      session?.stop();
    },
  };
}
