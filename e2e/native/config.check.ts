import assert from 'node:assert/strict';
import { test } from 'node:test';
import { androidManifest, entitlements, infoPlist } from './nativeConfig';

void test('Android requests only the permissions that the app uses', () => {
  const permissions = androidManifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']?.replace('android.permission.', ''));
  assert.deepEqual(permissions.sort(), [
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MICROPHONE',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    // expo-image-picker needs it for the camera before Android 10.
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

void test('the only iOS entitlement is the app group of the share extension', () => {
  assert.deepEqual(entitlements, {
    'com.apple.security.application-groups': ['group.app.daybinder'],
  });
});

void test('iOS explains the permission that "Save Image" in the share sheet requests', () => {
  assert.match(String(infoPlist.NSPhotoLibraryAddUsageDescription), /^Daybinder saves/);
});

void test('iOS runs in the background only for audio', () => {
  assert.deepEqual(infoPlist.UIBackgroundModes, ['audio']);
});

void test('Android removes the photo permission that expo-screen-capture adds', () => {
  const permission = androidManifest['uses-permission'].find(
    ({ $ }) => $['android:name'] === 'android.permission.READ_MEDIA_IMAGES',
  );
  assert.equal(permission?.$['tools:node'], 'remove');
});

void test('iOS explains why the app uses Face ID', () => {
  assert.equal(infoPlist.NSFaceIDUsageDescription, 'Daybinder uses Face ID to unlock your notes.');
});

void test("Android disables Sentry's ANR reports", () => {
  const item = androidManifest.application[0]?.['meta-data'].find(
    ({ $ }) => $['android:name'] === 'io.sentry.anr.enable',
  );
  assert.equal(item?.$['android:value'], 'false');
});
