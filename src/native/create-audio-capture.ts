import { AudioEngine } from '@saylight/audio-engine';
import { toByteArray } from 'base64-js';
import { createNanoEvents } from 'nanoevents';

import type {
  AudioCapture,
  AudioCaptureEvents,
} from '../audio/microphone/audio-capture';

export function createAudioCapture(): AudioCapture {
  const emitter = createNanoEvents<AudioCaptureEvents>();

  AudioEngine.onChunk(({ samplesBase64, startSampleIndex }) => {
    const samples = new Int16Array(toByteArray(samplesBase64).buffer);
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
