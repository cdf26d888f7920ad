import { execFileSync } from 'node:child_process';

import { pipeFloats } from './float-pipe';
import { parseReplayOptions } from './replay-options';
import { runBoostChain } from './run-boost-chain';

function probeSampleRateHz(filePath: string): number {
  const options =
    '-v error -select_streams a:0 -show_entries stream=sample_rate -of csv=p=0';
  return Number(
    execFileSync('ffprobe', [...options.split(' '), `file:${filePath}`], {
      encoding: 'utf8',
      stdio: 'pipe',
    }),
  );
}

function decodeMono(filePath: string): Float32Array {
  const outputOptions = '-ac 1 -f f32le -'.split(' ');
  return pipeFloats(
    'ffmpeg',
    ['-v', 'error', '-i', `file:${filePath}`, ...outputOptions],
    new Float32Array(),
  );
}

function writeStereoWav(
  filePath: string,
  frames: Float32Array,
  sampleRateHz: number,
): void {
  const options = `-v error -y -f f32le -ar ${sampleRateHz} -ac 2 -i - -c:a pcm_f32le -bitexact -f wav`;
  pipeFloats('ffmpeg', [...options.split(' '), `file:${filePath}`], frames);
}

try {
  const { inputPath, outputPath, ...parameters } = parseReplayOptions(
    process.argv.slice(2),
  );
  const sampleRateHz = probeSampleRateHz(inputPath);
  const frames = runBoostChain(decodeMono(inputPath), sampleRateHz, parameters);
  writeStereoWav(outputPath, frames, sampleRateHz);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
