import { convertMsToSamples } from '../audio-format';
import type { SampleRange, VoiceActivity } from './voice-activity';

// All durations are in samples. The lags, from a word to its result, are estimates.
const MIN_LAG = convertMsToSamples(200);
const TYPICAL_LAG = convertMsToSamples(300);
const MAX_LAG = convertMsToSamples(1_500);
const MIN_TOKEN_DURATION = convertMsToSamples(150);
const TYPICAL_TOKEN_DURATION = convertMsToSamples(350);
const MAX_TOKEN_DURATION = convertMsToSamples(700);
/** The longest gap inside a phrase. */
const MAX_PHRASE_GAP = convertMsToSamples(400);
const OVERLAP_TOLERANCE = convertMsToSamples(500);

/** The capture's end index at the moments when an utterance's text arrived. */
export interface TextArrival {
  firstIndex: number;
  firstTokenCount: number;
  /** When the text last gained a token. */
  lastIndex: number;
  tokenCount: number;
}

export interface TimingEvidence {
  arrival: TextArrival;
  /** The platform's unvalidated offsets, as capture sample indexes. */
  reportedRange: Partial<SampleRange>;
  /** From the end of the previous utterance to the newest sample. */
  bounds: SampleRange;
  voiceActivity: VoiceActivity;
}

/** Rejects offsets of cumulative text and offsets relative to a batch. */
function validateReportedRange({
  arrival,
  reportedRange: { startIndex, endIndex },
  bounds,
}: TimingEvidence): Partial<SampleRange> {
  const earliestIndex = Math.max(
    bounds.startIndex - OVERLAP_TOLERANCE,
    arrival.firstIndex - 2 * MAX_LAG - arrival.tokenCount * MAX_TOKEN_DURATION,
  );
  const isStartValid =
    startIndex !== undefined &&
    startIndex >= earliestIndex &&
    startIndex < arrival.firstIndex;
  if (!isStartValid) {
    return {};
  }
  const isEndValid =
    endIndex === undefined ||
    (endIndex > startIndex &&
      endIndex >= arrival.lastIndex - 2 * MAX_LAG &&
      endIndex <= bounds.endIndex + OVERLAP_TOLERANCE);
  return isEndValid ? { startIndex, endIndex } : {};
}

/** Index in `chunks` of the last one that starts before `sampleIndex`, or 0. */
function findChunkBefore(chunks: SampleRange[], sampleIndex: number): number {
  const count = chunks.filter(chunk => chunk.startIndex < sampleIndex).length;
  return Math.max(0, count - 1);
}

/** Follows the voice backward from the first result to the pause before it. */
function findVoiceStart(chunks: SampleRange[], arrival: TextArrival): number {
  let index = findChunkBefore(chunks, arrival.firstIndex - MIN_LAG);
  const latestStartIndex =
    chunks[index].endIndex - (arrival.firstTokenCount - 1) * MIN_TOKEN_DURATION;
  while (
    index > 0 &&
    (chunks[index].startIndex > latestStartIndex ||
      chunks[index].startIndex - chunks[index - 1].endIndex <= MAX_PHRASE_GAP)
  ) {
    index--;
  }
  return chunks[index].startIndex;
}

/** Follows the last word to its end. A voice after a gap may be the next speaker's. */
function findVoiceEnd(chunks: SampleRange[], arrival: TextArrival): number {
  let index = findChunkBefore(chunks, arrival.lastIndex - MIN_LAG);
  while (
    chunks[index + 1]?.startIndex === chunks[index].endIndex &&
    chunks[index].endIndex < arrival.lastIndex + TYPICAL_LAG
  ) {
    index++;
  }
  return chunks[index].endIndex;
}

function estimateRange({
  arrival,
  bounds,
  voiceActivity,
}: TimingEvidence): SampleRange {
  const earliestIndex = Math.max(
    bounds.startIndex,
    arrival.firstIndex - MAX_LAG - arrival.firstTokenCount * MAX_TOKEN_DURATION,
  );
  const chunks = voiceActivity
    .findVoicedChunks(earliestIndex)
    .filter(chunk => chunk.startIndex < arrival.lastIndex + TYPICAL_LAG);
  if (chunks.length === 0) {
    const leadIn = arrival.firstTokenCount * TYPICAL_TOKEN_DURATION;
    return {
      startIndex: arrival.firstIndex - TYPICAL_LAG - leadIn,
      endIndex: arrival.lastIndex,
    };
  }
  return {
    startIndex: findVoiceStart(chunks, arrival),
    endIndex: Math.max(
      findVoiceEnd(chunks, arrival),
      // Speech that fades into the noise still ended near its last result.
      arrival.lastIndex - MAX_LAG,
    ),
  };
}

function clampIndex(index: number, bounds: SampleRange): number {
  return Math.min(bounds.endIndex, Math.max(bounds.startIndex, index));
}

/** The samples of an utterance's own speech. Consecutive utterances never overlap. */
export function locateUtterance(evidence: TimingEvidence): SampleRange {
  const { bounds } = evidence;
  const reported = validateReportedRange(evidence);
  const estimated = estimateRange(evidence);
  const startIndex = clampIndex(
    reported.startIndex ?? estimated.startIndex,
    bounds,
  );
  const endIndex = clampIndex(reported.endIndex ?? estimated.endIndex, {
    startIndex,
    endIndex: bounds.endIndex,
  });
  return { startIndex, endIndex };
}

/** The arrival of a text's first tokens, given that `heldTokenCount` more followed them. */
export function rewindArrival(
  arrival: TextArrival,
  heldTokenCount: number,
): TextArrival {
  const heldDuration = heldTokenCount * TYPICAL_TOKEN_DURATION;
  return {
    ...arrival,
    lastIndex: Math.max(arrival.firstIndex, arrival.lastIndex - heldDuration),
    tokenCount: arrival.tokenCount - heldTokenCount,
  };
}
