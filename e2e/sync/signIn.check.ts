import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addPage, addTab } from './support/edits';
import {
  createSession,
  editPage,
  listPages,
  openDevice,
  openTwoDevices,
  syncInOrder,
} from './support/twoDevices';

void test('a sign-in keeps the local text of a page that the account already holds', async () => {
  const { phone, tablet, session, pageId } = await openTwoDevices();
  await phone.signIn(await createSession());
  await editPage(phone, pageId, 'phone');
  await editPage(tablet, pageId, 'tablet');
  await tablet.sync();
  await phone.signIn(session);
  await phone.sync();
  assert.deepEqual(await listPages(phone), ['Work: phone', 'Work: tablet']);
});

void test('an edit between a sign-in and its first push makes no copy', async () => {
  const { tablet, session } = await openTwoDevices();
  const device = await openDevice();
  const pageId = await addPage(device.database, await addTab(device.database, 'Home'), 'local');
  await device.signIn(session);
  await editPage(device, pageId, 'local, edited');
  await syncInOrder(device, tablet);
  assert.deepEqual(await listPages(tablet), ['Home: local, edited', 'Work: one']);
});
