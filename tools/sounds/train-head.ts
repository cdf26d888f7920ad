import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { createCachedModelRunner, FOLD_HEADS_PATH } from './disk-cache';
import {
  averageHeads,
  calibrateHeads,
  trainFoldHeads,
} from './head-calibration';
import { computeExampleFeatures } from './head-trainer';
import { createTrainingExamples } from './training-examples';
import { listTrainingSources } from './training-sources';

const OUTPUT_PATH = path.resolve(
  __dirname,
  '../../src/audio/sounds/sound-head.generated.json',
);
const DECIMAL_COUNT = 3;

async function writeTrainedHead(): Promise<void> {
  const examples = await createTrainingExamples(
    listTrainingSources(),
    createCachedModelRunner(),
  );
  const featureExamples = examples.map(computeExampleFeatures);
  const foldHeads = calibrateHeads(
    trainFoldHeads(featureExamples),
    featureExamples,
  );
  writeFileSync(FOLD_HEADS_PATH, JSON.stringify(foldHeads));
  const json = JSON.stringify(averageHeads(foldHeads), (_, value) =>
    typeof value === 'number' ? Number(value.toFixed(DECIMAL_COUNT)) : value,
  );
  writeFileSync(OUTPUT_PATH, `${json}\n`);
  console.log(`Wrote ${path.relative('.', OUTPUT_PATH)}`);
}

writeTrainedHead();
