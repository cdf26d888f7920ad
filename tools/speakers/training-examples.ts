import {
  CHUNK_SAMPLE_COUNT,
  SAMPLE_RATE_HZ,
} from '../../src/audio/audio-format';
import {
  WINDOW_BLOCK_COUNT,
  WINDOW_MARGIN_SAMPLE_COUNT,
  WINDOW_SAMPLE_COUNT,
} from '../../src/audio/embedding/speaker-model';
import type { ModelRunner } from '../../src/audio/model-runner';
import { SeededRandom } from '../audio/seeded-random';
import { AcousticConditions } from './acoustic-conditions';
import { sliceBlocks, type Utterance } from './utterances';

/** w, w * x and w * x² for each of 384 channels. */
export const STATISTICS_LENGTH = 1_152;
/** Input length of the published model, for clean embeddings. */
export const CLEAN_WINDOW_SAMPLE_COUNT = 3 * SAMPLE_RATE_HZ;

const MAX_CLEAN_WINDOW_COUNT = 2;
const UTTERANCE_BLOCKS_PER_TURN = 50;
const SCENE_TURN_COUNT = 8;
const MIN_TURN_BLOCK_COUNT = 12;
const MAX_TURN_BLOCK_COUNT = 40;
const MAX_GAP_BLOCK_COUNT = 5;

/** One turn of a simulated conversation. */
export interface TrainingTurn {
  utteranceIndex: number;
  snrDb: number;
  voicedBlockCount: number;
  /** The mean of the voiced blocks' statistics. */
  statistics: Float32Array;
}

/** The published model's output for each 3 s window of each utterance. Short audio is repeated. */
export async function extractCleanEmbeddings(
  publishedModel: ModelRunner,
  utterances: Utterance[],
): Promise<Float32Array[][]> {
  const embeddings: Float32Array[][] = [];
  for (const { audio } of utterances) {
    const windowCount = Math.min(
      MAX_CLEAN_WINDOW_COUNT,
      Math.max(1, Math.round(audio.length / CLEAN_WINDOW_SAMPLE_COUNT)),
    );
    const windowEmbeddings: Float32Array[] = [];
    for (let windowIndex = 0; windowIndex < windowCount; windowIndex++) {
      const offset = Math.floor((windowIndex * audio.length) / windowCount);
      const window = new Float32Array(CLEAN_WINDOW_SAMPLE_COUNT).map(
        (_, index) => audio[(offset + index) % audio.length],
      );
      windowEmbeddings.push(await publishedModel.runModel(window));
    }
    embeddings.push(windowEmbeddings);
  }
  return embeddings;
}

/** Groups shuffled utterance indexes into scenes of one corpus. A long utterance gives several turns. */
function planScenes(utterances: Utterance[], random: SeededRandom): number[][] {
  const indexes = random
    .shuffleItems(
      utterances.flatMap(({ isBlockVoiced }, index) =>
        Array<number>(
          Math.max(
            1,
            Math.round(isBlockVoiced.length / UTTERANCE_BLOCKS_PER_TURN),
          ),
        ).fill(index),
      ),
    )
    .sort((first, second) =>
      utterances[first].corpus.localeCompare(utterances[second].corpus),
    );
  return Array.from(
    { length: Math.ceil(indexes.length / SCENE_TURN_COUNT) },
    (_, scene) =>
      indexes.slice(scene * SCENE_TURN_COUNT, (scene + 1) * SCENE_TURN_COUNT),
  );
}

/** Consecutive turns in different rooms, and the index of the turn that is voiced in each block. */
function mixTurns(
  utterances: Utterance[],
  conditions: AcousticConditions,
  random: SeededRandom,
): { speech: Float32Array; turnIndexes: (number | null)[] } {
  const turnIndexes: (number | null)[] = [];
  const speech = new Float32Array(
    utterances.length *
      (MAX_TURN_BLOCK_COUNT + MAX_GAP_BLOCK_COUNT) *
      CHUNK_SAMPLE_COUNT +
      WINDOW_SAMPLE_COUNT,
  );
  const getEndIndex = () =>
    WINDOW_MARGIN_SAMPLE_COUNT + turnIndexes.length * CHUNK_SAMPLE_COUNT;
  utterances.forEach(({ audio, isBlockVoiced }, turnIndex) => {
    const blockCount = Math.min(
      isBlockVoiced.length,
      Math.round(random.drawFloat(MIN_TURN_BLOCK_COUNT, MAX_TURN_BLOCK_COUNT)),
    );
    const start = random.drawIndex(isBlockVoiced.length - blockCount + 1);
    const gapBlockCount = random.drawIndex(MAX_GAP_BLOCK_COUNT + 1);
    const turn = new Float32Array(
      (blockCount + gapBlockCount) * CHUNK_SAMPLE_COUNT,
    );
    turn.set(sliceBlocks(audio, start, start + blockCount));
    const gain = 10 ** (random.drawFloat(-4, 4) / 20);
    speech.set(
      conditions.addRoom(turn).map(sample => sample * gain),
      getEndIndex(),
    );
    turnIndexes.push(
      ...isBlockVoiced
        .slice(start, start + blockCount)
        .map(isVoiced => (isVoiced ? turnIndex : null)),
      ...Array<null>(gapBlockCount).fill(null),
    );
  });
  while (turnIndexes.length % WINDOW_BLOCK_COUNT !== 0) {
    turnIndexes.push(null);
  }
  return { speech: speech.subarray(0, getEndIndex()), turnIndexes };
}

/** One pass over the utterances, as turns of conversations in noise. */
export async function extractTurns(
  statisticsModel: ModelRunner,
  utterances: Utterance[],
  seed: number,
): Promise<TrainingTurn[]> {
  const random = new SeededRandom(seed);
  const conditions = new AcousticConditions(
    utterances.map(({ audio }) => audio),
    random,
  );
  const allTurns: TrainingTurn[] = [];
  for (const utteranceIndexes of planScenes(utterances, random)) {
    const { speech, turnIndexes } = mixTurns(
      utteranceIndexes.map(index => utterances[index]),
      conditions,
      random,
    );
    const snrDb =
      random.drawFloat() < 0.7
        ? random.drawFloat(5, 16)
        : random.drawFloat(16, 40);
    const audio = conditions.addNoise(speech, snrDb);
    const turns = utteranceIndexes.map((utteranceIndex, turnIndex) => ({
      utteranceIndex,
      snrDb,
      voicedBlockCount: turnIndexes.filter(index => index === turnIndex).length,
      statistics: new Float32Array(STATISTICS_LENGTH),
    }));
    for (
      let start = 0;
      start < turnIndexes.length;
      start += WINDOW_BLOCK_COUNT
    ) {
      const offset = start * CHUNK_SAMPLE_COUNT;
      const output = await statisticsModel.runModel(
        audio.slice(offset, offset + WINDOW_SAMPLE_COUNT),
      );
      turnIndexes
        .slice(start, start + WINDOW_BLOCK_COUNT)
        .forEach((turnIndex, row) => {
          if (turnIndex !== null) {
            const { statistics, voicedBlockCount } = turns[turnIndex];
            for (let index = 0; index < STATISTICS_LENGTH; index++) {
              statistics[index] +=
                output[row * STATISTICS_LENGTH + index] / voicedBlockCount;
            }
          }
        });
    }
    allTurns.push(...turns.filter(turn => turn.voicedBlockCount > 0));
  }
  return allTurns;
}
