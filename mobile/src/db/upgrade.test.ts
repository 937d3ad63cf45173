import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { createFakeSqlite } from '../../test/fakes/sqlite';
import type { Mutation, PushRequest, PushResponse } from '../api/generated/schema';
import { listAttachments } from '../features/attachments/attachmentsRepository';
import { listPendingRecordings } from '../features/audio/recordingsRepository';
import { parseBlocks, serializeBody } from '../features/editor/body';
import { listPagesByDate } from '../features/pages/pageListRepository';
import { searchNotebook } from '../features/search/searchRepository';
import { getSettings } from '../features/settings/settingsRepository';
import { parseSketchDoc, type SketchDocColumns } from '../features/sketch/sketchDoc';
import { createBatchSize } from '../features/sync/batchSize';
import { pushOutbox } from '../features/sync/pushOutbox';
import { listTabs } from '../features/tabs/tabsRepository';
import { listOpenTasks } from '../features/tasks/taskListRepository';
import { listTrashItems } from '../features/trash/trashRepository';
import { openDatabase, type Queryable } from './database';
import type { PageRow } from './entities';

/** Written by release 1.0.0, and never to be regenerated. Every table has rows. */
const FIXTURE_BYTES = readFileSync(
  path.join(__dirname, '../../test/fixtures/database-1.0.0.sqlite'),
);
const KITCHEN_TAB_ID = '80cc7e97-a303-49f8-8bea-a9fc951107b8';
const QUOTES_PAGE_ID = '027c6136-1903-4361-bdab-cb291c44f20e';
const LIST_SCHEMA = 'SELECT name, sql FROM sqlite_schema ORDER BY name';

function openUpgradedDatabase() {
  return openDatabase({ ...createFakeServices(), sqlite: createFakeSqlite(FIXTURE_BYTES) });
}

async function listResultTitles(source: Queryable, query: string) {
  const { results } = await searchNotebook(source, { query, tabId: null });
  return results.map(({ title }) => title);
}

test('migrates to the schema of a new database', async () => {
  const database = await openUpgradedDatabase();
  const newDatabase = await openDatabase(createFakeServices());
  expect(await database.query(LIST_SCHEMA)).toEqual(await newDatabase.query(LIST_SCHEMA));
});

test.each([
  'tabs',
  'pages',
  'tasks',
  'attachments',
  'sketchDocs',
  'sketchDrafts',
  'pendingRecordings',
  'settings',
  'syncState',
  'outbox',
  'hiddenRows',
  'erasedRows',
  'searchEntries',
  'unindexedSearchKeys',
])('keeps every value in %s', async (table) => {
  const sql = `SELECT * FROM ${table} ORDER BY 1`;
  const original = await createFakeSqlite(FIXTURE_BYTES).openConnection();
  const originalRows = await original.query<object>(sql, []);
  const database = await openUpgradedDatabase();
  expect(originalRows).not.toHaveLength(0);
  expect(await database.query(sql)).toMatchObject(originalRows);
});

test('lists the Tabs', async () => {
  const tabs = await listTabs(await openUpgradedDatabase());
  expect(tabs).toMatchObject([{ name: 'Kitchen' }, { name: 'Journal' }]);
});

test('lists the pages of a day', async () => {
  const database = await openUpgradedDatabase();
  const pages = await listPagesByDate(database, { tabId: KITCHEN_TAB_ID, date: '2027-01-08' });
  expect(pages).toMatchObject([{ title: 'Site visit' }, { title: 'Quotes' }]);
});

test('parses every page body', async () => {
  const database = await openUpgradedDatabase();
  const pages = await database.query<PageRow>('SELECT * FROM pages');
  expect(pages).toMatchObject(pages.map(({ bodyJson }) => serializeBody(parseBlocks(bodyJson))));
});

test.each(['sketchDocs', 'sketchDrafts'])('parses the sketch in %s', async (table) => {
  const database = await openUpgradedDatabase();
  const rows = await database.query<SketchDocColumns>(`SELECT * FROM ${table}`);
  expect(rows.map(parseSketchDoc)).toMatchObject([{ strokes: [{ tool: 'pen' }] }]);
});

test('lists the attachments of a page', async () => {
  const attachments = await listAttachments(await openUpgradedDatabase(), QUOTES_PAGE_ID);
  expect(attachments.map(({ name }) => name)).toEqual([
    'Plan #2 50% (v1).pdf',
    'смета.pdf',
    'смета.pdf',
    'File.pdf',
  ]);
});

test('lists the open task of a series', async () => {
  const tasks = await listOpenTasks(await openUpgradedDatabase(), { tabId: null, sort: 'due' });
  expect(tasks).toMatchObject([{ title: 'Call the fitter', dueAt: '2027-01-11T00:00:00.000Z' }]);
});

test('lists Trash without the page whose purge is pending', async () => {
  expect(await listTrashItems(await openUpgradedDatabase())).toMatchObject([{ title: 'Draft' }]);
});

test('lists the recording that is not attached yet', async () => {
  const recordings = await listPendingRecordings(await openUpgradedDatabase());
  expect(recordings).toMatchObject([{ path: 'Audio/recording.aac' }]);
});

test('reads the settings', async () => {
  const settings = await getSettings(await openUpgradedDatabase());
  expect(settings).toMatchObject({
    appearance: 'dark',
    hasSeenWelcome: true,
    taskSort: 'priority',
  });
});

test('finds text in the stored search index', async () => {
  expect(await listResultTitles(await openUpgradedDatabase(), 'Maßnahme 预')).toEqual(['Quotes']);
});

test('finds text that was not indexed yet', async () => {
  expect(await listResultTitles(await openUpgradedDatabase(), 'unsent')).toEqual(['Meeting']);
});

test('pushes the stored outbox', async () => {
  const sentMutations: Mutation[] = [];
  function pushMutations({ mutations }: PushRequest): Promise<PushResponse> {
    sentMutations.push(...mutations);
    return Promise.resolve({
      results: mutations.map(({ mutationId }) => ({ mutationId, status: 'accepted' })),
    });
  }
  await pushOutbox(await openUpgradedDatabase(), { pushMutations }, createBatchSize());
  expect(sentMutations).toMatchObject([
    { op: 'update', payload: { plainText: 'Unsent text' } },
    { op: 'update', payload: { deletedAt: '2027-01-08T09:41:00.000Z' } },
    { op: 'purge' },
  ]);
});
