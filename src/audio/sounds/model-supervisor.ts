import type { Clock } from '../../services/clock';
import type { Diagnostics } from '../../services/diagnostics/diagnostics';
import type { ModelRunner } from '../model-runner';

const RETRY_INTERVAL_MS = 5_000;
const INFERENCE_TIMEOUT_MS = 10_000;

type ModelStatus = 'ready' | 'failed';

interface ModelSupervisorDependencies {
  runner: ModelRunner;
  clock: Clock;
  diagnostics: Diagnostics;
}

/** Admits one model call at a time, spaces out retries, and reports whether the model works. */
export class ModelSupervisor {
  private status?: ModelStatus;
  private isBusy = false;
  private retryTimeMs = -Infinity;

  constructor(
    private readonly dependencies: ModelSupervisorDependencies,
    private readonly onStatusChanged: (status: ModelStatus) => void,
  ) {}

  isAvailable(): boolean {
    return (
      !this.isBusy &&
      this.dependencies.clock.getMonotonicMs() >= this.retryTimeMs
    );
  }

  async loadModel(): Promise<void> {
    await this.superviseCall('load', () =>
      this.dependencies.runner.loadModel(),
    );
  }

  /** Resolves to undefined on failure. It also retries a failed load. */
  runModel(input: Float32Array): Promise<Float32Array | undefined> {
    return this.superviseCall('inference', () =>
      this.dependencies.runner.runModel(input),
    );
  }

  private async superviseCall<Result>(
    name: 'load' | 'inference',
    call: () => Promise<Result>,
  ): Promise<Result | undefined> {
    const { clock, diagnostics } = this.dependencies;
    this.isBusy = true;
    const startMs = clock.getMonotonicMs();
    const cancelTimeout = clock.setTimeout(() => {
      diagnostics.recordEvent(`sounds.${name}TimedOut`);
      this.setStatus('failed');
    }, INFERENCE_TIMEOUT_MS);
    try {
      const result = await call();
      diagnostics.recordMeasurement(
        `sounds.${name}Ms`,
        clock.getMonotonicMs() - startMs,
      );
      this.setStatus('ready');
      return result;
    } catch (error) {
      // The error of each retry would soon fill the bounded log.
      if (this.status !== 'failed') {
        diagnostics.recordError(`sounds.${name}Failed`, error);
      }
      this.retryTimeMs = clock.getMonotonicMs() + RETRY_INTERVAL_MS;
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
