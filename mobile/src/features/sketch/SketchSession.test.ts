import { buildSession } from '../../../test/account';
import { ENCODED_JPEG_BYTES } from '../../../test/fakes/fileServices';
import { buildStroke, createSketchNotebook, drawStroke } from '../../../test/sketch';
import { openAccount } from '../auth/account';
import { listTrashItems, moveToTrash, purgeTrashItems } from '../trash/trashRepository';
import { listDraftTargets } from './draftsRepository';
import { DRAFT_DELAY_MS } from './SketchSession';

describe('saving', () => {
  test('a saved sketch reopens with its strokes and photo', async () => {
    const { addSketch, loadTarget } = await createSketchNotebook();
    expect(await loadTarget(await addSketch())).toMatchObject({
      origin: 'sketch',
      doc: { strokes: [buildStroke()], images: [{ scale: 0.8 }] },
    });
  });

  test('the page lists the sketch and not its photo', async () => {
    const { addSketch, listRows } = await createSketchNotebook();
    const id = await addSketch();
    expect(await listRows()).toMatchObject([{ id, kind: 'sketch' }]);
  });

  test('an edit creates an attachment with the same name and createdAt', async () => {
    const { addSketch, database, listRows, openSession, saveSession } =
      await createSketchNotebook();
    const oldId = await addSketch();
    const fields = { name: 'Plan.png', createdAt: '2026-01-01T00:00:00.000Z' };
    await database.query('UPDATE attachments SET name = ?, createdAt = ?', Object.values(fields));
    const newId = await saveSession(await openSession(oldId));
    expect(await listRows()).toMatchObject([{ ...fields, id: newId }]);
  });

  test('an edit moves the previous version to Trash', async () => {
    const { addSketch, database, openSession, saveSession } = await createSketchNotebook();
    const oldId = await addSketch();
    await saveSession(await openSession(oldId));
    expect(await listTrashItems(database)).toMatchObject([{ id: oldId }]);
  });

  test.each(['addPhoto', 'addSketch'] as const)(
    'a sketch opens after its origin from %s is purged',
    async (addOrigin) => {
      const notebook = await createSketchNotebook();
      const originId = await notebook[addOrigin]();
      const id = await notebook.saveSession(await notebook.openSession(originId));
      await purgeTrashItems(notebook.database, [{ entity: 'attachment', id: originId }]);
      await notebook.storage.deleteOrphanedFiles();
      expect(await notebook.loadTarget(id)).toMatchObject({
        status: 'ready',
        doc: { images: [{}] },
      });
    },
  );

  test('an edit syncs as the sketch, then its descendants, then the deletion of the old one', async () => {
    const { addSketch, database, services, openSession, saveSession } =
      await createSketchNotebook();
    const oldId = await addSketch();
    await (await openAccount(database, services)).signIn(buildSession(), 'upload');
    await database.query('DELETE FROM outbox');
    const id = await saveSession(await openSession(oldId));
    expect(
      await database.query(
        "SELECT entity, id, op, payloadJson ->> 'ownerAttachmentId' AS ownerId FROM outbox ORDER BY sequence",
      ),
    ).toMatchObject([
      { entity: 'attachment', op: 'create', id },
      { entity: 'attachment', op: 'create', ownerId: id },
      { entity: 'sketchDoc', op: 'create', id },
      { entity: 'attachment', op: 'update', id: oldId },
    ]);
  });

  test('a purged sketch leaves no file', async () => {
    const { addSketch, database, storage, listStoredPaths } = await createSketchNotebook();
    await purgeTrashItems(database, [{ entity: 'attachment', id: await addSketch() }]);
    await storage.deleteOrphanedFiles();
    expect(await listStoredPaths()).toEqual([]);
  });

  test('a sketch is not saved without the file of its photo', async () => {
    const { startSketch, saveSession, services, listRows, listStoredPaths } =
      await createSketchNotebook();
    const session = await startSketch();
    for (const path of await listStoredPaths()) await services.files.deleteFile(path);
    await expect(saveSession(session)).rejects.toMatchObject({ reason: 'unreadable' });
    expect(await listRows()).toEqual([]);
  });

  test('a failed save keeps the draft', async () => {
    const { openSession, saveSession, services, loadTarget } = await createSketchNotebook();
    const session = await openSession();
    drawStroke(session.model);
    services.files.setFreeBytes(0);
    await expect(saveSession(session)).rejects.toMatchObject({ reason: 'diskFull' });
    expect(await loadTarget()).toMatchObject({
      origin: 'draft',
      doc: { strokes: [buildStroke()] },
    });
  });

  test('a failed save releases its copies of the photos', async () => {
    const { startSketch, saveSession, services, storage, listStoredPaths } =
      await createSketchNotebook();
    const session = await startSketch();
    const expectedPaths = await listStoredPaths();
    services.files.setFreeBytes(ENCODED_JPEG_BYTES);
    await expect(saveSession(session)).rejects.toMatchObject({ reason: 'diskFull' });
    await storage.deleteOrphanedFiles();
    expect(await listStoredPaths()).toEqual(expectedPaths);
  });

  test('a save restores a page that was trashed while the canvas was open', async () => {
    const { startSketch, saveSession, database, pageId, listRows } = await createSketchNotebook();
    const session = await startSketch();
    await moveToTrash(database, { entity: 'page', id: pageId });
    const id = await saveSession(session);
    expect(await listRows()).toMatchObject([{ id }]);
  });

  test('a save uses the Recovered Tab if the page was purged while the canvas was open', async () => {
    const { openSession, saveSession, database, pageId } = await createSketchNotebook();
    const session = await openSession();
    drawStroke(session.model);
    await purgeTrashItems(database, [{ entity: 'page', id: pageId }]);
    await saveSession(session);
    const tabs = await database.query(
      `SELECT tabs.name FROM liveAttachments AS sketches
       JOIN pages ON pages.id = sketches.pageId JOIN tabs ON tabs.id = pages.tabId`,
    );
    expect(tabs).toEqual([{ name: 'Recovered' }]);
  });

  test('a discard during a save does not delete the photos of the saved sketch', async () => {
    const { startSketch, saveSession, storage, loadTarget } = await createSketchNotebook();
    const session = await startSketch();
    const [id] = await Promise.all([
      saveSession(session),
      session.discardChanges().then(storage.deleteOrphanedFiles),
    ]);
    expect(await loadTarget(id)).toMatchObject({ status: 'ready' });
  });
});

describe('drafts', () => {
  afterEach(() => jest.useRealTimers());

  async function startDrawing() {
    const notebook = await createSketchNotebook();
    const session = await notebook.openSession();
    jest.useFakeTimers();
    const stopAutosave = session.startAutosave();
    drawStroke(session.model);
    return { ...notebook, session, stopAutosave };
  }

  test('an edit is in the draft after the delay', async () => {
    const { loadTarget } = await startDrawing();
    jest.advanceTimersByTime(DRAFT_DELAY_MS);
    expect(await loadTarget()).toMatchObject({
      origin: 'draft',
      doc: { strokes: [buildStroke()] },
    });
  });

  test('backgrounding writes the draft at once', async () => {
    const { services, loadTarget } = await startDrawing();
    services.lifecycle.emit('background');
    expect(await loadTarget()).toMatchObject({ origin: 'draft' });
  });

  test('closing after every edit is undone leaves no draft', async () => {
    const { session, stopAutosave, database } = await startDrawing();
    await session.flushDraft();
    session.model.undoEdit();
    stopAutosave();
    expect(await listDraftTargets(database)).toEqual([]);
  });

  test('a pending write does not recreate the draft after a save', async () => {
    const { session, saveSession, database } = await startDrawing();
    await saveSession(session);
    jest.advanceTimersByTime(DRAFT_DELAY_MS);
    expect(await listDraftTargets(database)).toEqual([]);
  });

  test('the file cleanup keeps the photo of a draft, also after Undo', async () => {
    const { startSketch, storage, listStoredPaths } = await createSketchNotebook();
    const session = await startSketch();
    session.model.undoEdit();
    await session.flushDraft();
    await storage.deleteOrphanedFiles();
    expect(await listStoredPaths()).toHaveLength(1);
  });

  test('the file cleanup deletes the photo of a discarded draft', async () => {
    const { startSketch, storage, listStoredPaths } = await createSketchNotebook();
    await (await startSketch()).discardChanges();
    await storage.deleteOrphanedFiles();
    expect(await listStoredPaths()).toEqual([]);
  });

  test('purging a page deletes its draft', async () => {
    const { startSketch, database, pageId, loadTarget } = await createSketchNotebook();
    await startSketch();
    await purgeTrashItems(database, [{ entity: 'page', id: pageId }]);
    expect(await loadTarget()).toMatchObject({ origin: 'blank' });
  });
});
