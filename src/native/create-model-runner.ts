import { DeviceSupport } from '@saylight/audio-engine';
import type { TfliteModel } from 'react-native-fast-tflite';
import { loadTensorflowModel } from 'react-native-fast-tflite';

import type { ModelRunner } from '../audio/model-runner';
import { SerialQueue } from '../services/serial-queue';

/** Runs `fileName` from `assets/models` on the CPU: iOS denies the GPU to background apps. */
export function createModelRunner(fileName: string): ModelRunner {
  // The interpreter has no lock.
  const queue = new SerialQueue();
  let loadedModel: TfliteModel | undefined;

  async function getModel(): Promise<TfliteModel> {
    // An Android release build cannot load a model that `require` bundled.
    loadedModel ??= await loadTensorflowModel(
      { url: await DeviceSupport.getModelUrl(fileName) },
      [],
    );
    return loadedModel;
  }

  return {
    async loadModel() {
      await queue.runTask(getModel);
    },

    runModel: input =>
      queue.runTask(async () => {
        const model = await getModel();
        const expectedLength = model.inputs[0].shape.reduce(
          (product, size) => product * size,
          1,
        );
        // Given another length, the library would run on the previous input.
        if (input.length !== expectedLength) {
          throw new RangeError(
            `${fileName} expects an input length of ${expectedLength}, received ${input.length}.`,
          );
        }
        // `input` may be a view of a larger buffer, and the library reuses its output buffer.
        const [output] = await model.run([input.slice().buffer]);
        return new Float32Array(output).slice();
      }),
  };
}
