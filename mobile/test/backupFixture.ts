import { unzipSync, zipSync } from 'fflate';
import { readFileSync } from 'node:fs';
import path from 'node:path';

/**
 * Written by release 1.0.0, and never to be regenerated: every release must restore it. Outside
 * Trash it holds 2 Tabs, 3 pages, 3 tasks, a sketch with a photo and 4 PDFs.
 */
export const VERSION_1_ZIP = new Uint8Array(
  readFileSync(path.join(__dirname, 'fixtures/backup-v1.zip')),
);

type ZipEntry = [path: string, content: Uint8Array | string];

export function buildZip(entries: ZipEntry[]) {
  return zipSync(
    Object.fromEntries(
      entries.map(([entryPath, content]) => [entryPath, new Uint8Array(Buffer.from(content))]),
    ),
  );
}

export function listZipEntries(zip: Uint8Array = VERSION_1_ZIP): ZipEntry[] {
  return Object.entries(unzipSync(zip));
}

export const FIXTURE_PDF_PATH =
  listZipEntries().find(([entryPath]) => entryPath.endsWith('.pdf'))?.[0] ?? '';

export function readZipText(zip: Uint8Array, entryPath: string) {
  const bytes = unzipSync(zip)[entryPath];
  if (!bytes) throw new Error(`the zip has no entry ${entryPath}`);
  return Buffer.from(bytes).toString();
}

export function renameFixtureEntries(mapPath: (entryPath: string) => string): ZipEntry[] {
  return listZipEntries().map(([entryPath, content]) => [mapPath(entryPath), content]);
}

/** Adds a short text file, which replaces any entry at `entryPath`. */
export function addFixtureEntry(entryPath: string) {
  return buildZip([...listZipEntries(), [entryPath, 'text']]);
}

export function editFixtureEntry(entryPath: string, editText: (text: string) => string) {
  return buildZip([
    ...listZipEntries(),
    [entryPath, editText(readZipText(VERSION_1_ZIP, entryPath))],
  ]);
}

export function removeFixtureEntries(pattern: RegExp) {
  return buildZip(listZipEntries().filter(([entryPath]) => !pattern.test(entryPath)));
}

/** The fixture after Finder has unzipped and compressed it. */
export function buildFinderZip() {
  return buildZip([
    ['Daybinder 2027-01-08/', ''],
    ['Daybinder 2027-01-08/attachments/.DS_Store', 'Bud1'],
    ['__MACOSX/Daybinder 2027-01-08/._daybinder-backup.json', 'Mac OS X'],
    ...renameFixtureEntries((entryPath) => `Daybinder 2027-01-08/${entryPath}`),
  ]);
}
