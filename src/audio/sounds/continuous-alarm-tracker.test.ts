import { createClassScores } from '../../../test/helpers/class-scores';
import { ContinuousAlarmTracker } from './continuous-alarm-tracker';
import type { SoundScore } from './sound-classifier';

const TELEPHONE: SoundScore = { type: 'phone_ring', confidence: 0.8 };

function repeatLevel(levelDbfs: number, windowCount: number) {
  return new Array<number>(windowCount).fill(levelDbfs);
}

/** The tracker's result after one window at each of `levelsDbfs`. */
function isAlarmSounding({
  headScores = [TELEPHONE],
  classScores = {},
  levelsDbfs = repeatLevel(-30, 11),
}) {
  const tracker = new ContinuousAlarmTracker();
  for (const levelDbfs of levelsDbfs) {
    tracker.addWindow(headScores, {
      classScores: createClassScores(classScores),
      signalFeatures: [],
      levelDbfs,
      endSampleIndex: 0,
    });
  }
  return tracker.isAlarmSounding();
}

it.each(['phone_ring', 'fire_alarm'] as const)(
  'accepts 11 windows of constant level that score as %s',
  type => {
    expect(isAlarmSounding({ headScores: [{ type, confidence: 0.65 }] })).toBe(
      true,
    );
  },
);

it("accepts a bell that only YAMNet's own class recognizes", () => {
  expect(isAlarmSounding({ headScores: [], classScores: { 384: 0.9 } })).toBe(
    true,
  );
});

it('rejects 10 windows', () => {
  expect(isAlarmSounding({ levelsDbfs: repeatLevel(-30, 10) })).toBe(false);
});

it('rejects a ring that pauses', () => {
  const ring = repeatLevel(-30, 6);

  expect(isAlarmSounding({ levelsDbfs: [...ring, -40, ...ring] })).toBe(false);
});

it('accepts a ring that starts after silence', () => {
  const levelsDbfs = [...repeatLevel(-70, 5), ...repeatLevel(-30, 11)];

  expect(isAlarmSounding({ levelsDbfs })).toBe(true);
});

it('rejects a constant sound that hardly resembles an alarm', () => {
  expect(
    isAlarmSounding({ headScores: [{ type: 'fire_alarm', confidence: 0.5 }] }),
  ).toBe(false);
});

it('rejects a sound that scores higher as a timer', () => {
  expect(
    isAlarmSounding({
      headScores: [TELEPHONE, { type: 'timer', confidence: 0.9 }],
    }),
  ).toBe(false);
});

it('rejects a sound that scores higher as a ringtone', () => {
  expect(isAlarmSounding({ classScores: { 385: 0.95 } })).toBe(false);
});
