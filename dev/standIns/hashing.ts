import type { Hashing } from '@daybinder/mobile/src/device/hashing';

export const hashing: Hashing = {
  async computeSha256(text) {
    const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
    return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join(
      '',
    );
  },
};
