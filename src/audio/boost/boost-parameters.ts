import type { BoostParameters } from './boost-output';

export const MAX_GAIN_DB = 30;

export const DEFAULT_BOOST_PARAMETERS: BoostParameters = {
  gainDb: 10,
  balance: 0,
  noiseReduction: true,
};

/** NaN and -0 are read as 0. */
function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value || 0));
}

export function clampGain(gainDb: number): number {
  return clampValue(Math.round(gainDb), 0, MAX_GAIN_DB);
}

export function clampBalance(balance: number): number {
  return clampValue(balance, -1, 1);
}
