import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { before, test } from 'node:test';
import { runExpo } from './runExpo';

const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const MAX_BYTECODE_BYTES = 9_000_000;
const DEVELOPMENT_SOURCE =
  /^\/(dev|e2e|mobile\/test)\/|node_modules\/(react-native-web|react-dom|@sqlite\.org)\//;

function readBundleFile(platform: string, extension: string) {
  const directory = path.join('mobile/dist/_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith(extension));
  assert.ok(fileName, `${directory} has no ${extension} file`);
  return readFileSync(path.join(directory, fileName));
}

before(() => runExpo('export', '--platform', 'ios', '--platform', 'android', '--source-maps'));

for (const platform of ['ios', 'android']) {
  void test(`the ${platform} bundle is Hermes bytecode`, () => {
    assert.equal(readBundleFile(platform, '.hbc').toString('hex', 0, 8), HERMES_MAGIC_NUMBER);
  });

  void test(`the ${platform} bytecode is under 9 MB`, (context) => {
    const { length } = readBundleFile(platform, '.hbc');
    context.diagnostic(`${platform} bytecode: ${length} bytes`);
    assert.ok(
      length < MAX_BYTECODE_BYTES,
      `expected under ${MAX_BYTECODE_BYTES} bytes, got ${length}`,
    );
  });

  void test(`the ${platform} bundle has the app's sources and no development source`, () => {
    const { sources } = JSON.parse(readBundleFile(platform, '.map').toString()) as {
      sources: string[];
    };
    assert.ok(sources.includes('/mobile/src/App.tsx'));
    assert.deepEqual(
      sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
      [],
    );
  });
}
