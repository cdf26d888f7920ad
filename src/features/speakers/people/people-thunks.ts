import uuid from 'react-native-uuid';
import { scaleVector } from '../../../audio/embedding/vector-math';
import type { AppThunk } from '../../../store/types';
import { roundEmbedding } from '../round-embedding';
import { readPeople, writePeople, type Person } from './people-repository';
import {
  MAX_PERSON_COUNT,
  MAX_PERSON_NAME_LENGTH,
  peopleChanged,
  peopleReadFailed,
  selectCanRememberVoice,
  selectPeople,
  selectPeopleStatus,
  selectPersonOfVoices,
  voiceIdentified,
  type SessionVoices,
} from './people-slice';

/** Less speech describes a voice too roughly to tell it from a stranger's. */
const MIN_SAMPLE_BLOCK_COUNT = 30;

export type RememberResult =
  | 'remembered'
  | 'tooLittleSpeech'
  | 'limitReached'
  | 'invalidName'
  | 'failed';

export type RenameResult =
  | 'renamed'
  | 'invalidName'
  | 'duplicateName'
  | 'failed';

/** Returns null for an empty or overlong name. */
function parseName(text: string): string | null {
  const name = text.normalize('NFC').trim().replace(/\s+/g, ' ');
  const { length } = [...name];
  return length > 0 && length <= MAX_PERSON_NAME_LENGTH ? name : null;
}

function findPersonByName(people: Person[], name: string): Person | undefined {
  return people.find(
    person => person.name.toLowerCase() === name.toLowerCase(),
  );
}

export function loadPeople(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    try {
      dispatch(peopleChanged(await readPeople(context)));
    } catch (error) {
      context.diagnostics.recordError('speakers.peopleUnreadable', error);
      dispatch(peopleReadFailed());
    }
  };
}

/**
 * Stores the list that `computeChange` returns, or resolves to its refusal. Changes
 * run one at a time, and the state shows only what the keychain holds.
 */
function changePeople<Refusal extends string>(
  computeChange: (people: Person[]) => Person[] | Refusal,
): AppThunk<Promise<Refusal | 'failed' | null>> {
  return (dispatch, getState, context) =>
    context.peopleQueue.runTask(async () => {
      if (selectPeopleStatus(getState()) === 'unreadable') {
        await dispatch(loadPeople());
      }
      // A write would replace the people who could not be read.
      if (selectPeopleStatus(getState()) === 'unreadable') {
        return 'failed';
      }
      const change = computeChange(selectPeople(getState()));
      if (typeof change === 'string') {
        return change;
      }
      try {
        await writePeople(context, change);
      } catch (error) {
        context.diagnostics.recordError('speakers.peopleWriteFailed', error);
        return 'failed';
      }
      dispatch(peopleChanged(change));
      return null;
    });
}

/** Stores a speaker's voice under `name`. It replaces the person who has that name, or else that voice. */
export function rememberVoice(
  request: SessionVoices & { name: string },
): AppThunk<Promise<RememberResult>> {
  return async (dispatch, getState, { liveVoices, clock }) => {
    const { sessionId, voiceIds } = request;
    const name = parseName(request.name);
    if (name === null) {
      return 'invalidName';
    }
    const sample = selectCanRememberVoice(getState(), request)
      ? liveVoices.timeline?.getVoiceSample(voiceIds)
      : undefined;
    if (sample === undefined || sample.blockCount < MIN_SAMPLE_BLOCK_COUNT) {
      return 'tooLittleSpeech';
    }
    const person: Person = {
      id: uuid.v4(),
      name,
      createdAt: new Date(clock.getEpochMs()).toISOString(),
      embedding: roundEmbedding(
        scaleVector(sample.embeddingSum, 1 / sample.blockCount),
      ),
    };
    const refusal = await dispatch(
      changePeople(people => {
        const previous =
          findPersonByName(people, name) ??
          selectPersonOfVoices(getState(), request);
        const others = people.filter(other => other !== previous);
        return others.length < MAX_PERSON_COUNT
          ? [...others, person]
          : 'limitReached';
      }),
    );
    if (refusal !== null) {
      return refusal;
    }
    for (const voiceId of voiceIds) {
      dispatch(
        voiceIdentified({ sessionId, voiceId, personId: person.id, name }),
      );
    }
    return 'remembered';
  };
}

export function renamePerson(request: {
  personId: string;
  name: string;
}): AppThunk<Promise<RenameResult>> {
  return async dispatch => {
    const { personId } = request;
    const name = parseName(request.name);
    if (name === null) {
      return 'invalidName';
    }
    const refusal = await dispatch(
      changePeople(people => {
        const others = people.filter(({ id }) => id !== personId);
        return findPersonByName(others, name)
          ? 'duplicateName'
          : people.map(person =>
              person.id === personId ? { ...person, name } : person,
            );
      }),
    );
    return refusal ?? 'renamed';
  };
}

/** Resolves to whether the keychain no longer holds the person. */
export function forgetPerson(personId: string): AppThunk<Promise<boolean>> {
  return async dispatch =>
    (await dispatch(
      changePeople(people => people.filter(({ id }) => id !== personId)),
    )) === null;
}
