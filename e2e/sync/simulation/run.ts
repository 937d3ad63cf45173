// npm run simulate -- [--seeds COUNT] [--first-seed INTEGER]
import { execFile } from 'node:child_process';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs, promisify } from 'node:util';
import { startServerStack } from '../../../dev/server/startServerStack';
import type { SeedResult, WorkerJob } from './worker';

const WORKER_ARGUMENTS = ['--import', 'tsx', path.join(__dirname, 'worker.ts')];
const MIN_SEEDS_PER_WORKER = 20;

function parsePositiveInteger(optionName: string, value: string) {
  if (/^[1-9]\d{0,8}$/.test(value)) return Number(value);
  throw new Error(`--${optionName} must be a positive integer, got ${value}`);
}

async function runWorker(job: WorkerJob) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [...WORKER_ARGUMENTS, JSON.stringify(job)],
    { maxBuffer: Infinity },
  );
  return JSON.parse(stdout) as SeedResult[];
}

function reportResults(results: SeedResult[]) {
  const totals = new Map<string, number>();
  for (const [name, count] of results.flatMap(({ counts }) =>
    counts ? Object.entries(counts) : [],
  )) {
    totals.set(name, (totals.get(name) ?? 0) + count);
  }
  const failures = results.flatMap(({ seed, failure }) =>
    failure ? `seed ${seed}: ${failure}` : [],
  );
  for (const failure of failures) console.error(failure);
  const totalsText = [...totals].map(([name, count]) => `${count} ${name}`).join(', ');
  console.log(
    `${results.length - failures.length} of ${results.length} seeds passed. ${totalsText}`,
  );
  if (failures.length > 0) process.exitCode = 1;
}

async function runSimulation() {
  const { values } = parseArgs({
    options: {
      seeds: { type: 'string', default: '40' },
      'first-seed': { type: 'string', default: '1' },
    },
  });
  const seedCount = parsePositiveInteger('seeds', values.seeds);
  const firstSeed = parsePositiveInteger('first-seed', values['first-seed']);
  const seeds = Array.from({ length: seedCount }, (_, index) => firstSeed + index);
  const workerCount = Math.min(availableParallelism(), Math.ceil(seedCount / MIN_SEEDS_PER_WORKER));

  const { apiUrl, inboxUrl, stop } = await startServerStack();
  try {
    const workers = Array.from({ length: workerCount }, (_, index) =>
      runWorker({ apiUrl, inboxUrl, seeds: seeds.filter((seed) => seed % workerCount === index) }),
    );
    reportResults((await Promise.all(workers)).flat());
  } finally {
    await stop();
  }
}

runSimulation().catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
