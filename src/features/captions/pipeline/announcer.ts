import type { RecognizedWord } from '../../../audio/speech/speech-recognizer';
import { createKey } from '../../../audio/speech/word-alignment';
import type { ScreenReader } from '../../../services/device';
import type { VoiceId } from '../../speakers/timeline/speaker-timeline';
import type { Speaker } from '../../transcripts/transcript-records';
import type { EchoFilter } from './echo-filter';
import type { UtteranceSegment } from './split-utterance';

/** More words than can still be revised. */
const MAX_REMEMBERED_WORD_COUNT = 3_000;

/** Ignores case and punctuation, except between digits: 1.5 is not 15. */
function getSpelling({ text }: RecognizedWord): string {
  return createKey(text.trim().replace(/(\d)[.,:-](?=\d)/g, '$1_'));
}

/** By word identifier. A signature includes the neighbors, so that it changes when one is removed. */
function createSignatures(words: RecognizedWord[]): Map<number, string> {
  return new Map(
    words.map((word, index) => [
      word.id,
      [words[index - 1]?.id, getSpelling(word), words[index + 1]?.id].join(' '),
    ]),
  );
}

/** Sends other people's captions to the screen reader: once, and again if a word is corrected or removed. */
export class Announcer {
  private readonly signaturesByWordId = new Map<number, string | undefined>();

  constructor(
    private readonly screenReader: ScreenReader,
    private readonly echoFilter: EchoFilter,
    private readonly getSpeaker: (voiceId: VoiceId) => Speaker | undefined,
  ) {}

  /** An unlabelled segment waits for its speaker until it `isSettled`. */
  announceSegments(segments: UtteranceSegment[], isSettled: boolean): void {
    const signatures = createSignatures(segments.flatMap(({ words }) => words));
    for (const segment of segments) {
      if (segment.voiceId === null && !isSettled) {
        return;
      }
      const isChanged = segment.words.some(
        ({ id }) => this.signaturesByWordId.get(id) !== signatures.get(id),
      );
      if (isChanged) {
        this.rememberWords(segment.words, signatures);
        this.announceSegment(segment);
      }
    }
  }

  private announceSegment({ voiceId, text }: UtteranceSegment): void {
    const speaker = voiceId === null ? undefined : this.getSpeaker(voiceId);
    if (speaker === undefined) {
      this.screenReader.announceMessage(text);
    } else if (!speaker.isUser) {
      const message = `${speaker.label}: ${text}`;
      this.screenReader.announceMessage(message);
      if (this.screenReader.isEnabled()) {
        this.echoFilter.expectMessage(message);
      }
    }
  }

  private rememberWords(
    words: RecognizedWord[],
    signatures: Map<number, string>,
  ): void {
    words.forEach(({ id }) =>
      this.signaturesByWordId.set(id, signatures.get(id)),
    );
    for (const wordId of this.signaturesByWordId.keys()) {
      if (this.signaturesByWordId.size <= MAX_REMEMBERED_WORD_COUNT) {
        return;
      }
      this.signaturesByWordId.delete(wordId);
    }
  }
}
