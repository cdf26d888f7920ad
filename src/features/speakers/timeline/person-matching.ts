import { computeDotProduct } from '../../../audio/embedding/vector-math';
import {
  createComparisonVector,
  USER_SIMILARITY_THRESHOLD,
} from './similarity';
import { USER_VOICE_ID, type VoiceId } from './speaker-timeline';
import type { Voice } from './voice-set';

const PERSON_OFFSET = 0.4;
/** A name that is already shown stays down to this much below the threshold. */
const HYSTERESIS = 0.03;

export interface KnownPerson {
  id: string;
  comparisonVector: Float32Array;
}

export function createKnownPerson(
  id: string,
  voiceVector: Float32Array,
): KnownPerson {
  return {
    id,
    comparisonVector: createComparisonVector(voiceVector, PERSON_OFFSET),
  };
}

/** The identifier of the remembered person whom each voice matches. */
export function matchPeople(
  voices: Voice[],
  people: KnownPerson[],
  previousMatches: ReadonlyMap<VoiceId, string>,
): Map<VoiceId, string> {
  const candidates = voices
    .filter(({ id }) => id !== USER_VOICE_ID)
    .flatMap(({ id, sum }) => {
      const vector = createComparisonVector(sum, PERSON_OFFSET);
      return people.map(person => ({
        voiceId: id,
        personId: person.id,
        similarity:
          computeDotProduct(vector, person.comparisonVector) +
          (previousMatches.get(id) === person.id ? HYSTERESIS : 0),
      }));
    })
    .filter(({ similarity }) => similarity >= USER_SIMILARITY_THRESHOLD)
    .sort((first, second) => second.similarity - first.similarity);

  const matches = new Map<VoiceId, string>();
  for (const { voiceId, personId } of candidates) {
    if (!matches.has(voiceId) && ![...matches.values()].includes(personId)) {
      matches.set(voiceId, personId);
    }
  }
  return matches;
}
