import { openDatabaseAsync } from 'expo-sqlite';
import { sqlite } from './sqlite';

const mockDatabase = { getAllAsync: jest.fn() };
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(() => Promise.resolve(mockDatabase)),
}));

test('leaves the finalizing of statements to SQLite', async () => {
  await sqlite.openConnection();
  expect(openDatabaseAsync).toHaveBeenCalledWith('daybinder.db', {
    finalizeUnusedStatementsBeforeClosing: false,
  });
});

test('binds parameters by position', async () => {
  const connection = await sqlite.openConnection();
  await connection.query('SELECT ?, ?', ['text', null]);
  expect(mockDatabase.getAllAsync).toHaveBeenCalledWith('SELECT ?, ?', ['text', null]);
});
