import assert from 'node:assert/strict';
import { test } from 'node:test';
import { convertMsToSamples } from '../../src/audio/audio-format';
import { applyRoomResponse, mixNoise } from '../../tools/audio/augmentation';
import { decodeAudio } from '../../tools/audio/decode-audio';
import { readManifest, resolveAudioDataPath } from '../../tools/audio/manifest';
import { createNodeSpeakerEmbedder } from '../../tools/speakers/node-speaker-embedder';
import { labelConversation } from '../../tools/speakers/label-conversation';

const embedder = createNodeSpeakerEmbedder();
const rows = readManifest('speech', 'validation').filter(
  row => Number(row.duration_s) > 4,
);
const speakers = [...new Set(rows.map(row => row.speaker))];

/** The first `recordingCount` recordings of a speaker whom the projection was not trained on. */
function readRecordings(speakerIndex: number, recordingCount: number) {
  return rows
    .filter(row => row.speaker === speakers[speakerIndex])
    .slice(0, recordingCount)
    .map(row => decodeAudio(row.path));
}

const userRecordings = readRecordings(0, 5);
const secondRecordings = readRecordings(1, 2);
const thirdRecordings = readRecordings(2, 2);
const calibration = userRecordings.slice(0, 3);
const segments = [
  secondRecordings[0],
  userRecordings[3],
  thirdRecordings[0],
  secondRecordings[1],
  thirdRecordings[1],
  userRecordings[4],
];
const EXPECTED_LABELS = [
  'Speaker 2',
  'You',
  'Speaker 3',
  'Speaker 2',
  'Speaker 3',
  'You',
];

test('labels the user and two other speakers', async () => {
  const { labels } = await labelConversation(embedder, calibration, segments);

  assert.deepEqual(labels, EXPECTED_LABELS);
});

test('labels the same conversation in a reverberant cafe at 10 dB SNR', async () => {
  const room = decodeAudio(
    resolveAudioDataPath('speech/rir/surrey_room_a_18.flac'),
  );
  const noise = decodeAudio(resolveAudioDataPath('speech/noise/cafe.flac'));
  const noisySegments = segments.map(audio =>
    mixNoise(applyRoomResponse(audio, room), noise, 10),
  );

  const { labels } = await labelConversation(
    embedder,
    calibration,
    noisySegments,
  );

  assert.deepEqual(labels, EXPECTED_LABELS);
});

test('numbers speakers from 1 without a voice profile', async () => {
  const { labels } = await labelConversation(embedder, [], segments);

  assert.deepEqual(
    labels,
    [1, 2, 3, 1, 3, 2].map(number => `Speaker ${number}`),
  );
});

test('keeps three speakers after 400 ms of each of ten other voices', async () => {
  const outliers = Array.from({ length: 10 }, (_, index) =>
    readRecordings(3 + index, 1)[0].subarray(
      convertMsToSamples(1_000),
      convertMsToSamples(1_400),
    ),
  );

  const { labels } = await labelConversation(embedder, calibration, [
    ...segments,
    ...outliers,
  ]);

  assert.equal(new Set(labels).size, 3);
});

test('does not label digital silence as the user', async () => {
  const { labels } = await labelConversation(embedder, calibration, [
    new Float32Array(convertMsToSamples(2_000)),
  ]);

  assert.deepEqual(labels, ['Speaker 2']);
});

test('reports a calibration by three different speakers as weak', async () => {
  const result = await labelConversation(
    embedder,
    [userRecordings[0], secondRecordings[0], thirdRecordings[0]],
    [],
  );

  assert.equal(result.calibration, 'weak');
});
