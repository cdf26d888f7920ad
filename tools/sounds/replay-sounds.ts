import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { decodeAudio } from '../audio/decode-audio';
import { SOUND_MODEL_PATH } from '../models/model-paths';
import { createNodeModelRunner } from '../models/node-model-runner';
import { replayAudio } from './replay-audio';

const USAGE =
  'Usage: npm run -s replay:sounds -- FILE.json, where FILE.json is an array of audio file paths.';

/** Prints one JSON line for each file, with every sound type enabled at the default `minConfidence`. */
async function replaySounds(listPath: string | undefined): Promise<void> {
  const filePaths = z
    .array(z.string())
    .safeParse(listPath && JSON.parse(readFileSync(listPath, 'utf8'))).data;
  if (!filePaths) {
    throw new Error(USAGE);
  }
  const runner = createNodeModelRunner(SOUND_MODEL_PATH);
  for (const filePath of filePaths) {
    const { detections } = await replayAudio(decodeAudio(filePath), { runner });
    console.log(JSON.stringify({ detections }));
  }
}

replaySounds(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
