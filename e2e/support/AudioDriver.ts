import { expect, type Locator } from '@playwright/test';
import type { AppDriver } from './AppDriver';

const AUDIBLE_PEAK = 0.01;

/** The steps of recording and playing. Chromium's fake microphone plays the sample melody. */
export class AudioDriver {
  readonly bar: Locator;
  /** The element behind the preview's player. */
  readonly element: Locator;

  constructor(private readonly app: AppDriver) {
    this.bar = app.page.getByRole('group', { name: 'Recorder' });
    this.element = app.page.locator('audio');
  }

  /** Starts a recording from the editor's header, and lets it run for `durationSec`. */
  async startRecording(durationSec = 1) {
    await this.app.press('Record audio');
    await this.waitUntilElapsed(durationSec);
  }

  async startRecordingFromMenu() {
    await this.app.press('More actions');
    await this.app.pressInSheet('Record audio');
    await this.waitUntilElapsed(1);
  }

  /** Starts and ends on Tabs home of the sample notebook, in a narrow window. */
  async startRecordingAndReturnHome() {
    await this.app.openCard('Work');
    await this.app.openCard('Vendor call');
    await this.startRecording();
    await this.app.press('Back');
    await this.app.press('Back');
  }

  /** Also works behind the Lock screen. */
  async waitUntilElapsed(durationSec: number) {
    const timer = this.app.page.getByRole('timer', { includeHidden: true }).last();
    const readElapsedSec = async () =>
      ((await timer.textContent()) ?? '')
        .split(':')
        .reduce((total, part) => total * 60 + Number(part), 0);
    await expect.poll(readElapsedSec, { timeout: 90_000 }).toBeGreaterThanOrEqual(durationSec);
  }

  /** Loads the sample notebook and opens its recording, paused at the start. */
  async openSampleRecording() {
    await this.app.launchSample('Work', 'Quarterly planning');
    await this.app.press('Launch jingle');
    await this.app.press('Pause');
    await this.app.press('Back 15 seconds');
  }

  /** Decodes the file that the player has open, and counts its seconds that are not silent. */
  async countAudibleSeconds() {
    const peaks = await this.element.evaluate(async ({ src }: HTMLAudioElement) => {
      const sampleRate = 8000;
      const bytes = await (await fetch(src)).arrayBuffer();
      const audio = await new OfflineAudioContext(1, 1, sampleRate).decodeAudioData(bytes);
      const samples = audio.getChannelData(0);
      return Array.from({ length: Math.floor(audio.duration) }, (_, second) =>
        Math.max(...samples.subarray(second * sampleRate, (second + 1) * sampleRate)),
      );
    });
    return peaks.filter((peak) => peak > AUDIBLE_PEAK).length;
  }
}
