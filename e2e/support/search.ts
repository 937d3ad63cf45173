import type { AppDriver } from './AppDriver';

/** Opens Search from Tabs home and enters `query`. */
export async function searchFor(app: AppDriver, query: string) {
  await app.press('Search notes and tasks');
  await app.page.getByRole('searchbox').fill(query);
}

/** Scrolls the virtualized results until the row `title` is rendered and in view. */
export async function scrollToResult(app: AppDriver, title: string) {
  await app.page.getByLabel(/^Results for/).hover();
  while (!(await app.getCard(title).isVisible())) await app.page.mouse.wheel(0, 300);
  await app.getCard(title).scrollIntoViewIfNeeded();
}
