import type { SecureKey, SecureStorage } from '../../src/device/secureStorage';

export function createFakeSecureStorage(): SecureStorage {
  const values = new Map<SecureKey, string>();
  return {
    getValue: (key) => Promise.resolve(values.get(key) ?? null),
    setValue: (key, value) => Promise.resolve(void values.set(key, value)),
    deleteValue: (key) => Promise.resolve(void values.delete(key)),
  };
}
