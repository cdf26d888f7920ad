import { TurboModuleRegistry } from 'react-native';
import { loadTensorflowModel } from 'react-native-fast-tflite';

jest.mock('react-native-fast-tflite', () => ({
  loadTensorflowModel: jest.fn(),
}));

// The native module is looked up when the adapter is first imported.
jest.spyOn(TurboModuleRegistry, 'getEnforcing').mockReturnValue({
  getModelUrl: async fileName => `file:///models/${fileName}`,
});
const { createModelRunner } = require('./create-model-runner');

/** Echoes its input through one reused buffer, as the library does. */
function createEchoModel() {
  const output = new Float32Array(2);
  return {
    inputs: [{ shape: [1, 2] }],
    async run([input]) {
      output.set(new Float32Array(input));
      await new Promise(resolve => setImmediate(resolve));
      return [output.buffer];
    },
  };
}

beforeEach(() => {
  loadTensorflowModel.mockReset().mockResolvedValue(createEchoModel());
});

it('loads the bundled file once, on the CPU', async () => {
  const runner = createModelRunner('echo.tflite');

  await Promise.all([runner.loadModel(), runner.loadModel()]);

  expect(loadTensorflowModel.mock.calls).toEqual([
    [{ url: 'file:///models/echo.tflite' }, []],
  ]);
});

it('loads again after a failed load', async () => {
  loadTensorflowModel.mockRejectedValueOnce(new Error('out of memory'));
  const runner = createModelRunner('echo.tflite');

  await expect(runner.loadModel()).rejects.toThrow('out of memory');
  await expect(runner.loadModel()).resolves.toBeUndefined();
});

it('gives concurrent calls their own outputs', async () => {
  const runner = createModelRunner('echo.tflite');

  const outputs = await Promise.all([
    runner.runModel(Float32Array.of(1, 2)),
    runner.runModel(Float32Array.of(3, 4)),
  ]);

  expect(outputs).toEqual([Float32Array.of(1, 2), Float32Array.of(3, 4)]);
});

it('passes only the viewed part of a larger buffer', async () => {
  const input = Float32Array.of(1, 2, 3, 4).subarray(1, 3);

  expect(await createModelRunner('echo.tflite').runModel(input)).toEqual(
    Float32Array.of(2, 3),
  );
});

it('rejects an input of the wrong length', async () => {
  await expect(
    createModelRunner('echo.tflite').runModel(new Float32Array(3)),
  ).rejects.toThrow('expects an input length of 2, received 3');
});
