import type { Locator } from '@playwright/test';
import { test as appTest, expect } from './fixtures';
import { listAccessibilityViolations } from './listAccessibilityViolations';
import { resetTextScale, scaleText } from './scaleText';

const SMALL_PHONE_INSETS = { top: 20, bottom: 0 };
const DEFAULT_INSETS = { top: 47, bottom: 24 };

export interface ScreenshotOptions {
  /** The emulated text size of the system, where 1 is the default. */
  fontScale: number;
}

interface Fixtures extends ScreenshotOptions {
  /** Waits for `landmark` and for a stable image, then writes screenshots/<device>/<name>.png. */
  capture: (name: string, landmark: Locator, options?: { isClockPaused: boolean }) => Promise<void>;
}

export const test = appTest.extend<Fixtures>({
  fontScale: [1, { option: true }],
  capture: async ({ page, context, viewport, fontScale }, use, { project }) => {
    const devTools = await context.newCDPSession(page);
    const insets = viewport?.width === 320 ? SMALL_PHONE_INSETS : DEFAULT_INSETS;
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });

    await use(async (name, landmark, options) => {
      await expect(landmark).toBeVisible();
      // A spinner would keep the image from becoming stable.
      await page.addStyleTag({ content: '[role=progressbar] * { animation: none !important }' });
      const path = `screenshots/${project.name.replace('screenshots-', '')}/${name}.png`;
      if (fontScale !== 1) await scaleText(page, fontScale);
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
      if (fontScale !== 1) await resetTextScale(page);
      if (process.env.CHECK_ACCESSIBILITY) {
        expect.soft(await listAccessibilityViolations(page), name).toEqual([]);
      }
    });
  },
});
