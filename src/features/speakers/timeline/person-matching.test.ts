import { createKnownPerson, matchPeople } from './person-matching';
import type { Voice } from './voice-set';

const BLOCK_COUNT = 300;
const PEOPLE = [createKnownPerson('anna', Float32Array.of(1, 0))];

/** 30 s of speech with `cosine` to the remembered person. */
function createVoice(id: number, cosine: number, noisyBlockCount = 0): Voice {
  const sum = Float32Array.of(cosine, Math.sqrt(1 - cosine ** 2));
  return { id, sum, blockCount: BLOCK_COUNT, noisyBlockCount };
}

function getMatchedVoiceIds(voices: Voice[]): number[] {
  return [...matchPeople(voices, PEOPLE, new Map()).keys()];
}

it('rejects a cosine of 0.75 in a quiet room', () => {
  expect(getMatchedVoiceIds([createVoice(1, 0.75)])).toEqual([]);
});

it('accepts a cosine of 0.75 in noise', () => {
  expect(getMatchedVoiceIds([createVoice(1, 0.75, BLOCK_COUNT)])).toEqual([1]);
});

it('gives a person only the closer of two matching voices', () => {
  const voices = [createVoice(1, 0.85), createVoice(2, 0.95)];

  expect(getMatchedVoiceIds(voices)).toEqual([2]);
});
