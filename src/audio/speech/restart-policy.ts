/** A task that ends sooner without text counts toward the throttle. */
const SHORT_TASK_MS = 1_000;
const MAX_IMMEDIATE_RESTART_COUNT = 6;
const THROTTLED_DELAY_MS = 1_000;
/** Together these stay inside the 20 s of audio that the platform keeps. */
const BUSY_DELAY_MS = 300;
const MAX_BUSY_RETRY_COUNT = 10;

/** Spaces out the tasks of one session, so that a service that ends each at once causes no hot loop. */
export class RestartPolicy {
  private shortTaskCount = 0;
  private busyRetryCount = 0;

  recordRecognizedText(): void {
    this.shortTaskCount = 0;
    this.busyRetryCount = 0;
  }

  /** Records a task that ended normally, and returns the delay before the next. */
  recordTaskEnd(taskDurationMs: number): number {
    this.busyRetryCount = 0;
    this.shortTaskCount =
      taskDurationMs < SHORT_TASK_MS ? this.shortTaskCount + 1 : 0;
    return this.shortTaskCount > MAX_IMMEDIATE_RESTART_COUNT
      ? THROTTLED_DELAY_MS
      : 0;
  }

  /** Records a busy service, and returns the retry delay, or undefined once the retries are used up. */
  recordBusyError(): number | undefined {
    this.busyRetryCount++;
    return this.busyRetryCount > MAX_BUSY_RETRY_COUNT
      ? undefined
      : BUSY_DELAY_MS;
  }
}
