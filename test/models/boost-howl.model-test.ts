import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SAMPLE_RATE_HZ } from '../../src/audio/audio-format';
import { isAlarmType } from '../../src/features/alerts/sound-rules';
import { computeRms, scaleToRms } from '../../tools/audio/augmentation';
import { decodeAudio } from '../../tools/audio/decode-audio';
import { readManifest } from '../../tools/audio/manifest';
import { pipeFloats } from '../../tools/audio/run-program';
import { SeededRandom } from '../../tools/audio/seeded-random';
import { buildTool } from '../../tools/boost/cmake-build';
import { SOUND_MODEL_PATH } from '../../tools/models/model-paths';
import { createNodeModelRunner } from '../../tools/models/node-model-runner';
import { replayAudio } from '../../tools/sounds/replay-audio';
import {
  addAudio,
  createGate,
  synthesizeTone,
  T3_SEGMENTS_MS,
} from '../../tools/sounds/synthesis/signals';

const SCENE_SAMPLE_COUNT = 20 * SAMPLE_RATE_HZ;
/** 35, 60 and 80 dB SPL. */
const NOISE_PEAK = 0.00023;
const SPEECH_RMS = 0.0024;
const ALARM_RMS = 0.024;

const runner = createNodeModelRunner(SOUND_MODEL_PATH);
const simulatorPath = buildTool('simulate_feedback');

/** A quiet room in which someone speaks for 3 s, which starts the howl. */
function createRoomSound(): Float32Array {
  const random = new SeededRandom(1);
  const noise = Float32Array.from({ length: SCENE_SAMPLE_COUNT }, () =>
    random.drawFloat(-NOISE_PEAK, NOISE_PEAK),
  );
  const [utterance] = readManifest('speech', 'noise_reduction');
  const speech = decodeAudio(utterance.path).subarray(0, 3 * SAMPLE_RATE_HZ);
  return addAudio(noise, scaleToRms(speech, SPEECH_RMS), 1000);
}

/** Returns what the microphone receives while the output leaks into it at 3 kHz. */
function simulateFeedback(
  roomSound: Float32Array,
  delayMs: number,
  loopGainDb: number,
): Float32Array {
  const programArguments = [3000, delayMs, loopGainDb].map(String);
  return pipeFloats(simulatorPath, programArguments, roomSound);
}

async function detectAlarms(audio: Float32Array): Promise<string[]> {
  const { detections } = await replayAudio(audio, { runner });
  return detections.map(({ type }) => type).filter(isAlarmType);
}

for (const delayMs of [20, 200]) {
  for (const loopGainDb of [5, 15]) {
    test(`a howl at ${delayMs} ms and ${loopGainDb} dB ends without raising an alarm`, async () => {
      const input = simulateFeedback(createRoomSound(), delayMs, loopGainDb);

      const finalRms = computeRms(input.subarray(8 * SAMPLE_RATE_HZ));
      assert.ok(finalRms < 2 * NOISE_PEAK, `finalRms is ${finalRms}`);
      assert.deepEqual(await detectAlarms(input), []);
    });
  }
}

test('a smoke alarm that starts during a howl is detected', async () => {
  const alarm = synthesizeTone({
    durationMs: 17_000,
    pitchHz: 3100,
    harmonics: [1],
    gate: createGate(T3_SEGMENTS_MS),
  });
  const roomSound = addAudio(
    createRoomSound(),
    scaleToRms(alarm, ALARM_RMS),
    2000,
  );

  const alarms = await detectAlarms(simulateFeedback(roomSound, 20, 5));

  assert.notDeepEqual(alarms, []);
});
