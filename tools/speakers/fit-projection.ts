import { VOICE_VECTOR_LENGTH } from '../../src/audio/embedding/speaker-embedder';
import {
  computeMeanVector,
  multiplyMatrix,
} from '../../src/audio/embedding/vector-math';
import { fitBlockEmbeddingMap } from './block-embedding-map';
import { fitDiscriminants, type SpeakerClass } from './discriminant-analysis';
import {
  poolWindowEmbeddings,
  projectLegacyEmbedding,
} from './legacy-embedding';
import { fitRidgeRegression } from './ridge-regression';
import type { TrainingTurn } from './training-examples';
import type { Utterance } from './utterances';

const MIN_TURN_BLOCK_COUNT = 8;
/** A speaker's weight grows with their utterance count, up to this count. */
const MAX_WEIGHTED_UTTERANCE_COUNT = 5;
/** Turns at this SNR or above stand for calibration recordings. */
const MIN_CALIBRATION_SNR_DB = 16;
const LEGACY_PENALTY = 0.05;

interface TrainingData {
  utterances: Utterance[];
  /** The published model's window embeddings of each utterance. */
  cleanEmbeddings: Float32Array[][];
  turns: TrainingTurn[];
  outputColumns: Float32Array[];
}

function groupBySpeaker(
  utterances: Utterance[],
  turns: TrainingTurn[],
  embeddings: Float32Array[],
): SpeakerClass[] {
  const speakers = turns.map(turn => utterances[turn.utteranceIndex].speaker);
  return [...new Set(speakers)].map(speaker => {
    const ownUtterances = utterances.filter(row => row.speaker === speaker);
    return {
      vectors: embeddings.filter((_, index) => speakers[index] === speaker),
      corpus: ownUtterances[0].corpus,
      weight: Math.min(ownUtterances.length, MAX_WEIGHTED_UTTERANCE_COUNT),
    };
  });
}

export function fitProjection({
  utterances,
  cleanEmbeddings,
  turns: allTurns,
  outputColumns,
}: TrainingData) {
  const turns = allTurns.filter(
    turn => turn.voicedBlockCount >= MIN_TURN_BLOCK_COUNT,
  );
  const utteranceEmbeddings = cleanEmbeddings.map(poolWindowEmbeddings);
  const targets = turns.map(turn => utteranceEmbeddings[turn.utteranceIndex]);
  const statisticsToEmbedding = fitBlockEmbeddingMap(
    turns.map(turn => turn.statistics),
    targets,
    outputColumns,
  );
  const embeddings = turns.map(turn =>
    multiplyMatrix(statisticsToEmbedding, turn.statistics),
  );

  const directions = fitDiscriminants(
    groupBySpeaker(utterances, turns, embeddings),
    VOICE_VECTOR_LENGTH,
  );
  const [meanNorm] = computeMeanVector(
    embeddings.map(row => [Math.hypot(...multiplyMatrix(directions, row))]),
  );
  const embeddingToVoice = directions.map(row =>
    row.map(value => value / meanNorm),
  );

  const isQuiet = (_: unknown, index: number) =>
    turns[index].snrDb >= MIN_CALIBRATION_SNR_DB;
  const legacyToVoice = fitRidgeRegression(
    targets.filter(isQuiet).map(projectLegacyEmbedding),
    embeddings
      .filter(isQuiet)
      .map(row => multiplyMatrix(embeddingToVoice, row)),
    LEGACY_PENALTY,
  )
    .to2DArray()
    // The last legacy value is the same for all voices.
    .map(row => [...row, 0]);

  return { statisticsToEmbedding, embeddingToVoice, legacyToVoice };
}
