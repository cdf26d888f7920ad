import { createNoiseChunk } from '../../../../dev/fakes/fake-audio-capture';
import {
  CHUNK_SAMPLE_COUNT,
  convertSamplesToMs,
} from '../../../audio/audio-format';
import {
  MAX_SENTENCE_DURATION_MS,
  ONSET_TIMEOUT_MS,
  SentenceDetector,
} from './sentence-detector';

const ROOM_DBFS = -60;
const SPEECH_DBFS = -25;
const samples = createNoiseChunk(ROOM_DBFS);

/** Feeds stretches of constant level until the detector decides. */
function detectSentence(
  ...stretches: [levelDbfs: number, durationMs: number][]
) {
  const detector = new SentenceDetector();
  const levels = stretches.flatMap(([levelDbfs, durationMs]) =>
    Array<number>(durationMs / 100).fill(levelDbfs),
  );
  for (const [index, levelDbfs] of levels.entries()) {
    const progress = detector.addChunk({
      samples,
      levelDbfs,
      startSampleIndex: index * CHUNK_SAMPLE_COUNT,
    });
    if (progress.status === 'ended') {
      const { startIndex, endIndex } = progress.range;
      return {
        startMs: convertSamplesToMs(startIndex),
        endMs: convertSamplesToMs(endIndex),
      };
    }
    if (progress.status === 'noSpeech' || index === levels.length - 1) {
      return progress;
    }
  }
}

it('excludes the silence before and after the sentence', () => {
  expect(
    detectSentence(
      [ROOM_DBFS, 6_000],
      [SPEECH_DBFS, 5_000],
      [ROOM_DBFS, 2_000],
    ),
  ).toEqual({ startMs: 6_000, endMs: 11_000 });
});

it('reports the time captured since the onset', () => {
  expect(detectSentence([ROOM_DBFS, 3_000], [SPEECH_DBFS, 1_200])).toEqual({
    status: 'pending',
    capturedMs: 1_200,
  });
});

it('does not take a tap on the screen for the onset', () => {
  expect(detectSentence([-15, 200], [ROOM_DBFS, 3_000])).toEqual({
    status: 'pending',
    capturedMs: 0,
  });
});

it('continues through a pause of one second', () => {
  expect(
    detectSentence(
      [ROOM_DBFS, 1_000],
      [SPEECH_DBFS, 4_000],
      [ROOM_DBFS, 1_000],
      [SPEECH_DBFS, 3_000],
      [ROOM_DBFS, 2_000],
    ),
  ).toEqual({ startMs: 1_000, endMs: 9_000 });
});

it('extends a fast reading to 4 s', () => {
  expect(
    detectSentence(
      [ROOM_DBFS, 1_000],
      [SPEECH_DBFS, 2_500],
      [ROOM_DBFS, 2_000],
    ),
  ).toEqual({ startMs: 1_000, endMs: 5_000 });
});

it('ends at the maximum duration if the speech never pauses', () => {
  expect(detectSentence([ROOM_DBFS, 2_000], [SPEECH_DBFS, 30_000])).toEqual({
    startMs: 2_000,
    endMs: 2_000 + MAX_SENTENCE_DURATION_MS,
  });
});

it('reports no speech for a silent room', () => {
  expect(detectSentence([ROOM_DBFS, ONSET_TIMEOUT_MS])).toEqual({
    status: 'noSpeech',
  });
});

it('reports no speech for loud steady noise', () => {
  expect(detectSentence([-30, ONSET_TIMEOUT_MS])).toEqual({
    status: 'noSpeech',
  });
});

it('reports no speech for a single cough', () => {
  expect(
    detectSentence(
      [ROOM_DBFS, 1_000],
      [-10, 500],
      [ROOM_DBFS, MAX_SENTENCE_DURATION_MS],
    ),
  ).toEqual({ status: 'noSpeech' });
});
