export const MAX_GAIN_DB = 30;

/** Frequency responses of nearly equal loudness. `docs/boost.md` lists their gains. */
export const BOOST_PROFILES = ['slope', 'flat', 'midrange', 'treble'] as const;

export type BoostProfile = (typeof BOOST_PROFILES)[number];
export type Ear = 'left' | 'right';

export interface BoostParameters {
  /** An integer from 0 to `MAX_GAIN_DB`. */
  gainDb: number;
  /** From -1 (left) to 1 (right). It attenuates the opposite ear, and mutes it at either end. */
  balance: number;
  noiseReduction: boolean;
  leftProfile: BoostProfile;
  rightProfile: BoostProfile;
}

export const DEFAULT_BOOST_PARAMETERS: BoostParameters = {
  gainDb: 20,
  balance: 0,
  noiseReduction: true,
  leftProfile: 'slope',
  rightProfile: 'slope',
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

/** Returns parameters that play `profile` on `ear` and mute the other ear, for a paired comparison. */
export function createSingleEarParameters(
  parameters: BoostParameters,
  ear: Ear,
  profile: BoostProfile,
): BoostParameters {
  return ear === 'left'
    ? { ...parameters, balance: -1, leftProfile: profile }
    : { ...parameters, balance: 1, rightProfile: profile };
}
