import { createSearchNotebook } from '../../../test/searchNotebook';
import type { Database } from '../../db/database';
import { updateSearchEntries } from './searchEntries';
import { INDEXING_DELAY_MS, startSearchIndexer } from './searchIndexer';
import { searchNotebook } from './searchRepository';

/** Stores pages without the write path, as a sync pull does. */
function storePages(database: Database, tabId: string, ids: string[]) {
  return database.runTransaction(async (transaction) => {
    await transaction.query(
      `INSERT INTO pages (id, tabId, date, title, sortOrder, updatedAt, plainText, bodyJson)
       SELECT value, ?, '2027-01-01', '', 0, ?, 'pulled', '{}' FROM json_each(?)`,
      [tabId, transaction.startedAt, JSON.stringify(ids)],
    );
    await updateSearchEntries(transaction, 'page', ids);
  });
}

const buildIds = (length: number) => Array.from({ length }, (_, index) => `page-${index}`);

test('a batch of stored rows is searchable at once', async () => {
  const { database, tabId, listResults } = await createSearchNotebook();
  await storePages(database, tabId, buildIds(501));
  expect(await listResults('pulled')).toHaveLength(501);
});

test('a scan reaches a match behind many newer unindexed entries', async () => {
  const { database, tabId, addPage, listResultIds } = await createSearchNotebook();
  const id = await addPage({ date: '2020-01-01', text: 'budget' });
  await storePages(database, tabId, buildIds(1000));
  expect(await listResultIds('budget')).toEqual([id]);
});

test('an aborted search does not scan', async () => {
  const { database } = await createSearchNotebook();
  const controller = new AbortController();
  controller.abort();
  await expect(
    searchNotebook(database, { query: 'budget', tabId: null }, controller.signal),
  ).rejects.toThrow('aborted');
});

test('an attachment that arrives before its page is found once the page arrives', async () => {
  const { database, tabId, addAttachment, listResultIds } = await createSearchNotebook();
  const id = await addAttachment({ pageId: 'late-page', name: 'budget.xlsx' });
  await storePages(database, tabId, ['late-page']);
  expect(await listResultIds('budget')).toEqual([id]);
});

test('deleting a row erases its search text', async () => {
  const { database, addPage } = await createSearchNotebook();
  await addPage();
  await database.query('DELETE FROM pages');
  expect(await database.query('SELECT * FROM searchEntries')).toEqual([]);
});

describe('the background indexer', () => {
  const listIndexedRows = (database: Database) =>
    database.query(`SELECT rowid FROM searchIndex('pul')`);
  afterEach(() => jest.useRealTimers());

  test('indexes every entry that an earlier run left', async () => {
    const { database, tabId } = await createSearchNotebook();
    await storePages(database, tabId, buildIds(250));
    jest.useFakeTimers();
    startSearchIndexer(database);
    await jest.runAllTimersAsync();
    expect(await listIndexedRows(database)).toHaveLength(250);
  });

  test.each([
    ['merges the segments of an import', 1000, 1],
    ['does not rewrite the index for a few entries', 250, 3],
  ])('%s', async (_, pageCount, expectedSegmentCount) => {
    const { database, tabId } = await createSearchNotebook();
    await storePages(database, tabId, buildIds(pageCount));
    jest.useFakeTimers();
    startSearchIndexer(database);
    await jest.runAllTimersAsync();
    const segments = await database.query('SELECT DISTINCT segid FROM searchIndex_idx');
    expect(segments).toHaveLength(expectedSegmentCount);
  });

  test('waits for a pause in writing', async () => {
    const { database, addPage } = await createSearchNotebook();
    jest.useFakeTimers();
    startSearchIndexer(database);
    await jest.advanceTimersByTimeAsync(INDEXING_DELAY_MS - 1);
    await addPage({ text: 'pulled' });
    await jest.advanceTimersByTimeAsync(INDEXING_DELAY_MS - 1);
    expect(await listIndexedRows(database)).toEqual([]);
  });

  test('repeats a failed batch after the next commit', async () => {
    const { database, services, addPage } = await createSearchNotebook();
    await addPage({ text: 'pulled' });
    jest.useFakeTimers();
    startSearchIndexer(database);
    services.sqlite.isDiskFull = true;
    await jest.runAllTimersAsync();
    services.sqlite.isDiskFull = false;
    await addPage();
    await jest.runAllTimersAsync();
    expect(await listIndexedRows(database)).toHaveLength(1);
  });
});
