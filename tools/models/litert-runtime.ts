import path from 'node:path';
import { readFileSync } from 'node:fs';
import { compileFunction } from 'node:vm';
import { getGlobalLiteRtPromise, loadLiteRt } from '@litertjs/core';
import type { LiteRt } from '@litertjs/core';

const WASM_DIRECTORY = path.resolve(
  __dirname,
  '../../node_modules/@litertjs/core/wasm',
);

/** The Emscripten loader is CommonJS inside an ES module package, so `require` rejects it. */
function importLoaderScript(scriptPath: string): void {
  const evaluateScript = compileFunction(
    `${readFileSync(scriptPath, 'utf8')};return ModuleFactory;`,
    ['require', '__dirname', '__filename'],
  );
  Object.assign(globalThis, {
    ModuleFactory: evaluateScript(require, WASM_DIRECTORY, scriptPath),
  });
}

/** LiteRT.js supports only browsers, so this defines the Web Worker globals that it reads. */
function defineWorkerGlobals(): void {
  Object.assign(globalThis, {
    self: globalThis,
    importScripts: importLoaderScript,
    // Emscripten options. Tools reserve stdout for their results.
    Module: { print: writeRuntimeLog, printErr: writeRuntimeLog },
  });
  globalThis.navigator ??= {} as Navigator;
}

function writeRuntimeLog(line: string): void {
  if (!/^(INFO|WARNING):/.test(line)) {
    console.error(line);
  }
}

/** Loads the WebAssembly runtime once per process. */
export function loadLiteRtRuntime(): Promise<LiteRt> {
  const runtimePromise = getGlobalLiteRtPromise();
  if (runtimePromise) {
    return runtimePromise;
  }
  defineWorkerGlobals();
  // Loading always probes for WebGPU, and warns with a stack trace that Node has none.
  const { warn } = console;
  console.warn = () => {};
  return loadLiteRt(`${WASM_DIRECTORY}/`).finally(() => {
    console.warn = warn;
  });
}
