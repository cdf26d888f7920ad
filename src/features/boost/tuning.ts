import type { AudioRoute } from '../../audio/boost/boost-output';
import {
  BOOST_PROFILES,
  createSingleEarParameters,
  type BoostParameters,
  type BoostProfile,
  type Ear,
} from '../../audio/boost/boost-parameters';

const COMPARISONS_PER_EAR = BOOST_PROFILES.length - 1;
export const COMPARISON_COUNT = 2 * COMPARISONS_PER_EAR;

/** Option 1 is the profile that has won so far, or the parameters from before tuning. */
export type TuningOption = 1 | 2;

export type TuningStep = 'loudness' | 'comparison' | 'balance' | 'result';

/** A run of "Tune for my ears". Nothing of it is stored until the user keeps it. */
export interface Tuning {
  route: AudioRoute;
  step: TuningStep;
  /** The parameters from before tuning. */
  original: BoostParameters;
  /** `original` with the gain and balance that the user has set since. */
  draft: BoostParameters;
  /** The winner of each answered comparison: first the left ear's, then the right ear's. */
  winners: BoostProfile[];
  playingOption: TuningOption;
}

export interface Comparison {
  ear: Ear;
  profiles: Record<TuningOption, BoostProfile>;
}

export function createTuning(
  route: AudioRoute,
  original: BoostParameters,
): Tuning {
  return {
    route,
    step: 'loudness',
    original,
    draft: { ...original },
    winners: [],
    playingOption: 1,
  };
}

/** The next unanswered comparison. The ear's original profile meets each other profile once. */
export function getComparison({ original, winners }: Tuning): Comparison {
  const ear = winners.length < COMPARISONS_PER_EAR ? 'left' : 'right';
  const roundIndex = winners.length % COMPARISONS_PER_EAR;
  const originalProfile = original[`${ear}Profile`];
  const challengers = BOOST_PROFILES.filter(
    profile => profile !== originalProfile,
  );
  return {
    ear,
    profiles: {
      1: roundIndex === 0 ? originalProfile : winners[winners.length - 1],
      2: challengers[roundIndex],
    },
  };
}

/** Valid once every comparison is answered. */
export function getTunedParameters({
  draft,
  winners,
}: Tuning): BoostParameters {
  return {
    ...draft,
    leftProfile: winners[COMPARISONS_PER_EAR - 1],
    rightProfile: winners[COMPARISON_COUNT - 1],
  };
}

export function getPlayingParameters(tuning: Tuning): BoostParameters {
  const { step, original, draft, playingOption } = tuning;
  switch (step) {
    case 'loudness':
      return draft;
    case 'comparison': {
      const { ear, profiles } = getComparison(tuning);
      return createSingleEarParameters(draft, ear, profiles[playingOption]);
    }
    case 'balance':
      return getTunedParameters(tuning);
    case 'result':
      return playingOption === 1 ? original : getTunedParameters(tuning);
  }
}

export function answerComparison(tuning: Tuning, winner: TuningOption): Tuning {
  if (tuning.step !== 'comparison') {
    return tuning;
  }
  const winners = [...tuning.winners, getComparison(tuning).profiles[winner]];
  const step = winners.length < COMPARISON_COUNT ? 'comparison' : 'balance';
  return { ...tuning, step, winners, playingOption: 1 };
}

/** Leaves one of the two steps that have a slider. */
export function finishStep(tuning: Tuning): Tuning {
  switch (tuning.step) {
    case 'loudness':
      return { ...tuning, step: 'comparison', playingOption: 1 };
    case 'balance':
      return { ...tuning, step: 'result', playingOption: 2 };
    default:
      return tuning;
  }
}

export function revertStep(tuning: Tuning): Tuning {
  if (tuning.step === 'result') {
    return { ...tuning, step: 'balance' };
  }
  return {
    ...tuning,
    step: tuning.winners.length > 0 ? 'comparison' : 'loudness',
    winners: tuning.winners.slice(0, -1),
    playingOption: 1,
  };
}
