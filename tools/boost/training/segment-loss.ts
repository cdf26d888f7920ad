import { correlateEnvelopes } from './envelope-correlation';
import * as frameLayout from './frame-layout';
import type { GainNetwork } from './gain-network';
import * as gruLayer from './gru-layer';
import type { TrainingClip } from './training-clip';

// Under tsx an imported name is a getter, which is slow in a loop.
const {
  BAND_COUNT,
  OUTPUT_COUNT,
  POWER_OFFSETS,
  SEGMENT_FRAME_COUNT,
  VALUES_PER_FRAME,
} = frameLayout;
const { computeSigmoid } = gruLayer;

/** -18 dB. */
export const MIN_GAIN = 0.1259;
export const MAX_COMB_WEIGHT = 0.5;

const INTELLIGIBILITY_WEIGHT = 4;
/** An envelope has one point every 16 ms. */
const FRAMES_PER_POINT = 4;
const POINT_COUNT = SEGMENT_FRAME_COUNT / FRAMES_PER_POINT;
const MIN_ACTIVE_POINT_COUNT = 8;
/** How much of STOI's 15 third-octave bands each band covers, with a little for higher bands. */
const BAND_IMPORTANCES = [
  0, 0.3, 1.9, 1.5, 1.1, 0.9, 0.85, 0.8, 0.7, 0.65, 0.6, 0.6, 0.6, 0.6, 0.6,
  0.6, 0.55, 0.55, 0.55, 0.55, 0.5, 0.5, 0.2, 0.1, 0.1, 0.1, 0, 0,
].map(importance => importance / 15);

export interface Loss {
  /** The weighted power of (output - target). */
  error: number;
  /** One minus the envelope correlation, which approximates STOI. */
  decorrelation: number;
}

// Scratch arrays, indexed by `frame * BAND_COUNT + band` or `point * BAND_COUNT + band`.
const gains = new Float64Array(SEGMENT_FRAME_COUNT * BAND_COUNT);
const combWeights = new Float64Array(SEGMENT_FRAME_COUNT * BAND_COUNT);
const outputPowers = new Float64Array(POINT_COUNT * BAND_COUNT);
const targetPowers = new Float64Array(POINT_COUNT * BAND_COUNT);
const outputPowerGradients = new Float64Array(POINT_COUNT * BAND_COUNT);
const targetEnvelope = new Float64Array(POINT_COUNT);
const outputEnvelope = new Float64Array(POINT_COUNT);

/** Computes the loss of one clip's segment, and its gradient with respect to the logits. */
export class SegmentLoss {
  private readonly logitsPerStep: number;

  constructor(
    private readonly network: GainNetwork,
    private readonly clipIndex: number,
    private readonly clip: TrainingClip,
    private readonly frames: Float32Array,
  ) {
    this.logitsPerStep = network.logits.values.length / SEGMENT_FRAME_COUNT;
  }

  backpropagate(): Loss {
    const error = this.applyFilters();
    const decorrelation = this.compareEnvelopes();
    this.writeLogitGradients();
    return { error, decorrelation };
  }

  /** Fills the gains, the comb weights and the envelope powers, and returns the error. */
  private applyFilters(): number {
    const { frames, logitsPerStep } = this;
    const { errorWeights } = this.clip;
    const { mixture, mixtureDelayed, delayed } = POWER_OFFSETS;
    const { mixtureTarget, delayedTarget, target } = POWER_OFFSETS;
    const logits = this.network.logits.values;
    outputPowers.fill(0);
    targetPowers.fill(0);
    let error = 0;
    for (let frame = 0; frame < SEGMENT_FRAME_COUNT; frame++) {
      const logitStart = frame * logitsPerStep + this.clipIndex * OUTPUT_COUNT;
      const pointStart = Math.floor(frame / FRAMES_PER_POINT) * BAND_COUNT;
      for (let band = 0; band < BAND_COUNT; band++) {
        const index = frame * VALUES_PER_FRAME + band;
        const gain =
          MIN_GAIN + (1 - MIN_GAIN) * computeSigmoid(logits[logitStart + band]);
        const combWeight =
          MAX_COMB_WEIGHT *
          computeSigmoid(logits[logitStart + BAND_COUNT + band]);
        const delayedGain = gain * combWeight;
        const directGain = gain - delayedGain;
        const power =
          directGain * directGain * frames[index + mixture] +
          2 * directGain * delayedGain * frames[index + mixtureDelayed] +
          delayedGain * delayedGain * frames[index + delayed];
        const crossPower =
          directGain * frames[index + mixtureTarget] +
          delayedGain * frames[index + delayedTarget];
        error +=
          errorWeights[band] *
          (power - 2 * crossPower + frames[index + target]);
        gains[frame * BAND_COUNT + band] = gain;
        combWeights[frame * BAND_COUNT + band] = combWeight;
        outputPowers[pointStart + band] += power;
        targetPowers[pointStart + band] += frames[index + target];
      }
    }
    return error / SEGMENT_FRAME_COUNT;
  }

  /** Returns the start index of each envelope point at which the target is active. */
  private findActivePoints(): number[] {
    const starts: number[] = [];
    for (let start = 0; start < targetPowers.length; start += BAND_COUNT) {
      let power = 0;
      for (let band = 0; band < BAND_COUNT; band++) {
        power += targetPowers[start + band];
      }
      if (power > FRAMES_PER_POINT * this.clip.minActivePower) {
        starts.push(start);
      }
    }
    return starts;
  }

  /** Fills `outputPowerGradients`, and returns the decorrelation. */
  private compareEnvelopes(): number {
    outputPowerGradients.fill(0);
    const starts = this.findActivePoints();
    const count = starts.length;
    if (count < MIN_ACTIVE_POINT_COUNT) {
      return 0;
    }
    const minPower = 1e-6 * this.clip.minActivePower;
    let decorrelation = 0;
    for (let band = 0; band < BAND_COUNT; band++) {
      const weight = (BAND_IMPORTANCES[band] * count) / POINT_COUNT;
      for (let point = 0; point < count; point++) {
        const index = starts[point] + band;
        targetEnvelope[point] = Math.sqrt(targetPowers[index] + minPower);
        outputEnvelope[point] = Math.sqrt(outputPowers[index] + minPower);
      }
      decorrelation +=
        weight *
        (1 - correlateEnvelopes(targetEnvelope, outputEnvelope, count));
      for (let point = 0; point < count; point++) {
        const index = starts[point] + band;
        outputPowerGradients[index] =
          (-INTELLIGIBILITY_WEIGHT * weight * outputEnvelope[point]) /
          (2 * Math.sqrt(outputPowers[index] + minPower));
      }
    }
    return decorrelation;
  }

  private writeLogitGradients(): void {
    const { frames, logitsPerStep } = this;
    const { errorWeights } = this.clip;
    const { mixture, mixtureDelayed, delayed } = POWER_OFFSETS;
    const { mixtureTarget, delayedTarget } = POWER_OFFSETS;
    const gradients = this.network.logitGradients.values;
    for (let frame = 0; frame < SEGMENT_FRAME_COUNT; frame++) {
      const logitStart = frame * logitsPerStep + this.clipIndex * OUTPUT_COUNT;
      const pointStart = Math.floor(frame / FRAMES_PER_POINT) * BAND_COUNT;
      for (let band = 0; band < BAND_COUNT; band++) {
        const index = frame * VALUES_PER_FRAME + band;
        const gain = gains[frame * BAND_COUNT + band];
        const combWeight = combWeights[frame * BAND_COUNT + band];
        const delayedGain = gain * combWeight;
        const directGain = gain - delayedGain;
        const errorWeight = errorWeights[band] / SEGMENT_FRAME_COUNT;
        const powerSlope =
          errorWeight + outputPowerGradients[pointStart + band];
        const directSlope =
          2 *
            powerSlope *
            (directGain * frames[index + mixture] +
              delayedGain * frames[index + mixtureDelayed]) -
          2 * errorWeight * frames[index + mixtureTarget];
        const delayedSlope =
          2 *
            powerSlope *
            (directGain * frames[index + mixtureDelayed] +
              delayedGain * frames[index + delayed]) -
          2 * errorWeight * frames[index + delayedTarget];
        const slopeDifference = delayedSlope - directSlope;
        gradients[logitStart + band] =
          ((directSlope + combWeight * slopeDifference) *
            (gain - MIN_GAIN) *
            (1 - gain)) /
          (1 - MIN_GAIN);
        gradients[logitStart + BAND_COUNT + band] =
          slopeDifference * delayedGain * (1 - combWeight / MAX_COMB_WEIGHT);
      }
    }
  }
}
