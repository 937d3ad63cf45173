import fc from 'fast-check';
import { getFuzzParameters } from '../../../test/fuzz';
import { createSearchNotebook } from '../../../test/searchNotebook';
import type { Database } from '../../db/database';
import {
  ENTITY_DEFINITIONS,
  type AttachmentRow,
  type PageRow,
  type TabRow,
  type TaskRow,
} from '../../db/entities';
import { updateRow } from '../../db/writeRow';
import { moveToTrash, purgeTrashItems, restoreFromTrash } from '../trash/trashRepository';

const WORDS = ['budget', 'Jahresbudget', 'Résumé', 'resume', '预算', '算', '50%', '"q"', 'a'];
const TERMS = [...WORDS, 'BUD', 'sume', 'et', '预', '%', 'missing'];

const buildPhraseArbitrary = (words: string[], maxLength: number) =>
  fc.array(fc.constantFrom(...words), { minLength: 1, maxLength }).map((parts) => parts.join(' '));

const stepArbitrary = fc.record({
  action: fc.constantFrom('create', 'create', 'edit', 'move', 'delete', 'restore', 'purge'),
  entity: fc.constantFrom('page', 'page', 'task', 'attachment', 'tab'),
  rowIndex: fc.nat(),
  parentIndex: fc.nat(),
  text: buildPhraseArbitrary(WORDS, 5),
  date: fc.constantFrom('1969-12-31', '2026-12-31', '2027-01-01', '2027-01-08'),
  runsIndexer: fc.boolean(),
  query: buildPhraseArbitrary(TERMS, 2),
  filtersByTab: fc.boolean(),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Notebook = Awaited<ReturnType<typeof createSearchNotebook>>;

async function pickId(database: Database, entity: Step['entity'], index: number) {
  const { table } = ENTITY_DEFINITIONS[entity];
  const rows = await database.query<{ id: string }>(`SELECT id FROM ${table} ORDER BY rowid`);
  return rows[index % rows.length]?.id ?? null;
}

async function applyStep(
  notebook: Notebook,
  { action, entity, rowIndex, parentIndex, text, date }: Step,
) {
  const { database } = notebook;
  const id = await pickId(database, entity, rowIndex);
  const tabId = (await pickId(database, 'tab', parentIndex)) ?? (await notebook.addTab('Tab'));
  const pageId =
    (await pickId(database, 'page', parentIndex)) ?? (await notebook.addPage({ tabId }));
  const dueAt = `${date}T00:00:00.000Z`;
  const { create, ...changes } = {
    tab: {
      create: () => notebook.addTab('Tab'),
      edit: { name: 'Renamed' },
      move: { sortOrder: 1 },
    },
    page: {
      create: () => notebook.addPage({ tabId, date, text }),
      edit: { plainText: text },
      move: { tabId, date },
    },
    task: {
      create: () => notebook.addTask({ tabId, title: text, dueAt, allDay: 1 }),
      edit: { title: text },
      move: { tabId, dueAt },
    },
    attachment: {
      create: () => notebook.addAttachment({ pageId, name: text }),
      edit: { name: text },
      move: { pageId },
    },
  }[entity];

  if (action === 'create' || id === null) {
    await create();
  } else if (action === 'edit' || action === 'move') {
    const fields: object = changes[action];
    await database.runTransaction((transaction) => updateRow(transaction, entity, id, fields));
  } else if (action === 'restore') {
    await restoreFromTrash(database, { entity, id });
  } else {
    await moveToTrash(database, { entity, id });
    if (action === 'purge') await purgeTrashItems(database, [{ entity, id }]);
  }
}

const foldText = (text: string) => text.toLowerCase().replaceAll('é', 'e');

/** Filters the base tables in JavaScript. It shares no code with the search. */
async function searchByReference(database: Database, query: string, filterTabId: string | null) {
  const listRows = <Row>(table: string) =>
    database.query<Row>(`SELECT * FROM ${table} WHERE deletedAt IS NULL`);
  const tabIds = (await listRows<TabRow>('tabs')).map(({ id }) => id);
  const pages = await listRows<PageRow>('pages');
  const tasks = await listRows<TaskRow>('tasks');
  const attachments = await listRows<AttachmentRow>('attachments');
  const terms = foldText(query).split(' ');
  return [
    ...pages.map((page) => ({ ...page, text: `${page.title} ${page.plainText}` })),
    ...tasks.map((task) => ({ ...task, text: task.title, date: task.dueAt?.slice(0, 10) })),
    ...attachments.flatMap(({ id, pageId, name }) =>
      pages.filter((page) => page.id === pageId).map((page) => ({ ...page, id, text: name })),
    ),
  ]
    .filter(({ tabId }) => tabIds.includes(tabId) && tabId === (filterTabId ?? tabId))
    .filter(({ text }) => terms.every((term) => foldText(text).includes(term)));
}

const formatMatch = (match: { id: string; tabId: string; date: string | undefined }) =>
  [match.date, match.tabId, match.id].join(' ');

test('search equals a reference search after random edits, moves, deletes and restores', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 1, maxLength: 80, size: 'max' });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const notebook = await createSearchNotebook();
    for (const step of steps) {
      await applyStep(notebook, step);
      if (step.runsIndexer) await notebook.indexEntries();
      const tabId = step.filtersByTab
        ? await pickId(notebook.database, 'tab', step.parentIndex)
        : null;
      const results = await notebook.listResults(step.query, tabId);
      const expected = await searchByReference(notebook.database, step.query, tabId);
      expect(results.map(formatMatch).sort()).toEqual(expected.map(formatMatch).sort());
      expect(results.map(({ date }) => date).reverse()).toEqual(
        expected.map(({ date }) => date).sort(),
      );
    }
  });
  await fc.assert(property, getFuzzParameters(50));
}, 120_000);
