import {
  createAbortingOptions,
  createBackupNotebook,
  readDeviceState,
} from '../../../../test/backup';
import { removeFixtureEntries, VERSION_1_ZIP } from '../../../../test/backupFixture';
import { getSettings } from '../../settings/settingsRepository';
import { completeTask, reopenTask } from '../../tasks/tasksRepository';
import { listTrashItems, purgeExpiredTrash } from '../../trash/trashRepository';
import { countContents } from '../backupRepository';

const FIXTURE_COUNTS = { tab: 2, page: 3, task: 3, attachment: 5 };

async function restoreFixture() {
  const notebook = await createBackupNotebook();
  await notebook.restoreZip(VERSION_1_ZIP);
  return notebook;
}

test('the version 1 fixture restores', async () => {
  const { database } = await restoreFixture();
  const pages = await database.query(
    'SELECT name, date, title, plainText FROM livePages JOIN tabs ON tabs.id = tabId ORDER BY title',
  );
  expect(pages).toEqual([
    { name: 'Kitchen', date: '2027-01-08', title: 'Quotes', plainText: 'Maßnahme Łódź 预算 🙂' },
    {
      name: 'Kitchen',
      date: '2027-01-08',
      title: 'Site visit',
      plainText: 'Worktop\nOak, 2 * 3 m\nMeasure the wall',
    },
    {
      name: 'Journal',
      date: '2026-12-31',
      title: 'Year end',
      plainText: '<b>Not bold</b> & "quoted"',
    },
  ]);
});

test('the current Tabs move to Trash', async () => {
  const { database, tabId } = await restoreFixture();
  expect(await listTrashItems(database)).toContainEqual(
    expect.objectContaining({ id: tabId, pageCount: 1 }),
  );
});

test('a backup can be restored twice', async () => {
  const { database, restoreZip } = await restoreFixture();
  await restoreZip(VERSION_1_ZIP);
  expect(await countContents(database)).toEqual(FIXTURE_COUNTS);
});

test('every restored row has a search entry', async () => {
  const { database } = await restoreFixture();
  const rowsWithoutEntry = await database.query(
    `SELECT id FROM livePages UNION SELECT id FROM liveTasks UNION SELECT id FROM liveAttachments
     EXCEPT SELECT id FROM searchEntries`,
  );
  expect(rowsWithoutEntry).toEqual([]);
});

test('completing a restored task again adds no second successor', async () => {
  const { database } = await restoreFixture();
  const doneTasks = await database.query<{ id: string }>(
    `SELECT id FROM tasks WHERE status = 'done'`,
  );
  expect(doneTasks).toHaveLength(2);
  for (const { id } of doneTasks) {
    await reopenTask(database, id);
    await completeTask(database, id);
  }
  expect(await countContents(database)).toEqual(FIXTURE_COUNTS);
});

test("an old backup's Trash does not expire at once", async () => {
  const { database, restoreZip, clock } = await createBackupNotebook();
  clock.setNow('2028-01-01T09:00:00');
  await restoreZip(VERSION_1_ZIP);
  await purgeExpiredTrash(database);
  expect(await listTrashItems(database)).toContainEqual(
    expect.objectContaining({ title: 'Draft' }),
  );
});

test('an attachment without its file is restored as not on this device', async () => {
  const { database, restoreZip } = await createBackupNotebook();
  await restoreZip(removeFixtureEntries(/\.pdf$/));
  expect(
    await database.query('SELECT id FROM liveAttachments WHERE localUri IS NULL'),
  ).toHaveLength(4);
});

test('a restore with no account is recorded for the next sign-in', async () => {
  const { database } = await restoreFixture();
  expect((await getSettings(database)).hasUnsyncedRestore).toBe(true);
});

test('a failure at the last row changes nothing', async () => {
  const notebook = await createBackupNotebook();
  await notebook.database.query(
    `CREATE TRIGGER failInsert BEFORE INSERT ON sketchDocs BEGIN SELECT RAISE(ABORT, 'disk full'); END`,
  );
  const stateBefore = await readDeviceState(notebook);
  await expect(notebook.restoreZip(VERSION_1_ZIP)).rejects.toThrow();
  expect(await readDeviceState(notebook)).toEqual(stateBefore);
});

test.each([0.1, 0.5, 0.8])('an abort at the fraction %d changes nothing', async (fraction) => {
  const notebook = await createBackupNotebook();
  const stateBefore = await readDeviceState(notebook);
  await expect(
    notebook.restoreZip(VERSION_1_ZIP, createAbortingOptions(fraction)),
  ).rejects.toThrow();
  expect(await readDeviceState(notebook)).toEqual(stateBefore);
});
