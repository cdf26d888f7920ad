import { convertMsToSamples } from '../../src/audio/audio-format';
import {
  EMBEDDING_LENGTH,
  type Embedding,
  type SpeakerEmbedder,
} from '../../src/audio/embedding/speaker-embedder';

export const USER_VOICE = 0;

const voicesByAudio = new WeakMap<Float32Array, number>();

/** Each voice from 0 to 63 has a fixed vector that is orthogonal to the others. */
export function createVoiceEmbedding(voice: number): Embedding {
  return Array.from({ length: EMBEDDING_LENGTH }, (_value, index) =>
    Number(index === voice),
  );
}

/** Audio that `FakeSpeakerEmbedder` attributes to `voice`. */
export function createVoiceAudio(
  voice: number,
  durationMs: number,
): Float32Array {
  const audio = new Float32Array(convertMsToSamples(durationMs));
  voicesByAudio.set(audio, voice);
  return audio;
}

export class FakeSpeakerEmbedder implements SpeakerEmbedder {
  shouldFail = false;
  /** The voices of the next recordings from the microphone. After them, it is the user's. */
  microphoneVoices: number[] = [];

  async computeEmbedding(audio: Float32Array): Promise<Embedding> {
    if (this.shouldFail) {
      throw new Error('computeEmbedding failed: shouldFail=true');
    }
    return createVoiceEmbedding(
      voicesByAudio.get(audio) ?? this.microphoneVoices.shift() ?? USER_VOICE,
    );
  }
}
