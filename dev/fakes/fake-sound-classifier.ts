import { createNanoEvents } from 'nanoevents';
import type {
  SoundClassifier,
  SoundClassifierEvents,
  SoundScore,
} from '../../src/audio/sounds/sound-classifier';

/** Emits the detections that it is told to, and only between `start` and `stop`. */
export class FakeSoundClassifier implements SoundClassifier {
  isRunning = false;
  /** Of the loudspeaker and of the vibration motor. */
  readonly ownNoiseDurationsMs: number[] = [];

  private readonly emitter = createNanoEvents<SoundClassifierEvents>();

  on: SoundClassifier['on'] = (event, listener) =>
    this.emitter.on(event, listener);

  start(): void {
    this.isRunning = true;
  }

  stop(): void {
    this.isRunning = false;
  }

  reportOwnNoise(durationMs: number): void {
    this.ownNoiseDurationsMs.push(durationMs);
  }

  reportOwnVibration(durationMs: number): void {
    this.ownNoiseDurationsMs.push(durationMs);
  }

  emitDetection(...scores: SoundScore[]): void {
    if (this.isRunning) {
      this.emitter.emit('detection', scores);
    }
  }

  emitModelStatus(status: 'ready' | 'failed'): void {
    if (this.isRunning) {
      this.emitter.emit('modelStatusChanged', status);
    }
  }
}
