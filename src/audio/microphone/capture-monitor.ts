import type { CancelTimeout, Clock } from '../../services/clock';
import { convertMsToSamples } from '../audio-format';
import { MIN_LEVEL_DBFS } from '../level';
import type { AudioChunk, MicrophoneStatus } from './microphone';

const CHUNK_TIMEOUT_MS = 3_000;
const SILENCED_SAMPLE_COUNT = convertMsToSamples(10_000);

function isDigitalSilence({ levelDbfs, samples }: AudioChunk): boolean {
  return levelDbfs === MIN_LEVEL_DBFS && samples.every(sample => sample === 0);
}

/** Derives the microphone's status from capture events and from the chunks that arrive. */
export class CaptureMonitor {
  private status: MicrophoneStatus = 'stopped';
  /** False from a capture event until the next start, because chunks queued before the event still arrive. */
  private isExpectingChunks = false;
  private isInterruptionActive = false;
  private zeroSampleCount = 0;
  private lastChunkMs = 0;
  private cancelWatchdog?: CancelTimeout;

  constructor(
    private readonly clock: Clock,
    private readonly onStatusChanged: (status: MicrophoneStatus) => void,
  ) {}

  getStatus(): MicrophoneStatus {
    return this.status;
  }

  setStatus(status: MicrophoneStatus): void {
    if (status !== this.status) {
      this.status = status;
      this.onStatusChanged(status);
    }
  }

  /** Leaves the status unchanged: only audio proves that the capture works. */
  handleCaptureStarted(): void {
    this.isExpectingChunks = true;
    this.lastChunkMs = this.clock.getMonotonicMs();
    if (!this.cancelWatchdog) {
      this.checkChunkTimeout();
    }
  }

  handleCaptureEnded(status: 'stopped' | 'interrupted' | 'failed'): void {
    this.cancelWatchdog?.();
    this.cancelWatchdog = undefined;
    this.isExpectingChunks = false;
    this.isInterruptionActive = status === 'interrupted';
    this.zeroSampleCount = 0;
    this.setStatus(status);
  }

  /** The platform refuses to start during an interruption, which is not a failure. */
  handleStartRejected(): void {
    if (!this.isInterruptionActive) {
      this.handleCaptureEnded('failed');
    }
  }

  handleInterruptionEnded(): void {
    this.isInterruptionActive = false;
  }

  handleChunk(chunk: AudioChunk): void {
    if (!this.isExpectingChunks) {
      return;
    }
    this.lastChunkMs = this.clock.getMonotonicMs();
    if (!this.cancelWatchdog) {
      this.checkChunkTimeout();
    }
    if (!isDigitalSilence(chunk)) {
      this.zeroSampleCount = 0;
      this.isInterruptionActive = false;
      this.setStatus('running');
    } else if (!this.isInterruptionActive) {
      this.zeroSampleCount += chunk.samples.length;
      if (this.zeroSampleCount >= SILENCED_SAMPLE_COUNT) {
        this.setStatus('silenced');
      }
    }
  }

  /** Re-arms itself for the remaining time, so that a chunk costs no timer call. */
  private checkChunkTimeout(): void {
    const elapsedMs = this.clock.getMonotonicMs() - this.lastChunkMs;
    if (elapsedMs < CHUNK_TIMEOUT_MS) {
      this.cancelWatchdog = this.clock.setTimeout(
        () => this.checkChunkTimeout(),
        Math.ceil(CHUNK_TIMEOUT_MS - elapsedMs),
      );
      return;
    }
    this.cancelWatchdog = undefined;
    if (!this.isInterruptionActive) {
      this.setStatus('failed');
    }
  }
}
