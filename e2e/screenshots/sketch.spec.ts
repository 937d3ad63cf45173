import { MAX_SKETCH_PHOTO_COUNT } from '../../mobile/src/db/limits';
import { restartWithoutFiles } from '../support/mediaSteps';
import { test } from '../support/screenshotFixtures';

test('canvas', async ({ app, capture, page, sketch }) => {
  await sketch.launchSampleSketch('Next walk');
  await app.press('Edit');
  await app.choose('Red');
  await app.choose('Move');
  await app.press('Photo 1');
  await capture('sketch-canvas', app.getButton('Remove photo'));
  await app.press('Lunch stop here');
  await capture('sketch-label-selected', app.getButton('Edit label'));
  await app.press('Edit label');
  await capture('sketch-label-sheet', page.getByLabel('Label text'));
  await sketch.submitLabel('Lunch stop here!');
  await app.press('Close');
  await capture('sketch-discard', app.getHeading('Discard changes?'));
  await app.pressInSheet('Cancel');
  await sketch.saveSketch();
  // Search lists the replaced version until its query has run again.
  await sketch.launchSampleSketch('Next walk');
  await capture('sketch-viewer', app.getButton('Edit'));
});

test('blank canvas and photo sources', async ({ app, capture, sketch }) => {
  await app.launchSample('Work', 'Vendor call');
  await sketch.startSketch();
  await capture('sketch-blank', sketch.canvas);
  await app.setControls({ deniedPhotoSource: 'camera' });
  await app.press('Insert photo');
  await capture('sketch-insert-photo', app.getButton('Take photo'));
  await app.pressInSheet('Take photo');
  await capture('sketch-camera-denied', app.getHeading('Camera access is off'));
});

test('while recording', async ({ app, audio, capture, page, sketch }) => {
  await app.launchSample('Work', 'Vendor call');
  await audio.startRecordingFromMenu();
  await app.press('Pause recording');
  await sketch.startSketch();
  await sketch.addLabel('A label that is too long for one line wraps at the edge of the paper');
  await capture('sketch-recording', app.getButton('Edit label'));
  await app.setControls({ isFileCopyBlocked: true });
  await sketch.insertPhoto(await sketch.buildPhoto('#7593a8'));
  await capture('sketch-adding-photo', page.getByLabel('Adding the photo…'));
});

test('saving and drafts', async ({ app, capture, page, sketch }) => {
  await app.launchSample('Work', 'Quarterly planning');
  await app.press('Whiteboard.jpg');
  await app.press('Annotate');
  await app.choose('Highlighter');
  await sketch.drawLine(650);
  await sketch.waitForDraftWrite();
  await app.setControls({ isDiskFull: true });
  await sketch.drawLine(920);
  await capture('sketch-draft-failed', app.getButton('Retry'));
  await app.press('Save');
  await capture('sketch-save-failed', app.getButton('OK'));
  await app.setControls({ isDiskFull: false, isFileCopyBlocked: true });
  await app.press('Save');
  await capture('sketch-saving', page.getByLabel('Saving…'));
  await page.reload();
  await capture('sketch-recovered', app.getButton('Continue'));
  await app.openCard('Work');
  await app.openCard('Quarterly planning');
  await page.getByText('Your unsaved sketch was kept.').waitFor({ state: 'hidden' });
  await capture('sketch-draft-banner', page.getByText('Unsaved sketch', { exact: true }));
});

test('save failures', async ({ app, capture, page, sketch }) => {
  await app.launchSample('Work', 'Vendor call');
  await sketch.startSketch();
  await sketch.drawLine(1200);
  await sketch.insertPhoto(await sketch.buildPhoto('#7593a8'));
  await app.getButton('Photo 1').waitFor();
  await sketch.waitForDraftWrite();
  await app.setControls({ isViewCaptureFailing: true });
  await app.press('Save');
  await capture('sketch-save-failed-rendering', page.getByText('so try again'));
  await restartWithoutFiles(page);
  await app.press('Continue');
  await app.press('Save');
  await capture('sketch-save-failed-photo', page.getByText('a photo can’t be shown'));
});

test('size limit', async ({ app, capture, page, sketch }) => {
  await sketch.launchSampleSketch('Full sketch', 'fullSketch');
  await app.press('Edit');
  await sketch.drawLine();
  await capture('sketch-full', page.getByText('This sketch is full.'));
});

test('damaged', async ({ app, capture, sketch }) => {
  await sketch.launchSampleSketch('Damaged sketch');
  await app.press('Edit');
  await capture('sketch-damaged', app.getHeading('Can’t edit this sketch'));
});

test('damaged draft', async ({ app, capture }) => {
  await app.launch({ sample: 'damagedDraft' });
  await app.press('Continue');
  await capture('sketch-damaged-draft', app.getButton('Discard unsaved changes'));
});

test('unreadable photo', async ({ app, capture, sketch }) => {
  await app.launchSample('Work', 'Vendor call');
  await sketch.startSketch();
  const buffer = Buffer.from('not an image');
  await sketch.insertPhoto({ name: 'Board.png', mimeType: 'image/png', buffer });
  await capture('sketch-photo-failed', app.getButton('OK'));
});

test('photo limit', async ({ app, capture, page, sketch }) => {
  await app.launchSample('Work', 'Vendor call');
  await sketch.startSketch();
  const photo = await sketch.buildPhoto('#7593a8');
  await sketch.insertPhoto(Array.from({ length: MAX_SKETCH_PHOTO_COUNT + 1 }, () => photo));
  await capture('sketch-photo-limit', page.getByText('A sketch holds up to'));
});

test('loading', async ({ app, capture, page, sketch }) => {
  await sketch.launchSampleSketch('Next walk');
  await app.getButton('Edit').waitFor();
  await app.setControls({ blockedSql: 'FROM sketchDocs' });
  await app.press('Edit');
  await capture('sketch-loading', page.getByLabel('Loading'));
});

test('not loaded', async ({ app, capture, sketch }) => {
  await sketch.launchSampleSketch('Incomplete sketch');
  await app.setControls({ failingSql: 'FROM sketchDocs' });
  await app.press('Edit');
  await capture('sketch-load-failed', app.getButton('Retry'));
  await app.setControls({ failingSql: 'no query has this text' });
  await app.press('Retry');
  await capture('sketch-incomplete', app.getHeading('Not all here yet'));
});
