import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {
  EnrolledSound,
  EnrollmentResult,
  RecordingProblem,
} from '../../../audio/custom-sounds/enrollment';
import type { RecorderActivity } from '../../../audio/custom-sounds/sound-recorder';
import type { CustomSoundId } from '../sound';
import { customSoundSaved } from './custom-sounds-slice';

/** `replace` records a sound anew. `improve` adds one recording to a sound that has fewer than three. */
export type EnrollmentPurpose = 'add' | 'replace' | 'improve';

export type StopCause = 'interrupted' | 'microphoneFailed' | 'timeout';

export type TrialStatus = 'listening' | 'matched' | 'stopped';

export type EnrollmentStep =
  | { name: 'intro' }
  /** `problem` is why the last sound did not count. */
  | {
      name: 'recording';
      activity: RecorderActivity;
      problem: RecordingProblem | null;
    }
  /** The recordings so far are kept. */
  | { name: 'stopped'; cause: StopCause | RecordingProblem }
  | { name: 'rejected'; problem: RecordingProblem }
  | { name: 'duplicate'; otherId: CustomSoundId }
  | { name: 'naming'; enrolledSound: EnrolledSound }
  | { name: 'trial'; status: TrialStatus };

export interface EnrollmentState {
  purpose: EnrollmentPurpose;
  soundId: CustomSoundId;
  step: EnrollmentStep;
  /** The duration of each recording that counts so far. */
  durationsMs: number[];
}

interface AnalysisPayload {
  result: EnrollmentResult<CustomSoundId>;
  durationsMs: number[];
}

function getStepAfter(result: EnrollmentResult<CustomSoundId>): EnrollmentStep {
  switch (result.status) {
    case 'incomplete':
      return {
        name: 'recording',
        activity: 'waiting',
        problem: result.problem,
      };
    case 'rejected':
      return { name: 'rejected', problem: result.problem };
    case 'duplicate':
      return { name: 'duplicate', otherId: result.id };
    case 'complete': {
      const { template, recordingCount } = result;
      return { name: 'naming', enrolledSound: { template, recordingCount } };
    }
  }
}

/** The user wants to save the sound with fewer than three recordings. */
export const earlyFinishRequested = createAction(
  'enrollment/earlyFinishRequested',
);

const enrollmentSlice = createSlice({
  name: 'enrollment',
  initialState: null as EnrollmentState | null,
  reducers: {
    enrollmentOpened: (
      _state,
      { payload }: PayloadAction<Pick<EnrollmentState, 'purpose' | 'soundId'>>,
    ): EnrollmentState => ({
      ...payload,
      step: { name: 'intro' },
      durationsMs: [],
    }),
    enrollmentClosed: () => null,

    /** Starts or resumes whichever of recording and trial the step calls for. */
    listeningStarted(state) {
      if (state?.step.name === 'trial') {
        state.step.status = 'listening';
      } else if (state !== null && state.step.name !== 'naming') {
        state.step = { name: 'recording', activity: 'waiting', problem: null };
      }
    },
    listeningStopped(state, { payload: cause }: PayloadAction<StopCause>) {
      if (state?.step.name === 'recording') {
        // After a timeout, what was heard instead explains more than the timeout.
        const problem = cause === 'timeout' ? state.step.problem : null;
        state.step = { name: 'stopped', cause: problem ?? cause };
      } else if (
        state?.step.name === 'trial' &&
        state.step.status === 'listening'
      ) {
        state.step.status = 'stopped';
      }
    },
    recorderActivityChanged(
      state,
      { payload }: PayloadAction<RecorderActivity>,
    ) {
      if (state?.step.name === 'recording') {
        state.step.activity = payload;
      }
    },
    recordingsAnalyzed(
      state,
      { payload: { result, durationsMs } }: PayloadAction<AnalysisPayload>,
    ) {
      if (state?.step.name !== 'recording' && state?.step.name !== 'stopped') {
        return;
      }
      const isDiscarded =
        result.status === 'rejected' || result.status === 'duplicate';
      state.durationsMs = isDiscarded ? [] : durationsMs;
      // Only the user resumes a stopped recording.
      if (state.step.name === 'recording' || result.status !== 'incomplete') {
        state.step = getStepAfter(result);
      }
    },
    trialMatched(state) {
      if (state?.step.name === 'trial') {
        state.step.status = 'matched';
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(customSoundSaved, (state, { payload }) => {
      if (state?.step.name === 'naming' && state.soundId === payload.id) {
        state.step = { name: 'trial', status: 'listening' };
        state.durationsMs = [];
      }
    }),
});

export const enrollmentReducer = enrollmentSlice.reducer;
export const {
  enrollmentOpened,
  enrollmentClosed,
  listeningStarted,
  listeningStopped,
  recorderActivityChanged,
  recordingsAnalyzed,
  trialMatched,
} = enrollmentSlice.actions;
