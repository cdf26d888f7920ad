import fc from 'fast-check';
import { EMBEDDING_LENGTH } from '../../audio/embedding/speaker-embedder';
import {
  describeSpeaker,
  MAX_SPEAKER_COUNT,
  SpeakerTracker,
} from './speaker-assignment';

const LONG_DURATION_MS = 3_000;
const SHORT_DURATION_MS = 400;

/** Voices with different ids are orthogonal. */
function createVoice(voiceId) {
  return Array.from({ length: EMBEDDING_LENGTH }, (_, index) =>
    index === voiceId ? 1 : 0,
  );
}

/** A unit vector at `similarity` to voice `voiceId`, and orthogonal to the other voices. */
function createSimilarVoice(voiceId, similarity) {
  const embedding = createVoice(voiceId).map(value => value * similarity);
  embedding[EMBEDDING_LENGTH - 1] = Math.sqrt(1 - similarity ** 2);
  return embedding;
}

function assignVoices(tracker, voiceIds, durationMs = LONG_DURATION_MS) {
  return voiceIds.map(voiceId =>
    tracker.assignSpeaker(createVoice(voiceId), durationMs),
  );
}

/** The profile is voice 0, and each of `voiceIds` has spoken once. */
function createTracker(voiceIds = []) {
  const tracker = new SpeakerTracker(createVoice(0));
  assignVoices(tracker, voiceIds);
  return tracker;
}

describe('SpeakerTracker', () => {
  it.each([
    [0.75, 0],
    [0.749, 1],
  ])(
    'maps similarity %d to the profile to color index %d',
    (similarity, expected) => {
      const tracker = createTracker([0]);

      expect(
        tracker.assignSpeaker(
          createSimilarVoice(0, similarity),
          LONG_DURATION_MS,
        ),
      ).toBe(expected);
    },
  );

  it.each([
    [0.7, 1],
    [0.699, 2],
  ])(
    'maps similarity %d to speaker 1 to color index %d',
    (similarity, expected) => {
      const tracker = createTracker([1]);

      expect(
        tracker.assignSpeaker(
          createSimilarVoice(1, similarity),
          LONG_DURATION_MS,
        ),
      ).toBe(expected);
    },
  );

  it('prefers a matching profile to a closer session speaker', () => {
    const tracker = createTracker();
    tracker.assignSpeaker(createSimilarVoice(0, 0.74), LONG_DURATION_MS);

    expect(
      tracker.assignSpeaker(createSimilarVoice(0, 0.76), LONG_DURATION_MS),
    ).toBe(0);
  });

  it('numbers other speakers in order of appearance', () => {
    expect(assignVoices(createTracker(), [7, 3, 0, 7, 5])).toEqual([
      1, 2, 0, 1, 3,
    ]);
  });

  it('compares a speaker by the running mean of their embeddings', () => {
    const tracker = createTracker([1]);
    tracker.assignSpeaker(createSimilarVoice(1, 0.8), LONG_DURATION_MS);

    expect(
      tracker.assignSpeaker(createSimilarVoice(1, 0.5), LONG_DURATION_MS),
    ).toBe(1);
  });

  it('uses the closest speaker once there are six, counting the user', () => {
    const tracker = createTracker([1, 2, 3, 4, 5]);

    expect(
      tracker.assignSpeaker(createSimilarVoice(4, 0.3), LONG_DURATION_MS),
    ).toBe(4);
  });

  it('requires the profile threshold for the user at the speaker limit too', () => {
    const tracker = createTracker([0, 1, 2, 3, 4, 5]);

    expect(
      tracker.assignSpeaker(createSimilarVoice(0, 0.7), LONG_DURATION_MS),
    ).not.toBe(0);
  });

  it('gives color index 0 to the sixth speaker without a profile', () => {
    expect(assignVoices(new SpeakerTracker(null), [1, 2, 3, 4, 5, 6])).toEqual([
      1, 2, 3, 4, 5, 0,
    ]);
  });
});

describe('SpeakerTracker with segments under 1 s', () => {
  it('keeps three speakers after ten 400 ms outliers', () => {
    const tracker = createTracker([0, 1, 2]);
    const outlierIds = Array.from({ length: 10 }, (_, index) => 10 + index);

    assignVoices(tracker, outlierIds, SHORT_DURATION_MS);

    expect(assignVoices(tracker, [0, 1, 2, 3])).toEqual([0, 1, 2, 3]);
  });

  it('recognizes the user', () => {
    expect(assignVoices(createTracker([1]), [0], SHORT_DURATION_MS)).toEqual([
      0,
    ]);
  });

  it('assigns an unmatched segment to the closest other speaker', () => {
    const tracker = createTracker([1, 2]);

    expect(tracker.assignSpeaker(createSimilarVoice(2, 0.3), 999)).toBe(2);
  });

  it('creates a speaker for an unmatched segment of exactly 1 s', () => {
    expect(assignVoices(createTracker([1]), [2], 1_000)).toEqual([2]);
  });

  it('creates a speaker when only the user has spoken', () => {
    expect(assignVoices(createTracker([0]), [9], SHORT_DURATION_MS)).toEqual([
      1,
    ]);
  });

  it('leaves the mean unchanged by unmatched segments', () => {
    const tracker = createTracker([1]);

    assignVoices(tracker, [9, 9, 9], SHORT_DURATION_MS);

    expect(assignVoices(tracker, [9])).toEqual([2]);
  });
});

describe('SpeakerTracker merges', () => {
  it('assigns later segments of a merged speaker to the target', () => {
    const tracker = createTracker([1, 2]);

    tracker.setMerges({ 2: 1 });

    expect(assignVoices(tracker, [1, 2])).toEqual([1, 1]);
  });

  it('resolves a chain of merges', () => {
    const tracker = createTracker([1, 2, 3]);

    tracker.setMerges({ 3: 2, 2: 1, 1: 0 });

    expect(assignVoices(tracker, [3])).toEqual([0]);
  });

  it('separates the speakers again when a merge is undone', () => {
    const tracker = createTracker([1, 2]);
    tracker.setMerges({ 2: 1 });
    assignVoices(tracker, [2, 2, 2]);

    tracker.setMerges({});

    expect(assignVoices(tracker, [1, 2])).toEqual([1, 2]);
  });

  it('keeps a short unmatched segment from a speaker merged into the user', () => {
    const tracker = createTracker([1, 2]);
    tracker.setMerges({ 1: 0 });

    expect(
      tracker.assignSpeaker(createSimilarVoice(1, 0.5), SHORT_DURATION_MS),
    ).toBe(2);
  });
});

describe('SpeakerTracker properties', () => {
  const embedding = fc.array(fc.integer({ min: -9, max: 9 }), {
    minLength: 8,
    maxLength: 8,
  });
  const segments = fc.array(fc.tuple(embedding, fc.nat(3_000)), {
    maxLength: 40,
    size: 'max',
  });
  const colorIndex = fc.nat(MAX_SPEAKER_COUNT - 1);
  const merges = fc.dictionary(colorIndex.map(String), colorIndex);

  it('returns a valid color index for any segments and merges', () => {
    fc.assert(
      fc.property(
        fc.option(embedding),
        segments,
        merges,
        (profile, inputs, mergeMap) => {
          const tracker = new SpeakerTracker(profile);
          tracker.setMerges(mergeMap);

          for (const input of inputs) {
            expect([0, 1, 2, 3, 4, 5]).toContain(
              tracker.assignSpeaker(...input),
            );
          }
        },
      ),
      { seed: 1 },
    );
  });

  it('introduces speakers 1, 2, 3 and so on without a profile', () => {
    fc.assert(
      fc.property(segments, inputs => {
        const tracker = new SpeakerTracker(null);

        const numbers = new Set(
          inputs.map(
            input =>
              describeSpeaker(tracker.assignSpeaker(...input), false).number,
          ),
        );

        expect([...numbers]).toEqual([1, 2, 3, 4, 5, 6].slice(0, numbers.size));
      }),
      { seed: 1 },
    );
  });
});

describe('describeSpeaker', () => {
  it.each([
    [0, true, { isUser: true, number: 1 }],
    [1, true, { isUser: false, number: 2 }],
    [1, false, { isUser: false, number: 1 }],
    [0, false, { isUser: false, number: 6 }],
  ])(
    'maps color index %d with hasProfile %s to %j',
    (colorIndex, hasProfile, expected) => {
      expect(describeSpeaker(colorIndex, hasProfile)).toEqual(expected);
    },
  );
});
