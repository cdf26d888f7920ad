import {
  Activations,
  BAND_COUNT,
  FEATURE_COUNT,
  type GainNetwork,
  STATE_SIZE,
} from './gain-network';

// The layout of a frame written by `extract_training_frames`.
const MIXTURE_POWER_OFFSET = FEATURE_COUNT;
const CROSS_POWER_OFFSET = MIXTURE_POWER_OFFSET + BAND_COUNT;
const SPEECH_POWER_OFFSET = CROSS_POWER_OFFSET + BAND_COUNT;
const VALUES_PER_FRAME = SPEECH_POWER_OFFSET + BAND_COUNT;

/** Gradients flow back through this many frames (0.4 s); the state is kept for the whole clip. */
export const SEGMENT_FRAME_COUNT = 100;

/** An error this far below the speech (-15 dB) is tolerated even without noise. */
const SPEECH_ERROR_TOLERANCE = 0.03;
/** The weight of the per-band error, which follows intelligibility, against the total error. */
const PER_BAND_ERROR_WEIGHT = 2;

/** Shared by all clips: `backpropagateSegment` overwrites it. */
const segmentActivations = Array.from(
  { length: SEGMENT_FRAME_COUNT },
  () => new Activations(),
);

/** One clip's frames, with the network's state after the frames trained so far. */
export class TrainingClip {
  private readonly state = new Float64Array(STATE_SIZE);
  private readonly errorWeights: Float64Array;

  constructor(private readonly frames: Float32Array) {
    const frameCount = frames.length / VALUES_PER_FRAME;
    const referenceErrors = new Float64Array(BAND_COUNT);
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
      for (let band = 0; band < BAND_COUNT; band++) {
        const index = frameIndex * VALUES_PER_FRAME + band;
        const tolerance =
          SPEECH_ERROR_TOLERANCE * frames[index + SPEECH_POWER_OFFSET];
        referenceErrors[band] +=
          (this.computeError(index, 1) + tolerance) / frameCount;
      }
    }
    const totalError = referenceErrors.reduce((sum, error) => sum + error);
    this.errorWeights = referenceErrors.map(
      error =>
        1 / totalError +
        PER_BAND_ERROR_WEIGHT / BAND_COUNT / (error + 1e-5 * totalError),
    );
  }

  /** Accumulates one segment's gradients and returns its mean loss. Call it in segment order. */
  backpropagateSegment(network: GainNetwork, segmentIndex: number): number {
    const { frames, errorWeights } = this;
    const getOffset = (step: number): number =>
      (segmentIndex * SEGMENT_FRAME_COUNT + step) * VALUES_PER_FRAME;
    segmentActivations.forEach((frame, step) => {
      const offset = getOffset(step);
      frame.features.set(frames.subarray(offset, offset + FEATURE_COUNT));
      frame.previousState.set(this.state);
      network.computeGains(frame);
      this.state.set(frame.state);
    });

    const gainGradient = new Float64Array(BAND_COUNT);
    const stateGradient = new Float64Array(STATE_SIZE);
    let loss = 0;
    for (let step = SEGMENT_FRAME_COUNT - 1; step >= 0; step--) {
      for (let band = 0; band < BAND_COUNT; band++) {
        const index = getOffset(step) + band;
        const gain = segmentActivations[step].gains[band];
        const weight = errorWeights[band] / SEGMENT_FRAME_COUNT;
        loss += weight * this.computeError(index, gain);
        gainGradient[band] =
          2 *
          weight *
          (gain * frames[index + MIXTURE_POWER_OFFSET] -
            frames[index + CROSS_POWER_OFFSET]);
      }
      network.backpropagate(
        segmentActivations[step],
        gainGradient,
        stateGradient,
      );
    }
    return loss;
  }

  /** The power of (gain * mixture - speech) in one band of one frame. */
  private computeError(index: number, gain: number): number {
    return (
      gain * gain * this.frames[index + MIXTURE_POWER_OFFSET] -
      2 * gain * this.frames[index + CROSS_POWER_OFFSET] +
      this.frames[index + SPEECH_POWER_OFFSET]
    );
  }
}
