import type { SpeechOutcome } from '../../../audio/synthesis/speech-synthesizer';
import type { AppThunk } from '../../../store/types';
import type { Reply } from './phrases';

export type SpeakResult = SpeechOutcome | 'failed';

/** Resolves when the utterance has ended. Never rejects. */
export function speakReply({
  text,
  languageTag,
}: Reply): AppThunk<Promise<SpeakResult>> {
  return async (_dispatch, _getState, { speechSynthesizer, diagnostics }) => {
    try {
      const outcome = await speechSynthesizer.speak(text, languageTag);
      diagnostics.recordEvent(`synthesis.${outcome}`);
      return outcome;
    } catch (error) {
      diagnostics.recordError('synthesis.failed', error);
      return 'failed';
    }
  };
}
