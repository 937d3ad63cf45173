import type { Transaction } from '../../../db/database';
import { ENTITIES } from '../../../db/entities';
import type { Files } from '../../../device/files';
import { copyStoredFile } from '../copyStoredFile';
import { FORMAT_VERSION, getPartPath, MANIFEST_PATH, type Manifest } from '../format';
import {
  reportProgress,
  scaleProgress,
  type BackupContext,
  type OperationOptions,
} from '../operation';
import { readParts, type BackupDirectory } from '../readParts';
import { countExportedRows, readExportedRows } from './exportRepository';

interface Snapshot {
  manifest: Manifest;
  /** The attachments whose files are not on this device. */
  missingFileNames: string[];
}

async function writeParts(
  transaction: Transaction,
  files: Files,
  contentsPath: string,
  options: OperationOptions,
): Promise<Manifest> {
  const partCounts = { tab: 0, page: 0, task: 0, attachment: 0, sketchDoc: 0 };
  let totalRowCount = 0;
  for (const entity of ENTITIES) totalRowCount += await countExportedRows(transaction, entity);

  let writtenRowCount = 0;
  for (const entity of ENTITIES) {
    await readExportedRows(transaction, entity, async (rows) => {
      const json = `[\n${rows.map((row) => JSON.stringify(row)).join(',\n')}\n]\n`;
      await files.writeText(`${contentsPath}/${getPartPath(entity, partCounts[entity])}`, json);
      partCounts[entity] += 1;
      writtenRowCount += rows.length;
      reportProgress(options, writtenRowCount / totalRowCount);
    });
  }
  const manifest: Manifest = {
    version: FORMAT_VERSION,
    createdAt: transaction.startedAt,
    partCounts,
  };
  await files.writeText(`${contentsPath}/${MANIFEST_PATH}`, JSON.stringify(manifest, null, 2));
  return manifest;
}

/** Returns the names of the attachments that have no complete file on this device. */
async function copyAttachmentFiles(
  context: BackupContext,
  backup: BackupDirectory,
  options: OperationOptions,
): Promise<string[]> {
  const missingFileNames: string[] = [];
  const attachmentCount = await countExportedRows(context.database, 'attachment');
  let processedCount = 0;
  await readParts(context.services.files, backup, 'attachment', async (attachments) => {
    for (const attachment of attachments) {
      const copyPath = await copyStoredFile(context, attachment, backup.contentsPath);
      if (copyPath === null) missingFileNames.push(attachment.name);
      processedCount += 1;
      reportProgress(options, processedCount / attachmentCount);
    }
  });
  return missingFileNames;
}

/**
 * Writes all that a restore reads. One transaction keeps the parts consistent with each other,
 * and no cleanup deletes a file before it is copied.
 */
export function writeSnapshot(
  context: BackupContext,
  contentsPath: string,
  options: OperationOptions,
): Promise<Snapshot> {
  const { database, attachmentStorage, services } = context;
  return attachmentStorage.runExclusively(async () => {
    const manifest = await database.runTransaction((transaction) =>
      writeParts(transaction, services.files, contentsPath, scaleProgress(options, 0, 0.4)),
    );
    const missingFileNames = await copyAttachmentFiles(
      context,
      { contentsPath, manifest },
      scaleProgress(options, 0.4, 1),
    );
    return { manifest, missingFileNames };
  });
}
