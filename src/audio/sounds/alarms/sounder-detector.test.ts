import fc from 'fast-check';
import {
  addRoom,
  startClassifier,
} from '../../../../test/helpers/sound-classifier-harness';
import { SeededRandom } from '../../../../tools/audio/seeded-random';
import {
  addNoiseFloor,
  padAudio,
  scaleToLevel,
} from '../../../../tools/sounds/scenes';
import {
  synthesizeFireBell,
  synthesizeTune,
} from '../../../../tools/sounds/synthesis/bells';
import {
  addAudio,
  createGate,
  createSilence,
  synthesizeTone,
} from '../../../../tools/sounds/synthesis/signals';
import {
  HELD_OUT_ALARMS,
  HOUSEHOLD_SIGNALS,
  synthesizePattern,
  TUNED_ALARMS,
  type SignalPattern,
} from '../../../../tools/sounds/synthesis/sounder-catalog';

/** An alarm must be confirmed within this time. */
const SCENE_MS = 14_000;
const MUSIC_SCORES = { 132: 0.9 };
const CRICKET_SCORES = { 122: 0.5 };

function renderPattern(pattern: SignalPattern, levelDbfs = -40) {
  return addRoom(
    synthesizePattern(pattern, new SeededRandom(1), SCENE_MS),
    levelDbfs,
  );
}

/** One tune that repeats exactly, as sequenced music does. */
function createMusic() {
  const tune = synthesizeTune(new SeededRandom(1));
  const music = createSilence(SCENE_MS);
  [0, 3500, 7000, 10_500].forEach(startMs => addAudio(music, tune, startMs));
  return scaleToLevel(music, -40);
}

async function listAlarms(
  audio: Float32Array,
  options: Parameters<typeof startClassifier>[0] = {},
) {
  const { playAudio, listAlarmTypes } = await startClassifier(options);
  await playAudio(audio);
  return listAlarmTypes();
}

describe('a sounder that keeps sounding', () => {
  it.each([
    ['a British two-tone sounder', TUNED_ALARMS.britishTwoTone],
    ['a French two-tone sounder', TUNED_ALARMS.frenchTwoTone],
    ['a continuous tone', TUNED_ALARMS.continuous970],
    ['a falling sweep', TUNED_ALARMS.germanSweep],
    ['a slow whoop', TUNED_ALARMS.dutchWhoop],
    ['a sweep in the T3 cadence', HELD_OUT_ALARMS.whoopInT3],
  ])('raises the fire alarm for %s', async (_, pattern) => {
    expect(await listAlarms(renderPattern(pattern))).toEqual(['fire_alarm']);
  });

  it.each([
    ['fast pulses', TUNED_ALARMS.fastPiezo],
    ['pulses whose pitch and timing drift', HELD_OUT_ALARMS.driftingFastPiezo],
  ])('raises the smoke detector for %s near 3 kHz', async (_, pattern) => {
    expect(await listAlarms(renderPattern(pattern))).toEqual([
      'smoke_detector',
    ]);
  });

  it('raises an alarm for a fire bell', async () => {
    const bell = synthesizeFireBell(new SeededRandom(1), SCENE_MS);

    expect(await listAlarms(addRoom(bell))).toHaveLength(1);
  });

  it('raises the alarm from another room', async () => {
    expect(
      await listAlarms(renderPattern(TUNED_ALARMS.britishTwoTone, -58)),
    ).toEqual(['fire_alarm']);
  });

  it('raises the alarm under music of the same level', async () => {
    const audio = addAudio(
      renderPattern(TUNED_ALARMS.britishTwoTone),
      createMusic(),
    );

    expect(await listAlarms(audio, { classScores: MUSIC_SCORES })).toEqual([
      'fire_alarm',
    ]);
  });

  it('raises the alarm under music in which a faint pitch is more prominent', async () => {
    const sounder = synthesizeTone({
      durationMs: SCENE_MS,
      pitchHz: 1000,
      gate: createGate([600, 400]),
    });
    const faintTone = synthesizeTone({ durationMs: SCENE_MS, pitchHz: 3000 });
    const audio = addAudio(addRoom(sounder, -40), scaleToLevel(faintTone, -60));

    expect(await listAlarms(audio, { classScores: MUSIC_SCORES })).toEqual([
      'fire_alarm',
    ]);
  });

  it('raises the alarm after a long time of faint noise', async () => {
    const audio = padAudio(
      renderPattern(TUNED_ALARMS.continuous970, -55),
      25_000,
      0,
    );

    expect(
      await listAlarms(addNoiseFloor(audio, new SeededRandom(1), -60)),
    ).toEqual(['fire_alarm']);
  });

  it('raises the alarm without the model', async () => {
    expect(
      await listAlarms(renderPattern(TUNED_ALARMS.fastPiezo), {
        isModelMissing: true,
      }),
    ).toEqual(['smoke_detector']);
  });

  it('raises no further alert after it has stopped', async () => {
    const { playAudio, alertTypes } = await startClassifier({
      isModelMissing: true,
    });

    await playAudio(
      addRoom(padAudio(renderPattern(TUNED_ALARMS.fastPiezo), 0, 15_000)),
    );

    expect(alertTypes).toEqual(['smoke_detector']);
  });
});

describe('a household sound', () => {
  it.each(Object.entries(HOUSEHOLD_SIGNALS))(
    'raises no alarm for %s',
    async (_, pattern) => {
      expect(await listAlarms(renderPattern(pattern))).toEqual([]);
    },
  );

  it('raises no alarm for a howl of 3 s near full scale', async () => {
    const howl = synthesizeTone({
      durationMs: SCENE_MS,
      pitchHz: 3000,
      gate: createGate([3000, SCENE_MS]),
    });

    expect(await listAlarms(addRoom(howl, -7))).toEqual([]);
  });

  it('raises no alarm for any even beeps that end within 8 s', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 400, max: 3800 }),
        fc.integer({ min: 100, max: 1000 }),
        async (pitchHz, pulseMs) => {
          const beeps = synthesizeTone({
            durationMs: 8000,
            pitchHz,
            gate: createGate([pulseMs, pulseMs / 2]),
          });

          expect(await listAlarms(addRoom(padAudio(beeps, 0, 4000)))).toEqual(
            [],
          );
        },
      ),
      { seed: 1, numRuns: 4, endOnFailure: true },
    );
  });

  it.each([
    ['with the model', { classScores: MUSIC_SCORES }],
    ['without the model', { isModelMissing: true }],
  ])('raises no alarm for a repeating tune %s', async (_, options) => {
    expect(await listAlarms(addRoom(createMusic()), options)).toEqual([]);
  });

  it('raises no alarm for a tone in noise that YAMNet scores as a cricket', async () => {
    const tone = synthesizeTone({ durationMs: SCENE_MS, pitchHz: 3000 });
    const audio = addNoiseFloor(
      scaleToLevel(tone, -45),
      new SeededRandom(1),
      -45,
    );

    expect(await listAlarms(audio, { classScores: CRICKET_SCORES })).toEqual(
      [],
    );
  });

  it('raises no alarm for a faint whine in a silent room', async () => {
    const whine = synthesizeTone({ durationMs: SCENE_MS, pitchHz: 1200 });

    expect(await listAlarms(addRoom(whine, -67))).toEqual([]);
  });
});
