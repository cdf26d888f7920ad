import { SAMPLE_RATE_HZ } from '../../../src/audio/audio-format';
import type { SeededRandom } from '../../audio/seeded-random';
import { CLIP_SAMPLE_COUNT } from './frame-layout';
import type { Recordings } from './recordings';
import {
  addAtLevel,
  addScaled,
  applyGain,
  applyLowShelf,
  applyRandomEqualizer,
  applyRandomModulation,
  applyRandomReverb,
} from './signal-effects';
import { createSyntheticWarning } from './warning-synthesizer';

const SPEECH_LEVEL_DB = -30;

export interface Clip {
  mixture: Float32Array;
  /** The part of `mixture` that the listener must hear. */
  target: Float32Array;
}

/** Mixes recorded speech with recorded and synthesized noise. No two clips are the same. */
export class ClipSynthesizer {
  constructor(
    private readonly recordings: Recordings,
    private readonly random: SeededRandom,
  ) {}

  createClip(): Clip {
    const { random } = this;
    const target = this.createTarget();
    const isBabble = random.drawFloat() < 0.4;
    const noise = isBabble ? this.createBabble() : this.createNoise();
    if (random.drawFloat() < 0.3) {
      applyRandomEqualizer(noise, 6, random);
      const secondNoise = this.createNoise();
      addAtLevel(noise, secondNoise, random.drawFloat(-15, 0));
    }
    if (random.drawFloat() < 0.08) {
      const stepIndex = random.drawIndex(CLIP_SAMPLE_COUNT / 2);
      applyGain(noise.subarray(0, stepIndex), random.drawFloat(-25, 5));
    }
    const snrDb =
      random.drawFloat() < 0.12
        ? random.drawFloat(12, 45)
        : random.drawFloat(isBabble ? 1 : -2, 11);
    const mixture = target.slice();
    addAtLevel(mixture, noise, SPEECH_LEVEL_DB - snrDb);
    return { mixture, target };
  }

  /** Speech, a warning sound or both. */
  private createTarget(): Float32Array {
    const { random } = this;
    if (random.drawFloat() < 0.82) {
      return this.createSpeech();
    }
    const target =
      random.drawFloat() < 0.5
        ? this.createSpeech()
        : new Float32Array(CLIP_SAMPLE_COUNT);
    const warning =
      random.drawFloat() < 0.45
        ? createSyntheticWarning(CLIP_SAMPLE_COUNT, random)
        : this.loopRecording(
            random.drawItem(random.drawItem(this.recordings.warningSounds)),
            0.15,
          );
    // A warning that sounds from the start becomes part of the noise floor.
    const startIndex =
      random.drawFloat() < 0.4 ? 0 : random.drawIndex(CLIP_SAMPLE_COUNT / 2);
    addAtLevel(
      target.subarray(startIndex),
      warning,
      SPEECH_LEVEL_DB + random.drawFloat(-5, 10),
    );
    return target;
  }

  private drawUtterance(): Float32Array {
    const { audiobookUtterances, learnerUtterances } = this.recordings;
    return this.random.drawItem(
      this.random.drawFloat() < 0.8 ? audiobookUtterances : learnerUtterances,
    );
  }

  private drawNoiseRecording(): Float32Array {
    const { longNoises, continuousNoises, intermittentNoises } =
      this.recordings;
    const choice = this.random.drawFloat();
    if (choice < 0.3) {
      return this.random.drawItem(longNoises);
    }
    return this.random.drawItem(
      choice < 0.8 ? continuousNoises : intermittentNoises,
    );
  }

  /** Reverberation counts as speech, so that distant talkers are not attenuated. */
  private createSpeech(): Float32Array {
    const { random } = this;
    const speech = new Float32Array(CLIP_SAMPLE_COUNT);
    let startIndex = random.drawIndex(3 * SAMPLE_RATE_HZ);
    while (startIndex < CLIP_SAMPLE_COUNT) {
      const utterance = this.drawUtterance();
      const levelDb = SPEECH_LEVEL_DB + random.drawFloat(-2, 2);
      addScaled(speech.subarray(startIndex), utterance, levelDb);
      startIndex += utterance.length + random.drawIndex(SAMPLE_RATE_HZ);
    }
    if (random.drawFloat() < 0.2) {
      applyRandomReverb(speech, random.drawFloat(-12, 0), random);
    }
    applyRandomEqualizer(speech, 5, random);
    return speech;
  }

  /** Returns noise at 0 dB RMS. */
  private createBabble(): Float32Array {
    const { random } = this;
    const babble = new Float32Array(CLIP_SAMPLE_COUNT);
    const talkerCount = 5 + random.drawIndex(8);
    for (let talker = 0; talker < talkerCount; talker++) {
      let startIndex = 0;
      while (startIndex < CLIP_SAMPLE_COUNT) {
        const utterance = this.drawUtterance();
        const offset = random.drawIndex(utterance.length / 2);
        const excerpt = utterance.subarray(offset);
        addScaled(
          babble.subarray(startIndex),
          excerpt,
          random.drawFloat(-4, 0),
        );
        startIndex += excerpt.length;
      }
    }
    if (random.drawFloat() < 0.5) {
      applyRandomReverb(babble, random.drawFloat(-3, 10), random);
      applyRandomEqualizer(babble, 9, random);
    }
    return normalizeLevel(babble);
  }

  /** Returns noise at 0 dB RMS. */
  private createNoise(): Float32Array {
    const { random } = this;
    const noise =
      random.drawFloat() < 0.82
        ? this.loopRecording(this.drawNoiseRecording(), 0.3)
        : this.createColoredNoise();
    applyRandomEqualizer(noise, 10, random);
    if (random.drawFloat() < 0.25) {
      applyRandomModulation(noise, 7, random);
    }
    return normalizeLevel(noise);
  }

  /** Loops a recording at a random speed, which also shifts its spectrum. */
  private loopRecording(
    recording: Float32Array,
    maxSpeedChange: number,
  ): Float32Array {
    const speed = 1 + this.random.drawFloat(-maxSpeedChange, maxSpeedChange);
    const samples = new Float32Array(CLIP_SAMPLE_COUNT);
    let position = this.random.drawFloat(0, recording.length);
    for (let index = 0; index < samples.length; index++) {
      position = position + speed < recording.length - 1 ? position + speed : 0;
      const lowerIndex = Math.floor(position);
      const slope = recording[lowerIndex + 1] - recording[lowerIndex];
      samples[index] = recording[lowerIndex] + (position - lowerIndex) * slope;
    }
    return samples;
  }

  private createColoredNoise(): Float32Array {
    const { random } = this;
    const noise = new Float32Array(CLIP_SAMPLE_COUNT);
    for (let index = 0; index < noise.length; index++) {
      noise[index] = random.drawFloat(-1, 1);
    }
    applyLowShelf(noise, random.drawFloat(40, 400), random.drawFloat(0, 25));
    applyLowShelf(noise, random.drawFloat(400, 2000), random.drawFloat(0, 25));
    return noise;
  }
}

function normalizeLevel(samples: Float32Array): Float32Array {
  const normalized = new Float32Array(samples.length);
  addAtLevel(normalized, samples, 0);
  return normalized;
}
