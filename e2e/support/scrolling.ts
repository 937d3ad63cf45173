import type { AppDriver } from './AppDriver';

/** Scrolls the virtualized list under the mouse until the card `title` is rendered and in view. */
export async function scrollToCard(app: AppDriver, title: string) {
  while (!(await app.getCard(title).isVisible())) await app.page.mouse.wheel(0, 300);
  await app.getCard(title).scrollIntoViewIfNeeded();
}
