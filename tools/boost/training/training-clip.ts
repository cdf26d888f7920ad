import * as frameLayout from './frame-layout';

// Under tsx an imported name is a getter, which is slow in a loop.
const { BAND_COUNT, POWER_OFFSETS, SEGMENT_FRAME_COUNT, VALUES_PER_FRAME } =
  frameLayout;

/** An error this far below the target (-17 dB) is tolerated even without noise. */
const TARGET_ERROR_TOLERANCE = 0.02;
/** The weight of the per-band error, which protects weak bands, against the total error. */
const PER_BAND_ERROR_WEIGHT = 0.5;
/** STOI ignores frames 40 dB below the loudest. */
const ACTIVE_POWER_RATIO = 1e-4;

/** One clip's frames, with the normalization of its loss. */
export class TrainingClip {
  /** They give the unprocessed mixture an error of about 1 in each term. */
  readonly errorWeights: Float64Array;
  /** The least target power of a frame that counts toward intelligibility. */
  readonly minActivePower: number;

  constructor(private readonly frames: Float32Array) {
    const { mixture, mixtureTarget, target } = POWER_OFFSETS;
    const frameCount = frames.length / VALUES_PER_FRAME;
    const errors = new Float64Array(BAND_COUNT);
    let maxPower = 0;
    for (let start = 0; start < frames.length; start += VALUES_PER_FRAME) {
      let power = 0;
      for (let band = 0; band < BAND_COUNT; band++) {
        const index = start + band;
        power += frames[index + target];
        errors[band] +=
          frames[index + mixture] -
          2 * frames[index + mixtureTarget] +
          (1 + TARGET_ERROR_TOLERANCE) * frames[index + target];
      }
      maxPower = Math.max(maxPower, power);
    }
    const totalError = errors.reduce((sum, error) => sum + error);
    this.errorWeights = errors.map(
      error =>
        frameCount *
        (1 / totalError +
          PER_BAND_ERROR_WEIGHT / BAND_COUNT / (error + 1e-4 * totalError)),
    );
    this.minActivePower = ACTIVE_POWER_RATIO * maxPower;
  }

  getSegment(segmentIndex: number): Float32Array {
    const length = SEGMENT_FRAME_COUNT * VALUES_PER_FRAME;
    return this.frames.subarray(
      segmentIndex * length,
      (segmentIndex + 1) * length,
    );
  }
}
