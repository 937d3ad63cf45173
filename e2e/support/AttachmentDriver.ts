import { expect, type Locator, type Page } from '@playwright/test';
import { buffer } from 'node:stream/consumers';
import type { AppDriver } from './AppDriver';
import type { TestFile } from './testFiles';

const LONG_PRESS_MS = 800;

type AddAction = 'Take photo' | 'Choose photos' | 'Choose files';

/** The steps that move files into and out of the app. */
export class AttachmentDriver {
  readonly strip: Locator;
  private readonly page: Page;

  constructor(private readonly app: AppDriver) {
    this.page = app.page;
    this.strip = app.page.getByRole('group', { name: 'Attachments' });
  }

  /** `files` are in-memory files or paths. */
  async pickFiles(files: TestFile[] | string[], action: AddAction = 'Choose files') {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.app.press('Add attachment');
    await this.app.pressInSheet(action);
    await (await fileChooser).setFiles(files);
  }

  /** Attaches `file` to the open page, and opens it in the viewer. */
  async openNewFile(file: TestFile) {
    await this.pickFiles([file]);
    await this.app.press(file.name);
  }

  async openTileMenu(name: string | RegExp) {
    await this.app.getButton(name).click({ delay: LONG_PRESS_MS });
  }

  /** Overwrites every sample file with `text`, and relaunches on the page "Quarterly planning". */
  async launchWithDamagedFiles(text = 'damaged') {
    await this.app.launchSample('Work');
    await this.page.evaluate(async (content) => {
      const root = await navigator.storage.getDirectory();
      const documents = await root.getDirectoryHandle('documents');
      const directory = await documents.getDirectoryHandle('attachments');
      for await (const name of directory.keys()) {
        const writable = await (await directory.getFileHandle(name)).createWritable();
        await new Blob([content]).stream().pipeTo(writable);
      }
    }, text);
    await this.page.reload();
    await this.app.openCard('Work');
    await this.app.openCard('Quarterly planning');
  }

  /** Shares from another app. In the preview that is a drop on the window. */
  async shareIn({ files = [], text = '' }: { files?: TestFile[]; text?: string }) {
    await expect(this.page.getByRole('button').first()).toBeVisible();
    const fileEntries = files.map(({ name, mimeType, buffer: bytes }) => ({
      name,
      type: mimeType,
      bytes: [...bytes],
    }));
    await this.page.evaluate(
      (share) => {
        const dataTransfer = new DataTransfer();
        dataTransfer.setData('text/plain', share.text);
        for (const { name, type, bytes } of share.fileEntries) {
          dataTransfer.items.add(new File([new Uint8Array(bytes)], name, { type }));
        }
        window.dispatchEvent(new DragEvent('drop', { dataTransfer }));
      },
      { fileEntries, text },
    );
  }

  /** Presses a button that hands a file to another app, and returns that file. */
  async receiveFile(buttonName: string) {
    const downloadEvent = this.page.waitForEvent('download');
    await this.app.press(buttonName);
    const download = await downloadEvent;
    return {
      name: download.suggestedFilename(),
      bytes: await buffer(await download.createReadStream()),
    };
  }

  getPhoto(name: string) {
    return this.page.getByRole('img', { name, exact: true });
  }

  getPdfPage(pageNumber: number) {
    return this.page
      .getByTitle('PDF')
      .contentFrame()
      .getByRole('img', { name: `Page ${pageNumber}` });
  }

  countStoredFiles() {
    return this.page.evaluate(async () => {
      const root = await navigator.storage.getDirectory();
      const documents = await root.getDirectoryHandle('documents');
      const names = [];
      for await (const name of (await documents.getDirectoryHandle('attachments')).keys())
        names.push(name);
      return names.length;
    });
  }
}
