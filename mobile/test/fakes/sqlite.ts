import type { default as initializeSqlite, Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { Sqlite, SqlValue } from '../../src/device/sqlite';

// Jest's module loader cannot run the package, so Node's own loader does.
const nodeRequire = process.getBuiltinModule('module').createRequire(__filename);
const sqliteModule = nodeRequire('@sqlite.org/sqlite-wasm') as { default: typeof initializeSqlite };
let sqlitePromise: ReturnType<typeof initializeSqlite> | undefined;

interface FakeSqlite extends Sqlite {
  /** Every commit fails. */
  isDiskFull: boolean;
}

function openMemoryDatabase(sqlite3: Sqlite3Static, fileBytes?: Uint8Array): Database {
  const { capi, oo1, wasm } = sqlite3;
  const database = new oo1.DB();
  if (fileBytes) {
    const { length } = fileBytes;
    const pointer = wasm.alloc(length);
    wasm.heap8u().set(fileBytes, pointer);
    const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
    database.checkRc(capi.sqlite3_deserialize(database, 'main', pointer, length, length, flags));
  }
  return database;
}

/**
 * Real SQLite in memory, empty or a copy of `fileBytes`. The data outlives a connection, as a file
 * does.
 */
export function createFakeSqlite(fileBytes?: Uint8Array): FakeSqlite {
  let storedDatabase: Database | undefined;
  const fake: FakeSqlite = {
    isDiskFull: false,
    async openConnection() {
      const sqlite3 = await (sqlitePromise ??= sqliteModule.default());
      const database = (storedDatabase ??= openMemoryDatabase(sqlite3, fileBytes));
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
