import type { AudioChunk } from '../microphone/microphone';

const MAX_SILENT_LEVEL_DBFS = -50;
/** 2 dB. The estimate of steady noise varies by about 0.4 dB. */
const MIN_ONSET_POWER_RATIO = 1.6;
/** The background power follows with a time constant of 2 s. */
const BACKGROUND_RATE = 0.05;
/** Longer than a template, so that every frame of a sound is matched. */
const HANGOVER_CHUNK_COUNT = 30;
/** A prime, so that common pitches are not sampled at one phase. */
const SAMPLE_STRIDE = 7;

/** The first difference suppresses rumble, beside which a faint tone would not change the level. */
function estimateHighPassPower(samples: Int16Array): number {
  let power = 0;
  for (let index = 1; index < samples.length; index += SAMPLE_STRIDE) {
    const difference = samples[index] - samples[index - 1];
    power += difference * difference;
  }
  return power;
}

/** Detects a quiet and steady room without a transform. */
export class SilenceDetector {
  private backgroundPower: number | null = null;
  private silentChunkCount = HANGOVER_CHUNK_COUNT;

  /** Returns whether the last 3 s, including `chunk`, were silent. */
  detectSilence({ samples, levelDbfs }: AudioChunk): boolean {
    const power = estimateHighPassPower(samples);
    const backgroundPower = this.backgroundPower ?? power;
    const isSilent =
      levelDbfs < MAX_SILENT_LEVEL_DBFS &&
      power <= MIN_ONSET_POWER_RATIO * backgroundPower;
    // It falls at once after a loud sound, which would otherwise hide a faint one.
    this.backgroundPower = Math.min(
      backgroundPower + BACKGROUND_RATE * (power - backgroundPower),
      MIN_ONSET_POWER_RATIO * power,
    );
    this.silentChunkCount = isSilent ? this.silentChunkCount + 1 : 0;
    return this.silentChunkCount >= HANGOVER_CHUNK_COUNT;
  }
}
