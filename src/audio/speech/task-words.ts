import type { RecognizedWord } from './speech-recognizer';
import type { SampleRange } from './voice-activity';
import { alignKeys, getKeys, type Token } from './word-alignment';
import { spreadArrivals, TYPICAL_WORD_SAMPLE_COUNT } from './word-timing';

export interface TaskWord extends RecognizedWord, Token {
  /** The final that holds the word. Undefined while it is part of the partial. */
  finalId?: number;
}

interface RevisionContext {
  ranges: (SampleRange | undefined)[];
  /** The arrival of the word before `previousWords`, or the task's first sample. */
  previousArrivalIndex: number;
  captureEndIndex: number;
  /** A late result completes earlier speech, so its added words did not arrive now. */
  isLate: boolean;
}

let nextWordId = 1;

/**
 * The words of `tokens`. One that equals or replaces a previous word keeps its
 * identifier, arrival and final. An inserted one takes those of the next word,
 * and an appended one arrives now, unless `isLate`.
 */
export function reviseWords(
  previousWords: TaskWord[],
  tokens: Token[],
  { ranges, previousArrivalIndex, captureEndIndex, isLate }: RevisionContext,
): TaskWord[] {
  const { sourceIndexes } = alignKeys(getKeys(previousWords), getKeys(tokens));
  const words: TaskWord[] = [];

  function addNewWords(arrivals: number[], finalId?: number): void {
    for (const arrivalSampleIndex of arrivals) {
      const [token, range] = [tokens[words.length], ranges[words.length]];
      const id = nextWordId++;
      words.push({ ...token, id, arrivalSampleIndex, range, finalId });
    }
  }

  sourceIndexes.forEach((sourceIndex, index) => {
    if (sourceIndex !== undefined) {
      const source = previousWords[sourceIndex];
      addNewWords(
        Array(index - words.length).fill(source.arrivalSampleIndex),
        source.finalId,
      );
      const range = ranges[index] ?? source.range;
      words.push({ ...source, ...tokens[index], range });
    }
  });
  const appendedCount = tokens.length - words.length;
  const startIndex = words.at(-1)?.arrivalSampleIndex ?? previousArrivalIndex;
  const endIndex = isLate
    ? Math.min(
        captureEndIndex,
        startIndex + appendedCount * TYPICAL_WORD_SAMPLE_COUNT,
      )
    : captureEndIndex;
  addNewWords(
    spreadArrivals(appendedCount, startIndex, endIndex),
    isLate ? previousWords.at(-1)?.finalId : undefined,
  );
  return words;
}

export function groupByFinal(words: TaskWord[]): Map<number, TaskWord[]> {
  const groups = new Map<number, TaskWord[]>();
  for (const word of words) {
    if (word.finalId !== undefined) {
      const group = groups.get(word.finalId) ?? [];
      group.push(word);
      groups.set(word.finalId, group);
    }
  }
  return groups;
}

/** Ignores the space that follows the last word, which changes when text is appended. */
export function areWordsEqual(first: TaskWord[], second: TaskWord[]): boolean {
  return (
    first.length === second.length &&
    first.every(
      (word, index) =>
        word.text.trim() === second[index].text.trim() &&
        word.range?.startSampleIndex === second[index].range?.startSampleIndex,
    )
  );
}
