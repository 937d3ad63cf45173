import { ENTITIES, type Entity } from '../../db/entities';
import type { Files } from '../../device/files';
import { parseJsonList, parseUntrustedJson } from '../../lib/untrustedJson';
import { BackupError } from './BackupError';
import {
  FORMAT_VERSION,
  getPartPath,
  MANIFEST_PATH,
  manifestSchema,
  ROW_SCHEMAS,
  versionSchema,
  type BackupRows,
  type Manifest,
} from './format';
import { reportProgress, type OperationOptions } from './operation';

/** Above the largest part that an export writes, and small enough for a phone to parse. */
const MAX_JSON_BYTES = 64 * 1024 * 1024;

/** A backup that is not zipped. */
export interface BackupDirectory {
  contentsPath: string;
  manifest: Manifest;
}

async function readJson<Value>(
  files: Files,
  contentsPath: string,
  fileName: string,
  parseValue: (json: string) => Value,
): Promise<Value> {
  const path = `${contentsPath}/${fileName}`;
  const sizeBytes = await files.getSizeBytes(files.getUri(path));
  if (sizeBytes === null) throw new BackupError({ reason: 'missingPart', fileName });
  if (sizeBytes > MAX_JSON_BYTES) throw new BackupError({ reason: 'invalidPart', fileName });
  try {
    // trim() also removes the byte order mark that a Windows editor adds.
    return parseValue((await files.readText(path)).trim());
  } catch (error) {
    throw new BackupError({ reason: 'invalidPart', fileName }, { cause: error });
  }
}

export async function readManifest(files: Files, contentsPath: string): Promise<Manifest> {
  const { version } = await readJson(files, contentsPath, MANIFEST_PATH, (json) =>
    versionSchema.parse(parseUntrustedJson(json)),
  );
  if (version > FORMAT_VERSION) throw new BackupError({ reason: 'newerVersion' });
  return readJson(files, contentsPath, MANIFEST_PATH, (json) =>
    manifestSchema.parse(parseUntrustedJson(json)),
  );
}

/** Validates the parts of `entity` and passes them on, with one part in memory at a time. */
export async function readParts<Name extends Entity>(
  files: Files,
  { contentsPath, manifest }: BackupDirectory,
  entity: Name,
  handlePart: (rows: BackupRows[Name][], fileName: string) => Promise<void> | void,
): Promise<void> {
  const parseRows = (json: string): BackupRows[Name][] =>
    parseJsonList<BackupRows[Name]>(json, ROW_SCHEMAS[entity]);
  for (let partIndex = 0; partIndex < manifest.partCounts[entity]; partIndex += 1) {
    const fileName = getPartPath(entity, partIndex);
    await handlePart(await readJson(files, contentsPath, fileName, parseRows), fileName);
  }
}

/** Reads the parts of every entity, parents first, and reports progress after each. */
export async function readAllParts(
  files: Files,
  backup: BackupDirectory,
  options: OperationOptions,
  handlePart: <Name extends Entity>(
    entity: Name,
    rows: BackupRows[Name][],
    fileName: string,
  ) => Promise<void> | void,
): Promise<void> {
  const totalPartCount = Object.values(backup.manifest.partCounts).reduce(
    (sum, count) => sum + count,
  );
  let readPartCount = 0;
  for (const entity of ENTITIES) {
    await readParts(files, backup, entity, async (rows, fileName) => {
      await handlePart(entity, rows, fileName);
      readPartCount += 1;
      reportProgress(options, readPartCount / totalPartCount);
    });
  }
}
