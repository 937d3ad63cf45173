import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;
const TIMEOUT_MS = 60_000;

/** Calls `readValue` until it returns a value. `description` names that value in the timeout error. */
export async function pollUntilDefined<Value>(
  description: string,
  readValue: () => Promise<Value | undefined>,
): Promise<Value> {
  const deadline = performance.now() + TIMEOUT_MS;
  while (performance.now() < deadline) {
    const value = await readValue();
    if (value !== undefined) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`timed out after ${TIMEOUT_MS} ms waiting for ${description}`);
}
