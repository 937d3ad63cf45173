import { groupResults } from './groupResults';
import type { SearchResult } from './searchRepository';

const TABS = ['work', 'home'].map((id) => ({ id, name: id, colour: '#2563eb', sortOrder: 0 }));

function buildResult(tabId: string, date = '2027-01-08'): SearchResult {
  return { entity: 'page', key: 0, id: '', tabId, date, title: '', plainText: '' };
}

const work = buildResult('work');
const home = buildResult('home');
const olderWork = buildResult('work', '2026-05-01');

test('the Tab with the newest result comes first', () => {
  expect(groupResults([[home, work, home]], TABS)).toMatchObject([
    { results: [home, home] },
    { results: [work] },
  ]);
});

test('a later batch follows the earlier one, under its date', () => {
  expect(groupResults([[work, home], [olderWork]], TABS)).toMatchObject([
    { batchDate: null, results: [work] },
    { batchDate: null, results: [home] },
    { batchDate: '2026-05-01', results: [olderWork] },
  ]);
});

test('batches of one Tab form one group', () => {
  expect(groupResults([[work], [olderWork]], TABS)).toMatchObject([{ results: [work, olderWork] }]);
});
