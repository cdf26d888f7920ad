import type { Subscribable } from '../../services/events';
import type { PcmChunk } from './audio-capture';

export type MicrophoneConsumer =
  | 'captions'
  | 'calibration'
  | 'alerts'
  | 'enrollment'
  | 'boost';

/**
 * - `running`: audio other than exact zeros has arrived.
 * - `interrupted`: a call or another app has the microphone.
 * - `silenced`: chunks arrive, but have held exact zeros for 10 s.
 * - `failed`: the capture ended, could not start, or stopped delivering chunks.
 */
export type MicrophoneStatus =
  | 'stopped'
  | 'starting'
  | 'running'
  | 'interrupted'
  | 'silenced'
  | 'failed';

export interface AudioChunk extends PcmChunk {
  /** RMS level, from -100 (digital silence) to 0. */
  levelDbfs: number;
}

export interface MicrophoneEvents {
  chunk(chunk: AudioChunk): void;
  statusChanged(status: MicrophoneStatus): void;
  /** A call or another app has released the microphone. Also emitted without a consumer. */
  interruptionEnded(): void;
  /** A restart or a stop was rejected, and no caller receives the error. */
  callFailed(error: unknown): void;
  /** A `chunk` listener threw. The other listeners still receive that chunk. */
  chunkListenerFailed(error: unknown): void;
}

/** Shares one capture among its consumers and keeps its last 60 s. */
export interface Microphone extends Subscribable<MicrophoneEvents> {
  /**
   * Registers `consumer` and starts or restarts the capture unless it is
   * running. If the capture cannot start, it rejects, and `consumer` stays
   * registered until `releaseCapture`.
   */
  acquireCapture(consumer: MicrophoneConsumer): Promise<void>;
  /** Unregisters `consumer`. The last release stops the capture and erases the buffered audio. Never rejects. */
  releaseCapture(consumer: MicrophoneConsumer): Promise<void>;
  getStatus(): MicrophoneStatus;
  /** Index of the sample that follows the newest one. */
  getEndSampleIndex(): number;
  /** The buffered part of the range, as floats in [-1, 1]. */
  readSamples(startSampleIndex: number, endSampleIndex: number): Float32Array;
}
