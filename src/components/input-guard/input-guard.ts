import type { Clock } from '../../services/clock';

/** Longer than a double tap (150 to 250 ms), and shorter than reading a control and reaching for it. */
export const GUARD_INTERVAL_MS = 400;
/** The second tap of an unsteady finger lands within this distance of the first. */
const DOUBLE_TAP_RADIUS_PT = 44;

export interface Tap {
  controlId: string;
  /** A stepper, which may be tapped again at once. */
  isRepeatable: boolean;
  pageX: number;
  pageY: number;
}

/** Decides which taps cannot be meant for the control that they reach. */
export class InputGuard {
  private layoutShiftMs = -Infinity;
  private lastTap: (Tap & { timeMs: number }) | null = null;

  constructor(private readonly clock: Clock) {}

  /** Controls have moved, so the one under a finger may not be the one that the user aimed at. */
  reportLayoutShift(): void {
    this.layoutShiftMs = this.clock.getMonotonicMs();
  }

  recordTap(tap: Tap): void {
    this.lastTap = { ...tap, timeMs: this.clock.getMonotonicMs() };
  }

  /** `controlChangedMs` is when the control last appeared, was uncovered or changed its action. */
  shouldIgnoreTap(tap: Tap, controlChangedMs: number): boolean {
    return (
      this.isRecent(controlChangedMs) ||
      this.isRecent(this.layoutShiftMs) ||
      this.isSecondTap(tap)
    );
  }

  private isSecondTap({ controlId, isRepeatable, pageX, pageY }: Tap): boolean {
    const { lastTap } = this;
    if (lastTap === null || !this.isRecent(lastTap.timeMs)) {
      return false;
    }
    return lastTap.controlId === controlId
      ? !isRepeatable
      : Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY) <=
          DOUBLE_TAP_RADIUS_PT;
  }

  private isRecent(timeMs: number): boolean {
    return this.clock.getMonotonicMs() - timeMs < GUARD_INTERVAL_MS;
  }
}
