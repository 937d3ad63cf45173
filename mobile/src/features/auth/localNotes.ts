import type { ApiClient } from '../../api/apiClient';
import type { Queryable } from '../../db/database';
import { getSettings } from '../settings/settingsRepository';
import { findSyncState } from '../sync/syncState';

export interface LocalNotesQuestion {
  /** The account that the notes belong to. Null if they came from a backup. */
  previousEmail: string | null;
  /** The attachments that an upload would leave without their files. */
  missingFileNames: string[];
}

/** Returns null if a sign-in as `userId` can merge the local notes without asking. */
export async function findLocalNotesQuestion(
  source: Queryable,
  api: Pick<ApiClient, 'pullChanges'>,
  userId: string,
): Promise<LocalNotesQuestion | null> {
  const owner = await findSyncState(source);
  const [firstTab] = await source.query('SELECT 1 FROM tabs LIMIT 1');
  if (!firstTab || owner?.userId === userId) return null;
  if (!owner) {
    if (!(await getSettings(source)).hasUnsyncedRestore) return null;
    const { changes } = await api.pullChanges({ since: '', limit: 1 });
    if (changes.length === 0) return null;
  }
  const missingFiles = await source.query<{ name: string }>(
    'SELECT name FROM attachments WHERE localUri IS NULL ORDER BY name',
  );
  return {
    previousEmail: owner?.email ?? null,
    missingFileNames: missingFiles.map(({ name }) => name),
  };
}
