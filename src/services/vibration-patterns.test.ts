import {
  BRIEF_PATTERN,
  getPulses,
  VIBRATION_PATTERNS,
} from './vibration-patterns';

const PATTERNS = [BRIEF_PATTERN, ...Object.values(VIBRATION_PATTERNS)];

it('gives every category its own pattern', () => {
  expect(new Set(PATTERNS.map(String)).size).toBe(PATTERNS.length);
});

it('locates the pulses between the pauses', () => {
  expect(getPulses([10, 250, 300, 1_000])).toEqual([
    { startMs: 10, durationMs: 250 },
    { startMs: 560, durationMs: 1_000 },
  ]);
});
