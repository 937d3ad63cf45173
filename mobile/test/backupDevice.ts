import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createDiskFiles } from '../../bench/harness/createDiskFiles';
import type { Database } from '../src/db/database';
import {
  createAttachmentStorage,
  type AttachmentFields,
} from '../src/features/attachments/attachmentStorage';
import { exportBackup } from '../src/features/backup/export/exportBackup';
import type { OperationOptions } from '../src/features/backup/operation';
import { restoreBackup } from '../src/features/backup/restore/restoreBackup';
import { stageBackup } from '../src/features/backup/restore/stageBackup';
import { deleteStagedFiles } from '../src/features/backup/staging';
import { createMemoryArchives, type ByteStorage } from './fakes/archives';

export const DEFAULT_OPTIONS: OperationOptions = {
  signal: new AbortController().signal,
  onProgress: () => undefined,
};

export function createDiskStorage(documentDirectory: string): ByteStorage {
  return {
    async listFilePaths(directoryPath) {
      const entries = await readdir(documentDirectory, { recursive: true, withFileTypes: true });
      return entries
        .filter((entry) => entry.isFile())
        .map(({ parentPath, name }) =>
          path.relative(documentDirectory, path.join(parentPath, name)),
        )
        .filter((filePath) => filePath.startsWith(`${directoryPath}/`));
    },
    readBytes: async (filePath) =>
      new Uint8Array(await readFile(path.join(documentDirectory, filePath))),
    async writeBytes(filePath, bytes) {
      const absolutePath = path.join(documentDirectory, filePath);
      await mkdir(path.dirname(absolutePath), { recursive: true });
      await writeFile(absolutePath, bytes);
    },
  };
}

/** Exports and restores `database`, with real files and zips in `documentDirectory`. */
export function createBackupDevice(database: Database, documentDirectory: string) {
  const storage = createDiskStorage(documentDirectory);
  const services = {
    archives: createMemoryArchives(storage),
    clock: { getNow: () => new Date() },
    files: createDiskFiles(documentDirectory),
    idGenerator: { generateId: (): string => randomUUID() },
  };
  const context = {
    database,
    services,
    attachmentStorage: createAttachmentStorage(database, services),
  };

  async function createSourceUri(bytes: Uint8Array) {
    await storage.writeBytes('picked', bytes);
    return services.files.getUri('picked');
  }

  async function stageZip(zip: Uint8Array) {
    return stageBackup(services, await createSourceUri(zip), DEFAULT_OPTIONS);
  }

  async function attachBytes(bytes: Uint8Array, fields: AttachmentFields) {
    return context.attachmentStorage.attachFile(await createSourceUri(bytes), fields);
  }

  async function exportZip(options = DEFAULT_OPTIONS) {
    const backup = await exportBackup(context, options);
    const zip = await storage.readBytes(backup.archivePath);
    await deleteStagedFiles(services.files, backup.stagingPath);
    return { ...backup, zip };
  }

  async function restoreZip(zip: Uint8Array, options = DEFAULT_OPTIONS) {
    await restoreBackup(context, await stageZip(zip), options);
  }

  return { ...context, ...storage, attachBytes, exportZip, stageZip, restoreZip };
}

export type BackupDevice = ReturnType<typeof createBackupDevice>;
