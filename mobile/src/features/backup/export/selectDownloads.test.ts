import { createBackupNotebook } from '../../../../test/backup';
import { RESERVED_BYTES, selectDownloads } from './selectDownloads';

const FILE_BYTES = 50_000_000;

async function createNotebookWithRemoteFile(freeBytes: number) {
  const notebook = await createBackupNotebook();
  await notebook.database.query(
    'UPDATE attachments SET localUri = NULL, remoteKey = id, sizeBytes = ?',
    [FILE_BYTES],
  );
  jest.spyOn(notebook.services.files, 'getFreeBytes').mockResolvedValue(freeBytes);
  return notebook;
}

test('selects a file that fits together with its copies', async () => {
  const notebook = await createNotebookWithRemoteFile(RESERVED_BYTES + 4 * FILE_BYTES);
  expect(await selectDownloads(notebook)).toEqual([notebook.attachmentId]);
});

test('skips a file that would leave too little storage for the export', async () => {
  const notebook = await createNotebookWithRemoteFile(RESERVED_BYTES + 2 * FILE_BYTES);
  expect(await selectDownloads(notebook)).toEqual([]);
});
