import fc from 'fast-check';
import {
  createSegment,
  getTranscript,
  recordSession,
  saveSession,
} from '../../../test/helpers/saved-sessions';
import { launchTestApp, type TestApp } from '../../../test/launch-test-app';
import { voiceIdentified } from '../speakers/people/people-slice';
import { readTranscript } from './transcript-repository';
import { isSegment } from './entries';
import {
  createUnusedSpeakers,
  listSpeakersWithSegments,
  resolveVoiceSpeaker,
} from './speakers';
import { loadTranscript } from './transcript-thunks';
import {
  bookmarkToggled,
  correctionUndone,
  entryAdded,
  segmentCorrected,
  segmentMoved,
  sessionDeleted,
  selectVoiceCorrections,
  sessionRenamed,
  noteChanged,
  recognizedSegmentsChanged,
  wordReplaced,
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
const getSpeaker = (voiceId: number) =>
  resolveVoiceSpeaker(getCurrent(), voiceId);

function getSegmentLabels() {
  const { entries, speakers } = getCurrent();
  return entries
    .filter(isSegment)
    .map(({ speakerId }) => speakers.find(({ id }) => id === speakerId)?.label);
}

function moveSegment(index: number, voiceId: number) {
  const target = getSpeaker(voiceId);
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

/** Segment N starts at minute N, as in `recordSession`. */
function reviseSegment(index: number, text: string, voiceId: number | null) {
  const startMs = index * 60_000;
  const segment = { id: `a-${index}`, text, startMs, endMs: startMs, voiceId };
  app.store.dispatch(
    recognizedSegmentsChanged({ sessionId, segments: [segment] }),
  );
}

function removeSegment(segmentId: string) {
  app.store.dispatch(
    recognizedSegmentsChanged({
      sessionId,
      segments: [],
      removedSegmentIds: [segmentId],
    }),
  );
}

function correctSegment(segmentId: string, text: string) {
  app.store.dispatch(segmentCorrected({ sessionId, segmentId, text }));
}

function renameSpeaker(speakerId: string, label: string) {
  app.store.dispatch(speakerRenamed({ sessionId, speakerId, label }));
}

const getTexts = () =>
  getCurrent()
    .entries.filter(isSegment)
    .map(({ text }) => text);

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

it('updates an automatic title after a correction', async () => {
  await saveSession(app, sessionId, { texts: ['Take fifty'] });

  correctSegment('a-0', 'Take fifteen');

  expect(getCurrent().session.title).toBe('Take fifteen');
});

it('keeps a chosen title after a correction', async () => {
  await saveSession(app, sessionId, { texts: ['Take fifty'] });
  app.store.dispatch(sessionRenamed({ sessionId, title: 'Take fifty' }));

  correctSegment('a-0', 'Take fifteen');

  expect(getCurrent().session.title).toBe('Take fifty');
});

describe('a revision', () => {
  beforeEach(() => recordSession(app, sessionId, { texts: ['Take 15'] }));

  it('replaces the text', () => {
    reviseSegment(0, 'Take 50', null);

    expect(getTexts()).toEqual(['Take 50']);
  });

  it('refines the speaker', () => {
    reviseSegment(0, 'Take 15', 2);

    expect(getSegmentLabels()).toEqual(['Speaker 2']);
  });

  it('keeps a corrected text', () => {
    correctSegment('a-0', 'Take 5');

    reviseSegment(0, 'Take 50', 1);

    expect(getTexts()).toEqual(['Take 5']);
  });

  it('keeps a chosen speaker', () => {
    moveSegment(0, 2);

    reviseSegment(0, 'Take 50', 1);

    expect(getSegmentLabels()).toEqual(['Speaker 2']);
  });

  it('keeps a bookmark and its note', () => {
    app.store.dispatch(
      noteChanged({ sessionId, segmentId: 'a-0', note: 'Dose' }),
    );

    reviseSegment(0, 'Take 50', 1);

    expect(getCurrent().entries).toMatchObject([
      { isBookmarked: true, note: 'Dose' },
    ]);
  });

  it('removes a retracted segment', () => {
    removeSegment('a-0');

    expect(getTexts()).toEqual([]);
  });

  it('does not remove a bookmarked segment', () => {
    app.store.dispatch(bookmarkToggled({ sessionId, segmentId: 'a-0' }));

    removeSegment('a-0');

    expect(getTexts()).toEqual(['Take 15']);
  });
});

it('replaces a whole word in every spoken segment', () => {
  recordSession(app, sessionId, { texts: ['Ask Shivon.', 'shivon, Shivonne'] });

  app.store.dispatch(
    wordReplaced({ sessionId, word: 'Shivon', replacement: 'Siobhán' }),
  );

  expect(getTexts()).toEqual(['Ask Siobhán.', 'Siobhán, Shivonne']);
});

it('does not give a new voice to a speaker that the user added', () => {
  recordSession(app, sessionId, { voiceIds: [1, 1] });
  const [target] = createUnusedSpeakers(getCurrent());
  app.store.dispatch(segmentMoved({ sessionId, segmentId: 'a-1', target }));
  renameSpeaker(target.id, 'Carl');

  reviseSegment(2, 'Hello', 2);

  expect(getSegmentLabels()).toEqual(['Speaker 1', 'Carl', 'Speaker 3']);
});

it('gives a new voice a number that a join has freed', () => {
  recordSession(app, sessionId, { voiceIds: [1, 2, 3, 4, 5, 6] });
  [3, 4, 5, 6].forEach(voiceId => mergeSpeakers(voiceId, 2));

  reviseSegment(6, 'Hello', 7);

  expect(getSegmentLabels().at(-1)).toBe('Speaker 3');
});

it('keeps the name of a speaker whose only segment was moved', () => {
  recordSession(app, sessionId, { voiceIds: [1, 2] });
  renameSpeaker(getSpeaker(2).id, 'Ben');
  moveSegment(1, 1);
  reviseSegment(2, 'Hello', 2);

  undoCorrection();

  expect(getSegmentLabels()).toEqual(['Speaker 1', 'Ben', 'Ben']);
});

it('separates on undo what a merged voice has said since the merge', () => {
  recordSession(app, sessionId, { voiceIds: [1, 2] });
  mergeSpeakers(2, 1);
  reviseSegment(2, 'Hello', 2);

  undoCorrection();

  expect(getSegmentLabels()).toEqual(['Speaker 1', 'Speaker 2', 'Speaker 2']);
});

describe('linking a voice to a remembered person', () => {
  const linkAction = voiceIdentified({
    sessionId,
    voiceId: 1,
    personId: 'person',
    name: 'Anna',
  });
  beforeEach(() => recordSession(app, sessionId));

  it('names the speaker', () => {
    app.store.dispatch(linkAction);

    expect(getSegmentLabels()).toEqual(['Anna']);
  });

  it('keeps a name that the user chose', () => {
    renameSpeaker(getSpeaker(1).id, 'Ben');

    app.store.dispatch(linkAction);

    expect(getSegmentLabels()).toEqual(['Ben']);
  });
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

it('reports merged voices to the speaker timeline', () => {
  recordSession(app, sessionId, { voiceIds: [1, 2, 3] });

  mergeSpeakers(2, 1);

  expect(
    selectVoiceCorrections(app.store.getState(), sessionId).joinedVoiceIds,
  ).toEqual([[1, 2]]);
});

it.each([
  [false, [1, 3], ['Speaker 3']],
  [true, [1], ['You', 'Speaker 3']],
  [false, [1, 2, 3, 4, 5], ['Speaker 6']],
  [true, [0, 1, 2, 3, 4, 5], []],
])(
  'with hasVoiceProfile=%s and voices %j offers %j',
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
    kind: fc.constantFrom(
      'move',
      'merge',
      'undo',
      'bookmark',
      'revise',
      'remove',
    ),
    first: indexArbitrary,
    second: indexArbitrary,
  });

  function assertAfterEdits(checkTranscript: () => unknown) {
    return fc.assert(
      fc.asyncProperty(fc.array(editArbitrary), async edits => {
        app.store.dispatch(sessionDeleted({ sessionId }));
        await saveSession(app, sessionId, {
          voiceIds: [1, 2, 3, 1],
          hasVoiceProfile: true,
        });
        for (const { kind, first, second } of edits) {
          const applyEdit = {
            move: () => moveSegment(first, second),
            merge: () => mergeSpeakers(first, second),
            undo: undoCorrection,
            revise: () => reviseSegment(first, `Text ${second}`, second),
            remove: () => removeSegment(`a-${first}`),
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

  it('has a distinct speaker for the label of each segment', () =>
    assertAfterEdits(() => {
      const labels = listSpeakersWithSegments(getCurrent()).map(
        ({ label }) => label,
      );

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
      reviseSegment(1, 'Hello', 2);
      const expectedLabels = getSegmentLabels();
      moveSegment(1, 3);

      undoCorrection();

      expect(getSegmentLabels()).toEqual(expectedLabels);
    }));
});
