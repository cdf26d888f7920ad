import { createNanoEvents } from 'nanoevents';
import type { Clock } from '../../services/clock';
import { findBestLanguage } from '../speech/language-matching';
import type {
  PlatformSynthesizer,
  SpeechOutcome,
  SpeechSynthesizer,
  SpeechSynthesizerEvents,
} from './speech-synthesizer';

/** Captions ignore the microphone during an utterance, so one that never ends has to time out. */
const BASE_TIMEOUT_MS = 10_000;
/** Covers Chinese at a slow speech rate. */
const TIMEOUT_PER_CHARACTER_MS = 400;

export function createSpeechSynthesizer(
  platformSynthesizer: PlatformSynthesizer,
  clock: Clock,
): SpeechSynthesizer {
  const emitter = createNanoEvents<SpeechSynthesizerEvents>();
  let isSpeaking = false;
  /** Resolves the pending `speak` call, and identifies it. */
  let resolveRequest: ((outcome: SpeechOutcome) => void) | null = null;

  function stop(): void {
    resolveRequest?.('ended');
    resolveRequest = null;
    if (isSpeaking) {
      isSpeaking = false;
      emitter.emit('speakingChanged', false);
      platformSynthesizer.stop();
    }
  }

  async function playUtterance(
    text: string,
    languageTag: string,
    isCancelled: () => boolean,
  ): Promise<SpeechOutcome> {
    const [voices, volume] = await Promise.all([
      platformSynthesizer.listVoices(),
      platformSynthesizer.getVolume(),
    ]);
    const voice = findBestLanguage(
      [languageTag],
      voices.filter(({ isOffline }) => isOffline),
    );
    if (voice === undefined) {
      return 'noVoice';
    }
    // The user cannot hear that nothing is played.
    if (volume === 0) {
      return 'muted';
    }
    if (!isCancelled()) {
      isSpeaking = true;
      emitter.emit('speakingChanged', true);
      await platformSynthesizer.speak(text, voice.id);
    }
    return 'ended';
  }

  function speak(text: string, languageTag: string): Promise<SpeechOutcome> {
    stop();
    return new Promise((resolve, reject) => {
      resolveRequest = resolve;
      const isCancelled = () => resolveRequest !== resolve;
      const timeoutMs =
        BASE_TIMEOUT_MS + text.length * TIMEOUT_PER_CHARACTER_MS;
      const cancelTimeout = clock.setTimeout(() => {
        reject(new Error(`The utterance exceeded timeoutMs=${timeoutMs}`));
        finishRequest();
      }, timeoutMs);

      function finishRequest(): void {
        cancelTimeout();
        if (!isCancelled()) {
          stop();
        }
      }

      playUtterance(text, languageTag, isCancelled)
        .then(resolve, reject)
        .finally(finishRequest);
    });
  }

  return {
    on: (event, listener) => emitter.on(event, listener),
    speak,
    stop,
  };
}
