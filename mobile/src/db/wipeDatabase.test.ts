import { createSyncedNotebook } from '../../test/account';
import { deleteAllRows } from './wipeDatabase';

test('a wipe copies no body into the outbox', async () => {
  const { addPage, database } = await createSyncedNotebook();
  await addPage();
  await database.query(
    `CREATE TRIGGER rejectOutboxUpdate BEFORE UPDATE ON outbox
     BEGIN SELECT RAISE(ABORT, 'an outbox entry was updated'); END`,
  );
  await expect(database.runTransaction(deleteAllRows)).resolves.toBeUndefined();
});
