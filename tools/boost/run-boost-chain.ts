import type { BoostParameters } from '../../src/audio/boost/boost-parameters';
import { pipeFloats } from '../audio/run-program';
import { buildTool } from './cmake-build';

/** Runs mono `samples` through the C++ core and returns interleaved stereo samples. */
export function runBoostChain(
  samples: Float32Array,
  sampleRateHz: number,
  {
    gainDb,
    balance,
    noiseReduction,
  }: Omit<BoostParameters, 'leftProfile' | 'rightProfile'>,
): Float32Array {
  const programArguments = [
    sampleRateHz,
    gainDb,
    balance,
    Number(noiseReduction),
  ];
  return pipeFloats(
    buildTool('replay_boost'),
    programArguments.map(String),
    samples,
  );
}
