import { defineConfig } from '@playwright/test';
import path from 'node:path';
import which from 'which';
import type { ScreenshotOptions } from './e2e/support/screenshotFixtures';

const port = Number(process.env.PREVIEW_PORT ?? 8090);
const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium');
const PHONE = { width: 390, height: 844 };

const FAKE_MICROPHONE_ARGS = [
  '--use-fake-ui-for-media-stream',
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-audio-capture=${path.join(__dirname, 'dev/public/generated/melody.wav')}`,
];

const SCREENSHOT_DEVICES = {
  light: { viewport: PHONE },
  dark: { viewport: PHONE, colorScheme: 'dark' },
  small: { viewport: { width: 320, height: 568 } },
  tablet: { viewport: { width: 1194, height: 834 } },
  'large-text': { viewport: PHONE, fontScale: 2 },
} as const;

export default defineConfig<ScreenshotOptions>({
  fullyParallel: true,
  workers: '75%',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${port}`,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    viewport: PHONE,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath, args: FAKE_MICROPHONE_ARGS },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e/tests' },
    ...Object.entries(SCREENSHOT_DEVICES).map(([name, device]) => ({
      name: `screenshots-${name}`,
      testDir: 'e2e/screenshots',
      use: {
        ...device,
        deviceScaleFactor: 2,
        // The emulated scale factor does not reach the editor's sandboxed frame.
        launchOptions: {
          executablePath,
          args: [...FAKE_MICROPHONE_ARGS, '--force-device-scale-factor=2'],
        },
        contextOptions: { reducedMotion: 'reduce' as const },
      },
    })),
  ],
  webServer: { command: `sirv dev/dist --quiet --port ${port}`, port },
});
