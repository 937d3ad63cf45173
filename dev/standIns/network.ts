import type { Network, NetworkState } from '@daybinder/mobile/src/device/network';

function readState(): NetworkState {
  return { isConnected: navigator.onLine, isWifi: navigator.onLine && !window.preview.isCellular };
}

export const network: Network = {
  getState: () => Promise.resolve(readState()),
  subscribe(listener) {
    const controller = new AbortController();
    for (const type of ['online', 'offline']) {
      window.addEventListener(type, () => listener(readState()), { signal: controller.signal });
    }
    return () => controller.abort();
  },
};
