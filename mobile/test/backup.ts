import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import type { Database } from '../src/db/database';
import { ENTITY_DEFINITIONS } from '../src/db/entities';
import type { OperationOptions } from '../src/features/backup/operation';
import { STAGING_DIRECTORY } from '../src/features/backup/staging';
import { createBackupDevice, type BackupDevice } from './backupDevice';
import { createNotebook } from './notebook';

const rootDirectory = mkdtempSync(path.join(os.tmpdir(), 'daybinder-backup-'));
afterAll(() => rmSync(rootDirectory, { recursive: true }));

export function createTemporaryDevice(database: Database) {
  return createBackupDevice(database, mkdtempSync(path.join(rootDirectory, 'device-')));
}

/** A notebook with the Tab "Work" and its page "Original", which has one PDF. */
export async function createBackupNotebook() {
  const notebook = await createNotebook();
  const device = createTemporaryDevice(notebook.database);
  const pageId = await notebook.addPage({ title: 'Original' });
  const attachmentId = await device.attachBytes(new Uint8Array([1, 2, 3]), {
    pageId,
    kind: 'file',
    name: 'Plan.pdf',
    mime: 'application/pdf',
  });
  return { ...notebook, ...device, clock: notebook.services.clock, pageId, attachmentId };
}

/** Returns every row and file path, to compare before and after an operation. */
export async function readDeviceState({ database, listFilePaths }: BackupDevice) {
  const tables = [
    ...Object.values(ENTITY_DEFINITIONS).map(({ table }) => table),
    'settings',
    'searchEntries',
  ];
  return {
    rows: await Promise.all(tables.map((table) => database.query(`SELECT * FROM ${table}`))),
    attachmentPaths: await listFilePaths('attachments'),
    stagedPaths: await listFilePaths(STAGING_DIRECTORY),
  };
}

export function createAbortingOptions(abortFraction: number): OperationOptions {
  const controller = new AbortController();
  return {
    signal: controller.signal,
    onProgress(fraction) {
      if (fraction >= abortFraction) controller.abort();
    },
  };
}
