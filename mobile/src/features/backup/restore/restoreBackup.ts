import type { Transaction } from '../../../db/database';
import { insertRows } from '../../../db/insertRows';
import { updateRow } from '../../../db/writeRow';
import type { Files } from '../../../device/files';
import { getAttachmentPath } from '../../attachments/attachmentStorage';
import { updateSearchEntries } from '../../search/searchEntries';
import { writeSettings } from '../../settings/settingsRepository';
import { enqueueRestoredRows } from '../../sync/enqueueEveryRow';
import { listTabs } from '../../tabs/tabsRepository';
import { classifyError } from '../BackupError';
import {
  reportProgress,
  scaleProgress,
  type BackupContext,
  type OperationOptions,
} from '../operation';
import { readAllParts, readParts } from '../readParts';
import { deleteStagedFiles } from '../staging';
import { convertRows, type Conversion } from './convertRows';
import { createIdMapper, type IdMapper } from './createIdMapper';
import type { StagedBackup } from './stageBackup';

async function moveAttachmentFiles(
  files: Files,
  backup: StagedBackup,
  mapId: IdMapper,
  options: OperationOptions,
): Promise<void> {
  let movedCount = 0;
  await readParts(files, backup, 'attachment', async (attachments) => {
    for (const { id, mime } of attachments) {
      const stagedPath = backup.filePathsByAttachmentId.get(id);
      if (stagedPath === undefined) continue;
      await files.moveFile(stagedPath, getAttachmentPath({ id: mapId(id), mime }));
      movedCount += 1;
      reportProgress(options, movedCount / backup.filePathsByAttachmentId.size);
    }
  });
}

async function replaceRows(
  transaction: Transaction,
  files: Files,
  backup: StagedBackup,
  mapId: IdMapper,
  options: OperationOptions,
): Promise<void> {
  for (const { id } of await listTabs(transaction)) {
    await updateRow(transaction, 'tab', id, { deletedAt: transaction.startedAt });
  }
  const conversion: Conversion = {
    mapId,
    restoredAt: transaction.startedAt,
    hasFile: (id) => backup.filePathsByAttachmentId.has(id),
  };
  const idsByPart: string[][] = [];
  await readAllParts(files, backup, scaleProgress(options, 0, 0.8), async (entity, backupRows) => {
    const rows = convertRows(entity, backupRows, conversion);
    const ids = rows.map(({ id }) => id);
    await insertRows(transaction, entity, rows);
    await updateSearchEntries(transaction, entity, ids);
    idsByPart.push(ids);
  });
  await enqueueRestoredRows(transaction, idsByPart.flat());
  await writeSettings(transaction, {
    hasSeenWelcome: true,
    lastTabId: null,
    taskFilterTabId: null,
  });
  reportProgress(options, 1);
}

/**
 * Moves the current Tabs to Trash and adds the backup's rows, in one transaction. The files move
 * first, under new ids, so after a failure, an abort or a kill they are orphans that cleanup deletes.
 * It consumes `backup` whatever the result, and rejects with a BackupError.
 */
export async function restoreBackup(
  { database, attachmentStorage, services: { files, idGenerator } }: BackupContext,
  backup: StagedBackup,
  options: OperationOptions,
): Promise<void> {
  const mapId = createIdMapper(backup.taskIds, idGenerator.generateId);
  try {
    await attachmentStorage.runExclusively(async () => {
      await moveAttachmentFiles(files, backup, mapId, scaleProgress(options, 0, 0.2));
      await database.runTransaction((transaction) =>
        replaceRows(transaction, files, backup, mapId, scaleProgress(options, 0.2, 1)),
      );
    });
  } catch (error) {
    const backupError = await classifyError(files, error);
    // If this fails too, the next cleanup deletes the moved files.
    await attachmentStorage.deleteOrphanedFiles().catch(() => undefined);
    throw backupError;
  } finally {
    await deleteStagedFiles(files, backup.stagingPath);
  }
}
