import assert from 'node:assert/strict';
import { test } from 'node:test';
import FFT from 'fft.js';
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
const FFT_SIZE = 512;
/** 625 Hz to 4.5 kHz. */
const PARTIAL_BINS = Array.from({ length: 125 }, (_, index) => 20 + index);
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

/** The scale-invariant signal-to-distortion ratio. */
function computeSiSdrDb(
  reference: Float32Array,
  estimate: Float32Array,
): number {
  const product = reference.reduce(
    (sum, sample, index) => sum + sample * estimate[index],
    0,
  );
  const scale = product / reference.length / computeRms(reference) ** 2;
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

/** Sums the power spectra of Hann-windowed frames, for the bins of `PARTIAL_BINS`. */
function computePartialPowers(samples: Float32Array): number[] {
  const fft = new FFT(FFT_SIZE);
  const spectrum = fft.createComplexArray();
  const powers = PARTIAL_BINS.map(() => 0);
  for (let start = 0; start + FFT_SIZE <= samples.length; start += FFT_SIZE) {
    const frame = samples
      .subarray(start, start + FFT_SIZE)
      .map(
        (sample, index) => sample * Math.sin((Math.PI * index) / FFT_SIZE) ** 2,
      );
    fft.realTransform(spectrum, frame);
    PARTIAL_BINS.forEach((bin, index) => {
      powers[index] += spectrum[2 * bin] ** 2 + spectrum[2 * bin + 1] ** 2;
    });
  }
  return powers;
}

/**
 * Loops each recording in street noise, and returns the attenuation of its
 * strongest partial after the first 3 s. A broadband measure would count the
 * traffic in a recording as part of the warning.
 */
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
    const mixture = mixNoise(warning, noise, SNR_DB);
    const [warningPowers, inputPowers, outputPowers] = [
      warning,
      mixture,
      reduceNoise(mixture),
    ].map(samples =>
      computePartialPowers(samples.subarray(3 * SAMPLE_RATE_HZ)),
    );
    const index = warningPowers.indexOf(Math.max(...warningPowers));
    return 10 * Math.log10(inputPowers[index] / outputPowers[index]);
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
  test(`noise reduction keeps the strongest partial of each ${label} recording within 6 dB`, context => {
    const attenuationsDb = measureAttenuationsDb(split, label);

    context.diagnostic(attenuationsDb.map(value => value.toFixed(1)).join(' '));
    assert.ok(attenuationsDb.length > 0);
    assert.ok(Math.max(...attenuationsDb) <= 6);
  });
}
