import { FakeClock } from '../../../dev/fakes/fake-clock';
import { CHUNK_SAMPLE_COUNT, SAMPLE_RATE_HZ } from '../audio-format';
import { createSpeakerEmbedder } from './create-speaker-embedder';
import { EMBEDDING_LENGTH, VOICE_VECTOR_LENGTH } from './speaker-embedder';
import { WINDOW_BLOCK_COUNT } from './speaker-model';

const OUTPUT_LENGTH =
  WINDOW_BLOCK_COUNT * (VOICE_VECTOR_LENGTH + EMBEDDING_LENGTH);
const SPEECH_LEVELS_DBFS = [-40, -42, -45, -41, -65];
const ROOM_LEVELS_DBFS = [-65, -64, -66, -62];

function createHarness({
  inferenceMs = 30,
  output = new Float32Array(OUTPUT_LENGTH),
} = {}) {
  const clock = new FakeClock();
  const diagnostics = {
    recordError: jest.fn(),
    recordEvent: jest.fn(),
    recordMeasurement: jest.fn(),
  };
  const inputs: Float32Array[] = [];
  const runner = {
    async loadModel() {},
    async runModel(input: Float32Array) {
      inputs.push(input);
      await new Promise<void>(resolve =>
        clock.setTimeout(resolve, inferenceMs),
      );
      return output;
    },
  };
  const embedder = createSpeakerEmbedder({ runner, clock, diagnostics });
  const blockIndexes = new Set<number>();
  const stream = embedder.openStream(blocks =>
    blocks.forEach(({ blockIndex }) => blockIndexes.add(blockIndex)),
  );

  async function streamAudio(
    levelsDbfs: number[],
    blockCount: number,
    { hasWords = true } = {},
  ) {
    for (let index = 0; index < blockCount; index++) {
      if (hasWords) {
        stream.confirmSpeech();
      }
      stream.addChunk({
        samples: new Int16Array(CHUNK_SAMPLE_COUNT).fill(index + 1),
        startSampleIndex: index * CHUNK_SAMPLE_COUNT,
        levelDbfs: levelsDbfs[index % levelsDbfs.length],
      });
      await clock.advanceMsAsync(100);
    }
  }
  const flushStream = () =>
    Promise.all([stream.flush(), clock.advanceMsAsync(2 * inferenceMs)]);
  return {
    embedder,
    clock,
    diagnostics,
    inputs,
    blockIndexes,
    streamAudio,
    flushStream,
  };
}

describe('a stream', () => {
  it('reports every voiced block and no other', async () => {
    const { streamAudio, flushStream, blockIndexes } = createHarness();

    await streamAudio(SPEECH_LEVELS_DBFS, 10);
    await flushStream();

    expect([...blockIndexes]).toEqual([0, 1, 2, 3, 5, 6, 7, 8]);
  });

  it('gives the model at most 2.2 s of input for each second of speech', async () => {
    const { streamAudio, inputs } = createHarness();

    await streamAudio(SPEECH_LEVELS_DBFS, 300);

    const inputSeconds = (inputs.length * inputs[0].length) / SAMPLE_RATE_HZ;
    expect(inputSeconds / 30).toBeLessThanOrEqual(2.2);
  });

  it('gives the model at most 1.1 s of input for each second of sound without words', async () => {
    const { streamAudio, inputs } = createHarness();

    await streamAudio(SPEECH_LEVELS_DBFS, 600, { hasWords: false });

    const inputSeconds = (inputs.length * inputs[0].length) / SAMPLE_RATE_HZ;
    expect(inputSeconds / 60).toBeLessThanOrEqual(1.1);
  });

  it('does not run the model in a quiet room', async () => {
    const { streamAudio, inputs } = createHarness();

    await streamAudio(ROOM_LEVELS_DBFS, 300);

    expect(inputs).toEqual([]);
  });

  it('repeats short audio to fill the window', async () => {
    const { streamAudio, inputs } = createHarness();

    await streamAudio(SPEECH_LEVELS_DBFS, 7);

    expect(inputs[0].includes(0)).toBe(false);
  });

  it('lengthens the hop to keep a slow model idle half of the time', async () => {
    const { streamAudio, inputs } = createHarness({ inferenceMs: 500 });

    await streamAudio(SPEECH_LEVELS_DBFS, 300);

    expect(inputs).toHaveLength(30);
  });

  it('gives a model that is slower than real time only the newest audio', async () => {
    const { streamAudio, inputs } = createHarness({ inferenceMs: 4_000 });

    await streamAudio(SPEECH_LEVELS_DBFS, 100);

    expect(inputs.map(input => input.at(-1))).toEqual([7, 47, 87]);
  });

  it('records the inference time', async () => {
    const { streamAudio, diagnostics } = createHarness();

    await streamAudio(SPEECH_LEVELS_DBFS, 7);

    expect(diagnostics.recordMeasurement.mock.calls).toEqual([
      ['speakers.inferenceMs', 30],
    ]);
  });

  it('reports no block from an output that contains NaN', async () => {
    const output = new Float32Array(OUTPUT_LENGTH).fill(NaN);
    const { streamAudio, blockIndexes } = createHarness({ output });

    await streamAudio(SPEECH_LEVELS_DBFS, 30);

    expect(blockIndexes.size).toBe(0);
  });

  it('records a persistent failure once', async () => {
    const output = new Float32Array(EMBEDDING_LENGTH);
    const { streamAudio, diagnostics } = createHarness({ output });

    await streamAudio(SPEECH_LEVELS_DBFS, 30);

    expect(diagnostics.recordError).toHaveBeenCalledTimes(1);
  });
});

describe('embedRecording', () => {
  it('reports every voiced block of the recording', async () => {
    const { embedder, clock } = createHarness();
    const audio = new Float32Array(40 * CHUNK_SAMPLE_COUNT).fill(
      0.1,
      5 * CHUNK_SAMPLE_COUNT,
    );

    const [blocks] = await Promise.all([
      embedder.embedRecording(audio),
      clock.advanceMsAsync(1_000),
    ]);

    expect(new Set(blocks.map(block => block.blockIndex)).size).toBe(35);
  });

  it('reports no block for empty audio', async () => {
    const { embedder } = createHarness();

    expect(await embedder.embedRecording(new Float32Array(0))).toEqual([]);
  });
});
