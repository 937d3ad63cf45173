import type { CrashReporting } from '../../device/crashReporting';
import type { Observable } from '../../lib/observable';
import type { AccountState } from '../auth/accountState';

export function allowsCrashReports({ status }: AccountState): boolean {
  return status !== 'offlineOnly';
}

/** Keeps crash reports on from sign-in until sign-out. Returns the unsubscribe function. */
export function startCrashReports(
  accountState: Observable<AccountState>,
  crashReporting: CrashReporting,
): () => void {
  let isStarted = false;

  function applyAccountState(state: AccountState): void {
    if (allowsCrashReports(state) === isStarted) return;
    isStarted = !isStarted;
    if (isStarted) crashReporting.start();
    else crashReporting.stop();
  }

  applyAccountState(accountState.get());
  return accountState.subscribe(applyAccountState);
}
