import { createClassScores } from '../../../test/helpers/class-scores';
import { ScoreAdjuster } from './score-adjuster';
import type { SoundType } from './sound-classifier';

type ClassScores = Record<number, number>;

const MUSIC = { 132: 0.95 };
const BELL = { 384: 0.9 };
const SMOKE_DETECTOR = { 393: 0.3 };

function repeatWindow(classScores: ClassScores, windowCount: number) {
  return Array.from({ length: windowCount }, () => classScores);
}

/** The confidence in `type` after the last of `windows`. */
function adjustConfidence(
  type: SoundType,
  windows: ClassScores[],
  { headConfidence = 0, timerConfidence = 0, dutyCycle = 1 } = {},
) {
  const adjuster = new ScoreAdjuster();
  const headScores = [
    { type, confidence: headConfidence },
    { type: 'timer' as const, confidence: timerConfidence },
  ];
  const adjustedScores = windows.map(scoreByIndex =>
    adjuster.adjustScores(headScores, {
      classScores: createClassScores(scoreByIndex),
      signalFeatures: new Array(100).fill(dutyCycle),
      levelDbfs: -30,
      endSampleIndex: 0,
    }),
  );
  return adjustedScores[windows.length - 1][0].confidence;
}

describe('music', () => {
  it('lowers a doorbell score after several seconds', () => {
    expect(
      adjustConfidence('doorbell', repeatWindow(MUSIC, 8), {
        headConfidence: 0.9,
      }),
    ).toBeLessThan(0.5);
  });

  it('keeps the score of a doorbell that itself scores as music', () => {
    expect(adjustConfidence('doorbell', [MUSIC], { headConfidence: 0.9 })).toBe(
      0.9,
    );
  });

  it('keeps a smoke detector score', () => {
    expect(
      adjustConfidence('smoke_detector', repeatWindow(MUSIC, 8), {
        headConfidence: 0.9,
      }),
    ).toBe(0.9);
  });

  it("keeps a doorbell that YAMNet's own class recognizes", () => {
    const windows = repeatWindow({ ...MUSIC, 349: 0.3 }, 8);

    expect(adjustConfidence('doorbell', windows)).toBeGreaterThan(0.7);
  });
});

it('reports a bell that rings without a pause as a fire alarm', () => {
  expect(
    adjustConfidence('fire_alarm', repeatWindow(BELL, 11)),
  ).toBeGreaterThan(0.7);
});

it.each([
  ['timer', 'Alarm clock', 389],
  ['water_running', 'Water tap', 364],
  ['dog_bark', 'Bark', 70],
] as const)(
  'reports %s for a score of 0.6 in the class %s',
  (type, _, classIndex) => {
    expect(adjustConfidence(type, [{ [classIndex]: 0.6 }])).toBeGreaterThan(
      0.7,
    );
  },
);

describe("the head's fire alarm score", () => {
  it('is dropped when YAMNet scores no alarm class', () => {
    expect(adjustConfidence('fire_alarm', [{}], { headConfidence: 0.9 })).toBe(
      0,
    );
  });

  it.each([
    ['a telephone', { 382: 0.9, 383: 0.9 }],
    ['an alarm clock', { 382: 0.9, 389: 0.9 }],
    ['a car alarm', { 304: 0.4 }],
  ])('is dropped when YAMNet scores only %s', (_, classScores) => {
    expect(
      adjustConfidence('fire_alarm', [classScores], { headConfidence: 0.9 }),
    ).toBe(0);
  });

  it('is raised when YAMNet scores an alarm class', () => {
    expect(
      adjustConfidence('fire_alarm', [{ 382: 0.5 }], { headConfidence: 0.6 }),
    ).toBeGreaterThan(0.7);
  });
});

describe("YAMNet's smoke detector class", () => {
  it('counts for a long tone', () => {
    expect(
      adjustConfidence('smoke_detector', [SMOKE_DETECTOR]),
    ).toBeGreaterThan(0.7);
  });

  it('does not count for short beeps', () => {
    expect(
      adjustConfidence('smoke_detector', [SMOKE_DETECTOR], { dutyCycle: 0.2 }),
    ).toBe(0);
  });

  it('does not count when the head recognizes a timer', () => {
    expect(
      adjustConfidence('smoke_detector', [SMOKE_DETECTOR], {
        timerConfidence: 0.9,
      }),
    ).toBe(0);
  });
});
