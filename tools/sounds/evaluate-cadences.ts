import {
  CHUNK_SAMPLE_COUNT,
  convertMsToSamples,
} from '../../src/audio/audio-format';
import { CadenceDetector } from '../../src/audio/sounds/cadence-detector';
import { Spectrogram } from '../../src/audio/sounds/spectrogram';
import { SeededRandom } from '../audio/seeded-random';
import { readAcoustics, type Acoustics } from './acoustics';
import { createDegradedScene, PADDING_MS } from './scenes';
import {
  convertToPcm,
  createGate,
  drawLogUniform,
  synthesizeTone,
  T3_SEGMENTS_MS,
  T4_SEGMENTS_MS,
} from './synthesis/signals';

const TRIAL_COUNT = 50;

/** Three cycles of a pure tone at a random pitch, with each duration varied by up to 10%. */
function createAlarmScene(
  segmentsMs: number[],
  acoustics: Acoustics,
  random: SeededRandom,
): Float32Array {
  const variedMs = [...segmentsMs, ...segmentsMs, ...segmentsMs].map(
    segmentMs => segmentMs * random.drawFloat(0.9, 1.1),
  );
  const alarm = synthesizeTone({
    durationMs: variedMs.reduce((sum, segmentMs) => sum + segmentMs),
    pitchHz: drawLogUniform(random, 400, 4000),
    gate: createGate(variedMs),
  });
  return createDegradedScene(alarm, acoustics, random).subarray(
    0,
    -convertMsToSamples(PADDING_MS),
  );
}

function findFirstCadence(audio: Float32Array): string | undefined {
  const spectrogram = new Spectrogram();
  const detector = new CadenceDetector(spectrogram);
  const pcm = convertToPcm(audio);
  for (
    let end = CHUNK_SAMPLE_COUNT;
    end <= pcm.length;
    end += CHUNK_SAMPLE_COUNT
  ) {
    spectrogram.addChunk(pcm.subarray(end - CHUNK_SAMPLE_COUNT, end));
    const match = detector.detectCadence(false);
    if (match) {
      return match.name;
    }
  }
  return undefined;
}

/** Prints how many synthesized alarms cadence detection alone matches within three cycles. */
export function evaluateCadences(): void {
  const random = new SeededRandom(1);
  const rows = (['test', 'train'] as const).map(split => {
    const acoustics = readAcoustics(split);
    const countMatches = (name: string, segmentsMs: number[]): number =>
      Array.from({ length: TRIAL_COUNT }, () =>
        findFirstCadence(createAlarmScene(segmentsMs, acoustics, random)),
      ).filter(matchedName => matchedName === name).length;
    return {
      rooms: `rir_${split}`,
      trials: TRIAL_COUNT,
      T3: countMatches('T3', T3_SEGMENTS_MS),
      T4: countMatches('T4', T4_SEGMENTS_MS),
    };
  });
  console.log('\nCadence detection');
  console.table(rows);
}
