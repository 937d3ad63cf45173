import { useObservable } from '../../lib/observable';
import { useRuntime } from '../../startup/runtime';
import type { AccountState } from './accountState';

export function useAccountState(): AccountState {
  return useObservable(useRuntime().account.state);
}
