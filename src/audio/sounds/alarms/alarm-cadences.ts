/** The temporal pattern of a standard alarm: a group of equal pulses and gaps, then a pause. */
export interface Cadence {
  name: 'T3' | 'T4';
  pulseCount: number;
  /** Duration of each pulse, and of each gap inside a group. */
  pulseMs: number;
  cycleMs: number;
  /** Time before and after a group that must be free of pulses, in pulse durations. */
  isolationSegmentCount: number;
  /** Highest level range within a pulse, as a share of the gap depth. A chime or a short beep exceeds it. */
  maxRippleShare: number;
  /** Lowest level difference between a gap and the pulses beside it. Reverberation fills short gaps. */
  minGapDepthDb: number;
  /** Highest share of the pause that may be as loud as the pulses. */
  maxPauseActivity: number;
}

/** ISO 8201: fire and smoke alarms. */
const T3: Cadence = {
  name: 'T3',
  pulseCount: 3,
  pulseMs: 500,
  cycleMs: 4000,
  isolationSegmentCount: 1,
  maxRippleShare: 0.8,
  minGapDepthDb: 4,
  maxPauseActivity: 0.4,
};

/** UL 2034: carbon monoxide alarms. Only the long pause separates them from an alarm clock. */
const T4: Cadence = {
  name: 'T4',
  pulseCount: 4,
  pulseMs: 100,
  cycleMs: 5700,
  isolationSegmentCount: 6,
  // Reverberation shapes a pulse of 100 ms in any way.
  maxRippleShare: Infinity,
  minGapDepthDb: 1.5,
  maxPauseActivity: 0.06,
};

export const CADENCES = [T3, T4];

/** The standards allow each duration to deviate by 10%. */
export const TIMING_TOLERANCE = 0.1;
