import type { MonotonicClock } from '../../device/monotonicClock';

/** The minimum timeout while one of the app's own system dialogs is open. */
const SYSTEM_DIALOG_TIMEOUT_SEC = 120;
/** Android's share and print calls resolve just before their dialog opens. */
const DIALOG_OPENING_MS = 1000;

/** Decides whether the app has been in the background for long enough to lock. */
export class BackgroundTimeout {
  private deadlineMs: number | null = null;
  private startCount = 0;
  private openDialogCount = 0;
  private dialogExpectedUntilMs = 0;

  constructor(private readonly clock: MonotonicClock) {}

  /** A timeout that is already running keeps its deadline. */
  start(timeoutSec: number): void {
    const nowMs = this.clock.getElapsedMs();
    const isDialogOpen = this.openDialogCount > 0 || nowMs < this.dialogExpectedUntilMs;
    const minTimeoutSec = isDialogOpen ? SYSTEM_DIALOG_TIMEOUT_SEC : 0;
    this.deadlineMs ??= nowMs + Math.max(timeoutSec, minTimeoutSec) * 1000;
    this.startCount += 1;
  }

  /** Moves the deadline to `timeoutSec` from now. Has no effect unless the timeout is running. */
  restart(timeoutSec: number): void {
    if (this.deadlineMs !== null) this.deadlineMs = this.clock.getElapsedMs() + timeoutSec * 1000;
  }

  cancel(): void {
    this.deadlineMs = null;
  }

  hasExpired(): boolean {
    return this.deadlineMs !== null && this.clock.getElapsedMs() >= this.deadlineMs;
  }

  async runSystemDialog<Result>(openDialog: () => Promise<Result>): Promise<Result> {
    const previousStartCount = this.startCount;
    this.openDialogCount += 1;
    try {
      return await openDialog();
    } finally {
      this.openDialogCount -= 1;
      const hasLeftForeground = this.startCount > previousStartCount;
      if (!hasLeftForeground)
        this.dialogExpectedUntilMs = this.clock.getElapsedMs() + DIALOG_OPENING_MS;
    }
  }
}
