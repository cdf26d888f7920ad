import path from 'node:path';
import projection from '../../src/audio/embedding/speaker-projection.generated.json';
import blockMap from './conversion/block-embedding-map.generated.json';
import { convertSpeakerModel } from './conversion/convert-speaker-model';
import { SOUND_MODEL_PATH, SPEAKER_MODEL_PATH } from './model-paths';
import { SOUND_MODEL_SOURCE, SPEAKER_CHECKPOINT_SOURCE } from './model-sources';
import { prepareModel } from './prepare-model';
import type { ModelTarget } from './prepare-model';
import { runCommand } from './run-command';

const MODEL_TARGETS: ModelTarget[] = [
  {
    source: SPEAKER_CHECKPOINT_SOURCE,
    outputPath: SPEAKER_MODEL_PATH,
    conversion: {
      convertSource: checkpoint =>
        convertSpeakerModel(checkpoint, { ...blockMap, ...projection }),
      outputSha256:
        'e6749e932fb7e032b68b57e541bbdc06295dfce2372e04f0422e63e9e3fee9b8',
    },
  },
  { source: SOUND_MODEL_SOURCE, outputPath: SOUND_MODEL_PATH },
];

runCommand(async () => {
  for (const target of MODEL_TARGETS) {
    if (await prepareModel(target, process.env.MODEL_MIRROR_DIRECTORY)) {
      console.log(`Wrote ${path.relative('.', target.outputPath)}`);
    }
  }
});
