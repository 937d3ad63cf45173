import { createApiClient, type ApiClient } from '../../api/apiClient';
import { getApiErrorCode } from '../../api/ApiError';
import type { VerifyResponse } from '../../api/generated/schema';
import type { Database } from '../../db/database';
import { compactDatabase, deleteAllRows } from '../../db/wipeDatabase';
import type { DeviceServices } from '../../device/DeviceServices';
import { clearSecureStorage } from '../../device/secureStorage';
import { createEmitter } from '../../lib/emitter';
import { createObservable, type Observable } from '../../lib/observable';
import { writeSettings } from '../settings/settingsRepository';
import { assignAccount } from '../sync/rebuildOutbox';
import { findSyncState } from '../sync/syncState';
import { loadAccountState, saveSession, type AccountState } from './accountState';

/** What a sign-in does with notes that do not belong to the account. */
export type LocalNotesChoice = 'upload' | 'erase';
/** `merge` is an upload to an account that may hold the same pages with other bodies. */
export type LocalNotesAction = LocalNotesChoice | 'merge';

/** A recording continues through a sign-in, and its row is what recovers it after a kill. */
const TABLES_KEPT_AT_SIGN_IN = ['settings', 'pendingRecordings'];

export interface Account {
  state: Observable<AccountState>;
  signIn: (session: VerifyResponse, localNotes: LocalNotesAction) => Promise<void>;
  /** Reports a 401. The notes and the outbox stay. Ignored unless `token` is the current one. */
  expireToken: (token: string) => void;
  /**
   * Erases the database and the secure storage, which returns the app to Welcome.
   * It needs neither an account nor a connection.
   */
  signOutAndWipe: () => Promise<void>;
  /** Erases the account on the server, then wipes this device. */
  deleteAccount: () => Promise<void>;
  /** Calls `listener` after each wipe, for state outside SQLite. Returns the unsubscribe function. */
  subscribeToWipes: (listener: () => void) => () => void;
}

export async function openAccount(
  database: Database,
  { secureStorage, server }: Pick<DeviceServices, 'secureStorage' | 'server'>,
): Promise<Account> {
  const state = createObservable(await loadAccountState(database, secureStorage));
  const wipes = createEmitter<undefined>();
  const createClient = (token: string): ApiClient =>
    createApiClient({ serverUrl: server.url, token });

  async function signIn(session: VerifyResponse, localNotes: LocalNotesAction): Promise<void> {
    const owner = { userId: session.user.id, email: session.user.email };
    await saveSession(secureStorage, session);
    await database.runTransaction(async (transaction) => {
      if ((await findSyncState(transaction))?.userId === owner.userId) return;
      if (localNotes === 'erase') await deleteAllRows(transaction, TABLES_KEPT_AT_SIGN_IN);
      await assignAccount(transaction, owner, { includesBodyUpdates: localNotes === 'merge' });
      await writeSettings(transaction, { hasSeenWelcome: true, hasUnsyncedRestore: false });
    });
    state.set({ status: 'signedIn', ...owner, token: session.token });
  }

  function expireToken(token: string): void {
    const current = state.get();
    if (current.status !== 'signedIn' || current.token !== token) return;
    state.set({ status: 'expired', userId: current.userId, email: current.email });
    // If this fails, the next launch gets the same 401.
    secureStorage.deleteValue('session').catch(() => undefined);
  }

  async function wipeDevice(): Promise<void> {
    await database.runTransaction(deleteAllRows);
    state.set({ status: 'offlineOnly' });
    // The wipe has committed. If clearing fails, the next launch finds a new database and repeats it.
    await Promise.allSettled([clearSecureStorage(secureStorage), compactDatabase(database)]);
    wipes.emit(undefined);
  }

  async function signOutAndWipe(): Promise<void> {
    const previous = state.get();
    await wipeDevice();
    if (previous.status !== 'signedIn') return;
    // The device no longer holds the token, and the server expires an unused one.
    createClient(previous.token)
      .signOut()
      .catch(() => undefined);
  }

  async function deleteAccount(): Promise<void> {
    const current = state.get();
    if (current.status !== 'signedIn') {
      throw new Error(`account status must be signedIn, got ${current.status}`);
    }
    try {
      await createClient(current.token).deleteAccount();
    } catch (error) {
      if (getApiErrorCode(error) === 'unauthorized') expireToken(current.token);
      throw error;
    }
    await wipeDevice();
  }

  return {
    state,
    signIn,
    expireToken,
    signOutAndWipe,
    deleteAccount,
    subscribeToWipes: wipes.subscribe,
  };
}
