import { stubRequests } from '../../test/account';
import { runWithFaultAtEachStep } from '../../test/faults/runWithFaults';
import {
  prepareAttachment,
  prepareMigration,
  preparePull,
  preparePurge,
  prepareRestore,
  prepareSave,
  prepareSignOut,
} from '../../test/faults/scenarios';

beforeEach(() => void stubRequests());

describe.each([
  ['a save', prepareSave],
  ['attaching a file', prepareAttachment],
  ['emptying Trash', preparePurge],
  ['a pull', preparePull],
  ['a restore', prepareRestore],
  ['a sign-out', prepareSignOut],
])('%s', (_, scenario) => {
  test('leaves the state from before or after when killed at any step', async () => {
    const results = await runWithFaultAtEachStep(scenario, 'kill');
    expect([...new Set(results.map(({ state }) => state))]).toEqual(['before', 'after']);
  });

  test('fails with no change, or completes, when the disk fills at any write', async () => {
    expect(await runWithFaultAtEachStep(scenario, 'diskFull')).toEqual([
      { outcome: 'rejected', state: 'before' },
      { outcome: 'resolved', state: 'after' },
    ]);
  });
});

test.each([
  ['kill', 'killed'],
  ['diskFull', 'rejected'],
] as const)(
  'the next launch completes a migration after a %s at any step',
  async (fault, outcome) => {
    expect(await runWithFaultAtEachStep(prepareMigration, fault)).toEqual([
      { outcome, state: 'after' },
      { outcome: 'resolved', state: 'after' },
    ]);
  },
);
