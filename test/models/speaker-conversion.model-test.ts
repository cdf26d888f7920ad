import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { computeCosineSimilarity } from '../../src/audio/embedding/vector-math';
import { decodeAudio } from '../../tools/audio/decode-audio';
import { resolveAudioDataPath } from '../../tools/audio/manifest';
import { convertPublishedModel } from '../../tools/models/conversion/convert-speaker-model';
import {
  fetchModelSource,
  SPEAKER_CHECKPOINT_SOURCE,
} from '../../tools/models/model-sources';
import { createNodeModelRunner } from '../../tools/models/node-model-runner';

const MIN_COSINE_SIMILARITY = 0.9999;

/** An output of the authors' PyTorch implementation. */
interface Reference {
  path: string;
  sample_count: number;
  embedding: number[];
}

const mirrorDirectory = process.env.MODEL_MIRROR_DIRECTORY;
assert.ok(
  mirrorDirectory,
  'MODEL_MIRROR_DIRECTORY must name the directory that contains reference_embeddings.json.',
);
const references: Reference[] = JSON.parse(
  readFileSync(path.join(mirrorDirectory, 'reference_embeddings.json'), 'utf8'),
);

for (const reference of references) {
  test(`a conversion for ${reference.sample_count} samples matches the reference embedding`, async () => {
    const checkpoint = await fetchModelSource(
      SPEAKER_CHECKPOINT_SOURCE,
      mirrorDirectory,
    );
    const model = convertPublishedModel(checkpoint, reference.sample_count);
    const audio = decodeAudio(
      resolveAudioDataPath(path.relative('data', reference.path)),
    );

    const embedding = await createNodeModelRunner(model).runModel(
      audio.slice(0, reference.sample_count),
    );

    const similarity = computeCosineSimilarity(embedding, reference.embedding);
    assert.ok(similarity >= MIN_COSINE_SIMILARITY, `cosine is ${similarity}`);
  });
}
