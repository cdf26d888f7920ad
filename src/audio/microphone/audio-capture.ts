import type { Subscribable } from '../../services/events';

export interface PcmChunk {
  /** `CHUNK_SAMPLE_COUNT` unprocessed mono samples. */
  samples: Int16Array;
  /** Count of samples delivered before this chunk. It continues across captures. */
  startSampleIndex: number;
}

/** Texts of the Android foreground-service notification. */
export interface CaptureNotice {
  channelName: string;
  title: string;
  body: string;
}

/**
 * - `interrupted`: a call or another app took the microphone. Android keeps
 *   delivering zeros; iOS delivers nothing.
 * - `interruptionEnded`: call `startCapture` to resume.
 * - `failed`: the capture ended and its hardware is released.
 */
export type CaptureEvent = 'interrupted' | 'interruptionEnded' | 'failed';

export interface AudioCaptureEvents {
  chunk(chunk: PcmChunk): void;
  captureEvent(event: CaptureEvent): void;
}

/** The platform's single microphone capture. Only `Microphone` calls it. */
export interface AudioCapture extends Subscribable<AudioCaptureEvents> {
  /** Starts the capture, or reactivates it after an interruption. Does nothing while it runs. */
  startCapture(notice: CaptureNotice): Promise<void>;
  stopCapture(): Promise<void>;
}
