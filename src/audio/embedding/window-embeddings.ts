import type { ModelRunner } from '../model-runner';
import { splitIntoWindows } from './audio-windows';

/** Resolves to the speaker model's 192-value output for each window of `audio`. */
export async function computeWindowEmbeddings(
  runner: ModelRunner,
  audio: Float32Array,
): Promise<number[][]> {
  const embeddings: number[][] = [];
  for (const window of splitIntoWindows(audio)) {
    embeddings.push(Array.from(await runner.runModel(window)));
  }
  return embeddings;
}
