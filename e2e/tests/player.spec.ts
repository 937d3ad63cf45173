import { expect, test } from '../support/fixtures';

test('a recording’s tile starts playing it', async ({ app, page }) => {
  await app.launchSample('Work', 'Quarterly planning');
  await app.press('Launch jingle');
  await expect(page.getByRole('timer')).not.toHaveText('0:00');
});

test.describe('a damaged recording', () => {
  test.beforeEach(async ({ app, attachments }) => {
    await attachments.launchWithDamagedFiles('not audio');
    await app.press('Launch jingle');
  });

  test('shows an error', async ({ app }) => {
    await expect(app.getHeading('Can’t play this recording')).toBeVisible();
  });

  test('keeps its bytes', async ({ app, attachments }) => {
    await app.getButton('Retry').waitFor();
    expect((await attachments.receiveFile('Share')).bytes.toString()).toBe('not audio');
  });
});

test.describe('a paused player', () => {
  test.beforeEach(({ audio }) => audio.openSampleRecording());

  test('skips by 15 seconds', async ({ app, audio }) => {
    await app.press('Forward 15 seconds');
    await app.press('Forward 15 seconds');
    await app.press('Back 15 seconds');
    await expect(audio.element).toHaveJSProperty('currentTime', 15);
  });

  test('scrubs', async ({ app, audio, page }) => {
    await app.swipe(page.getByRole('slider', { name: 'Playback position' }), 100);
    await expect
      .poll(() => audio.element.evaluate(({ currentTime }: HTMLAudioElement) => currentTime))
      .toBeGreaterThan(35);
  });

  test('changes speed', async ({ app, audio }) => {
    await app.choose('1.5×');
    await expect(audio.element).toHaveJSProperty('playbackRate', 1.5);
  });

  test('stops playing in the background', async ({ app, audio }) => {
    await app.press('Play');
    await app.setLifecycleState('background');
    await expect(audio.element).toHaveJSProperty('paused', true);
  });

  test('shares under the new name, with an extension', async ({ app, attachments, page }) => {
    await app.press('Rename');
    await page.getByRole('textbox', { name: 'Name' }).fill('Theme tune');
    await app.pressInSheet('Save');
    expect((await attachments.receiveFile('Share')).name).toBe('Theme tune.wav');
  });

  test.describe('whose name ends like an extension', () => {
    test.beforeEach(async ({ app, page }) => {
      await app.press('Rename');
      await page.getByRole('textbox', { name: 'Name' }).fill('Talk on Node.js');
      await app.pressInSheet('Save');
    });

    test('shares with the extension of its format', async ({ attachments }) => {
      expect((await attachments.receiveFile('Share')).name).toBe('Talk on Node.js.wav');
    });

    test('offers the whole name for editing', async ({ app, page }) => {
      await app.press('Rename');
      await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Talk on Node.js');
    });
  });

  test('Delete closes the file', async ({ app, audio, page }) => {
    await app.press('Delete');
    await expect(page.getByText('Recording moved to Trash')).toBeVisible();
    await expect(audio.element).toHaveCount(0);
  });
});
