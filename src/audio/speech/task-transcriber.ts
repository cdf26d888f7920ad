import type { PlatformName } from '../../services/device';
import { convertMsToSamples } from '../audio-format';
import type { Microphone } from '../microphone/microphone';
import type { RecognitionResult } from './platform-recognizer';
import { isTextReset, type Transition } from './reset-detection';
import type { RecognizedWord } from './speech-recognizer';
import {
  areWordsEqual,
  groupByFinal,
  reviseWords,
  type TaskWord,
} from './task-words';
import type { SampleRange, VoiceActivity } from './voice-activity';
import { alignKeys, getKeys, joinWords, splitTokens } from './word-alignment';
import { readWordRanges } from './word-timing';

/** A word can continue for this long after its first partial. */
const WORD_TAIL_SAMPLE_COUNT = convertMsToSamples(300);
/** Two reports of one word's start differ by less. */
const TIME_TOLERANCE_SAMPLE_COUNT = convertMsToSamples(200);
const MAX_PARTIAL_SAMPLE_COUNT = convertMsToSamples(15_000);
/** The last words of a running monologue stay in the partial. */
const HELD_WORD_COUNT = 3;
/** Bounds the memory of a task that runs for hours. */
const MAX_EARLIER_HYPOTHESIS_COUNT = 100;

export interface TranscriberOptions {
  platform: PlatformName;
  microphone: Microphone;
  voiceActivity: VoiceActivity;
  fromSampleIndex: number;
  onPartial(words: RecognizedWord[]): void;
  onFinal(finalId: number, words: RecognizedWord[]): void;
  onRevision(finalId: number, words: RecognizedWord[]): void;
}

/** The words that one result of the platform replaces as a whole. */
interface Hypothesis {
  words: TaskWord[];
  state: Transition['previousState'];
}

let nextFinalId = 1;

/** Whether a result whose first word has `key` and `range` begins no later than `hypothesis`. */
function startsAtHypothesis(
  { words, state }: Hypothesis,
  key: string,
  { startSampleIndex }: SampleRange,
): boolean {
  const word = words.at(0);
  if (word?.range !== undefined) {
    const sampleCount = Math.abs(
      word.range.startSampleIndex - startSampleIndex,
    );
    return word.key === key && sampleCount < TIME_TOLERANCE_SAMPLE_COUNT;
  }
  return (
    word !== undefined &&
    state !== 'closed' &&
    startSampleIndex + TIME_TOLERANCE_SAMPLE_COUNT < word.arrivalSampleIndex
  );
}

/** Turns one task's raw results, cumulative or not, into partials, finals and revisions. */
export class TaskTranscriber {
  /** The origin of the platform's offsets. */
  firstSampleIndex: number;

  private earlier: Hypothesis[] = [];
  private current: Hypothesis = { words: [], state: 'closed' };
  private emittedPartial: TaskWord[] = [];

  constructor(private readonly options: TranscriberOptions) {
    this.firstSampleIndex = options.fromSampleIndex;
  }

  getLastWord(): RecognizedWord | undefined {
    return this.current.words.at(-1) ?? this.earlier.at(-1)?.words.at(-1);
  }

  /** Size of the text that the platform may send again with each result. */
  getOpenWordCount(): number {
    const { words, state } = this.current;
    const isReleased =
      state === 'closed' && this.options.platform === 'android';
    return isReleased ? 0 : words.length;
  }

  /** Returns whether the result changed the text. */
  handleResult({ kind, text, wordTimes = [] }: RecognitionResult): boolean {
    const tokens = splitTokens(text);
    // Both platforms send empty results, which do not retract anything.
    if (tokens.length === 0) {
      if (kind !== 'partial') {
        this.commitPartial();
      }
      return false;
    }
    const keys = getKeys(tokens);
    const captureEndIndex = this.options.microphone.getEndSampleIndex();
    const ranges = readWordRanges(keys, wordTimes, {
      originIndex: this.firstSampleIndex,
      lastArrivalIndex: this.getLastWord()?.arrivalSampleIndex ?? 0,
      captureEndIndex,
    });
    this.selectHypothesis(kind, keys, ranges[0]);

    const { words: previousWords, state: previousState } = this.current;
    const words = reviseWords(previousWords, tokens, {
      ranges,
      previousArrivalIndex:
        this.earlier.at(-1)?.words.at(-1)?.arrivalSampleIndex ??
        this.firstSampleIndex,
      captureEndIndex,
      isLate:
        kind !== 'partial' &&
        previousState === 'paused' &&
        previousWords.length > 0,
    });
    const isChanged = joinWords(previousWords) !== joinWords(words);
    this.current.words = words;
    this.emitRevisions(previousWords, words);

    if (kind !== 'partial') {
      this.current.state = 'closed';
      this.commitPartial();
    } else if (isChanged && this.getPartialWords().length > 0) {
      this.current.state = 'growing';
      this.splitMonologue();
    }
    this.emitPartial();
    return isChanged;
  }

  /** The text has stopped changing, so the next result may be a reset. */
  recordPause(): void {
    if (this.current.state === 'growing') {
      this.current.state = 'paused';
    }
  }

  /** Emits the partial as a final, which a later result can still revise. */
  commitPartial(): void {
    this.recordPause();
    this.commitWords(this.getPartialWords());
  }

  /** Makes `current` the words that a result replaces: none after a reset, or several hypotheses. */
  private selectHypothesis(
    kind: RecognitionResult['kind'],
    keys: string[],
    firstRange?: SampleRange,
  ): void {
    const hypotheses = [...this.earlier, this.current];
    const restatedIndex =
      kind === 'partial'
        ? -1
        : this.findRestatedIndex(hypotheses, kind, keys, firstRange);
    if (restatedIndex !== -1) {
      this.earlier = hypotheses.slice(0, restatedIndex);
      this.current.words = hypotheses
        .slice(restatedIndex)
        .flatMap(({ words }) => words);
      return;
    }
    const precedingCount = this.countWordsBefore(firstRange);
    if (precedingCount > 0) {
      this.splitHypothesis(precedingCount);
    } else if (this.isReset(kind, keys)) {
      this.commitPartial();
      this.splitHypothesis(this.current.words.length);
    }
  }

  /** The words of the finals that were complete before `range`, which a result that starts there cannot restate. */
  private countWordsBefore(range?: SampleRange): number {
    const { words } = this.current;
    const isFinalEnd = words.map(
      ({ finalId, arrivalSampleIndex }, index) =>
        finalId !== undefined &&
        finalId !== words[index + 1]?.finalId &&
        arrivalSampleIndex < (range?.startSampleIndex ?? 0),
    );
    return isFinalEnd.lastIndexOf(true) + 1;
  }

  private splitHypothesis(wordCount: number): void {
    const { words, state } = this.current;
    this.earlier = [
      ...this.earlier.slice(1 - MAX_EARLIER_HYPOTHESIS_COUNT),
      { words: words.slice(0, wordCount), state },
    ];
    this.current = { words: words.slice(wordCount), state };
  }

  /**
   * The first of the hypotheses that an utterance or final result covers, if
   * its times or its text show that it covers more than a partial would, or -1.
   */
  private findRestatedIndex(
    hypotheses: Hypothesis[],
    kind: RecognitionResult['kind'],
    keys: string[],
    firstRange?: SampleRange,
  ): number {
    const timedIndex = hypotheses.findIndex(
      hypothesis =>
        firstRange && startsAtHypothesis(hypothesis, keys[0], firstRange),
    );
    if (timedIndex !== -1) {
      return timedIndex;
    }
    // A final may restate the whole task, and an utterance all text since the last one.
    const firstIndex =
      kind === 'final'
        ? 0
        : this.earlier.map(({ state }) => state).lastIndexOf('closed') + 1;
    const countEdits = (index: number) =>
      alignKeys(
        hypotheses.slice(index).flatMap(({ words }) => getKeys(words)),
        keys,
      ).editCount;
    const isRestated =
      firstIndex < this.earlier.length &&
      countEdits(firstIndex) <
        Math.min(countEdits(this.earlier.length), keys.length / 2);
    return isRestated ? firstIndex : -1;
  }

  private isReset(kind: RecognitionResult['kind'], keys: string[]): boolean {
    const { platform, voiceActivity } = this.options;
    const { words, state } = this.current;
    const lastArrivalIndex = words.at(-1)?.arrivalSampleIndex;
    if (lastArrivalIndex === undefined) {
      return false;
    }
    const voiceStartIndex = lastArrivalIndex + WORD_TAIL_SAMPLE_COUNT;
    return isTextReset({
      platform,
      kind,
      keys,
      previousKeys: getKeys(words),
      previousState: state,
      hasNewVoice:
        state !== 'growing' && voiceActivity.hasVoiceAfter(voiceStartIndex),
    });
  }

  private getPartialWords(): TaskWord[] {
    return this.current.words.filter(({ finalId }) => finalId === undefined);
  }

  private splitMonologue(): void {
    const words = this.getPartialWords();
    const sampleCount =
      words[words.length - 1].arrivalSampleIndex - words[0].arrivalSampleIndex;
    if (sampleCount >= MAX_PARTIAL_SAMPLE_COUNT) {
      this.commitWords(words.slice(0, -HELD_WORD_COUNT));
    }
  }

  private commitWords(words: TaskWord[]): void {
    if (words.length > 0) {
      const finalId = nextFinalId++;
      words.forEach(word => (word.finalId = finalId));
      this.emittedPartial = [];
      this.options.onFinal(finalId, words);
    }
  }

  private emitRevisions(previousWords: TaskWord[], words: TaskWord[]): void {
    const wordsByFinalId = groupByFinal(words);
    groupByFinal(previousWords).forEach((previousFinalWords, finalId) => {
      const finalWords = wordsByFinalId.get(finalId) ?? [];
      if (!areWordsEqual(previousFinalWords, finalWords)) {
        this.options.onRevision(finalId, finalWords);
      }
    });
  }

  private emitPartial(): void {
    const words = this.getPartialWords();
    if (!areWordsEqual(this.emittedPartial, words)) {
      this.emittedPartial = words;
      this.options.onPartial(words);
    }
  }
}
