import type { DeviceServices } from '../../src/device/DeviceServices';

type StorageServices = Pick<DeviceServices, 'files' | 'secureStorage' | 'sqlite'>;

/** `kill`: no step ends any more. `diskFull`: every step that needs space fails. */
export type Fault = 'kill' | 'diskFull';

const READ_ONLY_SQL = /^\s*(SELECT|BEGIN|ROLLBACK|PRAGMA (journal_mode|user_version$))/;

/** Wraps each call of SQLite, the file system and the secure storage that can write, as one step. */
export function createFaultInjector({ files, secureStorage, sqlite }: StorageServices) {
  let plan: { fault: Fault; remainingStepCount: number; onFault: () => void } | null = null;

  function wrapStep<Parameters extends unknown[], Result>(
    step: (...parameters: Parameters) => Promise<Result>,
    needsSpace: boolean,
  ) {
    return (...parameters: Parameters): Promise<Result> => {
      if (!plan || (plan.fault === 'diskFull' && !needsSpace)) return step(...parameters);
      plan.remainingStepCount -= 1;
      if (plan.remainingStepCount >= 0) return step(...parameters);
      plan.onFault();
      return plan.fault === 'kill'
        ? new Promise(() => undefined)
        : Promise.reject(new Error('ENOSPC'));
    };
  }

  const services: StorageServices = {
    files: {
      ...files,
      copyFile: wrapStep(files.copyFile, true),
      moveFile: wrapStep(files.moveFile, true),
      writeText: wrapStep(files.writeText, true),
      deleteFile: wrapStep(files.deleteFile, false),
      deleteDirectory: wrapStep(files.deleteDirectory, false),
    },
    secureStorage: {
      ...secureStorage,
      setValue: wrapStep(secureStorage.setValue, true),
      deleteValue: wrapStep(secureStorage.deleteValue, false),
    },
    sqlite: {
      async openConnection() {
        const { execute, query, close } = await sqlite.openConnection();
        // Opening a file discards a killed process's transaction. The in-memory database needs this.
        // SAVEPOINT starts a transaction if none is open, so that ROLLBACK always succeeds.
        await execute('SAVEPOINT recovery; ROLLBACK');
        return {
          execute: (sql) => wrapStep(execute, !READ_ONLY_SQL.test(sql))(sql),
          query: (sql, parameters) => wrapStep(query, !READ_ONLY_SQL.test(sql))(sql, parameters),
          close,
        };
      },
    },
  };

  return {
    services,
    /** Lets `stepCount` steps succeed. Resolves when the next one meets `fault`. */
    injectFault: (fault: Fault, stepCount: number) =>
      new Promise<void>((onFault) => {
        plan = { fault, remainingStepCount: stepCount, onFault };
      }),
  };
}
