import { createClassScores } from '../../../test/helpers/class-scores';
import { EvidenceTracker } from './evidence-tracker';
import { HOP_SAMPLE_COUNT } from './head-features';
import type { HeadOutput } from './sound-head';

const MUSIC_SCORES = { 132: 0.9 };
const SPEECH_SCORES = { 0: 0.9 };
const SOUND_LOGIT = 3;

/** The evidence for `output` after `windowCount` consecutive windows of the sound. */
function trackEvidence(
  output: HeadOutput,
  windowCount: number,
  scoreByIndex = {},
) {
  const tracker = new EvidenceTracker([output]);
  const classScores = createClassScores(scoreByIndex);
  const evidences = Array.from({ length: windowCount }, (_, index) =>
    tracker.addWindow([SOUND_LOGIT], {
      classScores,
      endSampleIndex: index * HOP_SAMPLE_COUNT,
    }),
  );
  return evidences[windowCount - 1][0];
}

it('gives one window of a siren half the rise of a lasting siren', () => {
  expect(trackEvidence('siren', 1)).toBe(-1);
});

it('approaches the logit of a lasting sound', () => {
  expect(trackEvidence('siren', 12)).toBeCloseTo(SOUND_LOGIT);
});

it('gives one window of a knock its whole logit', () => {
  expect(trackEvidence('knock', 1)).toBe(SOUND_LOGIT);
});

it('lowers the evidence for a doorbell after several seconds of music', () => {
  expect(trackEvidence('doorbell', 12, MUSIC_SCORES)).toBeCloseTo(
    SOUND_LOGIT - 5,
  );
});

it('keeps the first evidence for a doorbell that itself scores as music', () => {
  expect(trackEvidence('doorbell', 2, MUSIC_SCORES)).toBe(
    trackEvidence('doorbell', 2),
  );
});

it('keeps the evidence for a sounder under music', () => {
  expect(trackEvidence('sounder', 12, MUSIC_SCORES)).toBe(SOUND_LOGIT);
});

it('raises the evidence for a baby while people talk', () => {
  expect(trackEvidence('baby_cry', 12, SPEECH_SCORES)).toBeCloseTo(
    SOUND_LOGIT + 3,
  );
});
