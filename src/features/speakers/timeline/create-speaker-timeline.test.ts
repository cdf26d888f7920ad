import fc from 'fast-check';
import { USER_VOICE } from '../../../../dev/fakes/fake-speaker-embedder';
import { createRoom } from '../../../../test/helpers/timeline-harness';
import { MAX_SPEAKER_COUNT, USER_VOICE_ID } from './speaker-timeline';

const NO_CORRECTIONS = {
  joinedVoiceIds: [],
  confirmedVoiceIds: [],
  manualSpeakerCount: 0,
};

describe('labels', () => {
  it('separates turns that follow without a pause', () => {
    const { room } = createRoom();

    const turns = room.speakInTurn([7, USER_VOICE, 9, 7]);

    expect(room.getLabels(turns)).toEqual([1, USER_VOICE_ID, 2, 1]);
  });

  it('labels no voice as the user without a profile', () => {
    const { room } = createRoom({ hasProfile: false });

    expect(room.getLabels(room.speakInTurn([USER_VOICE, 7]))).toEqual([1, 2]);
  });

  it('labels a known voice within a second of its turn', () => {
    const { room } = createRoom();
    room.speakInTurn([7, 9]);

    const [firstWord] = room.speak(7, 900);

    expect(room.getLabels([[firstWord]])).toEqual([1]);
  });

  it('withholds the label of an unknown voice that is still speaking', () => {
    const { room } = createRoom();
    room.speakInTurn([7]);

    expect(room.getLabels([room.speak(9, 900)])).toEqual([null]);
  });

  it('gives a short remark by an unknown voice to a known one', () => {
    const { room } = createRoom();
    room.speakInTurn([7]);

    const words = room.speak(9, 600);
    room.playSound(null, 1_000);

    expect(room.getLabels([words])).toEqual([1]);
  });

  it('creates a voice from one second of clearly different speech', () => {
    const { room } = createRoom();
    room.speakInTurn([7]);

    const words = room.speak(9, 1_200);
    room.playSound(null, 1_000);

    expect(room.getLabels([words])).toEqual([2]);
  });

  it('creates the first other voice from a short remark', () => {
    const { room } = createRoom();

    const words = room.speak(9, 600);
    room.playSound(null, 1_000);

    expect(room.getLabels([words])).toEqual([1]);
  });

  it('creates no voice from sound without words', () => {
    const { room } = createRoom();
    room.playSound(30, 10_000);
    room.playSound(null, 1_000);

    expect(room.getLabels(room.speakInTurn([7]))).toEqual([1]);
  });

  it('labels words that arrive ten seconds after their audio', () => {
    const { room, timeline } = createRoom();
    room.playSound(7, 3_000);
    room.playSound(null, 10_000);
    const range = { startSampleIndex: 0, endSampleIndex: 48_000 };
    const words = [{ arrivalSampleIndex: 208_000, range }];

    timeline.addWords(words);

    expect(timeline.labelWords(words)).toEqual([1]);
  });

  it('gives no answer for words that are over ten minutes old', () => {
    const { room } = createRoom();
    const turns = room.speakInTurn([7]);

    room.playSound(null, 610_000);

    expect(room.getLabels(turns)).toEqual([null]);
  });
});

describe('the speaker limit', () => {
  it('gives a seventh speaker the label of another, counting the user', () => {
    const { room } = createRoom();

    const labels = room.getLabels(room.speakInTurn([1, 2, 3, 4, 5, 6]));

    expect(new Set(labels)).toEqual(new Set([1, 2, 3, 4, 5]));
  });

  it('frees slots when the user joins voices', () => {
    const { room, timeline } = createRoom({ hasProfile: false });
    room.speakInTurn([1, 2, 3, 4, 5, 6]);

    timeline.setCorrections({
      ...NO_CORRECTIONS,
      joinedVoiceIds: [[1, 2, 3, 4, 5]],
    });

    expect(room.getLabels(room.speakInTurn([7]))).toEqual([7]);
  });

  it('counts a speaker that the user added', () => {
    const { room, timeline } = createRoom();
    timeline.setCorrections({ ...NO_CORRECTIONS, manualSpeakerCount: 1 });

    const labels = room.getLabels(room.speakInTurn([1, 2, 3, 4, 5]));

    expect(new Set(labels)).toEqual(new Set([1, 2, 3, 4]));
  });

  it('holds for any sequence of turns', async () => {
    const turn = fc.tuple(fc.nat(9), fc.integer({ min: 300, max: 3_000 }));

    await fc.assert(
      fc.asyncProperty(fc.array(turn, { maxLength: 12 }), async script => {
        const { room, timeline } = createRoom();
        const turns = script.map(([voice, ms]) => room.speak(voice, ms));
        await timeline.finish();

        const voiceIds = new Set([USER_VOICE_ID, ...room.getLabels(turns)]);
        expect(voiceIds.size).toBeLessThanOrEqual(MAX_SPEAKER_COUNT);
      }),
      { seed: 1, numRuns: 20 },
    );
  });
});

describe('a voice that the user joined with "You"', () => {
  function joinWithUser() {
    const setup = createRoom();
    setup.room.speakInTurn([7, 9]);
    setup.timeline.setCorrections({
      ...NO_CORRECTIONS,
      joinedVoiceIds: [[USER_VOICE_ID, 1]],
    });
    return setup.room;
  }

  it('keeps its own speech', () => {
    const room = joinWithUser();

    expect(room.getLabels(room.speakInTurn([7]))).toEqual([1]);
  });

  it('does not receive the short remark of an unknown voice', () => {
    const room = joinWithUser();
    room.speakInTurn([7]);

    const words = room.speak(11, 600);
    room.playSound(null, 1_000);

    expect(room.getLabels([words])).toEqual([2]);
  });
});

describe('finish', () => {
  it('keeps the identifiers of the voices', async () => {
    const { room, timeline } = createRoom();
    const turns = room.speakInTurn([7, 9, USER_VOICE, 8, 9, 9, 7]);
    const liveLabels = room.getLabels(turns);

    await timeline.finish();

    expect(room.getLabels(turns)).toEqual(liveLabels);
  });

  it('keeps a clearly different voice that spoke for one second', async () => {
    const { room, timeline } = createRoom();
    const turns = [...room.speakInTurn([7]), room.speak(9, 1_200)];

    await timeline.finish();

    expect(room.getLabels(turns)).toEqual([1, 2]);
  });

  it('keeps a voice with little speech that the user has named', async () => {
    const { room, timeline } = createRoom();
    const words = room.speak(7, 600);
    room.playSound(null, 1_000);
    const turns = [words, ...room.speakInTurn([9])];
    timeline.setCorrections({ ...NO_CORRECTIONS, confirmedVoiceIds: [1] });

    await timeline.finish();

    expect(room.getLabels(turns)).toEqual([1, 2]);
  });

  it('waits for a slow model to label the last words', async () => {
    const { room, timeline, embedder, clock } = createRoom();
    embedder.inferenceMs = 1_500;
    const words = room.speak(7, 3_000);

    await Promise.all([timeline.finish(), clock.advanceMsAsync(1_500)]);

    expect(room.getLabels([words])).toEqual([1]);
  });

  it('resolves after 5 s if the model never answers', async () => {
    const { room, timeline, embedder, clock } = createRoom();
    embedder.inferenceMs = Infinity;
    room.speak(7, 3_000);

    const finish = timeline.finish();
    await clock.advanceMsAsync(5_000);

    await expect(finish).resolves.toBeUndefined();
  });
});

it("keeps a voice's sample after its blocks have expired", () => {
  const { room, timeline } = createRoom();
  room.speakInTurn([7]);

  room.playSound(null, 610_000);

  expect(timeline.getVoiceSample([1]).blockCount).toBe(30);
});
