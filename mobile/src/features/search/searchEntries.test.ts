import { buildPageIds, createSearchNotebook, storePages } from '../../../test/searchNotebook';
import { searchNotebook } from './searchRepository';

test('a batch of stored rows is searchable at once', async () => {
  const { database, tabId, listResults } = await createSearchNotebook();
  await storePages(database, tabId, buildPageIds(501));
  expect(await listResults('pulled')).toHaveLength(501);
});

test('a scan reaches a match behind many newer unindexed entries', async () => {
  const { database, tabId, addPage, listResultIds } = await createSearchNotebook();
  const id = await addPage({ date: '2020-01-01', text: 'budget' });
  await storePages(database, tabId, buildPageIds(1000));
  expect(await listResultIds('budget')).toEqual([id]);
});

test('an aborted search does not scan', async () => {
  const { database } = await createSearchNotebook();
  const controller = new AbortController();
  controller.abort();
  await expect(
    searchNotebook(database, { query: 'budget', tabId: null }, controller.signal),
  ).rejects.toThrow('aborted');
});

test('an attachment that arrives before its page is found once the page arrives', async () => {
  const { database, tabId, addAttachment, listResultIds } = await createSearchNotebook();
  const id = await addAttachment({ pageId: 'late-page', name: 'budget.xlsx' });
  await storePages(database, tabId, ['late-page']);
  expect(await listResultIds('budget')).toEqual([id]);
});

test('deleting a row erases its search text', async () => {
  const { database, addPage } = await createSearchNotebook();
  await addPage();
  await database.query('DELETE FROM pages');
  expect(await database.query('SELECT * FROM searchEntries')).toEqual([]);
});
