import { createBackupNotebook, readDeviceState } from '../../../../test/backup';
import {
  addFixtureEntry,
  buildFinderZip,
  buildZip,
  editFixtureEntry,
  FIXTURE_PDF_PATH,
  listZipEntries,
  removeFixtureEntries,
  renameFixtureEntries,
  VERSION_1_ZIP,
} from '../../../../test/backupFixture';
import type { BackupFailure } from '../BackupError';
import { MANIFEST_PATH } from '../format';
import { locateBackup } from './locateBackup';

const PAGE_PART = 'data/page-0001.json';
const INVALID_PAGE_PART: BackupFailure = { reason: 'invalidPart', fileName: PAGE_PART };
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

function replaceInPages(pattern: RegExp, replacement: string) {
  return editFixtureEntry(PAGE_PART, (json) => json.replace(pattern, replacement));
}

test.each<[string, Uint8Array]>([
  ['as exported', VERSION_1_ZIP],
  ['zipped again by Finder', buildFinderZip()],
  [
    'zipped again by PowerShell',
    buildZip(renameFixtureEntries((path) => `Copy/${path}`.replaceAll('/', '\\'))),
  ],
  ['zipped again by tar', buildZip(renameFixtureEntries((path) => `./${path}`))],
  [
    'in two renamed directories',
    buildZip(renameFixtureEntries((path) => `Архив/50% [1] #2/${path}`)),
  ],
  ['with a file that Explorer added', addFixtureEntry('attachments/Thumbs.db')],
  ['without its Markdown copies', removeFixtureEntries(/\.md$/)],
  [
    'with a part saved by Notepad',
    editFixtureEntry(PAGE_PART, (json) => `\ufeff${json.replaceAll('\n', '\r\n')}`),
  ],
])('accepts a backup %s', async (_, zip) => {
  const { stageZip } = await createBackupNotebook();
  expect(await stageZip(zip)).toMatchObject({
    counts: { tab: 2, page: 3, task: 3, attachment: 5 },
    attachmentsWithoutFiles: [],
  });
});

test('names the attachments whose files were removed from the zip', async () => {
  const { stageZip } = await createBackupNotebook();
  const { attachmentsWithoutFiles } = await stageZip(removeFixtureEntries(/\.pdf$/));
  expect(attachmentsWithoutFiles.map(({ name }) => name)).toEqual([
    'Plan #2 50% (v1).pdf',
    'смета.pdf',
    'смета.pdf',
    'File.pdf',
  ]);
});

test.each<[string, Uint8Array, BackupFailure]>([
  [
    'a backup cut in half',
    VERSION_1_ZIP.slice(0, VERSION_1_ZIP.length / 2),
    { reason: 'invalidZip' },
  ],
  ['an empty file', new Uint8Array(), { reason: 'invalidZip' }],
  ['a zip from another app', buildZip([['manifest.json', '{"version":1}']]), { reason: 'foreign' }],
  ['a backup inside a zip', buildZip([['Daybinder.zip', VERSION_1_ZIP]]), { reason: 'nestedZip' }],
  ['two backups in one zip', addFixtureEntry(`old/${MANIFEST_PATH}`), { reason: 'severalBackups' }],
  [
    'a newer version',
    editFixtureEntry(MANIFEST_PATH, () => '{"version":2}'),
    { reason: 'newerVersion' },
  ],
  ['a parent path', addFixtureEntry('data/../../a.txt'), { reason: 'unsafePath' }],
  ['a parent path with backslashes', addFixtureEntry('..\\a.txt'), { reason: 'unsafePath' }],
  ['an absolute path', addFixtureEntry('/a.txt'), { reason: 'unsafePath' }],
  [
    'a missing part',
    removeFixtureEntries(/^data\/page/),
    { reason: 'missingPart', fileName: PAGE_PART },
  ],
  [
    'a truncated part',
    editFixtureEntry(PAGE_PART, (json) => json.slice(0, 100)),
    INVALID_PAGE_PART,
  ],
  [
    'an impossible date',
    replaceInPages(/"date":"[^"]*"/, '"date":"2027-02-30"'),
    INVALID_PAGE_PART,
  ],
  [
    'a page without its Tab',
    replaceInPages(/"tabId":"[^"]*"/, `"tabId":"${UNKNOWN_ID}"`),
    INVALID_PAGE_PART,
  ],
  ['a repeated id', replaceInPages(/"id":"[^"]*"/g, `"id":"${UNKNOWN_ID}"`), INVALID_PAGE_PART],
  [
    'a file of another size',
    addFixtureEntry(FIXTURE_PDF_PATH),
    { reason: 'changedFile', fileName: FIXTURE_PDF_PATH, attachmentName: 'смета.pdf' },
  ],
])('refuses %s and changes nothing', async (_, zip, failure) => {
  const notebook = await createBackupNotebook();
  const stateBefore = await readDeviceState(notebook);
  await expect(notebook.stageZip(zip)).rejects.toMatchObject({ failure });
  expect(await readDeviceState(notebook)).toEqual(stateBefore);
});

test('refuses contents larger than the free storage before extracting them', async () => {
  const { stageZip, services } = await createBackupNotebook();
  const zip = buildZip([...listZipEntries(), ['attachments/large.bin', new Uint8Array(2_000_000)]]);
  jest.spyOn(services.files, 'getFreeBytes').mockResolvedValue(1_000_000);
  const extractEntries = jest.spyOn(services.archives, 'extractEntries');
  await expect(stageZip(zip)).rejects.toMatchObject({ failure: { reason: 'insufficientStorage' } });
  expect(extractEntries).not.toHaveBeenCalled();
});

test('refuses a zip that has a password', () => {
  expect(() => locateBackup([{ path: MANIFEST_PATH, sizeBytes: 1, isEncrypted: true }])).toThrow(
    'encrypted',
  );
});
