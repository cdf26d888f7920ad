import { AlertDevice } from '@saylight/audio-engine';
import { AppState, Platform } from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';

import type { Vibrator } from '../services/priority-haptics';
import {
  getPulses,
  type VibrationPattern,
} from '../services/vibration-patterns';

/**
 * Core Haptics stops outside the active state. On Android the library vibrates
 * with touch usage, which the system drops when touch feedback is turned off.
 */
function canUseHapticFeedback(): boolean {
  return Platform.OS === 'ios' && AppState.currentState === 'active';
}

function playHapticFeedback(pattern: VibrationPattern): void {
  HapticFeedback.triggerPattern(
    getPulses(pattern).map(({ startMs, durationMs }) => ({
      type: 'continuous',
      time: startMs,
      duration: durationMs,
      intensity: 1,
    })),
    { enableVibrateFallback: true },
  );
}

export function createVibrator(): Vibrator {
  return {
    playOnce(pattern, isUrgent) {
      if (!isUrgent && canUseHapticFeedback()) {
        playHapticFeedback(pattern);
      } else {
        AlertDevice.vibrate(pattern, isUrgent);
      }
    },
    playRepeatedly: pattern => AlertDevice.repeatVibration(pattern),
    cancel: () => AlertDevice.cancelVibration(),
  };
}
