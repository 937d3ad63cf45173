import { createBackupNotebook, readDeviceState } from '../../../../test/backup';
import { DEFAULT_OPTIONS } from '../../../../test/backupDevice';
import { buildZip, listZipEntries } from '../../../../test/backupFixture';
import { recoverMissingFiles } from './recoverMissingFiles';
import { restoreBackup } from './restoreBackup';

/** Stages the notebook's own backup without the file of its PDF. */
async function stageIncompleteBackup() {
  const notebook = await createBackupNotebook();
  const entries = listZipEntries((await notebook.exportZip()).zip);
  const backup = await notebook.stageZip(
    buildZip(entries.filter(([path]) => !path.endsWith('.pdf'))),
  );
  const media = { downloadMissingFiles: jest.fn(() => Promise.resolve([])) };
  return {
    ...notebook,
    media,
    recoverFiles: () => recoverMissingFiles({ ...notebook, media }, backup, DEFAULT_OPTIONS),
  };
}

test("a restore keeps the notebook's copy of a file that the backup lacks", async () => {
  const notebook = await stageIncompleteBackup();
  await restoreBackup(notebook, await notebook.recoverFiles(), DEFAULT_OPTIONS);
  const rows = await notebook.database.query<{ localUri: string }>(
    'SELECT localUri FROM liveAttachments',
  );
  expect(await Promise.all(rows.map(({ localUri }) => notebook.readBytes(localUri)))).toEqual([
    new Uint8Array([1, 2, 3]),
  ]);
});

test('a recovered file is not reported as missing', async () => {
  const { recoverFiles } = await stageIncompleteBackup();
  expect((await recoverFiles()).attachmentsWithoutFiles).toEqual([]);
});

test('requests the download of a file that the backup lacks', async () => {
  const { recoverFiles, media, attachmentId } = await stageIncompleteBackup();
  await recoverFiles();
  expect(media.downloadMissingFiles).toHaveBeenCalledWith(
    expect.objectContaining({ attachmentIds: [attachmentId] }),
  );
});

test('a file that the notebook also lacks stays missing', async () => {
  const { recoverFiles, services } = await stageIncompleteBackup();
  await services.files.deleteDirectory('attachments');
  expect((await recoverFiles()).attachmentsWithoutFiles).toMatchObject([{ name: 'Plan.pdf' }]);
});

test('a failed copy leaves no staged files', async () => {
  const notebook = await stageIncompleteBackup();
  jest.spyOn(notebook.services.files, 'copyFile').mockRejectedValue(new Error('ENOSPC'));
  await expect(notebook.recoverFiles()).rejects.toThrow();
  expect((await readDeviceState(notebook)).stagedPaths).toEqual([]);
});
