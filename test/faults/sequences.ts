import fc from 'fast-check';
import { COMMAND_NAMES, type CommandName } from './commands';

/** Drawn in every sequence, so that faults meet running features. */
const COMMON_COMMANDS: CommandName[] = [
  'startCaptions',
  'speakSentence',
  'speakWord',
];

/** A sequence concentrates on one group. Uniform draws would rarely combine four related commands. */
const COMMAND_GROUPS: CommandName[][] = [
  ['failCapture', 'fillStorage', 'freeStorage', 'deleteNewestSession'],
  ['stopCaptions', 'fillStorage', 'freeStorage', 'killProcess', 'typeReply'],
  [
    'stopCaptions',
    'pauseCaptions',
    'toggleAutoSave',
    'saveSession',
    'discardSession',
  ],
  [
    'stopCaptions',
    'pauseCaptions',
    'speakReply',
    'startFirstVoice',
    'startSecondVoice',
    'killProcess',
  ],
  [
    'stopCaptions',
    'switchLanguage',
    'toggleLastResult',
    'reportRecognizerSilence',
    'reportRecognizerBusy',
    'reportRecognizerFailure',
  ],
  [
    'enableAlerts',
    'disableAlerts',
    'acknowledgeWarning',
    'startInterruption',
    'endInterruption',
    'failCapture',
    'enterBackground',
  ],
  ['enableAlerts', 'toggleBoost', 'revokeMicrophone', 'grantMicrophone'],
  [
    'toggleBoost',
    'toggleBoost',
    'answerDeviceQuestion',
    'connectHeadphones',
    'connectEarbuds',
    'connectCar',
    'stopCaptions',
  ],
  [
    'deleteAllData',
    'enableAlerts',
    'soundFireAlarm',
    'completeCalibration',
    'fillStorage',
    'freeStorage',
  ],
];

/** Already running, or not, when the first step runs. */
const INITIAL_COMMANDS: CommandName[] = [
  'startCaptions',
  'enableAlerts',
  'toggleBoost',
];

const latenciesArbitrary = fc.record({
  audioMs: fc.constantFrom(0, 20, 150),
  recognizerMs: fc.constantFrom(0, 20, 150),
  storageMs: fc.constantFrom(0, 20),
  modelMs: fc.constantFrom(0, 100, 2_000),
});

function createSequenceArbitrary(commandGroup: CommandName[]) {
  const stepArbitrary = fc.record({
    command: fc.oneof(
      { arbitrary: fc.constantFrom(...COMMON_COMMANDS), weight: 3 },
      { arbitrary: fc.constantFrom(...commandGroup), weight: 4 },
      { arbitrary: fc.constantFrom(...COMMAND_NAMES), weight: 2 },
    ),
    // Null runs the next command in the same task. The short delays end inside native calls.
    delayMs: fc.constantFrom(null, 0, 10, 30, 100, 300, 500, 1_000, 2_000),
    shouldSettle: fc.nat(29).map(value => value === 15),
  });
  return fc.record({
    latencies: latenciesArbitrary,
    initialCommands: fc.subarray(INITIAL_COMMANDS),
    steps: fc.array(stepArbitrary, { maxLength: 50, size: 'max' }),
  });
}

export const sequenceArbitrary = fc.oneof(
  ...COMMAND_GROUPS.map(createSequenceArbitrary),
);
