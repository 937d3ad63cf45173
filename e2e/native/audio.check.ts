import assert from 'node:assert/strict';
import { test } from 'node:test';
import { androidManifest, infoPlist } from './nativeConfig';
import { resolveAndroidModules } from './resolveAndroidModules';

void test('iOS explains its use of the microphone', () => {
  assert.match(String(infoPlist.NSMicrophoneUsageDescription), /^Daybinder .* record/);
});

void test('Android records in a private foreground service of type microphone', () => {
  const audioServices = androidManifest.application
    .flatMap(({ service = [] }) => service.map(({ $ }) => $))
    .filter((attributes) => attributes['android:name']?.startsWith('expo.modules.audio'));
  assert.deepEqual(audioServices, [
    {
      'android:name': 'expo.modules.audio.service.AudioRecordingService',
      'android:exported': 'false',
      'android:foregroundServiceType': 'microphone',
    },
  ]);
});

void test('Android links the local audio modules', () => {
  const modulesJson = resolveAndroidModules();
  assert.match(modulesJson, /app\.daybinder\.audiofocus\.AudioFocusModule/);
  assert.match(modulesJson, /app\.daybinder\.audioplayback\.AudioPlaybackModule/);
});
