import { createMemoryDiagnostics } from '../../dev/fakes/fake-diagnostics';
import { createSpeakerEmbedder } from '../../src/audio/embedding/create-speaker-embedder';
import type { SpeakerEmbedder } from '../../src/audio/embedding/speaker-embedder';
import { systemClock } from '../../src/services/clock';
import { SPEAKER_MODEL_PATH } from '../models/model-paths';
import { createNodeModelRunner } from '../models/node-model-runner';

/** The app's embedder on the bundled model, for whole recordings. */
export function createNodeSpeakerEmbedder(): SpeakerEmbedder {
  return createSpeakerEmbedder({
    runner: createNodeModelRunner(SPEAKER_MODEL_PATH),
    clock: systemClock,
    diagnostics: createMemoryDiagnostics(systemClock),
  });
}
