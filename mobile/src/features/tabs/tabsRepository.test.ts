import { createNotebook } from '../../../test/notebook';
import { updateSettings } from '../settings/settingsRepository';
import { moveToTrash } from '../trash/trashRepository';
import { findLastUsedTab, listTabs, reorderTab } from './tabsRepository';

test('a last used Tab that is in Trash falls back to the first Tab', async () => {
  const { database, addTab } = await createNotebook();
  const id = await addTab('Journal');
  await updateSettings(database, { lastTabId: id });
  await moveToTrash(database, { entity: 'tab', id });
  expect(await findLastUsedTab(database)).toMatchObject({ name: 'Work' });
});

test('a Tab moves between two that have the same sortOrder', async () => {
  const { database, addTab } = await createNotebook();
  await addTab('Journal');
  await database.query('UPDATE tabs SET sortOrder = 0');
  await reorderTab(database, { id: await addTab('Kitchen'), toIndex: 1 });
  expect((await listTabs(database))[1]).toMatchObject({ name: 'Kitchen' });
});
