/** The server's limit for a push and for a pull. */
const MAX_BATCH_SIZE = 500;

export interface BatchSize {
  get: () => number;
  /** `failedSize` is the size of the batch that timed out or was too large. */
  halve: (failedSize: number) => void;
  /** Undoes one halving. */
  double: () => void;
}

export function createBatchSize(): BatchSize {
  let size = MAX_BATCH_SIZE;
  return {
    get: () => size,
    halve(failedSize) {
      size = Math.ceil(failedSize / 2);
    },
    double() {
      size = Math.min(size * 2, MAX_BATCH_SIZE);
    },
  };
}
