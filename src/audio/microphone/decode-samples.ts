import { toByteArray } from 'base64-js';

/** Decodes the little-endian 16-bit samples of a native chunk event. */
export function decodeSamples(samplesBase64: string): Int16Array {
  return new Int16Array(toByteArray(samplesBase64).buffer);
}
