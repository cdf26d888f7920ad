import {
  convertMsToSamples,
  convertSamplesToMs,
} from '../../../audio/audio-format';
import type { Microphone } from '../../../audio/microphone/microphone';
import type {
  FinalResult,
  RecognizedWord,
  Revision,
  SpeechRecognizer,
} from '../../../audio/speech/speech-recognizer';
import { joinWords } from '../../../audio/speech/word-alignment';
import { estimateWordStart } from '../../../audio/speech/word-timing';
import type { Clock } from '../../../services/clock';
import type { Unsubscribe } from '../../../services/events';
import type {
  SpeakerTimeline,
  VoiceCorrections,
  VoiceId,
} from '../../speakers/timeline/speaker-timeline';
import {
  applyVoices,
  groupWords,
  inheritLabels,
  type LabelledWord,
} from './labelled-words';
import {
  splitUtterance,
  type Utterance,
  type UtteranceSegment,
} from './split-utterance';

/** A final's unlabelled words wait this long for a voice of their own. */
const LABEL_TIMEOUT_MS = 3_000;
/** As long as the timeline keeps its audio. Older segments no longer change. */
const HISTORY_SAMPLE_COUNT = convertMsToSamples(10 * 60_000);

/** One voice's words in the partial result. */
export interface PartialRun {
  voiceId: VoiceId | null;
  text: string;
  startMs: number;
}

export interface TranscriptStage {
  getSessionTimeMs(): number;
  /** Whether the user has corrected, moved or bookmarked the segment. */
  isSegmentFixed(segmentId: string): boolean;
  showPartial(text: string, runs: PartialRun[]): void;
  saveSegments(segments: UtteranceSegment[], removedSegmentIds: string[]): void;
}

export interface CaptionStages {
  clock: Clock;
  microphone: Microphone;
  recognizer: SpeechRecognizer;
  echoFilter: { removeEcho(words: RecognizedWord[]): RecognizedWord[] };
  timeline: SpeakerTimeline;
  transcript: TranscriptStage;
  wordAlerts: { checkWords(words: LabelledWord[], isFinal: boolean): void };
  announcer: {
    announceSegments(segments: UtteranceSegment[], isSettled: boolean): void;
  };
}

interface LiveUtterance extends Utterance {
  segments: UtteranceSegment[];
  /** True once `LABEL_TIMEOUT_MS` has passed. */
  isSettled: boolean;
}

/**
 * The captions of one session, from its Start to its Stop:
 *
 *     microphone ─┬→ recognizer → echo filter → words ─┬→ partial, segments → transcript
 *                 └→ speaker timeline ──────→ voices ──┘  └→ word alerts, announcer
 *
 * Text never waits for a voice. Whenever either changes, the words are labelled and split again.
 */
export class CaptionPipeline {
  private readonly subscriptions: Unsubscribe[];
  /** By final identifier, oldest first. */
  private readonly utterances = new Map<number, LiveUtterance>();
  private partialWords: LabelledWord[] = [];
  private isListening = false;
  /** The moment of the recognizer's last start, to which its times are relative. */
  private origin = { sessionMs: 0, sampleIndex: 0 };

  constructor(private readonly stages: CaptionStages) {
    const { microphone, recognizer, timeline } = stages;
    this.subscriptions = [
      microphone.on('chunk', chunk => {
        if (this.isListening) {
          timeline.addChunk(chunk);
        }
      }),
      recognizer.on('partial', ({ words }) => this.handlePartial(words)),
      recognizer.on('final', result => this.handleFinal(result)),
      recognizer.on('revision', revision => this.handleRevision(revision)),
      timeline.on('labelsChanged', index => this.handleLabelsChanged(index)),
    ];
  }

  setCorrections(corrections: VoiceCorrections): void {
    this.stages.timeline.setCorrections(corrections);
  }

  /** While already listening, it changes the settings without skipping audio. */
  async listen(language: string, biasingPhrases: string[]): Promise<void> {
    const { microphone, recognizer, transcript } = this.stages;
    const origin = {
      sessionMs: transcript.getSessionTimeMs(),
      sampleIndex: microphone.getEndSampleIndex(),
    };
    this.isListening = true;
    await recognizer.start(language, biasingPhrases);
    // The last results of an earlier start arrive during this one.
    this.origin = origin;
  }

  /** Ignores the audio from now on, and resolves after the last words and labels. The voices are kept. */
  async pause(): Promise<void> {
    this.isListening = false;
    await this.stages.recognizer.stop();
    await this.stages.timeline.flush();
  }

  /** Refines the labels once more, and releases the stages. */
  async finish(): Promise<void> {
    this.isListening = false;
    await this.stages.recognizer.stop();
    await this.stages.timeline.finish();
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.utterances.forEach(utterance => this.settleUtterance(utterance));
  }

  private handlePartial(recognizedWords: RecognizedWord[]): void {
    const words = this.stages.echoFilter.removeEcho(recognizedWords);
    this.partialWords = inheritLabels(words, this.partialWords);
    this.stages.timeline.addWords(words);
    this.updatePartial();
  }

  private handleFinal({ id, startMs, endMs, ...result }: FinalResult): void {
    const { clock, echoFilter, timeline } = this.stages;
    const words = echoFilter.removeEcho(result.words);
    const utterance: LiveUtterance = {
      startMs: Math.max(0, Math.round(this.origin.sessionMs + startMs)),
      endMs: Math.max(0, Math.round(this.origin.sessionMs + endMs)),
      words: inheritLabels(words, this.partialWords),
      segments: [],
      isSettled: false,
    };
    this.partialWords = [];
    this.utterances.set(id, utterance);
    timeline.addWords(words);
    this.updateUtterance(utterance);
    this.updatePartial();
    clock.setTimeout(() => this.settleUtterance(utterance), LABEL_TIMEOUT_MS);
    this.expireUtterances(result.words[0]?.arrivalSampleIndex ?? 0);
  }

  private handleRevision({ finalId, words: revisedWords }: Revision): void {
    const utterance = this.utterances.get(finalId);
    if (utterance !== undefined) {
      const words = this.stages.echoFilter.removeEcho(revisedWords);
      const previousText = joinWords(utterance.words);
      utterance.words = inheritLabels(words, utterance.words);
      this.stages.timeline.addWords(words);
      this.updateUtterance(utterance, joinWords(words) !== previousText);
    }
  }

  private handleLabelsChanged(startSampleIndex: number): void {
    for (const utterance of this.utterances.values()) {
      const lastWord = utterance.words.at(-1);
      if (lastWord && lastWord.arrivalSampleIndex >= startSampleIndex) {
        this.updateUtterance(utterance);
      }
    }
    if (this.partialWords.length > 0) {
      this.updatePartial();
    }
  }

  private labelWords(words: LabelledWord[], isSettled = false): LabelledWord[] {
    return applyVoices(
      words,
      this.stages.timeline.labelWords(words),
      isSettled,
    );
  }

  private updatePartial(): void {
    const words = this.labelWords(this.partialWords);
    const { sessionMs, sampleIndex } = this.origin;
    const runs = groupWords(words, word => word.voiceId).map(runWords => ({
      voiceId: runWords[0].voiceId,
      text: joinWords(runWords),
      startMs:
        sessionMs +
        convertSamplesToMs(estimateWordStart(runWords[0]) - sampleIndex),
    }));
    this.partialWords = words;
    this.stages.transcript.showPartial(joinWords(words), runs);
    this.stages.wordAlerts.checkWords(words, false);
  }

  private updateUtterance(utterance: LiveUtterance, isRevised = false): void {
    const { transcript, wordAlerts, announcer } = this.stages;
    const { segments: previousSegments, isSettled } = utterance;
    const words = this.labelWords(utterance.words, isSettled);
    const segments = splitUtterance({ ...utterance, words }, segmentId =>
      transcript.isSegmentFixed(segmentId),
    );
    utterance.segments = segments;
    utterance.words = segments.flatMap(segment => segment.words);

    const changedSegments = segments.filter(
      segment => !previousSegments.some(other => isSameSegment(segment, other)),
    );
    const removedSegmentIds = previousSegments
      .map(({ id }) => id)
      .filter(id => !segments.some(segment => segment.id === id));
    if (changedSegments.length > 0 || removedSegmentIds.length > 0) {
      transcript.saveSegments(changedSegments, removedSegmentIds);
    }
    // A label that is refined long after the words were said notifies nobody.
    if (isRevised || !isSettled) {
      wordAlerts.checkWords(utterance.words, true);
      announcer.announceSegments(segments, isSettled);
    }
  }

  private settleUtterance(utterance: LiveUtterance): void {
    if (!utterance.isSettled) {
      utterance.isSettled = true;
      this.updateUtterance(utterance);
      this.stages.announcer.announceSegments(utterance.segments, true);
    }
  }

  private expireUtterances(sampleIndex: number): void {
    for (const [id, { words }] of this.utterances) {
      const lastIndex = words.at(-1)?.arrivalSampleIndex ?? 0;
      if (lastIndex >= sampleIndex - HISTORY_SAMPLE_COUNT) {
        return;
      }
      this.utterances.delete(id);
    }
  }
}

function isSameSegment(
  first: UtteranceSegment,
  second: UtteranceSegment,
): boolean {
  return (['id', 'text', 'voiceId', 'startMs', 'endMs'] as const).every(
    field => first[field] === second[field],
  );
}
