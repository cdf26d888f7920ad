import {
  addRoom,
  startClassifier,
} from '../../../../test/helpers/sound-classifier-harness';
import {
  addAudio,
  createGate,
  createSilence,
  synthesizeTone,
} from '../../../../tools/sounds/synthesis/signals';

interface ChirpOptions {
  pitchesHz?: number[];
  segmentsMs?: number[];
  isOwnNoise?: boolean;
}

/** Plays a chirp at the start and after each of `intervalsMs`. */
async function hasBatteryAlert(
  intervalsMs: number[],
  {
    pitchesHz = [3200],
    segmentsMs = [80, 2000],
    isOwnNoise = false,
  }: ChirpOptions = {},
) {
  const { classifier, playAudio, alertTypes } = await startClassifier({
    isModelMissing: true,
  });
  for (const [index, intervalMs] of [...intervalsMs, 2000].entries()) {
    const chirp = synthesizeTone({
      durationMs: 1000,
      pitchHz: pitchesHz[index % pitchesHz.length],
      gate: createGate(segmentsMs),
    });
    if (isOwnNoise) {
      classifier.reportOwnNoise(2000);
    }
    await playAudio(addRoom(addAudio(createSilence(2000), chirp, 550), -50));
    await playAudio(createSilence(intervalMs - 2000));
  }
  return alertTypes.includes('smoke_alarm_battery');
}

it.each([20_000, 70_000])(
  'alerts on the third chirp at intervals of %d ms',
  async intervalMs => {
    expect(await hasBatteryAlert([intervalMs, intervalMs])).toBe(true);
  },
);

it('alerts on double chirps', async () => {
  expect(
    await hasBatteryAlert([20_000, 20_000], { segmentsMs: [60, 80, 60, 2000] }),
  ).toBe(true);
});

it.each([
  ['two chirps', [30_000]],
  ['chirps every 5 s', new Array(9).fill(5000)],
  ['chirps every 90 s', [90_000, 90_000]],
  ['irregular chirps', [20_000, 45_000]],
])('ignores %s', async (_, intervalsMs) => {
  expect(await hasBatteryAlert(intervalsMs)).toBe(false);
});

it.each<[string, ChirpOptions]>([
  ['chirps at 1 kHz', { pitchesHz: [1000] }],
  ['chirps of different pitches', { pitchesHz: [2700, 3200, 3700] }],
  ['long beeps', { segmentsMs: [700, 2000] }],
  ["the phone's own notification sound", { isOwnNoise: true }],
])('ignores %s', async (_, options) => {
  expect(await hasBatteryAlert([20_000, 20_000], options)).toBe(false);
});
