import fc from 'fast-check';
import {
  createSegment,
  getTranscript,
  recordSession,
  saveSession,
} from '../../../test/helpers/saved-sessions';
import { launchTestApp, type TestApp } from '../../../test/launch-test-app';
import { readTranscript } from './transcript-repository';
import { isSegment } from './entries';
import { createUnusedSpeakers, findOrCreateSpeaker } from './speakers';
import { loadTranscript } from './transcript-thunks';
import {
  bookmarkToggled,
  correctionUndone,
  entryAdded,
  segmentCorrected,
  segmentMoved,
  sessionDeleted,
  speakerAssigned,
  speakerRenamed,
  speakersMerged,
  transcriptClosed,
} from './transcripts-slice';

const sessionId = 'a';

let app: TestApp;
beforeEach(async () => {
  app = await launchTestApp();
});

const getCurrent = () => getTranscript(app, sessionId);
const getSpeaker = (colorIndex: number) =>
  findOrCreateSpeaker(getCurrent(), colorIndex);

function getSegmentLabels() {
  const { entries, speakers } = getCurrent();
  return entries
    .filter(isSegment)
    .map(({ speakerId }) => speakers.find(({ id }) => id === speakerId)?.label);
}

function moveSegment(index: number, colorIndex: number) {
  const target = getSpeaker(colorIndex);
  app.store.dispatch(
    segmentMoved({ sessionId, segmentId: `a-${index}`, target }),
  );
}

function mergeSpeakers(sourceIndex: number, targetIndex: number) {
  app.store.dispatch(
    speakersMerged({
      sessionId,
      sourceId: getSpeaker(sourceIndex).id,
      targetId: getSpeaker(targetIndex).id,
    }),
  );
}

const undoCorrection = () =>
  app.store.dispatch(correctionUndone({ sessionId }));

it('inserts a late entry by its start time', () => {
  recordSession(app, sessionId, { texts: ['One', 'Two'] });

  app.store.dispatch(
    entryAdded({ sessionId, entry: createSegment('late', { startMs: 5 }) }),
  );

  expect(getCurrent().entries.map(({ id }) => id)).toEqual([
    'a-0',
    'late',
    'a-1',
  ]);
});

it.each([
  [['Hello there'], 'Hello there'],
  [['Hi', 'We moved dinner to seven.'], 'We moved dinner to seven.'],
  [
    ['I have a parcel for next door, could you possibly take it?'],
    'I have a parcel for next door, could you…',
  ],
])('titles %j as "%s"', async (texts, expectedTitle) => {
  await saveSession(app, sessionId, { texts });

  expect(getCurrent().session.title).toBe(expectedTitle);
});

it('keeps a chosen speaker when the automatic label arrives later', () => {
  recordSession(app, sessionId, { texts: [] });
  app.store.dispatch(entryAdded({ sessionId, entry: createSegment('a-0') }));
  moveSegment(0, 2);

  app.store.dispatch(
    speakerAssigned({ sessionId, segmentId: 'a-0', speaker: getSpeaker(1) }),
  );

  expect(getSegmentLabels()).toEqual(['Speaker 2']);
});

it('merges every segment of the source and no other', () => {
  recordSession(app, sessionId, { voiceIds: [1, 2, 3, 2] });

  mergeSpeakers(2, 1);

  expect(getSegmentLabels()).toEqual([
    'Speaker 1',
    'Speaker 1',
    'Speaker 3',
    'Speaker 1',
  ]);
});

it('restores the name of a merged speaker on undo', () => {
  recordSession(app, sessionId, { voiceIds: [1, 2] });
  app.store.dispatch(
    speakerRenamed({ sessionId, speakerId: getSpeaker(2).id, label: 'Nurse' }),
  );
  mergeSpeakers(2, 1);

  undoCorrection();

  expect(getSegmentLabels()).toEqual(['Speaker 1', 'Nurse']);
});

it('forms no cycle when a merge is reversed', () => {
  recordSession(app, sessionId, { voiceIds: [1, 2] });
  mergeSpeakers(2, 1);
  moveSegment(1, 2);

  mergeSpeakers(1, 2);

  expect(getCurrent().merges).toEqual({ 1: 2 });
});

it.each([
  [false, [1, 3], ['Speaker 2']],
  [true, [1], ['You', 'Speaker 3']],
  [false, [1, 2, 3, 4, 5], ['Speaker 6']],
  [true, [0, 1, 2, 3, 4, 5], []],
])(
  'with hasVoiceProfile=%s and speakers %j offers %j',
  (hasVoiceProfile, voiceIds, expectedLabels) => {
    recordSession(app, sessionId, { hasVoiceProfile, voiceIds });

    expect(
      createUnusedSpeakers(getCurrent()).map(({ label }) => label),
    ).toEqual(expectedLabels);
  },
);

it('loads an edit that was made just before closing', async () => {
  await saveSession(app, sessionId);
  app.store.dispatch(
    segmentCorrected({ sessionId, segmentId: 'a-0', text: 'Yellow' }),
  );
  app.store.dispatch(transcriptClosed({ sessionId }));

  await app.store.dispatch(loadTranscript(sessionId));

  expect(getCurrent().entries).toMatchObject([{ text: 'Yellow' }]);
});

it('does not find a deleted session', async () => {
  await saveSession(app, sessionId);
  app.store.dispatch(sessionDeleted({ sessionId }));

  expect(await app.store.dispatch(loadTranscript(sessionId))).toBe(false);
});

describe('after any sequence of edits', () => {
  const indexArbitrary = fc.nat(3);
  const editArbitrary = fc.record({
    kind: fc.constantFrom('move', 'merge', 'undo', 'bookmark'),
    first: indexArbitrary,
    second: indexArbitrary,
  });

  function assertAfterEdits(checkTranscript: () => unknown) {
    return fc.assert(
      fc.asyncProperty(fc.array(editArbitrary), async edits => {
        app.store.dispatch(sessionDeleted({ sessionId }));
        await saveSession(app, sessionId, { voiceIds: [1, 2, 3, 1] });
        for (const { kind, first, second } of edits) {
          const applyEdit = {
            move: () => moveSegment(first, second),
            merge: () => mergeSpeakers(first, second),
            undo: undoCorrection,
            bookmark: () =>
              app.store.dispatch(
                bookmarkToggled({ sessionId, segmentId: `a-${first}` }),
              ),
          }[kind];
          applyEdit();
        }
        await app.settlePromises();
        await checkTranscript();
      }),
      { seed: 1, numRuns: 40 },
    );
  }

  it('has exactly the speakers that its segments use', () =>
    assertAfterEdits(() => {
      const labels = getCurrent().speakers.map(({ label }) => label);

      expect(labels.sort()).toEqual([...new Set(getSegmentLabels())].sort());
    }));

  it('equals the stored transcript', () =>
    assertAfterEdits(async () => {
      const { session, speakers, entries } = getCurrent();

      expect(await readTranscript(app.database, sessionId)).toEqual({
        session,
        speakers,
        entries,
      });
    }));

  it('returns to the same labels when a move is undone', () =>
    assertAfterEdits(() => {
      const expectedLabels = getSegmentLabels();
      moveSegment(1, 3);

      undoCorrection();

      expect(getSegmentLabels()).toEqual(expectedLabels);
    }));
});
