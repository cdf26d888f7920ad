import { computeQuantile, measureRuns } from '../feature-math';
import { BIN_WIDTH_HZ } from '../frame-spectrum';
import { FRAME_MS, type Spectrogram } from '../spectrogram';
import { Envelope } from './envelope';

const RHYTHM_FRAME_COUNT = 4000 / FRAME_MS;
/** A frame is part of a pulse if it is within this range of the loud frames. */
const PULSE_RANGE_DB = 5;
/** A dip is a level minimum with a pulse within 80 ms on both sides. */
const DIP_RADIUS_FRAME_COUNT = 80 / FRAME_MS;
const MIN_DIP_DEPTH_DB = 3;

/** The level of one pitch over the last 4 s, at the resolution of frames. */
export interface BeepRhythm {
  /** Upper quartile of the pulse durations. */
  pulseMs: number;
  longestPauseMs: number;
  /** Median depth of the short dips. They are deep between separate beeps, and shallow within a warble. */
  dipDepthDb: number;
}

function listDipDepthsDb(
  levelsDb: number[],
  minPulseLevelDb: number,
): number[] {
  return levelsDb.flatMap((levelDb, index) => {
    if (!(levelDb <= levelsDb[index - 1] && levelDb < levelsDb[index + 1])) {
      return [];
    }
    const edgeLevelDb = Math.min(
      Math.max(
        ...levelsDb.slice(Math.max(0, index - DIP_RADIUS_FRAME_COUNT), index),
      ),
      Math.max(
        ...levelsDb.slice(index + 1, index + 1 + DIP_RADIUS_FRAME_COUNT),
      ),
    );
    const depthDb = edgeLevelDb - levelDb;
    return edgeLevelDb >= minPulseLevelDb && depthDb > MIN_DIP_DEPTH_DB
      ? depthDb
      : [];
  });
}

export function measureBeepRhythm(
  spectrogram: Spectrogram,
  pitchHz: number,
): BeepRhythm {
  const { endFrameIndex } = spectrogram;
  const { levelsDb } = new Envelope(
    spectrogram,
    Math.round(pitchHz / BIN_WIDTH_HZ),
    endFrameIndex - RHYTHM_FRAME_COUNT,
    endFrameIndex,
  );
  const minPulseLevelDb = computeQuantile(levelsDb, 0.9) - PULSE_RANGE_DB;
  const flags = levelsDb.map(levelDb => levelDb >= minPulseLevelDb);
  const depthsDb = listDipDepthsDb(levelsDb, minPulseLevelDb);
  return {
    pulseMs: FRAME_MS * computeQuantile(measureRuns(flags, true), 0.75),
    longestPauseMs: FRAME_MS * Math.max(0, ...measureRuns(flags, false)),
    dipDepthDb: depthsDb.length > 0 ? computeQuantile(depthsDb, 0.5) : 0,
  };
}
