import type { DeviceServices } from '../../device/DeviceServices';
import { createObservable } from '../../lib/observable';
import { createSerialQueue } from '../../lib/serialQueue';
import { adjustForReboot, computeRemainingBackoffMs } from './backoff';
import {
  loadLockConfig,
  saveLockRecord,
  type LockConfig,
  type LockOptions,
  type LockRecord,
} from './lockRecord';
import { hashPassword, matchesHash } from './password';

const DEFAULT_OPTIONS: LockOptions = { timeoutSec: 60, usesBiometrics: false };
const NO_FAILURES = { failureCount: 0, lastFailureAtMs: 0 };

export type PasswordServices = Pick<
  DeviceServices,
  'hashing' | 'idGenerator' | 'monotonicClock' | 'secureStorage'
>;

/** The password, its options and its failed attempts. A method rejects if its write fails. */
export class PasswordStore {
  readonly config = createObservable<LockConfig>({ status: 'unreadable' });
  /** Also true while the storage is unreadable. */
  readonly hasPassword = createObservable(true);

  private readonly enqueueCheck = createSerialQueue();

  constructor(
    private readonly services: PasswordServices,
    /** Records in the database whether a password exists. It must not reject. */
    private readonly saveMarker: (expectsPassword: boolean) => Promise<void>,
  ) {}

  async loadConfig(): Promise<void> {
    const config = await loadLockConfig(this.services.secureStorage);
    if (config.status === 'on') config.record = adjustForReboot(config.record, this.getNowMs());
    this.setConfig(config);
  }

  /** Call it after the secure storage has been cleared. */
  resetConfig(): void {
    this.setConfig({ status: 'off' });
  }

  findRecord(): LockRecord | null {
    const config = this.config.get();
    return config.status === 'on' ? config.record : null;
  }

  getRemainingBackoffMs(): number {
    const record = this.findRecord();
    return record ? computeRemainingBackoffMs(record, this.getNowMs()) : 0;
  }

  /** Counts a wrong password. During a backoff it refuses every password and counts none. */
  checkPassword(password: string): Promise<boolean> {
    return this.enqueueCheck(async () => {
      if (this.getRemainingBackoffMs() > 0) return false;
      const { passwordHash, failureCount } = this.getRecord();
      const isCorrect = await matchesHash(this.services.hashing, password, passwordHash);
      await this.recordFailures(
        isCorrect
          ? NO_FAILURES
          : { failureCount: failureCount + 1, lastFailureAtMs: this.getNowMs() },
      );
      return isCorrect;
    });
  }

  clearFailures(): Promise<void> {
    return this.recordFailures(NO_FAILURES);
  }

  async createPassword(password: string): Promise<void> {
    const { status } = this.config.get();
    if (status !== 'off') throw new Error(`lock status must be off, got ${status}`);
    const passwordHash = await hashPassword(this.services, password);
    await this.saveRecord({ passwordHash, ...DEFAULT_OPTIONS, ...NO_FAILURES });
    await this.saveMarker(true);
  }

  /** Resolves to false if `checkPassword` refuses `currentPassword`. */
  async changePassword(currentPassword: string, newPassword: string): Promise<boolean> {
    if (!(await this.checkPassword(currentPassword))) return false;
    const passwordHash = await hashPassword(this.services, newPassword);
    await this.saveRecord({ ...this.getRecord(), passwordHash });
    return true;
  }

  /** Resolves to false if `checkPassword` refuses `currentPassword`. */
  async removePassword(currentPassword: string): Promise<boolean> {
    if (!(await this.checkPassword(currentPassword))) return false;
    await this.services.secureStorage.deleteValue('lock');
    this.resetConfig();
    await this.saveMarker(false);
    return true;
  }

  updateOptions(options: Partial<LockOptions>): Promise<void> {
    return this.saveRecord({ ...this.getRecord(), ...options });
  }

  /** A failed write keeps the count in memory: a full disk must not prevent an unlock. */
  private async recordFailures(failures: typeof NO_FAILURES): Promise<void> {
    const record = { ...this.getRecord(), ...failures };
    await this.saveRecord(record).catch(() => this.setConfig({ status: 'on', record }));
  }

  private async saveRecord(record: LockRecord): Promise<void> {
    await saveLockRecord(this.services.secureStorage, record);
    this.setConfig({ status: 'on', record });
  }

  private setConfig(config: LockConfig): void {
    this.config.set(config);
    this.hasPassword.set(config.status !== 'off');
  }

  private getRecord(): LockRecord {
    const record = this.findRecord();
    if (!record) throw new Error(`lock status must be on, got ${this.config.get().status}`);
    return record;
  }

  private getNowMs(): number {
    return this.services.monotonicClock.getElapsedMs();
  }
}
