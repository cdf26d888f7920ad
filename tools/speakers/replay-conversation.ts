import { SPEAKER_MODEL_PATH } from '../models/model-paths';
import { createNodeModelRunner } from '../models/node-model-runner';
import { runCommand } from '../models/run-command';
import { readConversationScripts, readRecording } from './conversation-file';
import { replaySession } from './replay-session';

runCommand(async () => {
  const [inputPath, ...extraArguments] = process.argv.slice(2);
  if (!inputPath || extraArguments.length > 0) {
    throw new Error('Usage: npm run -s replay:conversation -- FILE.json');
  }
  const model = createNodeModelRunner(SPEAKER_MODEL_PATH);
  for (const script of readConversationScripts(inputPath)) {
    const conversation = {
      ...script,
      audio: readRecording(script.audio),
      calibration: script.calibration.map(readRecording),
    };
    const { words, modelInputMs } = await replaySession(conversation, model);
    console.log(JSON.stringify({ words, modelInputMs }));
  }
});
