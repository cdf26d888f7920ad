import type { Spectrum } from './spectrogram';

/** Level differences are divided by this. */
export const FULL_SCALE_DB = 30;

export function clampToUnit(value: number): number {
  return Math.min(1, Math.max(0, value));
}

export function scaleDb(differenceDb: number): number {
  return clampToUnit(differenceDb / FULL_SCALE_DB);
}

export function computeMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value) / values.length;
}

export function computeFraction(
  values: number[],
  isCounted: (value: number) => boolean,
): number {
  return values.filter(isCounted).length / values.length;
}

export function findPeakBin(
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

/** The value below which `share` of `values` lie. */
export function computeQuantile(values: number[], share: number): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  return sortedValues[Math.round(share * (values.length - 1))];
}

export function computeRange(values: number[]): number {
  return Math.max(...values) - Math.min(...values);
}

/** The length of each run of consecutive `flags` that equal `value`. */
export function measureRuns(flags: boolean[], value: boolean): number[] {
  const lengths: number[] = [];
  flags.forEach((flag, index) => {
    if (flag === value) {
      lengths.push(flags[index - 1] === value ? (lengths.pop() ?? 0) + 1 : 1);
    }
  });
  return lengths;
}
