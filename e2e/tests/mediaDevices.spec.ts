// Files between two devices, through the Go server.
import { randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { MAX_ATTACHMENT_BYTES } from '../../mobile/src/db/limits';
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
