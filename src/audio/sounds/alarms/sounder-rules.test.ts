import { matchSounder, type SounderEvidence } from './sounder-rules';
import type { TrackFeatures } from './tracks';

function createTrack(features: Partial<TrackFeatures>): TrackFeatures {
  return {
    pitchHz: 3000,
    chunkLevelDbfs: -42,
    prominenceDb: 30,
    dutyCycle: 0.5,
    longestGapMs: 1000,
    levelChangeDb: 1,
    powerShareDb: -8,
    mainPitchShare: 1,
    pitchChangeShare: 0,
    glideShare: 0,
    ...features,
  };
}

function findRuleUnderMusic(tracks: Partial<SounderEvidence>) {
  return matchSounder({
    context: {
      music: 0.8,
      animal: 0,
      machine: 0,
      churchBell: 0,
      alarmClock: 0,
      recurringSounder: 0,
    },
    describeRepeatedPitchByRange: () => [],
    measureRhythm: () => ({ pulseMs: 500, longestPauseMs: 500, dipDepthDb: 0 }),
    ...tracks,
  })?.rule;
}

describe('matchSounder under music', () => {
  it('matches a low tone with the duty cycle of T3 and a prominence of 38 dB', () => {
    const repeatedPitch = createTrack({
      pitchHz: 520,
      dutyCycle: 0.375,
      prominenceDb: 38,
    });

    expect(findRuleUnderMusic({ repeatedPitch })).toBe('repeatedTone');
  });

  it('rejects a low note with the duty cycle of T3 and a prominence of 30 dB', () => {
    const repeatedPitch = createTrack({
      pitchHz: 520,
      dutyCycle: 0.375,
      prominenceDb: 30,
    });

    expect(findRuleUnderMusic({ repeatedPitch })).toBeUndefined();
  });

  it('rejects a secondary pitch with a duty cycle of 0.3', () => {
    const harmonic = createTrack({ dutyCycle: 0.3 });

    expect(
      findRuleUnderMusic({ describeRepeatedPitchByRange: () => [harmonic] }),
    ).toBeUndefined();
  });

  it('matches a drifting piezo tone with a prominence of 23 dB', () => {
    const steadyPitch = createTrack({ prominenceDb: 23 });

    expect(findRuleUnderMusic({ steadyPitch })).toBe('driftingTone');
  });

  it('rejects a drifting piezo tone with 1% of the power', () => {
    const steadyPitch = createTrack({ powerShareDb: -20 });

    expect(findRuleUnderMusic({ steadyPitch })).toBeUndefined();
  });
});
