import fc from 'fast-check';
import {
  createDeviceScene,
  createVoiceScene,
  getDeviceTune,
  splitIntoChunks,
} from '../../../dev/fakes/device-sounds';
import { createDeviceTemplate } from '../../../dev/fakes/seed-custom-sounds';
import { computeLevelDbfs } from '../level';
import { SilenceDetector } from './silence-detector';
import { SoundMatcher } from './sound-matcher';

const sounds = [0, 1, 2].map(index => ({
  id: `device ${index}`,
  template: createDeviceTemplate(index),
  minConfidence: 0.7,
}));

function createChunks(scene: Int16Array) {
  return splitIntoChunks(scene).map(samples => ({
    samples,
    startSampleIndex: 0,
    levelDbfs: computeLevelDbfs(samples),
  }));
}

function listMatchedIds(scene: Int16Array, matcherSounds = sounds): string[] {
  const matcher = new SoundMatcher();
  const ids = createChunks(scene).flatMap(
    chunk => matcher.matchChunk(chunk, matcherSounds)?.id ?? [],
  );
  return [...new Set(ids)];
}

it('names only the playing sound, at any level and any offset from the chunks', () => {
  fc.assert(
    fc.property(
      fc.nat(2),
      fc.integer({ min: -50, max: -10 }),
      fc.nat(1_599),
      (deviceIndex, levelDbfs, offset) => {
        const scene = createDeviceScene(getDeviceTune(deviceIndex), {
          levelDbfs,
          noiseLevelDbfs: -70,
          seed: offset + 1,
        });

        expect(listMatchedIds(scene.subarray(offset))).toEqual([
          `device ${deviceIndex}`,
        ]);
      },
    ),
    { seed: 1, numRuns: 12 },
  );
});

it('does not match a chime that was not enrolled', () => {
  expect(listMatchedIds(createDeviceScene(getDeviceTune(7)))).toEqual([]);
});

it('does not match a voice', () => {
  expect(listMatchedIds(createVoiceScene())).toEqual([]);
});

it('matches half of a chime only at a low threshold', () => {
  const scene = createDeviceScene([getDeviceTune(0)[0], 0]);
  const createSounds = (minConfidence: number) => [
    { ...sounds[0], minConfidence },
  ];

  expect(listMatchedIds(scene, createSounds(0.5))).toEqual(['device 0']);
  expect(listMatchedIds(scene, createSounds(0.95))).toEqual([]);
});

it('classifies every chunk of a quiet room as silence', () => {
  const detector = new SilenceDetector();

  const flags = createChunks(createDeviceScene([0, 0, 0, 0])).map(chunk =>
    detector.detectSilence(chunk),
  );

  expect(flags).not.toContain(false);
});
