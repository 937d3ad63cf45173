import { openDatabaseAsync } from 'expo-sqlite';
import type { Sqlite } from '../device/sqlite';

const DATABASE_NAME = 'daybinder.db';

export const sqlite: Sqlite = {
  async openConnection() {
    const database = await openDatabaseAsync(DATABASE_NAME, {
      // FTS5 finalizes its own statements on close; finalizing them twice crashes.
      finalizeUnusedStatementsBeforeClosing: false,
    });
    return {
      execute: (sql) => database.execAsync(sql),
      query: (sql, parameters) => database.getAllAsync(sql, parameters),
      close: () => database.closeAsync(),
    };
  },
};
