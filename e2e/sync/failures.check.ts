import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runSql } from '../../dev/server/services';
import { createApiClient } from '../../mobile/src/api/apiClient';
import { findLocalNotesQuestion } from '../../mobile/src/features/auth/localNotes';
import { savePageContent } from '../../mobile/src/features/pages/pagesRepository';
import { enqueueRestoredRows } from '../../mobile/src/features/sync/enqueueEveryRow';
import { getSyncSummary, listRejectedChanges } from '../../mobile/src/features/sync/syncRepository';
import { updateTab } from '../../mobile/src/features/tabs/tabsRepository';
import { listTrashItems, moveToTrash } from '../../mobile/src/features/trash/trashRepository';
import { addPage, addSketch, addTab, saveText } from './support/edits';
import {
  createSession,
  editPage,
  failRequest,
  listPages,
  openDevice,
  openTwoDevices,
  serverStack,
  syncInOrder,
  trashAndPurge,
} from './support/twoDevices';

const INVALID_TAB_NAME = 'x'.repeat(41);

/** Does to the account what restoring an older server backup does. */
async function restoreServer(userId: string, lostPageId: string) {
  await runSql(
    (await serverStack).databaseUrl,
    `DELETE FROM pages WHERE user_id = '${userId}' AND id = '${lostPageId}';
     DELETE FROM tombstones WHERE user_id = '${userId}';
     UPDATE database_epoch SET epoch = gen_random_uuid()`,
  );
}

/** The phone has pushed an invalid Tab with the page "waiting", and the valid page "two". */
async function syncWithRejectedTab() {
  const { phone, tablet, tabId } = await openTwoDevices();
  await addPage(phone.database, await addTab(phone.database, INVALID_TAB_NAME), 'waiting');
  await addPage(phone.database, tabId, 'two');
  await syncInOrder(phone, tablet);
  return { phone, tablet };
}

void test('a rejected entry does not stop unrelated entries', async () => {
  const { tablet } = await syncWithRejectedTab();
  assert.deepEqual(await listPages(tablet), ['Work: one', 'Work: two']);
});

void test('a rejected entry is listed', async () => {
  const { phone } = await syncWithRejectedTab();
  assert.deepEqual(
    (await listRejectedChanges(phone.database)).map(({ name }) => name),
    [INVALID_TAB_NAME],
  );
});

void test('a rejected entry and its descendant stay pending', async () => {
  const { phone } = await syncWithRejectedTab();
  assert.equal((await getSyncSummary(phone.database)).pendingCount, 2);
});

void test('purging a row whose create was rejected empties the outbox', async () => {
  const { phone } = await openTwoDevices();
  const id = await addTab(phone.database, INVALID_TAB_NAME);
  await addPage(phone.database, id, 'waiting');
  await phone.sync();
  await trashAndPurge(phone, { entity: 'tab', id });
  assert.equal((await getSyncSummary(phone.database)).pendingCount, 0);
});

void test('purging a page whose body was rejected erases it on the server', async () => {
  const { phone, tablet, pageId } = await openTwoDevices();
  await savePageContent(phone.database, pageId, {
    bodyJson: 'x'.repeat(6 * 1024 * 1024),
    plainText: 'huge',
  });
  await phone.sync();
  await trashAndPurge(phone, { entity: 'page', id: pageId });
  await syncInOrder(phone, tablet);
  assert.equal((await tablet.database.query('SELECT id FROM pages')).length, 0);
});

void test('a first download resumes at its cursor after a kill', async () => {
  const { session } = await openTwoDevices();
  const device = await openDevice();
  await device.signIn(session);
  await assert.rejects(
    device.sync((client) => ({
      pullChanges: ({ since }) => (since ? failRequest() : client.pullChanges({ limit: 1 })),
    })),
  );
  await device.restart();

  const pulledEntities: string[] = [];
  await device.sync((client) => ({
    async pullChanges(query) {
      const response = await client.pullChanges(query);
      pulledEntities.push(...response.changes.map(({ entity }) => entity));
      return response;
    },
  }));
  assert.deepEqual(pulledEntities, ['page']);
  assert.deepEqual(await listPages(device), ['Work: one']);
});

void test('a first upload keeps a trashed Tab in Trash', async () => {
  const { tablet, session } = await openTwoDevices();
  const device = await openDevice();
  const id = await addTab(device.database, 'Old');
  await addPage(device.database, id, 'trashed');
  await moveToTrash(device.database, { entity: 'tab', id });
  await device.signIn(session);
  await syncInOrder(device, tablet);
  assert.equal((await listTrashItems(tablet.database))[0]?.id, id);
});

void test('after a server restore, the device uploads the page that the server lost', async () => {
  const { phone, tablet, session, tabId } = await openTwoDevices();
  const lostPageId = await addPage(phone.database, tabId, 'two');
  await phone.sync();
  await restoreServer(session.user.id, lostPageId);
  await editPage(phone, lostPageId, 'two, edited');
  await updateTab(phone.database, { id: tabId, name: 'Office', colour: '#2563eb' });
  await syncInOrder(phone, tablet);
  assert.deepEqual(await listPages(tablet), ['Office: one', 'Office: two, edited']);
});

void test('after a server restore, the unsent text of an erased page survives', async () => {
  const { phone, tablet, session, pageId } = await openTwoDevices();
  const editor = await tablet.editorSessions.acquire(pageId);
  await trashAndPurge(phone, { entity: 'page', id: pageId });
  await syncInOrder(phone, tablet);
  await saveText(editor, 'unsent');
  await restoreServer(session.user.id, pageId);
  await syncInOrder(tablet, phone);
  assert.deepEqual(await listPages(phone), ['Recovered: unsent']);
});

void test('signing in to another account names the files that are not on the device', async () => {
  const { phone, tablet, pageId } = await openTwoDevices();
  await addSketch(phone.database, pageId);
  await syncInOrder(phone, tablet);
  const question = await findLocalNotesQuestion(
    tablet.database,
    { pullChanges: () => failRequest() },
    'other',
  );
  assert.deepEqual(question?.missingFileNames, ['Photo', 'Sketch']);
});

void test('after a restore, a sign-in asks only if the account has notes', async () => {
  const device = await openDevice();
  const tabId = await addTab(device.database, 'Restored');
  await device.database.runTransaction((transaction) => enqueueRestoredRows(transaction, [tabId]));
  const questions = [];
  for (const { token, user } of [await createSession(), (await openTwoDevices()).session]) {
    const client = createApiClient({ serverUrl: device.services.server.url, token });
    questions.push(await findLocalNotesQuestion(device.database, client, user.id));
  }
  assert.deepEqual(questions, [null, { previousEmail: null, missingFileNames: [] }]);
});
