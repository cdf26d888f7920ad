import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { WINDOW_SAMPLE_COUNT } from '../../src/audio/embedding/audio-windows';
import { computeCosineSimilarity } from '../../src/audio/embedding/vector-math';
import { decodeAudio } from '../../tools/audio/decode-audio';
import { resolveAudioDataPath } from '../../tools/audio/manifest';
import { convertSpeakerModel } from '../../tools/models/conversion/convert-speaker-model';
import { SPEAKER_MODEL_PATH } from '../../tools/models/model-paths';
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
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'speaker-conversion-'));
after(() => rmSync(outputDirectory, { recursive: true }));

async function assertMatchesReference(modelPath: string, reference: Reference) {
  const audio = decodeAudio(
    resolveAudioDataPath(path.relative('data', reference.path)),
  );
  const embedding = await createNodeModelRunner(modelPath).runModel(
    audio.slice(0, reference.sample_count),
  );
  const similarity = computeCosineSimilarity(embedding, reference.embedding);
  assert.ok(similarity >= MIN_COSINE_SIMILARITY, `cosine is ${similarity}`);
}

test('the bundled speaker model matches the reference embedding', async () => {
  const reference = references.find(
    ({ sample_count }) => sample_count === WINDOW_SAMPLE_COUNT,
  );
  assert.ok(reference);

  await assertMatchesReference(SPEAKER_MODEL_PATH, reference);
});

for (const reference of references) {
  test(`a conversion for ${reference.sample_count} samples matches the reference embedding`, async () => {
    const checkpoint = await fetchModelSource(
      SPEAKER_CHECKPOINT_SOURCE,
      mirrorDirectory,
    );
    const modelPath = path.join(outputDirectory, 'model.tflite');

    writeFileSync(
      modelPath,
      convertSpeakerModel(checkpoint, reference.sample_count),
    );

    await assertMatchesReference(modelPath, reference);
  });
}
