import { buildSession } from '../../../../test/account';
import {
  createAbortingOptions,
  createBackupNotebook,
  readDeviceState,
} from '../../../../test/backup';
import { listZipEntries, readZipText } from '../../../../test/backupFixture';
import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { openAccount } from '../../auth/account';
import { moveToTrash } from '../../trash/trashRepository';
import { BATCH_TEXT_BYTES, MAX_BATCH_ROW_COUNT } from './exportRepository';

function listPaths(zip: Uint8Array, prefix: string) {
  return listZipEntries(zip)
    .map(([path]) => path)
    .filter((path) => path.startsWith(prefix))
    .sort();
}

test('a Markdown copy is under its Tab and date, and links to its file', async () => {
  const { exportZip, attachmentId } = await createBackupNotebook();
  expect(readZipText((await exportZip()).zip, 'pages/1 Work/2027-01-08/1 Original.md')).toBe(
    `# Original\n\nWork · 2027-01-08\n\nText\n\n---\n\n[Plan.pdf](../../../attachments/${attachmentId}.pdf)\n`,
  );
});

test('equal names give distinct Markdown paths', async () => {
  const { exportZip, addPage, addTab } = await createBackupNotebook();
  await addPage({ title: 'Original' });
  await addPage({ title: 'Original', tabId: await addTab('Work') });
  expect(listPaths((await exportZip()).zip, 'pages/')).toEqual([
    'pages/1 Work/2027-01-08/1 Original.md',
    'pages/1 Work/2027-01-08/2 Original.md',
    'pages/2 Work/2027-01-08/1 Original.md',
  ]);
});

test('a name with path syntax stays one path segment', async () => {
  const { exportZip, addPage, addTab } = await createBackupNotebook();
  await addPage({ title: 'C:\\a/b?', tabId: await addTab('../..') });
  expect(listPaths((await exportZip()).zip, 'pages/2')).toEqual([
    'pages/2 .._/2027-01-08/1 C__a_b_.md',
  ]);
});

test('a name that the file system rejects is replaced by numbers', async () => {
  const { exportZip, services } = await createBackupNotebook();
  const { writeText } = services.files;
  jest
    .spyOn(services.files, 'writeText')
    .mockImplementation((path, text) =>
      path.includes('Original') ? Promise.reject(new Error('EILSEQ')) : writeText(path, text),
    );
  expect(listPaths((await exportZip()).zip, 'pages/')).toEqual(['pages/1/2027-01-08/1.md']);
});

test('a page in Trash has no Markdown copy', async () => {
  const { exportZip, database, pageId } = await createBackupNotebook();
  await moveToTrash(database, { entity: 'page', id: pageId });
  expect(listPaths((await exportZip()).zip, 'pages/')).toEqual([]);
});

test('starts a new part after the maximum row count', async () => {
  const { exportZip, addPage } = await createBackupNotebook();
  for (let index = 0; index < MAX_BATCH_ROW_COUNT; index += 1) await addPage();
  expect(listPaths((await exportZip()).zip, 'data/page')).toHaveLength(2);
});

test('starts a new part after a large page', async () => {
  const { exportZip, addPage } = await createBackupNotebook();
  await addPage({ text: 'x'.repeat(BATCH_TEXT_BYTES / 2) });
  await addPage();
  expect(listPaths((await exportZip()).zip, 'data/page')).toHaveLength(2);
});

test('names a file that is not on the device', async () => {
  const { exportZip, services } = await createBackupNotebook();
  await services.files.deleteDirectory('attachments');
  expect((await exportZip()).missingFileNames).toEqual(['Plan.pdf']);
});

test.each([
  ['awaits its purge', `INSERT INTO hiddenRows SELECT 'page', id FROM pages`],
  ['has synced before its Tab', `UPDATE pages SET tabId = 'unknown'`],
])('leaves out a page that %s, with its attachments', async (_, sql) => {
  const { exportZip, database } = await createBackupNotebook();
  await database.query(sql);
  expect(listPaths((await exportZip()).zip, '')).toEqual([
    'data/tab-0001.json',
    'daybinder-backup.json',
  ]);
});

test('refuses to start without enough free storage', async () => {
  const { exportZip, services } = await createBackupNotebook();
  jest.spyOn(services.files, 'getFreeBytes').mockResolvedValue(10);
  await expect(exportZip()).rejects.toMatchObject({ failure: { reason: 'insufficientStorage' } });
});

test('a file that only the server has needs no free storage', async () => {
  const { exportZip, database, services } = await createBackupNotebook();
  await database.query('UPDATE attachments SET localUri = NULL, sizeBytes = 100000000');
  jest.spyOn(services.files, 'getFreeBytes').mockResolvedValue(50_000_000);
  expect((await exportZip()).missingFileNames).toEqual(['Plan.pdf']);
});

test('an aborted export leaves no files', async () => {
  const notebook = await createBackupNotebook();
  const stateBefore = await readDeviceState(notebook);
  await expect(notebook.exportZip(createAbortingOptions(0.3))).rejects.toThrow();
  expect(await readDeviceState(notebook)).toEqual(stateBefore);
});

test('a failed export deletes its files only after every write has ended', async () => {
  const { exportZip, addPage, services } = await createBackupNotebook();
  await addPage({ title: 'Second' });
  const { writeText } = services.files;
  const events: string[] = [];
  jest.spyOn(services.files, 'getFreeBytes').mockResolvedValue(1e9);
  jest.spyOn(services.files, 'writeText').mockImplementation(async (path, text) => {
    if (/\/2( Second)?\.md$/.test(path)) throw new Error('EIO');
    await writeText(path, text);
    if (path.endsWith('.md')) events.push('written');
  });
  jest.spyOn(services.files, 'deleteDirectory').mockImplementation(() => {
    events.push('deleted');
    return Promise.resolve();
  });
  await expect(exportZip()).rejects.toThrow();
  expect(events).toEqual(['written', 'deleted']);
});

test('an export before the first download has finished is reported as partial', async () => {
  const { exportZip, database } = await createBackupNotebook();
  const account = await openAccount(database, createFakeServices());
  await account.signIn(buildSession(), 'upload');
  expect((await exportZip()).isPartial).toBe(true);
});
