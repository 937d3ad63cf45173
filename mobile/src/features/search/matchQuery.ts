import type { Queryable } from '../../db/database';
import type { SqlValue } from '../../device/sqlite';
import { normalizeText, parseTerms } from './normalizeText';
import { SOURCE_TEXT_SQL, type SearchableEntity } from './searchEntries';

export const SEARCH_BATCH_SIZE = 50;
const SCAN_BATCH_SIZE = 500;
const MAX_KEY = Number.MAX_SAFE_INTEGER;

export interface SearchRequest {
  query: string;
  /** Null means all Tabs. */
  tabId: string | null;
  beforeKey?: number;
}

const LIVE_VIEWS: Record<SearchableEntity, string> = {
  page: 'livePages',
  task: 'liveTasks',
  attachment: 'liveAttachments',
};

function listTrigrams(term: string): string[] {
  const characters = Array.from(term);
  return characters.slice(2).map((_, index) => characters.slice(index, index + 3).join(''));
}

/** Returns an FTS5 expression that requires every trigram. It is empty if all terms are shorter. */
function buildTrigramExpression(terms: string[]): string {
  const trigrams = new Set(terms.flatMap(listTrigrams));
  return [...trigrams].map((trigram) => `"${trigram.replaceAll('"', '""')}"`).join(' ');
}

/** The condition for a live entry of one of `entities` in Tab ?1, or in any Tab if ?1 is null. */
function buildScopeSql(entities: SearchableEntity[]): string {
  const liveCases = entities.map(
    (entity) =>
      `WHEN '${entity}' THEN EXISTS (SELECT 1 FROM ${LIVE_VIEWS[entity]} WHERE id = searchEntries.id)`,
  );
  return `(?1 IS NULL OR tabId = ?1) AND CASE entity ${liveCases.join(' ')} END`;
}

/** Normalizes unindexed entries, newest first, until a batch of them matches. Returns their keys. */
async function scanUnindexedEntries(
  source: Queryable,
  { query, tabId, beforeKey = MAX_KEY }: SearchRequest,
  scopeSql: string,
  signal: AbortSignal | undefined,
): Promise<number[]> {
  const terms = parseTerms(query);
  const keys: number[] = [];
  let cursor: number | undefined = beforeKey;
  while (cursor !== undefined && keys.length < SEARCH_BATCH_SIZE) {
    if (signal?.aborted) throw new Error(`search scan aborted before key ${cursor}`);
    const entries: { key: number; sourceText: string }[] = await source.query(
      `SELECT key, ${SOURCE_TEXT_SQL} AS sourceText
       FROM unindexedSearchKeys CROSS JOIN searchEntries USING (key)
       WHERE key < ?2 AND ${scopeSql} ORDER BY key DESC LIMIT ${SCAN_BATCH_SIZE}`,
      [tabId, cursor],
    );
    for (const { key, sourceText } of entries) {
      const text = normalizeText(sourceText);
      if (terms.every((term) => text.includes(term))) keys.push(key);
    }
    cursor = entries[SCAN_BATCH_SIZE - 1]?.key;
  }
  return keys;
}

/**
 * Returns a query for the `key`, `entity`, `id` and `tabId` of one batch of matches, newest first.
 * Unindexed entries are scanned before it runs, so one that is indexed meanwhile is not missed.
 * `signal` stops that scan, which is long while an import awaits indexing.
 */
export async function prepareMatchQuery(
  source: Queryable,
  request: SearchRequest,
  entities: SearchableEntity[],
  signal?: AbortSignal,
): Promise<{ sql: string; parameters: SqlValue[] }> {
  const scopeSql = buildScopeSql(entities);
  const scannedKeys = await scanUnindexedEntries(source, request, scopeSql, signal);
  const terms = parseTerms(request.query);
  const parameters = [request.tabId, request.beforeKey ?? MAX_KEY, JSON.stringify(scannedKeys)];
  const bindValue = (value: string): string => `?${parameters.push(value)}`;

  // The index only proposes candidates: it does not record whether their trigrams are adjacent.
  const conditions = terms.map((term) => `instr(searchEntries.text, ${bindValue(term)})`);
  const trigramExpression = buildTrigramExpression(terms);
  const keyColumn = trigramExpression ? 'searchIndex.rowid' : 'key';
  const candidates = trigramExpression
    ? `searchIndex(${bindValue(trigramExpression)}) CROSS JOIN searchEntries ON key = ${keyColumn}`
    : 'searchEntries';

  // FTS5 uses a rowid bound only if it is an integer, and a driver may bind a number as a real.
  const sql = `
    SELECT * FROM (
      SELECT key, entity, id, tabId FROM ${candidates}
      WHERE ${keyColumn} < CAST(?2 AS INTEGER) AND ${[scopeSql, ...conditions].join(' AND ')}
      ORDER BY ${keyColumn} DESC LIMIT ${SEARCH_BATCH_SIZE})
    UNION SELECT key, entity, id, tabId FROM searchEntries WHERE key IN (SELECT value FROM json_each(?3))
    ORDER BY key DESC LIMIT ${SEARCH_BATCH_SIZE}`;
  return { sql, parameters };
}
