import { writeFileSync } from 'node:fs';
import type { Change, PageRow } from '../../src/api/generated/schema';
import { openDatabase } from '../../src/db/database';
import { migrateSchema } from '../../src/db/migrate';
import { MIGRATIONS } from '../../src/db/migrations';
import type { DeviceServices } from '../../src/device/DeviceServices';
import { createAttachmentStorage } from '../../src/features/attachments/attachmentStorage';
import { openAccount } from '../../src/features/auth/account';
import { restoreBackup } from '../../src/features/backup/restore/restoreBackup';
import { stageBackup } from '../../src/features/backup/restore/stageBackup';
import { serializeBody } from '../../src/features/editor/body';
import { createEditorSessions } from '../../src/features/editor/editorSessions';
import { startLock } from '../../src/features/lock/startLock';
import { createPage } from '../../src/features/pages/pagesRepository';
import { createSyncCycle } from '../../src/features/sync/syncCycle';
import { createTab } from '../../src/features/tabs/tabsRepository';
import { moveToTrash, purgeTrashItems } from '../../src/features/trash/trashRepository';
import { getTabColour } from '../../src/theme/palette';
import { buildSession } from '../account';
import { DEFAULT_OPTIONS } from '../backupDevice';
import { VERSION_1_ZIP } from '../backupFixture';
import { buildParagraph, TODAY } from '../notebook';
import type { Scenario } from './runWithFaults';

/** A signed-in and synced device with a password, and one page that has a file. */
async function prepareDevice(services: DeviceServices) {
  const database = await openDatabase(services);
  const account = await openAccount(database, services);
  await account.signIn(buildSession(), 'upload');
  const { lock, stopLock } = await startLock(database, services, account);
  await lock.passwordStore.createPassword('tulip');
  stopLock();

  const tabId = await createTab(database, { name: 'Work', colour: getTabColour('blue') });
  const pageId = await createPage(database, { tabId, date: TODAY });
  const attachmentStorage = createAttachmentStorage(database, services);
  await services.files.writeText('picked.pdf', '%PDF');
  const attachFile = () =>
    attachmentStorage.attachFile(services.files.getUri('picked.pdf'), {
      pageId,
      kind: 'file',
      name: 'Plan.pdf',
      mime: 'application/pdf',
    });
  const attachmentId = await attachFile();
  await database.query('DELETE FROM outbox');
  return { database, services, account, attachmentStorage, pageId, attachmentId, attachFile };
}

export const prepareSave: Scenario = async (services) => {
  const { database, pageId } = await prepareDevice(services);
  const session = await createEditorSessions(database).acquire(pageId);
  return async () => {
    session.setTitle('Flight');
    session.applySplice({ index: 0, deleteCount: 1, blocks: [buildParagraph('gate 42')] });
    if (!(await session.save())) throw new Error('the save failed');
  };
};

export const prepareAttachment: Scenario = async (services) =>
  (await prepareDevice(services)).attachFile;

export const preparePurge: Scenario = async (services) => {
  const { database, pageId } = await prepareDevice(services);
  await moveToTrash(database, { entity: 'page', id: pageId });
  return () => purgeTrashItems(database, [{ entity: 'page', id: pageId }]);
};

/** The response edits the page, adds a second one and erases the attachment. */
export const preparePull: Scenario = async (services) => {
  const { database, attachmentId } = await prepareDevice(services);
  const storedPages = await database.query<PageRow>('SELECT * FROM pages');
  const body = serializeBody([buildParagraph('Pulled')]);
  const changes: Change[] = [
    ...storedPages.flatMap((page) =>
      [page.id, services.idGenerator.generateId()].map((id): Change => ({
        entity: 'page',
        id,
        row: { ...page, ...body, id },
      })),
    ),
    { entity: 'attachment', id: attachmentId, row: null },
  ];
  const api = {
    pushMutations: () => Promise.resolve({ results: [] }),
    pullChanges: () => Promise.resolve({ changes, cursor: '3', hasMore: false }),
  };
  return createSyncCycle(database, api, buildSession().user.id);
};

export const prepareRestore: Scenario = async (services) => {
  const device = await prepareDevice(services);
  const zipUri = services.files.getUri('picked.zip');
  writeFileSync(zipUri, VERSION_1_ZIP);
  return async () =>
    restoreBackup(device, await stageBackup(services, zipUri, DEFAULT_OPTIONS), DEFAULT_OPTIONS);
};

export const prepareSignOut: Scenario = async (services) =>
  (await prepareDevice(services)).account.signOutAndWipe;

/** A database with the first schema and one Tab. */
export const prepareMigration: Scenario = async (services) => {
  const connection = await services.sqlite.openConnection();
  await migrateSchema(connection, MIGRATIONS.slice(0, 1));
  await connection.execute(
    `INSERT INTO tabs VALUES ('tab-1', 'Work', '#2563eb', 0, '2027-01-01T00:00:00.000Z', NULL)`,
  );
  return () => openDatabase(services);
};
