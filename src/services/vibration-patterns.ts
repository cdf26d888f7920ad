/** Durations in ms that alternate, starting with a pause: pause, pulse, pause, pulse. */
export type VibrationPattern = number[];

export type SoundCategory =
  | 'alarm'
  | 'siren'
  | 'door'
  | 'baby'
  | 'ringing'
  | 'custom'
  | 'other';

/** `status` is the category of warnings about monitoring itself. */
export type AlertCategory = SoundCategory | 'status';

// Pulses start at least 500 ms apart, because iOS has only a fixed 400 ms pulse in the background.
const SHORT_PULSE_MS = 250;
export const LONG_PULSE_MS = 1_000;
const PAUSE_MS = 300;
/** Notifee rejects a duration of 0. */
const FIRST_PAUSE_MS = 10;

function createPattern(...pulsesMs: number[]): VibrationPattern {
  return pulsesMs.flatMap((pulseMs, index) => [
    index === 0 ? FIRST_PAUSE_MS : PAUSE_MS,
    pulseMs,
  ]);
}

export const BRIEF_PATTERN = createPattern(SHORT_PULSE_MS);

export const VIBRATION_PATTERNS: Record<AlertCategory, VibrationPattern> = {
  alarm: createPattern(LONG_PULSE_MS, LONG_PULSE_MS, LONG_PULSE_MS),
  siren: createPattern(LONG_PULSE_MS, LONG_PULSE_MS),
  door: createPattern(SHORT_PULSE_MS, SHORT_PULSE_MS),
  baby: createPattern(SHORT_PULSE_MS, SHORT_PULSE_MS, LONG_PULSE_MS),
  ringing: createPattern(
    SHORT_PULSE_MS,
    SHORT_PULSE_MS,
    SHORT_PULSE_MS,
    SHORT_PULSE_MS,
  ),
  custom: createPattern(SHORT_PULSE_MS, LONG_PULSE_MS),
  other: createPattern(LONG_PULSE_MS),
  status: createPattern(LONG_PULSE_MS, SHORT_PULSE_MS),
};

export function getPatternDurationMs(pattern: VibrationPattern): number {
  return pattern.reduce((totalMs, durationMs) => totalMs + durationMs, 0);
}

export function getPulses(
  pattern: VibrationPattern,
): { startMs: number; durationMs: number }[] {
  return pattern
    .map((durationMs, index) => ({
      startMs: getPatternDurationMs(pattern.slice(0, index)),
      durationMs,
    }))
    .filter((_interval, index) => index % 2 === 1);
}
