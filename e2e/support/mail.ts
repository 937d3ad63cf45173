import type { Page } from '@playwright/test';

/** The preview shows a message in a browser dialog. */
export async function waitForMessage(page: Page) {
  const dialog = await page.waitForEvent('dialog');
  await dialog.dismiss();
  return dialog.message();
}
