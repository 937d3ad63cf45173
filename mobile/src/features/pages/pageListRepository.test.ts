import { createNotebook, TODAY } from '../../../test/notebook';
import { moveToTrash } from '../trash/trashRepository';
import {
  countPagesByDate,
  findLatestPage,
  findNearestDateWithPages,
  findPageSummary,
  listPagesByDate,
  listPagesOfEarlierYears,
} from './pageListRepository';

test('lists the pages of one Tab and day in creation order', async () => {
  const { database, tabId, addTab, addPage } = await createNotebook();
  await addPage({ title: 'First' });
  await addPage({ title: 'Other day', date: '2027-01-07' });
  await addPage({ title: 'Other Tab', tabId: await addTab('Journal') });
  await addPage({ title: 'Second' });
  expect(await listPagesByDate(database, { tabId, date: TODAY })).toMatchObject([
    { title: 'First' },
    { title: 'Second' },
  ]);
});

test('page counts exclude Trash', async () => {
  const { database, tabId, addPage } = await createNotebook();
  await addPage();
  await moveToTrash(database, { entity: 'page', id: await addPage() });
  expect(await countPagesByDate(database, { tabId, firstDate: TODAY, lastDate: TODAY })).toEqual({
    [TODAY]: 1,
  });
});

test('text that resembles checklist JSON is not counted as a checklist', async () => {
  const { database, addPage } = await createNotebook();
  const pageId = await addPage({ text: '{"type":"taskItem","checked":true}' });
  expect(await findPageSummary(database, pageId)).toMatchObject({
    checklistItemCount: 0,
    checkedItemCount: 0,
  });
});

test('a page planned for the future does not replace the latest page', async () => {
  const { database, tabId, addPage } = await createNotebook();
  await addPage({ title: 'Past', date: '2027-01-02' });
  await addPage({ title: 'Future', date: '2027-01-09' });
  expect(await findLatestPage(database, { tabId, date: TODAY })).toMatchObject({ title: 'Past' });
});

test.each([
  [['2026-12-01', '2027-01-04', '2027-01-20'], '2027-01-04'],
  [['2027-01-04', '2027-01-09'], '2027-01-09'],
  [['2027-01-07', '2027-01-09'], '2027-01-07'],
  [[], null],
])('among %j the nearest date with pages is %s', async (dates, expected) => {
  const { database, tabId, addPage } = await createNotebook();
  for (const date of dates) await addPage({ date });
  expect(await findNearestDateWithPages(database, { tabId, date: TODAY })).toBe(expected);
});

test.each([
  [
    TODAY,
    ['2017-01-08', '2026-01-08', '2026-01-09', TODAY, '2028-01-08'],
    ['2026-01-08', '2017-01-08'],
  ],
  ['2028-02-29', ['2024-02-29', '2027-02-28', '2027-03-01'], ['2024-02-29']],
])('on %s, the earlier years among %j are %j', async (date, dates, expectedDates) => {
  const { database, tabId, addPage } = await createNotebook();
  for (const pageDate of dates) await addPage({ date: pageDate });
  const pages = await listPagesOfEarlierYears(database, { tabId, date });
  expect(pages.map((page) => page.date)).toEqual(expectedDates);
});
