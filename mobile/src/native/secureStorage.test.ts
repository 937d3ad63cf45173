import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('stores values for this device only, readable after the first unlock', async () => {
  await secureStorage.setValue('session', 'value');
  expect(setItemAsync).toHaveBeenCalledWith('session', 'value', { keychainAccessible: 1 });
});

test('a failed read rejects instead of reporting an unset key', async () => {
  jest.mocked(getItemAsync).mockRejectedValue(new Error('keychain is locked'));
  await expect(secureStorage.getValue('session')).rejects.toThrow('keychain is locked');
});
