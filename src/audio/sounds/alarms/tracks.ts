import { computeQuantile, computeRange, measureRuns } from '../feature-math';
import type { PeakSequence } from './peak-history';
import type { TonalPeak } from './tonal-peaks';

/** One sound: for each step of a `PeakSequence`, its peak if it is present. */
export type Track = (TonalPeak | undefined)[];

/** What the rules know about a track. Pitch, chunk level and prominence are medians. */
export interface TrackFeatures {
  pitchHz: number;
  chunkLevelDbfs: number;
  prominenceDb: number;
  /** Share of the time in which the sound is present. */
  dutyCycle: number;
  /** The gaps at both ends count as one, so that no pause hides across them. */
  longestGapMs: number;
  /** Level difference between the loudest and the faintest third of the track that has a peak. */
  levelChangeDb: number;
  /** The sound's share of all the power that the microphone records. */
  powerShareDb: number;
  /** Share of the peaks that are within one band of the median pitch. */
  mainPitchShare: number;
  /** Share of the time in which the pitch differs from that of two steps before. */
  pitchChangeShare: number;
  /** Share of the peaks that continue an even rise or fall of the pitch. */
  glideShare: number;
}

/** Fewer peaks than this share of the steps are no sounder under any rule. */
const MIN_PEAK_SHARE = 0.12;
/** A slow glide needs several frames to cross a bin. Over several chunks, a scale in music would count too. */
const GLIDE_STRIDES_MS = [20, 40, 100];
const MAX_GLIDE_CURVATURE_BANDS = 2;

/** Keeps the peaks from `minHz`, inclusive, to `maxHz`, exclusive. */
export function filterPeaksByPitch(
  sequence: PeakSequence,
  { minHz, maxHz }: { minHz: number; maxHz: number },
): PeakSequence {
  return sequence.map(peaks =>
    peaks.filter(({ pitchHz }) => pitchHz >= minHz && pitchHz < maxHz),
  );
}

/** The loudest peak of each step, whatever its pitch. */
export function followLoudestPeak(sequence: PeakSequence): Track {
  return sequence.map(peaks => peaks[0]);
}

/** The peaks within one band, or within `toleranceShare`, of the pitch that is the most prominent over time. */
export function followMainPitch(
  sequence: PeakSequence,
  toleranceShare = 0,
): Track {
  const weights = new Map<number, number>();
  const getWeight = (band: number): number => weights.get(band) ?? 0;
  const allPeaks = sequence.flat();
  for (const { band, prominenceDb } of allPeaks) {
    weights.set(band, getWeight(band) + prominenceDb);
  }
  let mainBand = 0;
  let mainWeight = 0;
  for (const band of weights.keys()) {
    const weight = getWeight(band - 1) + getWeight(band) + getWeight(band + 1);
    if (weight > mainWeight) {
      mainBand = band;
      mainWeight = weight;
    }
  }
  const mainHz = allPeaks.find(({ band }) => band === mainBand)?.pitchHz ?? 0;
  return sequence.map(peaks =>
    peaks.find(
      ({ band, pitchHz }) =>
        Math.abs(band - mainBand) <= 1 ||
        Math.abs(pitchHz - mainHz) <= toleranceShare * mainHz,
    ),
  );
}

function listPeaks(track: Track): TonalPeak[] {
  return track.filter(peak => peak !== undefined);
}

function measureUpperLevelDb(track: Track): number {
  const levelsDb = listPeaks(track).map(({ levelDb }) => levelDb);
  return levelsDb.length > 0 ? computeQuantile(levelsDb, 0.75) : -Infinity;
}

function countLongestGap(track: Track): number {
  const flags = track.map(peak => peak !== undefined);
  const firstIndex = flags.indexOf(true);
  const rotatedFlags = [
    ...flags.slice(firstIndex),
    ...flags.slice(0, firstIndex),
  ];
  return Math.max(0, ...measureRuns(rotatedFlags, false));
}

/** For each step, its change of band over `stride` steps. NaN where a peak is absent. */
function listBandChanges(track: Track, stride: number): number[] {
  return track.map(
    (peak, index) => (peak?.band ?? NaN) - (track[index - stride]?.band ?? NaN),
  );
}

function countGlidingPeaks(track: Track, stride: number): number {
  const changes = listBandChanges(track, stride);
  return changes.filter(
    (change, index) =>
      change * changes[index - stride] > 0 &&
      Math.abs(change - changes[index - stride]) <= MAX_GLIDE_CURVATURE_BANDS,
  ).length;
}

/**
 * Describes the peaks that are within `levelRangeDb` of the track's upper
 * quartile, since fainter ones are reverberation. It is undefined for a track
 * with hardly any peak.
 */
export function describeTrack(
  fullTrack: Track,
  stepMs: number,
  levelRangeDb: number,
): TrackFeatures | undefined {
  if (listPeaks(fullTrack).length < MIN_PEAK_SHARE * fullTrack.length) {
    return undefined;
  }
  const minLevelDb = measureUpperLevelDb(fullTrack) - levelRangeDb;
  const track = fullTrack.map(peak =>
    peak && peak.levelDb >= minLevelDb ? peak : undefined,
  );
  const peaks = listPeaks(track);
  const getMedian = (key: keyof TonalPeak): number =>
    computeQuantile(
      peaks.map(peak => peak[key]),
      0.5,
    );

  const dutyCycle = peaks.length / track.length;
  const mainBand = getMedian('band');
  const thirdLength = track.length / 3;
  const thirds = [0, 1, 2].map(index =>
    track.slice(index * thirdLength, (index + 1) * thirdLength),
  );
  const changes = listBandChanges(track, 2).filter(
    change => !Number.isNaN(change),
  );
  return {
    pitchHz: getMedian('pitchHz'),
    chunkLevelDbfs: getMedian('chunkLevelDbfs'),
    prominenceDb: getMedian('prominenceDb'),
    dutyCycle,
    longestGapMs: stepMs * countLongestGap(track),
    levelChangeDb: computeRange(
      thirds.map(measureUpperLevelDb).filter(Number.isFinite),
    ),
    powerShareDb:
      computeQuantile(
        peaks.map(peak => peak.levelDb - peak.chunkLevelDbfs),
        0.5,
      ) +
      10 * Math.log10(dutyCycle),
    mainPitchShare:
      peaks.filter(({ band }) => Math.abs(band - mainBand) <= 1).length /
      peaks.length,
    pitchChangeShare:
      changes.filter(change => change !== 0).length /
      Math.max(1, changes.length),
    glideShare:
      Math.max(
        ...GLIDE_STRIDES_MS.filter(strideMs => strideMs >= stepMs).map(
          strideMs => countGlidingPeaks(track, strideMs / stepMs),
        ),
      ) / peaks.length,
  };
}
