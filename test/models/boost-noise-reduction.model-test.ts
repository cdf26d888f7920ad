import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SAMPLE_RATE_HZ } from '../../src/audio/audio-format';
import {
  computeRms,
  mixNoise,
  scaleToRms,
} from '../../tools/audio/augmentation';
import { decodeAudio } from '../../tools/audio/decode-audio';
import { readManifest, resolveAudioDataPath } from '../../tools/audio/manifest';
import { runBoostChain } from '../../tools/boost/run-boost-chain';

const UTTERANCE_COUNT = 12;
const MAX_WARNING_COUNT = 15;
const SPEECH_RMS = 0.03;
const SNR_DB = 5;
const DELAY_SAMPLE_COUNT = 79;

/** Utterances of speakers outside the training split, each after a 1 s pause. */
function loadSpeech(): Float32Array {
  const utterances = readManifest('speech', 'noise_reduction')
    .filter((_, index) => index % 3 === 0)
    .slice(0, UTTERANCE_COUNT)
    .map(row => scaleToRms(decodeAudio(row.path), SPEECH_RMS));
  return Float32Array.from(
    utterances.flatMap(utterance => [
      ...new Float32Array(SAMPLE_RATE_HZ),
      ...utterance,
    ]),
  );
}

/** Returns the left channel, aligned with `input`. */
function reduceNoise(input: Float32Array): Float32Array {
  const frames = runBoostChain(input, SAMPLE_RATE_HZ, {
    gainDb: 0,
    balance: 0,
    noiseReduction: true,
  });
  return input.map((_, index) => frames[2 * (index + DELAY_SAMPLE_COUNT)] ?? 0);
}

/** The gain of the part of `estimate` that is `reference`. */
function computeProjectionGain(
  reference: Float32Array,
  estimate: Float32Array,
): number {
  const product = reference.reduce(
    (sum, sample, index) => sum + sample * estimate[index],
    0,
  );
  return product / reference.length / computeRms(reference) ** 2;
}

/** The scale-invariant signal-to-distortion ratio. */
function computeSiSdrDb(
  reference: Float32Array,
  estimate: Float32Array,
): number {
  const scale = computeProjectionGain(reference, estimate);
  const error = estimate.map(
    (sample, index) => sample - scale * reference[index],
  );
  return 20 * Math.log10((scale * computeRms(reference)) / computeRms(error));
}

const speech = loadSpeech();

function measureMeanImprovementDb(noiseNames: string[]): number {
  const improvementsDb = noiseNames.map(name => {
    const noise = decodeAudio(
      resolveAudioDataPath('speech/noise', `${name}.flac`),
    );
    const mixture = mixNoise(speech, noise, SNR_DB);
    return (
      computeSiSdrDb(speech, reduceNoise(mixture)) -
      computeSiSdrDb(speech, mixture)
    );
  });
  return improvementsDb.reduce((sum, value) => sum + value) / noiseNames.length;
}

test('noise reduction improves SI-SDR in steady noise by 5.5 dB', () => {
  const improvementDb = measureMeanImprovementDb([
    'rain',
    'running_tap',
    'street',
  ]);

  assert.ok(improvementDb >= 5.5, `improvementDb is ${improvementDb}`);
});

test('noise reduction improves SI-SDR in cafe noise and babble by 2.8 dB', () => {
  const improvementDb = measureMeanImprovementDb(['cafe', 'babble_8_talkers']);

  assert.ok(improvementDb >= 2.8, `improvementDb is ${improvementDb}`);
});

test('noise reduction keeps the distortion of clean speech 25 dB down', () => {
  const siSdrDb = computeSiSdrDb(speech, reduceNoise(speech));

  assert.ok(siSdrDb >= 25, `siSdrDb is ${siSdrDb}`);
});

/** A pre-emphasis filter. Some recordings consist mostly of traffic rumble, which is noise. */
function removeRumble(samples: Float32Array): Float32Array {
  return samples.map(
    (sample, index) => sample - 0.9 * (samples[index - 1] ?? 0),
  );
}

/** Returns the attenuation of each recording, looped in street noise, after the first 3 s. */
function measureAttenuationsDb(split: string, label: string): number[] {
  const noise = decodeAudio(resolveAudioDataPath('speech/noise/street.flac'));
  const rows = readManifest('sounds', split).filter(row => row.label === label);
  return rows.slice(0, MAX_WARNING_COUNT).map(row => {
    const recording = scaleToRms(decodeAudio(row.path), SPEECH_RMS);
    const warning = Float32Array.from(
      {
        length:
          3 * SAMPLE_RATE_HZ + Math.max(recording.length, 3 * SAMPLE_RATE_HZ),
      },
      (_, index) => recording[index % recording.length],
    );
    const output = reduceNoise(mixNoise(warning, noise, SNR_DB));
    const start = 3 * SAMPLE_RATE_HZ;
    const gain = computeProjectionGain(
      removeRumble(warning.subarray(start)),
      removeRumble(output.subarray(start)),
    );
    return -20 * Math.log10(gain);
  });
}

// Every recording of crying is in the training split.
for (const [label, split] of [
  ['smoke_detector', 'eval_only'],
  ['fire_alarm', 'eval_only'],
  ['siren', 'eval_only'],
  ['car_horn', 'eval_only'],
  ['timer', 'eval_only'],
  ['baby_cry', 'train'],
]) {
  test(`noise reduction attenuates no ${label} recording by more than 6 dB`, context => {
    const attenuationsDb = measureAttenuationsDb(split, label);

    context.diagnostic(attenuationsDb.map(value => value.toFixed(1)).join(' '));
    assert.ok(attenuationsDb.length > 0);
    assert.ok(Math.max(...attenuationsDb) <= 6);
  });
}
