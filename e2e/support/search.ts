import type { AppDriver } from './AppDriver';
import { scrollToCard } from './scrolling';

/** Opens Search from Tabs home and enters `query`. */
export async function searchFor(app: AppDriver, query: string) {
  await app.press('Search notes and tasks');
  await app.page.getByRole('searchbox').fill(query);
}

export async function scrollToResult(app: AppDriver, title: string) {
  await app.page.getByLabel(/^Results for/).hover();
  await scrollToCard(app, title);
}
