// `npm run test:limits` caps the heap, so a reader that expands its input ends the process.
import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { createDiskFiles } from '../../bench/harness/createDiskFiles';
import { getPartPath, type Manifest } from '../../mobile/src/features/backup/format';
import { readParts } from '../../mobile/src/features/backup/readParts';
import {
  isTextOverLimit,
  parseBlocks,
  UnreadableBodyError,
} from '../../mobile/src/features/editor/body';
import { parseEditorEvent } from '../../mobile/src/features/editor/parseEditorEvent';
import { parseSketchDoc, remapImageIds } from '../../mobile/src/features/sketch/sketchDoc';
import { validateTabName } from '../../mobile/src/features/tabs/tabName';
import { areNotesTooLong, validateTaskTitle } from '../../mobile/src/features/tasks/taskFields';

const MEGABYTE = 1024 * 1024;
const PART_PATH = getPartPath('page', 0);
const MANIFEST: Manifest = {
  version: 1,
  createdAt: '2027-01-08T09:41:00.000Z',
  partCounts: { tab: 0, page: 1, task: 0, attachment: 0, sketchDoc: 0 },
};

const documentDirectory = mkdtempSync(path.join(os.tmpdir(), 'daybinder-limits-'));
after(() => rmSync(documentDirectory, { recursive: true }));

function buildWideList(length: number) {
  return `[${'{},'.repeat(length / 3 - 2)}{}]`;
}

function buildDeepList(length: number) {
  const [opening, closing] = ['[{"type":"bulletList","content":', '}]'];
  const depth = length / (opening.length + closing.length) - 1;
  return `${opening.repeat(depth)}[]${closing.repeat(depth)}`;
}

async function assertPartRefused(json: string) {
  const files = createDiskFiles(documentDirectory);
  await files.writeText(PART_PATH, json);
  await assert.rejects(
    readParts(files, { contentsPath: '.', manifest: MANIFEST }, 'page', () => undefined),
    { failure: { reason: 'invalidPart', fileName: PART_PATH } },
  );
}

void test('a Tab name of 10 million characters is refused', () => {
  assert.equal(validateTabName('😀'.repeat(10_000_000)), 'nameTooLong');
});

void test('a task title of 10 million characters is refused', () => {
  assert.equal(validateTaskTitle('😀'.repeat(10_000_000)), 'titleTooLong');
});

void test('task notes of 60 MB are refused', () => {
  assert.ok(areNotesTooLong('a'.repeat(60 * MEGABYTE)));
});

void test('pasted or shared text of 60 million lines is refused', () => {
  assert.ok(isTextOverLimit('\n'.repeat(60_000_000)));
});

void test('a backup part over 64 MB is refused', () =>
  assertPartRefused(`[${' '.repeat(64 * MEGABYTE)}]`));

void test('an editor message nested 150,000 levels deep is refused', () => {
  const blocks: unknown = JSON.parse(buildDeepList(5 * MEGABYTE));
  const splice = { index: 0, deleteCount: 0, blocks };
  assert.ok(parseEditorEvent({ type: 'bodyChanged', splice }) === null);
});

// The server accepts any text of 5 MB, and a backup can hold any text that fits a part.
for (const [shape, buildList] of Object.entries({ wide: buildWideList, deep: buildDeepList })) {
  for (const megabytes of [5, 60]) {
    const buildJson = () => buildList(megabytes * MEGABYTE);
    const subject = `a ${shape} list of ${megabytes} MB`;

    void test(`${subject} is refused as a body`, () => {
      const bodyJson = `{"type":"doc","content":${buildJson()}}`;
      assert.throws(() => parseBlocks(bodyJson), UnreadableBodyError);
    });

    void test(`${subject} is refused as the strokes of a sketch`, () => {
      const columns = { strokesJson: buildJson(), imagesJson: '[]', labelsJson: '[]' };
      assert.equal(parseSketchDoc(columns), null);
    });

    void test(`${subject} is not remapped as the images of a sketch`, () => {
      const imagesJson = buildJson();
      assert.ok(remapImageIds(imagesJson, () => 'new-id') === imagesJson);
    });

    void test(`${subject} is refused as a backup part`, () => assertPartRefused(buildJson()));
  }
}
