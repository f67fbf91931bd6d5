const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;

/**
 * Runs `task` on request, never concurrently. A request during a run causes one more run, and a
 * failure is retried with exponential backoff and jitter.
 */
export class RetryingTask {
  private activeRun?: Promise<void>;
  private isRequested = false;
  private isStopped = false;
  private failureCount = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly task: () => Promise<void>) {}

  /** Resolves when the task has succeeded or a retry is scheduled; it never rejects. */
  requestRun(): Promise<void> {
    clearTimeout(this.retryTimer);
    if (this.isStopped) return Promise.resolve();
    this.isRequested = true;
    this.activeRun ??= this.runWhileRequested();
    return this.activeRun;
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async runWhileRequested(): Promise<void> {
    while (this.isRequested && !this.isStopped) {
      this.isRequested = false;
      this.failureCount = await this.task().then(
        () => 0,
        () => this.failureCount + 1,
      );
    }
    this.activeRun = undefined;
    if (this.failureCount > 0 && !this.isStopped) {
      const backoffMs = Math.min(MAX_BACKOFF_MS, INITIAL_BACKOFF_MS * 2 ** (this.failureCount - 1));
      this.retryTimer = setTimeout(
        () => void this.requestRun(),
        backoffMs * (0.5 + Math.random() / 2),
      );
    }
  }
}
