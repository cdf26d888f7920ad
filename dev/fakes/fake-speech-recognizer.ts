import { createNanoEvents } from 'nanoevents';
import { convertMsToSamples } from '../../src/audio/audio-format';
import type { RecognitionLanguage } from '../../src/audio/speech/platform-recognizer';
import type {
  RecognizedWord,
  RecognizerErrorReason,
  SpeechProblem,
  SpeechRecognizer,
  SpeechRecognizerEvents,
} from '../../src/audio/speech/speech-recognizer';
import type { SampleRange } from '../../src/audio/speech/voice-activity';
import { splitTokens } from '../../src/audio/speech/word-alignment';
import type { Clock } from '../../src/services/clock';
import type { DeviceInfo } from '../../src/services/device';
import { createRecognitionLanguages } from './recognition-languages';

const DOWNLOAD_DURATION_MS = 3_000;
const DEFAULT_VOICE = 1;
const DEFAULT_DURATION_MS = 2_000;
const UTTERANCE_GAP_SAMPLE_COUNT = convertMsToSamples(1_000);

interface Utterance extends SampleRange {
  text: string;
  voice?: number;
  wordIds: number[];
}

/**
 * Emits the results that it is told to, and only between `start` and `stop`.
 * Each utterance has its own range of samples, whether or not the clock moves.
 */
export class FakeSpeechRecognizer implements SpeechRecognizer {
  /** The arguments of `start`, or null while stopped. */
  activeRequest: { language: string; biasingPhrases: string[] } | null = null;
  startCount = 0;
  /** The error that every `start` emits. */
  startError: RecognizerErrorReason | null = null;
  shouldFailToListLanguages = false;
  shouldFailToDownload = false;
  /** Replaces the default status of a language. */
  readonly languageStatuses = new Map<string, RecognitionLanguage['status']>();

  private readonly emitter = createNanoEvents<SpeechRecognizerEvents>();
  private startedAtMs = 0;
  private lastEndMs = 0;
  private nextId = 1;
  private nextSampleIndex = 0;
  private pendingUtterance?: Utterance;

  constructor(
    private readonly clock: Clock,
    private readonly deviceInfo: DeviceInfo,
    /** Learns whose voice each range holds, before its words are emitted. */
    private readonly onVoice: (range: SampleRange, voice: number) => void,
  ) {}

  on: SpeechRecognizer['on'] = (event, listener) =>
    this.emitter.on(event, listener);

  async getLanguages(): Promise<RecognitionLanguage[]> {
    if (this.shouldFailToListLanguages) {
      throw new Error('getLanguages failed: shouldFailToListLanguages=true');
    }
    return createRecognitionLanguages(this.deviceInfo.getLanguageTags()[0]).map(
      language => ({
        ...language,
        status: this.languageStatuses.get(language.tag) ?? language.status,
      }),
    );
  }

  async requestLanguageDownload(language: string): Promise<void> {
    if (this.shouldFailToDownload) {
      throw new Error(`Download refused for language=${language}`);
    }
    this.languageStatuses.set(language, 'downloading');
    this.clock.setTimeout(
      () => this.languageStatuses.set(language, 'installed'),
      DOWNLOAD_DURATION_MS,
    );
  }

  async isAvailable(language: string): Promise<boolean> {
    return (await this.getLanguages()).some(
      ({ tag, status }) => tag === language && status === 'installed',
    );
  }

  async start(language: string, biasingPhrases: string[] = []): Promise<void> {
    this.finishRecognition();
    this.startCount += 1;
    this.activeRequest = { language, biasingPhrases };
    this.startedAtMs = this.clock.getMonotonicMs();
    this.lastEndMs = 0;
    if (this.startError !== null) {
      this.emitError(this.startError);
    }
  }

  async stop(): Promise<void> {
    this.finishRecognition();
  }

  /** Without `voice`, the words have no label before their final. */
  emitPartial(text: string, voice?: number): void {
    if (this.activeRequest !== null) {
      const words = this.createWords(text, voice, DEFAULT_DURATION_MS);
      this.emitter.emit('partial', { text, words });
    }
  }

  /** The utterance ends now, and starts no earlier than the previous one ended. */
  emitFinal(
    text: string,
    voice = DEFAULT_VOICE,
    durationMs = DEFAULT_DURATION_MS,
  ): void {
    if (this.activeRequest === null) {
      return;
    }
    const endMs = Math.round(this.clock.getMonotonicMs() - this.startedAtMs);
    const startMs = Math.max(this.lastEndMs, endMs - durationMs);
    this.lastEndMs = endMs;
    const words = this.createWords(text, voice, durationMs);
    this.pendingUtterance = undefined;
    const id = this.nextId++;
    const audio = new Float32Array(convertMsToSamples(durationMs));
    this.emitter.emit('final', { id, text, words, startMs, endMs, audio });
  }

  emitProblem(problem: SpeechProblem | null): void {
    if (this.activeRequest !== null) {
      this.emitter.emit('problemChanged', problem);
    }
  }

  emitError(reason: RecognizerErrorReason = 'failure'): void {
    if (this.activeRequest !== null) {
      this.finishRecognition();
      this.emitter.emit('error', { reason });
    }
  }

  private finishRecognition(): void {
    if (this.pendingUtterance?.text) {
      this.emitFinal(this.pendingUtterance.text, this.pendingUtterance.voice);
    }
    this.activeRequest = null;
  }

  private openUtterance(
    voice: number | undefined,
    durationMs: number,
  ): Utterance {
    const startSampleIndex = this.nextSampleIndex;
    const endSampleIndex = startSampleIndex + convertMsToSamples(durationMs);
    this.nextSampleIndex = endSampleIndex + UTTERANCE_GAP_SAMPLE_COUNT;
    if (voice !== undefined) {
      this.onVoice({ startSampleIndex, endSampleIndex }, voice);
    }
    const wordIds = this.pendingUtterance?.wordIds ?? [];
    return { startSampleIndex, endSampleIndex, text: '', voice, wordIds };
  }

  /** Spreads the words of `text` over the pending utterance. A word keeps the identifier of its index. */
  private createWords(
    text: string,
    voice: number | undefined,
    durationMs: number,
  ): RecognizedWord[] {
    const utterance =
      this.pendingUtterance !== undefined &&
      this.pendingUtterance.voice === voice
        ? this.pendingUtterance
        : this.openUtterance(voice, durationMs);
    this.pendingUtterance = { ...utterance, text };
    const tokens = splitTokens(text);
    const wordSampleCount = Math.floor(
      (utterance.endSampleIndex - utterance.startSampleIndex) / tokens.length,
    );
    return tokens.map((token, index) => {
      const startSampleIndex =
        utterance.startSampleIndex + index * wordSampleCount;
      const endSampleIndex = startSampleIndex + wordSampleCount;
      return {
        id: (utterance.wordIds[index] ??= this.nextId++),
        text: token.text,
        arrivalSampleIndex: endSampleIndex,
        range: { startSampleIndex, endSampleIndex },
      };
    });
  }
}
