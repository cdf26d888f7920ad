import type { Clock } from '../../services/clock';
import type { PlatformName } from '../../services/device';
import { convertMsToSamples } from '../audio-format';
import type { Microphone } from '../microphone/microphone';
import type { RecognitionResult } from './platform-recognizer';
import { UtteranceSegmenter } from './utterance-segmenter';
import {
  locateUtterance,
  rewindArrival,
  type TextArrival,
} from './utterance-timing';
import type { SampleRange, VoiceActivity } from './voice-activity';

/** Unchanged text for this long is a pause. Android usually ends its utterances itself, with better text. */
const PAUSE_MS: Record<PlatformName, number> = { ios: 1_000, android: 1_800 };
/** Unchanged text for this long ends an utterance even in a loud room. */
const NOISY_PAUSE_MS = 3_000;
const QUIET_SAMPLE_COUNT = convertMsToSamples(500);
/** A word can continue for this long after its first partial. */
const WORD_TAIL_SAMPLE_COUNT = convertMsToSamples(300);
/** A pause can begin this long before the result that precedes it arrives. */
const RESULT_LAG_SAMPLE_COUNT = convertMsToSamples(1_000);
/** Silence earlier than this before the first partial precedes the utterance, and is no pause. */
const LEAD_IN_SAMPLE_COUNT = convertMsToSamples(700);
const MAX_UTTERANCE_SAMPLE_COUNT = convertMsToSamples(15_000);
/** The last tokens of a running monologue stay pending, because they are still revised. */
const HELD_TOKEN_COUNT = 3;

interface TranscriberOptions {
  platform: PlatformName;
  clock: Clock;
  microphone: Microphone;
  voiceActivity: VoiceActivity;
  fromSampleIndex: number;
  onPartial(text: string): void;
  onUtterance(text: string, range: SampleRange): void;
}

/** Turns one task's raw results into partials and located utterances. */
export class TaskTranscriber {
  /** The origin of the platform's offsets. */
  firstSampleIndex: number;

  private readonly segmenter: UtteranceSegmenter;
  private utteranceEndIndex: number;
  private arrival?: TextArrival;
  private reportedRange: Partial<SampleRange> = {};
  private partialText = '';
  private lastChangeMs: number;
  private lastChangeIndex: number;

  constructor(private readonly options: TranscriberOptions) {
    this.firstSampleIndex = options.fromSampleIndex;
    this.utteranceEndIndex = options.fromSampleIndex;
    this.lastChangeIndex = options.fromSampleIndex;
    this.lastChangeMs = options.clock.getMonotonicMs();
    this.segmenter = new UtteranceSegmenter(options.platform, text =>
      this.emitUtterance(text),
    );
  }

  /** Index of the first sample after the emitted speech. */
  getUtteranceEndIndex(): number {
    return this.utteranceEndIndex;
  }

  getOpenTokenCount(): number {
    return this.segmenter.getOpenTokenCount();
  }

  /** Time since the text last changed. */
  getIdleMs(): number {
    return this.options.clock.getMonotonicMs() - this.lastChangeMs;
  }

  isRoomQuiet(): boolean {
    const { microphone, voiceActivity } = this.options;
    return !voiceActivity.hasVoiceAfter(
      microphone.getEndSampleIndex() - QUIET_SAMPLE_COUNT,
    );
  }

  handleResult(result: RecognitionResult): void {
    const { platform, voiceActivity } = this.options;
    if (result.kind === 'partial') {
      this.commitAfterPause();
    }
    this.segmenter.acceptResult(result, {
      isAfterPause: this.getIdleMs() >= PAUSE_MS[platform],
      hasNewVoice:
        !this.arrival &&
        voiceActivity.hasVoiceAfter(
          this.lastChangeIndex + WORD_TAIL_SAMPLE_COUNT,
        ),
    });
    this.recordArrival();
    if (result.kind === 'partial') {
      this.splitMonologue();
    } else {
      this.reportedRange = this.convertOffsets(result);
      this.segmenter.closeUtterance();
      this.reportedRange = {};
    }
    this.emitPartial();
  }

  /** Emits the pending text if the speaker has paused. */
  commitAfterPause(): void {
    const { platform, microphone, voiceActivity } = this.options;
    const idleMs = this.getIdleMs();
    if (!this.arrival || idleMs < PAUSE_MS[platform]) {
      return;
    }
    // The next speaker may have begun already, so the gap need not be the newest audio.
    const idleRange = {
      startIndex: Math.max(
        this.arrival.firstIndex - LEAD_IN_SAMPLE_COUNT,
        this.lastChangeIndex - RESULT_LAG_SAMPLE_COUNT,
      ),
      endIndex: microphone.getEndSampleIndex(),
    };
    if (
      idleMs >= NOISY_PAUSE_MS ||
      voiceActivity.hasGap(idleRange, QUIET_SAMPLE_COUNT)
    ) {
      this.commitText();
    }
  }

  commitText(): void {
    this.segmenter.commitText();
  }

  private recordArrival(): void {
    const tokenCount = this.segmenter.getPendingTokenCount();
    if (this.segmenter.getPendingText() === this.partialText) {
      return;
    }
    const index = this.options.microphone.getEndSampleIndex();
    this.lastChangeMs = this.options.clock.getMonotonicMs();
    this.lastChangeIndex = index;
    if (tokenCount === 0) {
      this.arrival = undefined;
    } else if (tokenCount > (this.arrival?.tokenCount ?? 0)) {
      this.arrival = {
        firstIndex: index,
        firstTokenCount: tokenCount,
        ...this.arrival,
        lastIndex: index,
        tokenCount,
      };
    }
  }

  private splitMonologue(): void {
    const { arrival } = this;
    if (
      !arrival ||
      arrival.lastIndex - arrival.firstIndex < MAX_UTTERANCE_SAMPLE_COUNT ||
      this.segmenter.getPendingTokenCount() <= HELD_TOKEN_COUNT
    ) {
      return;
    }
    this.arrival = rewindArrival(arrival, HELD_TOKEN_COUNT);
    this.segmenter.commitText(HELD_TOKEN_COUNT);
    this.recordArrival();
  }

  /** A platform without timing reports zeros. */
  private convertOffsets({
    startOffsetMs,
    endOffsetMs,
  }: RecognitionResult): Partial<SampleRange> {
    if (!startOffsetMs && !endOffsetMs) {
      return {};
    }
    const convertOffset = (offsetMs?: number) =>
      offsetMs === undefined
        ? undefined
        : this.firstSampleIndex + convertMsToSamples(offsetMs);
    return {
      startIndex: convertOffset(startOffsetMs),
      endIndex: convertOffset(endOffsetMs),
    };
  }

  private emitPartial(): void {
    const text = this.segmenter.getPendingText();
    if (text !== this.partialText) {
      this.partialText = text;
      this.options.onPartial(text);
    }
  }

  private emitUtterance(text: string): void {
    const { microphone, voiceActivity, onUtterance } = this.options;
    const range = locateUtterance({
      // `recordArrival` has run for any text that is pending.
      arrival: this.arrival as TextArrival,
      reportedRange: this.reportedRange,
      bounds: {
        startIndex: Math.max(this.utteranceEndIndex, this.firstSampleIndex),
        endIndex: microphone.getEndSampleIndex(),
      },
      voiceActivity,
    });
    this.utteranceEndIndex = range.endIndex;
    this.arrival = undefined;
    this.partialText = '';
    onUtterance(text, range);
  }
}
