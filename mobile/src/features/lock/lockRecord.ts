import { z } from 'zod';
import type { SecureStorage } from '../../device/secureStorage';
import { passwordHashSchema } from './password';

export const LOCK_TIMEOUTS_SEC = [0, 60, 300] as const;

const lockRecordSchema = z.object({
  passwordHash: passwordHashSchema,
  timeoutSec: z.literal(LOCK_TIMEOUTS_SEC),
  usesBiometrics: z.boolean(),
  /** Wrong passwords since the last successful check. */
  failureCount: z.int().nonnegative(),
  /** A reading of the monotonic clock. */
  lastFailureAtMs: z.number(),
});

/** Lives in secure storage only, so it is never synced or backed up. */
export type LockRecord = z.infer<typeof lockRecordSchema>;
export type LockOptions = Pick<LockRecord, 'timeoutSec' | 'usesBiometrics'>;

/** `unreadable`: the storage failed or holds an invalid value, so a password may exist. */
export type LockConfig = { status: 'off' | 'unreadable' } | { status: 'on'; record: LockRecord };

export async function loadLockConfig(secureStorage: SecureStorage): Promise<LockConfig> {
  try {
    const recordJson = await secureStorage.getValue('lock');
    if (recordJson === null) return { status: 'off' };
    return { status: 'on', record: lockRecordSchema.parse(JSON.parse(recordJson)) };
  } catch {
    return { status: 'unreadable' };
  }
}

export function saveLockRecord(secureStorage: SecureStorage, record: LockRecord): Promise<void> {
  return secureStorage.setValue('lock', JSON.stringify(record));
}
