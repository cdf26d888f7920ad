import {
  createDeviceScene,
  findRecordings,
  getDeviceTune,
  splitIntoChunks,
} from '../../../dev/fakes/device-sounds';
import { createNoiseChunk } from '../../../dev/fakes/fake-audio-capture';
import { SoundRecorder } from './sound-recorder';

const scene = createDeviceScene(getDeviceTune(1));

function joinScenes(first: Int16Array, second: Int16Array): Int16Array {
  const samples = new Int16Array(first.length + second.length);
  samples.set(first);
  samples.set(second, first.length);
  return samples;
}

it('finds nothing in a quiet room', () => {
  expect(findRecordings(createDeviceScene([0, 0, 0, 0]))).toEqual([]);
});

it('yields one recording for each occurrence of a sound', () => {
  expect(findRecordings(joinScenes(scene, scene))).toHaveLength(2);
});

it('starts the recording at the sound when softer footsteps precede it', () => {
  const footsteps = createDeviceScene([0]);
  for (let step = 1; step <= 7; step++) {
    footsteps.set(createNoiseChunk(-38, step), step * 9_600);
  }

  const [recording] = findRecordings(joinScenes(footsteps, scene));

  expect(recording.durationMs).toBeLessThan(2_000);
});

it('waits for the end of a long sound instead of counting it twice', () => {
  const recorder = new SoundRecorder();
  const longScene = createDeviceScene(
    new Array(12).fill(getDeviceTune(1)).flat(),
  );

  const states = splitIntoChunks(longScene).map(samples =>
    recorder.addChunk(samples) ? 'finished' : recorder.getActivity(),
  );

  expect(states.filter((state, index) => state !== states[index - 1])).toEqual([
    'waiting',
    'recording',
    'overlong',
    'finished',
    'waiting',
  ]);
});
