import { createBoostEngine } from '../../src/audio/boost/create-boost-engine';
import type { Microphone } from '../../src/audio/microphone/microphone';
import type { BoostEngine } from '../../src/audio/boost/boost-engine';
import type { Diagnostics } from '../../src/services/diagnostics/diagnostics';
import type { FakeAudioCapture } from './fake-audio-capture';
import { FakeBoostOutput } from './fake-boost-output';

export interface FakeBoostServices {
  boostEngine: BoostEngine;
  boostOutput: FakeBoostOutput;
}

/** The real engine, on a fake output. */
export function createFakeBoostServices(
  audioCapture: FakeAudioCapture,
  microphone: Microphone,
  diagnostics: Diagnostics,
): FakeBoostServices {
  const boostOutput = new FakeBoostOutput(audioCapture);
  return {
    boostOutput,
    boostEngine: createBoostEngine({
      output: boostOutput,
      microphone,
      diagnostics,
    }),
  };
}
