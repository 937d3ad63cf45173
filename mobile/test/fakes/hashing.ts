import { createHash } from 'node:crypto';
import type { Hashing } from '../../src/device/hashing';

export const nodeHashing: Hashing = {
  computeSha256: (text) => Promise.resolve(createHash('sha256').update(text).digest('hex')),
};
