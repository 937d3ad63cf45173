import type { NetworkState } from '../../src/device/network';
import { createObservable } from '../../src/lib/observable';

export function createFakeNetwork() {
  const state = createObservable<NetworkState>({ isConnected: true, isWifi: true });
  return {
    getState: () => Promise.resolve(state.get()),
    setState: state.set,
    subscribe: state.subscribe,
  };
}
