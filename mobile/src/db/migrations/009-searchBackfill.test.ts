import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { searchNotebook } from '../../features/search/searchRepository';
import { openDatabase } from '../database';
import { migrateSchema } from '../migrate';
import { MIGRATIONS } from '.';

const INSERT_ROWS = `
  INSERT INTO tabs (id, name, colour, sortOrder, updatedAt) VALUES ('tab', 'Work', '#2563eb', 0, '');
  INSERT INTO pages (id, tabId, date, title, sortOrder, updatedAt, plainText, bodyJson)
    VALUES ('page', 'tab', '2027-01-01', '', 0, '', 'The budget', '{}');
  INSERT INTO attachments (id, pageId, kind, name, mime, sizeBytes, createdAt, updatedAt)
    VALUES ('attachment', 'page', 'file', 'budget.pdf', 'application/pdf', 1, '', '');
  INSERT INTO tasks (id, tabId, title, allDay, priority, sortOrder, status, recurRule, recurInterval, updatedAt, notes)
    VALUES ('task', 'tab', 'Send budget', 0, 'none', 0, 'open', 'none', 1, '2027-01-05T12:00:00.000Z', '');`;

async function createFirstVersionDatabase() {
  const services = createFakeServices();
  const connection = await services.sqlite.openConnection();
  await migrateSchema(connection, MIGRATIONS.slice(0, 1));
  await connection.execute(INSERT_ROWS);

  async function upgradeAndSearch(query: string) {
    const { results } = await searchNotebook(await openDatabase(services), { query, tabId: null });
    return results.map(({ id }) => id).sort();
  }

  return { connection, upgradeAndSearch };
}

test('rows that were stored before search existed are found after the upgrade', async () => {
  const { upgradeAndSearch } = await createFirstVersionDatabase();
  expect(await upgradeAndSearch('budget')).toEqual(['attachment', 'page', 'task']);
});

test('an existing entry does not collide with the added entries of its day', async () => {
  const { connection, upgradeAndSearch } = await createFirstVersionDatabase();
  await migrateSchema(connection, MIGRATIONS.slice(0, 3));
  await connection.execute(
    `INSERT INTO searchEntries
     VALUES (CAST(julianday('2027-01-01') AS INTEGER) * 65536 + 1, 'page', 'page', 'tab', '')`,
  );
  expect(await upgradeAndSearch('budget')).toEqual(['attachment', 'page', 'task']);
});
