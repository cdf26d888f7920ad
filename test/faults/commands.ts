import { FAKE_ROUTES } from '../../dev/fakes/fake-boost-output';
import { createVoiceEmbedding } from '../../dev/fakes/fake-speaker-embedder';
import { acknowledgeAlert } from '../../src/features/alerts/alert-delivery';
import {
  disableAlerts,
  enableAlerts,
} from '../../src/features/alerts/alert-thunks';
import { warningAcknowledged } from '../../src/features/alerts/monitoring-slice';
import { confirmationDeclined } from '../../src/features/boost/boost-slice';
import {
  confirmDeviceAndStart,
  toggleBoost,
} from '../../src/features/boost/boost-thunks';
import {
  calibrationClosed,
  calibrationOpened,
} from '../../src/features/speakers/calibration/calibration-slice';
import {
  acceptSentence,
  requestRecording,
} from '../../src/features/speakers/calibration/calibration-thunks';
import {
  pauseCaptions,
  startCaptions,
  stopCaptions,
} from '../../src/features/captions/caption-thunks';
import { addTypedReply } from '../../src/features/captions/live-entries';
import { speakReply } from '../../src/features/captions/replies/speak-reply';
import { saveUndecidedSession } from '../../src/features/captions/session-lifecycle';
import { deleteSavedSession } from '../../src/features/transcripts/history/history-thunks';
import { chooseLanguage } from '../../src/features/captions/languages/language-thunks';
import { preferencesChanged } from '../../src/features/preferences/preferences-slice';
import { CALIBRATION_SAMPLE_COUNT } from '../../src/features/speakers/calibration/calibration-rules';
import { sessionDeleted } from '../../src/features/transcripts/transcripts-slice';
import type { SimulatedPhone } from './simulated-phone';

type Commands = Record<string, (phone: SimulatedPhone) => void>;

/** The user never confirms it, although its route kind is that of earbuds. */
export const CAR_ROUTE = {
  ...FAKE_ROUTES.bluetoothA2dp,
  deviceId: 'bluetoothA2dp:Car',
  name: 'Car',
};

const RECOGNIZER_ERRORS = {
  android: {
    silence: ['android', 6],
    busy: ['android', 8],
    failure: ['android', 5],
    languageUnavailable: ['android', 13],
  },
  ios: {
    silence: ['kAFAssistantErrorDomain', 1110],
    busy: ['kAFAssistantErrorDomain', 1100],
    failure: ['kAFAssistantErrorDomain', 1101],
    languageUnavailable: ['kLSRErrorDomain', 102],
  },
} as const;

function failRecognizer(name: keyof typeof RECOGNIZER_ERRORS.ios) {
  return ({ app, platform }: SimulatedPhone) => {
    const [domain, code] = RECOGNIZER_ERRORS[platform][name];
    app.platformRecognizer.failTask(domain, code);
  };
}

function speakWord({
  app,
  expectedWords,
  deletionStatus,
}: SimulatedPhone): void {
  if (app.platformRecognizer.hasActiveTask()) {
    const status = deletionStatus === 'pending' ? 'deleted' : 'recognized';
    app.platformRecognizer.appendWord(expectedWords.createWord(status));
  }
}

function setForeground(phone: SimulatedPhone, isForeground: boolean) {
  if (phone.app.appLifecycle.isForeground() !== isForeground) {
    phone.app.appLifecycle.setForeground(isForeground);
    phone.updateCaptureAccess();
  }
}

/** The app is in the background while the user is in the system settings. */
function setMicrophonePermission(phone: SimulatedPhone, status) {
  setForeground(phone, false);
  phone.app.permissions.statuses.microphone = status;
}

/** What a person can do in the app. Each requires the foreground. */
const USER_COMMANDS = {
  startCaptions: ({ app }) => app.startAction(startCaptions()),
  stopCaptions: ({ app }) => app.startAction(stopCaptions()),
  pauseCaptions: ({ app }) => app.startAction(pauseCaptions()),
  speakReply: ({ app }) =>
    app.startAction(speakReply({ text: 'Thank you', languageTag: 'en-US' })),
  typeReply: ({ app, expectedWords }) => {
    if (app.store.getState().captions.isSessionOpen) {
      app.startAction(addTypedReply(expectedWords.createWord('final')));
    }
  },
  switchLanguage: ({ app }) => {
    const { language } = app.store.getState().preferences;
    app.startAction(chooseLanguage(language === 'es-ES' ? 'en-US' : 'es-ES'));
  },
  toggleAutoSave: ({ app }) => {
    const { autoSave } = app.store.getState().preferences;
    app.startAction(preferencesChanged({ autoSave: !autoSave }));
  },
  saveSession: ({ app }) => {
    const [sessionId] = app.store.getState().captions.undecidedSessionIds;
    if (sessionId !== undefined) {
      app.startAction(saveUndecidedSession(sessionId));
    }
  },
  discardSession: ({ app, expectedWords }) => {
    const [sessionId] = app.store.getState().captions.undecidedSessionIds;
    if (sessionId !== undefined) {
      expectedWords.markSessionDeleted(sessionId);
      app.startAction(sessionDeleted({ sessionId }));
    }
  },
  /** History lists what the database holds as saved, which can be the live session. */
  deleteNewestSession: phone => {
    const sessionId = phone.storage.connection.selectValue(
      "SELECT id FROM sessions WHERE status = 'saved' ORDER BY rowid DESC",
    );
    if (typeof sessionId === 'string') {
      phone.expectedWords.markSessionDeleted(sessionId);
      phone.app.startAction(deleteSavedSession(sessionId));
    }
  },

  enableAlerts: ({ app }) => app.startAction(enableAlerts()),
  disableAlerts: ({ app }) => app.startAction(disableAlerts()),
  acknowledgeWarning: ({ app }) => app.startAction(warningAcknowledged()),
  acknowledgeAlarm: ({ app }) => {
    const [alarm] = app.store.getState().alerts.active.alarms;
    if (alarm !== undefined) {
      app.startAction(acknowledgeAlert(alarm));
    }
  },

  toggleBoost: ({ app }) => app.startAction(toggleBoost()),
  answerDeviceQuestion: ({ app }) =>
    app.startAction(
      app.boostOutput.route === CAR_ROUTE
        ? confirmationDeclined()
        : confirmDeviceAndStart(),
    ),

  recordCalibrationSentence: phone => {
    phone.app.startAction(calibrationOpened());
    phone.app.startAction(requestRecording());
  },
  completeCalibration: phone => {
    phone.app.startAction(calibrationOpened());
    for (let index = 0; index < CALIBRATION_SAMPLE_COUNT; index += 1) {
      phone.app.startAction(acceptSentence(createVoiceEmbedding(0)));
    }
  },
  closeCalibration: ({ app }) => app.startAction(calibrationClosed()),

  deleteAllData: phone => phone.startDeletion(),
} satisfies Commands;

/** What the room, the platform and the hardware can do at any time. */
const SYSTEM_COMMANDS = {
  speakWord,
  speakSentence: phone => {
    speakWord(phone);
    phone.app.platformRecognizer.endUtterance();
  },
  startFirstVoice: ({ app }) => app.speakerEmbedder.setVoice(1),
  startSecondVoice: ({ app }) => app.speakerEmbedder.setVoice(2),
  reportRecognizerSilence: failRecognizer('silence'),
  reportRecognizerBusy: failRecognizer('busy'),
  reportRecognizerFailure: failRecognizer('failure'),
  reportLanguageUnavailable: failRecognizer('languageUnavailable'),
  toggleLastResult: ({ app: { platformRecognizer } }) => {
    platformRecognizer.shouldAnswerFinish =
      !platformRecognizer.shouldAnswerFinish;
  },

  ringDoorbell: ({ app }) =>
    app.soundClassifier.emitDetection({ type: 'doorbell', confidence: 0.9 }),
  soundFireAlarm: ({ app }) =>
    app.soundClassifier.emitDetection({ type: 'fire_alarm', confidence: 0.9 }),

  deliverSpeechAudio: ({ app }) => app.audioCapture.setInput('speech'),
  deliverQuietAudio: ({ app }) => app.audioCapture.setInput('quietRoom'),
  deliverZeros: ({ app }) => app.audioCapture.setInput('zeros'),
  stallCapture: ({ app }) => app.audioCapture.setInput('none'),
  failCapture: ({ app }) => app.audioCapture.failCapture(),
  startInterruption: ({ app }) => app.audioCapture.interruptCapture(),
  endInterruption: ({ app }) => app.audioCapture.endInterruption(),
  endInterruptionSilently: ({ app }) =>
    app.audioCapture.endInterruption({ shouldEmitEvent: false }),

  enterBackground: phone => setForeground(phone, false),
  enterForeground: phone => setForeground(phone, true),
  revokeMicrophone: phone => {
    setMicrophonePermission(phone, 'blocked');
    phone.app.audioCapture.failCapture();
  },
  grantMicrophone: phone => setMicrophonePermission(phone, 'granted'),

  connectHeadphones: ({ app }) =>
    app.boostOutput.changeRoute(FAKE_ROUTES.wiredHeadphones),
  connectEarbuds: ({ app }) =>
    app.boostOutput.changeRoute(FAKE_ROUTES.bluetoothA2dp),
  connectCar: ({ app }) => app.boostOutput.changeRoute(CAR_ROUTE),
  disconnectDevice: ({ app }) =>
    app.boostOutput.changeRoute(FAKE_ROUTES.speaker),

  fillStorage: phone => phone.setStorageFull(true),
  freeStorage: phone => phone.setStorageFull(false),
  killProcess: phone => phone.restartProcess(),
} satisfies Commands;

export type CommandName =
  | keyof typeof USER_COMMANDS
  | keyof typeof SYSTEM_COMMANDS;

export const COMMAND_NAMES = Object.keys({
  ...USER_COMMANDS,
  ...SYSTEM_COMMANDS,
}) as CommandName[];

/** During onboarding, any command of the user finishes it instead. */
export function runCommand(phone: SimulatedPhone, name: CommandName): void {
  if (name in SYSTEM_COMMANDS) {
    SYSTEM_COMMANDS[name](phone);
  } else if (phone.acceptsUserInput()) {
    setForeground(phone, true);
    if (phone.app.store.getState().preferences.onboardingDone) {
      USER_COMMANDS[name](phone);
    } else {
      phone.deletionStatus = 'none';
      phone.app.startAction(preferencesChanged({ onboardingDone: true }));
    }
  }
}
