import { createNanoEvents } from 'nanoevents';
import type { Haptics, HapticsEvents } from './alert-services';
import type { CancelTimeout, Clock } from './clock';
import { startRepeatingTask } from './repeating-task';
import {
  BRIEF_PATTERN,
  getPatternDurationMs,
  type VibrationPattern,
} from './vibration-patterns';

/** The platform's vibration motor. Each call replaces the running pattern. */
export interface Vibrator {
  playOnce(pattern: VibrationPattern, isUrgent: boolean): void;
  /** Loops natively until `cancel`. */
  playRepeatedly(pattern: VibrationPattern): void;
  cancel(): void;
}

/** Gives a repeating pattern priority over single ones, which would end it. */
export class PriorityHaptics implements Haptics {
  private readonly emitter = createNanoEvents<HapticsEvents>();
  private cancelCycleEvents: CancelTimeout | null = null;

  constructor(
    private readonly vibrator: Vibrator,
    private readonly clock: Clock,
  ) {}

  on: Haptics['on'] = (event, listener) => this.emitter.on(event, listener);

  vibrateBriefly(): void {
    this.playPattern(BRIEF_PATTERN, false);
  }

  playPattern(pattern: VibrationPattern, isUrgent: boolean): void {
    if (this.cancelCycleEvents === null) {
      this.vibrator.playOnce(pattern, isUrgent);
      this.emitter.emit('vibrationStarted', getPatternDurationMs(pattern));
    }
  }

  startRepeating(pattern: VibrationPattern, pauseMs: number): void {
    this.vibrator.playRepeatedly([...pattern, pauseMs]);
    const durationMs = getPatternDurationMs(pattern);
    this.cancelCycleEvents?.();
    this.cancelCycleEvents = startRepeatingTask(
      this.clock,
      durationMs + pauseMs,
      () => this.emitter.emit('vibrationStarted', durationMs),
    );
  }

  stopRepeating(): void {
    this.cancelCycleEvents?.();
    this.cancelCycleEvents = null;
    this.vibrator.cancel();
  }
}
