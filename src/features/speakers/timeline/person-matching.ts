import { computeSimilarity } from './similarity';
import { USER_VOICE_ID, type VoiceId } from './speaker-timeline';
import type { Voice } from './voice-set';

const PERSON_OFFSET = 0.4;
const PERSON_SIMILARITY_THRESHOLD = 0.75;
/** A name that is already shown stays down to this much below the threshold. */
const HYSTERESIS = 0.03;

export interface KnownPerson {
  id: string;
  voiceVector: Float32Array;
}

/** The identifier of the remembered person whom each voice matches. */
export function matchPeople(
  voices: Voice[],
  people: KnownPerson[],
  previousMatches: ReadonlyMap<VoiceId, string>,
): Map<VoiceId, string> {
  const candidates = voices
    .filter(({ id }) => id !== USER_VOICE_ID)
    .flatMap(voice =>
      people.map(person => ({
        voiceId: voice.id,
        personId: person.id,
        similarity:
          computeSimilarity(
            voice.sum,
            PERSON_OFFSET,
            person.voiceVector,
            PERSON_OFFSET,
          ) + (previousMatches.get(voice.id) === person.id ? HYSTERESIS : 0),
      })),
    )
    .filter(({ similarity }) => similarity >= PERSON_SIMILARITY_THRESHOLD)
    .sort((first, second) => second.similarity - first.similarity);

  const matches = new Map<VoiceId, string>();
  for (const { voiceId, personId } of candidates) {
    if (!matches.has(voiceId) && ![...matches.values()].includes(personId)) {
      matches.set(voiceId, personId);
    }
  }
  return matches;
}
