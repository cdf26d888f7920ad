import { SAMPLE_RATE_HZ } from '../../src/audio/audio-format';
import { applyRoomResponse, mixNoise, scaleToRms } from '../audio/augmentation';
import { decodeAudio } from '../audio/decode-audio';
import { readManifest } from '../audio/manifest';
import type { SeededRandom } from '../audio/seeded-random';

const BABBLE_TRACK_COUNT = 24;
const BABBLE_SAMPLE_COUNT = 15 * SAMPLE_RATE_HZ;
const RECORDED_ROOM_PROBABILITY = 0.25;
const SYNTHETIC_ROOM_PROBABILITY = 0.65;

/** A direct path followed by exponentially decaying noise. */
function synthesizeRoomResponse(random: SeededRandom): Float32Array {
  const rt60SampleCount = Math.round(
    random.drawFloat(0.2, 0.7) * SAMPLE_RATE_HZ,
  );
  const directToReverberantDb = random.drawFloat(-2, 10);
  const decay = Float32Array.from(
    { length: rt60SampleCount },
    (_, index) =>
      random.drawFloat(-1, 1) * 10 ** ((-3 * index) / rt60SampleCount),
  );
  const response = scaleToRms(
    decay,
    10 ** (-directToReverberantDb / 20) / Math.sqrt(rt60SampleCount),
  );
  response[0] = 1;
  return response;
}

function synthesizeBabble(
  utterances: Float32Array[],
  random: SeededRandom,
): Float32Array {
  const babble = new Float32Array(BABBLE_SAMPLE_COUNT);
  const talkerCount = 5 + random.drawIndex(8);
  for (let talker = 0; talker < talkerCount; talker++) {
    const speech = scaleToRms(random.drawItem(utterances), 1);
    const startIndex = random.drawIndex(speech.length);
    for (let index = 0; index < babble.length; index++) {
      babble[index] += speech[(startIndex + index) % speech.length];
    }
  }
  return babble;
}

/** Adds rooms and noise that come from the training splits or are synthesized. */
export class AcousticConditions {
  private readonly recordedRooms = readManifest('speech', 'rir_train').map(
    row => decodeAudio(row.path),
  );
  /** The tracks of each noise type. */
  private readonly noiseTracks: Float32Array[][];

  constructor(
    utterances: Float32Array[],
    private readonly random: SeededRandom,
  ) {
    const environment = readManifest('speech', 'noise_train').map(row =>
      decodeAudio(row.path),
    );
    const babble = Array.from({ length: BABBLE_TRACK_COUNT }, () =>
      synthesizeBabble(utterances, random),
    );
    const crowd = babble.map(track =>
      mixNoise(
        this.addRoom(track),
        random.drawItem(environment),
        random.drawFloat(0, 10),
      ),
    );
    this.noiseTracks = [babble, environment, crowd];
  }

  /** Adds one noise track of a random type. */
  addNoise(speech: Float32Array, snrDb: number): Float32Array {
    const noise = this.random.drawItem(this.random.drawItem(this.noiseTracks));
    return mixNoise(speech, noise, snrDb, this.random.drawIndex(noise.length));
  }

  addRoom(audio: Float32Array): Float32Array {
    const choice = this.random.drawFloat();
    if (choice < RECORDED_ROOM_PROBABILITY) {
      return applyRoomResponse(audio, this.random.drawItem(this.recordedRooms));
    }
    if (choice < RECORDED_ROOM_PROBABILITY + SYNTHETIC_ROOM_PROBABILITY) {
      return applyRoomResponse(audio, synthesizeRoomResponse(this.random));
    }
    return audio;
  }
}
