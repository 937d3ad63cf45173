import { createNotebook } from '../../../test/notebook';
import { createSketchNotebook } from '../../../test/sketch';
import { assignAccount } from '../sync/rebuildOutbox';
import { listLosses } from './lockRepository';

async function createSyncedNotebook() {
  const notebook = await createNotebook();
  await notebook.database.runTransaction(async (transaction) => {
    await assignAccount(transaction, { userId: 'user', email: 'ada@example.com' });
    await transaction.query('DELETE FROM outbox');
  });
  return notebook;
}

test('without an account, a wipe loses every row', async () => {
  const { database, addPage } = await createNotebook();
  await addPage();
  await addPage();
  expect(await listLosses(database)).toEqual([
    { kind: 'tabs', count: 1 },
    { kind: 'pages', count: 2 },
  ]);
});

test('a wipe of a synced notebook loses nothing', async () => {
  const { database } = await createSyncedNotebook();
  expect(await listLosses(database)).toEqual([]);
});

test('with an account, a wipe loses the unsynced changes', async () => {
  const { database, addPage } = await createSyncedNotebook();
  await addPage();
  expect(await listLosses(database)).toEqual([{ kind: 'unsyncedChanges', count: 1 }]);
});

test('a wipe loses the drafts of sketches', async () => {
  const { database, startSketch } = await createSketchNotebook();
  await startSketch();
  expect(await listLosses(database)).toContainEqual({ kind: 'sketchDrafts', count: 1 });
});
