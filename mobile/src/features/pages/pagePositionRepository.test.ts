import { createNotebook } from '../../../test/notebook';
import { moveToTrash } from '../trash/trashRepository';
import { findPagePosition } from './pagePositionRepository';

test('numbers a page within its day', async () => {
  const { database, addPage } = await createNotebook();
  await addPage({ date: '2027-01-07' });
  await addPage();
  const pageId = await addPage();
  expect(await findPagePosition(database, pageId)).toMatchObject({ pageNumber: 2, pageCount: 2 });
});

test('neighbours cross days, and skip Trash and other Tabs', async () => {
  const { database, addTab, addPage } = await createNotebook();
  const previousPageId = await addPage({ date: '2026-06-01' });
  await moveToTrash(database, { entity: 'page', id: await addPage({ date: '2027-01-07' }) });
  await addPage({ date: '2027-01-09', tabId: await addTab('Journal') });
  expect(await findPagePosition(database, await addPage())).toMatchObject({
    previousPageId,
    nextPageId: null,
  });
});
