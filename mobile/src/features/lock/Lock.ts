import type { ContentVisibility } from '../../components/contentVisibility';
import type { Biometrics } from '../../device/biometrics';
import type { LifecycleState } from '../../device/lifecycle';
import { i18n } from '../../i18n/i18n';
import { createObservable } from '../../lib/observable';
import type { BackgroundTimeout } from './BackgroundTimeout';
import type { PasswordStore } from './PasswordStore';

/** The longest delay from a biometric prompt's result to the `active` event. */
const PROMPT_CLOSING_SEC = 5;

/** Decides when the notebook is visible. With a password, it starts locked. */
export class Lock {
  readonly visibility = createObservable<ContentVisibility>('locked');
  readonly isInForeground = createObservable(true);
  /** The database has had a password, but a device restore did not include the secure storage. */
  readonly isPasswordLost = createObservable(false);

  constructor(
    readonly passwordStore: PasswordStore,
    readonly timeout: BackgroundTimeout,
  ) {
    this.setLocked(true);
  }

  /** `inactive` covers the content but starts no timeout, because Face ID reports it too. */
  readonly handleLifecycleChange = (state: LifecycleState): void => {
    if (state === 'background')
      this.timeout.start(this.passwordStore.findRecord()?.timeoutSec ?? 0);
    const hasExpired = this.timeout.hasExpired();
    if (state === 'active') this.timeout.cancel();
    this.isInForeground.set(state === 'active');
    this.setLocked(this.isLocked() || hasExpired);
  };

  readonly handlePasswordChange = (): void => {
    this.setLocked(this.isLocked());
  };

  async unlockWithPassword(password: string): Promise<boolean> {
    const isCorrect = await this.passwordStore.checkPassword(password);
    if (isCorrect) this.setLocked(false);
    return isCorrect;
  }

  /** Resolves to false without a prompt if biometrics are off, and during a backoff. */
  async unlockWithBiometrics(biometrics: Biometrics): Promise<boolean> {
    if (!this.passwordStore.findRecord()?.usesBiometrics) return false;
    if (this.passwordStore.getRemainingBackoffMs() > 0) return false;
    if (!(await biometrics.verifyBiometrics(i18n.t('lock.biometrics.prompt')))) return false;
    // Some Android devices report the prompt as `background`, which must not lock the app again.
    // Cancelling would leave it unlocked indefinitely if the user left as the prompt closed.
    this.timeout.restart(PROMPT_CLOSING_SEC);
    await this.passwordStore.clearFailures();
    this.setLocked(false);
    return true;
  }

  private isLocked(): boolean {
    return this.visibility.get() === 'locked';
  }

  private setLocked(isLocked: boolean): void {
    if (!this.passwordStore.hasPassword.get()) this.visibility.set('visible');
    else if (isLocked) this.visibility.set('locked');
    else this.visibility.set(this.isInForeground.get() ? 'visible' : 'covered');
  }
}
