import { digestStringAsync } from 'expo-crypto';
import { hashing } from './hashing';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: jest.fn(),
}));

test('requests SHA-256 in the default encoding, which is hex', async () => {
  await hashing.computeSha256('text');
  expect(digestStringAsync).toHaveBeenCalledWith('SHA-256', 'text');
});
