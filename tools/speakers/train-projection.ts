import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { EMBEDDING_LENGTH } from '../../src/audio/embedding/speaker-embedder';
import { poolWindowEmbeddings } from '../../src/audio/embedding/speaker-projection';
import type { SpeakerProjection } from '../../src/audio/embedding/speaker-projection';
import { SPEAKER_MODEL_PATH } from '../models/model-paths';
import { createNodeModelRunner } from '../models/node-model-runner';
import { runCommand } from '../models/run-command';
import { fitDiscriminants } from './discriminant-analysis';
import type { SpeakerClass } from './discriminant-analysis';
import { fitRidgeRegression } from './ridge-regression';
import { extractExamples, readTrainingUtterances } from './training-examples';
import type { TrainingExample, Utterance, Variant } from './training-examples';

const OUTPUT_PATH = path.resolve(
  __dirname,
  '../../src/audio/embedding/speaker-projection.generated.json',
);
const SIGNIFICANT_DIGIT_COUNT = 5;
const CREDIT =
  'Written by npm run train:speakers. Trained on LibriSpeech (Panayotov, Chen, Povey, Khudanpur) and speechocean762 (Zhang et al.), both CC BY 4.0, with the noise and room recordings credited in docs/speaker-labels.md.';

const VARIANTS: Variant[] = [
  { seed: 1, durationRangeMs: [6_000, 6_000] },
  { seed: 2, durationRangeMs: [1_000, 4_500] },
  { seed: 3, durationRangeMs: [1_000, 6_000], noiseType: 'babble' },
  { seed: 4, durationRangeMs: [1_000, 6_000], noiseType: 'crowd' },
  { seed: 5, durationRangeMs: [1_000, 6_000], noiseType: 'environment' },
  { seed: 6, durationRangeMs: [1_000, 3_000], noiseType: 'babble' },
];

/** A speaker's weight grows with their utterance count, up to this count. */
const MAX_WEIGHTED_UTTERANCE_COUNT = 5;

interface PooledExample {
  speaker: string;
  corpus: string;
  isNoisy: boolean;
  vector: number[];
}

async function loadExamples(cacheDirectory?: string): Promise<PooledExample[]> {
  const runner = createNodeModelRunner(SPEAKER_MODEL_PATH);
  let utterances: Utterance[] | undefined;

  async function loadVariant(variant: Variant): Promise<TrainingExample[]> {
    const cachePath =
      cacheDirectory &&
      path.join(cacheDirectory, `variant-${variant.seed}.json`);
    if (cachePath && existsSync(cachePath)) {
      return JSON.parse(readFileSync(cachePath, 'utf8'));
    }
    utterances ??= readTrainingUtterances();
    const examples = await extractExamples(runner, utterances, variant);
    if (cachePath) {
      mkdirSync(cacheDirectory, { recursive: true });
      writeFileSync(cachePath, JSON.stringify(examples));
    }
    return examples;
  }

  const pooledExamples: PooledExample[] = [];
  for (const variant of VARIANTS) {
    console.log(`Variant ${variant.seed} of ${VARIANTS.length}`);
    for (const { speaker, source, windowEmbeddings } of await loadVariant(
      variant,
    )) {
      pooledExamples.push({
        speaker,
        // A source such as "librispeech-dev-clean" names a corpus and its subset.
        corpus: source.split('-')[0],
        isNoisy: variant.noiseType !== undefined,
        vector: poolWindowEmbeddings(windowEmbeddings),
      });
    }
  }
  return pooledExamples;
}

function groupBySpeaker(examples: PooledExample[]): SpeakerClass[] {
  return [...new Set(examples.map(example => example.speaker))].map(speaker => {
    const speakerExamples = examples.filter(
      example => example.speaker === speaker,
    );
    return {
      vectors: speakerExamples.map(example => example.vector),
      corpus: speakerExamples[0].corpus,
      weight: Math.min(
        speakerExamples.length / VARIANTS.length,
        MAX_WEIGHTED_UTTERANCE_COUNT,
      ),
    };
  });
}

function roundNumber(_key: string, value: unknown): unknown {
  return typeof value === 'number'
    ? Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT))
    : value;
}

runCommand(async () => {
  const { values } = parseArgs({
    options: { 'cache-directory': { type: 'string' } },
  });
  const examples = await loadExamples(values['cache-directory']);
  const speakers = groupBySpeaker(examples);
  const projection: SpeakerProjection = {
    ...fitDiscriminants(speakers, EMBEDDING_LENGTH - 1),
    noiseEstimator: fitRidgeRegression(
      examples.map(example => example.vector),
      examples.map(example => Number(example.isNoisy)),
    ),
  };
  writeFileSync(
    OUTPUT_PATH,
    `${JSON.stringify({ credit: CREDIT, ...projection }, roundNumber)}\n`,
  );
  console.log(
    `Wrote ${path.relative('.', OUTPUT_PATH)} from ${
      examples.length
    } examples of ${speakers.length} speakers.`,
  );
});
