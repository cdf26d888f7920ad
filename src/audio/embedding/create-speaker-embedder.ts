import { convertSamplesToMs } from '../audio-format';
import type { ModelRunner } from '../model-runner';
import type { SpeakerEmbedder } from './speaker-embedder';
import { poolWindowEmbeddings, projectEmbedding } from './speaker-projection';
import projection from './speaker-projection.generated.json';
import { computeWindowEmbeddings } from './window-embeddings';

/** `runner` runs assets/models/speaker-embedder.tflite. */
export function createSpeakerEmbedder(runner: ModelRunner): SpeakerEmbedder {
  return {
    async computeEmbedding(audio) {
      const embedding = projectEmbedding(
        projection,
        poolWindowEmbeddings(await computeWindowEmbeddings(runner, audio)),
        convertSamplesToMs(audio.length),
      );
      // One NaN would corrupt a speaker's running mean for the rest of the session.
      if (!embedding.every(Number.isFinite)) {
        throw new Error('The speaker model returned a non-finite value.');
      }
      return embedding;
    },
  };
}
