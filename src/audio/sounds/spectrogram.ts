import { CHUNK_SAMPLE_COUNT, convertSamplesToMs } from '../audio-format';
import type { AudioChunk } from '../microphone/microphone';
import { BIN_COUNT, computeFramePowers } from './frame-spectrum';

export const FRAMES_PER_CHUNK = 5;
const FRAME_HOP_SAMPLE_COUNT = CHUNK_SAMPLE_COUNT / FRAMES_PER_CHUNK;
export const FRAME_MS = convertSamplesToMs(FRAME_HOP_SAMPLE_COUNT);

/** 10 s, which holds one slow cycle of every alarm cadence and the pulses that follow it. */
const CAPACITY_CHUNK_COUNT = 100;
const CAPACITY_FRAME_COUNT = CAPACITY_CHUNK_COUNT * FRAMES_PER_CHUNK;

/** The power of 16-bit quantization noise in one bin. */
const POWER_FLOOR = 1e-12;

/** Below this level, an unprocessed phone microphone records little but its own noise. */
export const SILENCE_LEVEL_DBFS = -68;
/** A sound that is 6 dB below the noise raises the level by this much. */
const MAX_SILENCE_CHANGE_DB = 1;

/** Power of each bin. */
export type Spectrum = Float32Array;

export const SILENCE: Spectrum = new Float32Array(BIN_COUNT);

export function convertPowerToDb(power: number): number {
  return 10 * Math.log10(power + POWER_FLOOR);
}

export function averageSpectra(spectra: Spectrum[]): Spectrum {
  // Metro's inline requires would make the import a call for every bin.
  const binCount = BIN_COUNT;
  const mean = new Float32Array(binCount);
  const weight = 1 / spectra.length;
  spectra.forEach(spectrum => {
    for (let bin = 0; bin < binCount; bin++) {
      mean[bin] += spectrum[bin] * weight;
    }
  });
  return mean;
}

/** Power of the bins from `startBin` up to but excluding `endBin`. */
export function sumPowers(
  spectrum: Spectrum,
  startBin: number,
  endBin: number,
): number {
  let sum = 0;
  for (let bin = startBin; bin < endBin; bin++) {
    sum += spectrum[bin];
  }
  return sum;
}

/** Level of `bin` above the bins that are 3 to 5 bins away, beyond the main lobe of a tone. */
export function computeProminenceDb(spectrum: Spectrum, bin: number): number {
  const surroundingPower =
    sumPowers(spectrum, bin - 5, bin - 2) +
    sumPowers(spectrum, bin + 3, bin + 6);
  return (
    convertPowerToDb(spectrum[bin]) - convertPowerToDb(surroundingPower / 6)
  );
}

/** The recent spectra of the capture: one for each 20 ms frame, and their mean for each chunk. */
export class Spectrogram {
  /** Index of the frame that follows the newest one. */
  endFrameIndex = 0;

  private readonly frameSpectra: Spectrum[] = [];
  private readonly chunkSpectra: Spectrum[] = [];
  private transformedLevelDbfs = Infinity;

  /** A silent chunk at an unchanged level repeats the previous spectra, which spares the battery at night. */
  addChunk({
    samples,
    levelDbfs,
  }: Pick<AudioChunk, 'samples' | 'levelDbfs'>): void {
    const { frameSpectra, chunkSpectra } = this;
    if (
      levelDbfs < SILENCE_LEVEL_DBFS &&
      Math.abs(levelDbfs - this.transformedLevelDbfs) < MAX_SILENCE_CHANGE_DB
    ) {
      frameSpectra.push(...frameSpectra.slice(-FRAMES_PER_CHUNK));
      chunkSpectra.push(...chunkSpectra.slice(-1));
    } else {
      for (let index = 0; index < FRAMES_PER_CHUNK; index++) {
        frameSpectra.push(
          computeFramePowers(samples, index * FRAME_HOP_SAMPLE_COUNT),
        );
      }
      chunkSpectra.push(averageSpectra(frameSpectra.slice(-FRAMES_PER_CHUNK)));
      this.transformedLevelDbfs = levelDbfs;
    }
    this.endFrameIndex += FRAMES_PER_CHUNK;
    if (frameSpectra.length > CAPACITY_FRAME_COUNT) {
      frameSpectra.splice(0, FRAMES_PER_CHUNK);
      chunkSpectra.shift();
    }
  }

  /** Up to `chunkCount` chunk spectra, oldest first. */
  getNewestChunkSpectra(chunkCount: number): Spectrum[] {
    return this.chunkSpectra.slice(-chunkCount);
  }

  /** The frame spectra of the range. A frame outside the history is silent. */
  getFrameSpectra(startFrameIndex: number, endFrameIndex: number): Spectrum[] {
    const { frameSpectra } = this;
    const oldestFrameIndex = this.endFrameIndex - frameSpectra.length;
    const spectra: Spectrum[] = [];
    for (let index = startFrameIndex; index < endFrameIndex; index++) {
      spectra.push(frameSpectra[index - oldestFrameIndex] ?? SILENCE);
    }
    return spectra;
  }
}
