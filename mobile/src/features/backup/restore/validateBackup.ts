import { ENTITIES, ENTITY_DEFINITIONS, type Entity } from '../../../db/entities';
import type { Files } from '../../../device/files';
import { BackupError } from '../BackupError';
import type { ContentCounts } from '../backupRepository';
import { FILES_DIRECTORY, type BackupRows } from '../format';
import { reportProgress, scaleProgress, type OperationOptions } from '../operation';
import { readAllParts, readParts, type BackupDirectory } from '../readParts';

export interface BackupContents {
  counts: ContentCounts;
  taskIds: string[];
  filePathsByAttachmentId: Map<string, string>;
  attachmentsWithoutFiles: BackupRows['attachment'][];
}

/** What validation keeps of a row, so that no text stays in memory. */
interface RowSummary {
  fileName: string;
  isTrashed: boolean;
  parents: { entity: Entity; id: string }[];
}

type RowIndex = Record<Entity, Map<string, RowSummary>>;

function summarizeRow(entity: Entity, row: Record<string, unknown>, fileName: string): RowSummary {
  const parents = ENTITY_DEFINITIONS[entity].parents.flatMap((parent) => {
    const id = row[parent.column];
    return typeof id === 'string' ? { entity: parent.entity, id } : [];
  });
  return { fileName, isTrashed: Boolean(row.deletedAt), parents };
}

/** Checks that every row is valid, has its own id and has its parents. */
async function indexRows(
  files: Files,
  backup: BackupDirectory,
  options: OperationOptions,
): Promise<RowIndex> {
  const index: RowIndex = {
    tab: new Map(),
    page: new Map(),
    task: new Map(),
    attachment: new Map(),
    sketchDoc: new Map(),
  };
  await readAllParts(files, backup, options, (entity, rows: BackupRows[Entity][], fileName) => {
    for (const row of rows) {
      if (index[entity].has(row.id)) throw new BackupError({ reason: 'invalidPart', fileName });
      index[entity].set(row.id, summarizeRow(entity, row, fileName));
    }
  });
  for (const entity of ENTITIES) {
    for (const { parents, fileName } of index[entity].values()) {
      // An owner that has an owner could form a cycle.
      const hasValidParents = parents.every((reference) => {
        const parent = index[reference.entity].get(reference.id);
        return parent !== undefined && !hasOwner(parent);
      });
      if (!hasValidParents) throw new BackupError({ reason: 'invalidPart', fileName });
    }
  }
  return index;
}

function hasOwner({ parents }: RowSummary): boolean {
  return parents.some(({ entity }) => entity === 'attachment');
}

function countLiveRows(index: RowIndex, entity: Entity): number {
  function isLive(row: RowSummary | undefined): boolean {
    if (!row || row.isTrashed || hasOwner(row)) return false;
    return row.parents.every((parent) => isLive(index[parent.entity].get(parent.id)));
  }
  return [...index[entity].values()].filter(isLive).length;
}

/** A file's name is its attachment's id and any extension. */
async function indexFiles(files: Files, contentsPath: string): Promise<Map<string, string>> {
  const directoryPath = `${contentsPath}/${FILES_DIRECTORY}`;
  const paths = await files.listFiles(directoryPath);
  return new Map(
    paths.map((path) => [path.slice(directoryPath.length + 1).replace(/\.[^.]*$/, ''), path]),
  );
}

/** Reads every part and measures every file. Throws BackupError. */
export async function validateBackup(
  files: Files,
  backup: BackupDirectory,
  options: OperationOptions,
): Promise<BackupContents> {
  const index = await indexRows(files, backup, scaleProgress(options, 0, 0.8));
  const filePathsByAttachmentId = await indexFiles(files, backup.contentsPath);
  const attachmentsWithoutFiles: BackupRows['attachment'][] = [];
  let measuredCount = 0;
  await readParts(files, backup, 'attachment', async (attachments) => {
    for (const attachment of attachments) {
      const path = filePathsByAttachmentId.get(attachment.id);
      if (path === undefined) {
        attachmentsWithoutFiles.push(attachment);
      } else if ((await files.getSizeBytes(files.getUri(path))) !== attachment.sizeBytes) {
        throw new BackupError({
          reason: 'changedFile',
          fileName: path.slice(backup.contentsPath.length + 1),
          attachmentName: attachment.name,
        });
      }
    }
    measuredCount += attachments.length;
    reportProgress(scaleProgress(options, 0.8, 1), measuredCount / index.attachment.size);
  });
  return {
    counts: {
      tab: countLiveRows(index, 'tab'),
      page: countLiveRows(index, 'page'),
      task: countLiveRows(index, 'task'),
      attachment: countLiveRows(index, 'attachment'),
    },
    taskIds: [...index.task.keys()],
    filePathsByAttachmentId,
    attachmentsWithoutFiles,
  };
}
