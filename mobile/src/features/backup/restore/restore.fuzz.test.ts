import fc from 'fast-check';
import { createBackupNotebook, readDeviceState } from '../../../../test/backup';
import {
  editFixtureEntry,
  listZipEntries,
  readZipText,
  VERSION_1_ZIP,
} from '../../../../test/backupFixture';
import { buildDamagedJsonArbitrary, getFuzzParameters } from '../../../../test/fuzz';
import { BackupError } from '../BackupError';

const JSON_PATHS = listZipEntries().flatMap(([path]) => (path.endsWith('.json') ? path : []));

/** The restore must succeed, or name its cause and change nothing. */
async function expectRestoreOrRefusal(zip: Uint8Array) {
  const device = await createBackupNotebook();
  const stateBefore = await readDeviceState(device);
  try {
    await device.restoreZip(zip);
  } catch (error) {
    if (!(error instanceof BackupError) || error.failure.reason === 'unknown') throw error;
    expect(await readDeviceState(device)).toEqual(stateBefore);
  }
}

test.each(JSON_PATHS)('a backup with a damaged %s is restored or refused', (path) =>
  fc.assert(
    fc.asyncProperty(buildDamagedJsonArbitrary(readZipText(VERSION_1_ZIP, path)), (json) =>
      expectRestoreOrRefusal(editFixtureEntry(path, () => json)),
    ),
    getFuzzParameters(30),
  ),
);

test('a zip with changed bytes is restored or refused', () => {
  const byteChange = fc.tuple(fc.nat(VERSION_1_ZIP.length - 1), fc.nat(255));
  return fc.assert(
    fc.asyncProperty(fc.array(byteChange, { minLength: 1, maxLength: 3 }), (changes) => {
      const zip = VERSION_1_ZIP.slice();
      for (const [offset, value] of changes) zip[offset] = value;
      return expectRestoreOrRefusal(zip);
    }),
    getFuzzParameters(50),
  );
});
