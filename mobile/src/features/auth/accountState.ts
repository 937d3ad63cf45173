import type { VerifyResponse } from '../../api/generated/schema';
import { verifyResponseSchema } from '../../api/responseSchemas';
import type { Queryable } from '../../db/database';
import { compactDatabase } from '../../db/wipeDatabase';
import { clearSecureStorage, type SecureStorage } from '../../device/secureStorage';
import { getSettings } from '../settings/settingsRepository';
import { findSyncState } from '../sync/syncState';

/** `expired`: the database has an account but no valid token, after a 401 or a device restore. */
export type AccountState =
  | { status: 'offlineOnly' }
  | { status: 'signedIn'; userId: string; email: string; token: string }
  | { status: 'expired'; userId: string; email: string };

/** The user is stored with the token, so that a token is never used for another account's rows. */
export function saveSession(secureStorage: SecureStorage, session: VerifyResponse): Promise<void> {
  return secureStorage.setValue('session', JSON.stringify(session));
}

/** An unreadable session counts as none: the notes still open, and a sign-in replaces it. */
async function findSession(secureStorage: SecureStorage): Promise<VerifyResponse | null> {
  try {
    const sessionJson = await secureStorage.getValue('session');
    return sessionJson === null ? null : verifyResponseSchema.parse(JSON.parse(sessionJson));
  } catch {
    return null;
  }
}

/** Also clears the secure storage if the database is new, so it must precede every other reader. */
export async function loadAccountState(
  source: Queryable,
  secureStorage: SecureStorage,
): Promise<AccountState> {
  if (!(await getSettings(source)).hasSeenWelcome) {
    // The iOS keychain survives an uninstall.
    await clearSecureStorage(secureStorage);
    // An interrupted sign-out leaves erased text in the file. A full disk must not stop the launch.
    await compactDatabase(source).catch(() => undefined);
  }

  const syncState = await findSyncState(source);
  if (!syncState) return { status: 'offlineOnly' };
  const { userId, email } = syncState;
  const session = await findSession(secureStorage);
  return session?.user.id === userId
    ? { status: 'signedIn', userId, email, token: session.token }
    : { status: 'expired', userId, email };
}
