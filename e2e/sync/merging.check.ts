import assert from 'node:assert/strict';
import { test } from 'node:test';
import { movePage } from '../../mobile/src/features/pages/pagesRepository';
import { completeTask } from '../../mobile/src/features/tasks/tasksRepository';
import { listTrashItems } from '../../mobile/src/features/trash/trashRepository';
import { assertConvergence, listServerChanges } from './support/convergence';
import { addDailyTask, addPage, addSketch, addTab, PAGE_DATE, saveText } from './support/edits';
import { startLiveSync, waitForCommit } from './support/liveSync';
import {
  editPage,
  failRequest,
  listPages,
  openTwoDevices,
  syncInOrder,
  trashAndPurge,
} from './support/twoDevices';

void test('an edit saved while a response is in transit makes no copy', async () => {
  const { phone, tablet, pageId } = await openTwoDevices();
  await editPage(phone, pageId, 'one two');
  await phone.sync((client) => ({
    pushMutations: (body) =>
      client.pushMutations(body).finally(() => editPage(phone, pageId, 'one two three')),
  }));
  assert.deepEqual(await listPages(phone), ['Work: one two three']);
  await syncInOrder(phone, tablet);
  assert.deepEqual(await listPages(tablet), ['Work: one two three']);
});

void test('a push that is resent after a lost response creates one page', async () => {
  const { phone, tablet, tabId } = await openTwoDevices();
  await addPage(phone.database, tabId, 'two');
  await assert.rejects(
    phone.sync((client) => ({
      pushMutations: (body) => client.pushMutations(body).then(() => failRequest()),
    })),
  );
  await syncInOrder(phone, tablet);
  assert.deepEqual(await listPages(tablet), ['Work: one', 'Work: two']);
});

void test('an edit of text from a device whose clock is a day fast wins without a copy', async () => {
  const { phone, tablet, pageId } = await openTwoDevices();
  phone.clock.setNow('2027-01-09T09:41:00');
  await editPage(phone, pageId, 'phone');
  await syncInOrder(phone, tablet);
  await editPage(tablet, pageId, 'tablet');
  await syncInOrder(tablet, phone);
  assert.deepEqual(
    [await listPages(phone), await listPages(tablet)],
    [['Work: tablet'], ['Work: tablet']],
  );
});

void test('a page written before a pull but pushed after it still arrives', async () => {
  const { phone, tablet, tabId } = await openTwoDevices();
  phone.clock.setNow('2027-01-11T09:00:00');
  await addPage(phone.database, tabId, 'Monday');
  tablet.clock.setNow('2027-01-12T09:00:00');
  await tablet.sync();
  phone.clock.setNow('2027-01-13T09:00:00');
  await syncInOrder(phone, tablet);
  assert.deepEqual(await listPages(tablet), ['Work: Monday', 'Work: one']);
});

void test('an edit and a concurrent move both apply', async () => {
  const { phone, tablet, pageId } = await openTwoDevices();
  await editPage(phone, pageId, 'edited');
  const tabId = await addTab(tablet.database, 'Home');
  await movePage(tablet.database, { id: pageId, tabId, date: PAGE_DATE });
  await syncInOrder(phone, tablet, phone);
  assert.deepEqual(await listPages(phone), ['Home: edited']);
});

void test('an editor that has not shown a pulled body keeps its base', async () => {
  const { phone, tablet, pageId } = await openTwoDevices();
  const editor = await phone.editorSessions.acquire(pageId);
  await editPage(tablet, pageId, 'tablet');
  await syncInOrder(tablet, phone);
  await saveText(editor, 'phone');
  await phone.sync();
  assert.deepEqual(await listPages(phone), ['Work: phone', 'Work: tablet']);
});

void test('an edit sent 45 days after the purge of its page goes to Recovered', async () => {
  const { phone, tablet, pageId } = await openTwoDevices();
  await editPage(tablet, pageId, 'unsent');
  await trashAndPurge(phone, { entity: 'page', id: pageId });
  await phone.sync();
  tablet.clock.setNow('2027-02-22T09:41:00');
  await tablet.sync();
  assert.deepEqual(await listPages(tablet), ['Recovered: unsent']);
});

void test('a save after a pull has erased the page goes to Recovered', async () => {
  const { phone, tablet, pageId } = await openTwoDevices();
  const editor = await tablet.editorSessions.acquire(pageId);
  await trashAndPurge(phone, { entity: 'page', id: pageId });
  await syncInOrder(phone, tablet);
  await saveText(editor, 'unsaved');
  await tablet.sync();
  assert.deepEqual(await listPages(tablet), ['Recovered: unsaved']);
});

void test('a purged Tab returns to Trash if it holds a page that the device had not seen', async () => {
  const { phone, tablet, tabId } = await openTwoDevices();
  await addPage(tablet.database, tabId, 'unseen');
  await trashAndPurge(phone, { entity: 'tab', id: tabId });
  assert.equal((await listTrashItems(phone.database)).length, 0);
  await syncInOrder(tablet, phone);
  assert.equal((await listTrashItems(phone.database))[0]?.id, tabId);
});

void test('completing a recurring task on two offline devices leaves one successor', async () => {
  const { phone, tablet, tabId } = await openTwoDevices();
  const taskId = await addDailyTask(phone.database, tabId, 'Stretch');
  await syncInOrder(phone, tablet);
  await completeTask(phone.database, taskId);
  await completeTask(tablet.database, taskId);
  await syncInOrder(phone, tablet);
  assert.equal(
    (await tablet.database.query(`SELECT id FROM tasks WHERE status = 'open'`)).length,
    1,
  );
});

void test('all five entities reach the other device', async () => {
  const { phone, tablet, session, tabId, pageId } = await openTwoDevices();
  await addDailyTask(phone.database, tabId, 'Stretch');
  await addSketch(phone.database, pageId);
  await syncInOrder(phone, tablet);
  const changes = await listServerChanges(phone.services.server.url, session.token);
  assert.equal(new Set(changes.map(({ entity }) => entity)).size, 5);
  await assertConvergence(tablet.database, changes);
});

void test('text with U+0000 or half a surrogate pair syncs', async () => {
  const { phone, tablet, pageId } = await openTwoDevices();
  await editPage(phone, pageId, 'a\0b\ud83d 😀');
  await syncInOrder(phone, tablet);
  assert.deepEqual(await listPages(tablet), ['Work: a\ufffdb\ufffd 😀']);
});

void test(
  'a saved edit reaches a connected device with no manual sync',
  { timeout: 120_000 },
  async (context) => {
    const { phone, tablet, pageId } = await openTwoDevices();
    for (const sync of [startLiveSync(phone), startLiveSync(tablet)]) {
      context.after(sync.stop);
      await sync.syncNow();
    }
    await editPage(phone, pageId, 'live');
    await waitForCommit(
      tablet.database,
      async () => !(await listPages(tablet)).includes('Work: one'),
    );
    assert.deepEqual(await listPages(tablet), ['Work: live']);
  },
);
