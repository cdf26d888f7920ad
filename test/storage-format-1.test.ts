import { readHistoryPage } from '../src/features/transcripts/history/history-repository';
import { readTranscript } from '../src/features/transcripts/transcript-repository';
import { FORMAT_1 } from './fixtures/format-1';
import {
  createTestStorage,
  launchTestApp,
  type TestApp,
} from './launch-test-app';

const AUTOMATIC_TITLE_ID = '6667585e-584f-45ed-9547-9ea5976a6fb3';
const CHOSEN_TITLE_ID = 'b2231e07-df86-4054-89b7-322d285c856c';
const RECORDING_ID = 'aa39d90c-8fcd-4cec-b232-eb5ec11efb64';

const EXPECTED_CONVERSATIONS = {
  [AUTOMATIC_TITLE_ID]: {
    session: {
      title: 'The bus leaves at 7:45 from Müller Street.',
      isRenamed: false,
      status: 'saved',
      startedAt: '2026-03-12T10:00:00.100Z',
      endedAt: '2026-03-12T10:00:06.300Z',
      language: 'en-US',
    },
    entries: [
      {
        speaker: { label: 'Speaker 1', number: 1, colorIndex: 1 },
        text: 'The bus leaves at 7:45 from Müller Street.',
        startMs: 1_000,
        endMs: 3_000,
      },
      {
        speaker: { label: 'Speaker 2', number: 2, colorIndex: 2 },
        text: 'Is that the X-ray clinic?',
      },
    ],
  },
  [CHOSEN_TITLE_ID]: {
    session: { title: 'Knee check-up', isRenamed: true, status: 'saved' },
    entries: [
      {
        speaker: { label: 'Dr. Okafor', isNamed: true },
        text: 'Good morning. How is the knee?',
        isBookmarked: false,
      },
      {
        speaker: { label: 'You', isUser: true },
        text: 'Much better, thank you.',
      },
      {
        speaker: { label: 'Dr. Okafor' },
        text: 'Take fifteen milligrams twice a day.',
        isBookmarked: true,
      },
      { speaker: { label: 'Dr. Okafor' }, text: "Don't stop the tablets." },
      { speaker: { label: 'Speaker 4', number: 4 }, text: '我明天再来。' },
      { speaker: null, text: 'Could you say that again?', isTyped: true },
      { kind: 'soundTag', type: 'doorbell', startMs: 17_500 },
    ],
  },
  // Auto-save is off in the fixture, so the recovered session waits for the user's answer.
  [RECORDING_ID]: {
    session: { status: 'undecided', language: 'de-DE' },
    entries: [
      { speaker: { label: 'Speaker 2' }, text: 'Das Gespräch läuft noch.' },
      { speaker: null, text: 'Ohne Sprecher.' },
    ],
  },
};

const EXPECTED_RECORDS = {
  conversations: EXPECTED_CONVERSATIONS,
  detections: [
    {
      type: 'smoke_detector',
      confidence: 0.99,
      detectedAt: '2026-03-12T10:03:07.900Z',
    },
    { type: 'baby_cry', confidence: 0.94 },
    { type: 'doorbell', confidence: 0.88 },
  ],
  voiceProfile: {
    sampleCount: 3,
    quality: 1,
    embedding: JSON.parse(FORMAT_1.items.keychain),
  },
};

function createFormat1Storage() {
  const storage = createTestStorage();
  storage.connection.exec(FORMAT_1.databaseSql);
  Object.assign(storage.items, FORMAT_1.items);
  return storage;
}

async function readConversation({ database }: TestApp, sessionId: string) {
  const { session, speakers, entries } = (await readTranscript(
    database,
    sessionId,
  ))!;
  return {
    session,
    entries: entries.map(entry => ({
      ...entry,
      speaker:
        speakers.find(
          ({ id }) => entry.kind === 'segment' && id === entry.speakerId,
        ) ?? null,
    })),
  };
}

async function readRecords(app: TestApp) {
  const conversations = {};
  for (const sessionId of Object.keys(EXPECTED_CONVERSATIONS)) {
    Object.assign(conversations, {
      [sessionId]: await readConversation(app, sessionId),
    });
  }
  const { alerts, calibration } = app.store.getState();
  return {
    conversations,
    detections: alerts.log.detections,
    voiceProfile: calibration.voiceProfile,
  };
}

it('opens every record', async () => {
  const app = await launchTestApp({ storage: createFormat1Storage() });

  expect(await readRecords(app)).toMatchObject(EXPECTED_RECORDS);
});

it('keeps every setting', async () => {
  const { store } = await launchTestApp({ storage: createFormat1Storage() });

  const { preferences, alerts, boost } = store.getState();
  expect([preferences, alerts.settings, boost.settings]).toMatchObject([
    JSON.parse(FORMAT_1.items['settings:preferences']),
    JSON.parse(FORMAT_1.items['settings:alerts']),
    JSON.parse(FORMAT_1.items['settings:boost']),
  ]);
});

it.each([
  ['mueller xray', AUTOMATIC_TITLE_ID],
  ['dr okafor tablet', CHOSEN_TITLE_ID],
])('finds %j with the present search rules', async (query, sessionId) => {
  const { database } = await launchTestApp({ storage: createFormat1Storage() });

  const { sessions } = await readHistoryPage(database, { query });

  expect(sessions.map(({ id }) => id)).toEqual([sessionId]);
});

/** Runs a launch in which no statement after the first `statementCount` has an effect. Returns whether it was cut short. */
async function launchUntilKilled(
  storage: ReturnType<typeof createTestStorage>,
  statementCount: number,
) {
  let remainingCount = statementCount;
  const selectObjects = storage.connection.selectObjects.bind(
    storage.connection,
  );
  const spy = jest
    .spyOn(storage.connection, 'selectObjects')
    .mockImplementation((...parameters) => {
      remainingCount -= 1;
      if (remainingCount < 0) {
        throw new Error(`Killed after statementCount=${statementCount}`);
      }
      return selectObjects(...parameters);
    });
  await launchTestApp({ storage });
  spy.mockRestore();
  return remainingCount < 0;
}

it('opens every record after a kill at each statement of the first launch', async () => {
  let wasKilled = true;
  for (let statementCount = 0; wasKilled; statementCount += 1) {
    const storage = createFormat1Storage();
    wasKilled = await launchUntilKilled(storage, statementCount);

    const records = await readRecords(await launchTestApp({ storage }));

    expect({ statementCount, records }).toMatchObject({
      statementCount,
      records: EXPECTED_RECORDS,
    });
  }
});
