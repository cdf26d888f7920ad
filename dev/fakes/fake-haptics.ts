import type { Clock } from '../../src/services/clock';
import {
  PriorityHaptics,
  type Vibrator,
} from '../../src/services/priority-haptics';
import {
  BRIEF_PATTERN,
  type VibrationPattern,
} from '../../src/services/vibration-patterns';

export class FakeVibrator implements Vibrator {
  shouldFail = false;
  readonly singleVibrations: {
    pattern: VibrationPattern;
    isUrgent: boolean;
  }[] = [];
  /** The pattern that is looping now. */
  repeatingPattern: VibrationPattern | null = null;

  playOnce(pattern: VibrationPattern, isUrgent: boolean): void {
    this.checkFailure();
    this.repeatingPattern = null;
    this.singleVibrations.push({ pattern, isUrgent });
  }

  playRepeatedly(pattern: VibrationPattern): void {
    this.checkFailure();
    this.repeatingPattern = pattern;
  }

  cancel(): void {
    this.repeatingPattern = null;
  }

  private checkFailure(): void {
    if (this.shouldFail) {
      throw new Error('Vibration failed: shouldFail=true');
    }
  }
}

/** The app's own priority rules on a fake motor. */
export class FakeHaptics extends PriorityHaptics {
  constructor(clock: Clock, readonly motor = new FakeVibrator()) {
    super(motor, clock);
  }

  get briefVibrationCount(): number {
    return this.motor.singleVibrations.length - this.playedPatterns.length;
  }

  /** The single vibrations other than brief ones, oldest first. */
  get playedPatterns(): VibrationPattern[] {
    return this.motor.singleVibrations
      .map(({ pattern }) => pattern)
      .filter(pattern => pattern !== BRIEF_PATTERN);
  }
}
