import {
  clampToUnit,
  computeFraction,
  computeMean,
  FULL_SCALE_DB,
  scaleDb,
} from './feature-math';
import { BIN_COUNT } from './frame-spectrum';
import {
  convertPowerToDb,
  FRAME_MS,
  sumPowers,
  type Spectrum,
} from './spectrogram';

/** Edges at 60, 250, 560, 1250 and 2500 Hz. */
const BAND_EDGE_BINS = [1, 4, 9, 20, 40, BIN_COUNT];
const BAND_COUNT = BAND_EDGE_BINS.length - 1;
/** Knocks on a door are loudest in the bands below 1250 Hz. */
const LOW_BAND_COUNT = 3;

const MIN_IMPULSE_INTERVAL_FRAME_COUNT = 100 / FRAME_MS;
const MAX_IMPULSE_INTERVAL_FRAME_COUNT = 360 / FRAME_MS;

export const ENVELOPE_FEATURE_COUNT = 5;
export const RHYTHM_FEATURE_COUNT =
  2 * ENVELOPE_FEATURE_COUNT + 2 * BAND_COUNT + 6;

/** Duty cycle, depth, attacks, releases and slow decay of a level sequence. */
export function describeEnvelope(levelsDb: number[]): number[] {
  const peakDb = Math.max(...levelsDb);
  const stepsDb = levelsDb
    .slice(2)
    .map((levelDb, index) => levelDb - levelsDb[index]);
  return [
    computeFraction(levelsDb, levelDb => levelDb > peakDb - 6),
    scaleDb(peakDb - computeMean(levelsDb)),
    Math.sqrt(computeFraction(stepsDb, stepDb => stepDb > 9)),
    Math.sqrt(computeFraction(stepsDb, stepDb => stepDb < -9)),
    computeFraction(stepsDb, stepDb => stepDb < 0 && stepDb > -2.5),
  ];
}

/** Frames that rise by 7 dB within 40 ms, are near the peak level, and fall again within 80 ms. */
function findImpulseFrames(levelsDb: number[]): number[] {
  const peakDb = Math.max(...levelsDb);
  return levelsDb.flatMap((levelDb, frame) =>
    levelDb > peakDb - 8 &&
    levelDb > levelsDb[frame - 1] &&
    levelDb >= levelsDb[frame + 1] &&
    levelDb > levelsDb[frame - 2] + 7 &&
    levelDb > levelsDb[frame + 4] + 5
      ? frame
      : [],
  );
}

/** Whether there are one, two, three or four impulses, and how many follow each other at the tempo of knocking. */
function describeImpulses(levelsDb: number[]): number[] {
  const frames = findImpulseFrames(levelsDb);
  const intervals = frames
    .slice(1)
    .map((frame, index) => frame - frames[index])
    .filter(
      interval =>
        interval >= MIN_IMPULSE_INTERVAL_FRAME_COUNT &&
        interval <= MAX_IMPULSE_INTERVAL_FRAME_COUNT,
    );
  const equalIntervals = intervals
    .slice(1)
    .filter((interval, index) => Math.abs(interval - intervals[index]) <= 1);
  return [
    ...[0, 1, 2, 3].map(count => clampToUnit(frames.length - count)),
    clampToUnit(intervals.length / 3),
    clampToUnit(equalIntervals.length / 2),
  ];
}

/** Describes how the level changes within a window, with values from 0 to 1. */
export function computeRhythmFeatures(frameSpectra: Spectrum[]): number[] {
  const bandPowers = BAND_EDGE_BINS.slice(1).map((endBin, band) =>
    frameSpectra.map(spectrum =>
      sumPowers(spectrum, BAND_EDGE_BINS[band], endBin),
    ),
  );
  const computeLevelsDb = (bandCount: number): number[] =>
    frameSpectra.map((_, frame) => {
      let power = 0;
      for (let band = 0; band < bandCount; band++) {
        power += bandPowers[band][frame];
      }
      return convertPowerToDb(power);
    });
  const totalLevelsDb = computeLevelsDb(BAND_COUNT);
  const lowLevelsDb = computeLevelsDb(LOW_BAND_COUNT);

  // The loudest frame is the one that background noise alters least.
  const peakDb = Math.max(...totalLevelsDb);
  const peakFrame = totalLevelsDb.indexOf(peakDb);
  const peakFeatures = bandPowers.flatMap(powers => {
    const levelDb = convertPowerToDb(powers[peakFrame]);
    return [
      scaleDb(FULL_SCALE_DB + levelDb - peakDb),
      scaleDb(2 * (levelDb - convertPowerToDb(computeMean(powers)))),
    ];
  });
  return [
    ...describeEnvelope(totalLevelsDb),
    ...describeEnvelope(lowLevelsDb),
    ...peakFeatures,
    ...describeImpulses(lowLevelsDb),
  ];
}
