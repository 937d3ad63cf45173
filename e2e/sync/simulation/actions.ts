import { millisecondsInDay } from 'date-fns/constants';
import type { Random } from '../../../bench/notebook/random';
import type { VerifyResponse } from '../../../mobile/src/api/generated/schema';
import type { Database } from '../../../mobile/src/db/database';
import type { RowReference } from '../../../mobile/src/db/entities';
import { movePage, savePageContent } from '../../../mobile/src/features/pages/pagesRepository';
import { reorderTab, updateTab } from '../../../mobile/src/features/tabs/tabsRepository';
import {
  completeTask,
  deleteTask,
  reopenTask,
  updateTask,
} from '../../../mobile/src/features/tasks/tasksRepository';
import {
  listTrashItems,
  moveToTrash,
  purgeTrashItems,
  restoreFromTrash,
} from '../../../mobile/src/features/trash/trashRepository';
import { addDailyTask, addPage, addSketch, addTab } from '../support/edits';
import type { TestDevice } from '../support/TestDevice';
import type { History } from './History';
import type { SimulatedEditor } from './SimulatedEditor';
import type { SimulatedLink } from './SimulatedLink';

const LOSS_PROBABILITY = 0.1;

/** One device, with what it shares with the others of its seed. */
export interface Actor {
  device: TestDevice;
  database: Database;
  editor: SimulatedEditor;
  link: SimulatedLink;
  clock: { skewMs: number };
  history: History;
  random: Random;
  session: VerifyResponse;
  /** Returns text that no other call of this seed returns, and that is no prefix of any. */
  generateWord: () => string;
}

type Action = (actor: Actor) => unknown;
type LiveView = 'liveTabs' | 'livePages' | 'liveTasks' | 'liveAttachments';

/** Makes an action on a random row of `view`. It does nothing if there is none. */
function buildRowAction(view: LiveView, run: (actor: Actor, id: string) => unknown): Action {
  return async (actor) => {
    // The order must not depend on the ids, because the server draws its own at random.
    const rows = await actor.database.query<{ id: string }>(
      `SELECT id FROM ${view} ORDER BY updatedAt`,
    );
    if (rows.length > 0) await run(actor, actor.random.drawItem(rows).id);
  };
}

function buildTrashItemAction(run: (actor: Actor, item: RowReference) => unknown): Action {
  return async (actor) => {
    const items = await listTrashItems(actor.database);
    if (items.length > 0) await run(actor, actor.random.drawItem(items));
  };
}

function buildDeleteAction(view: LiveView, entity: RowReference['entity']): Action {
  return buildRowAction(view, async ({ database, editor }, id) => {
    await editor.close();
    await moveToTrash(database, { entity, id });
  });
}

const openPage = buildRowAction('livePages', ({ editor }, id) => editor.open(id));

async function typeWord(actor: Actor) {
  if (!actor.editor.isOpen()) await openPage(actor);
  actor.editor.type(actor.generateWord());
  if (actor.random.drawFraction() < 0.7) await actor.editor.save();
}

async function advanceSync({ device, editor, link, random, session }: Actor) {
  if (device.account.state.get().status === 'offlineOnly') {
    if (random.drawFraction() < 0.3) await device.signIn(session);
    return;
  }
  for (let stepCount = 1 + random.drawInteger(5); stepCount > 0; stepCount -= 1) {
    await link.advance(random.drawFraction() < LOSS_PROBABILITY);
    await editor.handlePull();
  }
}

async function restartApp({ device, editor, link }: Actor) {
  await link.abortCycle();
  editor.discard();
  await device.restart();
}

async function purgeItem({ database, editor, history }: Actor, item: RowReference) {
  await editor.close();
  history.purgedBodies.push(
    ...(await database.query<{ id: string; plainText: string }>(
      'SELECT id, plainText FROM pages WHERE ?1 IN (id, tabId)',
      [item.id],
    )),
  );
  await purgeTrashItems(database, [item]);
}

function changeConnection({ link, random }: Actor) {
  link.isOffline = !link.isOffline && random.drawFraction() < 0.4;
  link.batchLimit = random.drawItem([2, 500, 500]);
}

function skewClock({ clock, random }: Actor) {
  clock.skewMs = random.drawItem([-millisecondsInDay, -5000, 0, 5000, millisecondsInDay]);
}

/** Each action with its relative frequency. */
const ACTIONS = {
  advanceSync: [36, advanceSync],
  typeWord: [20, typeWord],
  openPage: [4, openPage],
  restartApp: [2, restartApp],
  changeConnection: [4, changeConnection],
  skewClock: [3, skewClock],
  addTab: [2, ({ database, generateWord }) => addTab(database, generateWord())],
  renameTab: [
    1,
    buildRowAction('liveTabs', ({ database, generateWord }, id) =>
      updateTab(database, { id, name: generateWord(), colour: '#047857' }),
    ),
  ],
  reorderTab: [
    1,
    buildRowAction('liveTabs', ({ database }, id) => reorderTab(database, { id, toIndex: 0 })),
  ],
  addPage: [
    3,
    buildRowAction('liveTabs', async ({ database, generateWord, history }, tabId) => {
      const plainText = generateWord();
      history.savedBodies.push({ id: await addPage(database, tabId, plainText), plainText });
    }),
  ],
  renamePage: [
    1,
    buildRowAction('livePages', ({ database, generateWord }, id) =>
      savePageContent(database, id, { title: generateWord() }),
    ),
  ],
  movePage: [
    3,
    buildRowAction('livePages', (actor, id) =>
      buildRowAction('liveTabs', ({ database, random }, tabId) =>
        movePage(database, { id, tabId, date: `2027-01-1${random.drawInteger(3)}` }),
      )(actor),
    ),
  ],
  addSketch: [1, buildRowAction('livePages', ({ database }, id) => addSketch(database, id))],
  addTask: [
    1,
    buildRowAction('liveTabs', ({ database, generateWord }, tabId) =>
      addDailyTask(database, tabId, generateWord()),
    ),
  ],
  editTask: [
    1,
    buildRowAction('liveTasks', ({ database, generateWord }, id) =>
      updateTask(database, { id, notes: generateWord() }),
    ),
  ],
  completeTask: [4, buildRowAction('liveTasks', ({ database }, id) => completeTask(database, id))],
  reopenTask: [1, buildRowAction('liveTasks', ({ database }, id) => reopenTask(database, id))],
  deleteTask: [
    1,
    buildRowAction('liveTasks', ({ database, random }, id) =>
      deleteTask(database, { id, scope: random.drawItem(['occurrence', 'series'] as const) }),
    ),
  ],
  trashTab: [1, buildDeleteAction('liveTabs', 'tab')],
  trashPage: [3, buildDeleteAction('livePages', 'page')],
  trashAttachment: [1, buildDeleteAction('liveAttachments', 'attachment')],
  restoreItem: [2, buildTrashItemAction(({ database }, item) => restoreFromTrash(database, item))],
  purgeItem: [6, buildTrashItemAction(purgeItem)],
} satisfies Record<string, [weight: number, action: Action]>;

type ActionName = keyof typeof ACTIONS;

const WEIGHTED_NAMES = (Object.keys(ACTIONS) as ActionName[]).flatMap((name) =>
  Array<ActionName>(ACTIONS[name][0]).fill(name),
);

export async function runAction(actor: Actor, name = actor.random.drawItem(WEIGHTED_NAMES)) {
  const [, action] = ACTIONS[name];
  await action(actor);
}
