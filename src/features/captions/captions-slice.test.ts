import fc from 'fast-check';
import {
  captionsPaused,
  captionsReducer,
  captionsStopped,
  partialChanged,
  recognitionStarted,
  sessionOpened,
  speechProblemChanged,
  startFailed,
  startRequested,
  stopRequested,
} from './captions-slice';

const OPEN = sessionOpened({ sessionId: 'session', originMs: 0 });
const PARTIAL = partialChanged({ text: 'Hello', runs: [] });
const LISTENING = [startRequested(), OPEN, recognitionStarted()];
const PAUSED = [...LISTENING, stopRequested(), captionsPaused('user')];

function reduceActions(actions) {
  return actions.reduce(
    captionsReducer,
    captionsReducer(undefined, { type: 'init' }),
  );
}

it.each([
  ['listening without a start', [], recognitionStarted()],
  ['a stop while idle', [], stopRequested()],
  ['a partial while idle', [], PARTIAL],
  ['a second start', LISTENING, startRequested()],
  [
    'a second session',
    LISTENING,
    sessionOpened({ sessionId: 'other', originMs: 1 }),
  ],
  [
    'a failed start while listening',
    LISTENING,
    startFailed('recognizerFailed'),
  ],
  ['a pause that was not requested', LISTENING, captionsPaused('user')],
  ['a stop that was not requested', LISTENING, captionsStopped(null)],
  ['a partial while paused', PAUSED, PARTIAL],
  ['a speech problem while paused', PAUSED, speechProblemChanged('noWords')],
])('rejects %s', (_name, earlierActions, action) => {
  const state = reduceActions(earlierActions);

  expect(captionsReducer(state, action)).toBe(state);
});

it('keeps the session consistent with the status after any actions', () => {
  const actionArbitrary = fc.constantFrom(
    ...PAUSED,
    startFailed(null),
    captionsStopped(null),
    speechProblemChanged('tooNoisy'),
    PARTIAL,
  );
  fc.assert(
    fc.property(
      fc.array(actionArbitrary, { maxLength: 60, size: 'max' }),
      actions => {
        const { status, isSessionOpen, partialText, speechProblem } =
          reduceActions(actions);

        expect(status !== 'idle' || !isSessionOpen).toBe(true);
        expect(status !== 'listening' || isSessionOpen).toBe(true);
        expect(status === 'listening' || speechProblem === null).toBe(true);
        expect(
          ['listening', 'stopping'].includes(status) || partialText === '',
        ).toBe(true);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
