import type { Database, Queryable } from '../../db/database';
import type { TabRow } from '../../db/entities';
import { computeLastSortOrder, reorderRow, type Reordering } from '../../db/sortOrder';
import { insertRow, updateRow } from '../../db/writeRow';

export type Tab = Pick<TabRow, 'id' | 'name' | 'colour' | 'sortOrder'>;
export type TabFields = Pick<Tab, 'name' | 'colour'>;

export function listTabs(source: Queryable): Promise<Tab[]> {
  return source.query('SELECT id, name, colour, sortOrder FROM liveTabs ORDER BY sortOrder, id');
}

/** Returns the new Tab's id. */
export function createTab(database: Database, { name, colour }: TabFields): Promise<string> {
  return database.runTransaction(async (transaction) => {
    const id = transaction.generateId();
    const sortOrder = computeLastSortOrder(await listTabs(transaction));
    await insertRow(transaction, 'tab', { id, name, colour, sortOrder });
    return id;
  });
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
