import { expect, test } from '../support/fixtures';

test('acceptance 4: a recording continues while the device is locked', async ({
  app,
  attachments,
  audio,
  editor,
}) => {
  test.slow();
  await app.launchWithTab('Work');
  await editor.startPage();
  await editor.type('Before.');
  await audio.startRecordingFromMenu();
  await editor.type(' During.');

  await app.setLifecycleState('background');
  await audio.waitUntilElapsed(63);
  await app.setLifecycleState('active');
  await app.press('Pause recording');
  await app.press('Resume recording');
  await app.press('Stop recording');
  await editor.type(' After.');
  await app.press('Done');

  expect(await editor.readLines()).toEqual(['Before. During. After.']);
  await expect(attachments.strip.getByText(/^1:\d\d$/)).toHaveCount(1);
  await app.press('Recording 1');
  expect(await audio.countAudibleSeconds()).toBeGreaterThanOrEqual(60);
});

test.describe('on a page', () => {
  test.beforeEach(({ app }) => app.launchSample('Work', 'Vendor call'));

  test('the recorder bar leaves the focus in the text', async ({ app, audio, editor }) => {
    await editor.body.click();
    await audio.startRecordingFromMenu();
    await app.press('Pause recording');
    await expect(audio.bar).toContainText('Paused');
    await expect(editor.body).toBeFocused();
  });

  test('the level meter follows the microphone', async ({ audio }) => {
    await audio.startRecording();
    const bars = audio.bar.getByRole('img', { name: 'Microphone level' }).locator('path');
    await expect(bars).toHaveAttribute('d', /v\d\d/);
  });

  test('the bar says that a call paused the recording', async ({ app, audio }) => {
    await audio.startRecording();
    await app.setControls({ isCallActive: true });
    await expect(audio.bar).toContainText('Paused for a call');
  });

  test('the compact bar leads back to the page', async ({ app, audio, editor }) => {
    await audio.startRecording();
    await app.press('Back');
    await app.openCard('Quarterly planning');
    await app.press('Recording. Go to Vendor call');
    await expect(editor.title).toHaveValue('Vendor call');
    await expect(audio.bar).toHaveCount(1);
  });

  test('a stop on another screen saves to the recorded page', async ({ app, audio }) => {
    await audio.startRecording();
    await app.press('Back');
    await app.press('Stop recording');
    await expect(app.getCard('Vendor call').getByLabel(/^0:\d\d of audio$/)).toBeVisible();
  });

  test('the next launch attaches what was recorded before a kill', async ({ app, audio, page }) => {
    await audio.startRecording(4);
    await page.reload();
    await app.press('Open');
    await app.press('Recording 1');
    expect(await audio.countAudibleSeconds()).toBeGreaterThan(0);
  });

  test('Retry attaches a recording that a full disk ended', async ({ app, audio, page }) => {
    await audio.startRecording(2);
    await app.setControls({ isDiskFull: true });
    await expect(page.getByRole('alert')).toContainText('isn’t on its page yet');
    await app.setControls({ isDiskFull: false });
    await app.press('Retry');
    await expect(app.getButton('Recording 1')).toBeVisible();
  });

  test('a refused permission links to Settings', async ({ app, page }) => {
    const alertMessages: string[] = [];
    page.on('dialog', (dialog) => {
      alertMessages.push(dialog.message());
      void dialog.dismiss();
    });
    await app.setControls({ microphonePermission: 'denied' });
    await app.press('Record audio');
    await app.press('Open Settings');
    await expect.poll(() => alertMessages).toEqual(['System settings']);
  });

  test('cancelling the deletion of the page keeps recording', async ({ app, audio }) => {
    await audio.startRecording();
    await app.press('More actions');
    await app.pressInSheet('Delete page');
    await app.pressInSheet('Cancel');
    await expect(app.getButton('Pause recording')).toBeEnabled();
  });

  test('Undo of a deleted page brings its recording back', async ({ app, audio }) => {
    await audio.startRecording();
    await app.press('More actions');
    await app.pressInSheet('Delete page');
    await app.pressInSheet('Stop and delete');
    await app.press('Undo');
    await app.openCard('Vendor call');
    await expect(app.getButton('Recording 1')).toBeVisible();
  });
});

test('deleting the Tab warns, then stops the recording', async ({ app, audio, page }) => {
  await app.launchSample();
  await audio.startRecordingAndReturnHome();
  await app.press('Options for Work');
  await app.pressInSheet('Delete Tab');
  await expect(page.getByRole('dialog')).toContainText('The recording in progress will stop');
  await app.pressInSheet('Move to Trash');
  await expect(audio.bar).toBeHidden();
});

test('a recording continues behind the Lock screen', async ({ app, audio, lock }) => {
  await lock.launchWithPassword();
  await app.openFromDrawer('Your Tabs');
  await audio.startRecordingAndReturnHome();
  await lock.leaveApp('06:00');
  await expect(lock.heading).toBeVisible();
  await audio.waitUntilElapsed(6 * 60 + 10);
  await lock.unlockApp();

  await app.press('Stop recording');
  await app.openCard('Work');
  await app.openCard('Vendor call');
  await app.press('Recording 1');
  expect(await audio.countAudibleSeconds()).toBeGreaterThanOrEqual(8);
});
