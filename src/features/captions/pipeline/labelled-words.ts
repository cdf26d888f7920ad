import type { RecognizedWord } from '../../../audio/speech/speech-recognizer';
import type { VoiceId } from '../../speakers/timeline/speaker-timeline';

export interface LabelledWord extends RecognizedWord {
  voiceId: VoiceId | null;
  /** The segment that holds the word. Undefined until a final is split. */
  segmentId?: string;
}

/** Carries the voice and segment of each word over to its revision. A word that is added to a final joins its neighbor. */
export function inheritLabels(
  words: RecognizedWord[],
  previousWords: LabelledWord[],
): LabelledWord[] {
  const previousById = new Map(previousWords.map(word => [word.id, word]));
  let neighbor = previousWords.at(0);
  return words.map(({ id, text, arrivalSampleIndex, range }) => {
    neighbor = previousById.get(id) ?? neighbor;
    const isInFinal = neighbor?.segmentId !== undefined;
    const { voiceId = null, segmentId } =
      (isInFinal ? neighbor : previousById.get(id)) ?? {};
    return { id, text, arrivalSampleIndex, range, voiceId, segmentId };
  });
}

/**
 * Applies the timeline's answers. A word that it has passed without an answer
 * takes its neighbor's voice. The last words may be a new speaker's, so they
 * stay unlabelled unless `isSettled`.
 */
export function applyVoices(
  words: LabelledWord[],
  answers: (VoiceId | null)[],
  isSettled: boolean,
): LabelledWord[] {
  const voiceIds = words.map((word, index) => answers[index] ?? word.voiceId);
  const labelledEndIndex = isSettled
    ? words.length
    : voiceIds.map(voiceId => voiceId !== null).lastIndexOf(true);
  let neighborId = voiceIds.find(voiceId => voiceId !== null) ?? null;
  return words.map((word, index) => {
    neighborId = voiceIds[index] ?? neighborId;
    const voiceId = index < labelledEndIndex ? neighborId : voiceIds[index];
    return voiceId === word.voiceId ? word : { ...word, voiceId };
  });
}

/** Splits `words` wherever `getKey` changes. */
export function groupWords(
  words: LabelledWord[],
  getKey: (word: LabelledWord) => unknown,
): LabelledWord[][] {
  const groups: LabelledWord[][] = [];
  let groupKey: unknown;
  for (const word of words) {
    const key = getKey(word);
    if (groups.length === 0 || key !== groupKey) {
      groups.push([]);
      groupKey = key;
    }
    groups[groups.length - 1].push(word);
  }
  return groups;
}
