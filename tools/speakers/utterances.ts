import { CHUNK_SAMPLE_COUNT } from '../../src/audio/audio-format';
import { computeLevelDbfs } from '../../src/audio/level';
import { scaleToRms } from '../audio/augmentation';
import { decodeAudio } from '../audio/decode-audio';
import type { SpeechManifestRow } from '../audio/manifest';

const UTTERANCE_RMS = 0.05;
/** A block this far below an utterance's loudest is not voiced. */
const VOICED_RANGE_DB = 22;

export interface Utterance {
  speaker: string;
  corpus: string;
  /** From the first voiced block to the last. */
  audio: Float32Array;
  isBlockVoiced: boolean[];
}

export function sliceBlocks(audio: Float32Array, start: number, end: number) {
  return audio.slice(start * CHUNK_SAMPLE_COUNT, end * CHUNK_SAMPLE_COUNT);
}

export function readUtterance({
  path,
  speaker,
  source,
}: SpeechManifestRow): Utterance {
  const audio = scaleToRms(decodeAudio(path), UTTERANCE_RMS);
  const levelsDbfs = Array.from(
    { length: Math.floor(audio.length / CHUNK_SAMPLE_COUNT) },
    (_, index) => computeLevelDbfs(sliceBlocks(audio, index, index + 1)),
  );
  const thresholdDbfs = Math.max(...levelsDbfs) - VOICED_RANGE_DB;
  const isBlockVoiced = levelsDbfs.map(level => level > thresholdDbfs);
  const start = isBlockVoiced.indexOf(true);
  const end = isBlockVoiced.lastIndexOf(true) + 1;
  return {
    speaker,
    // A source such as "librispeech-dev-clean" names a corpus and its subset.
    corpus: source.split('-')[0],
    audio: sliceBlocks(audio, start, end),
    isBlockVoiced: isBlockVoiced.slice(start, end),
  };
}
