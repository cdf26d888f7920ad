import type { PlatformName } from '../../services/device';
import type { RecognitionResult } from './platform-recognizer';
import {
  alignPrefix,
  computeMatchLengths,
  countCommonPrefix,
  isNumeral,
  joinKeys,
  type Token,
} from './text-alignment';

/** The first partial after a reset holds at most this many tokens. */
const FIRST_PARTIAL_TOKEN_COUNT = 2;
/** A longer text is never rewritten as one numeral. */
const MAX_NUMBER_TOKEN_COUNT = 10;
/** A longer text never loses two thirds of its tokens to a revision. */
const MAX_RETRACTED_TOKEN_COUNT = 5;
/** A longer text is not restated by chance. */
const MAX_COINCIDENT_TOKEN_COUNT = 7;

/** A result, and the hypothesis that the platform reported before it. */
export interface Transition {
  platform: PlatformName;
  kind: RecognitionResult['kind'];
  tokens: Token[];
  previousTokens: Token[];
  /**
   * - `pending`: its end has not been emitted as a final.
   * - `committed`: emitted because of a pause; the platform may still extend it.
   * - `closed`: the platform ended the utterance.
   */
  previousState: 'pending' | 'committed' | 'closed';
  /** How the task's text behaved at its latest utterance boundary. */
  textMode: 'unknown' | 'cumulative' | 'resetting';
  isAfterPause: boolean;
  /** Whether the microphone picked up a voice after the previous hypothesis. */
  hasNewVoice: boolean;
}

function isResetAfterClose(transition: Transition): boolean {
  const { platform, kind, tokens, previousTokens, textMode } = transition;
  const isRestated =
    countCommonPrefix(previousTokens, tokens) === previousTokens.length;
  const isExtended = tokens.length > previousTokens.length;
  if (kind === 'final' || textMode === 'cumulative') {
    return alignPrefix(previousTokens, tokens).retainedRatio < 0.8;
  }
  if (platform === 'android') {
    return true;
  }
  if (isRestated && !isExtended) {
    // A person who repeats the words produces a partial or a voice first.
    return kind === 'partial' || transition.hasNewVoice;
  }
  if (textMode === 'resetting' || !isExtended) {
    return true;
  }
  const isRevised =
    previousTokens.length > MAX_COINCIDENT_TOKEN_COUNT &&
    alignPrefix(previousTokens, tokens).retainedRatio >= 0.8;
  return !isRestated && !isRevised;
}

function isResetAfterCommit(transition: Transition): boolean {
  const { platform, kind, tokens, previousTokens, hasNewVoice } = transition;
  const { tokenCount, retainedRatio } = alignPrefix(previousTokens, tokens);
  const keys = new Set(tokens.slice(0, tokenCount).map(({ key }) => key));
  const retainedTokens = previousTokens.filter(({ key }) => keys.has(key));
  const isMostlyRetained = retainedTokens.length > previousTokens.length / 2;
  if (kind !== 'partial') {
    return !isMostlyRetained && retainedRatio < 0.5;
  }
  // Cumulative text would have grown with the new voice, so this is a repetition.
  const isRepetition =
    platform === 'ios' &&
    transition.textMode !== 'cumulative' &&
    hasNewVoice &&
    tokenCount === tokens.length &&
    tokenCount <= FIRST_PARTIAL_TOKEN_COUNT;
  return isRepetition || !isMostlyRetained;
}

function isResetWhilePending(transition: Transition): boolean {
  const { kind, tokens, previousTokens, isAfterPause } = transition;
  if (isNumeral(tokens[0]) && previousTokens.length <= MAX_NUMBER_TOKEN_COUNT) {
    const isFormatting = kind !== 'partial' || !isAfterPause;
    if (isFormatting) {
      return false;
    }
  }
  if (kind === 'partial' && isAfterPause) {
    return (
      tokens.length < previousTokens.length ||
      alignPrefix(previousTokens, tokens).retainedRatio <= 0.5
    );
  }
  // Without a pause, only a shorter text can be a reset.
  if (
    tokens.length >= previousTokens.length ||
    previousTokens.length <= FIRST_PARTIAL_TOKEN_COUNT
  ) {
    return false;
  }
  const isCollapsed =
    previousTokens.length > MAX_RETRACTED_TOKEN_COUNT &&
    tokens.length * 3 <= previousTokens.length;
  return isCollapsed || !hasSimilarStart(previousTokens, tokens);
}

function hasSimilarStart(first: Token[], second: Token[]): boolean {
  const start = joinKeys(second).slice(0, 40);
  const otherStart = joinKeys(first).slice(0, start.length);
  const matchLength = computeMatchLengths(otherStart, start)[start.length];
  return matchLength >= start.length / 2;
}

/**
 * Whether a result starts a new text instead of revising or extending the
 * previous one. The platforms do not always say, so an ambiguous result is
 * resolved toward showing a word twice rather than dropping it.
 */
export function isTextReset(transition: Transition): boolean {
  switch (transition.previousState) {
    case 'closed':
      return isResetAfterClose(transition);
    case 'committed':
      return isResetAfterCommit(transition);
    case 'pending':
      return isResetWhilePending(transition);
  }
}
