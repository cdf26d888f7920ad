import type { CancelTimeout, Clock } from '../../src/services/clock';

const DEFAULT_START_EPOCH_MS = Date.UTC(2026, 2, 12, 10);

/**
 * Microtask turns allowed for promise chains around each timer. A macrotask
 * would settle chains of any length, but is too slow for simulated hours and
 * never runs under Jest's fake timers.
 */
const SETTLE_TURN_COUNT = 100;

interface Timer {
  dueMs: number;
  callback: () => void;
}

let activityCount = 0;

/** Extends the present wait for promises. A database calls it, because its chains have any length. */
export function reportActivity(): void {
  activityCount += 1;
}

/** A chain of `then` calls is several times faster than Babel's `await` in a loop. */
function settlePromises(): Promise<void> {
  const initialActivityCount = activityCount;
  let promise = Promise.resolve();
  for (let turn = 0; turn < SETTLE_TURN_COUNT; turn++) {
    promise = promise.then();
  }
  return promise.then(() =>
    activityCount === initialActivityCount ? undefined : settlePromises(),
  );
}

/** A clock that moves only when it is advanced. */
export class FakeClock implements Clock {
  private nowMs = 0;
  /** Sorted by due time, then by creation order. */
  private timers: Timer[] = [];

  constructor(private readonly startEpochMs = DEFAULT_START_EPOCH_MS) {}

  getEpochMs(): number {
    return this.startEpochMs + this.nowMs;
  }

  getMonotonicMs(): number {
    return this.nowMs;
  }

  setTimeout(callback: () => void, delayMs: number): CancelTimeout {
    const timer = { dueMs: this.nowMs + Math.max(0, delayMs), callback };
    this.timers.push(timer);
    this.timers.sort((first, second) => first.dueMs - second.dueMs);
    return () => {
      this.timers = this.timers.filter(other => other !== timer);
    };
  }

  advanceMs(durationMs: number): void {
    const endMs = this.nowMs + durationMs;
    while (this.hasTimerDueBy(endMs)) {
      this.fireNextTimer();
    }
    this.nowMs = Math.max(this.nowMs, endMs);
  }

  /** Like `advanceMs`, but promise chains settle before and after each timer. */
  async advanceMsAsync(durationMs: number): Promise<void> {
    const endMs = this.nowMs + durationMs;
    await settlePromises();
    while (this.hasTimerDueBy(endMs)) {
      this.fireNextTimer();
      await settlePromises();
    }
    this.nowMs = Math.max(this.nowMs, endMs);
  }

  private hasTimerDueBy(timeMs: number): boolean {
    return this.timers.length > 0 && this.timers[0].dueMs <= timeMs;
  }

  private fireNextTimer(): void {
    const [timer] = this.timers.splice(0, 1);
    this.nowMs = timer.dueMs;
    timer.callback();
  }
}
