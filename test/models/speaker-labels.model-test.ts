import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  computeCosineSimilarity,
  computeMeanVector,
  scaleVector,
} from '../../src/audio/embedding/vector-math';
import {
  summarizeSegment,
  type SegmentSummary,
} from '../../src/features/speakers/timeline/similarity';
import {
  createVoiceSet,
  matchesProfile,
} from '../../src/features/speakers/timeline/voice-set';
import { scaleToRms } from '../../tools/audio/augmentation';
import { decodeAudio } from '../../tools/audio/decode-audio';
import type { SpeechManifestRow } from '../../tools/audio/manifest';
import { SeededRandom } from '../../tools/audio/seeded-random';
import { convertPublishedModel } from '../../tools/models/conversion/convert-speaker-model';
import { SPEAKER_MODEL_PATH } from '../../tools/models/model-paths';
import {
  fetchModelSource,
  SPEAKER_CHECKPOINT_SOURCE,
} from '../../tools/models/model-sources';
import { createNodeModelRunner } from '../../tools/models/node-model-runner';
import { calibrateVoice } from '../../tools/speakers/calibrate-voice';
import {
  poolWindowEmbeddings,
  projectLegacyEmbedding,
} from '../../tools/speakers/legacy-embedding';
import { createNodeSpeakerEmbedder } from '../../tools/speakers/node-speaker-embedder';
import {
  findMajorityLabel,
  replaySession,
} from '../../tools/speakers/replay-session';
import {
  drawCompanions,
  readValidationSpeakers,
  simulateConversation,
  SNR_DB,
} from '../../tools/speakers/simulate-conversation';
import {
  CLEAN_WINDOW_SAMPLE_COUNT,
  extractCleanEmbeddings,
} from '../../tools/speakers/training-examples';
import { readUtterance } from '../../tools/speakers/utterances';

const TRIPLE_COUNT = 5;
const TURN_COUNT = 3;
const MIN_ACCURACY = { quiet: 0.9, noisy: 0.85 };

const model = createNodeModelRunner(SPEAKER_MODEL_PATH);
const embedder = createNodeSpeakerEmbedder();
const speakers = readValidationSpeakers();

function selectCalibrationRows(rows: SpeechManifestRow[]) {
  return rows.filter(row => Number(row.duration_s) > 4).slice(0, 3);
}

function readCalibration(rows: SpeechManifestRow[]): Float32Array[] {
  return selectCalibrationRows(rows).map(row => decodeAudio(row.path));
}

const users = new SeededRandom(1)
  .shuffleItems(speakers)
  .filter(rows => selectCalibrationRows(rows).length === 3)
  .slice(0, TRIPLE_COUNT);

/** The user's words must say "You", and each other person's their own most frequent label. */
async function replayTriple(
  userRows: SpeechManifestRow[],
  snrDb: number,
  random: SeededRandom,
) {
  const calibrationRows = selectCalibrationRows(userRows);
  const triple = [
    userRows.filter(row => !calibrationRows.includes(row)),
    ...drawCompanions(userRows, speakers, 2, random),
  ].map(rows => rows.slice(0, TURN_COUNT));
  const conversation = simulateConversation(triple, snrDb, random);
  const { words } = await replaySession(
    { ...conversation, calibration: readCalibration(userRows) },
    model,
  );

  const usedLabels: (string | null)[] = [null];
  let correctCount = 0;
  triple.forEach(([{ speaker }], index) => {
    const ownWords = words.filter(
      ({ text, label }) =>
        conversation.speakersByWord.get(text) === speaker &&
        !usedLabels.includes(label),
    );
    const expectedLabel = index === 0 ? 'You' : findMajorityLabel(ownWords);
    usedLabels.push(expectedLabel);
    correctCount += ownWords.filter(
      word => word.label === expectedLabel,
    ).length;
  });
  return { correctCount, wordCount: conversation.speakersByWord.size };
}

for (const condition of ['quiet', 'noisy'] as const) {
  test(`saves the words of seeded triples under the right labels in a ${condition} room`, async context => {
    const random = new SeededRandom(1);
    let correctCount = 0;
    let wordCount = 0;

    for (const userRows of users) {
      const counts = await replayTriple(userRows, SNR_DB[condition], random);
      correctCount += counts.correctCount;
      wordCount += counts.wordCount;
    }

    const accuracy = correctCount / wordCount;
    context.diagnostic(`accuracy is ${accuracy}`);
    assert.ok(accuracy >= MIN_ACCURACY[condition]);
  });
}

test('recognizes users, and only them, by the profiles that version 1.0 stored', async () => {
  const publishedModel = createNodeModelRunner(
    convertPublishedModel(
      await fetchModelSource(
        SPEAKER_CHECKPOINT_SOURCE,
        process.env.MODEL_MIRROR_DIRECTORY,
      ),
      CLEAN_WINDOW_SAMPLE_COUNT,
    ),
  );

  const segments: SegmentSummary[] = [];
  for (const rows of users) {
    const row = rows.find(
      other => !selectCalibrationRows(rows).includes(other),
    );
    const blocks = await embedder.embedRecording(readUtterance(row!).audio);
    segments.push(summarizeSegment(blocks));
  }

  const matches = [];
  for (const rows of users) {
    const recordings = await extractCleanEmbeddings(
      publishedModel,
      selectCalibrationRows(rows).map(readUtterance),
    );
    const voice = computeMeanVector(
      recordings.map(poolWindowEmbeddings).map(projectLegacyEmbedding),
    );
    const legacyProfile = [...scaleVector(voice, Math.SQRT1_2), Math.SQRT1_2];
    const voiceSet = createVoiceSet(embedder.projectEmbedding(legacyProfile));
    matches.push(segments.map(segment => matchesProfile(voiceSet, segment)));
  }

  assert.deepEqual(
    matches,
    users.map(user => users.map(speaker => speaker === user)),
  );
});

test('gives the same profile for a voice at -52 dBFS as at -26 dBFS', async () => {
  const recordings = readCalibration(users[0]);
  const calibrateAt = (levelDbfs: number) =>
    calibrateVoice(
      embedder,
      recordings.map(audio => scaleToRms(audio, 10 ** (levelDbfs / 20))),
    );

  const { profile: quiet } = await calibrateAt(-52);
  const { profile: loud } = await calibrateAt(-26);

  assert.ok(computeCosineSimilarity(quiet!.embedding, loud!.embedding) > 0.99);
});

test('reports a calibration by three different speakers as weak', async () => {
  const recordings = users.slice(0, 3).map(rows => readCalibration(rows)[0]);

  const { status } = await calibrateVoice(embedder, recordings);

  assert.equal(status, 'weak');
});
