import { TIMING_TOLERANCE, type Cadence } from './alarm-cadences';
import {
  convertPowerToDb,
  FRAME_MS,
  FRAMES_PER_CHUNK,
  sumPowers,
  type Spectrogram,
} from './spectrogram';

const TEMPO_SCALES = [-1, -0.5, 0, 0.5, 1].map(
  step => 1 + step * TIMING_TOLERANCE,
);
/** An onset is known to one chunk, and reverberation delays the peak that follows it. */
const START_SEARCH_FRAME_COUNT = FRAMES_PER_CHUNK + 1;
/** The measured part of a pulse or gap, as a share of its duration. The margins absorb timing errors. */
const MEASURED_START = 0.25;
const MEASURED_END = 0.9;
/** Lowest level difference between every pulse and the periods around the group. */
const MIN_CONTRAST_DB = 6;

export interface PulseGroup {
  startFrameIndex: number;
  endFrameIndex: number;
  /** Mean level of the weakest pulse. */
  pulseLevelDb: number;
}

/** The level of one pitch over time. */
class Envelope {
  private readonly cumulativeLevelsDb = [0];

  constructor(levelsDb: number[], private readonly startFrameIndex: number) {
    levelsDb.forEach((levelDb, index) => {
      this.cumulativeLevelsDb.push(this.cumulativeLevelsDb[index] + levelDb);
    });
  }

  /** Mean level of the measured part of a pulse or gap. */
  measureSegmentDb(startFrameIndex: number, frameCount: number): number {
    const offset = startFrameIndex - this.startFrameIndex;
    const start = Math.round(offset + MEASURED_START * frameCount);
    const end = Math.round(offset + MEASURED_END * frameCount);
    const sums = this.cumulativeLevelsDb;
    return (sums[end] - sums[start]) / (end - start);
  }
}

/** Levels of `bin` and its two neighbors, which cover a pitch that wavers. */
export function readLevelsDb(
  spectrogram: Spectrogram,
  bin: number,
  startFrameIndex: number,
  endFrameIndex: number,
): number[] {
  return spectrogram
    .getFrameSpectra(startFrameIndex, endFrameIndex)
    .map(spectrum => convertPowerToDb(sumPowers(spectrum, bin - 1, bin + 2)));
}

function countFrames(cadence: Cadence, segmentCount: number): number {
  const segmentMs = cadence.pulseMs * (1 + TIMING_TOLERANCE);
  const frameCount = Math.ceil((segmentCount * segmentMs) / FRAME_MS);
  return frameCount + START_SEARCH_FRAME_COUNT;
}

/** Count of frames after an onset that `findPulseGroup` reads. */
export function countFramesAfterOnset(cadence: Cadence): number {
  const periodCount = cadence.pulseCount + cadence.quietPeriodCount;
  return countFrames(cadence, 2 * periodCount - 1);
}

/** Returns the level of the weakest pulse if the group starts at `startFrameIndex`. */
function matchPulses(
  envelope: Envelope,
  cadence: Cadence,
  startFrameIndex: number,
  pulseFrameCount: number,
): number | undefined {
  const measureDb = (period: number): number =>
    envelope.measureSegmentDb(
      startFrameIndex + 2 * period * pulseFrameCount,
      pulseFrameCount,
    );

  let previousPulseDb = measureDb(0);
  let weakestPulseDb = previousPulseDb;
  let loudestGapDb = -Infinity;
  for (let period = 1; period < cadence.pulseCount; period++) {
    const gapDb = measureDb(period - 0.5);
    const pulseDb = measureDb(period);
    if (Math.min(previousPulseDb, pulseDb) - gapDb < cadence.minGapDepthDb) {
      return undefined;
    }
    previousPulseDb = pulseDb;
    weakestPulseDb = Math.min(weakestPulseDb, pulseDb);
    loudestGapDb = Math.max(loudestGapDb, gapDb);
  }

  // A period that is nearer to the pulses than to the gaps holds one pulse too many.
  const maxQuietDb = Math.min(
    weakestPulseDb - MIN_CONTRAST_DB,
    (weakestPulseDb + loudestGapDb) / 2,
  );
  for (let period = 0; period < cadence.quietPeriodCount; period++) {
    if (
      measureDb(-1 - period) > maxQuietDb ||
      measureDb(cadence.pulseCount + period) > maxQuietDb
    ) {
      return undefined;
    }
  }
  return weakestPulseDb;
}

/** Searches for one group of `cadence` in `bin` that starts near `onsetFrameIndex`. */
export function findPulseGroup(
  spectrogram: Spectrogram,
  cadence: Cadence,
  bin: number,
  onsetFrameIndex: number,
): PulseGroup | undefined {
  const firstFrameIndex =
    onsetFrameIndex - countFrames(cadence, 2 * cadence.quietPeriodCount);
  const endFrameIndex = onsetFrameIndex + countFramesAfterOnset(cadence);
  const envelope = new Envelope(
    readLevelsDb(spectrogram, bin, firstFrameIndex, endFrameIndex),
    firstFrameIndex,
  );

  const offsetStep = Math.ceil(cadence.pulseMs / FRAME_MS / 8);
  for (const tempoScale of TEMPO_SCALES) {
    const pulseFrameCount = (tempoScale * cadence.pulseMs) / FRAME_MS;
    for (
      let offset = -START_SEARCH_FRAME_COUNT;
      offset <= START_SEARCH_FRAME_COUNT;
      offset += offsetStep
    ) {
      const startFrameIndex = onsetFrameIndex + offset;
      const pulseLevelDb = matchPulses(
        envelope,
        cadence,
        startFrameIndex,
        pulseFrameCount,
      );
      if (pulseLevelDb !== undefined) {
        const frameCount = (2 * cadence.pulseCount - 1) * pulseFrameCount;
        return {
          startFrameIndex,
          endFrameIndex: Math.round(startFrameIndex + frameCount),
          pulseLevelDb,
        };
      }
    }
  }
  return undefined;
}
