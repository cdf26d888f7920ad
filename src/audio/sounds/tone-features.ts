import { BIN_COUNT } from './frame-spectrum';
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
/** Level differences are divided by this and limited to the range from 0 to 1. */
const FULL_SCALE_DB = 30;
const NO_TONE = -1;

export const TONE_FEATURE_COUNT = 3 * BAND_COUNT + 14;

function scaleDb(differenceDb: number): number {
  return Math.min(1, Math.max(0, differenceDb / FULL_SCALE_DB));
}

function findPeakBin(
  spectrum: Spectrum,
  startBin: number,
  endBin: number,
): number {
  let peakBin = startBin;
  let peakPower = 0;
  for (let bin = startBin; bin < endBin; bin++) {
    if (spectrum[bin] > peakPower) {
      peakPower = spectrum[bin];
      peakBin = bin;
    }
  }
  return peakBin;
}

function findToneBin(spectrum: Spectrum): number {
  const bin = findPeakBin(spectrum, FIRST_BIN, END_BIN);
  return computeProminenceDb(spectrum, bin) >= MIN_TONE_PROMINENCE_DB
    ? bin
    : NO_TONE;
}

function computeFraction(
  values: number[],
  isCounted: (value: number) => boolean,
): number {
  return values.filter(isCounted).length / values.length;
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

/** Duty cycle, depth, attacks, releases and slow decay of a level sequence. */
function describeEnvelope(levelsDb: number[]): number[] {
  const peakDb = Math.max(...levelsDb);
  const meanDb = levelsDb.reduce((sum, level) => sum + level) / levelsDb.length;
  const stepsDb = levelsDb
    .slice(2)
    .map((levelDb, index) => levelDb - levelsDb[index]);
  return [
    computeFraction(levelsDb, levelDb => levelDb > peakDb - 6),
    scaleDb(peakDb - meanDb),
    Math.sqrt(computeFraction(stepsDb, stepDb => stepDb > 9)),
    Math.sqrt(computeFraction(stepsDb, stepDb => stepDb < -9)),
    computeFraction(stepsDb, stepDb => stepDb < 0 && stepDb > -2.5),
  ];
}

/**
 * Describes pitch and rhythm, which YAMNet's scores do not expose, with values
 * from 0 to 1 that do not depend on the input level.
 */
export function computeToneFeatures(
  frameSpectra: Spectrum[],
  chunkSpectra: Spectrum[],
): number[] {
  const meanSpectrum = averageSpectra(chunkSpectra);
  const peakBin = findPeakBin(meanSpectrum, FIRST_BIN, END_BIN);
  const toneBins = frameSpectra.map(findToneBin);
  const computeEnvelope = (startBin: number, endBin: number): number[] =>
    frameSpectra.map(spectrum =>
      convertPowerToDb(sumPowers(spectrum, startBin, endBin)),
    );
  return [
    ...describeBands(meanSpectrum, toneBins),
    ...describePitchSteps(toneBins),
    computeFraction(toneBins, bin => Math.abs(bin - peakBin) <= 1),
    ...describeEnvelope(computeEnvelope(peakBin - 1, peakBin + 2)),
    ...describeEnvelope(computeEnvelope(1, BIN_COUNT)),
  ];
}
