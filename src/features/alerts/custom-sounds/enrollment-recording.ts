import {
  Enrollment,
  type EnrollmentResult,
} from '../../../audio/custom-sounds/enrollment';
import { SoundRecorder } from '../../../audio/custom-sounds/sound-recorder';
import { runBestEffort } from '../../../services/best-effort';
import type { Unsubscribe } from '../../../services/events';
import { SerialQueue } from '../../../services/serial-queue';
import { listenForChange } from '../../../store/listen-for-change';
import type { FeatureApi } from '../../../store/types';
import { enrollmentChanged } from '../monitoring-slice';
import type { CustomSoundId } from '../sound';
import {
  selectCustomSound,
  selectCustomSounds,
  selectIsRecording,
} from './custom-sound-selectors';
import { saveEnrolledSound } from './custom-sound-thunks';
import {
  earlyFinishRequested,
  recorderActivityChanged,
  recordingsAnalyzed,
  type EnrollmentState,
} from './enrollment-slice';

type SoundEnrollment = Enrollment<CustomSoundId>;

function createEnrollment(
  { getState, context }: FeatureApi,
  { purpose, soundId }: EnrollmentState,
): SoundEnrollment {
  return new Enrollment({
    otherSounds: selectCustomSounds(getState()).filter(
      ({ id }) => id !== soundId,
    ),
    baseSound:
      purpose === 'improve'
        ? selectCustomSound(getState(), soundId)
        : undefined,
    yieldThread: () =>
      new Promise(resolve => context.clock.setTimeout(resolve, 0)),
  });
}

/** Feeds the microphone to an `Enrollment`. Its spectral frames stay here, outside the store. */
export function registerEnrollmentRecording(api: FeatureApi): void {
  const { dispatch, getState, startListening } = api;
  const { diagnostics, microphone } = api.context;
  const analysisQueue = new SerialQueue();
  let enrollment: SoundEnrollment | null = null;
  let stopRecorder: Unsubscribe | undefined;

  function publishResult(
    result: EnrollmentResult<CustomSoundId>,
    durationsMs: number[],
  ): void {
    diagnostics.recordEvent(`customSounds.${result.status}`, {
      recordingCount: durationsMs.length,
    });
    dispatch(recordingsAnalyzed({ result, durationsMs }));
    // A sound that already has a name skips the naming step.
    const soundId = getState().alerts.enrollment?.soundId;
    const existingSound = soundId && selectCustomSound(getState(), soundId);
    if (existingSound) {
      dispatch(saveEnrolledSound(existingSound));
    }
  }

  function queueAnalysis(
    analyze: (
      current: SoundEnrollment,
    ) => Promise<EnrollmentResult<CustomSoundId>>,
  ): void {
    const current = enrollment;
    runBestEffort(diagnostics, 'customSounds.analysisFailed', () =>
      analysisQueue.runTask(async () => {
        const result =
          current !== null &&
          current === enrollment &&
          (await analyze(current));
        if (result && current === enrollment) {
          publishResult(result, current.getDurationsMs());
        }
      }),
    );
  }

  function startRecorder(): Unsubscribe {
    const recorder = new SoundRecorder();
    return microphone.on('chunk', ({ samples }) => {
      const recording = recorder.addChunk(samples);
      const step = getState().alerts.enrollment?.step;
      if (
        step?.name === 'recording' &&
        step.activity !== recorder.getActivity()
      ) {
        dispatch(recorderActivityChanged(recorder.getActivity()));
      }
      if (recording !== null) {
        queueAnalysis(current => current.addRecording(recording));
      }
    });
  }

  listenForChange(
    api,
    state => state.alerts.enrollment?.step.name,
    stepName => {
      const state = getState().alerts.enrollment;
      const keepsRecordings =
        state !== null && (stepName === 'recording' || stepName === 'stopped');
      enrollment = keepsRecordings
        ? enrollment ?? createEnrollment(api, state)
        : null;
    },
  );

  listenForChange(api, selectIsRecording, isRecording => {
    stopRecorder?.();
    stopRecorder = isRecording ? startRecorder() : undefined;
    dispatch(enrollmentChanged(isRecording));
  });

  startListening({
    actionCreator: earlyFinishRequested,
    effect: () => queueAnalysis(current => current.finishEarly()),
  });
}
