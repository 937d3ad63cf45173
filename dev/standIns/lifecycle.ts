import type { Lifecycle } from '@daybinder/mobile/src/device/lifecycle';

export const lifecycle: Lifecycle = {
  subscribe(listener) {
    const reportState = (): void => listener(document.hidden ? 'background' : 'active');
    document.addEventListener('visibilitychange', reportState);
    return () => document.removeEventListener('visibilitychange', reportState);
  },
};
