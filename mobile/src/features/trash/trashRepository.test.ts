import { createNotebook, TODAY } from '../../../test/notebook';
import { findPageSummary, listPagesByDate } from '../pages/pageListRepository';
import { listTabs } from '../tabs/tabsRepository';
import {
  listTrashItems,
  moveToTrash,
  purgeExpiredTrash,
  purgeTrashItems,
  restoreFromTrash,
} from './trashRepository';

test('deleting a Tab hides its pages', async () => {
  const { database, tabId, addPage } = await createNotebook();
  const pageId = await addPage();
  await moveToTrash(database, { entity: 'tab', id: tabId });
  expect(await findPageSummary(database, pageId)).toBeNull();
});

test('restoring a Tab restores only the pages that were deleted with it', async () => {
  const { database, tabId, addPage } = await createNotebook();
  await addPage({ title: 'Kept' });
  await moveToTrash(database, { entity: 'page', id: await addPage({ title: 'Deleted earlier' }) });
  await moveToTrash(database, { entity: 'tab', id: tabId });
  await restoreFromTrash(database, { entity: 'tab', id: tabId });
  expect(await listPagesByDate(database, { tabId, date: TODAY })).toMatchObject([
    { title: 'Kept' },
  ]);
});

test('restoring a page restores its Tab', async () => {
  const { database, tabId, addPage } = await createNotebook();
  const page = { entity: 'page', id: await addPage() } as const;
  await moveToTrash(database, page);
  await moveToTrash(database, { entity: 'tab', id: tabId });
  await restoreFromTrash(database, page);
  expect(await listTabs(database)).toMatchObject([{ name: 'Work' }]);
});

test('purging a Tab erases its pages and no others', async () => {
  const { database, tabId, addTab, addPage } = await createNotebook();
  await addPage();
  const otherPageId = await addPage({ tabId: await addTab('Journal') });
  await moveToTrash(database, { entity: 'tab', id: tabId });
  await purgeTrashItems(database, await listTrashItems(database));
  expect(await database.query('SELECT id FROM pages')).toEqual([{ id: otherPageId }]);
});

test.each([
  ['2027-02-07T09:40:59', 1],
  ['2027-02-07T09:41:00', 0],
])('at %s, expiry leaves %i of the items deleted on 8 January', async (time, expectedCount) => {
  const { services, database, addPage } = await createNotebook();
  await moveToTrash(database, { entity: 'page', id: await addPage() });
  services.clock.setNow(time);
  await purgeExpiredTrash(database);
  expect(await listTrashItems(database)).toHaveLength(expectedCount);
});
