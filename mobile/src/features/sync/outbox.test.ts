import { createSyncedNotebook, listOutboxPayloads } from '../../../test/account';
import { createNotebook } from '../../../test/notebook';
import { getPageContent, savePageContent } from '../pages/pagesRepository';
import { createTask, updateTask } from '../tasks/tasksRepository';
import {
  listTrashItems,
  moveToTrash,
  purgeExpiredTrash,
  purgeTrashItems,
} from '../trash/trashRepository';

function buildBody(text: string) {
  return { bodyJson: text, plainText: text };
}

test('nothing is enqueued without an account', async () => {
  const { database, addPage } = await createNotebook();
  await addPage();
  expect(await listOutboxPayloads(database)).toEqual([]);
});

test('a failed commit leaves neither the edit nor its entry', async () => {
  const { database, services, pageId } = await createSyncedNotebook();
  services.sqlite.isDiskFull = true;
  await expect(savePageContent(database, pageId, buildBody('one'))).rejects.toThrow('full');
  expect((await getPageContent(database, pageId)).plainText).toBe('Original');
  expect(await listOutboxPayloads(database)).toEqual([]);
});

test('a body update carries no other field', async () => {
  const { database, pageId } = await createSyncedNotebook();
  await savePageContent(database, pageId, { title: 'Title', ...buildBody('one') });
  expect((await listOutboxPayloads(database)).map(Object.keys)).toEqual([
    ['title', 'updatedAt'],
    ['bodyJson', 'plainText', 'updatedAt', 'baseBodyHash'],
  ]);
});

test('a body update replaces an unsent one and keeps its base', async () => {
  const { database, services, pageId } = await createSyncedNotebook();
  const baseBodyHash = await services.hashing.computeSha256(
    (await getPageContent(database, pageId)).bodyJson,
  );
  await savePageContent(database, pageId, buildBody('one'));
  await savePageContent(database, pageId, buildBody('one two'));
  expect(await listOutboxPayloads(database)).toMatchObject([
    { plainText: 'one two', baseBodyHash },
  ]);
});

test('a body update follows a sent one, with that body as its base', async () => {
  const { database, services, pageId } = await createSyncedNotebook();
  await savePageContent(database, pageId, buildBody('one'));
  await database.query('UPDATE outbox SET isSent = 1');
  await savePageContent(database, pageId, buildBody('one two'));
  expect(await listOutboxPayloads(database)).toMatchObject([
    { plainText: 'one' },
    { plainText: 'one two', baseBodyHash: await services.hashing.computeSha256('one') },
  ]);
});

test('a body update keeps an unsent one that it does not descend from', async () => {
  const { database, pageId } = await createSyncedNotebook();
  const { bodyJson: baseBodyJson } = await getPageContent(database, pageId);
  await savePageContent(database, pageId, buildBody('one'), baseBodyJson);
  await savePageContent(database, pageId, buildBody('two'), baseBodyJson);
  expect(await listOutboxPayloads(database)).toHaveLength(2);
});

test('a changed field travels with its coupled field', async () => {
  const { database, tabId } = await createSyncedNotebook();
  const id = await createTask(database, { tabId, title: 'Task' });
  await updateTask(database, { id, recurInterval: 2 });
  expect((await listOutboxPayloads(database))[1]).toMatchObject({
    recurRule: 'none',
    recurInterval: 2,
  });
});

test('a purge hides the trashed descendants of its row', async () => {
  const { database, tabId, pageId } = await createSyncedNotebook();
  await moveToTrash(database, { entity: 'page', id: pageId });
  await moveToTrash(database, { entity: 'tab', id: tabId });
  await purgeTrashItems(database, [{ entity: 'tab', id: tabId }]);
  expect(await listTrashItems(database)).toEqual([]);
});

test('with an account, the app does not expire Trash', async () => {
  const { database, services, pageId } = await createSyncedNotebook();
  await moveToTrash(database, { entity: 'page', id: pageId });
  services.clock.setNow('2027-03-01T09:00:00');
  await purgeExpiredTrash(database);
  expect(await listTrashItems(database)).toHaveLength(1);
});
