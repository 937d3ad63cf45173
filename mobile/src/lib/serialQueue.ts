export type SerialQueue = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/** Returns a function that starts each operation after the previous one has settled. */
export function createSerialQueue(): SerialQueue {
  let queueTail: Promise<unknown> = Promise.resolve();
  return (operation) => {
    const result = queueTail.then(operation);
    queueTail = result.catch(() => undefined);
    return result;
  };
}
