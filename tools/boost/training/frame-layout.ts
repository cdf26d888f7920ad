// The layout of a frame written by `extract_training_frames`. The C++ compiler
// checks the counts against the generated weights.

export const BAND_COUNT = 28;
export const FEATURE_COUNT = 4 * BAND_COUNT + 2;
/** The logits of the gains, then those of the comb weights. */
export const OUTPUT_COUNT = 2 * BAND_COUNT;

/** Offsets of band cross powers. "Delayed" is the mixture one pitch period earlier. */
export const POWER_OFFSETS = {
  mixture: FEATURE_COUNT,
  mixtureDelayed: FEATURE_COUNT + BAND_COUNT,
  delayed: FEATURE_COUNT + 2 * BAND_COUNT,
  mixtureTarget: FEATURE_COUNT + 3 * BAND_COUNT,
  delayedTarget: FEATURE_COUNT + 4 * BAND_COUNT,
  target: FEATURE_COUNT + 5 * BAND_COUNT,
};

export const VALUES_PER_FRAME = FEATURE_COUNT + 6 * BAND_COUNT;
export const SAMPLES_PER_FRAME = 64;

/** 384 ms: the span of backpropagation through time, and of STOI's correlations. */
export const SEGMENT_FRAME_COUNT = 96;
export const SEGMENTS_PER_CLIP = 22;
export const CLIP_SAMPLE_COUNT =
  SEGMENTS_PER_CLIP * SEGMENT_FRAME_COUNT * SAMPLES_PER_FRAME;
