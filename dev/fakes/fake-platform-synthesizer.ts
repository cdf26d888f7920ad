import type {
  PlatformSynthesizer,
  SystemVoice,
} from '../../src/audio/synthesis/speech-synthesizer';
import type { Clock } from '../../src/services/clock';

/** Plays nothing. An utterance lasts `utteranceDurationMs`. */
export class FakePlatformSynthesizer implements PlatformSynthesizer {
  voices: SystemVoice[] = [
    { id: 'en-network', tag: 'en-US', isOffline: false },
    { id: 'en-local', tag: 'en-US', isOffline: true },
    { id: 'de-local', tag: 'de-DE', isOffline: true },
    { id: 'es-network', tag: 'es-ES', isOffline: false },
  ];
  volume = 0.8;
  utteranceDurationMs = 2_000;
  shouldFail = false;
  readonly utterances: { text: string; voiceId: string }[] = [];

  private endUtterance: (() => void) | null = null;

  constructor(private readonly clock: Clock) {}

  get isSpeaking(): boolean {
    return this.endUtterance !== null;
  }

  async listVoices(): Promise<SystemVoice[]> {
    return this.voices;
  }

  async getVolume(): Promise<number> {
    return this.volume;
  }

  async speak(text: string, voiceId: string): Promise<void> {
    this.stop();
    if (this.shouldFail) {
      throw new Error('FakePlatformSynthesizer.shouldFail is true');
    }
    this.utterances.push({ text, voiceId });
    await new Promise<void>(resolve => {
      const cancelTimeout = this.clock.setTimeout(
        () => this.stop(),
        this.utteranceDurationMs,
      );
      this.endUtterance = () => {
        cancelTimeout();
        resolve();
      };
    });
  }

  stop(): void {
    this.endUtterance?.();
    this.endUtterance = null;
  }
}
