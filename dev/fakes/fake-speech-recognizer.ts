import { createNanoEvents } from 'nanoevents';
import type { RecognitionLanguage } from '../../src/audio/speech/platform-recognizer';
import type {
  RecognizerErrorReason,
  SpeechRecognizer,
  SpeechRecognizerEvents,
} from '../../src/audio/speech/speech-recognizer';
import type { Clock } from '../../src/services/clock';
import type { DeviceInfo } from '../../src/services/device';
import { createVoiceAudio } from './fake-speaker-embedder';
import { createRecognitionLanguages } from './recognition-languages';

const DOWNLOAD_DURATION_MS = 3_000;
const DEFAULT_VOICE = 1;
const DEFAULT_DURATION_MS = 2_000;

/** Emits the results that it is told to, and only between `start` and `stop`. */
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
  private pendingPartial = { text: '', voice: DEFAULT_VOICE };

  constructor(
    private readonly clock: Clock,
    private readonly deviceInfo: DeviceInfo,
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

  emitPartial(text: string, voice = DEFAULT_VOICE): void {
    if (this.activeRequest !== null) {
      this.pendingPartial = { text, voice };
      this.emitter.emit('partial', { text });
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
    this.pendingPartial = { text: '', voice };
    const audio = createVoiceAudio(voice, durationMs);
    this.emitter.emit('final', { text, startMs, endMs, audio });
  }

  emitError(reason: RecognizerErrorReason = 'failure'): void {
    if (this.activeRequest !== null) {
      this.finishRecognition();
      this.emitter.emit('error', { reason });
    }
  }

  private finishRecognition(): void {
    const { text, voice } = this.pendingPartial;
    if (text !== '') {
      this.emitFinal(text, voice);
    }
    this.activeRequest = null;
  }
}
