import {
  computeDotProduct,
  computeEnergy,
  computeMeanFrame,
  VOICE_BAND_COUNT,
  type Frame,
} from './prominence';

/** A frame in which the sound is audible. */
export interface ActiveFrame {
  prominencesDb: Frame;
  levelsDb: readonly number[];
}

export interface RecordingQuality {
  /** About 1.2 to 1.7 for a device, whose pitches persist or recur, and about 0.9 for speech. */
  tonality: number;
  /** What the recording is more likely to hold, if not a device's sound. */
  alternative: 'speech' | 'noise';
}

/** Noise rarely exceeds this prominence. */
const PEAK_THRESHOLD_DB = 4;
/** A pitch counts as recurring if one of this many active frames on either side holds it. */
const MAX_RECURRENCE_DISTANCE = 6;
/** A device's pitches are the same throughout. That says less about a short sound, which could be one vowel. */
const CONCENTRATION_WEIGHT = 0.47;
const DURATION_WEIGHT = 0.066;
const VOICE_SHARE_WEIGHT = 0.11;
const MIN_SPEECH_VOICE_SHARE = 0.4;
/** Mean peak energies of a frame, in dB². One clear tone has about 500. */
const MIN_TONAL_ENERGY = 150;
const MIN_SPEECH_ENERGY = 250;

/** Returns the part of each prominence that exceeds the threshold, and its energy. */
function extractPeaks({ prominencesDb }: ActiveFrame) {
  const peaks = prominencesDb.map(valueDb =>
    valueDb > PEAK_THRESHOLD_DB ? valueDb - PEAK_THRESHOLD_DB : 0,
  );
  return { peaks, energy: computeEnergy(peaks) };
}

/** Accumulates the evidence frame by frame, so that no step is long. */
export class QualityMeter {
  private readonly frames: {
    peaks: Frame;
    energy: number;
    bestSimilarity: number;
  }[] = [];
  private voicePower = 0;
  private totalPower = 0;

  addFrame(frame: ActiveFrame): void {
    const added = { ...extractPeaks(frame), bestSimilarity: 0 };
    for (const earlier of this.frames.slice(-MAX_RECURRENCE_DISTANCE)) {
      const similarity =
        computeDotProduct(earlier.peaks, added.peaks) /
        Math.sqrt(earlier.energy * added.energy + 1);
      earlier.bestSimilarity = Math.max(earlier.bestSimilarity, similarity);
      added.bestSimilarity = Math.max(added.bestSimilarity, similarity);
    }
    this.frames.push(added);
    added.peaks.forEach((peak, band) => {
      const power = peak > 0 ? 10 ** (frame.levelsDb[band] / 10) : 0;
      this.totalPower += power;
      this.voicePower += band < VOICE_BAND_COUNT ? power : 0;
    });
  }

  getFrameCount(): number {
    return this.frames.length;
  }

  getQuality(): RecordingQuality {
    const { frames } = this;
    const energy = frames.reduce((sum, frame) => sum + frame.energy, 0);
    const meanEnergy = energy / Math.max(1, frames.length);
    if (meanEnergy < MIN_TONAL_ENERGY) {
      return { tonality: 0, alternative: 'noise' };
    }
    const recurrence =
      frames.reduce(
        (sum, frame) => sum + frame.energy * frame.bestSimilarity,
        0,
      ) / energy;
    const concentration =
      computeEnergy(computeMeanFrame(frames.map(({ peaks }) => peaks))) /
      meanEnergy;
    const voiceShare = this.voicePower / this.totalPower;
    const isVoiceLike =
      voiceShare >= MIN_SPEECH_VOICE_SHARE && meanEnergy >= MIN_SPEECH_ENERGY;
    return {
      tonality:
        recurrence +
        CONCENTRATION_WEIGHT * concentration +
        DURATION_WEIGHT * Math.log(frames.length) -
        VOICE_SHARE_WEIGHT * voiceShare,
      alternative: isVoiceLike ? 'speech' : 'noise',
    };
  }
}
