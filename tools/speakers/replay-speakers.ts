import { runCommand } from '../models/run-command';
import { readConversations, readRecording } from './conversation-file';
import { labelConversation } from './label-conversation';
import { createNodeSpeakerEmbedder } from './node-speaker-embedder';

runCommand(async () => {
  const [inputPath, ...extraArguments] = process.argv.slice(2);
  if (!inputPath || extraArguments.length > 0) {
    throw new Error('Usage: npm run -s replay:speakers -- FILE.json');
  }
  const embedder = createNodeSpeakerEmbedder();
  for (const { calibration, segments } of readConversations(inputPath)) {
    const result = await labelConversation(
      embedder,
      calibration.map(readRecording),
      segments.map(readRecording),
    );
    console.log(JSON.stringify(result));
  }
});
