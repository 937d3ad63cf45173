import type { default as initializeSqlite, Database } from '@sqlite.org/sqlite-wasm';
import type { Sqlite, SqlValue } from '../../src/device/sqlite';

// Jest's module loader cannot run the package, so Node's own loader does.
const nodeRequire = process.getBuiltinModule('module').createRequire(__filename);
const sqliteModule = nodeRequire('@sqlite.org/sqlite-wasm') as { default: typeof initializeSqlite };
let sqlitePromise: ReturnType<typeof initializeSqlite> | undefined;

export interface FakeSqlite extends Sqlite {
  /** Every commit fails. */
  isDiskFull: boolean;
}

/** Real SQLite in memory. The data outlives a connection, as a file does. */
export function createFakeSqlite(): FakeSqlite {
  let storedDatabase: Database | undefined;
  const fake: FakeSqlite = {
    isDiskFull: false,
    async openConnection() {
      const sqlite3 = await (sqlitePromise ??= sqliteModule.default());
      const database = (storedDatabase ??= new sqlite3.oo1.DB());
      return {
        execute: (sql) =>
          Promise.resolve().then(() => {
            if (fake.isDiskFull && sql === 'COMMIT') throw new Error('database or disk is full');
            database.exec(sql);
          }),
        query: <Row>(sql: string, parameters: SqlValue[]) =>
          Promise.resolve().then(() =>
            database
              .selectObjects(sql, parameters.length > 0 ? parameters : undefined)
              .map((row) => ({ ...row }) as Row),
          ),
        close: () => Promise.resolve(),
      };
    },
  };
  return fake;
}
