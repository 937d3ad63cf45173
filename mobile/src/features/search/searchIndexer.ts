// Normalizes and indexes entries in the background. Until then, a search scans them.
import type { Database, Queryable } from '../../db/database';
import { createTimer } from '../../lib/timer';
import { normalizeText } from './normalizeText';
import { SOURCE_TEXT_SQL } from './searchEntries';

/** Longer than the autosave interval, so that a page is indexed once after the typing ends. */
export const INDEXING_DELAY_MS = 3000;
/** Bounds the time for which a batch blocks the connection. */
const BATCH_SIZE = 100;
/** This many batches in a row mean an import, which justifies rewriting the index as one segment. */
const MIN_IMPORT_BATCH_COUNT = 10;
/** The number of FTS5 pages that one merge transaction writes. */
const MERGE_PAGE_COUNT = 200;

const SELECT_BATCH = `SELECT key FROM unindexedSearchKeys ORDER BY key LIMIT ${BATCH_SIZE}`;

/** Returns false if no entry was left to index. */
export function indexNextBatch(database: Database): Promise<boolean> {
  return database.runTransaction(async (transaction) => {
    const entries = await transaction.query<{ key: number; sourceText: string }>(
      `SELECT key, ${SOURCE_TEXT_SQL} AS sourceText FROM searchEntries WHERE key IN (${SELECT_BATCH})`,
    );
    if (entries.length === 0) return false;
    await transaction.query(
      `WITH normalized (key, text) AS (VALUES ${entries.map(() => '(?, ?)').join(', ')})
       UPDATE searchEntries SET text = normalized.text
       FROM normalized WHERE searchEntries.key = normalized.key`,
      entries.flatMap(({ key, sourceText }) => [key, normalizeText(sourceText)]),
    );
    // FTS5 writes a new segment whenever a rowid is lower than the previous one.
    await transaction.query(
      `INSERT INTO searchIndex (rowid, text)
       SELECT key, text FROM searchEntries WHERE key IN (${SELECT_BATCH}) ORDER BY key`,
    );
    await transaction.query(`DELETE FROM unindexedSearchKeys WHERE key IN (${SELECT_BATCH})`);
    return true;
  });
}

async function countChanges(source: Queryable): Promise<number> {
  const [row] = await source.query<{ changeCount: number }>(
    'SELECT total_changes() AS changeCount',
  );
  return row?.changeCount ?? 0;
}

/** Does one step of merging all segments into one. Returns false if nothing was left to merge. */
function mergeSegments(database: Database): Promise<boolean> {
  return database.runTransaction(async (transaction) => {
    const initialChangeCount = await countChanges(transaction);
    // With a negative count, FTS5 merges the segments of every level.
    await transaction.query(
      `INSERT INTO searchIndex (searchIndex, rank) VALUES ('merge', -${MERGE_PAGE_COUNT})`,
    );
    // The command itself counts as one change.
    return (await countChanges(transaction)) > initialChangeCount + 1;
  });
}

/** Returns a function that runs the next indexing transaction, and returns false when none is left. */
export function createIndexingStep(database: Database): () => Promise<boolean> {
  let batchCount = 0;
  return async () => {
    if (await indexNextBatch(database)) {
      batchCount += 1;
      return true;
    }
    if (batchCount >= MIN_IMPORT_BATCH_COUNT && (await mergeSegments(database))) return true;
    batchCount = 0;
    return false;
  };
}

/** Indexes whenever nothing was written for `INDEXING_DELAY_MS`. Returns the stop function. */
export function startSearchIndexer(database: Database): () => void {
  const runIndexingStep = createIndexingStep(database);
  const batchTimer = createTimer(() => void runBatch());
  let isStopped = false;

  async function runBatch(): Promise<void> {
    // A failed batch stays searchable by scan, and the next commit schedules it again.
    const hasProgressed = await runIndexingStep().catch(() => false);
    if (hasProgressed && !isStopped) batchTimer.start(0);
  }

  batchTimer.start(INDEXING_DELAY_MS);
  const unsubscribe = database.subscribeToCommits(() => batchTimer.start(INDEXING_DELAY_MS));
  return () => {
    isStopped = true;
    batchTimer.cancel();
    unsubscribe();
  };
}
