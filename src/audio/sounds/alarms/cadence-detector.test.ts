import fc from 'fast-check';
import { applyRoomResponse } from '../../../../tools/audio/augmentation';
import { SeededRandom } from '../../../../tools/audio/seeded-random';
import {
  addNoiseFloor,
  padAudio,
  scaleToLevel,
} from '../../../../tools/sounds/scenes';
import {
  addAudio,
  applyLowPass,
  convertToPcm,
  createGate,
  createPulseGroup,
  synthesizeRoomResponse,
  synthesizeTone,
  T3_SEGMENTS_MS,
  T4_SEGMENTS_MS,
} from '../../../../tools/sounds/synthesis/signals';
import { synthesizeVibration } from '../../../../tools/sounds/synthesis/sounders';
import { CHUNK_SAMPLE_COUNT } from '../../audio-format';
import { computeLevelDbfs } from '../../level';
import { findToneOnsets } from './tone-onsets';
import { CadenceDetector } from './cadence-detector';
import { Spectrogram } from '../spectrogram';

const STANDARD_CADENCES = [
  { name: 'T3', segmentsMs: T3_SEGMENTS_MS },
  { name: 'T4', segmentsMs: T4_SEGMENTS_MS },
];

/** Plays `segmentsMs` once, at -30 dBFS. */
function createBeeps(segmentsMs: number[], pitchHz = 3100) {
  const durationMs = segmentsMs.reduce((sum, segmentMs) => sum + segmentMs);
  const gate = createGate(segmentsMs);
  return scaleToLevel(synthesizeTone({ durationMs, pitchHz, gate }), -30);
}

function repeatSegments(segmentsMs: number[], cycleCount: number) {
  return Array.from({ length: cycleCount }, () => segmentsMs).flat();
}

/** Reverberation time of 0.5 s, and noise 10 dB below the sound. */
function addRoom(audio: Float32Array, random = new SeededRandom(1)) {
  const roomResponse = synthesizeRoomResponse(random, 72, 0.08);
  const reverberantAudio = applyRoomResponse(
    padAudio(audio, 330, 0),
    roomResponse,
  );
  return addNoiseFloor(scaleToLevel(reverberantAudio, -30), random, -40);
}

/** The distinct names of the matched cadences. */
function detectCadences(audio: Float32Array, isVibrating = false) {
  const spectrogram = new Spectrogram();
  const detector = new CadenceDetector(spectrogram);
  const pcm = convertToPcm(audio);
  const names = new Set<string | undefined>();
  for (
    let end = CHUNK_SAMPLE_COUNT;
    end <= pcm.length;
    end += CHUNK_SAMPLE_COUNT
  ) {
    const samples = pcm.subarray(end - CHUNK_SAMPLE_COUNT, end);
    spectrogram.addChunk({ samples, levelDbfs: computeLevelDbfs(samples) });
    names.add(
      detector.detectCadence(findToneOnsets(spectrogram), isVibrating)?.name,
    );
  }
  return [...names].filter(Boolean);
}

describe.each(STANDARD_CADENCES)('$name', ({ name, segmentsMs }) => {
  const threeCyclesMs = repeatSegments(segmentsMs, 3);

  it.each([400, 520, 4000])('matches within three cycles at %d Hz', pitchHz => {
    expect(
      detectCadences(addRoom(createBeeps(threeCyclesMs, pitchHz))),
    ).toEqual([name]);
  });

  it.each([0.9, 1.1])('matches with every duration scaled by %d', scale => {
    const beeps = createBeeps(
      threeCyclesMs.map(segmentMs => segmentMs * scale),
    );

    expect(detectCadences(addRoom(beeps))).toEqual([name]);
  });

  it('matches at any pitch with each duration varied by up to 10%', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 400, max: 4000 }),
        fc.nat(),
        (pitchHz, seed) => {
          const random = new SeededRandom(seed);
          const variedMs = threeCyclesMs.map(
            segmentMs => segmentMs * random.drawFloat(0.9, 1.1),
          );

          expect(
            detectCadences(addRoom(createBeeps(variedMs, pitchHz), random)),
          ).toEqual([name]);
        },
      ),
      { seed: 1, numRuns: 4, endOnFailure: true },
    );
  });

  it('does not match a single group', () => {
    expect(detectCadences(addRoom(createBeeps(segmentsMs)))).toEqual([]);
  });

  it('does not match two groups of different pitch', () => {
    const first = padAudio(createBeeps(segmentsMs, 2000), 0, 6000);
    const cycleMs = segmentsMs.reduce((sum, segmentMs) => sum + segmentMs);
    const audio = addAudio(first, createBeeps(segmentsMs, 3000), cycleMs);

    expect(detectCadences(addRoom(audio))).toEqual([]);
  });

  it("does not match the phone's own vibration in this cadence", () => {
    const vibration = synthesizeVibration(
      new SeededRandom(3),
      13_000,
      segmentsMs,
    );

    expect(detectCadences(addRoom(vibration), true)).toEqual([]);
  });

  it('matches while the phone rattles louder than the alarm', () => {
    const vibration = synthesizeVibration(
      new SeededRandom(3),
      17_000,
      [800, 200],
    );
    const audio = addAudio(
      createBeeps(threeCyclesMs),
      scaleToLevel(vibration, -24),
    );

    expect(detectCadences(addRoom(audio), true)).toEqual([name]);
  });

  it('matches a prominent tone while the phone vibrates in this cadence', () => {
    const vibration = synthesizeVibration(
      new SeededRandom(3),
      17_000,
      segmentsMs,
    );
    const audio = addAudio(
      createBeeps(threeCyclesMs),
      scaleToLevel(applyLowPass(vibration, 0.95), -30),
    );

    expect(detectCadences(audio, true)).toEqual([name]);
  });
});

it.each([
  ['even beeps of 0.5 s', repeatSegments([500, 500], 13)],
  ['even beeps of 0.1 s', repeatSegments([100, 100], 65)],
  ["a microwave's three final beeps", createPulseGroup(3, 500, 500, 10_000)],
  ["a microwave's five final beeps", createPulseGroup(5, 500, 500, 8000)],
  [
    'a four-beep alarm clock',
    repeatSegments(createPulseGroup(4, 100, 100, 500), 11),
  ],
  [
    'four beeps twice in each T4 cycle',
    repeatSegments(createPulseGroup(4, 100, 100, 2150), 5),
  ],
  ['one long beep in each T4 cycle', repeatSegments([700, 5000], 3)],
  [
    'five beeps in each T4 cycle',
    repeatSegments(createPulseGroup(5, 100, 100, 4800), 3),
  ],
  [
    'two beeps in each T3 cycle',
    repeatSegments(createPulseGroup(2, 500, 500, 2500), 3),
  ],
])('does not match %s', (_, segmentsMs) => {
  expect(detectCadences(addRoom(createBeeps(segmentsMs)))).toEqual([]);
});
