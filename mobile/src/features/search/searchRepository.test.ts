import { createSearchNotebook } from '../../../test/searchNotebook';
import { movePage } from '../pages/pagesRepository';
import { moveToTrash } from '../trash/trashRepository';
import { SEARCH_BATCH_SIZE } from './matchQuery';
import { searchPages } from './searchRepository';

describe.each(['before', 'after'])('%s indexing', (phase) => {
  async function countMatches(text: string, query: string) {
    const { addPage, indexEntries, listResults } = await createSearchNotebook();
    await addPage({ text });
    if (phase === 'after') await indexEntries();
    return (await listResults(query)).length;
  }

  test.each([
    ['Maßnahme Łódź Résumé', 'massnahme'],
    ['Maßnahme Łódź Résumé', 'lodz'],
    ['Maßnahme Łódź Résumé', 'resume'],
    ['resume', 'RÉSUMÉ'],
    ['Jahresbudget', 'Budget'],
    ['明天讨论预算方案', '预算'],
    ['明天讨论预算方案', '预'],
    ['내일 예산 회의', '예산'],
    ['ｶﾞｲﾄﾞ', 'ガイド'],
    ['مَدْرَسَة', 'مدرسة'],
    ['ΟΔΌΣ', 'οδος'],
    ['İstanbul’da ılık', 'istanbul ilik'],
    ['Смета', 'смет'],
    ['at 09:30', '09:30'],
    ['C++', 'C++'],
    ['50%', '50%'],
    ['won’t', 'won’t'],
    ['won’t', "won't"],
    ['say “hi”', '"'],
    ['say “hi”', '"hi"'],
    ['party 🎉🎉🎉', '🎉🎉🎉'],
    ['NOT (a* OR b)', 'NOT (a* OR'],
    ['the budget stays flat', 'flat  budget'],
  ])('%s is found by %s', async (text, query) => {
    expect(await countMatches(text, query)).toBe(1);
  });

  test.each([
    ['500', '50%'],
    ['abc', 'a_c'],
    ['abcd bcde', 'abcde'],
    ['budget', 'budget flat'],
    ['budget', 'budget x'],
    ['算预', '预算'],
  ])('%s is not found by %s', async (text, query) => {
    expect(await countMatches(text, query)).toBe(0);
  });
});

test('one term can match the title and another the body', async () => {
  const { addPage, listResultIds } = await createSearchNotebook();
  const id = await addPage({ title: 'Planning', text: 'budget' });
  expect(await listResultIds('budget plan')).toEqual([id]);
});

test('pages, tasks and attachments are listed together, newest first', async () => {
  const { addPage, addTask, addAttachment, listResults } = await createSearchNotebook();
  await addTask({ title: 'Send budget', dueAt: '2027-01-02T00:00:00.000Z', allDay: 1 });
  await addPage({ date: '2027-01-03', text: 'budget' });
  const pageId = await addPage({ date: '1969-12-31', title: 'Quotes' });
  await addAttachment({ pageId, name: 'budget.xlsx' });
  expect(await listResults('budget')).toMatchObject([
    { entity: 'page', date: '2027-01-03', plainText: 'budget' },
    { entity: 'task', date: '2027-01-02', title: 'Send budget', timedDueAt: null },
    { entity: 'attachment', date: '1969-12-31', title: 'budget.xlsx', pageExcerpt: 'Quotes' },
  ]);
});

test('an attachment moves with its page', async () => {
  const { database, addTab, addPage, addAttachment, listResults } = await createSearchNotebook();
  const pageId = await addPage();
  await addAttachment({ pageId, name: 'budget.xlsx' });
  const location = { tabId: await addTab('Kitchen'), date: '2026-11-14' };
  await movePage(database, { id: pageId, ...location });
  expect(await listResults('budget', location.tabId)).toMatchObject([location]);
});

test('a photo on a sketch is not listed', async () => {
  const { addPage, addAttachment, listResults } = await createSearchNotebook();
  const pageId = await addPage();
  const ownerAttachmentId = await addAttachment({ pageId, name: 'Sketch', kind: 'sketch' });
  await addAttachment({ pageId, name: 'Photo', kind: 'photo', ownerAttachmentId });
  expect(await listResults('photo')).toEqual([]);
});

test('the pages of a deleted Tab are not listed', async () => {
  const { database, tabId, addPage, listResults } = await createSearchNotebook();
  await addPage({ text: 'budget' });
  await moveToTrash(database, { entity: 'tab', id: tabId });
  expect(await listResults('budget')).toEqual([]);
});

test('batches list every match once while some entries are unindexed', async () => {
  const { addPage, indexEntries, listResultIds } = await createSearchNotebook();
  const ids: string[] = [];
  while (ids.length < 2.5 * SEARCH_BATCH_SIZE) {
    ids.unshift(await addPage({ text: 'budget' }));
    if (ids.length === SEARCH_BATCH_SIZE) await indexEntries();
  }
  expect(await listResultIds('budget')).toEqual(ids);
});

test('searchPages lists pages only', async () => {
  const { database, addPage, addTask } = await createSearchNotebook();
  const id = await addPage({ text: 'budget' });
  await addTask({ title: 'budget' });
  expect(await searchPages(database, { query: 'budget', tabId: null })).toMatchObject([{ id }]);
});

test('searchPages lists the newest pages for a blank query', async () => {
  const { database, addPage } = await createSearchNotebook();
  await addPage({ date: '2027-01-02', title: 'Newer' });
  await addPage({ date: '2027-01-01', title: 'Older' });
  expect(await searchPages(database, { query: ' ', tabId: null })).toMatchObject([
    { title: 'Newer' },
    { title: 'Older' },
  ]);
});
