import { openAccount } from '../src/features/auth/account';
import { exemptSystemDialogs } from '../src/features/lock/exemptSystemDialogs';
import type { LockOptions } from '../src/features/lock/lockRecord';
import { startLock } from '../src/features/lock/startLock';
import { createNotebook } from './notebook';

export const PASSWORD = 'tulip';

/** Returns an unlocked notebook that has a password. `launchLock` acts as a restart of the app. */
export async function createProtectedNotebook(options: Partial<LockOptions> = {}) {
  const notebook = await createNotebook();
  const { database, services } = notebook;
  const account = await openAccount(database, services);
  const launchLock = async () => (await startLock(database, services, account)).lock;
  const lock = await launchLock();
  const { passwordStore } = lock;
  await passwordStore.createPassword(PASSWORD);
  await passwordStore.updateOptions(options);

  async function failAttempts(attemptCount: number) {
    for (let index = 0; index < attemptCount; index++) await passwordStore.checkPassword('wrong');
  }

  function leaveApp(seconds: number) {
    services.lifecycle.emit('background');
    services.monotonicClock.advanceSeconds(seconds);
    services.lifecycle.emit('active');
  }

  const exemptServices = exemptSystemDialogs(services, lock.timeout);
  return {
    ...notebook,
    account,
    exemptServices,
    lock,
    passwordStore,
    failAttempts,
    launchLock,
    leaveApp,
  };
}
