import { convertMsToSamples } from '../audio-format';
import { WINDOW_SAMPLE_COUNT } from './model-input';
import type { SoundType } from './sound-classifier';

export type OwnNoiseSource = 'loudspeaker' | 'motor';

/** Covers the latency of the output and of the capture, and reverberation. */
const MARGIN_MS = 500;

const BEEPING_TYPES: readonly SoundType[] = ['timer', 'phone_ring'];

/** Knows when the phone itself makes noise, and which sounds that noise resembles. */
export class OwnNoise {
  private readonly endSampleIndexes: Record<OwnNoiseSource, number> = {
    loudspeaker: -Infinity,
    motor: -Infinity,
  };

  addNoise(
    source: OwnNoiseSource,
    startSampleIndex: number,
    durationMs: number,
  ): void {
    this.endSampleIndexes[source] = Math.max(
      this.endSampleIndexes[source],
      startSampleIndex + convertMsToSamples(durationMs + MARGIN_MS),
    );
  }

  isActive(source: OwnNoiseSource, sampleIndex: number): boolean {
    return sampleIndex < this.endSampleIndexes[source];
  }

  /** The types that the phone could have caused in the window that ends at `endSampleIndex`. */
  listImitatedTypes(endSampleIndex: number): SoundType[] {
    const startSampleIndex = endSampleIndex - WINDOW_SAMPLE_COUNT;
    const types: SoundType[] = [];
    if (this.isActive('motor', startSampleIndex)) {
      types.push(...BEEPING_TYPES, 'car_horn');
    }
    if (this.isActive('loudspeaker', startSampleIndex)) {
      types.push(...BEEPING_TYPES);
    }
    // A doorbell rings only once, so it counts as soon as it outlasts the notification sound.
    if (this.isActive('loudspeaker', endSampleIndex)) {
      types.push('doorbell');
    }
    return types;
  }
}
