import { SAMPLE_RATE_HZ } from '../../../src/audio/audio-format';
import type { SeededRandom } from '../../audio/seeded-random';
import type { Recordings } from './recordings';
import {
  addAtLevel,
  applyGain,
  applyLowShelf,
  applyRandomEqualizer,
  applyRandomModulation,
  applyRandomReverb,
} from './signal-effects';

export const CLIP_SAMPLE_COUNT = 8 * SAMPLE_RATE_HZ;

const SPEECH_LEVEL_DB = -30;

export interface Clip {
  mixture: Float32Array;
  speech: Float32Array;
}

/** Mixes recorded speech with recorded and synthesized noise. No two clips are the same. */
export class ClipSynthesizer {
  constructor(
    private readonly recordings: Recordings,
    private readonly random: SeededRandom,
  ) {}

  createClip(): Clip {
    const { random } = this;
    const speech = this.createSpeech();
    // Alarms count as speech: a listener who wears earbuds must still hear them.
    if (random.drawFloat() < 0.2) {
      const startIndex = random.drawIndex(CLIP_SAMPLE_COUNT);
      addAtLevel(
        speech.subarray(startIndex),
        this.createAlarm(),
        SPEECH_LEVEL_DB + random.drawFloat(-8, 10),
      );
    }
    const isBabble = random.drawFloat() < 0.4;
    const noise = isBabble ? this.createBabble() : this.createNoise();
    if (random.drawFloat() < 0.4) {
      applyRandomEqualizer(noise, 6, random);
      const secondNoise = this.createNoise();
      addAtLevel(noise, secondNoise, random.drawFloat(-15, 0));
    }
    if (random.drawFloat() < 0.08) {
      const stepIndex = random.drawIndex(CLIP_SAMPLE_COUNT / 2);
      applyGain(noise.subarray(0, stepIndex), random.drawFloat(-25, 5));
    }
    const snrDb =
      random.drawFloat() < 0.15
        ? random.drawFloat(12, 40)
        : random.drawFloat(isBabble ? 1 : -3, 12);
    const mixture = speech.slice();
    addAtLevel(mixture, noise, SPEECH_LEVEL_DB - snrDb);
    return { mixture, speech };
  }

  /** Reverberation counts as speech, so that distant talkers are not attenuated. */
  private createSpeech(): Float32Array {
    const { random } = this;
    const speech = new Float32Array(CLIP_SAMPLE_COUNT);
    let startIndex = random.drawIndex(3 * SAMPLE_RATE_HZ);
    while (startIndex < CLIP_SAMPLE_COUNT) {
      const utterance = random.drawItem(this.recordings.utterances);
      const levelDb = SPEECH_LEVEL_DB + random.drawFloat(-2, 2);
      addAtLevel(speech.subarray(startIndex), utterance, levelDb);
      startIndex += utterance.length + random.drawIndex(SAMPLE_RATE_HZ);
    }
    if (random.drawFloat() < 0.2) {
      applyRandomReverb(speech, random.drawFloat(-12, 0), random);
    }
    applyRandomEqualizer(speech, 5, random);
    return speech;
  }

  /** A burst of beeps, half of them in the range of smoke alarms. */
  private createAlarm(): Float32Array {
    const { random } = this;
    const frequencyHz =
      random.drawFloat() < 0.5
        ? random.drawFloat(2700, 4200)
        : random.drawFloat(500, 5000);
    const angleStep = (2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ;
    const harmonicGain =
      frequencyHz < SAMPLE_RATE_HZ / 4 ? random.drawFloat() ** 3 : 0;
    const beepSampleCount = random.drawFloat(0.06, 0.7) * SAMPLE_RATE_HZ;
    const periodSampleCount =
      beepSampleCount + random.drawFloat(0.05, 0.7) * SAMPLE_RATE_HZ;
    const alarm = new Float32Array(
      Math.round(random.drawFloat(1.5, 4) * SAMPLE_RATE_HZ),
    );
    for (let index = 0; index < alarm.length; index++) {
      if (index % periodSampleCount < beepSampleCount) {
        alarm[index] =
          Math.sin(angleStep * index) +
          harmonicGain * Math.sin(2 * angleStep * index);
      }
    }
    applyRandomReverb(alarm, random.drawFloat(-20, 5), random);
    return alarm;
  }

  /** Returns noise at 0 dB RMS. */
  private createBabble(): Float32Array {
    const { random } = this;
    const babble = new Float32Array(CLIP_SAMPLE_COUNT);
    const talkerCount = 5 + random.drawIndex(10);
    for (let talker = 0; talker < talkerCount; talker++) {
      let startIndex = 0;
      while (startIndex < CLIP_SAMPLE_COUNT) {
        const utterance = random.drawItem(this.recordings.utterances);
        const offset = random.drawIndex(utterance.length / 2);
        const excerpt = utterance.subarray(offset);
        addAtLevel(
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
      random.drawFloat() < 0.65
        ? this.createRecordedNoise()
        : this.createColoredNoise();
    applyRandomEqualizer(noise, 12, random);
    if (random.drawFloat() < 0.35) {
      applyRandomModulation(noise, 7, random);
    }
    return normalizeLevel(noise);
  }

  /** Loops a recording at a random speed, which also shifts its spectrum. */
  private createRecordedNoise(): Float32Array {
    const recording = this.random.drawItem(this.recordings.noises);
    const speed = this.random.drawFloat(0.7, 1.3);
    const noise = new Float32Array(CLIP_SAMPLE_COUNT);
    let position = this.random.drawFloat(0, recording.length);
    for (let index = 0; index < noise.length; index++) {
      position = position + speed < recording.length - 1 ? position + speed : 0;
      const lowerIndex = Math.floor(position);
      const slope = recording[lowerIndex + 1] - recording[lowerIndex];
      noise[index] = recording[lowerIndex] + (position - lowerIndex) * slope;
    }
    return noise;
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
