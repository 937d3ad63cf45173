import type { DeviceServices } from '../device/DeviceServices';
import type { SqliteConnection, SqlValue } from '../device/sqlite';
import { createEmitter, type Emitter } from '../lib/emitter';
import { createSerialQueue } from '../lib/serialQueue';
import { ENTITIES, type Timestamp } from './entities';
import { migrateSchema } from './migrate';
import { MIGRATIONS } from './migrations';
import { runInTransaction } from './runInTransaction';

/** What a transaction can change. These are also the tags of the query cache. */
export const CHANGE_TAGS = [...ENTITIES, 'settings', 'sketchDraft', 'outbox', 'syncState'] as const;
export type ChangeTag = (typeof CHANGE_TAGS)[number];

export interface Queryable {
  query: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
}

export interface Transaction extends Queryable {
  startedAt: Timestamp;
  generateId: () => string;
  computeSha256: (text: string) => Promise<string>;
  /** Includes `tag` in the notification that follows the commit. */
  markChanged: (tag: ChangeTag) => void;
}

export interface Database extends Queryable {
  /**
   * Runs `operation` atomically. It must query through its `transaction` argument:
   * a call on the Database would wait in the queue behind the transaction itself.
   */
  runTransaction: <Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ) => Promise<Result>;
  subscribeToCommits: Emitter<ChangeTag[]>['subscribe'];
  close: () => Promise<void>;
}

/** Consecutive keystrokes of a search read the same pages, and more than SQLite's default 2 MB. */
const PAGE_CACHE_KIB = 16_384;

type DatabaseServices = Pick<DeviceServices, 'sqlite' | 'clock' | 'hashing' | 'idGenerator'>;

export async function openDatabase(services: DatabaseServices): Promise<Database> {
  const connection = await services.sqlite.openConnection();
  try {
    await connection.execute('PRAGMA journal_mode = WAL');
    await connection.execute(`PRAGMA cache_size = -${PAGE_CACHE_KIB}`);
    await migrateSchema(connection, MIGRATIONS);
  } catch (error) {
    await connection.close();
    throw error;
  }
  return createDatabase(connection, services);
}

function createDatabase(
  connection: SqliteConnection,
  { clock, hashing, idGenerator }: DatabaseServices,
): Database {
  const commits = createEmitter<ChangeTag[]>();
  // Serializes access to the connection, so that no query joins another caller's transaction.
  const enqueueOperation = createSerialQueue();

  return {
    query: (sql, parameters = []) => enqueueOperation(() => connection.query(sql, parameters)),
    runTransaction: (operation) =>
      enqueueOperation(async () => {
        const changedTags = new Set<ChangeTag>();
        const transaction: Transaction = {
          query: (sql, parameters = []) => connection.query(sql, parameters),
          startedAt: clock.getNow().toISOString(),
          generateId: idGenerator.generateId,
          computeSha256: hashing.computeSha256,
          markChanged: (tag) => changedTags.add(tag),
        };
        const result = await runInTransaction(connection, () => operation(transaction));
        if (changedTags.size > 0) commits.emit([...changedTags]);
        return result;
      }),
    subscribeToCommits: commits.subscribe,
    close: () => enqueueOperation(connection.close),
  };
}
