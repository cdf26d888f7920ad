import { TIMING_TOLERANCE, type Cadence } from './alarm-cadences';
import { Envelope } from './envelope';
import { computeMean, computeRange } from '../feature-math';
import { FRAME_MS, FRAMES_PER_CHUNK, type Spectrogram } from '../spectrogram';

const TEMPO_SCALES = [-1, -0.5, 0, 0.5, 1].map(
  step => 1 + step * TIMING_TOLERANCE,
);
/** An onset is known to one chunk, and reverberation delays the peak that follows it. */
const START_SEARCH_FRAME_COUNT = FRAMES_PER_CHUNK + 1;
/** Share at each end of a segment that is not measured, which absorbs timing errors. */
const SEGMENT_MARGIN = 0.2;
/** Lowest level difference between the group and the time before it. */
const MIN_CONTRAST_DB = 7;
const MAX_PULSE_SPREAD_DB = 12;

export interface PulseGroup {
  startFrameIndex: number;
  endFrameIndex: number;
  pulseLevelDb: number;
}

/** A hypothesis about a group. Its segments count from 0: even ones are pulses, odd ones are gaps. */
interface Alignment {
  startFrameIndex: number;
  segmentFrameCount: number;
}

function countFrames(cadence: Cadence, segmentCount: number): number {
  const segmentMs = cadence.pulseMs * (1 + TIMING_TOLERANCE);
  const frameCount = Math.ceil((segmentCount * segmentMs) / FRAME_MS);
  return frameCount + START_SEARCH_FRAME_COUNT;
}

/** Count of frames after an onset that `findPulseGroup` reads. */
export function countFramesAfterOnset(cadence: Cadence): number {
  return countFrames(
    cadence,
    2 * cadence.pulseCount + cadence.isolationSegmentCount,
  );
}

function measureSegmentDb(
  envelope: Envelope,
  { startFrameIndex, segmentFrameCount }: Alignment,
  segment: number,
): number {
  return envelope.computeMeanDb(
    startFrameIndex + (segment + SEGMENT_MARGIN) * segmentFrameCount,
    startFrameIndex + (segment + 1 - SEGMENT_MARGIN) * segmentFrameCount,
  );
}

function measureSegmentsDb(
  envelope: Envelope,
  alignment: Alignment,
  startSegment: number,
  segmentCount: number,
): number[] {
  const levelsDb: number[] = [];
  for (let index = 0; index < segmentCount; index++) {
    levelsDb.push(measureSegmentDb(envelope, alignment, startSegment + index));
  }
  return levelsDb;
}

/** Smallest level difference between a gap and a pulse beside it. */
function computeGapDepthDb(segmentLevelsDb: number[]): number {
  let depthDb = Infinity;
  for (let gap = 1; gap < segmentLevelsDb.length; gap += 2) {
    const pulseDb = Math.min(
      segmentLevelsDb[gap - 1],
      segmentLevelsDb[gap + 1],
    );
    depthDb = Math.min(depthDb, pulseDb - segmentLevelsDb[gap]);
  }
  return depthDb;
}

/** The alignment with the deepest gaps, if they are deep enough. */
function findBestAlignment(
  envelope: Envelope,
  cadence: Cadence,
  onsetFrameIndex: number,
): Alignment | undefined {
  const nominalFrameCount = cadence.pulseMs / FRAME_MS;
  const offsetStep = Math.ceil(nominalFrameCount / 10);
  let bestAlignment: Alignment | undefined;
  let bestDepthDb = cadence.minGapDepthDb;
  for (const tempoScale of TEMPO_SCALES) {
    for (
      let offset = -START_SEARCH_FRAME_COUNT;
      offset <= START_SEARCH_FRAME_COUNT;
      offset += offsetStep
    ) {
      const alignment = {
        startFrameIndex: onsetFrameIndex + offset,
        segmentFrameCount: tempoScale * nominalFrameCount,
      };
      const depthDb = computeGapDepthDb(
        measureSegmentsDb(envelope, alignment, 0, 2 * cadence.pulseCount - 1),
      );
      if (depthDb >= bestDepthDb) {
        bestDepthDb = depthDb;
        bestAlignment = alignment;
      }
    }
  }
  return bestAlignment;
}

/** Mean level range of the three thirds of a pulse. */
function measurePulseRippleDb(
  envelope: Envelope,
  { startFrameIndex, segmentFrameCount }: Alignment,
  pulseCount: number,
): number {
  const thirds = { startFrameIndex, segmentFrameCount: segmentFrameCount / 3 };
  return computeMean(
    Array.from({ length: pulseCount }, (_, pulse) =>
      computeRange(measureSegmentsDb(envelope, thirds, 6 * pulse, 3)),
    ),
  );
}

/** Returns the mean pulse level if the aligned pulses are equal and steady, and no other pulse is near them. */
function verifyPulses(
  envelope: Envelope,
  alignment: Alignment,
  { pulseCount, isolationSegmentCount, maxRippleShare }: Cadence,
): number | undefined {
  const measureDb = (startSegment: number, segmentCount: number): number[] =>
    measureSegmentsDb(envelope, alignment, startSegment, segmentCount);
  const groupLevelsDb = measureDb(0, 2 * pulseCount - 1);
  const pulseLevelsDb = groupLevelsDb.filter((_, index) => index % 2 === 0);
  const gapLevelsDb = groupLevelsDb.filter((_, index) => index % 2 === 1);
  const pulseDb = computeMean(pulseLevelsDb);
  const depthDb = pulseDb - computeMean(gapLevelsDb);
  const beforeDb = Math.max(
    ...measureDb(-1 - isolationSegmentCount, isolationSegmentCount),
  );
  const afterDb = Math.max(...measureDb(2 * pulseCount, isolationSegmentCount));

  const minDropDb = 0.6 * depthDb;
  const isIsolated =
    pulseDb - beforeDb >= Math.max(MIN_CONTRAST_DB, minDropDb) &&
    pulseDb - afterDb >= minDropDb;
  const isEqual = computeRange(pulseLevelsDb) <= MAX_PULSE_SPREAD_DB;
  const isSteady =
    measurePulseRippleDb(envelope, alignment, pulseCount) <=
    maxRippleShare * depthDb;
  return isIsolated && isEqual && isSteady ? pulseDb : undefined;
}

/** Searches for one group of `cadence` in `bin` that starts near `onsetFrameIndex`. */
export function findPulseGroup(
  spectrogram: Spectrogram,
  cadence: Cadence,
  bin: number,
  onsetFrameIndex: number,
): PulseGroup | undefined {
  const startFrameIndex =
    onsetFrameIndex - countFrames(cadence, cadence.isolationSegmentCount + 1);
  const endFrameIndex = onsetFrameIndex + countFramesAfterOnset(cadence);
  const envelope = new Envelope(
    spectrogram,
    bin,
    startFrameIndex,
    endFrameIndex,
  );
  const segmentCount = 2 * cadence.pulseCount - 1;

  const alignment = findBestAlignment(envelope, cadence, onsetFrameIndex);
  const pulseLevelDb = alignment && verifyPulses(envelope, alignment, cadence);
  if (!alignment || pulseLevelDb === undefined) {
    return undefined;
  }
  return {
    startFrameIndex: alignment.startFrameIndex,
    endFrameIndex: Math.round(
      alignment.startFrameIndex + segmentCount * alignment.segmentFrameCount,
    ),
    pulseLevelDb,
  };
}
