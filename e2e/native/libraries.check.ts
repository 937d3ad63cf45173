import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { androidManifest } from './nativeConfig';

type VersionRanges = Record<string, string>;

const resolvePath = (relativePath: string) => path.join(__dirname, '../..', relativePath);
const readJson = (relativePath: string): unknown =>
  JSON.parse(readFileSync(resolvePath(relativePath), 'utf8'));

const { dependencies } = readJson('mobile/package.json') as { dependencies: VersionRanges };

/** Gradle merges these into the app's manifest, so `expo config` does not show them. */
function listLibraryPermissions(packageName: string) {
  const manifestPath = resolvePath(
    `node_modules/${packageName}/android/src/main/AndroidManifest.xml`,
  );
  const xml = existsSync(manifestPath) ? readFileSync(manifestPath, 'utf8') : '';
  return Array.from(xml.matchAll(/<uses-permission\s+android:name="(.+?)"/g), ([, name]) => name);
}

void test('each library that the SDK lists has the version range of the SDK', () => {
  const sdkRanges = readJson('node_modules/expo/bundledNativeModules.json') as VersionRanges;
  const mismatches = Object.entries(dependencies).filter(
    ([name, range]) => name in sdkRanges && sdkRanges[name] !== range,
  );
  assert.deepEqual(mismatches, []);
});

void test('the libraries add only the Android permissions that the app needs', () => {
  const permissions = new Set(Object.keys(dependencies).flatMap(listLibraryPermissions));
  for (const { $ } of androidManifest['uses-permission']) permissions.delete($['android:name']);
  assert.deepEqual([...permissions].sort(), [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    // Without it expo-screen-capture throws at launch on Android 14 and later.
    'android.permission.DETECT_SCREEN_CAPTURE',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.WAKE_LOCK',
  ]);
});
