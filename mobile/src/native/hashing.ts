import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import type { Hashing } from '../device/hashing';

export const hashing: Hashing = {
  computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
