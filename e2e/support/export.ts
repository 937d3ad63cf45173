import type { Page } from '@playwright/test';
import type { AppDriver } from './AppDriver';

export async function chooseInPageMenu(app: AppDriver, name: 'Print' | 'Share') {
  await app.press('More actions');
  await app.pressInSheet(name);
}

/** The preview opens the printed document in a new tab, which this returns. */
export async function waitForPrintedDocument(page: Page) {
  const popup = await page.waitForEvent('popup', { timeout: 60_000 });
  await popup.getByRole('main').waitFor();
  await popup.waitForLoadState();
  return popup;
}

export async function printPage(app: AppDriver) {
  const printedDocument = waitForPrintedDocument(app.page);
  await chooseInPageMenu(app, 'Print');
  return printedDocument;
}
