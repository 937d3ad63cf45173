import { createAttachmentNotebook } from '../../../test/attachments';
import { purgeTrashItems } from '../trash/trashRepository';
import { CLEANUP_DEBOUNCE_MS, startFileCleanup } from './startFileCleanup';

test('deletes the file of an interrupted import at start', async () => {
  const { services, database, storage, addSourceFile, listStoredPaths } =
    await createAttachmentNotebook();
  await services.files.copyFile(addSourceFile('Plan.pdf').uri, 'attachments/partial.pdf');
  jest.useFakeTimers();
  startFileCleanup(database, storage);
  await jest.advanceTimersByTimeAsync(0);
  expect(await listStoredPaths()).toEqual([]);
});

test('deletes the files of a purged Tab', async () => {
  const { database, storage, tabId, attachPdf, listStoredPaths } = await createAttachmentNotebook();
  jest.useFakeTimers();
  startFileCleanup(database, storage);
  await attachPdf();
  await purgeTrashItems(database, [{ entity: 'tab', id: tabId }]);
  await jest.advanceTimersByTimeAsync(CLEANUP_DEBOUNCE_MS);
  expect(await listStoredPaths()).toEqual([]);
});
