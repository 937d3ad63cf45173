import { expect, type Locator, type Page } from '@playwright/test';
import type { PreviewControls } from '../../dev/standIns/previewControls';
import { breakpoint } from '../../mobile/src/theme/tokens';

/** Friday 8 January 2027, 09:41 in London. The clock runs on from here. */
const START_TIME = '2027-01-08T09:41:00Z';

interface LaunchOptions {
  /** The sample notebook to load. Without it the app starts as a fresh install. */
  sample?: 'default' | 'extreme' | 'attachments' | 'sketches' | 'fullSketch' | 'damagedDraft';
  time?: string;
  controls?: PreviewControls;
}

/** The steps that a user takes outside the page's text. */
export class AppDriver {
  constructor(readonly page: Page) {}

  async launch({ sample, time = START_TIME, controls = {} }: LaunchOptions = {}) {
    await this.page.clock.setSystemTime(time);
    await this.page.addInitScript(
      (initialControls) => (window.preview = initialControls),
      controls,
    );
    await this.page.goto(sample ? `/?sample=${sample}` : '/');
  }

  /** Starts a fresh install and opens a new Tab on today. */
  async launchWithTab(name: string, options?: LaunchOptions) {
    await this.launch(options);
    await this.press('Use offline only');
    await this.createTab(name);
    await this.openCard(name);
  }

  /** Loads the sample notebook, then opens each of `cardTitles` in turn. */
  async launchSample(...cardTitles: string[]) {
    await this.launch({ sample: 'default' });
    for (const title of cardTitles) await this.openCard(title);
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getHeading(name: string | RegExp) {
    return this.page.getByRole('heading', { name, exact: true });
  }

  /** Returns the button that shows `title`, such as a Tab's or a page's card. */
  getCard(title: string) {
    // The recorder bar also shows a page's title, until its recording is saved.
    return this.page
      .getByRole('button')
      .filter({ has: this.page.getByText(title, { exact: true }) })
      .and(this.page.locator(':not([aria-label="Recorder"] *)'));
  }

  async press(name: string | RegExp) {
    await this.getButton(name).click();
  }

  /** Presses a button that closes the open sheet, and waits until that sheet is gone. */
  async pressInSheet(name: string | RegExp) {
    const button = this.page.getByRole('dialog').getByRole('button', { name, exact: true });
    const element = await button.elementHandle();
    await button.click();
    await element.waitForElementState('hidden');
  }

  async choose(name: string | RegExp) {
    await this.page.getByRole('radio', { name, exact: true }).last().click();
  }

  async openCard(title: string) {
    await this.getCard(title).click();
  }

  async openDrawer() {
    const windowWidth = this.page.viewportSize()?.width ?? 0;
    if (windowWidth < breakpoint.permanentDrawer) await this.press('Open menu');
  }

  async openFromDrawer(name: string) {
    await this.openDrawer();
    await this.page.getByRole('link', { name }).click();
  }

  async createTab(name: string) {
    await this.press('Add Tab');
    await this.page.getByLabel('Tab name').fill(name);
    await this.pressInSheet('Create Tab');
    await expect(this.getCard(name)).toBeVisible();
  }

  async setControls(controls: PreviewControls) {
    await this.page.evaluate((changes) => void Object.assign(window.preview, changes), controls);
  }

  async setLifecycleState(state: 'active' | 'background') {
    await this.page.evaluate((isHidden) => {
      Object.defineProperty(document, 'hidden', { value: isHidden, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state === 'background');
  }

  async swipe(target: Locator, distanceX: number) {
    const { x, y } = await this.pressDown(target);
    await this.page.mouse.move(x + distanceX, y, { steps: 10 });
    await this.page.mouse.up();
  }

  /** Long-presses a row of a sortable list until it lifts, then drags it. */
  async dragRow(row: Locator, distanceY: number) {
    const { x, y, width } = await this.pressDown(row);
    await expect.poll(async () => (await row.boundingBox())?.width).toBeGreaterThan(width * 1.02);
    await this.page.mouse.move(x, y + distanceY, { steps: 20 });
    await this.page.mouse.up();
  }

  private async pressDown(target: Locator) {
    await target.hover();
    const box = await target.boundingBox();
    if (!box) throw new Error('target has no bounding box');
    await this.page.mouse.down();
    return { x: box.x + box.width / 2, y: box.y + box.height / 2, width: box.width };
  }
}
