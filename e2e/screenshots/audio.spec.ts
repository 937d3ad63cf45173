import { test } from '../support/screenshotFixtures';

const MINUTE_MS = 60_000;
// The level meter never settles.
const FROZEN = { isClockPaused: true };

test('recorder', async ({ app, audio, capture, editor, page }) => {
  await app.launchSample('Work', 'Quarterly planning');
  await audio.startRecording(9);
  await app.setControls({ recordingOffsetMs: 12.6 * MINUTE_MS });
  await capture('audio-recording', audio.bar, FROZEN);
  await editor.body.click();
  await app.press('Pause recording');
  await capture('audio-paused-typing', audio.bar.getByText('Paused'));
  await app.press('Resume recording');
  await app.press('Done');
  await app.setControls({ isCallActive: true, recordingOffsetMs: 112 * MINUTE_MS });
  await capture('audio-call', audio.bar.getByText('Paused for a call'));
  await app.press('Resume recording');
  await capture('audio-unavailable', page.getByRole('alert'));
  await app.press('OK');
  await app.press('More actions');
  await app.pressInSheet('Delete page');
  await capture('audio-delete-page', app.getHeading('Delete while recording?'));
  await app.pressInSheet('Cancel');
  await app.setControls({ isCallActive: false });
  await app.press('Launch jingle');
  await capture('audio-player-blocked', page.getByRole('alert'), FROZEN);
  await app.press('Back');
  // A tablet's editor has no Back button, so it opens another page.
  await app.getButton('Back').or(app.getCard('Vendor call')).click();
  await capture('audio-compact', audio.bar, FROZEN);
  await app.setControls({ recordingOffsetMs: 180 * MINUTE_MS });
  await capture('audio-limit', page.getByRole('alert'));
});

test('recorder failures', async ({ app, audio, capture, page }) => {
  await app.launchSample('Work', 'Quarterly planning');
  await app.setControls({ microphonePermission: 'denied' });
  await app.press('Record audio');
  await capture('audio-permission', app.getHeading('Microphone access is off'));
  await app.pressInSheet('Cancel');
  await app.setControls({ microphonePermission: 'foregroundOnly' });
  await audio.startRecording(2);
  await capture('audio-foreground-only', page.getByRole('alert'), FROZEN);
  await app.setControls({ freeBytes: 90_000_000 });
  await capture('audio-low-storage', page.getByText(/^Less than 100 MB/));
  await app.press('Record audio');
  await capture('audio-not-enough-storage', page.getByText(/^Recording needs more/));
});

test('recorder recovery', async ({ app, audio, capture, page }) => {
  await app.launchSample('Work', 'Quarterly planning');
  await audio.startRecording(2);
  await app.setControls({ isDiskFull: true });
  await capture('audio-save-failed', app.getButton('Retry'));
  await app.setControls({ isDiskFull: false });
  await audio.startRecording(2);
  await app.setControls({ isFileCopyBlocked: true });
  await app.press('Stop recording');
  await capture('audio-saving', audio.bar.getByText('Saving…'));
  await page.reload();
  await capture('audio-recovered', app.getButton('Open'));
});

test('recording ended by the system', async ({ app, audio, capture, page }) => {
  await app.launchSample('Work', 'Quarterly planning');
  await audio.startRecording(2);
  await app.setControls({ isCaptureEnded: true });
  await capture('audio-ended-by-system', page.getByText(/^Your device stopped/));
});

test('empty recording', async ({ app, audio, capture, page }) => {
  await app.launchSample('Work', 'Quarterly planning');
  await app.setControls({ isCaptureEmpty: true });
  await audio.startRecording();
  await app.press('Stop recording');
  await capture('audio-nothing-recorded', page.getByText('Nothing was recorded.'));
});

test('player', async ({ app, audio, capture }) => {
  await audio.openSampleRecording();
  await app.press('Forward 15 seconds');
  await capture('audio-player', app.getButton('Play'));
});

test('damaged recording', async ({ app, attachments, capture }) => {
  await attachments.launchWithDamagedFiles();
  await app.press('Launch jingle');
  await capture('audio-damaged', app.getHeading('Can’t play this recording'));
});
