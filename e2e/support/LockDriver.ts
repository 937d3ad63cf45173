import { expect, type Locator, type Page } from '@playwright/test';
import type { AppDriver } from './AppDriver';

export const PASSWORD = 'tulip';

/** The steps on the Lock screen and in its settings. */
export class LockDriver {
  readonly heading: Locator;
  readonly passwordField: Locator;
  readonly biometricsSwitch: Locator;
  private readonly page: Page;

  constructor(private readonly app: AppDriver) {
    this.page = app.page;
    this.heading = app.getHeading('Daybinder is locked');
    this.passwordField = app.page.getByPlaceholder('Password');
    this.biometricsSwitch = app.page.getByRole('switch', { name: 'Unlock with biometrics' });
  }

  /** Loads the sample notebook and opens the form for a first password. */
  async openCreateForm() {
    await this.app.launchSample();
    await this.app.openFromDrawer('Settings');
    await this.app.openCard('Password');
    await this.app.pressInSheet('I understand');
  }

  /** Ends unlocked, in Settings. */
  async launchWithPassword() {
    await this.openCreateForm();
    await this.submitCreateForm();
  }

  /** A signed-in user gets no warning first. */
  async setPasswordSignedIn() {
    await this.app.openFromDrawer('Settings');
    await this.app.openCard('Password');
    await this.submitCreateForm();
  }

  async submitCreateForm(password = PASSWORD) {
    await this.fillNewPassword(password);
    await this.app.pressInSheet('Set password');
  }

  async launchLocked() {
    await this.launchWithPassword();
    await this.page.reload();
    await expect(this.heading).toBeVisible();
  }

  async fillNewPassword(password: string, confirmation = password) {
    await this.page.getByLabel('New password', { exact: true }).fill(password);
    await this.page.getByLabel('Repeat password').fill(confirmation);
  }

  async submitPassword(password: string) {
    await this.passwordField.fill(password);
    await this.app.press('Unlock');
  }

  async unlockApp(password = PASSWORD) {
    await this.submitPassword(password);
    await expect(this.heading).toBeHidden();
  }

  async failAttempts(attemptCount: number) {
    for (let index = 0; index < attemptCount; index++) {
      await this.submitPassword('wrong');
      await expect(this.passwordField).toBeEmpty();
    }
  }

  /** `duration` is `MM:SS`. */
  async leaveApp(duration: string) {
    await this.app.setLifecycleState('background');
    await this.page.clock.fastForward(duration);
    await this.app.setLifecycleState('active');
  }

  /** Passes the next biometric or passcode check. By default each one fails. */
  acceptNextPrompt() {
    this.page.once('dialog', (dialog) => void dialog.accept());
  }

  /** Relaunches with the database but no secure storage. */
  async restoreDevice() {
    await this.page.evaluate(() => localStorage.clear());
    await this.page.reload();
  }
}
