import { AndroidTimers } from '@saylight/audio-engine';

import { systemClock, type Clock } from '../services/clock';
import { createNativeTimerClock } from '../services/native-timer-clock';

/** One per process, because the native timer IDs are. */
export const deviceClock: Clock = AndroidTimers
  ? createNativeTimerClock(AndroidTimers, systemClock)
  : systemClock;
