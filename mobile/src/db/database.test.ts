import { createNotebook } from '../../test/notebook';
import { updateRow } from './writeRow';

test('a concurrent query does not see the writes of a transaction that rolls back', async () => {
  const { database, tabId } = await createNotebook();
  let concurrentRead: Promise<unknown> | undefined;
  const failingTransaction = database.runTransaction(async (transaction) => {
    await updateRow(transaction, 'tab', tabId, { name: 'Renamed' });
    concurrentRead = database.query('SELECT name FROM tabs');
    throw new Error('aborted');
  });
  await expect(failingTransaction).rejects.toThrow('aborted');
  expect(await concurrentRead).toEqual([{ name: 'Work' }]);
});

test('a commit reports the entities that it changed', async () => {
  const { database, addPage } = await createNotebook();
  const listener = jest.fn();
  database.subscribeToCommits(listener);
  await addPage();
  expect(listener.mock.calls).toEqual([[['page']]]);
});
