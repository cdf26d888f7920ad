import {
  MAX_KEYWORD_COUNT,
  MAX_KEYWORD_LENGTH,
  selectListedWords,
} from '../../../features/captions/keywords/keyword-list';
import type { Segment } from '../../../features/transcripts/transcript-records';
import {
  segmentCorrected,
  selectTranscript,
} from '../../../features/transcripts/transcripts-slice';
import {
  countAffectedSegments,
  type WordReplacement,
} from '../../../features/transcripts/word-replacement';
import type { AppThunk, RootState } from '../../../store/types';
import { createWordMatcher, getWordKey } from '../../../text/word-matcher';
import { findWordReplacement } from './find-word-replacement';

/** What the user can do next with a corrected term. */
export interface WordOffer extends WordReplacement {
  /** The other segments that contain the misrecognized term. */
  segmentCount: number;
  canAddToList: boolean;
}

function selectCanAddToList(state: RootState, term: string): boolean {
  const listedWords = selectListedWords(state);
  return (
    // The list holds names and terms, and splits its input at these separators.
    /\p{L}/u.test(term) &&
    !/[,;，、]/.test(term) &&
    term.length <= MAX_KEYWORD_LENGTH &&
    listedWords.length < MAX_KEYWORD_COUNT &&
    !listedWords.some(({ text }) => getWordKey(text) === getWordKey(term))
  );
}

/** Replacing "Ann" with "Ann-Marie" throughout would also extend each "Ann-Marie". */
function isExtension({ word, replacement }: WordReplacement): boolean {
  return createWordMatcher([word])(replacement).some(
    ({ start, end }) => end - start < replacement.length,
  );
}

/** Corrects only `segment`. Returns null if there is nothing more to offer. */
export function correctSegment(
  sessionId: string,
  segment: Segment,
  text: string,
): AppThunk<WordOffer | null> {
  return (dispatch, getState) => {
    dispatch(segmentCorrected({ sessionId, segmentId: segment.id, text }));
    const wordReplacement = segment.isTyped
      ? null
      : findWordReplacement(segment.text, text);
    if (wordReplacement === null) {
      return null;
    }
    const { entries } = selectTranscript(getState(), sessionId)!;
    const segmentCount = isExtension(wordReplacement)
      ? 0
      : countAffectedSegments(entries, wordReplacement);
    const canAddToList = selectCanAddToList(
      getState(),
      wordReplacement.replacement,
    );
    return segmentCount > 0 || canAddToList
      ? { ...wordReplacement, segmentCount, canAddToList }
      : null;
  };
}
