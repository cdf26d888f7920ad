import { FAKE_ROUTES } from '../../dev/fakes/fake-boost-output';
import { WARNING_NOTIFICATION_ID } from '../../src/features/alerts/notifications';
import { isCalibrationBusy } from '../../src/features/speakers/calibration/calibration-slice';
import { DIAGNOSTICS_KEY } from '../../src/services/diagnostics/diagnostics-log';
import type { AppProcess } from './app-process';
import { CAR_ROUTE } from './commands';
import type { SimulatedPhone } from './simulated-phone';
import { readTableNames } from './expected-words';

/** Each returns whether it holds. `storedWords` are the words in the database. */
export type Invariants = Record<
  string,
  (phone: SimulatedPhone, storedWords: string[]) => boolean
>;

/** As `FakeKeyValueStore` names it. */
const DIAGNOSTICS_ITEM_KEY = `settings:${DIAGNOSTICS_KEY}`;

/** The app treats a capture as stalled after this time without a chunk. */
const MAX_CHUNK_AGE_MS = 3_000;

function isAudioArriving({ clock, lastChunkMs }: AppProcess): boolean {
  return clock.getMonotonicMs() - lastChunkMs <= MAX_CHUNK_AGE_MS;
}

function isMicrophoneNeeded({ store }: AppProcess): boolean {
  const { captions, boost, calibration, preferences, permissions } =
    store.getState();
  return (
    captions.status === 'listening' ||
    boost.status === 'on' ||
    isCalibrationBusy(calibration.status) ||
    (preferences.alertsEnabled && permissions.microphone === 'granted')
  );
}

/** These hold after every command, whatever is still in progress. */
export const CONTINUOUS_INVARIANTS: Invariants = {
  'no stored segment is lost': ({ expectedWords }, storedWords) =>
    expectedWords.getWords('stored').every(word => storedWords.includes(word)),

  'no segment is duplicated': (_phone, storedWords) =>
    new Set(storedWords).size === storedWords.length,

  'at most one capture is starting or stopping': ({ app }) =>
    app.pendingCalls.filter(name => name.endsWith('Capture')).length <= 1,

  'at most one recognition task runs': ({ app }) =>
    app.platformRecognizer.activeTaskIds.size <= 1,

  'boost is never on without headphones': ({ app: { store, boostOutput } }) =>
    ![FAKE_ROUTES.speaker, CAR_ROUTE].includes(boostOutput.route) ||
    (!boostOutput.isGateOpen && store.getState().boost.status !== 'on'),

  'the diagnostics hold no word': ({ storage }) =>
    !/word\d/.test(storage.items[DIAGNOSTICS_ITEM_KEY] ?? ''),

  'only new diagnostics are written after Delete all data': ({
    deletionStatus,
    storage: { connection, items },
  }) =>
    deletionStatus !== 'finished' ||
    (Object.keys(items).every(key => key === DIAGNOSTICS_ITEM_KEY) &&
      readTableNames(connection).every(
        name => connection.selectValue(`SELECT count(*) FROM ${name}`) === 0,
      )),
};

/** These hold once no command has run for longer than every retry interval. */
export const SETTLED_INVARIANTS: Invariants = {
  'every command completes': ({ app }) =>
    !app.isBusy() && app.store.getState().app.launchStatus === 'ready',

  'every final result is stored once storage works': ({ app, expectedWords }) =>
    app.database.isFull || expectedWords.getWords('final').length === 0,

  'a partial result becomes final when captions end': ({
    app,
    expectedWords,
  }) =>
    app.store.getState().captions.status === 'listening' ||
    expectedWords.getWords('recognized').length === 0,

  'deleted text stays deleted': ({ expectedWords }, storedWords) =>
    expectedWords
      .getWords('deleted')
      .every(word => !storedWords.includes(word)),

  'a failing write is reported, and only a failing one': ({
    app,
    expectedWords,
  }) =>
    app.store.getState().app.hasWriteFailed
      ? app.database.isFull
      : expectedWords.getWords('final').length === 0,

  'the microphone is released when nothing uses it': ({ app }) =>
    isMicrophoneNeeded(app) ||
    (!app.audioCapture.isCapturing && app.microphone.getStatus() === 'stopped'),

  'captions that are listening have audio and a recognition task': ({ app }) =>
    app.store.getState().captions.status === 'listening'
      ? isAudioArriving(app) && app.platformRecognizer.hasActiveTask()
      : !app.platformRecognizer.hasActiveTask(),

  'captions that are not idle have an open session': ({ app }) => {
    const { status, isSessionOpen } = app.store.getState().captions;
    return isSessionOpen === (status !== 'idle');
  },

  'boost plays exactly while it is on': ({ app: { store, boostOutput } }) =>
    store.getState().boost.status === (boostOutput.isGateOpen ? 'on' : 'off'),

  'alerts that are on are listening or have warned the user': ({ app }) => {
    const { preferences, alerts } = app.store.getState();
    return (
      !preferences.alertsEnabled ||
      (isAudioArriving(app) && app.soundClassifier.isRunning) ||
      app.notifier.displayed.has(WARNING_NOTIFICATION_ID) ||
      alerts.monitoring.acknowledgedProblem !== null
    );
  },

  'a notification awaits the death of the process while alerts are on': ({
    app: { store, notifier },
  }) =>
    store.getState().preferences.alertsEnabled === notifier.schedules.size > 0,
};
