import assert from 'node:assert/strict';
import { test } from 'node:test';
import { androidManifest, infoPlist } from './nativeConfig';
import { resolveAndroidModules } from './resolveAndroidModules';

function listFilterData(actionName: string) {
  return androidManifest.application
    .flatMap(({ activity }) => activity)
    .flatMap((activity) => activity['intent-filter'] ?? [])
    .filter(({ action }) => action[0]?.$['android:name'] === `android.intent.action.${actionName}`)
    .flatMap(({ data = [] }) => data.map(({ $ }) => $))
    .filter((attributes) => 'android:mimeType' in attributes);
}

for (const actionName of ['SEND', 'SEND_MULTIPLE']) {
  void test(`Android accepts ${actionName} of any type`, () => {
    assert.deepEqual(listFilterData(actionName), [{ 'android:mimeType': '*/*' }]);
  });
}

void test('Android offers "Open with" for content URIs', () => {
  assert.deepEqual(listFilterData('VIEW'), [
    { 'android:scheme': 'content', 'android:mimeType': '*/*' },
  ]);
});

void test('iOS offers "Open with" for any file', () => {
  assert.match(JSON.stringify(infoPlist.CFBundleDocumentTypes), /"public\.data"/);
});

void test('iOS hands over a copy, because the import deletes its source', () => {
  assert.equal(infoPlist.LSSupportsOpeningDocumentsInPlace, false);
});

void test('Android links the listener that lets a shared text file through', () => {
  assert.match(resolveAndroidModules(), /app\.daybinder\.sharetype\.ShareTypePackage/);
});

void test('Android links the module and the listener of the intent queue', () => {
  const modulesJson = resolveAndroidModules();
  assert.match(modulesJson, /app\.daybinder\.intentqueue\.IntentQueueModule/);
  assert.match(modulesJson, /app\.daybinder\.intentqueue\.IntentQueuePackage/);
});
