import { createAttachmentNotebook } from '../../../test/attachments';
import { ENCODED_JPEG_BYTES } from '../../../test/fakes/fileServices';
import { MAX_ATTACHMENT_BYTES } from '../../db/limits';

test('accepts a file of exactly 100 MB', async () => {
  const { fileImporter, pageId, addSourceFile, listRows } = await createAttachmentNotebook();
  await fileImporter.importFiles(pageId, [addSourceFile('Film.mp4', MAX_ATTACHMENT_BYTES)]);
  expect(await listRows()).toMatchObject([{ name: 'Film.mp4', sizeBytes: MAX_ATTACHMENT_BYTES }]);
});

test.each([
  ['tooLarge', MAX_ATTACHMENT_BYTES + 1],
  ['empty', 0],
  ['diskFull', 5000],
])('reports %s and attaches the rest of the selection', async (reason, sizeBytes) => {
  const { services, fileImporter, pageId, addSourceFile, listRows } =
    await createAttachmentNotebook();
  services.files.setFreeBytes(2000);
  await fileImporter.importFiles(pageId, [
    addSourceFile('Bad.pdf', sizeBytes),
    addSourceFile('Good.pdf'),
  ]);
  expect(fileImporter.failures.get()).toEqual([{ pageId, name: 'Bad.pdf', reason }]);
  expect(await listRows()).toMatchObject([{ name: 'Good.pdf' }]);
});

test('reports a source that no longer exists as unreadable', async () => {
  const { fileImporter, pageId } = await createAttachmentNotebook();
  await fileImporter.importFiles(pageId, [
    { uri: 'file:///missing', name: 'Plan.pdf', mime: null },
  ]);
  expect(fileImporter.failures.get()).toMatchObject([{ reason: 'unreadable' }]);
});

test('stores the re-encoded photo', async () => {
  const { fileImporter, pageId, addSourceFile, listRows } = await createAttachmentNotebook();
  await fileImporter.importFiles(pageId, [addSourceFile('IMG_1.heic')]);
  expect(await listRows()).toMatchObject([
    { kind: 'photo', mime: 'image/jpeg', sizeBytes: ENCODED_JPEG_BYTES },
  ]);
});

test('leaves no temporary file', async () => {
  const { services, fileImporter, pageId, addSourceFile, listStoredPaths } =
    await createAttachmentNotebook();
  await fileImporter.importFiles(pageId, [
    addSourceFile('IMG_1.heic'),
    addSourceFile('Empty.pdf', 0),
  ]);
  expect([...services.files.sizesByUri.keys()]).toEqual(
    (await listStoredPaths()).map(services.files.getUri),
  );
});

test('cancelling skips the files that have not started', async () => {
  const { fileImporter, pageId, addSourceFile, listRows } = await createAttachmentNotebook();
  const completion = fileImporter.importFiles(pageId, [
    addSourceFile('First.pdf'),
    addSourceFile('Second.pdf'),
  ]);
  fileImporter.activeJobs.get()[0]?.cancel();
  await completion;
  expect(await listRows()).toMatchObject([{ name: 'First.pdf' }]);
});
