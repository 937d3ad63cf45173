import type { Transaction } from '../../db/database';
import type { Entity } from '../../db/entities';
import { normalizeText } from './normalizeText';

export type SearchableEntity = Extract<Entity, 'page' | 'task' | 'attachment'>;

/** An entry's key is `dayNumber * KEYS_PER_DAY + sequence`, so key order is date order. */
const KEYS_PER_DAY = 65_536;
const ROWS_PER_STATEMENT = 500;

interface SourceRow {
  entity: SearchableEntity;
  id: string;
  tabId: string;
  dayNumber: number;
  text: string;
  storedKey: number | null;
}

/** A task's date is its due date, or else the day of its last change. */
export const TASK_DATE_SQL = `
  CASE WHEN allDay AND dueAt IS NOT NULL THEN date(dueAt)
  ELSE date(coalesce(dueAt, updatedAt), 'localtime') END`;

const IDS_SQL = '(SELECT value FROM json_each(?1))';
const SELECT_PAGES = `
  SELECT 'page', id, tabId, date, title || char(10) || plainText FROM pages WHERE id IN ${IDS_SQL}`;
const SELECT_ATTACHMENTS = `
  SELECT 'attachment', attachments.id, tabId, date, name
  FROM attachments CROSS JOIN pages ON pages.id = pageId`;

/** An attachment takes its Tab and date from its page, so it follows each change of the page. */
const SOURCE_QUERIES: Partial<Record<Entity, string>> = {
  page: `${SELECT_PAGES} UNION ALL ${SELECT_ATTACHMENTS} WHERE pageId IN ${IDS_SQL}`,
  task: `SELECT 'task', id, tabId, ${TASK_DATE_SQL}, title FROM tasks WHERE id IN ${IDS_SQL}`,
  attachment: `${SELECT_ATTACHMENTS} WHERE attachments.id IN ${IDS_SQL}`,
};

/**
 * Makes the stored rows `ids` searchable. The write path calls it; so must code that inserts or
 * updates rows directly, in the same transaction. Rows may arrive in any order, and an `entity`
 * without search text is ignored. A deleted row needs no call: a trigger deletes its entry.
 */
export async function updateSearchEntries(
  transaction: Transaction,
  entity: Entity,
  ids: string[],
): Promise<void> {
  const sourceQuery = SOURCE_QUERIES[entity];
  if (!sourceQuery) return;
  for (let offset = 0; offset < ids.length; offset += ROWS_PER_STATEMENT) {
    const rows = await transaction.query<SourceRow>(
      `WITH source (entity, id, tabId, date, text) AS (${sourceQuery})
       SELECT entity, id, tabId, CAST(julianday(date) AS INTEGER) AS dayNumber, text,
         (SELECT key FROM searchEntries WHERE id = source.id AND entity = source.entity) AS storedKey
       FROM source`,
      [JSON.stringify(ids.slice(offset, offset + ROWS_PER_STATEMENT))],
    );
    if (rows.length > 0) await storeEntries(transaction, rows);
  }
}

async function storeEntries(transaction: Transaction, rows: SourceRow[]): Promise<void> {
  const lastKeys = await getLastKeysByDay(transaction, rows);

  function assignKey({ dayNumber, storedKey }: SourceRow): number {
    if (storedKey !== null && Math.floor(storedKey / KEYS_PER_DAY) === dayNumber) return storedKey;
    const key = (lastKeys.get(dayNumber) ?? dayNumber * KEYS_PER_DAY) + 1;
    lastKeys.set(dayNumber, key);
    return key;
  }

  await transaction.query(
    `INSERT INTO searchEntries (key, entity, id, tabId, text)
     VALUES ${rows.map(() => '(?, ?, ?, ?, ?)').join(', ')}
     ON CONFLICT (id, entity) DO UPDATE
     SET key = excluded.key, tabId = excluded.tabId, text = excluded.text
     WHERE (key, tabId, text) != (excluded.key, excluded.tabId, excluded.text)`,
    rows.flatMap((row) => [assignKey(row), row.entity, row.id, row.tabId, normalizeText(row.text)]),
  );
}

async function getLastKeysByDay(
  transaction: Transaction,
  rows: SourceRow[],
): Promise<Map<number, number | null>> {
  const days = await transaction.query<{ dayNumber: number; lastKey: number | null }>(
    `SELECT days.value AS dayNumber,
       (SELECT max(key) FROM searchEntries
        WHERE key >= days.value * ${KEYS_PER_DAY} AND key < (days.value + 1) * ${KEYS_PER_DAY}) AS lastKey
     FROM json_each(?) AS days`,
    [JSON.stringify([...new Set(rows.map(({ dayNumber }) => dayNumber))])],
  );
  return new Map(days.map(({ dayNumber, lastKey }) => [dayNumber, lastKey]));
}
