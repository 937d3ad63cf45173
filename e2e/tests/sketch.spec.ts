import { INK_COLOURS } from '../../mobile/src/features/sketch/tools';
import { expect, test } from '../support/fixtures';
import { buildRotatedJpegFile, buildTextFile } from '../support/testFiles';

const PHOTO_COLOUR = '#30a060';
const SKETCH_NAME = /^Sketch 2027/;

test.describe('a new sketch', () => {
  test.beforeEach(async ({ app, sketch }) => {
    await app.launchSample('Work', 'Vendor call');
    await sketch.startSketch();
  });

  test('acceptance 5: the saved image has the stroke, the photo and the label, and reopens', async ({
    app,
    attachments,
    sketch,
  }) => {
    await app.choose('Red');
    await sketch.drawLine(200);
    await sketch.insertPhoto(await sketch.buildPhoto(PHOTO_COLOUR));
    const photoFrame = await sketch.getItemFrame('Photo 1');
    await app.choose('Blue');
    await sketch.addLabel('Lunch stop');
    const labelFrame = await sketch.getItemFrame('Lunch stop');
    await sketch.saveSketch();

    await app.press(SKETCH_NAME);
    const { bytes } = await attachments.receiveFile('Share');
    const strokeFrame = { x: 200, y: 198, width: 600, height: 4 };
    expect(await sketch.measureCoverage(bytes, strokeFrame, INK_COLOURS.red)).toBeGreaterThan(0.5);
    expect(await sketch.measureCoverage(bytes, photoFrame, PHOTO_COLOUR)).toBeGreaterThan(0.9);
    expect(await sketch.measureCoverage(bytes, labelFrame, INK_COLOURS.blue)).toBeGreaterThan(0.1);

    await app.press('Edit');
    await sketch.drawLine(300);
    await expect(sketch.strokes).toHaveCount(2);
    expect(await sketch.getItemFrame('Photo 1')).toEqual(photoFrame);
    expect(await sketch.getItemFrame('Lunch stop')).toEqual(labelFrame);
  });

  test('a draft survives a kill, with its photo', async ({ app, page, sketch }) => {
    await sketch.insertPhoto(await sketch.buildPhoto(PHOTO_COLOUR));
    await app.getButton('Photo 1').waitFor();
    await app.choose('Pen');
    await sketch.drawLine();
    await sketch.waitForDraftWrite();
    await page.reload();

    await app.press('Continue');
    await expect(sketch.strokes).toHaveCount(1);
    await expect(app.getButton('Photo 1')).toBeVisible();
    await sketch.saveSketch();
  });

  test('a tap draws a dot', async ({ sketch }) => {
    await sketch.canvas.click();
    await expect(sketch.strokes).toBeVisible();
  });

  test('Discard leaves no draft', async ({ app, sketch }) => {
    await sketch.drawLine();
    await app.press('Close');
    await app.pressInSheet('Discard');
    await sketch.startSketch();
    await expect(sketch.strokes).toHaveCount(0);
  });

  for (const [step, controls] of [
    ['render', { isViewCaptureFailing: true, freeBytes: 0 }],
    ['store', { isDiskFull: true }],
  ] as const) {
    test(`a save with no storage to ${step} the image names the cause`, async ({
      app,
      page,
      sketch,
    }) => {
      await sketch.drawLine();
      await app.setControls(controls);
      await app.press('Save');
      await expect(page.getByRole('alert')).toContainText(
        'Your sketch is still here. Free up some storage',
      );
    });
  }

  test('a failed save can be repeated', async ({ app, sketch }) => {
    await sketch.drawLine();
    await app.setControls({ isDiskFull: true });
    await app.press('Save');
    await app.getButton('OK').waitFor();
    await app.setControls({ isDiskFull: false });
    await sketch.saveSketch();
    await expect(app.getButton(SKETCH_NAME)).toBeVisible();
  });

  test('a photo with EXIF orientation 6 is placed upright', async ({ page, sketch }) => {
    await sketch.insertPhoto(await buildRotatedJpegFile(page, 'Rotated.jpg'));
    expect(await sketch.getItemFrame('Photo 1')).toMatchObject({ width: 800, height: 1070 });
  });

  test('a file that is not a photo is refused by name', async ({ page, sketch }) => {
    await sketch.insertPhoto(buildTextFile('Broken.jpg', 'text'));
    await expect(page.getByRole('alert')).toHaveText('“Broken.jpg” couldn’t be read.');
  });
});

test.describe('a saved sketch', () => {
  const PHOTO_FRAME = { x: 100, y: 160, width: 800, height: 600 };
  const STROKE_COUNT = 6;

  test.beforeEach(async ({ app, sketch }) => {
    await sketch.launchSampleSketch('Next walk');
    await app.press('Edit');
    await app.choose('Move');
  });

  test('a drag moves the photo, and Undo moves it back', async ({ app, sketch }) => {
    await sketch.dragBetween([700, 400], [750, 600]);
    await expect
      .poll(() => sketch.getItemFrame('Photo 1'))
      .toEqual({ ...PHOTO_FRAME, x: 150, y: 360 });
    await app.press('Undo');
    await expect.poll(() => sketch.getItemFrame('Photo 1')).toEqual(PHOTO_FRAME);
  });

  test('a corner scales the selected photo', async ({ app, sketch }) => {
    await app.press('Photo 1');
    await app.getButton('Remove photo').waitFor();
    await sketch.dragBetween([900, 760], [500, 460]);
    await expect
      .poll(() => sketch.getItemFrame('Photo 1'))
      .toEqual({ ...PHOTO_FRAME, width: 400, height: 300 });
  });

  test('a pinch scales the photo', async ({ sketch }) => {
    await sketch.pinchItem('Photo 1', 0.4);
    await expect.poll(async () => (await sketch.getItemFrame('Photo 1')).width).toBeLessThan(600);
  });

  test('a drag moves the label', async ({ sketch }) => {
    await sketch.dragBetween([600, 1040], [400, 1135]);
    await expect
      .poll(() => sketch.getItemFrame('Lunch stop here'))
      .toMatchObject({ x: 210, y: 1100 });
  });

  test('a tap on the selected label edits its text', async ({ app, sketch }) => {
    await app.press('Lunch stop here');
    await app.getButton('Edit label').waitFor();
    await app.press('Lunch stop here');
    await sketch.submitLabel('<b>Tea</b> & "cake"');
    await expect(sketch.canvas).toHaveText('<b>Tea</b> & "cake"');
  });

  test('the eraser removes a stroke on the photo and leaves the photo', async ({ app, sketch }) => {
    await app.choose('Eraser');
    await sketch.drawLine(370);
    await expect(sketch.strokes).toHaveCount(STROKE_COUNT - 1);
    expect(await sketch.getItemFrame('Photo 1')).toEqual(PHOTO_FRAME);
  });

  test('a tablet shows the photo at the same coordinates', async ({ page, sketch }) => {
    await page.setViewportSize({ width: 834, height: 1194 });
    await expect.poll(async () => (await sketch.canvas.boundingBox())?.width).toBeGreaterThan(600);
    await expect.poll(() => sketch.getItemFrame('Photo 1')).toEqual(PHOTO_FRAME);
  });
});

test('Annotate saves a sketch beside the photo', async ({ app, sketch }) => {
  await app.launchSample('Work', 'Quarterly planning');
  await app.press('Whiteboard.jpg');
  await app.press('Annotate');
  await expect(app.getButton('Photo 1')).toBeVisible();
  await sketch.drawLine(700);
  await sketch.saveSketch();
  await expect(app.getButton('Whiteboard (annotated).png')).toBeVisible();
  await expect(app.getButton('Whiteboard.jpg')).toBeVisible();
});

for (const [name, heading] of [
  ['Damaged sketch', 'Can’t edit this sketch'],
  ['Incomplete sketch', 'Not all here yet'],
] as const) {
  test(`"${name}" shows its state and offers no Save`, async ({ app, sketch }) => {
    await sketch.launchSampleSketch(name);
    await app.press('Edit');
    await expect(app.getHeading(heading)).toBeVisible();
    await expect(app.getButton('Save')).toBeHidden();
  });
}

test('discarding a damaged draft opens the canvas', async ({ app, sketch }) => {
  await app.launch({ sample: 'damagedDraft' });
  await app.press('Continue');
  await app.press('Discard unsaved changes');
  await expect(sketch.canvas).toBeVisible();
});

test('Annotate is not offered for a photo that has no file', async ({ app, attachments }) => {
  await app.launch({ sample: 'attachments' });
  await app.openCard('Work');
  await app.openCard('Vendor call');
  await attachments.openTileMenu('Warehouse.jpg, not on this device');
  await expect(app.getButton('Rename')).toBeVisible();
  await expect(app.getButton('Annotate')).toBeHidden();
});
