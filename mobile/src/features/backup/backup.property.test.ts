import fc from 'fast-check';
import { createTemporaryDevice } from '../../../test/backup';
import type { BackupDevice } from '../../../test/backupDevice';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { buildParagraph, TODAY } from '../../../test/notebook';
import { openDatabase } from '../../db/database';
import { ENTITY_DEFINITIONS, type RowReference } from '../../db/entities';
import { insertRow } from '../../db/writeRow';
import { shiftDays } from '../calendar/localDate';
import { serializeBody } from '../editor/body';
import { createPage } from '../pages/pagesRepository';
import { serializeSketchDoc } from '../sketch/sketchDoc';
import { createTab } from '../tabs/tabsRepository';
import { createAllDayDue, createTimedDue, NO_DUE } from '../tasks/dueDate';
import { computeSuccessorId } from '../tasks/recurrence';
import { completeTask, createTask } from '../tasks/tasksRepository';
import { moveToTrash } from '../trash/trashRepository';

const text = fc.oneof(
  fc.string({ unit: 'grapheme', minLength: 1, maxLength: 20 }),
  fc.string({ minLength: 1, maxLength: 40 }),
  fc.constantFrom(
    '..',
    '../a',
    'CON',
    'a\r\nb',
    '\u2028',
    '\\"',
    'Plan #2 50% (v1).pdf',
    'смета.pdf',
  ),
);
const attachmentArbitrary = fc.record({
  kind: fc.constantFrom('photo', 'sketch', 'file', 'audio'),
  name: text,
  mime: fc.constantFrom('image/jpeg', 'application/pdf', 'audio/aac', 'unknown/type'),
  durationSec: fc.option(fc.nat()),
  bytes: fc.uint8Array({ minLength: 1, maxLength: 2000, size: 'max' }),
});
const pageArbitrary = fc.record({
  date: fc.integer({ min: -800, max: 800 }).map((dayCount) => shiftDays(TODAY, dayCount)),
  title: fc.oneof(text, fc.constant('')),
  lines: fc.array(text, { maxLength: 3 }),
  attachments: fc.array(attachmentArbitrary, { maxLength: 3 }),
});
const taskArbitrary = fc.record({
  title: text,
  notes: text,
  due: fc.constantFrom(NO_DUE, createAllDayDue(TODAY), createTimedDue(TODAY, '09:00')),
  priority: fc.constantFrom('high', 'medium', 'low', 'none'),
  recurRule: fc.constantFrom('none', 'daily', 'weekly', 'monthly', 'yearly'),
  recurInterval: fc.integer({ min: 1, max: 99 }),
  completionCount: fc.nat(3),
});
const tabArbitrary = fc.record({
  name: text,
  pages: fc.array(pageArbitrary, { maxLength: 4 }),
  tasks: fc.array(taskArbitrary, { maxLength: 3 }),
  trashedRowIndexes: fc.array(fc.nat(15), { maxLength: 3 }),
});

type Generated<Source> = Source extends fc.Arbitrary<infer Value> ? Value : never;

async function addAttachment(
  { database, attachBytes }: BackupDevice,
  pageId: string,
  { bytes, ...fields }: Generated<typeof attachmentArbitrary>,
) {
  const id = await attachBytes(bytes, { ...fields, pageId });
  if (fields.kind !== 'sketch') return id;
  const photoFields = { ...fields, pageId, kind: 'photo', ownerAttachmentId: id } as const;
  const attachmentId = await attachBytes(
    bytes.map((byte) => byte + 1),
    photoFields,
  );
  const columns = serializeSketchDoc({
    strokes: [{ tool: 'pen', colour: '#111827', width: 4, points: [[bytes.length, 2]] }],
    images: [{ attachmentId, x: 0, y: 0, scale: 1, aspectRatio: 1 }],
    labels: [{ id: 'label', text: fields.name, x: 0, y: 0, colour: '#111827', fontSize: 40 }],
  });
  await database.runTransaction((transaction) =>
    insertRow(transaction, 'sketchDoc', { id, ...columns }),
  );
  return id;
}

async function addTab(device: BackupDevice, tab: Generated<typeof tabArbitrary>) {
  const { database } = device;
  const tabId = await createTab(database, { name: tab.name, colour: '#2563eb' });
  const rows: RowReference[] = [{ entity: 'tab', id: tabId }];
  let pageId: string | null = null;
  for (const { date, title, lines, attachments } of tab.pages) {
    const content = { title, ...serializeBody(lines.map(buildParagraph)) };
    pageId = await createPage(database, { tabId, date, content });
    rows.push({ entity: 'page', id: pageId });
    for (const attachment of attachments) {
      rows.push({ entity: 'attachment', id: await addAttachment(device, pageId, attachment) });
    }
  }
  for (const { due, completionCount, ...fields } of tab.tasks) {
    let id = await createTask(database, { ...fields, ...due, tabId, pageId });
    rows.push({ entity: 'task', id });
    for (let index = 0; index < completionCount; index += 1) {
      await completeTask(database, id);
      id = computeSuccessorId(id);
    }
  }
  for (const row of tab.trashedRowIndexes.flatMap((index) => rows[index] ?? [])) {
    await moveToTrash(database, row);
  }
}

/** Returns every column and file. Ids become their order of appearance, so links still compare. */
async function describeContent({ database, readBytes }: BackupDevice) {
  const content: Record<string, unknown>[] = [];
  for (const { table } of Object.values(ENTITY_DEFINITIONS)) {
    const rows = await database.query<{ id: string; deletedAt?: string; localUri?: string }>(
      `SELECT * FROM ${table} ORDER BY rowid`,
    );
    for (const { localUri, deletedAt, ...row } of rows) {
      content.push({
        ...row,
        isTrashed: Boolean(deletedAt),
        successorId: table === 'tasks' ? computeSuccessorId(row.id) : null,
        fileHex: localUri && Buffer.from(await readBytes(localUri)).toString('hex'),
      });
    }
  }
  const json = JSON.stringify(content, null, 1);
  const idPattern = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;
  const ids = [...new Set(json.match(idPattern))];
  return json.replace(idPattern, (id) => `id ${ids.indexOf(id)}`);
}

test('export then restore keeps all content, links and bytes', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(tabArbitrary, { maxLength: 3 }), async (tabs) => {
      const source = createTemporaryDevice(await openDatabase(createFakeServices()));
      const destination = createTemporaryDevice(await openDatabase(createFakeServices()));
      for (const tab of tabs) await addTab(source, tab);
      await destination.restoreZip((await source.exportZip()).zip);
      expect(await describeContent(destination)).toBe(await describeContent(source));
    }),
    { seed: 20270108, numRuns: 40 },
  );
});
