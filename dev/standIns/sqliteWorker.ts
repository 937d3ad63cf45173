// Runs SQLite on the browser's origin-private file system. Metro cannot bundle it; esbuild does.
import type { SqlValue } from '@daybinder/mobile/src/device/sqlite';
import initializeSqlite, { type Database } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';

let database: Database;

const poolPromise = initializeSqlite().then((sqlite3) => sqlite3.installOpfsSAHPoolVfs({}));

const api = {
  async open(): Promise<void> {
    database = new (await poolPromise).OpfsSAHPoolDb('/daybinder.db');
  },
  execute(sql: string): void {
    database.exec(sql);
  },
  query(sql: string, parameters: SqlValue[]): unknown[] {
    return database.selectObjects(sql, parameters.length > 0 ? parameters : undefined);
  },
  close(): void {
    database.close();
  },
};

export type SqliteWorkerApi = typeof api;

expose(api);
