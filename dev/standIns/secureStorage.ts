import type { SecureStorage } from '@daybinder/mobile/src/device/secureStorage';

const KEY_PREFIX = 'secureStorage.';

export const secureStorage: SecureStorage = {
  getValue: (key) => Promise.resolve(localStorage.getItem(KEY_PREFIX + key)),
  setValue: (key, value) =>
    Promise.resolve().then(() => localStorage.setItem(KEY_PREFIX + key, value)),
  deleteValue: (key) => Promise.resolve().then(() => localStorage.removeItem(KEY_PREFIX + key)),
};
