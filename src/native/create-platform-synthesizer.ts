import { SpeechSynthesis } from '@saylight/audio-engine';
import type { PlatformSynthesizer } from '../audio/synthesis/speech-synthesizer';

export function createPlatformSynthesizer(): PlatformSynthesizer {
  return SpeechSynthesis;
}
