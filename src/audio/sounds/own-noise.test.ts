import fc from 'fast-check';
import { createClassScores } from '../../../test/helpers/class-scores';
import {
  addRoom,
  createAlarm,
  DOG_SCORES,
  startClassifier,
} from '../../../test/helpers/sound-classifier-harness';
import { SeededRandom } from '../../../tools/audio/seeded-random';
import { addNoiseFloor, scaleToLevel } from '../../../tools/sounds/scenes';
import {
  addAudio,
  createSilence,
} from '../../../tools/sounds/synthesis/signals';
import {
  synthesizePattern,
  TUNED_ALARMS,
} from '../../../tools/sounds/synthesis/sounder-catalog';
import { synthesizeVibration } from '../../../tools/sounds/synthesis/sounders';

const SMOKE_DETECTOR_SCORES = { 382: 0.9, 393: 0.95, 394: 0.9, 475: 0.6 };
const DOORBELL_SCORES = { 348: 0.8, 349: 0.9, 350: 0.9 };
const KNOCK_SCORES = { 348: 0.9, 353: 0.95 };
const ALARM_MS = 14_000;

describe('a notification sound', () => {
  it('suppresses a doorbell', async () => {
    const { classifier, clock, alertTypes } = await startClassifier({
      classScores: DOORBELL_SCORES,
    });

    classifier.reportOwnNoise(5000);
    await clock.advanceMsAsync(5000);

    expect(alertTypes).toEqual([]);
  });

  it('does not suppress a doorbell that outlasts it', async () => {
    const { classifier, clock, alertTypes } = await startClassifier({
      classScores: DOORBELL_SCORES,
    });

    classifier.reportOwnNoise(2000);
    await clock.advanceMsAsync(3000);

    expect(alertTypes).toEqual(['doorbell']);
  });

  it('does not suppress a sound that no chime resembles', async () => {
    const { classifier, clock, alertTypes } = await startClassifier({
      classScores: DOG_SCORES,
    });

    classifier.reportOwnNoise(5000);
    await clock.advanceMsAsync(3000);

    expect(alertTypes).toEqual(['dog_bark']);
  });

  it('is not shortened by a later, shorter report', async () => {
    const { classifier, clock, alertTypes } = await startClassifier({
      classScores: DOORBELL_SCORES,
    });

    classifier.reportOwnNoise(5000);
    classifier.reportOwnNoise(100);
    await clock.advanceMsAsync(5000);

    expect(alertTypes).toEqual([]);
  });

  it('fires nothing although it scores as a smoke detector', async () => {
    const { classifier, runner, playAudio, alertTypes } = await startClassifier(
      { classScores: SMOKE_DETECTOR_SCORES },
    );

    classifier.reportOwnNoise(2000);
    await playAudio(createAlarm([300, 100], 3100, 1500));
    runner.runModel.mockResolvedValue(createClassScores({}));
    await playAudio(
      addNoiseFloor(createSilence(5000), new SeededRandom(1), -40),
    );

    expect(alertTypes).toEqual([]);
  });

  it('does not suppress a sustained alarm without a standard cadence', async () => {
    const { classifier, playAudio, alertTypes } = await startClassifier({
      classScores: SMOKE_DETECTOR_SCORES,
    });

    classifier.reportOwnNoise(ALARM_MS);
    await playAudio(createAlarm([300, 100], 3100, ALARM_MS));

    expect(alertTypes).toEqual(['smoke_detector']);
  });
});

describe("an alert's vibration", () => {
  it.each([
    ['doorbell', DOORBELL_SCORES],
    ['knock', KNOCK_SCORES],
  ])("does not mask a %s 1 s after a dog's bark", async (type, classScores) => {
    const { classifier, clock, runner, alertTypes } = await startClassifier({
      classScores: DOG_SCORES,
    });
    await clock.advanceMsAsync(1000);
    classifier.reportOwnVibration(3000);

    runner.runModel.mockResolvedValue(createClassScores(classScores));
    await clock.advanceMsAsync(1000);

    expect(alertTypes).toEqual(['dog_bark', type]);
  });
});

describe("an alarm's continuous vibration", () => {
  /** A phone that rattles on a table, 6 dB louder than the sounders. */
  function createRattle(seed: number) {
    return addRoom(
      synthesizeVibration(new SeededRandom(seed), ALARM_MS, [1000, 100]),
      -34,
      new SeededRandom(seed),
    );
  }

  async function listAlarmsWhileVibrating(audio: Float32Array) {
    const { classifier, playAudio, listAlarmTypes } = await startClassifier();
    classifier.reportOwnVibration(ALARM_MS);
    await playAudio(audio);
    return listAlarmTypes();
  }

  it('does not confirm itself as an alarm', async () => {
    await fc.assert(
      fc.asyncProperty(fc.nat(), async seed => {
        expect(await listAlarmsWhileVibrating(createRattle(seed))).toEqual([]);
      }),
      { seed: 1, numRuns: 6, endOnFailure: true },
    );
  });

  it.each([
    ['smoke_detector', TUNED_ALARMS.fastPiezo],
    ['fire_alarm', TUNED_ALARMS.britishTwoTone],
    ['carbon_monoxide', TUNED_ALARMS.piezoT4],
  ])('does not mask a second alarm of type %s', async (type, pattern) => {
    const alarm = scaleToLevel(
      synthesizePattern(pattern, new SeededRandom(1), ALARM_MS),
      -40,
    );

    expect(
      await listAlarmsWhileVibrating(addAudio(createRattle(1), alarm)),
    ).toEqual([type]);
  });
});
