import { buildParagraph, createNotebook } from '../../../test/notebook';
import { getPageContent } from '../pages/pagesRepository';
import { createEditorSessions } from './editorSessions';

async function openPage() {
  const { services, database, addPage } = await createNotebook();
  const pageId = await addPage({ text: 'Original' });
  const sessions = createEditorSessions(database);
  const session = await sessions.acquire(pageId);
  jest.useFakeTimers();
  return {
    services,
    database,
    sessions,
    session,
    replaceText: (text: string) =>
      session.applySplice({ index: 0, deleteCount: 1, blocks: [buildParagraph(text)] }),
    readStoredText: async () => (await getPageContent(database, pageId)).plainText,
  };
}

test.each([
  [999, 'Original'],
  [1000, 'Edited'],
])('%i ms after the last keystroke the stored text is "%s"', async (elapsedMs, expected) => {
  const { replaceText, readStoredText } = await openPage();
  replaceText('Edited');
  await jest.advanceTimersByTimeAsync(elapsedMs);
  expect(await readStoredText()).toBe(expected);
});

test('during 60 s of continuous typing, at most 2 s of it is unsaved', async () => {
  const { replaceText, readStoredText } = await openPage();
  let maxUnsavedMs = 0;
  for (let elapsedMs = 0; elapsedMs < 60_000; elapsedMs += 200) {
    replaceText(String(elapsedMs));
    maxUnsavedMs = Math.max(maxUnsavedMs, elapsedMs - (Number(await readStoredText()) || 0));
    await jest.advanceTimersByTimeAsync(200);
  }
  expect(maxUnsavedMs).toBeLessThanOrEqual(2000);
});

test('opening and closing a page without typing writes nothing', async () => {
  const { database, sessions, session } = await openPage();
  const runTransaction = jest.spyOn(database, 'runTransaction');
  await sessions.release(session);
  expect(runTransaction).not.toHaveBeenCalled();
});

test('an edit made during a save is saved next', async () => {
  const { database, session, replaceText, readStoredText } = await openPage();
  replaceText('one');
  const unsubscribe = database.subscribeToCommits(() => replaceText('one two'));
  await session.save();
  unsubscribe();
  await jest.advanceTimersByTimeAsync(1000);
  expect(await readStoredText()).toBe('one two');
});

test('reopening a page whose save failed shows the unsaved text', async () => {
  const { services, sessions, session, replaceText } = await openPage();
  services.sqlite.isDiskFull = true;
  replaceText('Edited');
  await sessions.release(session);
  const reopenedSession = await sessions.acquire(session.pageId);
  expect(reopenedSession.getContent().plainText).toBe('Edited');
});
