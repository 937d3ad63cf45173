import type { Database, Queryable, Transaction } from '../../db/database';
import type { TabRow } from '../../db/entities';
import { computeLastSortOrder, reorderRow, type Reordering } from '../../db/sortOrder';
import { insertRow, updateRow } from '../../db/writeRow';
import { getSettings } from '../settings/settingsRepository';

export type Tab = Pick<TabRow, 'id' | 'name' | 'colour' | 'sortOrder'>;
type TabFields = Pick<Tab, 'name' | 'colour'>;

export function listTabs(source: Queryable): Promise<Tab[]> {
  return source.query('SELECT id, name, colour, sortOrder FROM liveTabs ORDER BY sortOrder, id');
}

/** Falls back to the first Tab when the last used one is gone. */
export async function findLastUsedTab(source: Queryable): Promise<Tab | null> {
  const { lastTabId } = await getSettings(source);
  const tabs = await listTabs(source);
  return tabs.find(({ id }) => id === lastTabId) ?? tabs[0] ?? null;
}

/** Returns the new Tab's id. */
export async function appendTab(
  transaction: Transaction,
  { name, colour }: TabFields,
): Promise<string> {
  const id = transaction.generateId();
  const sortOrder = computeLastSortOrder(await listTabs(transaction));
  await insertRow(transaction, 'tab', { id, name, colour, sortOrder });
  return id;
}

export function createTab(database: Database, fields: TabFields): Promise<string> {
  return database.runTransaction((transaction) => appendTab(transaction, fields));
}

export function updateTab(
  database: Database,
  { id, name, colour }: TabFields & { id: string },
): Promise<void> {
  return database.runTransaction((transaction) =>
    updateRow(transaction, 'tab', id, { name, colour }),
  );
}

export function reorderTab(database: Database, reordering: Reordering): Promise<void> {
  return database.runTransaction(async (transaction) =>
    reorderRow(transaction, 'tab', await listTabs(transaction), reordering),
  );
}
