import fc from 'fast-check';
import {
  SOUND_TYPES,
  type SoundScore,
  type SoundType,
} from '../../audio/sounds/sound-classifier';
import { COOLDOWN_MS, DetectionFilter } from './detection-filter';
import { DEFAULT_SOUND_RULES, type SoundRule } from './sound-rules';

const doorbell: SoundScore = { type: 'doorbell', confidence: 0.9 };
const knock: SoundScore = { type: 'knock', confidence: 0.8 };
const fireAlarm: SoundScore = { type: 'fire_alarm', confidence: 0.85 };
const smokeDetector: SoundScore = { type: 'smoke_detector', confidence: 0.95 };

function overrideRule(type: SoundType, changes: Partial<SoundRule>) {
  return {
    ...DEFAULT_SOUND_RULES,
    [type]: { ...DEFAULT_SOUND_RULES[type], ...changes },
  };
}

function createFilter(rules = DEFAULT_SOUND_RULES) {
  const filter = new DetectionFilter();
  return (scores: SoundScore[], nowMs = 0) =>
    filter.filterScores(scores, rules, nowMs);
}

describe('rules', () => {
  it('passes a score equal to minConfidence', () => {
    const filterScores = createFilter(
      overrideRule('doorbell', { minConfidence: 0.9 }),
    );

    expect(filterScores([doorbell])).toEqual([doorbell]);
  });

  it('drops a score below minConfidence', () => {
    expect(createFilter()([{ ...doorbell, confidence: 0.69 }])).toEqual([]);
  });

  it('drops a disabled type', () => {
    const filterScores = createFilter(
      overrideRule('doorbell', { enabled: false }),
    );

    expect(filterScores([doorbell])).toEqual([]);
  });

  it('passes different types of one window, most confident first', () => {
    expect(createFilter()([knock, doorbell])).toEqual([doorbell, knock]);
  });
});

describe('cooldown', () => {
  it('suppresses the same type for 10 s', () => {
    const filterScores = createFilter();
    filterScores([doorbell], 0);

    expect(filterScores([doorbell], 9_999)).toEqual([]);
  });

  it('is not extended by a suppressed score', () => {
    const filterScores = createFilter();
    filterScores([doorbell], 0);
    filterScores([doorbell], 9_000);

    expect(filterScores([doorbell], 10_000)).toEqual([doorbell]);
  });

  it('is not started by a score below minConfidence', () => {
    const filterScores = createFilter();
    filterScores([{ ...doorbell, confidence: 0.5 }], 0);

    expect(filterScores([doorbell], 500)).toEqual([doorbell]);
  });

  it('does not suppress another type', () => {
    const filterScores = createFilter();
    filterScores([doorbell], 0);

    expect(filterScores([knock], 500)).toEqual([knock]);
  });

  it('separates all alerts of one type by at least 10 s', () => {
    const scoreArbitrary = fc.record({
      type: fc.constantFrom(...SOUND_TYPES),
      confidence: fc.double({ min: 0, max: 1, noNaN: true }),
    });
    const windowArbitrary = fc.record({
      delayMs: fc.nat(6_000),
      scores: fc.array(scoreArbitrary),
    });

    fc.assert(
      fc.property(fc.array(windowArbitrary), windows => {
        const filterScores = createFilter();
        const alertTimesMs = new Map<SoundType, number>();
        let nowMs = 0;
        for (const { delayMs, scores } of windows) {
          nowMs += delayMs;
          for (const { type } of filterScores(scores, nowMs)) {
            const elapsedMs = nowMs - (alertTimesMs.get(type) ?? -Infinity);
            expect(elapsedMs).toBeGreaterThanOrEqual(COOLDOWN_MS);
            alertTimesMs.set(type, nowMs);
          }
        }
      }),
      { seed: 1 },
    );
  });
});

describe('fire alarm and smoke detector', () => {
  it('yield one alert of the more confident type', () => {
    expect(createFilter()([fireAlarm, smokeDetector])).toEqual([smokeDetector]);
  });

  it('yield the other type when the more confident one is disabled', () => {
    const filterScores = createFilter(
      overrideRule('smoke_detector', { enabled: false }),
    );

    expect(filterScores([fireAlarm, smokeDetector])).toEqual([fireAlarm]);
  });

  it('yield one alert across consecutive windows', () => {
    const filterScores = createFilter();
    filterScores([fireAlarm], 0);

    expect(filterScores([smokeDetector], 500)).toEqual([]);
  });

  it('keep their type while the alarm continues', () => {
    const filterScores = createFilter();
    filterScores([fireAlarm], 0);
    filterScores([fireAlarm], 6_000);

    expect(filterScores([fireAlarm, smokeDetector], 12_000)).toEqual([
      fireAlarm,
    ]);
  });

  it('select the type again after 10 s without an alarm', () => {
    const filterScores = createFilter();
    filterScores([fireAlarm], 0);

    expect(filterScores([fireAlarm, smokeDetector], 10_000)).toEqual([
      smokeDetector,
    ]);
  });
});
