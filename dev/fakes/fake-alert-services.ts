import type { Haptics } from '../../src/alerts/alert-services';
import type { Clock } from '../../src/services/clock';

export class FakeHaptics implements Haptics {
  briefVibrationCount = 0;

  vibrateBriefly(): void {
    this.briefVibrationCount += 1;
  }
}

export interface FakeAlertServices {
  haptics: FakeHaptics;
}

export function createFakeAlertServices(_clock: Clock): FakeAlertServices {
  return { haptics: new FakeHaptics() };
}
