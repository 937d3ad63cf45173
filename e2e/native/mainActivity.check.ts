import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { test } from 'node:test';
import { addMoveTaskToBack } from '../../mobile/plugins/withBackToBackground';
import { addIntentReset } from '../../mobile/plugins/withoutIntentReplay';

const TEMPLATE_PATH = path.join(__dirname, '../../node_modules/expo/template.tgz');
const ACTIVITY_ENTRY = 'package/android/app/src/main/java/com/helloworld/MainActivity.kt';

const templateSource = execFileSync('tar', ['-xzOf', TEMPLATE_PATH, ACTIVITY_ENTRY]).toString();

void test("Back moves the task of the SDK's MainActivity to the background", () => {
  assert.match(
    addMoveTaskToBack(templateSource),
    /invokeDefaultOnBackPressed\(\) \{\s+if \(moveTaskToBack\(true\)\) return\n/,
  );
});

void test('a restored MainActivity replaces its intent before any module reads it', () => {
  assert.match(
    addIntentReset(templateSource),
    /fun onCreate\(.*savedInstanceState != null.*makeMainActivity.*super\.onCreate\(/s,
  );
});

for (const editSource of [addMoveTaskToBack, addIntentReset]) {
  void test(`${editSource.name} changes nothing in a second prebuild`, () => {
    const source = editSource(templateSource);
    assert.equal(editSource(source), source);
  });
}
