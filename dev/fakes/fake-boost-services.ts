import type { Microphone } from '../../src/audio/microphone/microphone';
import type { FakeAudioCapture } from './fake-audio-capture';

export type FakeBoostServices = object;

export function createFakeBoostServices(
  _audioCapture: FakeAudioCapture,
  _microphone: Microphone,
): FakeBoostServices {
  return {};
}
