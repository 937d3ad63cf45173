import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { listTrashItems } from '../../mobile/src/features/trash/trashRepository';
import { createBackupDevice } from '../../mobile/test/backupDevice';
import { VERSION_1_ZIP } from '../../mobile/test/backupFixture';
import { assertConvergence, listServerChanges } from './support/convergence';
import {
  editPage,
  listPages,
  openTwoDevices,
  syncInOrder,
  trashAndPurge,
} from './support/twoDevices';

const documentDirectory = mkdtempSync(path.join(os.tmpdir(), 'daybinder-backup-'));
after(() => rmSync(documentDirectory, { recursive: true }));

async function openBackupDevices() {
  const devices = await openTwoDevices();
  return { ...devices, backups: createBackupDevice(devices.phone.database, documentDirectory) };
}

void test('a restore brings a purged page back on both devices', async () => {
  const { phone, tablet, pageId, backups } = await openBackupDevices();
  const { zip } = await backups.exportZip();
  await trashAndPurge(phone, { entity: 'page', id: pageId });
  await syncInOrder(phone, tablet);
  assert.deepEqual(await tablet.database.query('SELECT id FROM pages'), []);

  await backups.restoreZip(zip);
  await syncInOrder(phone, tablet);
  assert.deepEqual(await listPages(phone), ['Work: one']);
  assert.deepEqual(await listPages(tablet), ['Work: one']);
});

void test("the replaced Tab, with its unsent edit, is in the other device's Trash", async () => {
  const { phone, tablet, tabId, pageId, backups } = await openBackupDevices();
  const { zip } = await backups.exportZip();
  await editPage(phone, pageId, 'one two');
  await backups.restoreZip(zip);
  await syncInOrder(phone, tablet);
  assert.deepEqual(
    (await listTrashItems(tablet.database)).map(({ id }) => id),
    [tabId],
  );
  assert.deepEqual(
    await tablet.database.query('SELECT plainText FROM pages WHERE id = ?', [pageId]),
    [{ plainText: 'one two' }],
  );
});

void test('an edit that another device pushes after the restore takes its Tab out of Trash', async () => {
  const { phone, tablet, pageId, backups } = await openBackupDevices();
  await backups.restoreZip((await backups.exportZip()).zip);
  await editPage(tablet, pageId, 'one two');
  await syncInOrder(phone, tablet, phone);
  assert.deepEqual(await listPages(phone), ['Work: one', 'Work: one two']);
});

void test('the server accepts every row of the version 1 fixture', async () => {
  const { phone, tablet, session, backups } = await openBackupDevices();
  await backups.restoreZip(VERSION_1_ZIP);
  await syncInOrder(phone, tablet);
  const serverChanges = await listServerChanges(phone.services.server.url, session.token);
  await assertConvergence(phone.database, serverChanges);
  await assertConvergence(tablet.database, serverChanges);
});
