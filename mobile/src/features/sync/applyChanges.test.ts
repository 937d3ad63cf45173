import { createSyncedNotebook, listOutboxPayloads } from '../../../test/account';
import { buildParagraph, TODAY } from '../../../test/notebook';
import type { Change, PageRow } from '../../api/generated/schema';
import { serializeBody } from '../editor/body';
import { createEditorSessions } from '../editor/editorSessions';
import { findPageSummary } from '../pages/pageListRepository';
import { findPageContent, savePageContent } from '../pages/pagesRepository';
import { applyChanges } from './applyChanges';

const ROW_FIELDS = { sortOrder: 0, updatedAt: '2027-01-01T00:00:00.000Z', deletedAt: null };

async function openNotebook() {
  const notebook = await createSyncedNotebook();
  const { database, pageId: id, tabId } = notebook;
  const pullChange = (change: Change) =>
    database.runTransaction(async (transaction) => {
      await applyChanges(transaction, [change]);
      transaction.markChanged('syncState');
    });
  const row: PageRow = {
    ...ROW_FIELDS,
    ...serializeBody([buildParagraph('Pulled')]),
    id,
    tabId,
    date: TODAY,
    title: 'Pulled',
    version: 2,
    conflictOfPageId: null,
  };
  return {
    ...notebook,
    pullChange,
    pullPage: (fields: Partial<PageRow> = {}) =>
      pullChange({ entity: 'page', id, row: { ...row, ...fields } }),
    pullTombstone: () => pullChange({ entity: 'page', id, row: null }),
  };
}

test('a pulled row overwrites only the fields that have no outbox entry', async () => {
  const { database, pageId, pullPage } = await openNotebook();
  await savePageContent(database, pageId, { title: 'Local' });
  await pullPage();
  expect(await findPageContent(database, pageId)).toMatchObject({
    title: 'Local',
    plainText: 'Pulled',
  });
});

test('a page that precedes its Tab shows once the Tab arrives', async () => {
  const { database, pageId, pullChange, pullPage } = await openNotebook();
  await pullPage({ tabId: 'late' });
  expect(await findPageSummary(database, pageId)).toBeNull();
  await pullChange({
    entity: 'tab',
    id: 'late',
    row: { ...ROW_FIELDS, id: 'late', userId: 'user-1', name: 'Late', colour: '#2563eb' },
  });
  expect(await findPageSummary(database, pageId)).toMatchObject({ tabId: 'late' });
});

test('a pulled page whose content is unchanged still moves to Trash', async () => {
  const { database, pageId, pullPage } = await openNotebook();
  const updatedAt = '2027-02-01T00:00:00.000Z';
  await pullPage({ updatedAt });
  await pullPage({ updatedAt, deletedAt: updatedAt });
  expect(await findPageSummary(database, pageId)).toBeNull();
});

test('a tombstone erases only its own row', async () => {
  const { database, pageId, tabId, pullChange } = await openNotebook();
  await pullChange({ entity: 'tab', id: tabId, row: null });
  expect(await findPageContent(database, pageId)).not.toBeNull();
});

test('an erased row is never recreated', async () => {
  const { database, pageId, pullPage, pullTombstone } = await openNotebook();
  await pullTombstone();
  await pullPage();
  expect(await findPageContent(database, pageId)).toBeNull();
});

describe('with the page open', () => {
  async function openEditor() {
    const notebook = await openNotebook();
    const session = await createEditorSessions(notebook.database).acquire(notebook.pageId);
    const baseBodyHash = await notebook.services.hashing.computeSha256(
      session.getContent().bodyJson,
    );
    const typeText = (text: string) =>
      session.applySplice({ index: 0, deleteCount: 1, blocks: [buildParagraph(text)] });
    return { ...notebook, session, baseBodyHash, typeText };
  }

  test('a clean editor is offered the pulled text', async () => {
    const { session, pullPage } = await openEditor();
    await pullPage();
    await session.save();
    expect(session.pulledContent.get()?.plainText).toBe('Pulled');
  });

  test('a dirty editor keeps its text and its base', async () => {
    const { database, session, baseBodyHash, pullPage, typeText } = await openEditor();
    typeText('Typed');
    await pullPage();
    await session.save();
    expect(await listOutboxPayloads(database)).toMatchObject([
      { plainText: 'Typed', baseBodyHash },
    ]);
  });

  test('a dirty editor is offered the pulled title once it has saved', async () => {
    const { session, pullPage, typeText } = await openEditor();
    typeText('Typed');
    await pullPage();
    await session.save();
    expect(session.pulledContent.get()).toMatchObject({ title: 'Pulled', plainText: 'Typed' });
  });

  test('a dirty editor whose page was erased enqueues its text', async () => {
    const { database, session, pullTombstone, typeText } = await openEditor();
    typeText('Typed');
    await pullTombstone();
    await session.save();
    expect(session.isErased.get()).toBe(true);
    expect(await listOutboxPayloads(database)).toMatchObject([{ plainText: 'Typed' }]);
  });
});

test.each<[string, Partial<PageRow>, string]>([
  ['only a new version keeps', { version: 3 }, 'pulled'],
  ['a new title and the same updatedAt resets', { title: 'Merged' }, ''],
])('a pulled page with %s its search entry', async (_, fields, expectedText) => {
  const { database, pullPage } = await openNotebook();
  const updatedAt = '2027-02-01T00:00:00.000Z';
  await pullPage({ updatedAt });
  await database.query(`UPDATE searchEntries SET text = 'pulled'`);
  await pullPage({ ...fields, updatedAt });
  expect(await database.query('SELECT text FROM searchEntries')).toEqual([{ text: expectedText }]);
});
