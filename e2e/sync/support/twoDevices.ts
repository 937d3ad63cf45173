// Importing this file starts a Go server for the test file.
import { randomUUID } from 'node:crypto';
import { after } from 'node:test';
import { signIn } from '../../../dev/server/signIn';
import { startServerStack } from '../../../dev/server/startServerStack';
import { ApiError } from '../../../mobile/src/api/ApiError';
import type { RowReference } from '../../../mobile/src/db/entities';
import { moveToTrash, purgeTrashItems } from '../../../mobile/src/features/trash/trashRepository';
import { createFakeClock } from '../../../mobile/test/fakes/clock';
import { addPage, addTab, saveText } from './edits';
import { TestDevice } from './TestDevice';

export const serverStack = startServerStack();
after(async () => (await serverStack).stop());

export async function createSession() {
  return signIn(await serverStack, `${randomUUID()}@daybinder.test`);
}

export async function openDevice() {
  const clock = createFakeClock();
  return Object.assign(await TestDevice.open((await serverStack).apiUrl, { clock }), { clock });
}

/** Both devices hold the Tab "Work" with the page "one". */
export async function openTwoDevices() {
  const session = await createSession();
  const phone = await openDevice();
  const tablet = await openDevice();
  const tabId = await addTab(phone.database, 'Work');
  const pageId = await addPage(phone.database, tabId, 'one');
  await phone.signIn(session);
  await tablet.signIn(session);
  await syncInOrder(phone, tablet);
  return { phone, tablet, session, tabId, pageId };
}

export async function syncInOrder(...devices: TestDevice[]) {
  for (const device of devices) await device.sync();
}

export async function editPage({ editorSessions }: TestDevice, pageId: string, text: string) {
  const session = await editorSessions.acquire(pageId);
  await saveText(session, text);
  await editorSessions.release(session);
}

export async function trashAndPurge({ database }: TestDevice, row: RowReference) {
  await moveToTrash(database, row);
  await purgeTrashItems(database, [row]);
}

/** Returns "Tab: text" for each live page, sorted. */
export async function listPages({ database }: TestDevice) {
  const pages = await database.query<{ line: string }>(
    `SELECT name || ': ' || plainText AS line FROM livePages JOIN tabs ON tabs.id = tabId ORDER BY line`,
  );
  return pages.map(({ line }) => line);
}

export function failRequest(): Promise<never> {
  return Promise.reject(new ApiError('network', 'the test failed the request'));
}
