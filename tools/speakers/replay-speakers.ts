import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { createSpeakerEmbedder } from '../../src/audio/embedding/create-speaker-embedder';
import { SPEAKER_MODEL_PATH } from '../models/model-paths';
import { createNodeModelRunner } from '../models/node-model-runner';
import { runCommand } from '../models/run-command';
import { decodeAudio } from '../audio/decode-audio';
import { labelConversation } from './label-conversation';

const conversationsSchema = z.array(
  z.object({ calibration: z.array(z.string()), segments: z.array(z.string()) }),
);

function readConversations(
  inputPath: string,
): z.infer<typeof conversationsSchema> {
  const result = conversationsSchema.safeParse(
    JSON.parse(readFileSync(inputPath, 'utf8')),
  );
  if (!result.success) {
    throw new Error(
      `${inputPath} is not a list of conversations:\n${z.prettifyError(
        result.error,
      )}`,
    );
  }
  return result.data;
}

runCommand(async () => {
  const [inputPath] = process.argv.slice(2);
  if (!inputPath) {
    throw new Error('Usage: npm run -s replay:speakers -- FILE.json');
  }
  const embedder = createSpeakerEmbedder(
    createNodeModelRunner(SPEAKER_MODEL_PATH),
  );
  for (const { calibration, segments } of readConversations(inputPath)) {
    const result = await labelConversation(
      embedder,
      calibration.map(decodeAudio),
      segments.map(decodeAudio),
    );
    console.log(JSON.stringify(result));
  }
});
