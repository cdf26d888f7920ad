import { compressFrame, type FrameHistory } from './frame-history';
import {
  computeDotProduct,
  computeEnergy,
  computeMeanFrame,
  VOICE_BAND_COUNT,
  type Frame,
} from './prominence';
import { decodeTemplate, type SoundTemplate } from './sound-template';

/** Added to the input's energies, so that a few faint peaks cannot score high. */
const ENERGY_OFFSET = 80;
const VARIANCE_OFFSET = 10;
/** Below this cosine similarity no score reaches a threshold, and the correlations are skipped. */
const MIN_COSINE = 0.27;
/** Bounds the cost of a template whose sound covers the whole spectrum. */
export const MAX_CELL_COUNT = 1_200;

const COSINE_WEIGHT = 0.45;
const TEMPORAL_WEIGHT = 0.45;
const SPECTRAL_WEIGHT = 0.1;
const EXTRA_PARTIAL_WEIGHT = 0.25;
/** A partial may be this many times as prominent as in the template, and one band off. */
const PARTIAL_TOLERANCE = 1.5;

/** The nonzero values of one template frame. */
interface SparseFrame {
  bands: number[];
  values: number[];
}

function createSparseFrame(frame: Frame): SparseFrame {
  const bands = frame.map((_, band) => band).filter(band => frame[band] > 0);
  return { bands, values: bands.map(band => frame[band]) };
}

function correlateFrames(template: SparseFrame[], frames: Frame[]): number {
  const startIndex = frames.length - template.length;
  let sum = 0;
  for (let index = 0; index < template.length; index++) {
    const { bands, values } = template[index];
    const frame = frames[startIndex + index];
    const cellCount = bands.length;
    for (let cell = 0; cell < cellCount; cell++) {
      sum += values[cell] * frame[bands[cell]];
    }
  }
  return sum;
}

function subtractMean(values: Frame): Frame {
  const mean = values.reduce((sum, value) => sum + value) / values.length;
  return values.map(value => value - mean);
}

/** Zeroes the faintest values until at most `MAX_CELL_COUNT` remain. */
function limitCellCount(frames: Frame[], minValueDb = 1): Frame[] {
  const limited = frames.map(frame =>
    frame.map(valueDb => (valueDb >= minValueDb ? valueDb : 0)),
  );
  const cellCount = limited.reduce(
    (count, frame) => count + frame.filter(Boolean).length,
    0,
  );
  return cellCount <= MAX_CELL_COUNT
    ? limited
    : limitCellCount(frames, minValueDb + 1);
}

/**
 * Compares one template with the newest frames. Speech in the room lowers
 * their cosine similarity, but not the correlation over time within the
 * template's bands. A similar device lowers both, or has a partial that the
 * template lacks.
 */
export class TemplateScorer {
  readonly frameCount: number;
  private readonly frames: SparseFrame[];
  private readonly energy: number;
  private readonly meanFrame: Frame;
  private readonly centeredSpectrum: Frame;
  /** For each band, the sum over the window that the template explains. */
  private readonly explainedSums: Frame;
  /** From 0 to 1: each band's weight in the temporal correlation. */
  private readonly bandWeights: Frame;
  private readonly weightedFrames: SparseFrame[];
  private readonly weightedVariance: number;

  constructor(template: SoundTemplate) {
    const frames = limitCellCount(decodeTemplate(template)).map(compressFrame);
    const meanFrame = computeMeanFrame(frames);
    const peak = Math.max(...meanFrame);
    const bandWeights = meanFrame.map(mean => (mean / peak) ** 2);
    const applyWeights = (frame: Frame) =>
      frame.map((value, band) => value * bandWeights[band]);
    const weightedFrames = frames.map(applyWeights);

    this.frameCount = frames.length;
    this.frames = frames.map(createSparseFrame);
    this.energy = correlateFrames(this.frames, frames);
    this.meanFrame = meanFrame;
    this.centeredSpectrum = subtractMean(meanFrame);
    this.explainedSums = meanFrame.map(
      (_, band) =>
        PARTIAL_TOLERANCE *
        frames.length *
        Math.max(...meanFrame.slice(Math.max(0, band - 1), band + 2)),
    );
    this.bandWeights = bandWeights;
    this.weightedFrames = weightedFrames.map(createSparseFrame);
    this.weightedVariance =
      correlateFrames(this.weightedFrames, frames) -
      frames.length * computeDotProduct(applyWeights(meanFrame), meanFrame);
  }

  /** At most 1. It is 0 for input that is far from a match. */
  scoreHistory(history: FrameHistory): number {
    const inputEnergy = history.sumEnergy(this.frameCount) + ENERGY_OFFSET;
    const cosine =
      correlateFrames(this.frames, history.frames) /
      Math.sqrt(this.energy * inputEnergy);
    if (cosine >= MIN_COSINE) {
      return (
        COSINE_WEIGHT * cosine +
        TEMPORAL_WEIGHT * this.correlateOverTime(history) +
        SPECTRAL_WEIGHT * this.correlateSpectrum(history) -
        EXTRA_PARTIAL_WEIGHT * this.measureExtraPartial(history)
      );
    }
    return 0;
  }

  private correlateSpectrum(history: FrameHistory): number {
    const spectrum = subtractMean(history.sumBands(this.frameCount).sums);
    return (
      computeDotProduct(spectrum, this.centeredSpectrum) /
      Math.sqrt(
        (computeEnergy(spectrum) + VARIANCE_OFFSET) *
          computeEnergy(this.centeredSpectrum),
      )
    );
  }

  /** From 0 to 1: the strongest unexplained band above those of a voice, relative to the input's strongest band. */
  private measureExtraPartial(history: FrameHistory): number {
    const { sums } = history.sumBands(this.frameCount);
    let maxExcess = 0;
    for (let band = VOICE_BAND_COUNT; band < sums.length; band++) {
      const excess = sums[band] - this.explainedSums[band];
      maxExcess = excess > maxExcess ? excess : maxExcess;
    }
    return maxExcess / Math.max(...sums);
  }

  private correlateOverTime(history: FrameHistory): number {
    const { frameCount, bandWeights, meanFrame } = this;
    const { sums, squareSums } = history.sumBands(frameCount);
    let covariance = correlateFrames(this.weightedFrames, history.frames);
    let variance = VARIANCE_OFFSET;
    for (let band = 0; band < sums.length; band++) {
      const sum = sums[band];
      covariance -= bandWeights[band] * meanFrame[band] * sum;
      variance +=
        bandWeights[band] * (squareSums[band] - (sum * sum) / frameCount);
    }
    return covariance / Math.sqrt(variance * this.weightedVariance);
  }
}
