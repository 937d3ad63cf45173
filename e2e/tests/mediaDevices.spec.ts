// Files between two devices, through the Go server.
import { randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { MAX_ATTACHMENT_BYTES } from '../../mobile/src/db/limits';
import { AudioDriver } from '../support/AudioDriver';
import { SketchDriver } from '../support/SketchDriver';
import { expect, test as syncTest, type Device } from '../support/syncFixtures';
import { buildPdfFile, buildRotatedJpegFile } from '../support/testFiles';

/** Both devices are signed in, and show the page "Vendor call". */
const test = syncTest.extend<{ phone: Device; tablet: Device }>({
  phone: async ({ openDevice, email }, use) => {
    const phone = await openDevice();
    await phone.account.launchSignedIn(email, { sample: 'default' });
    await use(await openVendorCall(phone));
  },
  tablet: async ({ openDevice, email }, use) => {
    const tablet = await openDevice();
    await tablet.account.launchSignedIn(email);
    await use(await openVendorCall(tablet));
  },
});

async function openVendorCall(device: Device) {
  await device.app.openCard('Work');
  await device.app.openCard('Vendor call');
  return device;
}

test('a photo reaches the second device byte for byte', async ({ phone, tablet }) => {
  await phone.attachments.openNewFile(await buildRotatedJpegFile(phone.page, 'Door.jpg'));
  const sentFile = await phone.attachments.receiveFile('Share');
  await tablet.app.press('Door.jpg');
  expect(await tablet.attachments.receiveFile('Share')).toEqual(sentFile);
});

test('a file of 100 MB reaches the second device byte for byte', async ({
  phone,
  tablet,
}, testInfo) => {
  test.slow();
  const bytes = randomBytes(MAX_ATTACHMENT_BYTES);
  await writeFile(testInfo.outputPath('Video.mov'), bytes);
  await phone.attachments.pickFiles([testInfo.outputPath('Video.mov')]);
  await tablet.app.getButton('Video.mov').click({ timeout: 180_000 });
  const receivedFile = await tablet.attachments.receiveFile('Share');
  expect(receivedFile.bytes.equals(bytes)).toBe(true);
});

test('files with special, equal or missing names open on the second device', async ({
  phone,
  tablet,
}) => {
  const names = ['Plan #2 50% (v1).pdf', 'смета.pdf', 'смета.pdf', ''];
  await phone.attachments.shareIn({
    files: await Promise.all(names.map((name) => buildPdfFile(name))),
  });
  await phone.app.choose('Vendor call');
  await phone.app.press('Add to Work');
  for (const index of names.keys()) {
    await tablet.app
      .getButton(/\.pdf$/)
      .nth(index)
      .click();
    await expect(tablet.attachments.getPdfPage(1)).toBeVisible();
    await tablet.app.press('Back');
  }
});

test('a recording is audible on the second device', async ({ phone, tablet }) => {
  await new AudioDriver(phone.app).startRecording(3);
  await phone.app.press('Stop recording');
  await tablet.app.press('Recording 1');
  expect(await new AudioDriver(tablet.app).countAudibleSeconds()).toBeGreaterThan(0);
});

test('a sketch reopens with its photo on a second device that is on cellular', async ({
  phone,
  tablet,
}) => {
  await tablet.app.setControls({ isCellular: true });
  const phoneSketch = new SketchDriver(phone.app);
  await phoneSketch.startSketch();
  await phoneSketch.drawLine();
  await phoneSketch.insertPhoto(await phoneSketch.buildPhoto('#7593a8'));
  const expectedFrame = await phoneSketch.getItemFrame('Photo 1');
  await phoneSketch.saveSketch();

  await tablet.attachments.openTileMenu(/^Sketch .*\.png/);
  await tablet.app.pressInSheet('Edit');
  await tablet.page.setViewportSize({ width: 834, height: 1194 });
  const tabletSketch = new SketchDriver(tablet.app);
  await expect(tabletSketch.strokes).toHaveCount(1);
  await expect.poll(() => tabletSketch.getItemFrame('Photo 1')).toEqual(expectedFrame);
});
