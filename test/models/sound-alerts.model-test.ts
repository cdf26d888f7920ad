import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  DEFAULT_SOUND_RULES,
  isAlarmType,
} from '../../src/features/alerts/sound-rules';
import { convertSamplesToMs } from '../../src/audio/audio-format';
import type { SoundType } from '../../src/audio/sounds/sound-classifier';
import { decodeAudio } from '../../tools/audio/decode-audio';
import { resolveAudioDataPath } from '../../tools/audio/manifest';
import { SeededRandom } from '../../tools/audio/seeded-random';
import { SOUND_MODEL_PATH } from '../../tools/models/model-paths';
import { createNodeModelRunner } from '../../tools/models/node-model-runner';
import {
  replayAudio,
  type ReplayOptions,
} from '../../tools/sounds/replay-audio';
import {
  addNoiseFloor,
  createCleanScene,
  repeatRecording,
  scaleToLevel,
} from '../../tools/sounds/scenes';
import {
  addAudio,
  applyLowPass,
  createGate,
  createPulseGroup,
  createSilence,
  SQUARE_HARMONICS,
  synthesizeTone,
  T3_SEGMENTS_MS,
  T4_SEGMENTS_MS,
} from '../../tools/sounds/synthesis/signals';
import {
  HOUSEHOLD_SIGNALS,
  synthesizePattern,
  TUNED_ALARMS,
  type SignalPattern,
} from '../../tools/sounds/synthesis/sounder-catalog';
import { synthesizeVibration } from '../../tools/sounds/synthesis/sounders';

/** Long enough to confirm an alarm. */
const SCENE_MS = 14_000;

const runner = createNodeModelRunner(SOUND_MODEL_PATH);

/** The head was not trained on these. */
const DOORBELL_PATHS = [
  'doorbell/fegennari-doorbell.opus',
  'doorbell/nimroddolev-ding_dong.opus',
];
const BARK_PATH = 'dog_bark/esc50-1-30226-a-0.opus';
/** The recording starts with 2.3 s of silence. */
const BARK_START_INDEX = 36_800;
const KNOCK_PATH = 'knock/esc50-1-101336-a-30.opus';
/** It beeps evenly, so it matches no cadence. */
const SMOKE_DETECTOR_PATH =
  'smoke_detector/armdeveloperecosystem-alrmelec_smoke_detector_alarm_2_id_1151_bsb.opus';

function readRecording(relativePath: string): Float32Array {
  return scaleToLevel(
    decodeAudio(resolveAudioDataPath('sounds', relativePath)),
    -30,
  );
}

function createBeeps(
  segmentsMs: number[],
  pitchHz: number,
  harmonics = [1],
  durationMs = 9000,
): Float32Array {
  const gate = createGate(segmentsMs);
  return scaleToLevel(
    synthesizeTone({ durationMs, pitchHz, harmonics, gate }),
    -30,
  );
}

/** Plays `audio` at 0 ms and again at `repeatMs`. */
function repeatAudio(audio: Float32Array, repeatMs: number): Float32Array {
  const output = createSilence(repeatMs + convertSamplesToMs(audio.length));
  return addAudio(addAudio(output, audio), audio, repeatMs);
}

async function replayAlertTypes(
  audio: Float32Array,
  options: Omit<ReplayOptions, 'runner'> = {},
): Promise<SoundType[]> {
  const scene = createCleanScene(audio, new SeededRandom(1));
  const { detections } = await replayAudio(scene, { runner, ...options });
  return detections.map(({ type }) => type);
}

for (const doorbellPath of DOORBELL_PATHS) {
  describe(doorbellPath, () => {
    const doorbell = readRecording(doorbellPath).subarray(0, 48_000);

    it('fires once when it is played twice within 10 s', async () => {
      assert.deepEqual(await replayAlertTypes(repeatAudio(doorbell, 5000)), [
        'doorbell',
      ]);
    });

    it('fires again after the cooldown', async () => {
      assert.deepEqual(await replayAlertTypes(repeatAudio(doorbell, 11_000)), [
        'doorbell',
        'doorbell',
      ]);
    });

    it('fires nothing when doorbell is disabled', async () => {
      const rules = {
        ...DEFAULT_SOUND_RULES,
        doorbell: { ...DEFAULT_SOUND_RULES.doorbell, enabled: false },
      };

      assert.deepEqual(await replayAlertTypes(doorbell, { rules }), []);
    });
  });
}

describe('own noise', () => {
  const intervals = [{ startMs: 1000, durationMs: SCENE_MS }];
  const options = { ownNoises: intervals, ownVibrations: intervals };

  /** A motor's hum 6 dB louder than the alarms, and a notification chime that is a real doorbell. */
  function createOwnNoise(): Float32Array {
    const vibration = synthesizeVibration(
      new SeededRandom(1),
      SCENE_MS,
      [1000, 300],
    );
    return addAudio(
      scaleToLevel(applyLowPass(vibration, 0.95), -24),
      readRecording(DOORBELL_PATHS[0]),
    );
  }

  it('fires nothing alone', async () => {
    assert.deepEqual(await replayAlertTypes(createOwnNoise(), options), []);
  });

  it('does not hide a recorded smoke detector', async () => {
    const audio = addAudio(
      createOwnNoise(),
      repeatRecording(readRecording(SMOKE_DETECTOR_PATH), SCENE_MS),
    );

    const [alertType] = await replayAlertTypes(audio, options);

    assert.match(alertType, /^(smoke_detector|fire_alarm)$/);
  });

  it('does not hide a T3 alarm at 520 Hz', async () => {
    const audio = addAudio(
      createOwnNoise(),
      createBeeps(T3_SEGMENTS_MS, 520, SQUARE_HARMONICS, SCENE_MS),
    );

    const [alertType] = await replayAlertTypes(audio, options);

    assert.match(alertType, /^(smoke_detector|fire_alarm)$/);
  });
});

describe("a sound 1 s after a dog's bark, while the bark's alert vibrates", () => {
  for (const [type, soundPath] of [
    ['doorbell', DOORBELL_PATHS[0]],
    ['knock', KNOCK_PATH],
  ]) {
    it(`fires ${type} too`, async () => {
      const audio = createSilence(7000);
      addAudio(
        audio,
        readRecording(BARK_PATH).subarray(
          BARK_START_INDEX,
          BARK_START_INDEX + 16_000,
        ),
      );
      addAudio(audio, readRecording(soundPath), 2000);
      const vibration = synthesizeVibration(
        new SeededRandom(1),
        2000,
        [1000, 300],
      );
      addAudio(audio, scaleToLevel(applyLowPass(vibration, 0.95), -40), 1000);

      const alertTypes = await replayAlertTypes(audio, {
        ownVibrations: [{ startMs: 2000, durationMs: 2000 }],
      });

      assert.deepEqual(alertTypes, ['dog_bark', type]);
    });
  }
});

describe('confirmation', () => {
  const replayPattern = (pattern: SignalPattern): Promise<SoundType[]> =>
    replayAlertTypes(
      scaleToLevel(
        synthesizePattern(pattern, new SeededRandom(1), SCENE_MS),
        -30,
      ),
    );

  for (const name of ['britishTwoTone', 'frenchTwoTone'] as const) {
    it(`ends with fire_alarm for ${name}`, async () => {
      assert.equal(
        (await replayPattern(TUNED_ALARMS[name])).at(-1),
        'fire_alarm',
      );
    });

    it(`first fires timer or siren for ${name}`, async () => {
      assert.match(
        (await replayPattern(TUNED_ALARMS[name]))[0],
        /^(timer|siren)$/,
      );
    });
  }

  for (const name of ['oneBeep', 'microwave', 'hearingAidWhistle'] as const) {
    it(`raises no alarm for ${name}`, async () => {
      const alertTypes = await replayPattern(HOUSEHOLD_SIGNALS[name]);

      assert.deepEqual(alertTypes.filter(isAlarmType), []);
    });
  }
});

describe('beeps', () => {
  it('fires only carbon_monoxide for T4 at 3.1 kHz', async () => {
    assert.deepEqual(
      await replayAlertTypes(createBeeps(T4_SEGMENTS_MS, 3100)),
      ['carbon_monoxide'],
    );
  });

  it('fires only timer for a four-beep alarm clock', async () => {
    const beeps = createBeeps(createPulseGroup(4, 70, 60, 550), 2048);

    assert.deepEqual(await replayAlertTypes(beeps), ['timer']);
  });

  it("fires only timer for a microwave's final beeps", async () => {
    const beeps = createBeeps(createPulseGroup(3, 500, 500, 10_000), 2000);

    assert.deepEqual(await replayAlertTypes(beeps), ['timer']);
  });
});

it('fires nothing on faint, stationary noise', async () => {
  const room = addNoiseFloor(createSilence(20_000), new SeededRandom(1), -60);

  assert.deepEqual(await replayAlertTypes(room), []);
});
