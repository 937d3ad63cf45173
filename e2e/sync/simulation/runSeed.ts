import assert from 'node:assert/strict';
import { createRandom } from '../../../bench/notebook/random';
import type { Change, VerifyResponse } from '../../../mobile/src/api/generated/schema';
import { assertConvergence, listServerChanges } from '../support/convergence';
import { TestDevice } from '../support/TestDevice';
import { runAction, type Actor } from './actions';
import { History } from './History';
import { SimulatedEditor } from './SimulatedEditor';
import { SimulatedLink } from './SimulatedLink';

const STEP_COUNT = 100;
const STEP_DURATION_MS = 1000;

export type SeedCounts = Record<
  'saves' | 'lost messages' | 'Conflict copies' | 'purged rows',
  number
>;

/** Runs one schedule on the empty account of `session`. Rejects if an invariant fails. */
export async function runSeed(
  serverUrl: string,
  session: VerifyResponse,
  seed: number,
): Promise<SeedCounts> {
  const random = createRandom(seed);
  const history = new History();
  let nowMs = Date.parse('2027-01-08T09:00:00Z');
  let wordCount = 0;
  const generateWord = () => `w${(wordCount += 1)};`;

  async function createActor(): Promise<Actor> {
    const clock = { skewMs: 0, getNow: (): Date => new Date(nowMs + clock.skewMs) };
    const device = await TestDevice.open(serverUrl, { clock, generateId: random.drawUuid });
    const editor = new SimulatedEditor(device, history);
    const link = new SimulatedLink(device, history);
    return {
      device,
      database: device.database,
      editor,
      link,
      clock,
      history,
      random,
      session,
      generateWord,
    };
  }

  // The third device starts with no account, and signs in at a random step.
  const actors = [await createActor(), await createActor(), await createActor()] as const;
  try {
    for (const name of ['addTab', 'addPage', 'addPage', 'addTask'] as const) {
      nowMs += STEP_DURATION_MS;
      await runAction(actors[0], name);
    }
    await runCompleteCycles(actors.slice(0, 2));

    for (let step = 0; step < STEP_COUNT; step += 1) {
      nowMs += STEP_DURATION_MS;
      await runAction(random.drawItem(actors));
    }
    await runCompleteCycles([...actors, ...actors.slice(0, 2)]);

    const changes = await listServerChanges(serverUrl, session.token);
    const pages = changes.flatMap((change) => (change.entity === 'page' ? (change.row ?? []) : []));
    history.recordPull(changes);
    history.assertNoLostText(pages);
    history.assertNoFalseConflicts(pages);
    assertNoDuplicateOccurrences(changes);
    for (const { database } of actors) await assertConvergence(database, changes);
    return {
      saves: history.savedBodies.length,
      'lost messages': history.lostMessageCount,
      'Conflict copies': pages.filter(({ conflictOfPageId }) => conflictOfPageId).length,
      'purged rows': history.tombstoneKeys.size,
    };
  } finally {
    for (const { database } of actors) await database.close();
  }
}

/** Gives each actor one complete cycle over a reliable connection. */
async function runCompleteCycles(actors: Actor[]) {
  for (const { device, editor, link, session } of actors) {
    await link.abortCycle();
    await editor.close();
    await device.signIn(session);
    await device.sync();
  }
}

function assertNoDuplicateOccurrences(changes: Change[]) {
  const occurrences = changes.flatMap((change) =>
    change.entity === 'task' && change.row
      ? JSON.stringify([change.row.seriesId, change.row.dueAt])
      : [],
  );
  assert.equal(
    new Set(occurrences).size,
    occurrences.length,
    'duplicate task: a series has two occurrences on one date',
  );
}
