import {
  createDeviceScene,
  createVoiceScene,
  findRecordings,
  getDeviceTune,
} from '../../../dev/fakes/device-sounds';
import { createNoiseChunk } from '../../../dev/fakes/fake-audio-capture';
import { createDeviceTemplate } from '../../../dev/fakes/seed-custom-sounds';
import { Enrollment, type EnrollmentResult } from './enrollment';
import { soundTemplateSchema } from './sound-template';

type Options = Partial<ConstructorParameters<typeof Enrollment<string>>[0]>;

function createScenes(deviceIndexes: number[]): Int16Array[] {
  return deviceIndexes.map((deviceIndex, index) =>
    createDeviceScene(getDeviceTune(deviceIndex), { seed: index + 2 }),
  );
}

function createKnockScene(): Int16Array {
  const scene = createDeviceScene([0]);
  [1, 2, 3].forEach(seed =>
    scene.set(createNoiseChunk(-25, seed), 16_000 + seed * 4_800),
  );
  return scene;
}

async function enrollScenes(scenes: Int16Array[], options: Options = {}) {
  const enrollment = new Enrollment<string>({
    otherSounds: [],
    yieldThread: async () => {},
    ...options,
  });
  let result: EnrollmentResult<string> | undefined;
  for (const recording of scenes.flatMap(findRecordings)) {
    result = await enrollment.addRecording(recording);
  }
  return { enrollment, result };
}

it('completes with a valid template after three recordings of one sound', async () => {
  const { result } = await enrollScenes(createScenes([1, 1, 1]));

  expect(result).toMatchObject({ status: 'complete', recordingCount: 3 });
  expect(
    soundTemplateSchema.safeParse(
      result?.status === 'complete' && result.template,
    ).success,
  ).toBe(true);
});

it.each([
  ['tooQuiet', () => createDeviceScene(getDeviceTune(1), { levelDbfs: -59 })],
  ['speech', createVoiceScene],
  ['noise', createKnockScene],
])(
  'does not count a recording with the problem %s',
  async (problem, createScene) => {
    const { enrollment, result } = await enrollScenes([createScene()]);

    expect(result).toEqual({ status: 'incomplete', problem });
    expect(enrollment.getDurationsMs()).toEqual([]);
  },
);

it('rejects three different sounds', async () => {
  const { result } = await enrollScenes(createScenes([1, 4, 8]));

  expect(result).toEqual({ status: 'rejected', problem: 'different' });
});

it('drops only the recording that differs from the other two', async () => {
  const { enrollment, result } = await enrollScenes(createScenes([1, 8, 1]));

  expect(result).toEqual({ status: 'incomplete', problem: 'different' });
  expect(enrollment.getDurationsMs()).toHaveLength(2);
});

it('names the existing sound that a new one duplicates', async () => {
  const otherSounds = [4, 1].map(index => ({
    id: `device ${index}`,
    template: createDeviceTemplate(index),
  }));

  const { result } = await enrollScenes(createScenes([1, 1, 1]), {
    otherSounds,
  });

  expect(result).toEqual({ status: 'duplicate', id: 'device 1' });
});

it('finishes early with one recording', async () => {
  const { enrollment } = await enrollScenes(createScenes([1]));

  expect(await enrollment.finishEarly()).toMatchObject({
    status: 'complete',
    recordingCount: 1,
  });
});

it('refuses to finish early with one recording that may be speech', async () => {
  const { enrollment } = await enrollScenes([]);
  const [recording] = findRecordings(createVoiceScene());
  await enrollment.addRecording({ ...recording, tonality: 1.1 });

  expect(await enrollment.finishEarly()).toEqual({
    status: 'rejected',
    problem: 'speech',
  });
});

describe('improving a sound', () => {
  const baseSound = { template: createDeviceTemplate(1), recordingCount: 1 };

  it('completes with one more recording of it', async () => {
    const { result } = await enrollScenes(createScenes([1]), { baseSound });

    expect(result).toMatchObject({ status: 'complete', recordingCount: 2 });
  });

  it('does not count another sound', async () => {
    const { result } = await enrollScenes(createScenes([8]), { baseSound });

    expect(result).toEqual({ status: 'incomplete', problem: 'different' });
  });
});
