import {
  CHUNK_SAMPLE_COUNT,
  convertMsToSamples,
  convertSamplesToMs,
} from '../../../audio/audio-format';
import type { AudioChunk } from '../../../audio/microphone/microphone';
import { computeVoiceThreshold } from '../../../audio/embedding/voice-threshold';
import { MIN_CALIBRATION_DURATION_MS } from './calibration-rules';

export const ONSET_TIMEOUT_MS = 8_000;
export const MAX_SENTENCE_DURATION_MS = 12_000;
const END_PAUSE_MS = 1_500;
/** A voice exceeds the room's noise floor by this much. */
const MIN_VOICE_MARGIN_DB = 6;
/** Above the voiced duration of a cough, and below that of the fastest reading. */
const MIN_VOICED_DURATION_MS = 1_500;
/** Speech begins with this many voiced chunks within the window. A tap on the screen is shorter. */
const ONSET_CHUNK_COUNT = 3;
const ONSET_WINDOW_SAMPLE_COUNT = convertMsToSamples(500);

interface SampleRange {
  startIndex: number;
  endIndex: number;
}

export type SentenceProgress =
  | { status: 'pending'; capturedMs: number }
  | { status: 'ended'; range: SampleRange }
  | { status: 'noSpeech' };

function findVoicedChunks(chunks: AudioChunk[]): SampleRange[] {
  const { floorDbfs, thresholdDbfs } = computeVoiceThreshold(
    chunks.map(({ levelDbfs }) => levelDbfs),
  );
  const minLevelDbfs = Math.max(thresholdDbfs, floorDbfs + MIN_VOICE_MARGIN_DB);
  return chunks
    .filter(({ levelDbfs }) => levelDbfs > minLevelDbfs)
    .map(({ startSampleIndex }) => ({
      startIndex: startSampleIndex,
      endIndex: startSampleIndex + CHUNK_SAMPLE_COUNT,
    }));
}

/** Drops the voiced chunks before the onset of speech. */
function trimToOnset(chunks: SampleRange[]): SampleRange[] {
  const onsetIndex = chunks.findIndex(({ startIndex }, index) => {
    const lastChunk = chunks.at(index + ONSET_CHUNK_COUNT - 1);
    return (
      lastChunk !== undefined &&
      lastChunk.endIndex - startIndex <= ONSET_WINDOW_SAMPLE_COUNT
    );
  });
  return onsetIndex === -1 ? [] : chunks.slice(onsetIndex);
}

/**
 * Finds one spoken sentence in a stream of chunks. The silence before and after
 * it is left out, so that a slow start does not lower the average level.
 */
export class SentenceDetector {
  private readonly chunks: AudioChunk[] = [];

  addChunk(chunk: AudioChunk): SentenceProgress {
    this.chunks.push(chunk);
    const getElapsedMs = (sampleIndex: number) =>
      convertSamplesToMs(
        chunk.startSampleIndex + chunk.samples.length - sampleIndex,
      );

    const voicedChunks = trimToOnset(findVoicedChunks(this.chunks));
    if (voicedChunks.length === 0) {
      return getElapsedMs(this.chunks[0].startSampleIndex) < ONSET_TIMEOUT_MS
        ? { status: 'pending', capturedMs: 0 }
        : { status: 'noSpeech' };
    }

    const { startIndex } = voicedChunks[0];
    const { endIndex } = voicedChunks[voicedChunks.length - 1];
    const capturedMs = getElapsedMs(startIndex);
    const hasMinVoicedDuration =
      convertSamplesToMs(voicedChunks.length * CHUNK_SAMPLE_COUNT) >=
      MIN_VOICED_DURATION_MS;
    const hasFinishedReading =
      hasMinVoicedDuration &&
      capturedMs >= MIN_CALIBRATION_DURATION_MS &&
      getElapsedMs(endIndex) >= END_PAUSE_MS;
    if (!hasFinishedReading && capturedMs < MAX_SENTENCE_DURATION_MS) {
      return { status: 'pending', capturedMs };
    }
    if (!hasMinVoicedDuration) {
      return { status: 'noSpeech' };
    }
    const minEndIndex =
      startIndex + convertMsToSamples(MIN_CALIBRATION_DURATION_MS);
    return {
      status: 'ended',
      range: { startIndex, endIndex: Math.max(endIndex, minEndIndex) },
    };
  }
}
