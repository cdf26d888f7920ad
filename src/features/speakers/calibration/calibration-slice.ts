import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { foregroundChanged } from '../../../store/app-slice';
import type { VoiceProfile } from '../voice-profile-repository';

/** Each sentence goes from `ready` to `processing`. The third ends in `completed` or `weak`. */
export type CalibrationStatus =
  | 'closed'
  | 'ready'
  | 'starting'
  | 'recording'
  | 'processing'
  | 'completed'
  | 'weak';

/** Why the current sentence has to be read again. */
export type CalibrationProblem =
  | 'tooQuiet'
  | 'interrupted'
  | 'microphoneUnavailable'
  | 'modelFailed';

interface CalibrationState {
  voiceProfile: VoiceProfile | null;
  /** A profile is stored, but the keychain did not return it. */
  isProfileUnreadable: boolean;
  status: CalibrationStatus;
  /** One per accepted sentence, so the length is the index of the current one. */
  embeddings: number[][];
  /** Audio captured since the user began to read the current sentence. */
  capturedMs: number;
  problem: CalibrationProblem | null;
}

const initialState: CalibrationState = {
  voiceProfile: null,
  isProfileUnreadable: false,
  status: 'closed',
  embeddings: [],
  capturedMs: 0,
  problem: null,
};

/** Whether a sentence is being recorded or processed. */
export function isCalibrationBusy(status: CalibrationStatus): boolean {
  return (
    status === 'starting' || status === 'recording' || status === 'processing'
  );
}

function resetAttempt(
  { voiceProfile, isProfileUnreadable }: CalibrationState,
  status: CalibrationStatus,
): CalibrationState {
  return { ...initialState, voiceProfile, isProfileUnreadable, status };
}

function returnToReady(
  state: CalibrationState,
  problem: CalibrationProblem | null,
): void {
  state.status = 'ready';
  state.capturedMs = 0;
  state.problem = problem;
}

/** A sentence is about to be recorded. The recording waits for `recordingPermitted`. */
export const recordingPreparationStarted = createAction(
  'calibration/recordingPreparationStarted',
);
/** Captions are not listening, so the sentence cannot enter a transcript. */
export const recordingPermitted = createAction(
  'calibration/recordingPermitted',
);

const calibrationSlice = createSlice({
  name: 'calibration',
  initialState,
  reducers: {
    voiceProfileChanged(
      state,
      { payload }: PayloadAction<VoiceProfile | null>,
    ) {
      state.voiceProfile = payload;
      state.isProfileUnreadable = false;
    },
    voiceProfileReadFailed(state) {
      state.isProfileUnreadable = true;
    },

    calibrationOpened: state => resetAttempt(state, 'ready'),
    calibrationClosed: state => resetAttempt(state, 'closed'),
    calibrationCompleted: state => resetAttempt(state, 'completed'),
    calibrationRejected: state => resetAttempt(state, 'weak'),

    recordingRequested(state) {
      if (state.status === 'ready') {
        state.status = 'starting';
        state.problem = null;
      }
    },
    recordingStarted(state) {
      state.status = 'recording';
    },
    recordingProgressed(state, { payload }: PayloadAction<number>) {
      state.capturedMs = payload;
    },
    recordingFinished(state) {
      state.status = 'processing';
    },
    sentenceAccepted(state, { payload }: PayloadAction<number[]>) {
      state.embeddings.push(payload);
      returnToReady(state, null);
    },
    sentenceFailed(state, { payload }: PayloadAction<CalibrationProblem>) {
      returnToReady(state, payload);
    },
  },
  extraReducers(builder) {
    builder.addCase(foregroundChanged, (state, { payload: isForeground }) => {
      const isCapturing =
        state.status === 'starting' || state.status === 'recording';
      if (isCapturing && !isForeground) {
        returnToReady(state, 'interrupted');
      }
    });
  },
});

export const calibrationReducer = calibrationSlice.reducer;
export const {
  voiceProfileChanged,
  voiceProfileReadFailed,
  calibrationOpened,
  calibrationClosed,
  calibrationCompleted,
  calibrationRejected,
  recordingRequested,
  recordingStarted,
  recordingProgressed,
  recordingFinished,
  sentenceAccepted,
  sentenceFailed,
} = calibrationSlice.actions;
