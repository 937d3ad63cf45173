import type { Database } from '../../db/database';
import type { DeviceServices } from '../../device/DeviceServices';
import type { Account } from '../auth/account';
import { getSettings, updateSettings } from '../settings/settingsRepository';
import { BackgroundTimeout } from './BackgroundTimeout';
import { Lock } from './Lock';
import { PasswordStore, type PasswordServices } from './PasswordStore';

type LockServices = PasswordServices & Pick<DeviceServices, 'lifecycle' | 'screenPrivacy'>;

/** Loads the password, and connects the lock to the lifecycle, the app switcher and sign-out. */
export async function startLock(
  database: Database,
  services: LockServices,
  account: Account,
): Promise<{ lock: Lock; stopLock: () => void }> {
  function saveMarker(expectsPassword: boolean): Promise<void> {
    // The marker only decides whether a new password is offered, so a failed write is harmless.
    return updateSettings(database, { expectsPassword }).catch(() => undefined);
  }

  const passwordStore = new PasswordStore(services, saveMarker);
  await passwordStore.loadConfig();
  const { hasPassword } = passwordStore;
  const lock = new Lock(passwordStore, new BackgroundTimeout(services.monotonicClock));

  function applyScreenPrivacy(): void {
    // It fails only while Android has no activity, and a new activity starts a new runtime.
    services.screenPrivacy.setEnabled(hasPassword.get()).catch(() => undefined);
  }

  const { expectsPassword } = await getSettings(database);
  lock.isPasswordLost.set(expectsPassword && !hasPassword.get());
  // The record and the marker are two writes, and a kill can separate them.
  if (!expectsPassword && passwordStore.findRecord()) await saveMarker(true);
  applyScreenPrivacy();

  const unsubscribeFunctions = [
    services.lifecycle.subscribe(lock.handleLifecycleChange),
    hasPassword.subscribe(lock.handlePasswordChange),
    hasPassword.subscribe(applyScreenPrivacy),
    lock.isPasswordLost.subscribe(() => void saveMarker(hasPassword.get())),
    account.subscribeToWipes(() => passwordStore.resetConfig()),
  ];
  return {
    lock,
    stopLock: () => {
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
    },
  };
}
