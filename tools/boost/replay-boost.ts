import { pipeFloats, runProgram } from '../audio/run-program';
import { runCommand } from '../models/run-command';
import { parseReplayOptions } from './replay-options';
import { runBoostChain } from './run-boost-chain';

function probeSampleRateHz(filePath: string): number {
  const options =
    '-v error -select_streams a:0 -show_entries stream=sample_rate -of csv=p=0';
  const output = runProgram('ffprobe', [
    ...options.split(' '),
    `file:${filePath}`,
  ]);
  const sampleRateHz = Number.parseInt(output.toString(), 10);
  if (Number.isNaN(sampleRateHz)) {
    throw new Error(`${filePath} has no audio stream.`);
  }
  return sampleRateHz;
}

function decodeMono(filePath: string): Float32Array {
  const outputOptions = '-ac 1 -f f32le -'.split(' ');
  return pipeFloats('ffmpeg', [
    '-v',
    'error',
    '-i',
    `file:${filePath}`,
    ...outputOptions,
  ]);
}

function writeStereoWav(
  filePath: string,
  frames: Float32Array,
  sampleRateHz: number,
): void {
  const options = `-v error -y -f f32le -ar ${sampleRateHz} -ac 2 -i - -c:a pcm_f32le -bitexact -f wav`;
  runProgram('ffmpeg', [...options.split(' '), `file:${filePath}`], frames);
}

runCommand(async () => {
  const { inputPath, outputPath, ...parameters } = parseReplayOptions(
    process.argv.slice(2),
  );
  const sampleRateHz = probeSampleRateHz(inputPath);
  const frames = runBoostChain(decodeMono(inputPath), sampleRateHz, parameters);
  writeStereoWav(outputPath, frames, sampleRateHz);
});
