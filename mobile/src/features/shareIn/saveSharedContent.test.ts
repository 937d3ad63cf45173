import { createAttachmentNotebook } from '../../../test/attachments';
import { buildParagraph, TODAY } from '../../../test/notebook';
import { MAX_BODY_BYTES } from '../../db/limits';
import type { SharedContent } from '../../device/shareIntents';
import { UnreadableBodyError } from '../editor/body';
import { createEditorSessions } from '../editor/editorSessions';
import { createPage, getPageContent, savePageContent } from '../pages/pagesRepository';
import { BodyTooLargeError, saveSharedContent } from './saveSharedContent';

async function createShareTarget() {
  const notebook = await createAttachmentNotebook();
  const dependencies = { ...notebook, editorSessions: createEditorSessions(notebook.database) };
  const saveShare = (content: Partial<SharedContent>, pageId: string | null) =>
    saveSharedContent(
      dependencies,
      { files: [], text: '', title: '', ...content },
      { tabId: notebook.tabId, date: TODAY, pageId },
    );
  return { ...dependencies, saveShare };
}

test('a link on a new page takes the title of its web page', async () => {
  const { database, saveShare } = await createShareTarget();
  const pageId = await saveShare({ title: 'Oak worktops', text: 'https://example.com/oak' }, null);
  expect(await getPageContent(database, pageId)).toMatchObject({
    title: 'Oak worktops',
    plainText: 'https://example.com/oak',
  });
});

test('text follows the unsaved edits of an open page', async () => {
  const { database, editorSessions, pageId, saveShare } = await createShareTarget();
  const session = await editorSessions.acquire(pageId);
  session.applySplice({ index: 0, deleteCount: 1, blocks: [buildParagraph('Unsaved')] });
  await saveShare({ text: 'One\r\n\r\nTwo' }, pageId);
  expect((await getPageContent(database, pageId)).plainText).toBe('Unsaved\nOne\n\nTwo');
});

test('text starts on the first line of an empty page', async () => {
  const { database, tabId, saveShare } = await createShareTarget();
  const pageId = await createPage(database, { tabId, date: TODAY });
  await saveShare({ text: 'Shared' }, pageId);
  expect((await getPageContent(database, pageId)).plainText).toBe('Shared');
});

test('refuses text that exceeds the size limit of a page', async () => {
  const { pageId, saveShare } = await createShareTarget();
  await expect(saveShare({ text: 'a'.repeat(MAX_BODY_BYTES) }, pageId)).rejects.toThrow(
    BodyTooLargeError,
  );
});

test('does not overwrite the text of a page with a damaged body', async () => {
  const { database, pageId, saveShare } = await createShareTarget();
  await savePageContent(database, pageId, { bodyJson: '{}', plainText: 'Kept' });
  await expect(saveShare({ text: 'Shared' }, pageId)).rejects.toThrow(UnreadableBodyError);
  expect((await getPageContent(database, pageId)).plainText).toBe('Kept');
});
