import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { deserialize, serialize } from 'node:v8';
import { readManifest } from '../audio/manifest';
import {
  convertOutputLayer,
  convertPublishedModel,
  convertStatisticsModel,
} from '../models/conversion/convert-speaker-model';
import {
  fetchModelSource,
  SPEAKER_CHECKPOINT_SOURCE,
} from '../models/model-sources';
import { createNodeModelRunner } from '../models/node-model-runner';
import { runCommand } from '../models/run-command';
import { measureOutputColumns, POOLED_LENGTH } from './block-embedding-map';
import { fitProjection } from './fit-projection';
import {
  CLEAN_WINDOW_SAMPLE_COUNT,
  extractCleanEmbeddings,
  extractTurns,
  type TrainingTurn,
} from './training-examples';
import { readUtterance } from './utterances';

const PROJECTION_PATH =
  '../../src/audio/embedding/speaker-projection.generated.json';
const BLOCK_MAP_PATH =
  '../models/conversion/block-embedding-map.generated.json';
/** One pass over the training utterances for each. */
const SEEDS = [1, 2];
const SIGNIFICANT_DIGIT_COUNT = 4;
const CREDIT =
  'Written by npm run train:speakers. Trained on LibriSpeech (Panayotov, Chen, Povey, Khudanpur) and speechocean762 (Zhang et al.), both CC BY 4.0, with the noise and room recordings credited in docs/speaker-labels.md.';

function roundNumber(_key: string, value: unknown): unknown {
  return typeof value === 'number'
    ? Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT))
    : value;
}

function writeParameters(relativePath: string, parameters: object): void {
  const outputPath = path.resolve(__dirname, relativePath);
  const json = JSON.stringify({ credit: CREDIT, ...parameters }, roundNumber);
  writeFileSync(outputPath, `${json}\n`);
  console.log(`Wrote ${path.relative('.', outputPath)}`);
}

runCommand(async () => {
  const { 'cache-directory': cacheDirectory } = parseArgs({
    options: { 'cache-directory': { type: 'string' } },
  }).values;

  async function runStep<Result>(
    name: string,
    computeResult: () => Result | Promise<Result>,
  ): Promise<Result> {
    console.log(`Step ${name}`);
    if (cacheDirectory === undefined) {
      return computeResult();
    }
    const cachePath = path.join(cacheDirectory, `${name}.bin`);
    if (!existsSync(cachePath)) {
      mkdirSync(cacheDirectory, { recursive: true });
      writeFileSync(cachePath, serialize(await computeResult()));
    }
    return deserialize(readFileSync(cachePath));
  }

  const checkpoint = await fetchModelSource(
    SPEAKER_CHECKPOINT_SOURCE,
    process.env.MODEL_MIRROR_DIRECTORY,
  );
  const utterances = await runStep('utterances', () =>
    readManifest('speech', 'train').map(readUtterance),
  );
  const cleanEmbeddings = await runStep('clean-embeddings', () =>
    extractCleanEmbeddings(
      createNodeModelRunner(
        convertPublishedModel(checkpoint, CLEAN_WINDOW_SAMPLE_COUNT),
      ),
      utterances,
    ),
  );
  const statisticsModel = createNodeModelRunner(
    convertStatisticsModel(checkpoint),
  );
  const turns: TrainingTurn[] = [];
  for (const seed of SEEDS) {
    turns.push(
      ...(await runStep(`turns-${seed}`, () =>
        extractTurns(statisticsModel, utterances, seed),
      )),
    );
  }
  const outputColumns = await measureOutputColumns(
    createNodeModelRunner(convertOutputLayer(checkpoint, POOLED_LENGTH)),
  );

  const { statisticsToEmbedding, ...projection } = fitProjection({
    utterances,
    cleanEmbeddings,
    turns,
    outputColumns,
  });
  writeParameters(PROJECTION_PATH, projection);
  writeParameters(BLOCK_MAP_PATH, { statisticsToEmbedding });
  console.log(
    `Trained on ${turns.length} turns. Update outputSha256 in tools/models/prepare-models.ts.`,
  );
});
