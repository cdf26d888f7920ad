import { readFileSync } from 'node:fs';
import path from 'node:path';
import { WaveFile } from 'wavefile';
import { SAMPLE_RATE_HZ } from '../../src/audio/audio-format';
import { INT16_FULL_SCALE } from '../../src/audio/level';
import { pipeFloats } from './run-program';

/** Returns null unless the file is 16-bit mono at `SAMPLE_RATE_HZ`. */
function readCaptureFormatWav(filePath: string): Float32Array | null {
  const wav = new WaveFile(readFileSync(filePath));
  const { sampleRate, numChannels } = wav.fmt as {
    sampleRate: number;
    numChannels: number;
  };
  if (
    wav.bitDepth !== '16' ||
    sampleRate !== SAMPLE_RATE_HZ ||
    numChannels !== 1
  ) {
    return null;
  }
  const samples = Float32Array.from(wav.getSamples());
  return samples.map(sample => sample / INT16_FULL_SCALE);
}

function decodeWithFfmpeg(filePath: string): Float32Array {
  const outputOptions = `-ac 1 -ar ${SAMPLE_RATE_HZ} -f f32le -`.split(' ');
  return pipeFloats('ffmpeg', [
    '-nostdin',
    '-v',
    'error',
    '-i',
    `file:${filePath}`,
    ...outputOptions,
  ]);
}

/** Decodes a recording to 16 kHz mono. All but 16-bit, 16 kHz mono WAV files need ffmpeg. */
export function decodeAudio(filePath: string): Float32Array {
  const isWav = path.extname(filePath).toLowerCase() === '.wav';
  try {
    return (
      (isWav ? readCaptureFormatWav(filePath) : null) ??
      decodeWithFfmpeg(filePath)
    );
  } catch (error) {
    throw new Error(`Cannot decode ${filePath}: ${(error as Error).message}`);
  }
}
