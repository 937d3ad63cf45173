import { expect } from '@playwright/test';
import type { AppDriver } from './AppDriver';

interface TestServer {
  url: string;
  readCode: (email: string) => Promise<string>;
}

/** The steps that a user takes to sign in and to check on sync. */
export class AccountDriver {
  constructor(
    private readonly app: AppDriver,
    private readonly server: TestServer,
  ) {}

  get codeField() {
    return this.app.page.getByLabel('Six-digit code');
  }

  /** The status icon of Tabs home. */
  getStatus(label: string) {
    return this.app.getButton(`Sync: ${label}`);
  }

  async launch(options?: Parameters<AppDriver['launch']>[0]) {
    await this.app.launch({
      ...options,
      controls: { ...options?.controls, serverUrl: this.server.url },
    });
  }

  async requestCode(email: string) {
    await this.app.page.getByLabel('Email address').fill(email);
    await this.app.press('Send code');
  }

  /** Starts on the email screen. */
  async signIn(email: string) {
    await this.requestCode(email);
    await this.codeField.fill(await this.server.readCode(email));
  }

  /** Signs in from Welcome, or with `sample` from Tabs home, and waits for the first sync. */
  async launchSignedIn(email: string, options?: Parameters<AppDriver['launch']>[0]) {
    await this.launch(options);
    await this.app.press(options?.sample ? /^Sync: / : 'Sign in with email');
    await this.signIn(email);
    await this.waitUntilSynced();
  }

  async waitUntilSynced() {
    await expect(this.app.getButton(/^Sync: Synced/)).toBeVisible();
  }

  async openAccount() {
    await this.app.press(/^Sync: /);
  }
}
