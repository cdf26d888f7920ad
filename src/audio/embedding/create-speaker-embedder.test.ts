import { createSpeakerEmbedder } from './create-speaker-embedder';
import { EMBEDDING_LENGTH } from './speaker-embedder';

const MODEL_OUTPUT = new Float32Array(192).map((_, index) => Math.sin(index));
const AUDIO = new Float32Array(16_000);

function createEmbedder(runModel) {
  return createSpeakerEmbedder({ loadModel: async () => {}, runModel });
}

describe('createSpeakerEmbedder', () => {
  it('resolves to a unit vector of 64 values', async () => {
    const embedding = await createEmbedder(
      async () => MODEL_OUTPUT,
    ).computeEmbedding(AUDIO);

    expect(embedding).toHaveLength(EMBEDDING_LENGTH);
    expect(Math.hypot(...embedding)).toBeCloseTo(1);
  });

  it('rejects empty audio', async () => {
    await expect(
      createEmbedder(async () => MODEL_OUTPUT).computeEmbedding(
        new Float32Array(0),
      ),
    ).rejects.toThrow('at least one sample');
  });

  it('rejects when the model fails', async () => {
    const embedder = createEmbedder(() =>
      Promise.reject(new Error('out of memory')),
    );

    await expect(embedder.computeEmbedding(AUDIO)).rejects.toThrow(
      'out of memory',
    );
  });

  it('rejects a model output that contains NaN', async () => {
    const embedder = createEmbedder(async () => MODEL_OUTPUT.map(() => NaN));

    await expect(embedder.computeEmbedding(AUDIO)).rejects.toThrow(
      'non-finite',
    );
  });
});
