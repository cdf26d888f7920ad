import type { ModelRunner } from '../model-runner';
import type { SpeakerEmbedder } from './speaker-embedder';
import { projectEmbedding } from './speaker-projection';
import projection from './speaker-projection.generated.json';
import { computeWindowEmbeddings } from './window-embeddings';

/** `runner` runs assets/models/speaker-embedder.tflite. */
export function createSpeakerEmbedder(runner: ModelRunner): SpeakerEmbedder {
  return {
    async computeEmbedding(audio) {
      return projectEmbedding(
        projection,
        await computeWindowEmbeddings(runner, audio),
      );
    },
  };
}
