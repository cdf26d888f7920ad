import uuid from 'react-native-uuid';
import { convertSamplesToMs } from '../../../audio/audio-format';
import { joinWords } from '../../../audio/speech/word-alignment';
import { estimateWordStart } from '../../../audio/speech/word-timing';
import type { VoiceId } from '../../speakers/timeline/speaker-timeline';
import type { RecognizedSegment } from '../../transcripts/recognized-segments';
import { groupWords, type LabelledWord } from './labelled-words';

export interface UtteranceSegment extends RecognizedSegment {
  words: LabelledWord[];
  /** The segment that held its first word before this split. */
  sourceId?: string;
}

/** One final result. Times are offsets from the session's start. */
export interface Utterance {
  startMs: number;
  endMs: number;
  words: LabelledWord[];
}

function findMajorityVoice(words: LabelledWord[]): VoiceId | null {
  const counts = new Map<VoiceId, number>();
  for (const { voiceId } of words) {
    if (voiceId !== null) {
      counts.set(voiceId, (counts.get(voiceId) ?? 0) + 1);
    }
  }
  return (
    [...counts].sort((first, second) => second[1] - first[1])[0]?.[0] ?? null
  );
}

/** Strictly increasing, because the transcript is ordered by start time. */
function computeStartTimes(
  groups: LabelledWord[][],
  { startMs, endMs, words }: Utterance,
): number[] {
  let previousMs = startMs - 1;
  return groups.map(([word], index) => {
    const offsetMs = convertSamplesToMs(
      estimateWordStart(word) - estimateWordStart(words[0]),
    );
    const latestMs = endMs - (groups.length - index);
    previousMs = Math.max(
      previousMs + 1,
      Math.min(startMs + offsetMs, latestMs),
    );
    return previousMs;
  });
}

/**
 * One segment for each run of a voice. A run keeps the identifier that its
 * words had, and the words of a segment that `isFixed` stay together.
 */
export function splitUtterance(
  utterance: Utterance,
  isFixed: (segmentId: string) => boolean,
): UtteranceSegment[] {
  const previousIds = new Set(
    utterance.words.flatMap(({ segmentId }) => segmentId ?? []),
  );
  const fixedIds = new Set<string | undefined>(
    [...previousIds].filter(isFixed),
  );
  const groups = groupWords(utterance.words, ({ segmentId, voiceId }) =>
    fixedIds.has(segmentId) ? segmentId : voiceId,
  );
  const startTimesMs = computeStartTimes(groups, utterance);

  return groups.map((words, index) => {
    const id =
      words.find(({ segmentId }) => segmentId && previousIds.has(segmentId))
        ?.segmentId ?? uuid.v4();
    previousIds.delete(id);
    const startMs = startTimesMs[index];
    return {
      id,
      sourceId: words[0].segmentId,
      text: joinWords(words),
      startMs,
      endMs: startTimesMs[index + 1] ?? Math.max(startMs, utterance.endMs),
      voiceId: findMajorityVoice(words),
      words: words.map(word => ({ ...word, segmentId: id })),
    };
  });
}
