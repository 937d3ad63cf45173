import type { Sqlite, SqlValue } from '@daybinder/mobile/src/device/sqlite';
import { wrap } from 'comlink';
import type { SqliteWorkerApi } from './sqliteWorker';

const worker = wrap<SqliteWorkerApi>(
  new Worker(`${window.location.origin}/generated/sqliteWorker.js`, { type: 'module' }),
);

export const sqlite: Sqlite = {
  async openConnection() {
    if (window.preview.isDatabaseUnavailable) throw new Error('unable to open database file');
    await worker.open();
    return {
      async execute(sql) {
        if (window.preview.isDiskFull && sql === 'COMMIT')
          throw new Error('database or disk is full');
        await worker.execute(sql);
      },
      async query<Row>(sql: string, parameters: SqlValue[]) {
        const { failingSql, blockedSql } = window.preview;
        if (failingSql && sql.includes(failingSql)) throw new Error('disk I/O error');
        if (blockedSql && sql.includes(blockedSql)) await new Promise(() => undefined);
        return (await worker.query(sql, parameters)) as Row[];
      },
      close: () => worker.close(),
    };
  },
};
