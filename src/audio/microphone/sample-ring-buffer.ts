import { INT16_FULL_SCALE } from '../level';
import type { PcmChunk } from './audio-capture';

/** Holds the newest samples, addressed by capture sample index. */
export class SampleRingBuffer {
  private readonly samples: Int16Array;
  private startIndex = 0;
  private endIndex = 0;

  constructor(private readonly capacity: number) {
    this.samples = new Int16Array(capacity);
  }

  getEndIndex(): number {
    return this.endIndex;
  }

  /** A chunk that does not continue the buffered range starts a new range. */
  writeChunk({ samples, startSampleIndex }: PcmChunk): void {
    if (startSampleIndex !== this.endIndex) {
      this.startIndex = startSampleIndex;
    }
    const offset = startSampleIndex % this.capacity;
    const countBeforeWrap = this.capacity - offset;
    this.samples.set(samples.subarray(0, countBeforeWrap), offset);
    this.samples.set(samples.subarray(countBeforeWrap));
    this.endIndex = startSampleIndex + samples.length;
    this.startIndex = Math.max(this.startIndex, this.endIndex - this.capacity);
  }

  /** Advances past a chunk without keeping its samples. */
  skipChunk({ samples, startSampleIndex }: PcmChunk): void {
    this.endIndex = startSampleIndex + samples.length;
    this.startIndex = this.endIndex;
  }

  /** The buffered part of the range, as floats in [-1, 1]. */
  readSamples(startIndex: number, endIndex: number): Float32Array {
    const { samples, capacity } = this;
    const firstIndex = Math.max(startIndex, this.startIndex);
    const sampleCount = Math.min(endIndex, this.endIndex) - firstIndex;
    const output = new Float32Array(Math.max(0, sampleCount));
    // Metro's inline requires would make the import a call for every sample.
    const fullScale = INT16_FULL_SCALE;
    for (let index = 0; index < sampleCount; index++) {
      output[index] = samples[(firstIndex + index) % capacity] / fullScale;
    }
    return output;
  }

  eraseSamples(): void {
    this.samples.fill(0);
    this.startIndex = this.endIndex;
  }
}
