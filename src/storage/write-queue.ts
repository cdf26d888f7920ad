import type { Clock } from '../services/clock';

export const WRITE_RETRY_INTERVAL_MS = 5_000;

/** A write is retried until it succeeds, so it must be idempotent. */
export type Write = () => Promise<void>;

interface Scope {
  writes: Write[];
  activeFlush: Promise<void> | null;
  hasFailed: boolean;
}

/**
 * Runs writes in order within a scope, such as one session or one settings
 * key, and keeps them while storage is failing. Scopes do not block each other.
 */
export class WriteQueue {
  private readonly scopes = new Map<string, Scope>();
  private hasReportedFailure = false;
  private isRetryScheduled = false;

  constructor(
    private readonly clock: Clock,
    private readonly onFailureChanged: (hasFailed: boolean) => void,
    private readonly onError: (error: unknown) => void,
  ) {}

  enqueueWrite(scopeName: string, write: Write): void {
    const scope = this.scopes.get(scopeName) ?? {
      writes: [],
      activeFlush: null,
      hasFailed: false,
    };
    this.scopes.set(scopeName, scope);
    scope.writes.push(write);
    this.flushScope(scopeName, scope);
  }

  /** Attempts every pending write once. Never rejects. */
  async flushWrites(): Promise<void> {
    await Promise.all(
      [...this.scopes].map(([name, scope]) => this.flushScope(name, scope)),
    );
  }

  /** Drops the pending writes of one scope. A write in progress still completes first. */
  cancelWrites(scopeName: string): void {
    const scope = this.scopes.get(scopeName);
    if (scope !== undefined) {
      scope.writes = [];
      this.flushScope(scopeName, scope);
    }
  }

  /** Drops every pending write and waits for those in progress. */
  async cancelAllWrites(): Promise<void> {
    this.scopes.forEach((_scope, scopeName) => this.cancelWrites(scopeName));
    await this.flushWrites();
  }

  private flushScope(scopeName: string, scope: Scope): Promise<void> {
    // Starting in a microtask assigns activeFlush before runWrites can clear it.
    scope.activeFlush ??= Promise.resolve().then(() =>
      this.runWrites(scopeName, scope),
    );
    return scope.activeFlush;
  }

  private async runWrites(scopeName: string, scope: Scope): Promise<void> {
    try {
      while (scope.writes.length > 0) {
        // cancelWrites replaces the array, so a late completion cannot remove a newer write.
        const { writes } = scope;
        await writes[0]();
        writes.shift();
      }
      this.scopes.delete(scopeName);
    } catch (error) {
      if (!scope.hasFailed) {
        this.onError(error);
      }
      scope.hasFailed = true;
      this.scheduleRetry();
    }
    scope.activeFlush = null;
    this.reportFailureChange();
  }

  private scheduleRetry(): void {
    if (this.isRetryScheduled) {
      return;
    }
    this.isRetryScheduled = true;
    this.clock.setTimeout(() => {
      this.isRetryScheduled = false;
      this.flushWrites();
    }, WRITE_RETRY_INTERVAL_MS);
  }

  private reportFailureChange(): void {
    const hasFailed = [...this.scopes.values()].some(scope => scope.hasFailed);
    if (hasFailed !== this.hasReportedFailure) {
      this.hasReportedFailure = hasFailed;
      this.onFailureChanged(hasFailed);
    }
  }
}
