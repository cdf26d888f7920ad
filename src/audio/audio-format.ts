/** Sample rate of all audio that reaches JavaScript. */
export const SAMPLE_RATE_HZ = 16_000;

/** Sample count of one capture chunk: 100 ms. */
export const CHUNK_SAMPLE_COUNT = 1_600;

export function convertSamplesToMs(sampleCount: number): number {
  return Math.round((sampleCount * 1000) / SAMPLE_RATE_HZ);
}

export function convertMsToSamples(durationMs: number): number {
  return Math.round((durationMs * SAMPLE_RATE_HZ) / 1000);
}
