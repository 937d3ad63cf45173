import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import type { SecureStorage } from '../device/secureStorage';

// Readable while a recording runs on a locked device, and never restored to another device.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage: SecureStorage = {
  getValue: (key) => getItemAsync(key, OPTIONS),
  setValue: (key, value) => setItemAsync(key, value, OPTIONS),
  deleteValue: (key) => deleteItemAsync(key, OPTIONS),
};
