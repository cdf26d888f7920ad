import {
  computeDotProduct,
  normalizeVector,
} from '../../../audio/embedding/vector-math';
import { computeAttenuation, type SpeechSummary } from './similarity';
import { USER_VOICE_ID, type VoiceId } from './speaker-timeline';
import type { Voice } from './voice-set';

/** The cosine of voice vectors that a long, quiet sample must reach. A wrong name is worse than none. */
const MIN_PERSON_COSINE = 0.79;
/** Subtracted from `MIN_PERSON_COSINE` in noise, which lowers a person's own cosine. */
const NOISE_DISCOUNT = 0.06;
const HALF_NOISE_BLOCK_COUNT = 10;
const MIN_SAMPLE_BLOCK_COUNT = 15;
/** A name that is already shown stays down to this much below the threshold. */
const HYSTERESIS = 0.02;

export interface KnownPerson {
  id: string;
  unitVector: Float32Array;
}

export function createKnownPerson(
  id: string,
  voiceVector: Float32Array,
): KnownPerson {
  return { id, unitVector: normalizeVector(voiceVector) };
}

/** For each of `people`, how far a sample exceeds the threshold for its length and noise. */
export function computeMatchMargins(
  { sum, blockCount, noisyBlockCount }: SpeechSummary,
  people: KnownPerson[],
): number[] {
  const unitVector = normalizeVector(sum);
  const threshold =
    (MIN_PERSON_COSINE - (NOISE_DISCOUNT * noisyBlockCount) / blockCount) *
    computeAttenuation(blockCount, HALF_NOISE_BLOCK_COUNT);
  return people.map(
    person => computeDotProduct(unitVector, person.unitVector) - threshold,
  );
}

/** The identifier of the remembered person whom each voice matches. A person has one voice at most. */
export function matchPeople(
  voices: Voice[],
  people: KnownPerson[],
  previousMatches: ReadonlyMap<VoiceId, string>,
): Map<VoiceId, string> {
  const candidates = voices
    .filter(
      ({ id, blockCount }) =>
        id !== USER_VOICE_ID && blockCount >= MIN_SAMPLE_BLOCK_COUNT,
    )
    .flatMap(voice =>
      computeMatchMargins(voice, people).map((margin, index) => {
        const personId = people[index].id;
        const isShown = previousMatches.get(voice.id) === personId;
        return {
          voiceId: voice.id,
          personId,
          margin: margin + (isShown ? HYSTERESIS : 0),
        };
      }),
    )
    .filter(({ margin }) => margin >= 0)
    .sort((first, second) => second.margin - first.margin);

  const matches = new Map<VoiceId, string>();
  for (const { voiceId, personId } of candidates) {
    if (!matches.has(voiceId) && ![...matches.values()].includes(personId)) {
      matches.set(voiceId, personId);
    }
  }
  return matches;
}
