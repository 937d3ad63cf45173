import { expect, type Page } from '@playwright/test';
import type { AppDriver } from './AppDriver';

/** The steps that a user takes in Tasks and in the Task editor. */
export class TasksDriver {
  private readonly page: Page;

  constructor(private readonly app: AppDriver) {
    this.page = app.page;
  }

  get titleField() {
    return this.page.getByRole('textbox', { name: 'Task title' });
  }

  /** Loads the sample notebook and opens Tasks. */
  async launch(options?: Parameters<AppDriver['launch']>[0]) {
    await this.app.launch({ sample: 'default', ...options });
    await this.app.press(/pending/);
  }

  getCheckbox(title: string) {
    return this.page.getByRole('checkbox', { name: title });
  }

  /** Completes or reopens a task from a list, and waits for the write. */
  async toggleTask(title: string) {
    const checkbox = await this.getCheckbox(title).first().elementHandle();
    await checkbox.click();
    await checkbox.waitForElementState('hidden');
  }

  async sortBy(name: string) {
    await this.app.press(/^Sort by/);
    await this.app.choose(name);
    await expect(this.app.getButton(`Sort by: ${name}`)).toBeVisible();
  }

  async chooseOption(name: string) {
    await this.app.press('Task options');
    await this.app.pressInSheet(name);
  }

  /** Opens the sheet of the editor's row `rowLabel`, and picks `choice`. */
  async chooseInRow(rowLabel: string, choice: string | RegExp) {
    await this.app.openCard(rowLabel);
    await this.app.choose(choice);
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }

  async expectOpenTitles(titles: string[]) {
    const listLabels = () =>
      this.page
        .getByRole('checkbox')
        .evaluateAll((elements) => elements.map(({ ariaLabel }) => ariaLabel));
    await expect.poll(listLabels).toEqual(titles.map((title) => `Complete ${title}`));
  }
}
