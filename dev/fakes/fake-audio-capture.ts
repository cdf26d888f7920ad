import { createNanoEvents } from 'nanoevents';
import {
  CHUNK_SAMPLE_COUNT,
  convertSamplesToMs,
} from '../../src/audio/audio-format';
import { INT16_FULL_SCALE } from '../../src/audio/level';
import type {
  AudioCapture,
  AudioCaptureEvents,
} from '../../src/audio/microphone/audio-capture';
import type { CancelTimeout, Clock } from '../../src/services/clock';

export type FakeAudioInput = 'quietRoom' | 'speech' | 'zeros' | 'none';

const CHUNK_DURATION_MS = convertSamplesToMs(CHUNK_SAMPLE_COUNT);

/** One chunk of deterministic uniform noise whose RMS level is `levelDbfs`. */
export function createNoiseChunk(levelDbfs: number, seed = 1): Int16Array {
  const peak = Math.sqrt(3) * INT16_FULL_SCALE * 10 ** (levelDbfs / 20);
  const modulus = 2_147_483_647;
  let state = seed;
  return Int16Array.from({ length: CHUNK_SAMPLE_COUNT }, () => {
    state = (state * 48_271) % modulus;
    return Math.round(peak * ((2 * state) / modulus - 1));
  });
}

function createNoiseChunks(levelsDbfs: number[]): Int16Array[] {
  return levelsDbfs.map((level, index) => createNoiseChunk(level, index + 1));
}

const CHUNK_LOOPS: Record<Exclude<FakeAudioInput, 'none'>, Int16Array[]> = {
  quietRoom: createNoiseChunks([-60, -61, -59.5, -60.5, -59]),
  speech: createNoiseChunks([
    -26, -21, -24, -31, -23, -20, -27, -36, -25, -22, -29, -24, -21, -33, -26,
    -23, -38,
  ]),
  zeros: [new Int16Array(CHUNK_SAMPLE_COUNT)],
};

/** Delivers a chunk of the selected input every 100 ms of `clock` while capturing. */
export class FakeAudioCapture implements AudioCapture {
  shouldFailToStart = false;
  isCapturing = false;
  /** Count of hardware starts. Reactivation after an interruption is not one. */
  startCount = 0;

  private readonly emitter = createNanoEvents<AudioCaptureEvents>();
  private input: FakeAudioInput = 'quietRoom';
  private isInterrupted = false;
  private nextSampleIndex = 0;
  private pendingSamples = new Int16Array(0);
  private cancelNextChunk?: CancelTimeout;

  constructor(private readonly clock: Clock) {}

  on: AudioCapture['on'] = (event, listener) =>
    this.emitter.on(event, listener);

  async startCapture(): Promise<void> {
    if (this.shouldFailToStart || this.isInterrupted) {
      throw new Error(
        `startCapture refused: shouldFailToStart=${this.shouldFailToStart}, isInterrupted=${this.isInterrupted}`,
      );
    }
    if (!this.isCapturing) {
      this.isCapturing = true;
      this.startCount++;
    }
    if (!this.cancelNextChunk) {
      this.scheduleNextChunk();
    }
  }

  async stopCapture(): Promise<void> {
    this.releaseHardware();
  }

  setInput(input: FakeAudioInput): void {
    this.input = input;
  }

  /** Delivers whole chunks at once, and keeps the remainder for the next call. Does nothing unless capturing. */
  emitSamples(samples: Int16Array): void {
    let remaining = new Int16Array(this.pendingSamples.length + samples.length);
    remaining.set(this.pendingSamples);
    remaining.set(samples, this.pendingSamples.length);
    while (remaining.length >= CHUNK_SAMPLE_COUNT) {
      this.emitChunk(remaining.slice(0, CHUNK_SAMPLE_COUNT));
      remaining = remaining.subarray(CHUNK_SAMPLE_COUNT);
    }
    this.pendingSamples = remaining;
  }

  /** As on iOS: chunks stop, and `startCapture` rejects until `endInterruption`. */
  interruptCapture(): void {
    this.isInterrupted = true;
    this.stopChunks();
    this.emitter.emit('captureEvent', 'interrupted');
  }

  endInterruption({ shouldEmitEvent = true } = {}): void {
    this.isInterrupted = false;
    if (shouldEmitEvent) {
      this.emitter.emit('captureEvent', 'interruptionEnded');
    }
  }

  failCapture(): void {
    this.releaseHardware();
    this.emitter.emit('captureEvent', 'failed');
  }

  private releaseHardware(): void {
    this.isCapturing = false;
    this.pendingSamples = new Int16Array(0);
    this.stopChunks();
  }

  private stopChunks(): void {
    this.cancelNextChunk?.();
    this.cancelNextChunk = undefined;
  }

  private scheduleNextChunk(): void {
    this.cancelNextChunk = this.clock.setTimeout(() => {
      this.scheduleNextChunk();
      if (this.input !== 'none') {
        const chunks = CHUNK_LOOPS[this.input];
        const chunkIndex = this.nextSampleIndex / CHUNK_SAMPLE_COUNT;
        this.emitChunk(chunks[chunkIndex % chunks.length]);
      }
    }, CHUNK_DURATION_MS);
  }

  private emitChunk(samples: Int16Array): void {
    if (this.isCapturing) {
      const startSampleIndex = this.nextSampleIndex;
      this.nextSampleIndex += samples.length;
      this.emitter.emit('chunk', { samples, startSampleIndex });
    }
  }
}
