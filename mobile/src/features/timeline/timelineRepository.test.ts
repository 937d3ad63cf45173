import { createNotebook, TODAY } from '../../../test/notebook';
import { shiftDays } from '../calendar/localDate';
import { moveToTrash } from '../trash/trashRepository';
import { getTimelineBatch } from './timelineRepository';

test('consecutive batches return every page once, newest day first', async () => {
  const { database, tabId, addPage } = await createNotebook();
  const expectedIds: string[] = [];
  for (let index = 0; index < 70; index += 1) {
    expectedIds.push(await addPage({ date: shiftDays(TODAY, -Math.floor(index / 7)) }));
  }

  const ids: string[] = [];
  let date: string | null = TODAY;
  while (date) {
    const batch = await getTimelineBatch(database, { tabId, date });
    ids.push(...batch.pages.map(({ id }) => id));
    date = batch.nextDate;
  }

  expect(ids).toEqual(expectedIds);
});

test('the timeline of all Tabs excludes a Tab in Trash', async () => {
  const { database, tabId, addTab, addPage } = await createNotebook();
  await addPage();
  await addPage({ title: 'Walk', tabId: await addTab('Journal') });
  await moveToTrash(database, { entity: 'tab', id: tabId });
  const { pages } = await getTimelineBatch(database, { tabId: null, date: TODAY });
  expect(pages).toMatchObject([{ title: 'Walk' }]);
});
