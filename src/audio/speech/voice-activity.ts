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
  startSampleIndex: number;
  endSampleIndex: number;
}

interface ChunkLevel extends SampleRange {
  levelDbfs: number;
}

/** Finds voiced chunks by comparing their levels with the room's noise floor. */
export class VoiceActivity {
  private readonly history: ChunkLevel[] = [];

  addChunk({ startSampleIndex, levelDbfs }: AudioChunk): void {
    this.history.push({
      startSampleIndex,
      endSampleIndex: startSampleIndex + CHUNK_SAMPLE_COUNT,
      levelDbfs,
    });
    if (this.history.length > HISTORY_CHUNK_COUNT) {
      this.history.shift();
    }
  }

  /** Requires a chunk that ends after `sampleIndex`. */
  measureLevels(sampleIndex: number): { floorDbfs: number; peakDbfs: number } {
    const levels = this.getChunksAfter(sampleIndex)
      .map(({ levelDbfs }) => levelDbfs)
      .sort((first, second) => first - second);
    return {
      floorDbfs: levels[Math.floor(levels.length * NOISE_PERCENTILE)],
      peakDbfs: levels[levels.length - 1],
    };
  }

  /** The voiced chunks that end after `sampleIndex`, oldest first. */
  private findVoicedChunks(sampleIndex: number): SampleRange[] {
    const chunks = this.getChunksAfter(sampleIndex);
    if (chunks.length === 0) {
      return [];
    }
    const { floorDbfs, peakDbfs } = this.measureLevels(
      sampleIndex - NOISE_CONTEXT_SAMPLE_COUNT,
    );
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

  countVoicedSamples(sampleIndex: number): number {
    return this.findVoicedChunks(sampleIndex).length * CHUNK_SAMPLE_COUNT;
  }

  hasVoiceAfter(sampleIndex: number): boolean {
    return this.findVoicedChunks(sampleIndex).length > 0;
  }

  /** The runs of consecutive voiced chunks that end after `sampleIndex`, oldest first. */
  findVoicedRuns(sampleIndex: number): SampleRange[] {
    const runs: SampleRange[] = [];
    for (const chunk of this.findVoicedChunks(sampleIndex)) {
      const lastRun = runs.at(-1);
      if (lastRun?.endSampleIndex === chunk.startSampleIndex) {
        lastRun.endSampleIndex = chunk.endSampleIndex;
      } else {
        const { startSampleIndex, endSampleIndex } = chunk;
        runs.push({ startSampleIndex, endSampleIndex });
      }
    }
    return runs;
  }

  private getChunksAfter(sampleIndex: number): ChunkLevel[] {
    return this.history.filter(chunk => chunk.endSampleIndex > sampleIndex);
  }
}
