export interface Timer {
  /** Replaces the pending timeout, if there is one. */
  start: (delayMs: number) => void;
  cancel: () => void;
  isPending: () => boolean;
}

export function createTimer(onTimeout: () => void): Timer {
  let handle: ReturnType<typeof setTimeout> | undefined;

  function cancel(): void {
    clearTimeout(handle);
    handle = undefined;
  }

  return {
    start(delayMs) {
      cancel();
      handle = setTimeout(() => {
        handle = undefined;
        onTimeout();
      }, delayMs);
    },
    cancel,
    isPending: () => handle !== undefined,
  };
}
