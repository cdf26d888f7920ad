import { findPeakBin } from '../feature-math';
import { BIN_WIDTH_HZ } from '../frame-spectrum';
import {
  computeProminenceDb,
  FRAME_MS,
  type Spectrogram,
} from '../spectrogram';
import { Envelope } from './envelope';
import type { ToneOnset } from './tone-onsets';

/** The piezo sounders of smoke and carbon monoxide alarms. */
const MIN_PITCH_HZ = 2500;
const MAX_PITCH_HZ = 4000;
/** 400 Hz, above most of the power of traffic, fans and voices. */
const FIRST_COMPARED_BIN = Math.round(400 / BIN_WIDTH_HZ);
const MIN_PROMINENCE_DB = 12;
/** A chirp is at most 6 dB below the strongest bin. The overtones of other sounds are fainter. */
const MIN_POWER_RATIO = 0.25;
/** A frame belongs to the chirp if it is tonal and within this range of the loudest one. */
const CHIRP_RANGE_DB = 10;
/** Includes reverberation. */
const MAX_CHIRP_MS = 400;
/** No other beep of the pitch may occur within 1 s of the onset. */
const ISOLATION_FRAME_COUNT = 1000 / FRAME_MS;

/** 20 to 70 s, with a margin. */
const MIN_INTERVAL_MS = 18_000;
const MAX_INTERVAL_MS = 75_000;
/** An alarm chirps by a timer; cutlery, birds and key presses do not. */
const MAX_INTERVAL_RATIO = 1.2;

/** Music and cutlery make chirps of many pitches, of which some three are evenly spaced by chance. */
const MAX_OTHER_CHIRP_COUNT = 4;

/** Detects the low-battery signal of a smoke alarm: three isolated chirps of one pitch at equal intervals. */
export class BatteryChirpDetector {
  private pendingOnsets: ToneOnset[] = [];
  private chirps: ToneOnset[] = [];

  constructor(private readonly spectrogram: Spectrogram) {}

  /** Call it once after each chunk is added to the spectrogram. It is true for the third chirp and each later one. */
  detectSignal(onsets: ToneOnset[]): boolean {
    this.pendingOnsets.push(
      ...onsets.filter(
        ({ bin }) =>
          bin * BIN_WIDTH_HZ >= MIN_PITCH_HZ &&
          bin * BIN_WIDTH_HZ <= MAX_PITCH_HZ,
      ),
    );
    const isComplete = ({ frameIndex }: ToneOnset): boolean =>
      this.spectrogram.endFrameIndex - frameIndex >= ISOLATION_FRAME_COUNT;
    const chirp = this.pendingOnsets.find(
      onset => isComplete(onset) && this.isIsolatedChirp(onset),
    );
    // A chirp that spans two chunks has two onsets.
    this.pendingOnsets = this.pendingOnsets.filter(
      onset => !isComplete(onset) && !(chirp && hasSamePitch(onset, chirp)),
    );
    return chirp !== undefined && this.addChirp(chirp);
  }

  private isIsolatedChirp({ bin, frameIndex }: ToneOnset): boolean {
    const startFrameIndex = frameIndex - ISOLATION_FRAME_COUNT;
    const endFrameIndex = frameIndex + ISOLATION_FRAME_COUNT;
    const { spectrogram } = this;
    const { levelsDb } = new Envelope(
      spectrogram,
      bin,
      startFrameIndex,
      endFrameIndex,
    );
    const minLevelDb = Math.max(...levelsDb) - CHIRP_RANGE_DB;
    const flags = spectrogram
      .getFrameSpectra(startFrameIndex, endFrameIndex)
      .map(
        (spectrum, index) =>
          levelsDb[index] >= minLevelDb &&
          computeProminenceDb(spectrum, bin) >= MIN_PROMINENCE_DB &&
          spectrum[bin] >=
            MIN_POWER_RATIO *
              spectrum[
                findPeakBin(spectrum, FIRST_COMPARED_BIN, spectrum.length)
              ],
      );
    const frameCount = flags.lastIndexOf(true) - flags.indexOf(true) + 1;
    return flags.includes(true) && frameCount * FRAME_MS <= MAX_CHIRP_MS;
  }

  /** Returns whether `chirp` and the two previous chirps of its pitch are evenly spaced. */
  private addChirp(chirp: ToneOnset): boolean {
    const measureAgeMs = ({ frameIndex }: ToneOnset): number =>
      (chirp.frameIndex - frameIndex) * FRAME_MS;
    const recentChirps = this.chirps.filter(
      earlier => measureAgeMs(earlier) <= 2 * MAX_INTERVAL_MS,
    );
    this.chirps = [...recentChirps, chirp];

    const agesMs = recentChirps
      .filter(earlier => hasSamePitch(earlier, chirp))
      .slice(-2)
      .map(measureAgeMs);
    if (agesMs.length < 2) {
      return false;
    }
    const otherChirps = recentChirps.filter(
      earlier =>
        measureAgeMs(earlier) < agesMs[0] && !hasSamePitch(earlier, chirp),
    );
    const intervalsMs = [agesMs[0] - agesMs[1], agesMs[1]];
    const shorterMs = Math.min(...intervalsMs);
    const longerMs = Math.max(...intervalsMs);
    return (
      otherChirps.length <= MAX_OTHER_CHIRP_COUNT &&
      shorterMs >= MIN_INTERVAL_MS &&
      longerMs <= Math.min(MAX_INTERVAL_MS, MAX_INTERVAL_RATIO * shorterMs)
    );
  }
}

function hasSamePitch(first: ToneOnset, second: ToneOnset): boolean {
  return Math.abs(first.bin - second.bin) <= 1;
}
