import { createNotebook } from '../../test/notebook';
import { purgeRows, updateRow } from './writeRow';

test('updatedAt advances by 1 ms when the clock is behind the row', async () => {
  const { services, database, tabId } = await createNotebook();
  const createdAtMs = services.clock.getNow().getTime();
  services.clock.setNow('2020-01-01T00:00:00Z');
  await database.runTransaction((transaction) =>
    updateRow(transaction, 'tab', tabId, { name: 'Job' }),
  );
  expect(await database.query('SELECT updatedAt FROM tabs')).toEqual([
    { updatedAt: new Date(createdAtMs + 1).toISOString() },
  ]);
});

test('an update with equal values writes nothing', async () => {
  const { database, tabId } = await createNotebook();
  const rowsBefore = await database.query('SELECT * FROM tabs');
  await database.runTransaction((transaction) =>
    updateRow(transaction, 'tab', tabId, { name: 'Work' }),
  );
  expect(await database.query('SELECT * FROM tabs')).toEqual(rowsBefore);
});

test('an update of a missing row fails', async () => {
  const { database } = await createNotebook();
  const update = database.runTransaction((transaction) =>
    updateRow(transaction, 'tab', 'unknown', { name: 'Job' }),
  );
  await expect(update).rejects.toThrow('cannot update tab unknown');
});

test('a purge records the ids of the row and its descendants', async () => {
  const { database, tabId, addPage } = await createNotebook();
  const pageId = await addPage();
  await database.runTransaction((transaction) =>
    purgeRows(transaction, [{ entity: 'tab', id: tabId }]),
  );
  expect(await database.query('SELECT entity, id FROM erasedRows ORDER BY entity')).toEqual([
    { entity: 'page', id: pageId },
    { entity: 'tab', id: tabId },
  ]);
});
