import { expect, type FrameLocator, type Locator, type Page } from '@playwright/test';

/** The steps that a user takes in the editor document. */
export class EditorDriver {
  readonly frame: FrameLocator;
  readonly title: Locator;
  readonly body: Locator;

  constructor(private readonly page: Page) {
    this.frame = page.getByTitle('Page editor').filter({ visible: true }).contentFrame();
    this.title = this.frame.getByLabel('Page title');
    this.body = this.frame.getByLabel('Page body');
  }

  /** Adds a page to the visible day and waits until it is ready for typing. */
  async startPage() {
    await this.page.getByRole('button', { name: /^(New|Add) page$/ }).click();
    await expect(this.body).toBeFocused();
  }

  async type(text: string) {
    await this.page.keyboard.type(text);
  }

  async paste(dataByMimeType: Record<string, string>) {
    await this.body.evaluate((element, entries) => {
      const clipboardData = new DataTransfer();
      for (const [mimeType, data] of entries) clipboardData.setData(mimeType, data);
      element.dispatchEvent(
        new ClipboardEvent('paste', { clipboardData, bubbles: true, cancelable: true }),
      );
    }, Object.entries(dataByMimeType));
  }

  /** Returns the exact text of each paragraph and heading. */
  async readLines() {
    await this.body.waitFor();
    return this.body.locator('p, h1, h2').allTextContents();
  }

  async waitUntilSaved() {
    await expect(this.frame.locator('#caption')).toHaveText(/Saved$/);
  }
}
