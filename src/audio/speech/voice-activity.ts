import { CHUNK_SAMPLE_COUNT, convertMsToSamples } from '../audio-format';
import type { AudioChunk } from '../microphone/microphone';

const HISTORY_CHUNK_COUNT = 600;
/** Audio before a range that contributes to its noise floor. */
const NOISE_CONTEXT_SAMPLE_COUNT = convertMsToSamples(10_000);
const NOISE_PERCENTILE = 0.1;
/** Steady noise stays within this margin of its floor. */
const MIN_VOICE_MARGIN_DB = 3;
const MAX_VOICE_MARGIN_DB = 8;
/** Sound this far below a range's peak is breath or reverberation. */
const SPEECH_RANGE_DB = 30;

export interface SampleRange {
  startIndex: number;
  endIndex: number;
}

interface ChunkLevel extends SampleRange {
  levelDbfs: number;
}

/** Finds voiced chunks by comparing their levels with the room's noise floor. */
export class VoiceActivity {
  private readonly history: ChunkLevel[] = [];

  addChunk({ startSampleIndex, levelDbfs }: AudioChunk): void {
    this.history.push({
      startIndex: startSampleIndex,
      endIndex: startSampleIndex + CHUNK_SAMPLE_COUNT,
      levelDbfs,
    });
    if (this.history.length > HISTORY_CHUNK_COUNT) {
      this.history.shift();
    }
  }

  /** The voiced chunks that end after `startIndex`, oldest first. */
  findVoicedChunks(startIndex: number): SampleRange[] {
    const chunks = this.getChunksAfter(startIndex);
    if (chunks.length === 0) {
      return [];
    }
    const levels = this.getChunksAfter(startIndex - NOISE_CONTEXT_SAMPLE_COUNT)
      .map(({ levelDbfs }) => levelDbfs)
      .sort((first, second) => first - second);
    const floorDbfs = levels[Math.floor(levels.length * NOISE_PERCENTILE)];
    const peakDbfs = levels[levels.length - 1];
    // The margin shrinks in a noisy room, where speech barely exceeds the floor.
    const marginDb = Math.min(
      MAX_VOICE_MARGIN_DB,
      Math.max(MIN_VOICE_MARGIN_DB, (peakDbfs - floorDbfs) / 4),
    );
    const rangePeakDbfs = Math.max(...chunks.map(chunk => chunk.levelDbfs));
    const thresholdDbfs = Math.max(
      floorDbfs + marginDb,
      rangePeakDbfs - SPEECH_RANGE_DB,
    );
    return chunks.filter(({ levelDbfs }) => levelDbfs > thresholdDbfs);
  }

  hasVoiceAfter(startIndex: number): boolean {
    return this.findVoicedChunks(startIndex).length > 0;
  }

  /** Whether `range` holds `minSampleCount` consecutive samples without a voice. */
  hasGap(range: SampleRange, minSampleCount: number): boolean {
    let gapStartIndex = range.startIndex;
    for (const chunk of this.findVoicedChunks(range.startIndex)) {
      if (chunk.startIndex - gapStartIndex >= minSampleCount) {
        return true;
      }
      gapStartIndex = chunk.endIndex;
    }
    return range.endIndex - gapStartIndex >= minSampleCount;
  }

  private getChunksAfter(startIndex: number): ChunkLevel[] {
    return this.history.filter(({ endIndex }) => endIndex > startIndex);
  }
}
