import { AudioEngine } from '@saylight/audio-engine';
import { createNanoEvents } from 'nanoevents';

import type {
  AudioCapture,
  AudioCaptureEvents,
} from '../audio/microphone/audio-capture';
import { decodeSamples } from '../audio/microphone/decode-samples';

export function createAudioCapture(): AudioCapture {
  const emitter = createNanoEvents<AudioCaptureEvents>();

  AudioEngine.onChunk(({ samplesBase64, startSampleIndex }) => {
    const samples = decodeSamples(samplesBase64);
    emitter.emit('chunk', { samples, startSampleIndex });
  });
  AudioEngine.onCaptureEvent(({ type }) => emitter.emit('captureEvent', type));

  return {
    on: (event, listener) => emitter.on(event, listener),
    startCapture: ({ channelName, title, body }) =>
      AudioEngine.startCapture(channelName, title, body),
    stopCapture: () => AudioEngine.stopCapture(),
  };
}
