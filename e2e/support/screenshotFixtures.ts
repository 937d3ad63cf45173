import type { Locator } from '@playwright/test';
import { test as appTest, expect } from './fixtures';
import { listAccessibilityViolations } from './listAccessibilityViolations';

const SMALL_PHONE_INSETS = { top: 20, bottom: 0 };
const DEFAULT_INSETS = { top: 47, bottom: 24 };

interface Fixtures {
  /** Waits for `landmark` and for a stable image, then writes screenshots/<device>/<name>.png. */
  capture: (name: string, landmark: Locator, options?: { isClockPaused: boolean }) => Promise<void>;
}

export const test = appTest.extend<Fixtures>({
  capture: async ({ page, context, viewport }, use, { project }) => {
    const devTools = await context.newCDPSession(page);
    const insets = viewport?.width === 320 ? SMALL_PHONE_INSETS : DEFAULT_INSETS;
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });

    await use(async (name, landmark, options) => {
      await expect(landmark).toBeVisible();
      // A spinner would keep the image from becoming stable.
      await page.addStyleTag({ content: '[role=progressbar] * { animation: none !important }' });
      const path = `screenshots/${project.name.replace('screenshots-', '')}/${name}.png`;
      if (options?.isClockPaused) {
        await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
      }
      let image = await page.screenshot();
      await expect
        .poll(async () => {
          const previousImage = image;
          image = await page.screenshot({ path });
          return image.equals(previousImage);
        })
        .toBe(true);
      if (options?.isClockPaused) await page.clock.resume();
      if (process.env.CHECK_ACCESSIBILITY) {
        expect.soft(await listAccessibilityViolations(page), name).toEqual([]);
      }
    });
  },
});
