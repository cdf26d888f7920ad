import type { AudioChunk } from '../microphone/microphone';
import { WINDOW_CHUNK_COUNT } from './model-input';
import { convertPowerToDb, sumPowers, type Spectrum } from './spectrogram';

/** 0.5 s between inferences while the input is loud or changing. */
export const ACTIVE_HOP_CHUNK_COUNT = 5;
/** 5 s between inferences otherwise. */
const IDLE_HOP_CHUNK_COUNT = 50;

const MIN_ACTIVE_LEVEL_DBFS = -50;

/** Bands show a faint tone that does not change the total level of a rumbling room. */
const BAND_EDGE_BINS = [2, 7, 12, 18, 25, 33, 42, 53, 66, 80];
/** Stationary noise varies by about 1.3 dB between chunks in the narrowest band. */
const MIN_CHANGE_DB = 5;
/** The background level follows the input with a time constant of 2 s. */
const BACKGROUND_SMOOTHING = 0.05;

/** Decides after which chunks the model runs. */
export class InferenceScheduler {
  private chunkCount = 0;
  private lastActiveChunkCount = 0;
  private lastInferenceChunkCount = -Infinity;
  private backgroundLevelsDb?: number[];

  addChunk({ levelDbfs }: AudioChunk, spectrum: Spectrum): void {
    this.chunkCount++;
    const hasChanged = this.updateBackground(spectrum);
    if (hasChanged || levelDbfs >= MIN_ACTIVE_LEVEL_DBFS) {
      this.lastActiveChunkCount = this.chunkCount;
    }
  }

  /** Count of chunks since the input was last loud or changing. */
  countInactiveChunks(): number {
    return this.chunkCount - this.lastActiveChunkCount;
  }

  isInferenceDue(): boolean {
    const isWindowActive = this.countInactiveChunks() < WINDOW_CHUNK_COUNT;
    const hopChunkCount = isWindowActive
      ? ACTIVE_HOP_CHUNK_COUNT
      : IDLE_HOP_CHUNK_COUNT;
    return (
      this.chunkCount >= WINDOW_CHUNK_COUNT &&
      this.chunkCount - this.lastInferenceChunkCount >= hopChunkCount
    );
  }

  recordInference(): void {
    this.lastInferenceChunkCount = this.chunkCount;
  }

  /** Returns whether any band rose above its background level. */
  private updateBackground(spectrum: Spectrum): boolean {
    const levelsDb = BAND_EDGE_BINS.slice(1).map((endBin, band) =>
      convertPowerToDb(sumPowers(spectrum, BAND_EDGE_BINS[band], endBin)),
    );
    const backgroundLevelsDb = this.backgroundLevelsDb ?? levelsDb;
    this.backgroundLevelsDb = backgroundLevelsDb.map(
      (levelDb, band) =>
        levelDb + BACKGROUND_SMOOTHING * (levelsDb[band] - levelDb),
    );
    return levelsDb.some(
      (levelDb, band) => levelDb - backgroundLevelsDb[band] >= MIN_CHANGE_DB,
    );
  }
}
