import { buildPageIds, createSearchNotebook, storePages } from '../../../test/searchNotebook';
import type { Database } from '../../db/database';
import { INDEXING_DELAY_MS, startSearchIndexer } from './searchIndexer';

const listIndexedRows = (database: Database) =>
  database.query(`SELECT rowid FROM searchIndex('pul')`);

afterEach(() => jest.useRealTimers());

test('indexes every entry that an earlier run left', async () => {
  const { database, tabId } = await createSearchNotebook();
  await storePages(database, tabId, buildPageIds(250));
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
  await storePages(database, tabId, buildPageIds(pageCount));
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
