import type { ApiClient } from '../../api/apiClient';
import type { Queryable } from '../../db/database';
import { getSettings } from '../settings/settingsRepository';
import { findSyncState } from '../sync/syncState';
import type { LocalNotesAction, LocalNotesChoice } from './account';

type PullClient = Pick<ApiClient, 'pullChanges'>;

export interface LocalNotesQuestion {
  /** The account that the notes belong to. Null if they came from a backup. */
  previousEmail: string | null;
  /** The attachments that an upload would leave without their files. */
  missingFileNames: string[];
}

/** Returns null if a sign-in as `userId` can merge the local notes without asking. */
export async function findLocalNotesQuestion(
  source: Queryable,
  api: PullClient,
  userId: string,
): Promise<LocalNotesQuestion | null> {
  if (!(await hasNotesToUpload(source, userId))) return null;
  const owner = await findSyncState(source);
  if (!owner) {
    if (!(await getSettings(source)).hasUnsyncedRestore) return null;
    if (await isAccountEmpty(api)) return null;
  }
  const missingFiles = await source.query<{ name: string }>(
    'SELECT name FROM attachments WHERE localUri IS NULL ORDER BY name',
  );
  return {
    previousEmail: owner?.email ?? null,
    missingFileNames: missingFiles.map(({ name }) => name),
  };
}

/**
 * An account can already hold the local pages: from a device whose backup this one was restored
 * from, or from an earlier sign-in. A `create` then has no effect, and a pull would replace the body.
 */
export async function resolveLocalNotesAction(
  source: Queryable,
  api: PullClient,
  userId: string,
  choice: LocalNotesChoice,
): Promise<LocalNotesAction> {
  if (choice === 'erase' || !(await hasNotesToUpload(source, userId))) return choice;
  return (await isAccountEmpty(api)) ? 'upload' : 'merge';
}

async function hasNotesToUpload(source: Queryable, userId: string): Promise<boolean> {
  if ((await findSyncState(source))?.userId === userId) return false;
  return (await source.query('SELECT 1 FROM tabs LIMIT 1')).length > 0;
}

async function isAccountEmpty(api: PullClient): Promise<boolean> {
  const { changes } = await api.pullChanges({ since: '', limit: 1 });
  return changes.length === 0;
}
