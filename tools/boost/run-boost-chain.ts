import type { BoostParameters } from '../../src/audio/boost/boost-parameters';
import { pipeFloats } from '../audio/run-program';
import { buildTool } from './cmake-build';

type Profiles = Pick<BoostParameters, 'leftProfile' | 'rightProfile'>;

export interface ChainParameters extends Omit<BoostParameters, keyof Profiles> {
  /** Without them only gain, noise reduction, balance and the limiter run. */
  profiles?: Profiles;
}

let programPath: string | undefined;

/** Runs mono `samples` through the C++ core and returns interleaved stereo samples. */
export function runBoostChain(
  samples: Float32Array,
  sampleRateHz: number,
  { gainDb, balance, noiseReduction, profiles }: ChainParameters,
): Float32Array {
  const programArguments = [
    sampleRateHz,
    gainDb,
    balance,
    Number(noiseReduction),
    ...(profiles ? [profiles.leftProfile, profiles.rightProfile] : []),
  ];
  programPath ??= buildTool('replay_boost');
  return pipeFloats(programPath, programArguments.map(String), samples);
}
