import { expect } from '@playwright/test';
import type { AppDriver } from './AppDriver';
import { AttachmentDriver } from './AttachmentDriver';

/** The steps of an export and a restore. */
export class BackupDriver {
  constructor(private readonly app: AppDriver) {}

  async openScreen(name: 'Export backup' | 'Restore backup' | 'Backup cloud') {
    await this.app.openFromDrawer('Settings');
    await this.app.openCard(name);
  }

  /** Waits for a running export, and returns the file that the share sheet gets. */
  async receiveBackup() {
    await this.app.getButton('Save or share').waitFor();
    return new AttachmentDriver(this.app).receiveFile('Save or share');
  }

  async chooseBackup(zip: Uint8Array) {
    const fileChooser = this.app.page.waitForEvent('filechooser');
    await this.app.press('Choose a backup');
    await (
      await fileChooser
    ).setFiles({ name: 'Daybinder.zip', mimeType: 'application/zip', buffer: Buffer.from(zip) });
  }

  async confirmRestore() {
    await this.app.press('Restore this backup');
    await this.app.pressInSheet('Replace and restore');
  }

  /** Starts a fresh install, and ends on Tabs home. */
  async launchWithBackup(zip: Uint8Array) {
    await this.app.launch();
    await this.app.press('Restore a backup');
    await this.chooseBackup(zip);
    await this.app.press('Restore this backup');
    await expect(this.app.page.getByText('Backup restored')).toBeVisible();
  }

  /** Starts on Backup cloud, and ends at the offer of a reminder. */
  async connectCloud() {
    await this.app.press('Make first backup');
    await this.receiveBackup();
    await this.app.press('Done');
  }
}
