// A child process of run.ts. It runs its share of the seeds, and prints their results as JSON.
import { signIn, type StackUrls } from '../../../dev/server/signIn';
import { runSeed, type SeedCounts } from './runSeed';

/** Each seed has its own account, so seeds that run at once do not affect each other. */
const CONCURRENT_SEED_COUNT = 5;

export interface WorkerJob extends StackUrls {
  seeds: number[];
}

export interface SeedResult {
  seed: number;
  counts?: SeedCounts;
  failure?: string;
}

async function runJob({ seeds, ...urls }: WorkerJob) {
  const remainingSeeds = seeds.values();
  const results: SeedResult[] = [];

  async function runRemainingSeeds() {
    for (const seed of remainingSeeds) {
      try {
        const session = await signIn(urls, `seed${seed}@daybinder.test`);
        results.push({ seed, counts: await runSeed(urls.apiUrl, session, seed) });
      } catch (error) {
        results.push({ seed, failure: String(error) });
      }
    }
  }

  await Promise.all(Array.from({ length: CONCURRENT_SEED_COUNT }, runRemainingSeeds));
  console.log(JSON.stringify(results));
}

void runJob(JSON.parse(process.argv[2] ?? '') as WorkerJob);
