import type { Clock } from '../../services/clock';
import type { ModelRunner } from '../model-runner';

const RETRY_INTERVAL_MS = 5_000;
const INFERENCE_TIMEOUT_MS = 10_000;

type ModelStatus = 'ready' | 'failed';

/** Admits one model call at a time, spaces out retries, and reports whether the model works. */
export class ModelSupervisor {
  private status?: ModelStatus;
  private isBusy = false;
  private retryTimeMs = -Infinity;

  constructor(
    private readonly runner: ModelRunner,
    private readonly clock: Clock,
    private readonly onStatusChanged: (status: ModelStatus) => void,
  ) {}

  isAvailable(): boolean {
    return !this.isBusy && this.clock.getMonotonicMs() >= this.retryTimeMs;
  }

  async loadModel(): Promise<void> {
    await this.superviseCall(() => this.runner.loadModel());
  }

  /** Resolves to undefined on failure. It also retries a failed load. */
  runModel(input: Float32Array): Promise<Float32Array | undefined> {
    return this.superviseCall(() => this.runner.runModel(input));
  }

  private async superviseCall<Result>(
    call: () => Promise<Result>,
  ): Promise<Result | undefined> {
    this.isBusy = true;
    const cancelTimeout = this.clock.setTimeout(
      () => this.setStatus('failed'),
      INFERENCE_TIMEOUT_MS,
    );
    try {
      const result = await call();
      this.setStatus('ready');
      return result;
    } catch {
      this.retryTimeMs = this.clock.getMonotonicMs() + RETRY_INTERVAL_MS;
      this.setStatus('failed');
      return undefined;
    } finally {
      cancelTimeout();
      this.isBusy = false;
    }
  }

  private setStatus(status: ModelStatus): void {
    if (status !== this.status) {
      this.status = status;
      this.onStatusChanged(status);
    }
  }
}
