import {
  CHUNK_SAMPLE_COUNT,
  convertMsToSamples,
} from '../../src/audio/audio-format';
import { accumulateVector } from '../../src/audio/embedding/vector-math';
import { applyRoomResponse, mixNoise, scaleToRms } from '../audio/augmentation';
import { decodeAudio } from '../audio/decode-audio';
import { readManifest, type SpeechManifestRow } from '../audio/manifest';
import type { SeededRandom } from '../audio/seeded-random';
import type { ConversationScript } from './conversation-file';
import type { Conversation } from './replay-session';
import { readUtterance } from './utterances';

const BLOCK_MS = 100;
const WORD_BLOCK_COUNT = 3;
const MAX_TURN_BLOCK_COUNT = 60;
const LEADING_SILENCE_MS = 1_500;
const TRAILING_SILENCE_MS = 3_000;
/** -34 dBFS. */
const SPEECH_RMS = 0.02;
const MIN_LAG_MS = 200;
const MAX_LAG_MS = 600;
/** The silence after which each platform closes an utterance. These are assumptions. */
const ENDPOINT_MS = { ios: 1_200, android: 700 };

export const SNR_DB = { quiet: 30, noisy: 10 };

interface SpokenWord {
  speaker: string;
  startMs: number;
  endMs: number;
}

export interface SimulatedConversation extends Conversation {
  /** Each word's text is unique. */
  speakersByWord: Map<string, string>;
}

/** The validation recordings of each speaker, none of whom is in the training data. */
export function readValidationSpeakers(): SpeechManifestRow[][] {
  const rows = readManifest('speech', 'validation');
  return [...new Set(rows.map(row => row.speaker))].map(speaker =>
    rows.filter(row => row.speaker === speaker),
  );
}

/** People in one conversation come from one corpus, so that the corpus does not separate them. */
export function drawCompanions(
  [{ speaker, source }]: SpeechManifestRow[],
  candidates: SpeechManifestRow[][],
  count: number,
  random: SeededRandom,
): SpeechManifestRow[][] {
  return random
    .shuffleItems(candidates)
    .filter(([row]) => row.source === source && row.speaker !== speaker)
    .slice(0, count);
}

/** Each row is one turn, in the order of `turnRows`. Most turns follow within half a second. */
function mixSpeech(turnRows: SpeechManifestRow[], random: SeededRandom) {
  const rooms = random.shuffleItems(readManifest('speech', 'rir_test'));
  const speakers = [...new Set(turnRows.map(row => row.speaker))];
  const roomResponses = speakers.map((_, index) =>
    decodeAudio(rooms[index].path),
  );
  const speech = new Float32Array(
    convertMsToSamples(LEADING_SILENCE_MS + TRAILING_SILENCE_MS) +
      turnRows.length * 2 * MAX_TURN_BLOCK_COUNT * CHUNK_SAMPLE_COUNT,
  );
  const words: SpokenWord[] = [];
  let timeMs = LEADING_SILENCE_MS;
  for (const row of turnRows) {
    const { speaker, audio, isBlockVoiced } = readUtterance(row);
    const blockCount = Math.min(isBlockVoiced.length, MAX_TURN_BLOCK_COUNT);
    const turn = applyRoomResponse(
      audio.subarray(0, blockCount * CHUNK_SAMPLE_COUNT),
      roomResponses[speakers.indexOf(speaker)],
    );
    const startIndex = convertMsToSamples(timeMs);
    accumulateVector(
      speech.subarray(startIndex, startIndex + turn.length),
      turn,
    );
    for (let index = 0; index + WORD_BLOCK_COUNT <= blockCount; index++) {
      if (isBlockVoiced[index]) {
        const startMs = timeMs + index * BLOCK_MS;
        words.push({
          speaker,
          startMs,
          endMs: startMs + WORD_BLOCK_COUNT * BLOCK_MS,
        });
        index += WORD_BLOCK_COUNT - 1;
      }
    }
    const isLongGap = random.drawFloat() < 0.15;
    timeMs +=
      blockCount * BLOCK_MS +
      Math.round(
        isLongGap
          ? random.drawFloat(1_500, 3_000)
          : random.drawFloat(-100, 600),
      );
  }
  return {
    speech: speech.slice(0, convertMsToSamples(timeMs + TRAILING_SILENCE_MS)),
    words,
  };
}

function scriptUtterances(
  words: SpokenWord[],
  platform: Conversation['platform'],
  random: SeededRandom,
): ConversationScript['utterances'] {
  const utterances: ConversationScript['utterances'] = [];
  let arrivalMs = 0;
  words.forEach(({ startMs, endMs }, index) => {
    if (
      index === 0 ||
      startMs - words[index - 1].endMs >= ENDPOINT_MS[platform]
    ) {
      utterances.push({ words: [], closedAtMs: 0 });
    }
    arrivalMs = Math.max(
      arrivalMs,
      endMs + Math.round(random.drawFloat(MIN_LAG_MS, MAX_LAG_MS)),
    );
    const text = `word${index}`;
    const utterance = utterances[utterances.length - 1];
    utterance.words.push({
      text,
      partialText: text,
      startMs,
      endMs,
      arrivalMs,
    });
    utterance.closedAtMs = endMs + ENDPOINT_MS[platform] + MIN_LAG_MS;
  });
  return utterances;
}

/** The speakers take turns in random order, each with their recordings, in a measured room with test noise. */
export function simulateConversation(
  speakerRows: SpeechManifestRow[][],
  snrDb: number,
  random: SeededRandom,
): SimulatedConversation {
  const roundCount = Math.max(...speakerRows.map(rows => rows.length));
  const turnRows = Array.from({ length: roundCount }).flatMap((_, round) =>
    random.shuffleItems(speakerRows).flatMap(rows => rows.at(round) ?? []),
  );
  const { speech, words } = mixSpeech(turnRows, random);
  const noise = decodeAudio(
    random.drawItem(readManifest('speech', 'noise_test')).path,
  );
  const platform = random.drawItem(['ios', 'android'] as const);
  return {
    platform,
    audio: mixNoise(
      scaleToRms(speech, SPEECH_RMS),
      noise,
      snrDb,
      random.drawIndex(noise.length),
    ),
    calibration: [],
    utterances: scriptUtterances(words, platform, random),
    speakersByWord: new Map(
      words.map(({ speaker }, index) => [`word${index}`, speaker]),
    ),
  };
}
