import { createAttachmentNotebook } from '../../../test/attachments';
import { moveToTrash } from '../trash/trashRepository';

test('names the stored file by id, relative to the document directory', async () => {
  const { attachPdf, listRows } = await createAttachmentNotebook();
  const id = await attachPdf({ name: 'Plan #2 50% (v1).pdf' });
  expect(await listRows()).toMatchObject([{ localUri: `attachments/${id}.pdf` }]);
});

test('a full disk leaves no partial file', async () => {
  const { services, attachPdf, listStoredPaths } = await createAttachmentNotebook();
  services.files.setFreeBytes(10);
  await expect(attachPdf()).rejects.toMatchObject({ reason: 'diskFull' });
  expect(await listStoredPaths()).toEqual([]);
});

test('a failed related write leaves no row or file', async () => {
  const { storage, pageId, addSourceFile, listRows, listStoredPaths } =
    await createAttachmentNotebook();
  const fields = { pageId, kind: 'sketch', name: 'Sketch', mime: 'image/png' } as const;
  const attempt = storage.attachFile(addSourceFile('Sketch').uri, fields, () =>
    Promise.reject(new Error('SQLITE_FULL')),
  );
  await expect(attempt).rejects.toThrow();
  expect(await listRows()).toEqual([]);
  expect(await listStoredPaths()).toEqual([]);
});

test('refuses a page that was erased', async () => {
  const { attachPdf } = await createAttachmentNotebook();
  await expect(attachPdf({ pageId: 'erased' })).rejects.toMatchObject({ reason: 'pageErased' });
});

test('cleanup keeps the file of an attachment in Trash', async () => {
  const { database, storage, attachPdf, listStoredPaths } = await createAttachmentNotebook();
  await moveToTrash(database, { entity: 'attachment', id: await attachPdf() });
  await storage.deleteOrphanedFiles();
  expect(await listStoredPaths()).toHaveLength(1);
});

test('cleanup between a copy and its commit keeps the file', async () => {
  const { services, storage, attachPdf, listStoredPaths } = await createAttachmentNotebook();
  const { copyFile } = services.files;
  let cleanup = Promise.resolve();
  services.files.copyFile = async (sourceUri, destinationPath) => {
    await copyFile(sourceUri, destinationPath);
    cleanup = storage.deleteOrphanedFiles();
  };
  await attachPdf();
  await cleanup;
  expect(await listStoredPaths()).toHaveLength(1);
});
