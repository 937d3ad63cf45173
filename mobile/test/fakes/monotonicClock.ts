const INITIAL_ELAPSED_MS = 3_600_000;

export function createFakeMonotonicClock() {
  let elapsedMs = INITIAL_ELAPSED_MS;
  return {
    getElapsedMs: () => elapsedMs,
    advanceSeconds(seconds: number) {
      elapsedMs += seconds * 1000;
    },
    rebootDevice() {
      elapsedMs = 0;
    },
  };
}
