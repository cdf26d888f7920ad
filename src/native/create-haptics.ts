import { DeviceSupport } from '@saylight/audio-engine';
import { createNanoEvents } from 'nanoevents';
import { AppState, Platform } from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';

import type { Haptics, HapticsEvents } from '../services/alert-services';
import {
  BRIEF_PATTERN,
  getPatternDurationMs,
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

export function createHaptics(): Haptics {
  const emitter = createNanoEvents<HapticsEvents>();

  function playPattern(pattern: VibrationPattern, isEmergency: boolean): void {
    emitter.emit('vibrationStarted', getPatternDurationMs(pattern));
    if (!isEmergency && canUseHapticFeedback()) {
      playHapticFeedback(pattern);
    } else {
      DeviceSupport.vibrate(pattern);
    }
  }

  return {
    on: (event, listener) => emitter.on(event, listener),
    vibrateBriefly: () => playPattern(BRIEF_PATTERN, false),
    playPattern,
    cancelVibration() {
      HapticFeedback.stop();
      DeviceSupport.cancelVibration();
    },
  };
}
