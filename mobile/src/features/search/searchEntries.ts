import type { Transaction } from '../../db/database';
import { ENTITY_DEFINITIONS, type Entity } from '../../db/entities';

export type SearchableEntity = Extract<Entity, 'page' | 'task' | 'attachment'>;

/** An entry's key is `dayNumber * KEYS_PER_DAY + sequence`, so key order is date order. */
const KEYS_PER_DAY = 65_536;

const TEXT_EXPRESSIONS: [SearchableEntity, string][] = [
  ['page', 'title || char(10) || plainText'],
  ['task', 'title'],
  ['attachment', 'name'],
];
const SOURCE_TEXT_CASES = TEXT_EXPRESSIONS.map(
  ([entity, expression]) =>
    `WHEN '${entity}' THEN (SELECT ${expression} FROM ${ENTITY_DEFINITIONS[entity].table} WHERE id = searchEntries.id)`,
);
/** The text of the current row of `searchEntries`, before normalization. */
export const SOURCE_TEXT_SQL = `CASE entity ${SOURCE_TEXT_CASES.join(' ')} END`;

/** A task's date is its due date, or else the day of its last change. */
export const TASK_DATE_SQL = `
  CASE WHEN allDay AND dueAt IS NOT NULL THEN date(dueAt)
  ELSE date(coalesce(dueAt, updatedAt), 'localtime') END`;

const IDS_SQL = '(SELECT value FROM json_each(?1))';
const SELECT_ATTACHMENTS = `
  SELECT 'attachment', attachments.id, tabId, date
  FROM attachments CROSS JOIN pages ON pages.id = pageId`;

/** An attachment takes its Tab and date from its page, so it follows each change of the page. */
const SOURCE_QUERIES: Partial<Record<Entity, string>> = {
  page: `SELECT 'page', id, tabId, date FROM pages WHERE id IN ${IDS_SQL}
         UNION ALL ${SELECT_ATTACHMENTS} WHERE pageId IN ${IDS_SQL}`,
  task: `SELECT 'task', id, tabId, ${TASK_DATE_SQL} FROM tasks WHERE id IN ${IDS_SQL}`,
  attachment: `${SELECT_ATTACHMENTS} WHERE attachments.id IN ${IDS_SQL}`,
};

const IS_KEY_IN_DAY = `key BETWEEN dayKey AND dayKey + ${KEYS_PER_DAY - 1}`;
/** An entry keeps its key while its day is the same. Otherwise it follows the day's last key. */
const KEY_SQL = `coalesce(
  (SELECT key FROM searchEntries WHERE id = source.id AND entity = source.entity AND ${IS_KEY_IN_DAY}),
  coalesce((SELECT max(key) FROM searchEntries WHERE ${IS_KEY_IN_DAY}), dayKey)
    + row_number() OVER (PARTITION BY dayKey))`;

/**
 * Makes the stored rows `ids` searchable. The write path calls it; so must code that inserts or
 * updates rows directly, in the same transaction. Rows may arrive in any order, and an `entity`
 * without search text is ignored. A deleted row needs no call: a trigger deletes its entry.
 *
 * It reads no text. The entries are unindexed, with an empty `text`, until the indexer runs.
 */
export async function updateSearchEntries(
  transaction: Transaction,
  entity: Entity,
  ids: string[],
): Promise<void> {
  const sourceQuery = SOURCE_QUERIES[entity];
  if (!sourceQuery || ids.length === 0) return;
  // SQLite needs the WHERE clause to parse an upsert from a SELECT.
  await transaction.query(
    `WITH changedRows (entity, id, tabId, date) AS (${sourceQuery}),
       source AS (SELECT *, CAST(julianday(date) AS INTEGER) * ${KEYS_PER_DAY} AS dayKey FROM changedRows)
     INSERT INTO searchEntries (key, entity, id, tabId, text)
     SELECT ${KEY_SQL}, entity, id, tabId, '' FROM source WHERE true
     ON CONFLICT (id, entity) DO UPDATE SET key = excluded.key, tabId = excluded.tabId, text = ''`,
    [JSON.stringify(ids)],
  );
}
