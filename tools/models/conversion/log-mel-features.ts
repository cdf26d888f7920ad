import type { WeightReader } from './checkpoint';
import { TIME_AXIS } from './graph-builder';
import type { GraphBuilder } from './graph-builder';
import type { GraphTensor } from './tflite-schema';

const FFT_SIZE = 512;
const BIN_COUNT = FFT_SIZE / 2 + 1;
const HOP_SAMPLE_COUNT = 160;
/** The greatest common divisor of the hop and the 400-sample window. */
const BLOCK_SAMPLE_COUNT = 80;
const MEL_FLOOR = 1e-6;

/** One row per windowed cosine, then one per windowed sine. */
function createFourierFilter(window: Float32Array): Float32Array {
  const rows = [Math.cos, Math.sin].flatMap(computeBasis =>
    Array.from({ length: BIN_COUNT }, (_, bin) =>
      Array.from(
        window,
        (gain, index) =>
          gain * computeBasis((2 * Math.PI * bin * index) / FFT_SIZE),
      ),
    ),
  );
  return Float32Array.from(rows.flat());
}

/** Each band's row is repeated, so that it sums the squared cosine and sine terms. */
function createMelFilter(
  filterBank: Float32Array,
  bandCount: number,
): Float32Array {
  const rows = Array.from({ length: bandCount }, (_band, band) => {
    const row = Array.from(
      { length: BIN_COUNT },
      (_bin, bin) => filterBank[bin * bandCount + band],
    );
    return [...row, ...row];
  });
  return Float32Array.from(rows.flat());
}

/**
 * Computes mean-normalized log-mel features inside the graph, so that the phone
 * runs no per-sample JavaScript. The Fourier transform is a strided convolution.
 */
export function addLogMelFeatures(
  graph: GraphBuilder,
  readWeights: WeightReader,
  waveform: GraphTensor,
): GraphTensor {
  const window = readWeights(
    'feature_extractor.mel_spectrogram.spectrogram.window',
  ).values;
  const filterBank = readWeights(
    'feature_extractor.mel_spectrogram.mel_scale.fb',
  );
  const [, bandCount] = filterBank.shape;
  const [, sampleCount] = waveform.shape;

  const samples = graph.reshapeTensor(waveform, [1, 1, sampleCount, 1]);
  const emphasized = graph.applyConvolution(
    graph.padTimeByReflection(samples, 1, 0),
    {
      filter: readWeights('feature_extractor.pre_emphasis.flipped_filter')
        .values,
      bias: new Float32Array(1),
    },
  );
  const padded = graph.padTimeByReflection(
    emphasized,
    window.length / 2,
    window.length / 2,
  );
  const blocks = graph.reshapeTensor(padded, [
    1,
    1,
    padded.shape[TIME_AXIS] / BLOCK_SAMPLE_COUNT,
    BLOCK_SAMPLE_COUNT,
  ]);
  const spectrum = graph.applyConvolution(blocks, {
    filter: createFourierFilter(window),
    bias: new Float32Array(2 * BIN_COUNT),
    stride: HOP_SAMPLE_COUNT / BLOCK_SAMPLE_COUNT,
  });
  const melEnergies = graph.applyConvolution(graph.computeSquare(spectrum), {
    filter: createMelFilter(filterBank.values, bandCount),
    bias: new Float32Array(bandCount).fill(MEL_FLOOR),
  });
  return graph.subtractMean(graph.applyUnary('LOG', melEnergies), TIME_AXIS);
}
