import type { Transaction } from './database';
import { updateRow } from './writeRow';

/** The gap between neighbours, which lets a move write one row. */
const SORT_ORDER_STEP = 1024;

export interface SortedRow {
  id: string;
  sortOrder: number;
}

export interface Reordering {
  id: string;
  toIndex: number;
}

/** Returns the `sortOrder` that puts a new row after `siblings`, which are in ascending order. */
export function computeLastSortOrder(siblings: SortedRow[]): number {
  return (siblings.at(-1)?.sortOrder ?? 0) + SORT_ORDER_STEP;
}

/** Returns the rows to write: the moved row alone, or every row when its neighbours have no gap. */
export function planReordering(siblings: SortedRow[], { id, toIndex }: Reordering): SortedRow[] {
  const others = siblings.filter((row) => row.id !== id);
  const previous = others[toIndex - 1];
  const next = others[toIndex];
  if (!next) return [{ id, sortOrder: computeLastSortOrder(others) }];
  if (!previous) return [{ id, sortOrder: next.sortOrder - SORT_ORDER_STEP }];
  if (next.sortOrder - previous.sortOrder > 1) {
    return [{ id, sortOrder: Math.floor((previous.sortOrder + next.sortOrder) / 2) }];
  }
  const ids = others.map((row) => row.id);
  ids.splice(toIndex, 0, id);
  return ids.map((rowId, index) => ({ id: rowId, sortOrder: (index + 1) * SORT_ORDER_STEP }));
}

export async function reorderRow(
  transaction: Transaction,
  entity: 'tab' | 'page' | 'task',
  siblings: SortedRow[],
  reordering: Reordering,
): Promise<void> {
  for (const { id, sortOrder } of planReordering(siblings, reordering)) {
    await updateRow(transaction, entity, id, { sortOrder });
  }
}
