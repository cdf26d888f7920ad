import { existsSync, readFileSync } from 'node:fs';
import { Tensor } from '@litertjs/core';
import type { CompiledModel } from '@litertjs/core';
import type { ModelRunner } from '../../src/audio/model-runner';
import { loadLiteRtRuntime } from './litert-runtime';

function readModelFile(modelPath: string): Uint8Array {
  if (!existsSync(modelPath)) {
    throw new Error(
      `Model file ${modelPath} does not exist. Run "npm run models:prepare".`,
    );
  }
  return readFileSync(modelPath);
}

async function compileModel(
  model: string | Uint8Array,
): Promise<CompiledModel> {
  const bytes = typeof model === 'string' ? readModelFile(model) : model;
  const runtime = await loadLiteRtRuntime();
  return runtime.loadAndCompile(bytes, { accelerator: 'wasm' });
}

/** Runs a TFLite model, given by its path or its bytes, on LiteRT's WebAssembly build. */
export function createNodeModelRunner(
  source: string | Uint8Array,
): ModelRunner {
  let modelPromise: Promise<CompiledModel> | undefined;

  function getModel(): Promise<CompiledModel> {
    modelPromise ??= compileModel(source).catch(error => {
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
