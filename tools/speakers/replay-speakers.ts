import { createSpeakerEmbedder } from '../../src/audio/embedding/create-speaker-embedder';
import { SPEAKER_MODEL_PATH } from '../models/model-paths';
import { createNodeModelRunner } from '../models/node-model-runner';
import { runCommand } from '../models/run-command';
import { readConversations, readRecording } from './conversation-file';
import { labelConversation } from './label-conversation';

runCommand(async () => {
  const [inputPath, ...extraArguments] = process.argv.slice(2);
  if (!inputPath || extraArguments.length > 0) {
    throw new Error('Usage: npm run -s replay:speakers -- FILE.json');
  }
  const embedder = createSpeakerEmbedder(
    createNodeModelRunner(SPEAKER_MODEL_PATH),
  );
  for (const { calibration, segments } of readConversations(inputPath)) {
    const result = await labelConversation(
      embedder,
      calibration.map(readRecording),
      segments.map(readRecording),
    );
    console.log(JSON.stringify(result));
  }
});
