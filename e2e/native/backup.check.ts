import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { ATTACHMENTS_DIRECTORY } from '../../mobile/src/features/attachments/attachmentStorage';
import { androidManifest, infoPlist } from './nativeConfig';

const DATABASE_RULE = 'domain="file" path="SQLite/"';
const ATTACHMENTS_RULE = `domain="file" path="${ATTACHMENTS_DIRECTORY}/"`;

/** Lists the includes of `element`, in the resource that the manifest's `attribute` names. */
function listIncludes(attribute: string, resourceDirectory: string, element: string) {
  const resourceName = androidManifest.application[0]?.$[attribute]?.replace('@xml/', '');
  const xml = readFileSync(
    path.join(
      __dirname,
      '../../mobile/plugins/backupRules',
      resourceDirectory,
      `${String(resourceName)}.xml`,
    ),
    'utf8',
  );
  const elementXml = xml.slice(xml.indexOf(`<${element}>`), xml.indexOf(`</${element}>`));
  return Array.from(elementXml.matchAll(/<include (.*) \/>/g), ([, attributes]) => attributes);
}

void test("Android's cloud backup holds only the database", () => {
  assert.deepEqual(listIncludes('android:dataExtractionRules', 'xml', 'cloud-backup'), [
    DATABASE_RULE,
  ]);
});

void test("Android's device transfer also holds the attachments", () => {
  assert.deepEqual(listIncludes('android:dataExtractionRules', 'xml', 'device-transfer'), [
    DATABASE_RULE,
    ATTACHMENTS_RULE,
  ]);
});

void test('Android 9 to 11 have the same rules', () => {
  assert.deepEqual(listIncludes('android:fullBackupContent', 'xml-v28', 'full-backup-content'), [
    DATABASE_RULE,
    `${ATTACHMENTS_RULE} requireFlags="deviceToDeviceTransfer"`,
  ]);
});

void test('iOS does not show the backed-up document directory in Files', () => {
  assert.notEqual(infoPlist.UIFileSharingEnabled, true);
});
