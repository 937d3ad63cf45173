import type { Database, Queryable, Transaction } from '../../db/database';
import type { Timestamp } from '../../db/entities';
import type { Appearance } from '../../device/systemUi';
import type { TaskSort } from '../tasks/taskOrder';

/** Preferences of this device. They are not synced. */
export interface Settings {
  appearance: Appearance;
  /** A password was set. It shows when a device restore has left the secure storage behind. */
  expectsPassword: boolean;
  hasBackupReminder: boolean;
  hasSeenWelcome: boolean;
  /** A backup was restored while the database had no account. */
  hasUnsyncedRestore: boolean;
  isBackupCloudConnected: boolean;
  /** When a backup last reached the share sheet. */
  lastBackupAt: Timestamp | null;
  /** The page that last opened the camera or the photo library. */
  lastPickerPageId: string | null;
  lastTabId: string | null;
  /** The email-in address of the connected notes service. */
  notesServiceAddress: string | null;
  /** Null means every Tab. */
  taskFilterTabId: string | null;
  taskSort: TaskSort;
}

const DEFAULT_SETTINGS: Settings = {
  appearance: 'system',
  expectsPassword: false,
  hasBackupReminder: false,
  hasSeenWelcome: false,
  hasUnsyncedRestore: false,
  isBackupCloudConnected: false,
  lastBackupAt: null,
  lastPickerPageId: null,
  lastTabId: null,
  notesServiceAddress: null,
  taskFilterTabId: null,
  taskSort: 'due',
};

export async function getSettings(source: Queryable): Promise<Settings> {
  const rows = await source.query<{ name: string; valueJson: string }>(
    'SELECT name, valueJson FROM settings',
  );
  const entries = rows.map(({ name, valueJson }): [string, unknown] => [
    name,
    JSON.parse(valueJson),
  ]);
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(entries) };
}

export function updateSettings(database: Database, changes: Partial<Settings>): Promise<void> {
  return database.runTransaction((transaction) => writeSettings(transaction, changes));
}

export async function writeSettings(
  transaction: Transaction,
  changes: Partial<Settings>,
): Promise<void> {
  for (const [name, value] of Object.entries(changes)) {
    await transaction.query(
      `INSERT INTO settings (name, valueJson) VALUES (?, ?)
         ON CONFLICT (name) DO UPDATE SET valueJson = excluded.valueJson`,
      [name, JSON.stringify(value)],
    );
  }
  transaction.markChanged('settings');
}
