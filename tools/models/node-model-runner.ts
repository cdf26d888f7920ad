import { existsSync, readFileSync } from 'node:fs';
import { Tensor } from '@litertjs/core';
import type { CompiledModel } from '@litertjs/core';
import type { ModelRunner } from '../../src/audio/model-runner';
import { loadLiteRtRuntime } from './litert-runtime';

async function compileModel(modelPath: string): Promise<CompiledModel> {
  if (!existsSync(modelPath)) {
    throw new Error(
      `Model file ${modelPath} does not exist. Run "npm run models:prepare".`,
    );
  }
  const runtime = await loadLiteRtRuntime();
  return runtime.loadAndCompile(readFileSync(modelPath), {
    accelerator: 'wasm',
  });
}

/** Runs the phone's model file in Node, on LiteRT's WebAssembly build. */
export function createNodeModelRunner(modelPath: string): ModelRunner {
  let modelPromise: Promise<CompiledModel> | undefined;

  function getModel(): Promise<CompiledModel> {
    modelPromise ??= compileModel(modelPath).catch(error => {
      modelPromise = undefined;
      throw error;
    });
    return modelPromise;
  }

  return {
    async loadModel() {
      await getModel();
    },
    async runModel(input) {
      const model = await getModel();
      const inputTensor = new Tensor(
        input as Float32Array<ArrayBuffer>,
        model.getInputDetails()[0].shape,
      );
      try {
        const [outputTensor] = await model.run(inputTensor);
        const output = Float32Array.from(outputTensor.toTypedArray());
        outputTensor.delete();
        return output;
      } finally {
        inputTensor.delete();
      }
    },
  };
}
