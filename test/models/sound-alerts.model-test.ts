import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { DEFAULT_SOUND_RULES } from '../../src/features/alerts/sound-rules';
import { convertSamplesToMs } from '../../src/audio/audio-format';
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
import { synthesizeVibration } from '../../tools/sounds/synthesis/sounders';

/** Three T3 cycles. */
const SCENE_MS = 12_000;

const runner = createNodeModelRunner(SOUND_MODEL_PATH);

/** The head was not trained on these. */
const DOORBELL_PATHS = [
  'doorbell/fegennari-doorbell.opus',
  'doorbell/nimroddolev-ding_dong.opus',
];
/** It beeps evenly, so only the model can detect it. */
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
): Promise<string[]> {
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
  const ownNoises = [{ startMs: 1000, durationMs: SCENE_MS }];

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
    assert.deepEqual(
      await replayAlertTypes(createOwnNoise(), { ownNoises }),
      [],
    );
  });

  it('does not hide a recorded smoke detector', async () => {
    const audio = addAudio(
      createOwnNoise(),
      readRecording(SMOKE_DETECTOR_PATH),
    );

    const [alertType] = await replayAlertTypes(audio, { ownNoises });

    assert.match(alertType, /^(smoke_detector|fire_alarm)$/);
  });

  it('does not hide a T3 alarm at 520 Hz', async () => {
    const audio = addAudio(
      createOwnNoise(),
      createBeeps(T3_SEGMENTS_MS, 520, SQUARE_HARMONICS, SCENE_MS),
    );

    const [alertType] = await replayAlertTypes(audio, { ownNoises });

    assert.match(alertType, /^(smoke_detector|fire_alarm)$/);
  });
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

it('fires nothing in a quiet room', async () => {
  const room = addNoiseFloor(createSilence(20_000), new SeededRandom(1), -60);

  assert.deepEqual(await replayAlertTypes(room), []);
});
