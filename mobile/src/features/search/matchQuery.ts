import type { SqlValue } from '../../device/sqlite';
import { parseTerms } from './normalizeText';
import type { SearchableEntity } from './searchEntries';

export const SEARCH_BATCH_SIZE = 50;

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

/**
 * Builds a query for the `key`, `entity`, `id` and `tabId` of one batch of matches, newest first.
 * The index only proposes candidates: it does not record whether their trigrams are adjacent.
 */
export function buildMatchQuery(
  { query, tabId, beforeKey = Number.MAX_SAFE_INTEGER }: SearchRequest,
  entities: SearchableEntity[],
): { sql: string; parameters: SqlValue[] } {
  const terms = parseTerms(query);
  const trigramExpression = buildTrigramExpression(terms);
  const parameters: SqlValue[] = [];
  const bindValue = (value: SqlValue): string => `?${parameters.push(value)}`;

  const liveCases = entities.map(
    (entity) =>
      `WHEN '${entity}' THEN EXISTS (SELECT 1 FROM ${LIVE_VIEWS[entity]} WHERE id = searchEntries.id)`,
  );
  const conditions = [
    ...(tabId === null ? [] : [`tabId = ${bindValue(tabId)}`]),
    ...terms.map((term) => `instr(searchEntries.text, ${bindValue(term)})`),
    `CASE entity ${liveCases.join(' ')} END`,
  ].join(' AND ');

  // FTS5 uses a rowid bound only if it is an integer, and a driver may bind a number as a real.
  const selectMatches = (candidates: string, keyColumn: string): string =>
    `SELECT searchEntries.key, entity, id, tabId FROM ${candidates}
     WHERE ${keyColumn} < CAST(${bindValue(beforeKey)} AS INTEGER) AND ${conditions}
     ORDER BY ${keyColumn} DESC LIMIT ${SEARCH_BATCH_SIZE}`;

  if (trigramExpression === '') return { sql: selectMatches('searchEntries', 'key'), parameters };

  const indexedMatches = selectMatches(
    `searchIndex(${bindValue(trigramExpression)}) CROSS JOIN searchEntries ON key = searchIndex.rowid`,
    'searchIndex.rowid',
  );
  const unindexedMatches = selectMatches(
    'unindexedSearchKeys CROSS JOIN searchEntries USING (key)',
    'unindexedSearchKeys.key',
  );
  return {
    sql: `SELECT * FROM (${indexedMatches}) UNION ALL SELECT * FROM (${unindexedMatches})
          ORDER BY key DESC LIMIT ${SEARCH_BATCH_SIZE}`,
    parameters,
  };
}
