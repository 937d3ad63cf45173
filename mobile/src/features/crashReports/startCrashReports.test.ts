import { createFakeCrashReporting } from '../../../test/fakes/crashReporting';
import { createObservable } from '../../lib/observable';
import type { AccountState } from '../auth/accountState';
import { startCrashReports } from './startCrashReports';

const OWNER = { userId: 'user', email: 'ada@example.com' };
const SIGNED_IN: AccountState = { status: 'signedIn', ...OWNER, token: 'token' };

function startWithAccount(initialState: AccountState) {
  const accountState = createObservable(initialState);
  const crashReporting = createFakeCrashReporting();
  startCrashReports(accountState, crashReporting);
  return { accountState, crashReporting };
}

test('reports are off in offline-only mode', () => {
  const { crashReporting } = startWithAccount({ status: 'offlineOnly' });
  expect(crashReporting.start).not.toHaveBeenCalled();
});

test('signing in starts them', () => {
  const { accountState, crashReporting } = startWithAccount({ status: 'offlineOnly' });
  accountState.set(SIGNED_IN);
  expect(crashReporting.start).toHaveBeenCalledTimes(1);
});

test('an expired token does not start them again', () => {
  const { accountState, crashReporting } = startWithAccount(SIGNED_IN);
  accountState.set({ status: 'expired', ...OWNER });
  expect(crashReporting.start).toHaveBeenCalledTimes(1);
});

test('signing out stops them', () => {
  const { accountState, crashReporting } = startWithAccount(SIGNED_IN);
  accountState.set({ status: 'offlineOnly' });
  expect(crashReporting.stop).toHaveBeenCalledTimes(1);
});
