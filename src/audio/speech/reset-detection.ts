import type { PlatformName } from '../../services/device';
import type { RecognitionResult } from './platform-recognizer';
import { alignKeys } from './word-alignment';

/** The first partial after a reset holds at most this many words. */
const FIRST_PARTIAL_WORD_COUNT = 2;
/** A longer text is never rewritten as one numeral. */
const MAX_NUMBER_WORD_COUNT = 10;
/** A longer text never loses two thirds of its words to a revision. */
const MAX_RETRACTED_WORD_COUNT = 5;
const COMPARED_CHARACTER_COUNT = 40;

/** A result, and the hypothesis that the platform reported before it. */
export interface Transition {
  platform: PlatformName;
  kind: RecognitionResult['kind'];
  keys: string[];
  previousKeys: string[];
  /**
   * - `growing`: it changed a moment ago.
   * - `paused`: it has stopped changing, but the platform may still extend it.
   * - `closed`: the platform ended the utterance.
   */
  previousState: 'growing' | 'paused' | 'closed';
  /** Whether the microphone received a voice after the previous hypothesis. */
  hasNewVoice: boolean;
}

function isMostlyRetained({ keys, previousKeys }: Transition): boolean {
  return alignKeys(previousKeys, keys).equalCount > previousKeys.length / 2;
}

/** Compares characters, because a revision can respell every word. */
function hasSimilarStart({ keys, previousKeys }: Transition): boolean {
  const [text, previousText] = [keys.join(''), previousKeys.join('')];
  const length = Math.min(
    text.length,
    previousText.length,
    COMPARED_CHARACTER_COUNT,
  );
  const { equalCount } = alignKeys(
    [...previousText.slice(0, length)],
    [...text.slice(0, length)],
  );
  return equalCount >= length / 2;
}

/** "one hundred and twenty" becomes "120". */
function isNumberFormatted({ keys, previousKeys }: Transition): boolean {
  return /^\d/.test(keys[0]) && previousKeys.length <= MAX_NUMBER_WORD_COUNT;
}

function isCollapsed(transition: Transition): boolean {
  const { keys, previousKeys } = transition;
  return (
    previousKeys.length > MAX_RETRACTED_WORD_COUNT &&
    keys.length * 3 <= previousKeys.length &&
    !isNumberFormatted(transition)
  );
}

function isResetWhileGrowing(transition: Transition): boolean {
  const { kind, keys, previousKeys } = transition;
  const isShorterPartial =
    kind === 'partial' &&
    keys.length < previousKeys.length &&
    previousKeys.length > FIRST_PARTIAL_WORD_COUNT;
  return (
    isCollapsed(transition) ||
    (isShorterPartial &&
      !isNumberFormatted(transition) &&
      !hasSimilarStart(transition))
  );
}

function isResetAfterPause(transition: Transition): boolean {
  const { kind, keys, previousKeys, hasNewVoice } = transition;
  const isRetained = isMostlyRetained(transition);
  if (kind !== 'partial') {
    const isUnrelated = !isRetained && !hasSimilarStart(transition);
    return isCollapsed(transition) || (hasNewVoice && isUnrelated);
  }
  if (!hasNewVoice) {
    const isRespelled =
      keys.length >= previousKeys.length && hasSimilarStart(transition);
    return !isRetained && !isRespelled;
  }
  // Cumulative text would have grown with the new voice.
  const isRepetition =
    keys.length <= Math.min(previousKeys.length, FIRST_PARTIAL_WORD_COUNT);
  return isRepetition || !isRetained;
}

function isResetAfterClose(transition: Transition): boolean {
  const { platform, kind, keys, previousKeys, hasNewVoice } = transition;
  if (kind === 'final') {
    return !isMostlyRetained(transition);
  }
  if (platform === 'android') {
    return true;
  }
  // Some iOS versions send an utterance twice, and some continue its text.
  const isResent =
    kind === 'utterance' &&
    !hasNewVoice &&
    alignKeys(previousKeys, keys).editCount === 0;
  const isContinued =
    previousKeys.length > FIRST_PARTIAL_WORD_COUNT &&
    keys.length > previousKeys.length &&
    isMostlyRetained(transition);
  return !isResent && !isContinued;
}

/**
 * Whether a result starts a new text instead of revising or extending the
 * previous one. The platforms do not always say, so an ambiguous result is
 * resolved toward showing a word twice rather than dropping it.
 */
export function isTextReset(transition: Transition): boolean {
  switch (transition.previousState) {
    case 'growing':
      return isResetWhileGrowing(transition);
    case 'paused':
      return isResetAfterPause(transition);
    case 'closed':
      return isResetAfterClose(transition);
  }
}
