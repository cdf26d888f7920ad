const FLOOR_PERCENTILE = 0.1;
const PEAK_PERCENTILE = 0.95;
const MIN_VOICE_MARGIN_DB = 2;
const VOICE_MARGIN_FRACTION = 0.2;

export interface VoiceThreshold {
  floorDbfs: number;
  peakDbfs: number;
  /** A block above this level counts as voiced. */
  thresholdDbfs: number;
}

/** `levelsDbfs` are the levels of some seconds of blocks, and must not be empty. */
export function computeVoiceThreshold(levelsDbfs: number[]): VoiceThreshold {
  const sorted = Float32Array.from(levelsDbfs).sort();
  const floorDbfs = sorted[Math.floor(sorted.length * FLOOR_PERCENTILE)];
  const peakDbfs = sorted[Math.floor(sorted.length * PEAK_PERCENTILE)];
  const marginDb = Math.max(
    MIN_VOICE_MARGIN_DB,
    VOICE_MARGIN_FRACTION * (peakDbfs - floorDbfs),
  );
  return { floorDbfs, peakDbfs, thresholdDbfs: floorDbfs + marginDb };
}
