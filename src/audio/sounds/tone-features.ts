import {
  clampToUnit,
  computeFraction,
  computeMean,
  findPeakBin,
  FULL_SCALE_DB,
  scaleDb,
} from './feature-math';
import { BIN_COUNT } from './frame-spectrum';
import { WINDOW_CHUNK_COUNT } from './model-input';
import { describeEnvelope, ENVELOPE_FEATURE_COUNT } from './rhythm-features';
import {
  averageSpectra,
  computeProminenceDb,
  convertPowerToDb,
  sumPowers,
  type Spectrum,
} from './spectrogram';

/** From 310 Hz to 4.6 kHz. The band from bin 45 to 58 holds the piezo sounders of smoke detectors. */
const BAND_EDGE_BINS = [5, 8, 11, 15, 20, 27, 37, 45, 58, 74];
const BAND_COUNT = BAND_EDGE_BINS.length - 1;
const FIRST_BIN = BAND_EDGE_BINS[0];
const END_BIN = BAND_EDGE_BINS[BAND_COUNT];

const MIN_TONE_PROMINENCE_DB = 12;
const NO_TONE = -1;

/** Spacings in bins of the harmonics of a cry or a horn: from 310 to 690 Hz. */
const HARMONIC_SPACINGS = [5, 6, 7, 8, 9, 10, 11];
const HARMONIC_END_BIN = 56;

/** 6 s. A fire bell rings without a pause; a telephone pauses after 2 s at most. */
export const SUSTAIN_CHUNK_COUNT = 60;
const SUSTAIN_STEP_CHUNK_COUNTS = [15, 30, 45];

const FEATURE_COUNT_PER_BAND = 3;
/** Three kinds of pitch step, and the share of the frames at the main pitch. */
const PITCH_FEATURE_COUNT = 4;

export const TONE_FEATURE_COUNT =
  FEATURE_COUNT_PER_BAND * BAND_COUNT +
  PITCH_FEATURE_COUNT +
  ENVELOPE_FEATURE_COUNT +
  HARMONIC_SPACINGS.length +
  SUSTAIN_STEP_CHUNK_COUNTS.length;

function findToneBin(spectrum: Spectrum): number {
  const bin = findPeakBin(spectrum, FIRST_BIN, END_BIN);
  return computeProminenceDb(spectrum, bin) >= MIN_TONE_PROMINENCE_DB
    ? bin
    : NO_TONE;
}

/** For each band: how often it holds the frame's tone, its peak's prominence, and its share of the power. */
function describeBands(meanSpectrum: Spectrum, toneBins: number[]): number[] {
  const totalDb = convertPowerToDb(sumPowers(meanSpectrum, 1, BIN_COUNT));
  return BAND_EDGE_BINS.slice(1).flatMap((endBin, band) => {
    const startBin = BAND_EDGE_BINS[band];
    const peakBin = findPeakBin(meanSpectrum, startBin, endBin);
    const bandDb = convertPowerToDb(sumPowers(meanSpectrum, startBin, endBin));
    return [
      computeFraction(toneBins, bin => bin >= startBin && bin < endBin),
      scaleDb(computeProminenceDb(meanSpectrum, peakBin)),
      scaleDb(FULL_SCALE_DB + 2 * (bandDb - totalDb)),
    ];
  });
}

/** How often the tone holds its pitch, glides or jumps between frames. */
function describePitchSteps(toneBins: number[]): number[] {
  const steps = toneBins
    .slice(1)
    .map((bin, index) =>
      bin === NO_TONE || toneBins[index] === NO_TONE
        ? NaN
        : Math.abs(bin - toneBins[index]),
    );
  return [
    computeFraction(steps, step => step === 0),
    Math.sqrt(computeFraction(steps, step => step === 1 || step === 2)),
    Math.sqrt(computeFraction(steps, step => step > 2)),
  ];
}

/** Level of each bin above the bins two away from it, limited so that one tone does not dominate. */
function computeRippleDb(spectrum: Spectrum): number[] {
  const levelsDb = Array.from(
    spectrum.subarray(0, HARMONIC_END_BIN + 2),
    convertPowerToDb,
  );
  const rippleDb: number[] = [];
  for (let bin = FIRST_BIN; bin < HARMONIC_END_BIN; bin++) {
    const differenceDb =
      levelsDb[bin] - (levelsDb[bin - 2] + levelsDb[bin + 2]) / 2;
    rippleDb.push(Math.max(-8, Math.min(8, differenceDb)));
  }
  return rippleDb;
}

/** For each spacing: how strongly the spectral ripple repeats at it. */
function describeHarmonics(chunkSpectra: Spectrum[]): number[] {
  const ripplesDb = chunkSpectra.map(computeRippleDb);
  return HARMONIC_SPACINGS.map(spacing => {
    const correlations = ripplesDb.map(rippleDb => {
      let sum = 0;
      for (let index = spacing; index < rippleDb.length; index++) {
        sum += rippleDb[index] * rippleDb[index - spacing];
      }
      return Math.max(0, sum / rippleDb.length);
    });
    return Math.sqrt(clampToUnit(computeMean(correlations) / 20));
  });
}

/** Whether the tone has sounded without a pause for 1.5, 3 and 4.5 s. */
function describeSustain(levelsDb: number[], prominenceDb: number): number[] {
  const minLevelDb = Math.max(...levelsDb) - 10;
  const chunkCount = [-Infinity, ...levelsDb]
    .reverse()
    .findIndex(levelDb => levelDb < minLevelDb);
  return SUSTAIN_STEP_CHUNK_COUNTS.map(
    stepCount =>
      clampToUnit((chunkCount - stepCount) / 5) * scaleDb(2 * prominenceDb),
  );
}

/**
 * Describes the pitches of a window, which YAMNet's scores do not expose, with
 * values from 0 to 1. `recentChunkSpectra` ends with the chunks of the window.
 */
export function computeToneFeatures(
  frameSpectra: Spectrum[],
  recentChunkSpectra: Spectrum[],
): number[] {
  const chunkSpectra = recentChunkSpectra.slice(-WINDOW_CHUNK_COUNT);
  const meanSpectrum = averageSpectra(chunkSpectra);
  const peakBin = findPeakBin(meanSpectrum, FIRST_BIN, END_BIN);
  const toneBins = frameSpectra.map(findToneBin);
  const measurePeakDb = (spectrum: Spectrum): number =>
    convertPowerToDb(sumPowers(spectrum, peakBin - 1, peakBin + 2));
  return [
    ...describeBands(meanSpectrum, toneBins),
    ...describePitchSteps(toneBins),
    computeFraction(toneBins, bin => Math.abs(bin - peakBin) <= 1),
    ...describeEnvelope(frameSpectra.map(measurePeakDb)),
    ...describeHarmonics(chunkSpectra),
    ...describeSustain(
      recentChunkSpectra.map(measurePeakDb),
      computeProminenceDb(meanSpectrum, peakBin),
    ),
  ];
}
