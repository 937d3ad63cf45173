// Files on real disks, through the Go server.
import { expect } from '@playwright/test';
import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test, type TestContext } from 'node:test';
import { findAttachment } from '../../mobile/src/features/attachments/attachmentsRepository';
import { ATTACHMENTS_DIRECTORY } from '../../mobile/src/features/attachments/attachmentStorage';
import { startLiveMedia } from './support/liveMedia';
import { waitForCommit } from './support/liveSync';
import type { TestDevice } from './support/TestDevice';
import { openTwoDevices, serverStack, trashAndPurge } from './support/twoDevices';

const TEST_OPTIONS = { timeout: 300_000 };
const POLL_OPTIONS = { timeout: 120_000 };

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'daybinder-media-'));
after(() => rmSync(temporaryDirectory, { recursive: true }));

function startDevice(context: TestContext, device: TestDevice, bytesPerSecond?: number) {
  const directory = mkdtempSync(path.join(temporaryDirectory, 'device-'));
  const media = startLiveMedia(device, directory, bytesPerSecond);
  context.after(media.stop);
  return media;
}

/** Attaches `bytes` on the phone, and waits until the tablet has the file. */
async function transferFile(context: TestContext, bytes: Buffer, uploadBytesPerSecond?: number) {
  const { phone, tablet, pageId } = await openTwoDevices();
  const sender = startDevice(context, phone, uploadBytesPerSecond);
  const receiver = startDevice(context, tablet);
  writeFileSync(sender.files.getUri('source'), bytes);
  const id = await sender.attachFile(pageId, sender.files.getUri('source'));
  const findRow = () => findAttachment(tablet.database, id);
  await waitForCommit(tablet.database, async () => Boolean((await findRow())?.localUri));
  const { localUri, remoteKey } = (await findRow()) ?? {};
  assert.ok(localUri && remoteKey);
  return { phone, pageId, sender, receiver, localUri, remoteKey };
}

void test('an upload of 5 MB at 100 kB/s completes', TEST_OPTIONS, async (context) => {
  const bytes = randomBytes(5_000_000);
  const { receiver, localUri } = await transferFile(context, bytes, 100_000);
  assert.ok(readFileSync(receiver.files.getUri(localUri)).equals(bytes));
});

void test('purging a page deletes its files on both devices', TEST_OPTIONS, async (context) => {
  const { phone, pageId, sender, receiver } = await transferFile(context, randomBytes(1000));
  await trashAndPurge(phone, { entity: 'page', id: pageId });
  for (const { files } of [sender, receiver])
    await expect.poll(() => files.listFiles(ATTACHMENTS_DIRECTORY), POLL_OPTIONS).toEqual([]);
});

void test('purging a page deletes its files on the server', TEST_OPTIONS, async (context) => {
  const { phone, pageId, remoteKey } = await transferFile(context, randomBytes(1000));
  const { mediaDirectory } = await serverStack;
  const hasObject = () =>
    readdirSync(mediaDirectory, { recursive: true }).some((name) => name.includes(remoteKey));
  assert.ok(hasObject());
  await trashAndPurge(phone, { entity: 'page', id: pageId });
  await expect.poll(hasObject, POLL_OPTIONS).toBe(false);
});
