import type { Database } from '../../../mobile/src/db/database';
import type { LifecycleState } from '../../../mobile/src/device/lifecycle';
import { startSync } from '../../../mobile/src/features/sync/startSync';
import { createEmitter } from '../../../mobile/src/lib/emitter';
import { createFakeNetwork } from '../../../mobile/test/fakes/network';
import type { TestDevice } from './TestDevice';

/** Starts sync as the app does, with its timers and its WebSocket. */
export function startLiveSync({
  database,
  services,
  account,
}: Pick<TestDevice, 'database' | 'services' | 'account'>) {
  const lifecycle = createEmitter<LifecycleState>();
  return startSync(
    database,
    { server: services.server, lifecycle, network: createFakeNetwork() },
    account,
  );
}

/** Resolves once `isDone` is true. It is checked at once and after each commit. */
export function waitForCommit(database: Database, isDone: () => Promise<boolean>) {
  return new Promise<void>((resolve, reject) => {
    async function resolveIfDone() {
      if (!(await isDone())) return;
      unsubscribe();
      resolve();
    }
    const unsubscribe = database.subscribeToCommits(() => void resolveIfDone().catch(reject));
    resolveIfDone().catch(reject);
  });
}
