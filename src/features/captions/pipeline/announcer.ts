import type { RecognizedWord } from '../../../audio/speech/speech-recognizer';
import { createKey } from '../../../audio/speech/word-alignment';
import type { ScreenReader } from '../../../services/device';
import type { VoiceId } from '../../speakers/timeline/speaker-timeline';
import type { Speaker } from '../../transcripts/transcript-records';
import type { EchoFilter } from './echo-filter';
import type { UtteranceSegment } from './split-utterance';

/** More words than can still be revised. */
const MAX_REMEMBERED_WORD_COUNT = 3_000;

function getSpelling({ text }: RecognizedWord): string {
  return createKey(text.trim());
}

/** Sends other people's captions to the screen reader: once, and again if a word is corrected. */
export class Announcer {
  private readonly spellingsByWordId = new Map<number, string>();

  constructor(
    private readonly screenReader: ScreenReader,
    private readonly echoFilter: EchoFilter,
    private readonly getSpeaker: (voiceId: VoiceId) => Speaker | undefined,
  ) {}

  /** An unlabelled segment waits for its speaker until it `isSettled`. */
  announceSegments(segments: UtteranceSegment[], isSettled: boolean): void {
    for (const segment of segments) {
      if (segment.voiceId === null && !isSettled) {
        return;
      }
      const hasNewWord = segment.words.some(
        word => this.spellingsByWordId.get(word.id) !== getSpelling(word),
      );
      if (hasNewWord) {
        this.rememberWords(segment.words);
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

  private rememberWords(words: RecognizedWord[]): void {
    words.forEach(word =>
      this.spellingsByWordId.set(word.id, getSpelling(word)),
    );
    for (const wordId of this.spellingsByWordId.keys()) {
      if (this.spellingsByWordId.size <= MAX_REMEMBERED_WORD_COUNT) {
        return;
      }
      this.spellingsByWordId.delete(wordId);
    }
  }
}
