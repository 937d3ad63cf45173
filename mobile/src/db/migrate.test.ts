import { createFakeSqlite } from '../../test/fakes/sqlite';
import { migrateSchema, NewerSchemaError } from './migrate';

const FIRST = 'CREATE TABLE first (id TEXT)';
const SECOND = 'CREATE TABLE second (id TEXT)';
const LIST_TABLES = 'SELECT name FROM sqlite_schema';

test('applies only the pending migrations', async () => {
  const connection = await createFakeSqlite().openConnection();
  await migrateSchema(connection, [FIRST]);
  await migrateSchema(connection, [FIRST, SECOND]);
  expect(await connection.query(LIST_TABLES, [])).toEqual([{ name: 'first' }, { name: 'second' }]);
});

test('rolls back all of a migration that fails', async () => {
  const connection = await createFakeSqlite().openConnection();
  await expect(migrateSchema(connection, [FIRST, `${SECOND}; INVALID`])).rejects.toBeDefined();
  expect(await connection.query(LIST_TABLES, [])).toEqual([{ name: 'first' }]);
});

test('refuses a schema from a newer release', async () => {
  const connection = await createFakeSqlite().openConnection();
  await migrateSchema(connection, [FIRST, SECOND]);
  await expect(migrateSchema(connection, [FIRST])).rejects.toThrow(NewerSchemaError);
});
