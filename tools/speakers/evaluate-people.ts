import { parseArgs } from 'node:util';
import type { ModelRunner } from '../../src/audio/model-runner';
import type { Person } from '../../src/features/speakers/people/people-repository';
import { selectPeople } from '../../src/features/speakers/people/people-slice';
import { rememberVoice } from '../../src/features/speakers/people/people-thunks';
import type { SpeechManifestRow } from '../audio/manifest';
import { SeededRandom } from '../audio/seeded-random';
import { SPEAKER_MODEL_PATH } from '../models/model-paths';
import { createNodeModelRunner } from '../models/node-model-runner';
import { runCommand } from '../models/run-command';
import { findMajorityLabel, replaySession } from './replay-session';
import {
  drawCompanions,
  readValidationSpeakers,
  simulateConversation,
  SNR_DB,
} from './simulate-conversation';

const PERSON_COUNT = 10;
const ENROLLMENT_TURN_COUNT = 6;
const TEST_TURN_COUNT = 6;

type SpeakerRows = SpeechManifestRow[];

/** Remembers the speaker who holds most of a person's words in a conversation of two, as the user would. */
async function enrollPerson(
  speakerRows: SpeakerRows[],
  snrDb: number,
  model: ModelRunner,
  random: SeededRandom,
): Promise<Person[]> {
  const name = speakerRows[0][0].speaker;
  const conversation = simulateConversation(
    speakerRows.map(rows => rows.slice(0, ENROLLMENT_TURN_COUNT)),
    snrDb,
    random,
  );
  const { words, transcript, store } = await replaySession(conversation, model);
  const label = findMajorityLabel(
    words.filter(({ text }) => conversation.speakersByWord.get(text) === name),
  );
  const { voiceIds } = transcript!.speakers.find(
    speaker => speaker.label === label,
  )!;
  await store.dispatch(
    rememberVoice({ sessionId: transcript!.session.id, voiceIds, name }),
  );
  return selectPeople(store.getState());
}

async function evaluateCondition(
  snrDb: number,
  seed: number,
  model: ModelRunner,
) {
  const random = new SeededRandom(seed);
  const speakers = random.shuffleItems(readValidationSpeakers());
  const remembered = speakers.slice(0, PERSON_COUNT);
  const strangers = speakers.slice(PERSON_COUNT);
  const names = remembered.map(([row]) => row.speaker);

  const people: Person[] = [];
  for (const rows of remembered) {
    const pair = [rows, ...drawCompanions(rows, strangers, 1, random)];
    people.push(...(await enrollPerson(pair, snrDb, model, random)));
  }

  const counts = { person: 0, personNamed: 0, stranger: 0, strangerNamed: 0 };
  for (const [index, rows] of remembered.entries()) {
    // One or two remembered people with one or two strangers, on other recordings than above.
    const speakerRows = [
      rows,
      ...drawCompanions(rows, remembered, index % 2, random),
      ...drawCompanions(
        rows,
        strangers,
        1 + (Math.floor(index / 2) % 2),
        random,
      ),
    ].map(all =>
      all.slice(ENROLLMENT_TURN_COUNT, ENROLLMENT_TURN_COUNT + TEST_TURN_COUNT),
    );
    const conversation = simulateConversation(speakerRows, snrDb, random);
    const { words } = await replaySession(conversation, model, people);
    for (const { text, label } of words) {
      const speaker = conversation.speakersByWord.get(text)!;
      if (names.includes(speaker)) {
        counts.person += 1;
        counts.personNamed += Number(label === speaker);
      } else {
        counts.stranger += 1;
        counts.strangerNamed += Number(label !== null && names.includes(label));
      }
    }
  }
  return {
    personNamedRate: counts.personNamed / counts.person,
    strangerNamedRate: counts.strangerNamed / counts.stranger,
    personWordCount: counts.person,
    strangerWordCount: counts.stranger,
  };
}

runCommand(async () => {
  const { values } = parseArgs({
    options: { seed: { type: 'string', default: '0' } },
  });
  const seed = Number(values.seed);
  if (!Number.isInteger(seed)) {
    throw new Error(`--seed must be an integer, received ${values.seed}.`);
  }
  const model = createNodeModelRunner(SPEAKER_MODEL_PATH);
  for (const [condition, snrDb] of Object.entries(SNR_DB)) {
    const scores = await evaluateCondition(snrDb, seed, model);
    console.log(JSON.stringify({ condition, seed, ...scores }));
  }
});
